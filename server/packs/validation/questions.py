"""Checks the questions against each other and against the grammar module."""

import re
from collections import Counter
from collections.abc import Iterable, Iterator

from grammar.inflection import is_known_verb
from grammar.tenses import SYLLABUS_ORDER, Form, Tense
from packs.building.answers import conjugate_question, list_accepted_answers, normalize_answer
from packs.content.problems import Problem, get_level_file
from packs.content.schema import (
    PERSONS_BY_PRONOUN,
    QUESTIONS_PER_LEVEL,
    PackSource,
    Question,
    QuestionType,
)

CONTRAST_LEVEL = 3
MIN_CONTRAST_COUNT, MAX_CONTRAST_COUNT = 5, 10


def check_questions(source: PackSource) -> Iterator[Problem]:
    for level, questions in source.questions_by_level.items():
        file = get_level_file(source.tense, level)
        for cause in _check_level(source.tense, level, questions):
            yield Problem(file, "file", cause)
        for question in questions:
            for cause in (
                *_check_answer(question),
                *_check_distractors(level, question),
                *_check_tenses(source.tense, level, question),
            ):
                yield Problem(file, f"question {question.id}", cause)


def check_duplicate_prompts(sources: Iterable[PackSource]) -> Iterator[Problem]:
    first_locations: dict[str, str] = {}
    for source in sources:
        for level, questions in source.questions_by_level.items():
            for question in questions:
                file, item = get_level_file(source.tense, level), f"question {question.id}"
                key = " ".join(re.findall(r"\w+", question.prompt.lower()))
                if key in first_locations:
                    yield Problem(file, item, f"prompt duplicates {first_locations[key]}")
                first_locations.setdefault(key, f"{file}, {item}")


def _check_level(pack_tense: Tense, level: int, questions: list[Question]) -> Iterator[str]:
    if len(questions) != QUESTIONS_PER_LEVEL:
        yield f"expected {QUESTIONS_PER_LEVEL} questions, got {len(questions)}"
    for question_id, count in Counter(question.id for question in questions).items():
        if count > 1:
            yield f"id {question_id} is used {count} times"
    for question_type in QuestionType:
        if all(question.type is not question_type for question in questions):
            yield f"no question has type {question_type}"
    contrast_count = sum(question.tense is not pack_tense for question in questions)
    if level == CONTRAST_LEVEL and not MIN_CONTRAST_COUNT <= contrast_count <= MAX_CONTRAST_COUNT:
        yield (
            f"expected {MIN_CONTRAST_COUNT}-{MAX_CONTRAST_COUNT} questions answered by another "
            f"tense, got {contrast_count}"
        )


def _check_answer(question: Question) -> Iterator[str]:
    if not is_known_verb(question.verb):
        yield f"verb {question.verb!r} is not the base form of a known verb"
    subject_scope = question.answer if question.form is Form.QUESTION else question.text_before
    if not re.search(rf"\b{re.escape(question.subject)}(?!\w)", subject_scope):
        yield f"subject {question.subject!r} is not in {subject_scope.strip()!r}"
    pronoun_person = PERSONS_BY_PRONOUN.get(question.subject.lower(), question.person)
    if pronoun_person is not question.person:
        yield f"person must be {pronoun_person} for {question.subject!r}, got {question.person}"
    verb_groups = conjugate_question(question).verb_groups
    if normalize_answer(question.answer) not in map(normalize_answer, verb_groups):
        yield (
            f"answer {question.answer!r} is not the {question.tense} {question.form} of "
            f"{question.verb!r} for person {question.person}; expected {verb_groups[0]!r}"
        )


def _check_distractors(level: int, question: Question) -> Iterator[str]:
    expected_counts = [2, 3] if question.type is QuestionType.CHOICE else [2 if level == 1 else 0]
    if len(question.distractors) not in expected_counts:
        yield (
            f"a level {level} {question.type} needs {' or '.join(map(str, expected_counts))} "
            f"distractors, got {len(question.distractors)}"
        )
    accepted = {normalize_answer(answer) for answer in list_accepted_answers(question)}
    for distractor, count in Counter(map(normalize_answer, question.distractors)).items():
        if distractor in accepted:
            yield f"distractor {distractor!r} is also an accepted answer"
        if count > 1:
            yield f"distractor {distractor!r} is listed {count} times"


def _check_tenses(pack_tense: Tense, level: int, question: Question) -> Iterator[str]:
    tenses = {question.tense, question.contrast or question.tense}
    if level == CONTRAST_LEVEL and question.type is QuestionType.BLANK:
        if len(tenses) != 2 or pack_tense not in tenses:
            yield f"tense and contrast must be {pack_tense} and one other tense"
    elif question.contrast is not None:
        yield f"only a level {CONTRAST_LEVEL} blank has a contrast"
    if level != CONTRAST_LEVEL and question.tense is not pack_tense:
        yield f"tense must be {pack_tense} at level {level}, got {question.tense}"
    # The first tense has no earlier one, so it contrasts with the second.
    taught_tenses = SYLLABUS_ORDER[: max(2, SYLLABUS_ORDER.index(pack_tense) + 1)]
    for tense in sorted(tenses.difference(taught_tenses)):
        yield f"{tense} is taught after {pack_tense}"
