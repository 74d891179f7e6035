from collections.abc import Iterable
from dataclasses import dataclass

from grammar.tenses import Tense

IRREGULAR_VERBS_FILE = "irregular_verbs.yaml"


@dataclass(frozen=True)
class Problem:
    """One fault in the content. `file` is relative to the content directory."""

    file: str
    item: str
    cause: str

    def __str__(self) -> str:
        return f"{self.file}: {self.item}: {self.cause}"


class ContentError(Exception):
    def __init__(self, problems: Iterable[Problem]) -> None:
        self.problems = list(problems)
        super().__init__("\n".join(str(problem) for problem in self.problems))


def get_lesson_file(tense: Tense) -> str:
    return f"lessons/{tense}/lesson.yaml"


def get_level_file(tense: Tense, level: int) -> str:
    return f"lessons/{tense}/level{level}.yaml"
