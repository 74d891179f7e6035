"""Tokenization. A contraction becomes two tokens: "won't" is "will" and "not"."""

import re
import unicodedata
from dataclasses import replace
from typing import NamedTuple

from grammar.inflection import MODALS
from grammar.lexicon import SECONDARY_COST, Entry, Tag, VerbReading, has_name_reading, look_up_word
from grammar.words.function_words import UNAPOSTROPHIZED_CONTRACTIONS
from grammar.words.nouns import PLURAL_NOUNS

SENTENCE_TERMINATORS = frozenset({".", "!", "?", ";", ""})
_CHARACTER_MAP = str.maketrans("‘’`´ʼ“”。、—–", "'''''\"\".,,,", "\u200b\u200c\u200d\ufeff")
_TOKEN = re.compile(
    r"hide and seek\b|(?:mrs?|ms|dr)\.|[ap]\.m\b\.?|(?:[a-z]\.){2,}"
    r"|\$?\d+(?:[:.,]\d+)*(?:st|nd|rd|th|%|[ap]m)?(?![a-z])"
    r"|[a-z0-9à-ÿ]+(?:['-][a-z0-9à-ÿ]+)*|[^\x00-\x7f]+|\S",
    re.IGNORECASE,
)
_CONTRACTION = re.compile(r"(.+?)(n't|'s|'d|'m|'re|'ve|'ll)|(can)(not)")
_UNAPOSTROPHIZED_CONTRACTION = re.compile(r"(.+?)(nt|s|m|re|ve|ll)")
_CLITIC_WORDS = {"nt": "not", "m": "am", "re": "are", "ve": "have", "ll": "will"}
_INFORMAL_SPELLINGS = {"ya": "you", "u": "you"}
_NEGATIVE_HOSTS = {"ca": "can", "wo": "will", "sha": "shall"}


class Token(NamedTuple):
    """`word` is the lower-case full form. `start` and `end` index the normalized text."""

    text: str
    word: str
    start: int
    end: int
    entry: Entry

    @property
    def tags(self) -> dict[Tag, float]:
        return self.entry.tags

    @property
    def verbs(self) -> tuple[VerbReading, ...]:
        return self.entry.verbs


def normalize_text(text: str) -> str:
    translated = unicodedata.normalize("NFKC", text.translate(_CHARACTER_MAP))
    return " ".join(translated.split())


def tokenize_text(text: str) -> list[Token]:
    """Tokenize the normalized `text`."""
    tokens: list[Token] = []
    for match in _TOKEN.finditer(text):
        start = match.start()
        for length, word in _split_contraction(match.group()):
            previous = tokens[-1] if tokens else None
            if word == "'" and previous and previous.end == start and previous.word.endswith("s"):
                word = "'s"
            written = text[start : start + length]
            is_initial = previous is None or previous.word in SENTENCE_TERMINATORS | {'"'}
            entry = _look_up_token(written, word, is_initial=is_initial or text.isupper())
            tokens.append(Token(written, word, start, start + length, entry))
            start += length
    return tokens


def _split_contraction(written: str) -> list[tuple[int, str]]:
    """Return the length and the full form of each part of `written`."""
    word = written.lower().replace(" ", "-")
    is_unapostrophized = word in UNAPOSTROPHIZED_CONTRACTIONS
    match = (_UNAPOSTROPHIZED_CONTRACTION if is_unapostrophized else _CONTRACTION).fullmatch(word)
    if match is None or len(word) != len(written):
        is_abbreviation = word[0].isalpha() and (word.count(".") < 2 or word in {"a.m.", "p.m."})
        full_word = word.replace(".", "") if is_abbreviation else word
        return [(len(written), _INFORMAL_SPELLINGS.get(written, full_word))]
    host, clitic = (group for group in match.groups() if group)
    letters = clitic.replace("'", "")
    clitic_word = "not" if letters == "not" else _CLITIC_WORDS.get(letters, "'" + letters)
    if clitic_word == "not":
        return [(len(host), _NEGATIVE_HOSTS.get(host, host)), (len(clitic), "not")]
    return [(len(host), host), (len(clitic), "us" if host == "let" else clitic_word)]


def _look_up_token(written: str, word: str, *, is_initial: bool) -> Entry:
    entry = look_up_word(word)
    if not written[0].isupper() or word == "i":
        return entry
    if Tag.UNKNOWN in entry.tags and word.endswith("s"):
        return Entry({Tag.NAME: 0.0, Tag.PLURAL: SECONDARY_COST})
    if Tag.UNKNOWN in entry.tags or (not is_initial and word == "may"):
        return Entry({Tag.NAME: 0.0})
    is_lexical_verb = any(
        reading.base not in MODALS | {"be", "have", "do"} for reading in entry.verbs
    )
    if not is_initial and (entry.tags or is_lexical_verb) and Tag.NUMBER not in entry.tags:
        return replace(entry, tags={**entry.tags, Tag.NAME: 0.0}, verbs=())
    is_misspelt = any(reading.is_misspelt for reading in entry.verbs)
    # A regular plural such as "Flowers" is no name, but "Maria" is also a plural of "mare".
    is_regular_plural = Tag.PLURAL in entry.tags and word.endswith("s")
    is_noun = Tag.NOUN in entry.tags or (Tag.PLURAL in entry.tags and word not in PLURAL_NOUNS)
    is_adjective = Tag.ADJECTIVE in entry.tags and Tag.ADVERB not in entry.tags
    is_rare_verb = is_lexical_verb and not entry.is_mainly_verb
    is_open_class = (is_noun or is_adjective or is_rare_verb) and not is_regular_plural
    if is_misspelt or word in {"may", "will"} or (is_open_class and has_name_reading(word)):
        return replace(entry, tags={Tag.NAME: SECONDARY_COST / 2, **entry.tags})
    return entry
