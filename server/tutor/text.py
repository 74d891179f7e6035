"""Normalises text, so that patterns match however a question was typed."""

import re
import unicodedata

from opencc import OpenCC

CHINESE_CHARACTER = r"[\u3400-\u9fff\U00020000-\U0003134f]"
ENGLISH_WORD = re.compile(r"[A-Za-z]+(?:'[A-Za-z]+)?")

# Matching uses Simplified characters because the conversion is many-to-one in that direction.
_SIMPLIFIER = OpenCC("t2s")
_VARIANT_MAP = str.maketrans("著甚妳", "着什你")
_PUNCTUATION_MAP = str.maketrans(
    {
        **dict.fromkeys("‘’‛`´ʼ′", "'"),
        **dict.fromkeys("“”„「」『』《》〈〉", '"'),
        **dict(zip("。、【】", ".,[]", strict=True)),
        **dict.fromkeys("*＊"),
    }
)
_SPACE_BESIDE_CHINESE = re.compile(f" (?={CHINESE_CHARACTER})|(?<={CHINESE_CHARACTER}) ")


def normalize_text(text: str) -> str:
    """Unify widths, quotation marks, Chinese scripts and spacing. Letter case is kept."""
    text = unicodedata.normalize("NFKC", text.translate(_PUNCTUATION_MAP)).translate(_VARIANT_MAP)
    visible_text = "".join(
        character for character in text if unicodedata.category(character) not in {"Cf", "So", "Mn"}
    )
    return _SPACE_BESIDE_CHINESE.sub("", " ".join(_SIMPLIFIER.convert(visible_text).split()))


def join_patterns(*patterns: str) -> str:
    return f"(?:{'|'.join(patterns)})"


def compile_pattern(*alternatives: str) -> re.Pattern[str]:
    """Compile `alternatives`, which may be in Traditional Chinese, to match normalised text.

    re.ASCII makes \\b match between an English word and a Chinese character.
    """
    simplified_pattern = _SIMPLIFIER.convert(join_patterns(*alternatives).translate(_VARIANT_MAP))
    return re.compile(simplified_pattern, re.IGNORECASE | re.ASCII)


def has_chinese(text: str) -> bool:
    return re.search(CHINESE_CHARACTER, text) is not None


def list_words(text: str) -> list[str]:
    return ENGLISH_WORD.findall(text.lower())
