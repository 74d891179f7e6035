"""Finds the subjects and finite verb groups of a text."""

from grammar.lexicon import Slot
from grammar.parsing.context import Context
from grammar.parsing.sentences import parse_sentences
from grammar.parsing.syntax import Clause, Complement, Role, Sentence
from grammar.results import Rule, VerbGroup
from grammar.tenses import Form
from grammar.time_expressions import find_clause_expressions
from grammar.verb_plans import read_plan

_NON_FINITE_FAULTS = frozenset({Rule.MISSING_BE, Rule.MISSING_HAVE})


def find_verb_groups(text: str) -> tuple[VerbGroup, ...]:
    """Return the finite verb groups as written: the main clause's first, then in text order."""
    context = Context(text)
    return describe_clauses(context, parse_sentences(context))


def describe_clauses(context: Context, sentences: list[Sentence]) -> tuple[VerbGroup, ...]:
    return tuple(
        describe_clause(context, sentence, clause)
        for sentence, clause in list_clauses(sentences)
        if clause.fault not in _NON_FINITE_FAULTS
    )


def list_clauses(sentences: list[Sentence]) -> list[tuple[Sentence, Clause]]:
    """Return every clause, beginning with the first main clause that has a subject."""
    pairs = [(sentence, clause) for sentence in sentences for clause in sentence.clauses]
    for index, (_, clause) in enumerate(pairs):
        if clause.role is Role.MAIN and clause.subject:
            return [pairs[index], *pairs[:index], *pairs[index + 1 :]]
    return pairs


def describe_clause(context: Context, sentence: Sentence, clause: Clause) -> VerbGroup:
    plan = read_plan(context, sentence, clause)
    chain, subject = clause.chain, clause.subject
    form = Form.NEGATIVE if plan.is_negative else Form.STATEMENT
    if clause.is_inverted or clause.is_wh_question:
        form = Form.QUESTION
    start = chain.verbs[0].position
    expressions = find_clause_expressions(context, sentence, clause)
    strongest = min(expressions.values(), key=lambda item: item.cue.value, default=None)
    return VerbGroup(
        text=context.get_text(start - context.is_clitic(start), chain.end),
        subject=context.get_text(subject.start, subject.end) if subject else "",
        person=subject.person if subject else None,
        verb=plan.verb,
        main_word=chain.verbs[-1].word,
        auxiliaries=tuple(verb.full_word for verb in chain.verbs[:-1]),
        tense=plan.tense if subject and not plan.modal else None,
        form=form,
        modal=plan.modal,
        is_passive=plan.is_passive,
        is_going_to=is_going_to(context, clause),
        is_imperative=subject is None,
        time_expression=strongest.text if strongest else "",
    )


def is_going_to(context: Context, clause: Clause) -> bool:
    main = clause.chain.verbs[-1]
    is_going = main.base == "go" and main.has_slot(Slot.PRESENT_PARTICIPLE)
    has_infinitive = clause.tail.complement is Complement.VERB
    return is_going and has_infinitive and context.words[clause.chain.end] == "to"
