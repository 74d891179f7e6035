"""Explains a wrong response by comparing it with the question's answer."""

from collections.abc import Iterator
from itertools import zip_longest

from grammar.conjugation import build_verb_chains
from grammar.inflection import find_base_forms
from grammar.results import MistakeKind
from grammar.tenses import Form, Person, Tense
from packs.building.answers import list_accepted_answers, list_instruction_tenses, normalize_answer
from packs.building.main_verb import describe_agreement, diagnose_main_verb
from packs.building.messages import Feedback, create_feedback, join_feedback
from packs.building.responses import ParsedResponse, parse_response
from packs.content.schema import Question

MAX_FAULTS_PER_MESSAGE = 2


def diagnose_response(question: Question, response: str) -> Feedback:
    """Name the first faults of `response`, which `question` does not accept."""
    expected = parse_response(question, question.answer)
    if contraction := _find_unpunctuated_contraction(question, response):
        return create_feedback(MistakeKind.SPELLING, "missing_apostrophe", expected=contraction)
    actual = parse_response(question, response)
    if expected.negation_index is not None and actual.negation_index is None:
        return create_feedback(MistakeKind.NEGATION, "missing_negation", answer=question.answer)
    faults = [
        *_diagnose_structure(question, expected, actual),
        *_diagnose_verbs(question, expected, actual),
    ]
    if faults:
        return join_feedback(faults[:MAX_FAULTS_PER_MESSAGE])
    return create_feedback(
        MistakeKind.WRONG_VERB_FORM,
        "tense_form",
        answer=question.answer,
        **_build_tense_names("tense", question.tense),
    )


def _find_unpunctuated_contraction(question: Question, response: str) -> str | None:
    """Return the -n't word whose apostrophe is all that `response` lacks."""
    for answer in list_accepted_answers(question):
        if "n't" in answer and response == normalize_answer(answer).replace("'", ""):
            return next(word for word in answer.split() if word.endswith("n't"))
    return None


def _diagnose_structure(
    question: Question, expected: ParsedResponse, actual: ParsedResponse
) -> Iterator[Feedback]:
    values = {"operator": expected.verbs[0], "subject": question.subject}
    has_operator = len(actual.verbs) >= len(expected.verbs)
    if expected.negation_index is None and actual.negation_index is not None:
        yield create_feedback(MistakeKind.NEGATION, "extra_negation")
    if expected.negation_index not in {None, actual.negation_index} and has_operator:
        yield create_feedback(MistakeKind.NEGATION, "negation_order", **values)
    if question.form is Form.QUESTION and actual.subject_index is None:
        yield create_feedback(MistakeKind.WORD_ORDER, "missing_subject", **values)
    elif question.form is Form.QUESTION and actual.subject_index != 1 and has_operator:
        template_id = "question_order" if actual.subject_index == 0 else "subject_order"
        yield create_feedback(MistakeKind.WORD_ORDER, template_id, **values)


def _diagnose_verbs(
    question: Question, expected: ParsedResponse, actual: ParsedResponse
) -> Iterator[Feedback]:
    # Without "not" or inversion, a simple tense has no "do": "likes" for "doesn't like".
    has_do_support = actual.negation_index is not None or question.form is Form.QUESTION

    def is_conjugation(tense: Tense, *persons: Person) -> bool:
        return any(
            list(actual.verbs)
            in build_verb_chains(person, question.verb, tense, needs_operator=has_do_support)
            for person in persons
        )

    # "I put" is in two tenses, so the one that the instruction offers comes first.
    candidate_tenses = [*list_instruction_tenses(question), *Tense]
    actual_tense = next(
        (tense for tense in candidate_tenses if is_conjugation(tense, question.person)), None
    )
    if actual.verbs == expected.verbs:
        return
    if is_conjugation(question.tense, question.person):
        if len(actual.verbs) == len(expected.verbs):
            yield diagnose_main_verb(question, expected, actual)
        else:
            yield from _diagnose_auxiliaries(question, expected, actual)
    elif is_conjugation(question.tense, *Person) and len(actual.verbs) == len(expected.verbs):
        yield describe_agreement(question, expected.quoted_verbs[0], actual.quoted_verbs[0])
    elif (
        question.tense is Tense.PAST_SIMPLE
        and is_conjugation(Tense.PRESENT_SIMPLE, *Person)
        and len(actual.verbs) == len(expected.verbs)
    ):
        yield create_feedback(
            MistakeKind.UNMARKED_PAST,
            "unmarked_past",
            expected=expected.quoted_verbs[0],
            actual=actual.quoted_verbs[0],
        )
    elif actual_tense and not _is_auxiliary_omission(question, expected, actual):
        yield _describe_wrong_tense(question, actual_tense)
    else:
        yield from _diagnose_auxiliaries(question, expected, actual)
        if actual.main_verb != expected.main_verb:
            yield diagnose_main_verb(question, expected, actual)


