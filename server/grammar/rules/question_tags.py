"""Checks a question tag against its clause: "She likes it, doesn't she?"."""

from collections.abc import Iterator
from dataclasses import replace

from grammar.conjugation import NEGATIVE_CONTRACTIONS
from grammar.parsing.syntax import Finding, Role
from grammar.results import Rule
from grammar.rules.scopes import Scope
from grammar.verb_plans import build_verb_words
from grammar.words.function_words import NEGATIVE_WORDS, PERSONAL_PRONOUNS


def check_question_tag(scope: Scope) -> Iterator[Finding]:
    """Check the tag of the sentence whose last main clause is `scope`."""
    context, tag, subject = scope.context, scope.sentence.tag, scope.clause.subject
    doubt = Finding(tag.start, tag.stop)
    if subject is None or scope.clause.role is not Role.MAIN or scope.clause.fault or scope.others:
        yield doubt
        return
    operator, *negation, pronoun = context.words[tag.start : tag.stop]
    expected = build_verb_words(replace(scope.plan, is_inverted=True), subject.person)[0]
    # British English also repeats the main verb "have": "He has a dog, hasn't he?"
    if scope.clause.verb == "have" and operator == scope.clause.chain.verbs[0].word:
        expected = operator
    expected = "are" if expected == "am" and negation else expected
    clause_words = context.words[scope.clause.start : scope.clause.end]
    is_negative = scope.plan.is_negative or not NEGATIVE_WORDS.isdisjoint(clause_words)
    is_pronoun = scope.subject_text.lower() in {*PERSONAL_PRONOUNS, "there"}
    matches_subject = (
        pronoun == scope.subject_word
        if is_pronoun
        else PERSONAL_PRONOUNS.get(pronoun) is subject.person
        and not (pronoun == "it" and scope.has_person_subject)
    )
    if operator == expected or not is_pronoun or expected not in NEGATIVE_CONTRACTIONS:
        if operator != expected or not matches_subject or bool(negation) == is_negative:
            yield doubt
        return
    right = expected if is_negative else NEGATIVE_CONTRACTIONS[expected]
    replacement = f"{right} {'I' if scope.subject_word == 'i' else scope.subject_word}"
    yield Finding(tag.start, tag.stop, Rule.WRONG_AUXILIARY, replacement, operator)
