"""Joins a subject, a verb chain and a tail into a clause, and costs the combination."""

from collections.abc import Iterator

from grammar.parsing.chains import (
    get_non_finite_slot,
    parse_chains,
)
from grammar.parsing.context import Context
from grammar.parsing.faults import find_fault, get_fault_cost
from grammar.parsing.plausibility import get_clitic_cost, is_implausible, lacks_complement
from grammar.parsing.syntax import (
    DOUBT_COST,
    IMPLAUSIBLE_COST,
    Chain,
    Clause,
    Finding,
    NounPhrase,
)
from grammar.parsing.tails import parse_tails
from grammar.tenses import Person

EXISTENTIAL_SUBJECTS = frozenset({"there", "here"})


def parse_predicates(
    context: Context, start: int, subject: NounPhrase | None, *, has_gap: bool = False
) -> Iterator[Clause]:
    for chain in parse_chains(context, start):
        yield from build_clauses(context, subject, chain, has_gap=has_gap)


def build_clauses(
    context: Context,
    subject: NounPhrase | None,
    chain: Chain,
    *,
    has_gap: bool = False,
    is_inverted: bool = False,
) -> Iterator[Clause]:
    """Yield a clause for each tail. `has_gap` means that a wh-word can stand for the object."""
    main = chain.verbs[-1]
    slot = get_non_finite_slot(main) if len(chain.verbs) > 1 else None
    is_existential = subject is not None and context.words[subject.head] in EXISTENTIAL_SUBJECTS
    verb = "be" if is_existential else main.base
    start = min(subject.start, chain.start) if subject else chain.start
    for tail in parse_tails(context, chain.end, verb, slot):
        agreeing = subject
        if subject and is_existential:
            if tail.first_object is None:
                continue
            agreeing = _adopt_number(context, subject, tail.first_object)
        fault = find_fault(context, agreeing, chain, tail, is_inverted=is_inverted)
        cost = chain.cost + tail.cost + get_fault_cost(fault, agreeing, chain)
        findings = tail.findings
        doubt = Finding(main.position, main.position + 1)
        if not is_existential and is_implausible(context, subject, chain, tail):
            cost, findings = cost + IMPLAUSIBLE_COST, (*findings, doubt)
        elif lacks_complement(
            context, chain, tail, fault, has_gap=has_gap, is_inverted=is_inverted
        ):
            cost, findings = cost + DOUBT_COST, (*findings, doubt)
        if subject:
            cost += subject.cost + get_clitic_cost(context, subject, chain, tail)
            findings = subject.findings + findings
        yield Clause(start, agreeing, chain, tail, cost, findings, fault, is_inverted=is_inverted)


def _adopt_number(context: Context, subject: NounPhrase, notional: NounPhrase) -> NounPhrase:
    """Give "there" the number of the noun phrase after the verb."""
    is_list = context.words[notional.end] in {"and", ","} and notional.person is Person.HE
    is_number_neutral = notional.is_number_neutral or is_list
    return subject._replace(person=notional.person, is_number_neutral=is_number_neutral)
