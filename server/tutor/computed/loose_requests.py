"""Handles a request in unfamiliar words, by finding its example sentence and one keyword."""

from tutor.computed.checks import MIN_SENTENCE_LENGTH, answer_check_request
from tutor.computed.fragments import (
    find_main_group,
    is_sentence_candidate,
    is_short,
    list_quotations,
)
from tutor.computed.rewrites import TARGET, answer_rewrite_request
from tutor.computed.tenses import answer_tense_request
from tutor.reply import Language, Reply
from tutor.text import compile_pattern, list_words

_SENTENCE_BODY = r"[a-z][a-z0-9', ]+[.?!]?"
# In order of reliability: after punctuation, at a capitalised subject, first, at a pronoun.
_SENTENCE_PATTERNS = (
    compile_pattern(rf"(?::| -|\?) ?({_SENTENCE_BODY})"),
    compile_pattern(rf"(?<=.)\b((?-i:He|She|It|We|They|You|My|The|There)\b ?{_SENTENCE_BODY})"),
    compile_pattern(r"^([a-z][a-z0-9', ]+\.) "),
    compile_pattern(rf"\b(?:for|of|says?|write|wrote|put) ((?:i|he|she|we|they) {_SENTENCE_BODY})"),
)
_TARGET = compile_pattern(TARGET)
_CHANGE_CUE = compile_pattern(
    r"\b(?:change|swap|switch|turn|make|put|rewrite|ask|want|need|give|into|as a)\b|[改轉變換]"
)
_TENSE_CUE = compile_pattern(r"\btenses?\b|時態")
_CHECK_CUE = compile_pattern(
    r"\b(?:right|correct\w*|wrong|good|ok|okay|fine|mistakes?|errors?|mark(?:ed)?|check\w*)\b",
    r"\b(?:sense|allowed|get it|my answer|my sentence|proper|cross(?:ed)?)\b",
)


def answer_loose_request(text: str, language: Language) -> Reply | None:
    sentence = find_example_sentence(text)
    if not sentence:
        return None
    instruction = text.replace(sentence, " ", 1)
    target = _TARGET.search(instruction)
    if target and _CHANGE_CUE.search(instruction):
        handler, request = answer_rewrite_request, f"change to {target[0]}: {sentence}"
    elif _TENSE_CUE.search(instruction):
        handler, request = answer_tense_request, f"which tense: {sentence}"
    elif _CHECK_CUE.search(instruction):
        handler, request = answer_check_request, f"check: {sentence}"
    else:
        return None
    group = find_main_group(sentence)
    return handler(request, language) if group and group.subject else None


def find_example_sentence(text: str) -> str | None:
    matches = filter(None, (pattern.search(text) for pattern in _SENTENCE_PATTERNS))
    for fragment in (*list_quotations(text), *(match[1] for match in matches)):
        is_long_enough = len(list_words(fragment)) >= MIN_SENTENCE_LENGTH
        if is_long_enough and is_short(fragment) and is_sentence_candidate(fragment):
            return fragment
    return None
