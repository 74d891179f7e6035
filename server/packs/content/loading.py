"""Reads a pack's YAML files into the schema's models."""

from collections.abc import Callable, Hashable
from pathlib import Path
from typing import Any, TypeVar

import yaml
from pydantic import TypeAdapter, ValidationError
from pydantic_core import ErrorDetails

from grammar.tenses import Tense
from packs.content.problems import (
    IRREGULAR_VERBS_FILE,
    ContentError,
    Problem,
    get_lesson_file,
    get_level_file,
)
from packs.content.schema import LEVELS, IrregularVerb, Lesson, PackSource, Question

T = TypeVar("T")

_LESSON = TypeAdapter(Lesson)
_QUESTIONS = TypeAdapter(list[Question])
_IRREGULAR_VERBS = TypeAdapter(list[IrregularVerb])


class StrictTextLoader(yaml.CBaseLoader):
    """Keeps every scalar a string, so `no` and `on` stay words, and rejects a repeated key."""

    def construct_mapping(self, node: yaml.MappingNode, deep: bool = False) -> dict[Hashable, Any]:
        keys = []
        for key_node, _ in node.value:
            if key_node.value in keys:
                raise yaml.MarkedYAMLError(
                    problem=f"duplicate key {key_node.value!r}", problem_mark=key_node.start_mark
                )
            keys.append(key_node.value)
        return super().construct_mapping(node, deep)


def load_pack_source(content_directory: Path, tense: Tense) -> PackSource:
    """Raise ContentError with the problems of all the pack's files."""
    problems: list[Problem] = []

    def load_file(file: str, parse: Callable[[Any], T]) -> T | None:
        try:
            document = _read_yaml(content_directory, file)
            return parse(document)
        except ContentError as error:
            problems.extend(error.problems)
        except ValidationError as error:
            problems.extend(_describe_error(file, document, item) for item in error.errors())
        return None

    lesson = load_file(get_lesson_file(tense), _LESSON.validate_python)
    questions_by_level = {
        level: load_file(get_level_file(tense, level), lambda items: _parse_questions(items, tense))
        or []
        for level in LEVELS
    }
    irregular_verbs = None
    if tense is Tense.PAST_SIMPLE:
        irregular_verbs = load_file(IRREGULAR_VERBS_FILE, _IRREGULAR_VERBS.validate_python)
    if problems or lesson is None:
        raise ContentError(problems)
    return PackSource(tense, lesson, questions_by_level, irregular_verbs or [])


def _read_yaml(content_directory: Path, file: str) -> Any:
    try:
        return yaml.load((content_directory / file).read_bytes(), StrictTextLoader)
    except FileNotFoundError:
        problem = Problem(file, "file", "missing")
    except yaml.MarkedYAMLError as error:
        line = f"line {error.problem_mark.line + 1}" if error.problem_mark else "file"
        problem = Problem(file, line, f"invalid YAML: {error.problem}")
    except yaml.reader.ReaderError as error:
        problem = Problem(file, f"byte {error.position}", f"not UTF-8 text: {error.reason}")
    raise ContentError([problem])


def _parse_questions(items: Any, pack_tense: Tense) -> list[Question]:
    if isinstance(items, list):
        items = [{"tense": pack_tense} | item if isinstance(item, dict) else item for item in items]
    return _QUESTIONS.validate_python(items)


def _describe_error(file: str, document: Any, error: ErrorDetails) -> Problem:
    """Name a question by its id, and any other list entry by its one-based position."""
    path = [str(key + 1) if isinstance(key, int) else key for key in error["loc"]]
    if isinstance(document, list) and error["loc"] and isinstance(error["loc"][0], int):
        entry = document[error["loc"][0]]
        has_id = isinstance(entry, dict) and "id" in entry
        path[0] = f"question {entry['id']}" if has_id else f"entry {path[0]}"
    return Problem(file, " > ".join(path) or "file", error["msg"].removeprefix("Value error, "))
