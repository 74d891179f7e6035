"""Joins a subject, a verb chain and a tail into a clause, and costs the combination."""

from collections.abc import Iterator

from grammar.inflection import MODALS
from grammar.lexicon import SECONDARY_COST, Slot
from grammar.parsing.chains import (
    AUXILIARIES,
    FINITE_SLOTS,
    agrees_with,
    find_link_fault,
    get_non_finite_slot,
    is_passive,
    parse_chains,
)
from grammar.parsing.context import Context
from grammar.parsing.syntax import (
    DOUBT_COST,
    IMPLAUSIBLE_COST,
    MISTAKE_COST,
    PREFERENCE_COST,
    Chain,
    Clause,
    Complement,
    Finding,
    NounPhrase,
    Tail,
)
from grammar.parsing.tails import parse_tails
from grammar.results import Rule
from grammar.tenses import Person
from grammar.words.function_words import (
    PARTICLES,
    PLAIN_ADVERBS,
    PREPOSITIONS,
    WH_WORDS,
)
from grammar.words.nouns import ACTIVITY_NOUNS
from grammar.words.verb_classes import (
    INTRANSITIVE_VERBS,
    LINKING_VERBS,
    REPORTING_VERBS,
    TRANSITIVE_VERBS,
)

EXISTENTIAL_SUBJECTS = frozenset({"there", "here"})
_TRANSITIVE_PREPOSITIONS = PREPOSITIONS - PARTICLES - PLAIN_ADVERBS
AGREEMENT_RULES = frozenset({Rule.THIRD_PERSON_S, Rule.NO_THIRD_PERSON_S, Rule.AUXILIARY_AGREEMENT})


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
        fault = _find_fault(context, agreeing, chain, tail, is_inverted=is_inverted)
        cost = chain.cost + tail.cost + _get_fault_cost(context, fault, chain)
        findings = tail.findings
        doubt = Finding(main.position, main.position + 1)
        if not is_existential and _is_implausible(context, subject, chain, tail):
            cost, findings = cost + IMPLAUSIBLE_COST, (*findings, doubt)
        elif _is_doubtful(context, chain, tail, fault, has_gap=has_gap, is_inverted=is_inverted):
            cost, findings = cost + DOUBT_COST, (*findings, doubt)
        if subject:
            cost += subject.cost + _get_clitic_cost(context, subject, chain, tail)
            findings = subject.findings + findings
        yield Clause(start, agreeing, chain, tail, cost, findings, fault, is_inverted=is_inverted)


def _adopt_number(context: Context, subject: NounPhrase, notional: NounPhrase) -> NounPhrase:
    """Give "there" the number of the noun phrase after the verb."""
    is_list = context.words[notional.end] in {"and", ","} and notional.person is Person.HE
    is_number_neutral = notional.is_number_neutral or is_list
    return subject._replace(person=notional.person, is_number_neutral=is_number_neutral)


