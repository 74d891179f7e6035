"""Text types of the lesson schema, and the markup inside sentences."""

import re
import unicodedata
from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from typing import Annotated

from opencc import OpenCC
from pydantic import AfterValidator

_INVISIBLE_CHARACTERS = re.compile("[\u00ad\u200b-\u200f\u2060\ufeff]")
_APOSTROPHES = re.compile("[‘’ʼ´`]")
_HAN_CHARACTER = re.compile("[\u3400-\u9fff]")
_UNSUPPORTED_IN_ENGLISH = re.compile("[^ -~À-ÖØ-öø-ÿ“”–—…→]")
_ROLE_MARKUP = re.compile(r"\{([^{}|]+)\|([sav])\}")


class Role(StrEnum):
    SUBJECT = "subject"
    AUXILIARY = "auxiliary"
    VERB = "verb"


_ROLES_BY_MARKER = {"s": Role.SUBJECT, "a": Role.AUXILIARY, "v": Role.VERB}


@dataclass(frozen=True)
class MarkedWord:
    text: str
    role: Role | None


def parse_marked_words(markup: str) -> list[MarkedWord]:
    """Split "{Mia|s} {has|a} {eaten|v}." at spaces, keeping punctuation attached."""
    marked_words = _ROLE_MARKUP.sub(
        lambda match: " ".join(f"{{{word}|{match[2]}}}" for word in match[1].split()), markup
    )
    words = []
    for token in marked_words.split():
        match = re.fullmatch(rf"[\"“(]*{_ROLE_MARKUP.pattern}[.,!?;:\"”)]*", token)
        if match is None and re.search(r"[{}|]", token):
            raise ValueError(f"role markup must be {{whole words|s, a or v}}, got {token!r}")
        role = _ROLES_BY_MARKER[match[2]] if match else None
        words.append(MarkedWord(_ROLE_MARKUP.sub(r"\1", token), role))
    return words


def strip_punctuation(word: str) -> str:
    return word.strip('.,!?;:"“”()…')


def normalize_text(text: str) -> str:
    visible_text = _INVISIBLE_CHARACTERS.sub("", unicodedata.normalize("NFC", text))
    normalized_text = " ".join(_APOSTROPHES.sub("'", visible_text).split())
    normalized_text = re.sub(r'"([^"]*)"', r"“\1”", normalized_text)
    if not normalized_text:
        raise ValueError("text must not be empty")
    if normalized_text.count("**") % 2:
        raise ValueError("text has an unclosed ** marker")
    return normalized_text


def limit_length(max_length: int) -> AfterValidator:
    def check_length(text: str) -> str:
        if len(text) > max_length:
            raise ValueError(f"at most {max_length} characters, got {len(text)}")
        return text

    return AfterValidator(check_length)


@cache
def _is_simplified(character: str) -> bool:
    """A character is Simplified if OpenCC converts it and no Traditional standard uses it.

    Big5 contains the characters that are valid in both scripts (台, 后, 里, 面). The Hong Kong
    table adds that region's own forms (着, 裏, 説), some of which Big5 lacks.
    """
    if character.encode("big5", errors="ignore") and character not in "与万么于体儿厂党几虫丰坏怀":
        return False
    return bool(_get_hong_kong_converter().convert(character) != character)


@cache
def _get_hong_kong_converter() -> OpenCC:
    return OpenCC("s2hk")


def _check_english(text: str) -> str:
    if match := _UNSUPPORTED_IN_ENGLISH.search(text):
        raise ValueError(f"English text contains {match[0]!r} (U+{ord(match[0]):04X})")
    return text


def _check_chinese(text: str) -> str:
    characters = _HAN_CHARACTER.findall(text)
    if not characters:
        raise ValueError(f"Chinese text has no Chinese character: {text!r}")
    if simplified := [character for character in characters if _is_simplified(character)]:
        raise ValueError(f"Simplified characters: {' '.join(dict.fromkeys(simplified))}")
    return text


def _check_markup(text: str) -> str:
    roles = {word.role for word in parse_marked_words(text)}
    if not {Role.SUBJECT, Role.VERB} <= roles:
        raise ValueError("sentence must mark a subject {…|s} and a main verb {…|v}")
    return text


EnglishText = Annotated[str, AfterValidator(normalize_text), AfterValidator(_check_english)]
ChineseText = Annotated[str, AfterValidator(normalize_text), AfterValidator(_check_chinese)]
MarkedText = Annotated[EnglishText, AfterValidator(_check_markup)]
