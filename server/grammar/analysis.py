"""Finds the subjects and finite verb groups of a text."""

from grammar.parsing.context import Context
from grammar.parsing.sentences import parse_sentences
from grammar.parsing.syntax import Complement, Sentence
from grammar.results import Rule, VerbGroup
from grammar.rules.scopes import Scope, list_scopes
from grammar.tenses import Form
from grammar.words.function_words import OBJECT_CASE

_NON_FINITE_FAULTS = frozenset({Rule.MISSING_BE, Rule.MISSING_HAVE})


def find_verb_groups(text: str) -> tuple[VerbGroup, ...]:
    """Return the finite verb groups as written: the main clause's first, then in text order."""
    context = Context(text)
    return describe_clauses(context, parse_sentences(context))


def describe_clauses(context: Context, sentences: list[Sentence]) -> tuple[VerbGroup, ...]:
    scopes = list_scopes(context, sentences)
    return tuple(describe_clause(s) for s in scopes if s.clause.fault not in _NON_FINITE_FAULTS)


def describe_clause(scope: Scope) -> VerbGroup:
    clause, plan = scope.clause, scope.plan
    *auxiliaries, main = clause.chain.verbs
    form = Form.NEGATIVE if plan.is_negative else Form.STATEMENT
    if clause.is_inverted or clause.is_wh_question:
        form = Form.QUESTION
    has_infinitive = clause.tail.complement is Complement.VERB and scope.tail_words[0] == "to"
    strongest = min(scope.cues.values(), key=lambda expression: expression.cue.value, default=None)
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
        is_certain=scope.sentence.is_complete
        or (not clause.fault and (bool(auxiliaries) or scope.subject_word in OBJECT_CASE)),
    )
