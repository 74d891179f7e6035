"""Finds the rule that a clause's verb chain breaks, and what that mistake costs."""

from grammar.inflection import MODALS
from grammar.lexicon import SECONDARY_COST, Slot
from grammar.parsing.chains import (
    AUXILIARIES,
    FINITE_SLOTS,
    agrees_with,
    find_link_fault,
    is_passive,
)
from grammar.parsing.context import Context
from grammar.parsing.noun_rules import is_person
from grammar.parsing.syntax import (
    MISTAKE_COST,
    PREFERENCE_COST,
    Chain,
    Complement,
    NounPhrase,
    Tail,
)
from grammar.results import Rule
from grammar.tenses import Person
from grammar.words.verb_classes import ACTIVITY_VERBS

AGREEMENT_RULES = frozenset({Rule.THIRD_PERSON_S, Rule.NO_THIRD_PERSON_S, Rule.AUXILIARY_AGREEMENT})


def find_fault(
    context: Context, subject: NounPhrase | None, chain: Chain, tail: Tail, *, is_inverted: bool
) -> Rule | None:
    first, is_single = chain.verbs[0], len(chain.verbs) == 1
    if subject and is_single and context.words[subject.head] == "there" and first.base == "have":
        return Rule.THERE_BE
    if not first.reading.slots & FINITE_SLOTS:
        is_ing = first.has_slot(Slot.PRESENT_PARTICIPLE)
        return Rule.MISSING_BE if is_ing or first.word == "born" else Rule.MISSING_HAVE
    if chain.negation is not None:
        is_unsupported = is_single and first.base == "have" and tail.complement is Complement.OBJECT
        if chain.negation < first.position or is_unsupported:
            return Rule.NEGATION
    is_operator = first.base == "do" and (is_inverted or chain.negation is not None)
    if is_operator and is_single and tail.complement is Complement.ADJECTIVE:
        return Rule.WRONG_AUXILIARY
    if fault := find_link_fault(chain, tail.complement):
        return fault
    if subject and _is_misformed_active(context, subject, chain):
        return Rule.EXTRA_BE
    if first.base in MODALS and first.reading.is_misspelt:
        return Rule.AUXILIARY_AGREEMENT
    if subject is None or _has_agreement(subject, chain):
        return None
    if context.words[first.position : first.position + 3] == ["are", "not", "i"]:
        return None
    if first.base in AUXILIARIES:
        return Rule.AUXILIARY_AGREEMENT
    return Rule.THIRD_PERSON_S if subject.person is Person.HE else Rule.NO_THIRD_PERSON_S


def get_fault_cost(fault: Rule | None, subject: NounPhrase | None, chain: Chain) -> float:
    if fault is None:
        return 0.0
    first, main = chain.verbs[0], chain.verbs[-1]
    if fault is Rule.WRONG_AUXILIARY and first is main:
        # The tail has already paid for an adjective that "do" does not license.
        return -SECONDARY_COST
    cost = MISTAKE_COST + PREFERENCE_COST * (first.word in {"'s", "'d"})
    if fault in AGREEMENT_RULES:
        return cost
    # "It are close" has one mistake if "close" is an adjective, but two if it is a verb.
    has_second_mistake = subject and first is not main and not _has_agreement(subject, chain)
    return cost + SECONDARY_COST * ((main.reading.cost > 0) + 1.5 * bool(has_second_mistake))


def _has_agreement(subject: NounPhrase, chain: Chain) -> bool:
    persons = (Person.HE, Person.THEY) if subject.is_number_neutral else ()
    return any(agrees_with(chain.verbs[0], person) for person in (subject.person, *persons))


def _is_misformed_active(context: Context, subject: NounPhrase, chain: Chain) -> bool:
    """Recognise "I was played with my friends", whose subject cannot undergo the action."""
    is_activity = is_passive(chain) and chain.verbs[-1].base in ACTIVITY_VERBS
    has_agent_or_particle = bool(
        {"by", "up", "over"} & set(context.words[chain.end : chain.end + 2])
    )
    return is_activity and is_person(context, subject) and not has_agent_or_particle
