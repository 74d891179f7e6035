"""Decides the pronunciations and the intonation that a voice cannot infer from spelling."""

import re
from functools import cache
from pathlib import Path
from typing import Literal

import yaml
from pydantic import BaseModel

from packs.content.text import strip_punctuation

_AUXILIARY = re.compile(
    r"(?:am|is|are|was|were|do|does|did|have|has|had|will|would|can|could|shall|should|may)"
    r"(?:n't)?|won't|can't"
)
_BASE_FORM_CUES = re.compile(r"to|please|let's|not|will|can|could|must|should|do|does|did|.*n't")
_PAST_FORM_CUES = re.compile(r"(?:have|has|had)(?:n't)?|he|she|it")
_SUBJECT_CUES = re.compile(r"i|you|he|she|it|we|they")
_NOUN_CUES = re.compile(r"an?|the|my|your|his|her|its|our|their|no|very|so|too")

Reading = Literal["verb", "past", "other"]


class Heteronym(BaseModel):
    verb: str
    past: str | None = None
    other: str | None = None
    default: Reading = "verb"


class Lexicon(BaseModel):
    words: dict[str, str]
    heteronyms: dict[str, Heteronym]


@cache
def load_lexicon() -> Lexicon:
    source = Path(__file__).with_name("pronunciations.yaml").read_bytes()
    return Lexicon.model_validate(yaml.safe_load(source))


def find_pronunciations(
    text: str, readings: dict[int, Reading], *, is_past_context: bool
) -> tuple[tuple[int, str], ...]:
    """Return (word index, phones) for each word of `text` that the lexicon covers.

    `readings` holds the words whose grammar the lesson states. Any other heteronym is decided by
    the word before it, and then by `is_past_context`.
    """
    lexicon = load_lexicon()
    words = [strip_punctuation(word).lower() for word in text.split()]
    pronunciations = []
    for index, word in enumerate(words):
        if heteronym := lexicon.heteronyms.get(word):
            previous_word = text.split()[index - 1].lower() if index else "."
            reading = readings.get(index) or _infer_reading(
                heteronym, previous_word, is_past_context=is_past_context
            )
            pronunciations.append((index, getattr(heteronym, reading) or heteronym.verb))
        elif word in lexicon.words:
            pronunciations.append((index, lexicon.words[word]))
        elif word.endswith("'s") and word[:-2] in lexicon.words:
            pronunciations.append((index, _add_possessive(lexicon.words[word[:-2]])))
    return tuple(pronunciations)


def _infer_reading(heteronym: Heteronym, previous_word: str, *, is_past_context: bool) -> Reading:
    if heteronym.past and _PAST_FORM_CUES.fullmatch(previous_word):
        return "past"
    is_imperative = previous_word.endswith((".", "!", "?"))
    if is_imperative or _BASE_FORM_CUES.fullmatch(previous_word):
        return "verb"
    if _NOUN_CUES.fullmatch(previous_word):
        return "other"
    if heteronym.past and is_past_context:
        return "past"
    return "verb" if _SUBJECT_CUES.fullmatch(previous_word) else heteronym.default


def _add_possessive(phones: str) -> str:
    last_phone = phones.split()[-1]
    if last_phone in {"s", "z", "sh", "zh", "ch", "jh"}:
        return f"{phones} ih0 z"
    return f"{phones} s" if last_phone in {"p", "t", "k", "f", "th"} else f"{phones} z"


def find_rising_word_indexes(text: str) -> tuple[int, ...]:
    """Return the index of the last word of each yes/no question in `text`.

    A question that offers alternatives rises on the word before "or" and falls at the end.
    """
    indexes = []
    is_clause_start, is_inverted = True, False
    index_before_or = None
    for index, word in enumerate(text.lower().split()):
        if is_clause_start and _AUXILIARY.fullmatch(strip_punctuation(word)):
            is_inverted = True
        if word == "or" and is_inverted:
            index_before_or = index - 1
        final_character = word.rstrip('"”')[-1:]
        if final_character == "?" and is_inverted:
            indexes.append(index if index_before_or is None else index_before_or)
        is_sentence_end = final_character in {".", "!", "?"} and word not in {"mr.", "mrs."}
        is_clause_start = is_sentence_end or final_character in {",", ":"}
        if is_sentence_end:
            is_inverted, index_before_or = False, None
    return tuple(indexes)
