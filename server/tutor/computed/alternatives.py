"""Chooses between two ways of saying something."""

from grammar.checking import check_sentence
from grammar.results import CheckResult, Verdict
from grammar.tenses import Tense
from grammar.words.function_words import PERSONAL_PRONOUNS, PREPOSITIONS
from tutor.computed.checks import list_check_follow_ups
from tutor.computed.fragments import (
    add_default_subject,
    is_sentence_candidate,
    is_short,
    list_fragments,
    tidy_sentence,
)
from tutor.computed.tenses import compare_tenses
from tutor.computed.wording import describe_mistakes
from tutor.content import format_message
from tutor.notes import build_note_reply, load_notes
from tutor.reply import Language, Reply
from tutor.text import compile_pattern, list_words

_ALTERNATIVE_SEPARATOR = compile_pattern(
    r",? \b(?:or|vs\.?|versus|(?:and |but )?not|instead of)\b ",
    r"還是|定係?|或者?|而?不是|而?唔係",
)
_PAIR_SEPARATOR = compile_pattern(r",? \band\b |[同跟和與]")
_AUXILIARY_AND_PRONOUN = compile_pattern(r"(?:do|does|did) (?:i|you|s?he|it|we|they)\W*")
# "if it will rain or if it rains": two clauses with the same connector and subject.
_FUTURE_CLAUSE_CHOICE = compile_pattern(
    r"^(?=.*\b(?:if|when) \w+ will\b)[^,]*\b((?:if|when) \w+) [^,]+(?: or |還是|定係?)\W*\1 [^,]+$"
)
_COMPARISON_CUE = compile_pattern(r"differen|\bsame\b|分別|區別|差|不同|唔同|一樣|邊[句個]|哪")
_COMPARISON_FILLER = compile_pattern(
    r"\b(?:(?:what'?s|what is|wats?|i don'?t (?:k?now?|get|understand)) )?"
    r"(?:the )?differen(?:ce|t)(?: between)?\b",
    r"\bwhich (?:one |sentence )?is (?:right|correct|wrong|better)|\bwhich one\b|\bsame or not\b",
    r"\b(?:why )?(?:(?:do|should) (?:i|we|you) (?:say|write)|is it)\b(?= \W?\w+ \w+)",
)


def answer_alternatives(text: str, language: Language) -> Reply | None:
    """Explain the mistake in one of two sentences, or else compare their tenses."""
    if _FUTURE_CLAUSE_CHOICE.search(text):
        note_id = "first-conditional" if "if " in text.lower() else "time-clauses"
        return build_note_reply(load_notes()[note_id], language)
    alternatives = parse_alternatives(text)
    if not alternatives:
        return None
    results = [check_sentence(sentence) for sentence in alternatives]
    if not all(result.verb_groups and result.verb_groups[0].subject for result in results):
        return None
    first, second = (result.verb_groups[0] for result in results)
    if first.verb != second.verb and first.is_going_to == second.is_going_to:
        return None
    if any(result.mistakes for result in results):
        lines = [
            line
            for pair in zip(alternatives, results, strict=True)
            for line in describe_alternative(*pair, language)
        ]
        follow_ups = list_check_follow_ups(
            next(item for item in results if item.mistakes), language
        )
        return Reply("\n".join(lines), "rule:check", follow_ups=follow_ups)
    if first.is_going_to != second.is_going_to:
        is_future = Tense.FUTURE_SIMPLE in (first.tense, second.tense)
        return build_note_reply(
            load_notes()["will-vs-going-to" if is_future else "going-to"], language
        )
    is_certain = first.is_certain and second.is_certain
    if is_certain and first.tense and second.tense and first.tense is not second.tense:
        return compare_tenses(first.tense, second.tense, language)
    return None


def describe_alternative(sentence: str, result: CheckResult, language: Language) -> list[str]:
    if result.verdict is Verdict.UNSURE:
        return []
    heading = format_message(
        language, f"alternative.{result.verdict}", sentence=tidy_sentence(sentence)
    )
    return [heading, *describe_mistakes(result.mistakes, language)]


def parse_alternatives(text: str) -> list[str] | None:
    has_cue = _COMPARISON_CUE.search(text)
    text = _COMPARISON_FILLER.sub(":", text)
    sides = _ALTERNATIVE_SEPARATOR.split(text, maxsplit=1)
    if len(sides) == 1 and has_cue:
        sides = _PAIR_SEPARATOR.split(text, maxsplit=1)
    if len(sides) == 1:
        return None
    fragments = [*list_fragments(sides[0])[-1:], *list_fragments(sides[1])[:1]]
    if any(map(_AUXILIARY_AND_PRONOUN.fullmatch, fragments)):
        return None
    sentences = [
        add_default_subject(item.strip("'?")) for item in fragments if is_sentence_candidate(item)
    ]
    return sentences if len(sentences) == 2 and all(map(is_short, sentences)) else None


def list_contrasted_words(text: str) -> list[str]:
    """Return ["less or fewer"] for "he has less friends or fewer friends", else no item."""
    sides = _ALTERNATIVE_SEPARATOR.split(text, maxsplit=1)
    if len(sides) == 1:
        return []
    first, second = map(list_words, sides)
    length = min(len(first), len(second))
    pairs = zip(first[len(first) - length :], second[:length], strict=True)
    differences = [pair for pair in pairs if pair[0] != pair[1]]
    # The choice of a preposition depends on the shared words, so the pair alone is no topic.
    if length < 2 or len(differences) != 1 or differences[0][0] in PREPOSITIONS:
        return []
    return [" or ".join(differences[0])]


def has_two_sentences(text: str) -> bool:
    """Return whether `text` offers a choice between two sentences with the same subject."""
    first_words = {list_words(sentence)[0] for sentence in parse_alternatives(text) or ()}
    return len(first_words) == 1 and first_words <= PERSONAL_PRONOUNS.keys()
