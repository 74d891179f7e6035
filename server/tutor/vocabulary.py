"""The word lists in content/tutor/vocabulary.yaml, and spelling repair that uses them."""

import re
from collections.abc import Sequence
from functools import cache

from lemminflect import getAllLemmas
from rapidfuzz import process
from rapidfuzz.distance import OSA

from tutor.content import ContentModel, read_content_files
from tutor.text import ENGLISH_WORD, list_words

_LETTER = re.compile(r"[a-z]|[b-df-hj-np-tv-z]'?s")
MIN_REPAIRED_LENGTH = 5
MIN_LENGTH_FOR_TWO_EDITS = 8


class Vocabulary(ContentModel):
    informal_spellings: dict[str, str]
    term_spellings: dict[str, str]
    terms: tuple[str, ...]
    concepts: dict[str, str]
    filler_phrases: tuple[str, ...]
    edge_characters: str
    instruction_words: frozenset[str]
    stop_words: frozenset[str]
    function_words: frozenset[str]
    chinese_verbs: dict[str, str]
    grammar_cues: tuple[str, ...]


@cache
def load_vocabulary() -> Vocabulary:
    (entries,) = read_content_files("vocabulary.yaml")
    return Vocabulary.model_validate(entries)


def repair_word(word: str, candidates: Sequence[str]) -> str:
    """Return the nearest of `candidates` if `word` is a misspelling of it, else `word`."""
    if len(word) < MIN_REPAIRED_LENGTH or getAllLemmas(word.lower()):
        return word
    max_distance = 2 if len(word) >= MIN_LENGTH_FOR_TWO_EDITS else 1
    match = process.extractOne(
        word.lower(), candidates, scorer=OSA.distance, score_cutoff=max_distance
    )
    return match[0] if match else word


def repair_terms(text: str) -> str:
    """Correct misspelt grammar terms only, so that a sentence to check keeps its mistakes."""
    vocabulary = load_vocabulary()
    text = ENGLISH_WORD.sub(lambda match: repair_word(match[0], vocabulary.terms), text)
    for pattern, replacement in vocabulary.term_spellings.items():
        text = re.sub(rf"(?ai)\b(?:{pattern})\b", replacement, text)
    return text


def expand_informal_spellings(text: str) -> str:
    """Return `text` in lower case, with texting spellings such as "u" and "dont" replaced."""
    spellings = load_vocabulary().informal_spellings
    return ENGLISH_WORD.sub(lambda match: spellings.get(match[0], match[0]), text.lower())


def list_topic_words(text: str) -> list[str]:
    """Return the distinct English words of `text` that are not part of asking."""
    vocabulary = load_vocabulary()
    ignored_words = vocabulary.stop_words | vocabulary.function_words | vocabulary.instruction_words
    words = dict.fromkeys(list_words(text))
    return [word for word in words if word not in ignored_words and not _LETTER.fullmatch(word)]
