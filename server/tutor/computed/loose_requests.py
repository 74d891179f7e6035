"""Handles a request in unfamiliar words, by finding its example sentence and one keyword."""

from tutor.computed.checks import MIN_SENTENCE_LENGTH, answer_check_request
from tutor.computed.fragments import (
    find_main_group,
    is_sentence_candidate,
    is_short,
    list_fragments,
    list_quotations,
)
from tutor.computed.rewrites import TARGET, answer_rewrite_request
from tutor.computed.tenses import answer_tense_request
from tutor.reply import Language, Reply
from tutor.tense_names import TENSE_NAME, TIME_NAME
from tutor.text import compile_pattern, join_patterns, list_words

MAX_CANDIDATE_COUNT = 3
_SENTENCE_BODY = r"[a-z][a-z0-9', ]+[.?!]?"
# In order of reliability: after punctuation, at a capitalised subject, first, at a pronoun.
_SENTENCE_PATTERNS = (
    compile_pattern(rf"(?::| -|\?) ?({_SENTENCE_BODY})"),
    compile_pattern(rf"(?<=.)\b((?-i:He|She|It|We|They|You|My|The|There)\b ?{_SENTENCE_BODY})"),
    compile_pattern(r"^([a-z][a-z0-9', ]+\.) "),
    compile_pattern(rf"\b(?:for|of|says?|put) ((?:i|he|she|we|they) {_SENTENCE_BODY})"),
)
# A keyword of the request, with the words that join it to the sentence on either side.
_REQUEST_PHRASE = compile_pattern(
    r"(?:\b(?:is (?:it|this|that)|this is|is|in|into|to|as|the|a|what|which|how to|say|now) )*"
    + join_patterns(
        TARGET,
        r"\b(?:tenses?|sentence|grammar|problem|mistakes?|wrong|correct|check|fix|see see)\b",
        r"\b(?:change|rewrite|convert|add not|to (?:yesterday|tomorrow))\b|\bright\W*$",
    )
    + r"(?: (?:of|for|with|to|in|is|or|pl[sz]|please)\b)*",
    r"\bi wr[io]te\b|^i put\b|(?:\bin my (?:test|exam) )?\b(?:and|but) (?:i )?got a cross.*",
    r"\b(?:and |but )?(?:my |the )?teacher (?:says?|said|g[ai]ves?|mark\w*|cross\w*).*",
    r"^is(?= (?:i|he|she|we|they)\b)",
)
_TARGET = compile_pattern(TARGET)
_INDIRECT_TARGETS = {
    "past": compile_pattern(r"\byesterday\b|過去|昨天|琴日|尋日"),
    "future": compile_pattern(r"\b(?:will|tomorrow)\b|將來|未來|明天|聽日"),
    "negative": compile_pattern(r"\b(?:add|using|use|with|put|it)\W+not\b|[加用]\W?not\b"),
}
_CHANGE_CUE = compile_pattern(
    r"\b(?:change|swap|switch|turn|make|put|rewrite|ask|want|need|give|add|into|as a|now in)\b",
    r"\bhow (?:to|do i) (?:say|write)\b|[改轉變換]",
    rf"^(?:in )?(?:the )?{TARGET}(?: pl\w+)?\W*$",
)
_TENSE_CUE = compile_pattern(
    r"\btenses?\b(?! (?:do|should|to|goes|for)\b)|時態|\bwhat time\b",
    rf"\bis (?:it |this |in |the )*{TENSE_NAME}|{TIME_NAME}(?: or |定|還是){TIME_NAME}",
    r"(?:現在|過去|將來|未來)式?(?:定|還是)|(?:算|是|係|屬於).{0,4}(?:完成|進行|簡單)式",
)
_CHECK_CUE = compile_pattern(
    r"\b(?:right|correct\w*|wrong|good|ok|okay|alright|fine|mistakes?|errors?|mark(?:ed)?|check\w*)\b",
    r"\b(?:sense|allowed|get it|my answer|my sentence|proper|cross(?:ed)?|problem|fix|see see)\b",
)
# In "when I get it wrong, Mum ...", the keyword is part of a story, which may be a disclosure.
_NARRATIVE = compile_pattern(
    r"\b(?:when(?:ever)?|if|because|every time) (?:i|i'?m|my|it'?s)\b(?! (?:say|write|put)\b)"
)
# "I want to know", "my son doesn't understand" and "I have a test on" belong to the request.
_REQUEST_CLAUSE = compile_pattern(
    r"^(?:for|if|so|then|and|but|because|wh\w+|how|do|does|can|could|should|please|pl[sz])\b",
    r"\b(?:know|understand|worksheet|use|learn\w*|explain|teach\w*|confus\w+|help|test|exam|means?)\b",
    r"\b(?:was|were|got)$",
    r"\b(?:a|an|the|my|some|about|on|to|put|make|write|need|want|have|hate|like|get|forg[eo]t)$",
)


def answer_loose_request(text: str, language: Language) -> Reply | None:
    for sentence in list_example_sentences(text)[:MAX_CANDIDATE_COUNT]:
        instruction = text.replace(sentence, " ", 1).strip()
        target = find_target(instruction)
        if target and _CHANGE_CUE.search(instruction):
            handler, request = answer_rewrite_request, f"change to {target}: {sentence}"
        elif _TENSE_CUE.search(instruction):
            handler, request = answer_tense_request, f"which tense: {sentence}"
        elif _CHECK_CUE.search(instruction) and not _NARRATIVE.search(instruction):
            handler, request = answer_check_request, f"check: {sentence}"
        else:
            continue
        group = find_main_group(sentence)
        if group and group.subject:
            return handler(request, language)
    return None


def find_target(instruction: str) -> str | None:
    """Return the name of the form or tense that `instruction` asks for."""
    if match := _TARGET.search(instruction):
        return match[0]
    return next((name for name, cue in _INDIRECT_TARGETS.items() if cue.search(instruction)), None)


def list_example_sentences(text: str) -> list[str]:
    """Return the parts of `text` that may be its example sentence, most likely first."""
    matches = filter(None, (pattern.search(text) for pattern in _SENTENCE_PATTERNS))
    remainders = [
        fragment
        for fragment in list_fragments(_REQUEST_PHRASE.sub(":", text))
        if not _REQUEST_CLAUSE.search(fragment)
    ]
    return [
        fragment
        for fragment in dict.fromkeys(
            (*list_quotations(text), *(match[1] for match in matches), *remainders)
        )
        if len(list_words(fragment)) >= MIN_SENTENCE_LENGTH
        and is_short(fragment)
        and is_sentence_candidate(fragment)
    ]
