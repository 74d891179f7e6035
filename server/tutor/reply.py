from dataclasses import dataclass
from enum import StrEnum

from grammar.results import Verdict

MAX_ANSWER_LENGTH = 699
MAX_FOLLOW_UP_COUNT = 3


class Language(StrEnum):
    ENGLISH = "en"
    CHINESE = "zh-Hant"


class ReplyKind(StrEnum):
    GRAMMAR = "grammar"
    REDIRECT = "redirect"
    SUPPORT = "support"
    UNKNOWN = "unknown"


@dataclass(frozen=True)
class Reply:
    """`source_id` names the note or rule that wrote `answer`; reports refer to it."""

    answer: str
    source_id: str
    kind: ReplyKind = ReplyKind.GRAMMAR
    tense_id: str | None = None
    verdict: Verdict | None = None
    follow_ups: tuple[str, ...] = ()


def format_example(sentence: str) -> str:
    return f"> {sentence}"
