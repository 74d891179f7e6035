"""Checks a question tag against its clause: "She likes it, doesn't she?"."""

from collections.abc import Iterator
from dataclasses import replace

from grammar.conjugation import NEGATIVE_CONTRACTIONS
from grammar.parsing.syntax import Finding, NounPhrase
from grammar.results import Rule
from grammar.rules.scopes import Scope
from grammar.verb_plans import build_verb_words
from grammar.words.function_words import NEGATIVE_WORDS, PERSONAL_PRONOUNS


def check_question_tag(scope: Scope) -> Iterator[Finding]:
    """Check the tag that follows `scope`. Only a lone clause with a subject can be verified."""
    tag, subject = scope.sentence.tag, scope.clause.subject
    doubt = Finding(tag.start, tag.stop)
    if subject is None or scope.clause.fault or scope.others:
        yield doubt
        return
    operator, *negation, pronoun = scope.context.words[tag.start : tag.stop]
    operators = _list_operators(scope, subject)
    clause_words = scope.context.words[scope.clause.start : scope.clause.end]
    is_negative = scope.plan.is_negative or not NEGATIVE_WORDS.isdisjoint(clause_words)
    if operator in operators:
        if bool(negation) == is_negative or not _refers_to_subject(scope, subject, pronoun):
            yield doubt
    elif _has_pronoun_subject(scope) and operators[0] in NEGATIVE_CONTRACTIONS:
        right = operators[0] if is_negative else NEGATIVE_CONTRACTIONS[operators[0]]
        replacement = f"{right} {'I' if scope.subject_word == 'i' else scope.subject_word}"
        yield Finding(tag.start, tag.stop, Rule.WRONG_AUXILIARY, replacement, operator)
    else:
        yield doubt


def _list_operators(scope: Scope, subject: NounPhrase) -> list[str]:
    """Return the auxiliaries that the tag can use, the usual one first."""
    operator = build_verb_words(replace(scope.plan, is_inverted=True), subject.person)[0]
    if operator == "am" and not scope.plan.is_negative:
        return ["are"]
    # British English also repeats the main verb "have": "He has a dog, hasn't he?"
    return [operator, scope.clause.chain.verbs[0].word] if scope.plan.verb == "have" else [operator]


def _has_pronoun_subject(scope: Scope) -> bool:
    return scope.subject_text.lower() in {*PERSONAL_PRONOUNS, "there"}


def _refers_to_subject(scope: Scope, subject: NounPhrase, pronoun: str) -> bool:
    if _has_pronoun_subject(scope):
        return pronoun == scope.subject_word
    is_person_as_thing = pronoun == "it" and scope.has_person_subject
    return PERSONAL_PRONOUNS.get(pronoun) is subject.person and not is_person_as_thing
