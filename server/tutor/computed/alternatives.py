"""Chooses between two ways of saying something."""

from dataclasses import replace

from grammar.checking import check_sentence
from tutor.computed.checks import build_check_reply
from tutor.computed.fragments import (
    add_default_subject,
    is_sentence_candidate,
    list_fragments,
    tidy_sentence,
)
from tutor.computed.tenses import compare_tenses
from tutor.content import format_message
from tutor.reply import Language, Reply
from tutor.text import compile_pattern

_ALTERNATIVE_SEPARATOR = compile_pattern(
    r",? \b(?:or|vs\.?|versus|(?:and |but )?not|instead of)\b ",
    r"還是|定係?|或者?|而?不是|而?唔係",
)
_PAIR_SEPARATOR = compile_pattern(r",? \band\b |[同跟和與]")
_COMPARISON_CUE = compile_pattern(r"differen|\bsame\b|分別|區別|差|不同|唔同|一樣|邊[句個]|哪")
_COMPARISON_FILLER = compile_pattern(
    r"\b(?:(?:what'?s|what is|wats?|i don'?t (?:k?now?|get|understand)) )?"
    r"(?:the )?differen(?:ce|t)(?: between)?\b",
    r"\bwhich (?:one |sentence )?is (?:right|correct|wrong|better)|\bwhich one\b|\bsame or not\b",
    r"\b(?:why )?(?:(?:do|should) (?:i|we|you) (?:say|write)|is it)\b(?= \W?\w+ \w+)",
)


def answer_alternatives(text: str, language: Language) -> Reply | None:
    """Explain the mistake in one of two sentences, or else compare their tenses."""
    alternatives = parse_alternatives(text)
    if not alternatives:
        return None
    results = [check_sentence(sentence) for sentence in alternatives]
    if not all(result.verb_groups and result.verb_groups[0].subject for result in results):
        return None
    first, second = (result.verb_groups[0] for result in results)
    if first.verb != second.verb:
        return None
    faulty_pairs = [pair for pair in zip(alternatives, results, strict=True) if pair[1].mistakes]
    if faulty_pairs:
        sentence, result = faulty_pairs[0]
        heading = format_message(language, "wrongAlternative", sentence=tidy_sentence(sentence))
        check_reply = build_check_reply(sentence, result, language)
        explanation = check_reply.answer.partition("\n")[2]
        return replace(check_reply, answer=f"{heading}\n{explanation}", verdict=None)
    if first.tense and second.tense and first.tense is not second.tense:
        return compare_tenses(first.tense, second.tense, language)
    return None


def parse_alternatives(text: str) -> list[str] | None:
    has_cue = _COMPARISON_CUE.search(text)
    text = _COMPARISON_FILLER.sub(":", text)
    sides = _ALTERNATIVE_SEPARATOR.split(text, maxsplit=1)
    if len(sides) == 1 and has_cue:
        sides = _PAIR_SEPARATOR.split(text, maxsplit=1)
    if len(sides) == 1:
        return None
    fragments = [*list_fragments(sides[0])[-1:], *list_fragments(sides[1])[:1]]
    sentences = [
        add_default_subject(item.strip("'?")) for item in fragments if is_sentence_candidate(item)
    ]
    return sentences if len(sentences) == 2 else None
