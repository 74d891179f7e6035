"""Predicts the wrong responses to a question and pairs each with its feedback."""

import re
from collections.abc import Iterator

from grammar.conjugation import NEGATIVE_CONTRACTIONS, build_verb_chains, get_finite_forms
from grammar.inflection import SpellingRule, inflect_verb, spell_regular_past
from grammar.tenses import Form, Person, Tense, Time, get_tense
from packs.building.answers import conjugate_question, list_accepted_answers, normalize_answer
from packs.building.diagnosis import diagnose_response
from packs.building.main_verb import find_suffix_rule
from packs.building.messages import Feedback
from packs.building.responses import ParsedResponse, parse_response
from packs.content.schema import DO_SUPPORT_TENSES, Question, QuestionType

_SHALL = re.compile(r"shall |shan't ")


def build_mistakes(question: Question) -> dict[str, Feedback]:
    """Map each distractor and likely typed error, normalized, to its feedback."""
    responses = list(question.distractors)
    if question.type is QuestionType.BLANK:
        responses += _predict_typed_errors(question)
    accepted = {normalize_answer(answer) for answer in list_accepted_answers(question)}
    return {
        response: diagnose_response(question, response)
        for response in dict.fromkeys(map(normalize_answer, responses))
        if response not in accepted
    }


def _predict_typed_errors(question: Question) -> Iterator[str]:
    expected = parse_response(question, question.answer)
    conjugations = [
        *(conjugate_question(question, person=person) for person in Person),
        *(conjugate_question(question, tense=tense) for tense in _list_confusable_tenses(question)),
    ]
    for conjugation in conjugations:
        yield from (group for group in conjugation.verb_groups if not _SHALL.match(group))
    for verbs in _list_faulty_chains(question, expected):
        yield from _write_verb_group(question, verbs)
    statement_chain = " ".join(build_verb_chains(question.person, question.verb, question.tense)[0])
    if question.form is Form.QUESTION:
        chain = " ".join(expected.verbs)
        yield from (chain, f"{question.subject} {chain}", f"{question.subject} {statement_chain}")
    if question.form is Form.NEGATIVE:
        yield from (statement_chain, f"not {expected.main_verb}")
        verb_groups = conjugate_question(question).verb_groups
        yield from (group.replace("'", "") for group in verb_groups if not _SHALL.match(group))


def _list_confusable_tenses(question: Question) -> list[Tense]:
    """Return the contrast, the Present Simple and the tenses that differ in one feature."""
    tense = question.tense
    is_perfect, is_continuous = tense.is_perfect, tense.is_continuous
    other_time = Time.PAST if tense.time is Time.PRESENT else Time.PRESENT
    return [
        question.contrast or tense,
        Tense.PRESENT_SIMPLE,
        get_tense(other_time, is_perfect=is_perfect, is_continuous=is_continuous),
        get_tense(tense.time, is_perfect=is_perfect, is_continuous=not is_continuous),
        get_tense(tense.time, is_perfect=False, is_continuous=is_continuous),
    ]


def _list_faulty_chains(question: Question, expected: ParsedResponse) -> Iterator[list[str]]:
    """Yield the answer's verbs with one fault: the main verb, or a missing or extra auxiliary."""
    forms = inflect_verb(question.verb)
    auxiliaries, main_verb = list(expected.auxiliaries), expected.main_verb
    wrong_forms = [forms.base, forms.past[0]]
    if not question.tense.is_continuous:
        wrong_forms += [
            forms.third_person[0],
            forms.past_participle[0],
            forms.present_participle[0],
        ]
    if suffix_rule := find_suffix_rule(question, expected):
        wrong_forms += _misspell_verb(question.verb, *suffix_rule)
    if auxiliaries or question.form is Form.STATEMENT:
        yield from ([*auxiliaries, word] for word in wrong_forms)
    if question.form is Form.STATEMENT:
        yield [main_verb]
    if len(auxiliaries) > 1:
        yield [*auxiliaries[:-1], main_verb]
    if question.verb != "be" and question.tense in DO_SUPPORT_TENSES:
        yield [get_finite_forms("be", question.person, question.tense.time)[0], forms.base]


def _misspell_verb(base: str, suffix: str, rule: SpellingRule) -> list[str]:
    """Return the spellings of a learner who skips the right rule or applies another one."""
    spellings = [base + suffix]
    if rule is SpellingRule.IRREGULAR and suffix == "ed":
        return [*spell_regular_past(base)[0], base.removesuffix("e") + suffix]
    if rule is SpellingRule.ADD_SUFFIX and base.endswith("y"):
        spellings.append(base[:-1] + {"s": "ies", "ed": "ied", "ing": "ing"}[suffix])
    if rule is SpellingRule.Y_TO_I and suffix == "s":
        spellings.append(base + "es")
    if rule is SpellingRule.DROP_E and re.search(r"[aeiou][^aeiou]e$", base):
        spellings.append(base[:-1] + base[-2] + suffix)
    return spellings


def _write_verb_group(question: Question, verbs: list[str]) -> Iterator[str]:
    operator, *rest = verbs
    adverbs = [question.adverb] if question.adverb else []
    heads = [f"{operator} {question.subject}" if question.form is Form.QUESTION else operator]
    if question.form is Form.NEGATIVE:
        heads = [f"{operator} not", NEGATIVE_CONTRACTIONS.get(operator, f"{operator} not")]
    for head in heads:
        yield " ".join([head, *adverbs, *rest] if rest else [*adverbs, head])
