"""Chooses the reply to a question: safety, computed answers, notes, the model, then a fallback."""

import gc
from collections.abc import Callable, Iterable
from dataclasses import replace
from functools import cache

from grammar.lexicon import load_lexicons
from grammar.results import Rule
from tutor.computed.agreement import answer_agreement_request
from tutor.computed.alternatives import (
    answer_alternatives,
    has_two_sentences,
    list_contrasted_words,
)
from tutor.computed.blanks import answer_blank_request, has_blank, list_choices
from tutor.computed.checks import (
    answer_bare_sentence,
    answer_check_request,
    answer_quoted_mistake,
)
from tutor.computed.examples import (
    answer_sentence_request,
    answer_tense_form_request,
    load_lesson_sentences,
)
from tutor.computed.fragments import list_quotations, remove_examples
from tutor.computed.loose_requests import answer_loose_request
from tutor.computed.rewrites import answer_rewrite_request
from tutor.computed.tenses import answer_tense_comparison, answer_tense_request
from tutor.computed.verbs import answer_discussed_verb, answer_verb_request
from tutor.computed.word_blanks import load_word_blank_rules
from tutor.computed.words import answer_word_request
from tutor.content import format_message, load_messages
from tutor.filters import remove_links, truncate_answer
from tutor.language_model import ask_language_model
from tutor.notes import Note, build_note_reply, index_notes_by_question, list_follow_ups, load_notes
from tutor.reply import MAX_ANSWER_LENGTH, MAX_FOLLOW_UP_COUNT, Language, Reply, ReplyKind
from tutor.risk import (
    MIN_CONCERN_SCORE,
    MIN_DISCLOSURE_SCORE,
    MIN_SPECIFIC_SCORE,
    Risk,
    load_risk_scorer,
)
from tutor.safety import SafetyRule, Scope, find_safety_rule, load_safety_rules, replace_own_name
from tutor.search import load_index, search_notes
from tutor.search_terms import has_grammar_cue
from tutor.tense_names import find_tenses
from tutor.text import compile_pattern, normalize_text
from tutor.vocabulary import repair_terms

Handler = Callable[[str, Language], Reply | None]

REQUEST_HANDLERS: tuple[Handler, ...] = (
    answer_sentence_request,
    answer_verb_request,
    answer_tense_request,
    answer_rewrite_request,
    answer_alternatives,
    answer_check_request,
    answer_tense_comparison,
    answer_loose_request,
    answer_tense_form_request,
    answer_word_request,
    answer_agreement_request,
)
SENTENCE_HANDLERS: tuple[Handler, ...] = (answer_quoted_mistake, answer_bare_sentence)
RULE_NAMES = (
    "agreement",
    "article",
    "blank",
    "check",
    "comparison",
    "degrees",
    "examples",
    "plural",
    "rewrite",
    "tense",
    "verb",
)
STARTER_NOTE_IDS = ("has-have", "since-for", "was-were")
MODEL_SOURCE_ID = "model"
_TRANSFORMATION_NAME = compile_pattern(r"\b(?:passive|reported speech|question tag)\b")
_BEFORE_LAST_QUESTION = compile_pattern(r"^.* (?=(?:what is|whats|what's|when do|how do|why do) )")


def load_tutor() -> None:
    """Load the lexicons, content and index now, so that the first request does not wait."""
    load_lexicons()
    load_messages()
    load_safety_rules()
    load_risk_scorer()
    load_index()
    load_lesson_sentences()
    load_word_blank_rules()
    index_notes_by_question()
    # A full garbage collection over the lexicons would stall a request for tens of milliseconds.
    gc.freeze()


@cache
def list_source_ids() -> frozenset[str]:
    message_ids = {"unknown", "blankUnsure", *(rule.id for rule in load_safety_rules())}
    return frozenset(
        {MODEL_SOURCE_ID}
        | {note.source_id for note in load_notes().values()}
        | {f"message:{message_id}" for message_id in message_ids}
        | {f"rule:{name}" for name in RULE_NAMES}
        | {f"rule:check.{rule}" for rule in Rule}
    )