def _is_auxiliary_omission(
    question: Question, expected: ParsedResponse, actual: ParsedResponse
) -> bool:
    """Tell "played" for "has played" from a choice of tense, which only level 3 asks for."""
    is_one_of_two_tenses = question.contrast is not None
    return actual.verbs == (expected.main_verb,) and not is_one_of_two_tenses


def _describe_wrong_tense(question: Question, actual_tense: Tense) -> Feedback:
    """Cite the context only for a tense that was on offer: another one may fit the sentence."""
    instruction_tenses = list_instruction_tenses(question)
    was_offered = not instruction_tenses or actual_tense in instruction_tenses
    return create_feedback(
        MistakeKind.WRONG_TENSE,
        "tense_against_context" if was_offered else "tense_against_instruction",
        reason_en=question.reason.en,
        reason_zh=question.reason.zh,
        **_build_tense_names("tense", question.tense),
        **_build_tense_names("actual_tense", actual_tense),
    )


def _diagnose_auxiliaries(
    question: Question, expected: ParsedResponse, actual: ParsedResponse
) -> Iterator[Feedback]:
    if actual.auxiliaries == expected.auxiliaries:
        return
    missing = [word for word in expected.auxiliaries if word not in actual.auxiliaries]
    extra = [word for word in actual.auxiliaries if word not in expected.auxiliaries]
    agreeing_auxiliaries = {
        tuple(chain[:-1])
        for person in Person
        for chain in build_verb_chains(person, question.verb, question.tense, needs_operator=True)
    }
    is_missing_contiguous = " ".join(missing) in " ".join(expected.auxiliaries)
    if expected.auxiliaries and actual.auxiliaries in agreeing_auxiliaries:
        yield describe_agreement(question, expected.quoted_verbs[0], actual.quoted_verbs[0])
    elif missing and not extra and is_missing_contiguous:
        kind = MistakeKind.MISSING_AUXILIARY
        yield create_feedback(kind, "missing_auxiliary", expected=" ".join(missing))
    elif extra == ["to"] and not missing:
        yield create_feedback(MistakeKind.WRONG_VERB_FORM, "extra_auxiliary", actual="to")
    elif extra and not missing:
        yield create_feedback(
            MistakeKind.WRONG_AUXILIARY, "extra_auxiliary", actual=" ".join(extra)
        )
    else:
        yield _describe_wrong_auxiliaries(expected, actual)


def _describe_wrong_auxiliaries(expected: ParsedResponse, actual: ParsedResponse) -> Feedback:
    """Name only the differing word when it follows a correct auxiliary: "will has been"."""
    word_pairs = list(zip_longest(expected.auxiliaries, actual.auxiliaries))
    differing_indexes = [index for index, pair in enumerate(word_pairs) if pair[0] != pair[1]]
    index = differing_indexes[0]
    expected_word, actual_word = word_pairs[index]
    if len(differing_indexes) == 1 and index > 0 and expected_word and actual_word:
        is_same_verb = set(find_base_forms(expected_word)) & set(find_base_forms(actual_word))
        return create_feedback(
            MistakeKind.WRONG_VERB_FORM if is_same_verb else MistakeKind.WRONG_AUXILIARY,
            "auxiliary_form",
            auxiliary=expected.quoted_verbs[index - 1],
            expected=expected_word,
            actual=actual_word,
        )
    return create_feedback(
        MistakeKind.WRONG_AUXILIARY,
        "wrong_auxiliary",
        expected=" ".join(expected.quoted_verbs[:-1]),
        actual=" ".join(actual.quoted_verbs[:-1]),
    )


def _build_tense_names(key: str, tense: Tense) -> dict[str, str]:
    return {f"{key}_en": tense.name_en, f"{key}_zh": tense.name_zh}
