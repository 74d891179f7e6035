"""Feedback on a main verb that differs from the answer's."""

from grammar.conjugation import get_finite_forms
from grammar.inflection import SpellingRule, VerbForms, inflect_verb, list_forms, spell_regular_past
from grammar.results import MistakeKind
from grammar.tenses import Person, Tense
from packs.building.messages import Feedback, create_feedback
from packs.building.responses import ParsedResponse
from packs.content.schema import PERSONS_BY_PRONOUN, Question


def describe_agreement(question: Question, expected: str, actual: str) -> Feedback:
    subject = question.subject
    if subject.lower() in PERSONS_BY_PRONOUN:
        template_id, subject = "pronoun_agreement", "I" if subject == "I" else subject.lower()
    elif subject.lower() in {"there", "here", "who", "what"}:
        template_id = "other_word"
    else:
        template_id = "singular_agreement" if question.person is Person.HE else "plural_agreement"
    return create_feedback(
        MistakeKind.AGREEMENT,
        template_id,
        subject=subject,
        pronoun=question.person,
        expected=expected,
        actual=actual,
    )


def find_suffix_rule(
    question: Question, expected: ParsedResponse
) -> tuple[str, SpellingRule] | None:
    """Return the suffix that the answer's main verb stands for and its spelling rule, if any."""
    forms = inflect_verb(question.verb)
    if question.tense.is_continuous:
        return "ing", forms.present_participle_rule
    if question.tense.is_perfect or (
        question.tense is Tense.PAST_SIMPLE and not expected.auxiliaries
    ):
        regular_variants, rule = spell_regular_past(question.verb)
        return "ed", rule if expected.main_verb in regular_variants else SpellingRule.IRREGULAR
    if not expected.auxiliaries and question.person is Person.HE:
        return "s", forms.third_person_rule
    return None


def diagnose_main_verb(
    question: Question, expected: ParsedResponse, actual: ParsedResponse
) -> Feedback:
    forms = inflect_verb(question.verb)
    is_simple = not expected.auxiliaries
    if is_simple and any(
        actual.main_verb in get_finite_forms(question.verb, person, question.tense.time)
        for person in Person
        if expected.main_verb not in get_finite_forms(question.verb, person, question.tense.time)
    ):
        return describe_agreement(question, expected.quoted_verbs[-1], actual.quoted_verbs[-1])
    suffix, rule = find_suffix_rule(question, expected) or ("", None)
    kind, template_id = _select_template(question, forms, expected, actual, suffix, rule)
    return create_feedback(
        kind,
        template_id,
        expected=expected.quoted_verbs[-1],
        actual=actual.quoted_verbs[-1],
        auxiliary="" if is_simple else expected.quoted_verbs[-2],
        base=forms.base,
        past="/".join(forms.past) if forms.base == "be" else forms.past[0],
        participle=forms.past_participle[0],
        suffix=suffix,
        y_ending="ies" if suffix == "s" else "ied",
    )


def _select_template(
    question: Question,
    forms: VerbForms,
    expected: ParsedResponse,
    actual: ParsedResponse,
    suffix: str,
    rule: SpellingRule | None,
) -> tuple[MistakeKind, str]:
    word, is_irregular = actual.main_verb, rule is SpellingRule.IRREGULAR
    if question.verb == "be" and not expected.auxiliaries and not word.startswith("be"):
        return MistakeKind.WRONG_AUXILIARY, "other_word"
    if rule and word.endswith(suffix) and word not in list_forms(forms):
        if suffix == "ed" and is_irregular:
            return MistakeKind.REGULARIZED_IRREGULAR, "irregular_verb"
        return MistakeKind.SPELLING, rule
    if suffix == "ing":
        return MistakeKind.WRONG_VERB_FORM, "ing_form"
    if question.tense.is_perfect:
        template_id = "irregular_participle" if is_irregular else "regular_participle"
        return MistakeKind.WRONG_VERB_FORM, template_id
    if expected.auxiliaries == actual.auxiliaries == ("did",) and word in forms.past:
        return MistakeKind.DOUBLE_MARKING, "past_marked_twice"
    if expected.auxiliaries == actual.auxiliaries == ("does",) and word in forms.third_person:
        return MistakeKind.DOUBLE_MARKING, "third_person_marked_twice"
    if expected.auxiliaries:
        return MistakeKind.WRONG_VERB_FORM, "base_form"
    if question.tense is Tense.PRESENT_SIMPLE:
        return MistakeKind.WRONG_VERB_FORM, "present_form"
    is_unchanged = expected.main_verb == forms.base
    return MistakeKind.WRONG_VERB_FORM, "unchanged_past_form" if is_unchanged else "past_form"
