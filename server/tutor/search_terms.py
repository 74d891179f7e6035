"""Turns a question in any supported language into language-neutral search terms."""

import re
from functools import cache

from lemminflect import getAllLemmas

from tutor.tense_names import TENSE_OR_TIME_PATTERN, parse_tense
from tutor.text import CHINESE_CHARACTER, compile_pattern, normalize_text
from tutor.vocabulary import expand_informal_spellings, load_vocabulary

MIN_SINGULARIZED_LENGTH = 6
_TERM = re.compile(
    rf"#\w+|[a-z]+(?:'[a-z]+|\d)?|\b12\b|(?<![a-z])'(?:s|d|ll|ve|re|m)\b|{CHINESE_CHARACTER}+",
    re.ASCII,
)


@cache
def compile_concepts() -> re.Pattern[str]:
    concepts = load_vocabulary().concepts.items()
    return compile_pattern(*(f"(?P<{name}>{pattern})" for name, pattern in concepts))


@cache
def compile_filler_phrases() -> re.Pattern[str]:
    return compile_pattern(*load_vocabulary().filler_phrases)


@cache
def compile_grammar_cues() -> re.Pattern[str]:
    return compile_pattern(*load_vocabulary().grammar_cues)


@cache
def get_edge_characters() -> str:
    return normalize_text(load_vocabulary().edge_characters)


def has_grammar_cue(text: str) -> bool:
    """Return whether `text` uses a word or phrase that marks it as a question about English."""
    return bool(compile_grammar_cues().search(expand_informal_spellings(text)))


def has_question_frame(text: str) -> bool:
    return bool(compile_filler_phrases().search(expand_informal_spellings(text)))


def extract_terms(text: str) -> frozenset[str]:
    """Return the terms of normalised `text`. Tenses and concepts have a "#" prefix."""
    text = expand_informal_spellings(text)
    text = TENSE_OR_TIME_PATTERN.sub(lambda match: f" #{parse_tense(match[0])} ", text)
    text = compile_concepts().sub(lambda match: f" #{match.lastgroup} ", text)
    text = compile_filler_phrases().sub(" ", text)
    terms = {term for token in _TERM.findall(text) for term in split_token(token)}
    return frozenset(map(singularize_term, terms - load_vocabulary().stop_words))


def singularize_term(term: str) -> str:
    """Short words keep their ending, because "yours" and "others" are topics of their own."""
    if len(term) < MIN_SINGULARIZED_LENGTH or term == "others" or not term.endswith("s"):
        return term
    return str(getAllLemmas(term, "NOUN").get("NOUN", [term])[0])


def split_token(token: str) -> list[str]:
    """Split a run of Chinese characters into bigrams. Any other token is returned whole."""
    if token.isascii():
        return [token]
    run = token.strip(get_edge_characters())
    return [run] if len(run) == 1 else [run[index : index + 2] for index in range(len(run) - 1)]
