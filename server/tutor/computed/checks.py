"""Checks a sentence and explains its mistakes."""

from dataclasses import replace

from grammar.checking import check_sentence
from grammar.results import Check, CheckResult, Rule, Verdict
from tutor.computed.fragments import (
    THIS_SENTENCE,
    is_sentence_candidate,
    is_short,
    list_fragments,
    list_quotations,
    parse_request,
    tidy_sentence,
)
from tutor.computed.wording import describe_corrections, format_tense_name
from tutor.content import format_message
from tutor.notes import get_tense_note_id, list_follow_ups
from tutor.reply import Language, Reply, ReplyKind, format_example
from tutor.risk import load_risk_scorer
from tutor.search_terms import has_grammar_cue, has_question_frame
from tutor.text import compile_pattern, has_chinese, list_words

MIN_SENTENCE_LENGTH = 3
MAX_EXERCISE_LENGTH = 9
MAX_CANDIDATE_COUNT = 2
_JUDGEMENT = (
    r"(?:grammatically )?(?:(?:al|all )?right|correct|ok(?:ay)?|wrong|incorrect|good english"
    r"|grammatical|fine)"
    r"(?: english)?(?: or (?:not|wrong|right|no))?"
)
_CAN_I_SAY = (
    r"(?<!how )(?<!when )\b(?:why )?(?:can'?t|cannot|can|could|do|don'?t) (?:i|we|you|u) "
    r"(?:not )?(?:say|write)\b|可以(?:這樣|咁)?[講說寫]|不能[說寫]|唔[講寫]得"
)
_CONTRAST = compile_pattern(r"\b(?:say|write) .+ or (?!not\b)|^why do .+ not ")
_CAN_I_SAY_PATTERN = compile_pattern(_CAN_I_SAY)
_INSTRUCTION = compile_pattern(
    r"\b(?:why )?(?:is|are|does) (?:this|these|it|that|my)"
    rf"(?: sentences?| grammar| answer| one| english)?(?: sound| look)? {_JUDGEMENT}\b"
    r"(?: (?:to (?:say|write)|if i (?:say|write)))?",
    _CAN_I_SAY,
    r"(?:^|(?<=[.?!,] )|(?<=please )|(?<=pls )|(?<=you )|(?<=u )|(?<=me )|(?<=hop ))"
    r"(?:grammar )?(?:check|correct|fix|proofread)\b"
    rf"(?: (?:if|my grammar|my english|my homework|grammar|sentence|{THIS_SENTENCE}))?",
    r"\b(?:what'?s|what is|(?:is (?:there )?)?(?:some|any)thing) wrong"
    rf"(?: (?:with|in|here))?(?: {THIS_SENTENCE})?",
    r"\b(?:find|spot|are there|is there|any|where is|what is)(?: the| a| any)? "
    rf"(?:mistakes?|errors?)(?: in)?(?: {THIS_SENTENCE})?",
    r"\b(?:did i (?:get|write|say) (?:it|this) right|am i (?:right|correct))\b",
    r"\b(?:does this make sense|true or false|(?:right|correct|ok|wrong) or (?:not|wrong|right))\b",
    rf"\b(?:(?:see|tell me|know|wonder) )?(?:if|whether) (?:this|it) is {_JUDGEMENT}\b",
    rf"(?<=[\"'.,]) ?(?:is )?{_JUDGEMENT}\W*$",
    r" (?:is )?(?:correct|right|ok) ?\?+$| is (?:wrong|correct) why\W*$",
    r"對[嗎不吧]|啱|錯(?!字)|正確|檢查|改正|得唔得|有[冇沒]?有?問題|可以嗎|ok嗎|通順",
    r"幫我(?:睇|看|改)",
)
_ENCLOSED_SENTENCE = compile_pattern(
    rf"^(?:(?:why )?is (?!(?:this|it|that|my \w+) {_JUDGEMENT})"
    r"|.*\b(?:me|know|see) (?:if|whether) |how come )"
    rf"(.+ .+?)(?: is)? {_JUDGEMENT}\W*$"
)
_NOT_A_STATEMENT = compile_pattern(
    r"^(?:wh?at|whats|who|where|when|why|which|how|do|does|did|is|are|can|could|will|should)\b",
    r"^have\b|\b(?:or|vs)\b",
)
_PERSONAL_WORD = compile_pattern(
    r"\b(?:i|im)\b(?! (?:like|love|go|play)\b)|\b(?:me|my|us|m[uo]m(?:my)?|dad(?:dy)?|uncle)\b"
)

RULE_NOTE_IDS = {
    Rule.THIRD_PERSON_S: "third-person-s",
    Rule.NO_THIRD_PERSON_S: "third-person-s",
    Rule.FINISHED_TIME: "perfect-finished-time",
    Rule.FOR_WITH_DURATION: "since-for",
    Rule.PERFECT_WITH_SINCE: "since-for",
    Rule.STATIVE_VERB: "stative-verbs",
    Rule.IRREGULAR_FORM: "irregular-verbs",
    Rule.BASE_AFTER_DO: "did-base-verb",
    Rule.BASE_AFTER_MODAL: "modal-base-verb",
    Rule.BASE_AFTER_TO: "infinitives",
    Rule.PARTICIPLE_AFTER_HAVE: "past-participle",
    Rule.WRONG_AUXILIARY: "be-vs-do",
    Rule.NEGATION: "negatives",
    Rule.QUESTION_ORDER: "questions",
    Rule.THERE_BE: "there-is-vs-have",
    Rule.ARTICLE_SOUND: "a-an",
    Rule.DEFINITE_ARTICLE: "a-the",
    Rule.PLURAL_NOUN: "plurals",
}


