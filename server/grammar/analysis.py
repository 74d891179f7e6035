"""Finds the subjects and finite verb groups of a text."""

from grammar.lexicon import Slot
from grammar.parsing.chains import AUXILIARIES
from grammar.parsing.context import Context
from grammar.parsing.sentences import parse_sentences
from grammar.parsing.syntax import Complement, Sentence
from grammar.results import Rule, VerbGroup
from grammar.rules.reliability import is_reliable
from grammar.rules.scopes import Scope, list_scopes
from grammar.tenses import Form, Person
from grammar.words.function_words import OBJECT_CASE

_NON_FINITE_FAULTS = frozenset({Rule.MISSING_BE, Rule.MISSING_HAVE})


def find_verb_groups(text: str) -> tuple[VerbGroup, ...]:
    """Return the finite verb groups as written: the main clause's first, then in text order."""
    context = Context(text)
    return describe_clauses(context, parse_sentences(context))


def describe_clauses(context: Context, sentences: list[Sentence]) -> tuple[VerbGroup, ...]:
    scopes = list_scopes(context, sentences)
    finite = [scope for scope in scopes if scope.clause.fault not in _NON_FINITE_FAULTS]
    return tuple(describe_clause(scope) for scope in sorted(finite, key=_is_suspect))


def _is_suspect(scope: Scope) -> bool:
    """Return whether the clause may be a fragment that was misread as a faulty clause."""
    return scope.clause.fault is not None and not is_reliable(scope)


def describe_clause(scope: Scope) -> VerbGroup:
    clause, plan = scope.clause, scope.plan
    *auxiliaries, main = clause.chain.verbs
    form = Form.NEGATIVE if plan.is_negative else Form.STATEMENT
    if clause.is_inverted or clause.is_wh_question:
        form = Form.QUESTION
    has_infinitive = clause.tail.complement is Complement.VERB and scope.tail_words[0] == "to"
    strongest = min(scope.cues.values(), key=lambda expression: expression.cue.value, default=None)
    has_pronoun_subject = scope.subject_word in OBJECT_CASE and plan.verb not in AUXILIARIES
    is_delimited = scope.sentence.is_complete or bool(auxiliaries) or has_pronoun_subject
    # "I read a book" is spelt the same in the present and the past.
    has_ambiguous_form = not auxiliaries and main.has_slot(Slot.BASE) and main.has_slot(Slot.PAST)
    is_singular = clause.subject is not None and clause.subject.person is Person.HE
    is_time_known = not has_ambiguous_form or is_singular or bool(scope.cues or scope.others)
    return VerbGroup(
        text=scope.chain_text,
        subject=scope.subject_text,
        person=clause.subject.person if clause.subject else None,
        verb=plan.verb,
        main_word=main.full_word,
        auxiliaries=tuple(verb.full_word for verb in auxiliaries),
        tense=plan.tense if clause.subject and not plan.modal else None,
        form=form,
        modal=plan.modal,
        is_passive=plan.is_passive,
        is_going_to=main.word == "going" and has_infinitive,
        is_imperative=clause.subject is None,
        time_expression=strongest.text if strongest else "",
        is_certain=is_delimited and is_time_known and not _is_suspect(scope),
    )