def _find_fault(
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
    if first.base in MODALS and first.reading.is_misspelt:
        return Rule.AUXILIARY_AGREEMENT
    if subject is None or agrees_with(first, subject.person):
        return None
    if subject.is_number_neutral and any(agrees_with(first, p) for p in (Person.HE, Person.THEY)):
        return None
    if context.words[first.position : first.position + 3] == ["are", "not", "i"]:
        return None
    if first.base in AUXILIARIES:
        return Rule.AUXILIARY_AGREEMENT
    return Rule.THIRD_PERSON_S if subject.person is Person.HE else Rule.NO_THIRD_PERSON_S


def _get_fault_cost(context: Context, fault: Rule | None, chain: Chain) -> float:
    if fault is None:
        return 0.0
    if fault is Rule.WRONG_AUXILIARY:
        # The tail has already paid for an adjective that "do" does not license.
        return -SECONDARY_COST
    is_contracted = chain.verbs[0].word in {"'s", "'d"}
    is_rare_verb = chain.verbs[-1].reading.cost > 0 and fault not in AGREEMENT_RULES
    return MISTAKE_COST + PREFERENCE_COST * is_contracted + SECONDARY_COST * is_rare_verb


def _is_implausible(context: Context, subject: NounPhrase | None, chain: Chain, tail: Tail) -> bool:
    """Return whether the analysis would only serve to hide a mistake in the verb chain."""
    first, main = chain.verbs[0], chain.verbs[-1]
    if main.base in MODALS:
        return tail.complement is not Complement.NONE
    if subject and subject.cost >= 1.5 * SECONDARY_COST and main.reading.cost > 0:
        # An unusual subject with a rare verb: "My sister wear" + "glasses".
        return True
    if subject and first.base == "do" and len(chain.verbs) > 1:
        return chain.verbs[1].base == "be" or len(chain.verbs) > 2
    if subject and context.words[subject.head] in ACTIVITY_NOUNS and len(chain.verbs) == 2:
        # In "My hobby is reading", the -ing word is a gerund.
        return main.has_slot(Slot.PRESENT_PARTICIPLE) and main.base not in LINKING_VERBS | {"start"}
    if subject is None or main.base != "be" or tail.first_object is None:
        return False
    # "What was you doing?" is not "what" + "was" + the object "you doing".
    has_participle = context.words[tail.first_object.end].endswith("ing")
    is_wh_subject = context.words[subject.head] in WH_WORDS and len(chain.verbs) == 1
    return is_wh_subject or (
        has_participle
        and tail.non_finite_start == tail.first_object.end
        and context.words[subject.head] not in {"it", "this", "that"}
    )


def _is_doubtful(
    context: Context,
    chain: Chain,
    tail: Tail,
    fault: Rule | None,
    *,
    has_gap: bool,
    is_inverted: bool,
) -> bool:
    """Return whether the verb lacks the complement or the main verb that it needs."""
    main, following = chain.verbs[-1], context.words[tail.end]
    is_operator = len(chain.verbs) == 1 and (is_inverted or chain.negation is not None)
    if main.base in MODALS or (is_operator and main.base in {"do", "have"} and not fault):
        return tail.end > chain.end or has_gap or is_inverted
    is_stranded = tail.end > chain.end and context.words[tail.end - 1] in _TRANSITIVE_PREPOSITIONS
    if is_stranded and not (
        has_gap or is_passive(chain) or tail.non_finite_start or following in WH_WORDS
    ):
        return True
    takes_clause = main.base in REPORTING_VERBS or following in WH_WORDS or following == "that"
    if has_gap or takes_clause or is_passive(chain) or fault is Rule.PARTICIPLE_IN_PASSIVE:
        return False
    if main.base == "be":
        return tail.end == chain.end and not {"yes", "no", "than", "as"} & set(context.words)
    is_bare = tail.complement in {Complement.NONE, Complement.OTHER}
    is_phrasal = tail.end > chain.end and (
        main.base in LINKING_VERBS or context.words[chain.end] in PARTICLES
    )
    return main.base in TRANSITIVE_VERBS and is_bare and not is_phrasal


def _get_clitic_cost(context: Context, subject: NounPhrase, chain: Chain, tail: Tail) -> float:
    """Choose between the readings of "'s" and "'d"."""
    first, main = chain.verbs[0], chain.verbs[-1]
    if first.word not in {"'s", "'d"}:
        return 0.0
    cost = 0.0 if not context.tokens[subject.head].tags else PREFERENCE_COST
    if first.base != "have":
        has_object = tail.complement is Complement.OBJECT and main.base not in {"call", "name"}
        return cost + SECONDARY_COST * (is_passive(chain) and has_object)
    if len(chain.verbs) == 1:
        return cost + 2 * MISTAKE_COST
    is_active = (
        (tail.complement in {Complement.OBJECT, Complement.VERB} and main.base != "call")
        or main.base in INTRANSITIVE_VERBS
        or (main.word == "done" and subject.start > chain.start)
        or chain.verbs[1].base in {"be", "get", "have"}
        or any(context.words[i] in {"just", "already", "never", "ever"} for i in chain.adverbs)
    )
    is_state = main.word in {"supposed", "used", "allowed"}
    return cost + (-PREFERENCE_COST if is_active and not is_state else SECONDARY_COST)
