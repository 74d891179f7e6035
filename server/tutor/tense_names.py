"""Recognises the names of tenses in English and in Hong Kong, Taiwan and mainland Chinese."""

from grammar.tenses import Tense, Time, get_tense
from tutor.text import compile_pattern

_ASPECT = r"(?: simple| perfect| continuous| progressive| tenses?\b)"
_TIME = r"(?:present|past|future)"
_CHINESE_TIME = r"(?:現在|過去|將來|未來)"

TENSE_NAME = (
    rf"(?:\bsimple {_TIME}(?: tense)?\b|\b{_TIME}{_ASPECT}+"
    rf"|(?:簡單|一般){_CHINESE_TIME}(?:式|時態|時)?"
    rf"|{_CHINESE_TIME}(?:(?:簡單|一般|完成進行|完成|進行)(?:式|時態|時)?|式|時態|時(?![間候])))"
)
TIME_NAME = rf"(?<!half )(?<!quarter )\b{_TIME}\b(?! participle)"

TENSE_PATTERN = compile_pattern(TENSE_NAME)
TENSE_OR_TIME_PATTERN = compile_pattern(f"{TENSE_NAME}|{TIME_NAME}")
_PAST = compile_pattern("past|過去")
_FUTURE = compile_pattern("future|將來|未來")
_PERFECT = compile_pattern("perfect|完成")
_CONTINUOUS = compile_pattern("continuous|progressive|進行")


def parse_tense(name: str) -> Tense:
    time = (
        Time.PAST if _PAST.search(name) else Time.FUTURE if _FUTURE.search(name) else Time.PRESENT
    )
    return get_tense(
        time, is_perfect=bool(_PERFECT.search(name)), is_continuous=bool(_CONTINUOUS.search(name))
    )


def find_tenses(text: str) -> list[Tense]:
    """Return the distinct tenses that `text` names in full, in order."""
    return list(dict.fromkeys(map(parse_tense, TENSE_PATTERN.findall(text))))
