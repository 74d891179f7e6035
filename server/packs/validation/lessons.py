"""Checks a lesson's sentences and the irregular verb list against the grammar module."""

from collections import Counter
from collections.abc import Iterator

from grammar.conjugation import conjugate_verb
from grammar.inflection import find_base_forms, inflect_verb
from grammar.tenses import Form, Person, Tense
from packs.content.problems import IRREGULAR_VERBS_FILE, Problem, get_lesson_file
from packs.content.schema import (
    DO_SUPPORT_TENSES,
    PERSONS_BY_PRONOUN,
    SCENE_VERBS,
    IrregularVerb,
    PackSource,
)
from packs.content.text import MarkedWord, Role, parse_marked_words, strip_punctuation


def check_lesson(source: PackSource) -> Iterator[Problem]:
    tense, lesson, file = source.tense, source.lesson, get_lesson_file(source.tense)
    example_forms = [_find_form(example.words, example.verb, tense) for example in lesson.examples]
    for number, (example, form) in enumerate(zip(lesson.examples, example_forms, strict=True), 1):
        if form is None:
            cause = f"the marked words are not the {tense} of {example.verb!r}"
            yield Problem(file, f"examples > {number}", cause)
    for expected_form in Form:
        if expected_form not in example_forms:
            yield Problem(file, "examples", f"no example is a {expected_form}")
    for text, count in Counter(example.plain_text for example in lesson.examples).items():
        if count > 1:
            yield Problem(file, "examples", f"{text!r} is listed {count} times")
    yield from _check_patterns(source)
    for scene_id, verb in SCENE_VERBS.items():
        for form, sentence in lesson.scenes[scene_id].items():
            if _find_form(sentence.words, verb, tense, (Person.HE,)) is not form:
                cause = f"the marked words are not the {tense} {form} of {verb!r}"
                yield Problem(file, f"scenes > {scene_id} > {form}", cause)
    if lesson.common_mistake.wrong == lesson.common_mistake.right:
        yield Problem(file, "commonMistake", "wrong and right are the same sentence")


def _check_patterns(source: PackSource) -> Iterator[Problem]:
    tense, lesson, file = source.tense, source.lesson, get_lesson_file(source.tense)
    if bool(lesson.be_patterns) != (tense in DO_SUPPORT_TENSES):
        cause = "required in presentSimple and pastSimple, and not allowed in any other tense"
        yield Problem(file, "bePatterns", cause)
    for field, patterns in (("patterns", lesson.patterns), ("bePatterns", lesson.be_patterns)):
        for form, pattern in patterns.items():
            words = parse_marked_words(pattern.example)
            verbs = find_base_forms(_join_words(words, Role.VERB))
            if all(_find_form(words, verb, tense) is not form for verb in verbs):
                yield Problem(file, f"{field} > {form}", f"the example is not a {tense} {form}")


def check_irregular_verbs(verbs: list[IrregularVerb]) -> Iterator[Problem]:
    for base, count in Counter(verb.base for verb in verbs).items():
        if count > 1:
            yield Problem(IRREGULAR_VERBS_FILE, base, f"listed {count} times")
    for verb in verbs:
        forms = inflect_verb(verb.base)
        for field, actual, expected in (
            ("past", verb.past, forms.past),
            ("pastParticiple", verb.past_participle, forms.past_participle),
        ):
            if not set(actual) <= set(expected):
                cause = f"{field} must be among {list(expected)}, got {actual}"
                yield Problem(IRREGULAR_VERBS_FILE, verb.base, cause)


def _find_form(
    words: list[MarkedWord],
    verb: str,
    tense: Tense,
    noun_persons: tuple[Person, ...] = (Person.HE, Person.THEY),
) -> Form | None:
    """Return the form in which the marked words conjugate `verb`, or None if they do not."""
    subject = _join_words(words, Role.SUBJECT)
    persons = (PERSONS_BY_PRONOUN[subject],) if subject in PERSONS_BY_PRONOUN else noun_persons
    clause = _join_words(words, *Role)
    for form in Form:
        for person in persons:
            if clause in conjugate_verb(subject, person, verb, tense, form).clauses:
                return form
    return None


def _join_words(words: list[MarkedWord], *roles: Role) -> str:
    return " ".join(strip_punctuation(word.text).lower() for word in words if word.role in roles)