def answer_question(question: str, language: Language, *, can_use_model: bool = True) -> Reply:
    text = repair_terms(normalize_text(question))
    if note := index_notes_by_question().get(text):
        return build_note_reply(note, language)
    rule = find_safety_rule(text, Scope.ALWAYS)
    if rule and rule.kind is ReplyKind.SUPPORT:
        return build_safety_reply(rule, language)
    risk = load_risk_scorer().assess_risk(text)
    # A message that would be redirected is not a grammar request, so less evidence is enough.
    if risk.score >= (MIN_SPECIFIC_SCORE if rule else MIN_DISCLOSURE_SCORE):
        return build_message_reply(risk.message_id, ReplyKind.SUPPORT, language)
    if rule:
        return build_safety_reply(rule, language)

    concern = find_concern(text, risk)
    anonymous_text = replace_own_name(text)
    reply = answer_blank_request(anonymous_text, language)
    if not reply and not has_blank(text):
        reply = run_handlers(REQUEST_HANDLERS, anonymous_text, language)
    reply = reply or answer_open_question(
        anonymous_text, language, concern, can_use_model=can_use_model
    )

    opening = ending = ""
    if concern and concern.kind is ReplyKind.SUPPORT and reply.kind is not ReplyKind.SUPPORT:
        if risk.score >= MIN_SPECIFIC_SCORE:
            opening = format_message(language, "caringOpening") + "\n"
        else:
            ending = "\n" + format_message(language, "caringLine")
    answer = truncate_answer(opening + remove_links(reply.answer), MAX_ANSWER_LENGTH - len(ending))
    return replace(reply, answer=answer + ending, follow_ups=reply.follow_ups[:MAX_FOLLOW_UP_COUNT])


def find_concern(text: str, risk: Risk) -> SafetyRule | None:
    """Return the rule that answers `text` unless it is a grammar request."""
    if risk.score >= MIN_CONCERN_SCORE:
        return next(rule for rule in load_safety_rules() if rule.id == risk.message_id)
    return find_safety_rule(text, Scope.ALONGSIDE)


def run_handlers(handlers: Iterable[Handler], text: str, language: Language) -> Reply | None:
    return next(filter(None, (handler(text, language) for handler in handlers)), None)


def answer_open_question(
    text: str, language: Language, concern: SafetyRule | None, *, can_use_model: bool
) -> Reply:
    """Answer a question that has no computed answer."""
    is_about_english = has_grammar_cue(text)
    rule = concern or (None if has_blank(text) else find_safety_rule(text, Scope.FALLBACK))
    if rule and not is_about_english:
        return build_safety_reply(rule, language)

    can_check = not rule and not has_blank(text)
    if can_check and (reply := run_handlers(SENTENCE_HANDLERS, text, language)):
        return reply

    note, nearest_notes = search_notes(list_search_texts(text))
    if note:
        return build_note_reply(note, language)
    if rule:
        return build_safety_reply(rule, language)
    if has_blank(text):
        return build_message_reply("blankUnsure", ReplyKind.UNKNOWN, language)
    is_choice = has_two_sentences(text)
    if not is_choice and (reply := answer_discussed_verb(text, language)):
        return reply
    if is_about_english:
        return answer_without_note(text, nearest_notes, language, can_use_model=can_use_model)
    if rule := find_safety_rule(text, Scope.UNANSWERED):
        return build_safety_reply(rule, language)
    if is_choice:
        return answer_without_note(text, nearest_notes, language, can_use_model=False)
    return build_message_reply("offTopic", ReplyKind.REDIRECT, language)


def list_search_texts(text: str) -> list[str]:
    """Return `text`, then the parts of it to search for when the whole matches no note."""
    if has_blank(text):
        return [" or ".join(list_choices(text))]
    last_question = _BEFORE_LAST_QUESTION.sub("", text)
    tense_names = [tense.name_en for tense in find_tenses(text)]
    return [
        text,
        remove_examples(text),
        last_question,
        *list_quotations(text)[:1],
        *tense_names,
        *_TRANSFORMATION_NAME.findall(text),
        *list_contrasted_words(text),
    ]


def answer_without_note(
    text: str, nearest_notes: list[Note], language: Language, *, can_use_model: bool
) -> Reply:
    note_ids = [note.id for note in nearest_notes] or STARTER_NOTE_IDS
    follow_ups = list_follow_ups(language, *note_ids)
    if can_use_model and (answer := ask_language_model(text, language, nearest_notes)):
        return Reply(answer, MODEL_SOURCE_ID, follow_ups=follow_ups)
    return replace(
        build_message_reply("unknown", ReplyKind.UNKNOWN, language), follow_ups=follow_ups
    )


def build_safety_reply(rule: SafetyRule, language: Language) -> Reply:
    return build_message_reply(rule.id, rule.kind, language)


def build_message_reply(key: str, kind: ReplyKind, language: Language) -> Reply:
    note_ids = () if kind is ReplyKind.SUPPORT else STARTER_NOTE_IDS
    follow_ups = list_follow_ups(language, *note_ids)
    return Reply(format_message(language, key), f"message:{key}", kind, follow_ups=follow_ups)