def answer_check_request(text: str, language: Language) -> Reply | None:
    request = parse_request(_ENCLOSED_SENTENCE.sub(r"check: \1", text), _INSTRUCTION)
    if not request:
        return None
    result = check_sentence(request.sentence)
    # "Why can't I say more better" and "do I say in or on Monday" ask about a topic.
    is_phrase = len(list_words(request.sentence)) < MIN_SENTENCE_LENGTH and not result.mistakes
    is_unclear = is_phrase or result.verdict is Verdict.UNSURE or _CONTRAST.search(text)
    if is_unclear and _CAN_I_SAY_PATTERN.match(request.match[0]):
        return None
    if is_phrase and result.verdict is Verdict.UNSURE:
        return None
    return build_check_reply(request.sentence, result, language)


def list_check_follow_ups(result: CheckResult, language: Language) -> tuple[str, ...]:
    tense = result.verb_groups[0].tense if result.verb_groups else None
    note_ids = [RULE_NOTE_IDS[item.rule] for item in result.mistakes if item.rule in RULE_NOTE_IDS]
    note_ids.append(get_tense_note_id(tense) if tense else "what-is-sentence")
    return list_follow_ups(language, *dict.fromkeys(note_ids))


def build_check_reply(sentence: str, result: CheckResult, language: Language) -> Reply:
    tense = result.verb_groups[0].tense if result.verb_groups else None
    follow_ups = list_check_follow_ups(result, language)
    if result.verdict is Verdict.UNSURE:
        answer = format_message(language, "checkUnsure")
        return Reply(answer, "rule:check", ReplyKind.UNKNOWN, follow_ups=follow_ups)
    if result.verdict is Verdict.INCORRECT:
        lines = describe_corrections(result, language, heading_key="incorrect")
        source_id = f"rule:check.{result.mistakes[0].rule}"
    else:
        lines = [format_message(language, "correct"), format_example(tidy_sentence(sentence))]
        group = result.verb_groups[0]
        values = {"group": group.text, "subject": group.subject}
        if group.subject and Check.AGREEMENT in result.checks:
            lines.append(format_message(language, "verified.subject", **values))
        if group.time_expression and Check.TIME_EXPRESSION in result.checks:
            lines.append(format_message(language, "verified.time", time=group.time_expression))
        if tense and group.is_certain and not group.is_going_to:
            lines.append(
                format_message(language, "tenseName", tense=format_tense_name(tense, language))
            )
        lines.append(format_message(language, "checkScope"))
        source_id = "rule:check"
    return Reply(
        "\n".join(lines), source_id, tense_id=tense, verdict=result.verdict, follow_ups=follow_ups
    )


def answer_quoted_mistake(text: str, language: Language) -> Reply | None:
    """Explain the mistake in a sentence that quotation marks or Chinese text enclose."""
    fragments = list_fragments(text) if has_chinese(text) else list_quotations(text)
    sentences = (item for item in fragments if not item.endswith("n't"))
    candidates = [item for item in sentences if is_sentence_candidate(item) and is_short(item)]
    for sentence in candidates[:MAX_CANDIDATE_COUNT]:
        result = check_sentence(sentence)
        is_sentence = result.verb_groups and result.verb_groups[0].subject
        if result.is_correction_verified and is_sentence:
            return build_check_reply(sentence, result, language)
    return None


def is_likely_exercise(text: str, result: CheckResult) -> bool:
    """Return whether a sentence about the child's life reads as schoolwork, not as chat."""
    is_punctuated = text[0].isupper() and text.endswith(".")
    is_brief = len(list_words(text)) <= MAX_EXERCISE_LENGTH
    is_neutral = load_risk_scorer().assess_risk(text).score == 0
    return is_neutral and (is_punctuated or (is_brief and result.is_correction_verified))


def answer_bare_sentence(text: str, language: Language) -> Reply | None:
    """Check an English statement that came with no instruction."""
    fragments = list_fragments(text)
    if len(fragments) != 1 or not text.isascii() or _NOT_A_STATEMENT.search(fragments[0]):
        return None
    if not is_short(text) or has_grammar_cue(text) or has_question_frame(text):
        return None
    result = check_sentence(fragments[0])
    groups = result.verb_groups
    if result.verdict is Verdict.UNSURE or not groups or not groups[0].subject:
        return None
    if len(list_words(text)) < MIN_SENTENCE_LENGTH and not result.mistakes:
        return None
    reply = build_check_reply(fragments[0], result, language)
    if not _PERSONAL_WORD.search(text):
        return reply
    # The sentence may be a disclosure that no safety rule recognised.
    if not is_likely_exercise(text, result):
        return None
    return replace(reply, answer=f"{format_message(language, 'caringOpening')}\n{reply.answer}")
