"""Infinitives and -ing forms inside a clause's tail."""

from collections.abc import Iterator

from grammar.lexicon import SECONDARY_COST, Slot, Tag, get_slot_forms
from grammar.parsing.chains import find_link_fault, get_non_finite_slot, parse_chains
from grammar.parsing.context import Context
from grammar.parsing.modifiers import find_preposition_end
from grammar.parsing.syntax import (
    DOUBT_COST,
    IMPLAUSIBLE_COST,
    MISTAKE_COST,
    PREFERENCE_COST,
    Chain,
    Complement,
    Finding,
    Tail,
)
from grammar.results import Rule
from grammar.words import verb_classes as verbs
from grammar.words.function_words import PARTICLES, WH_WORDS
from grammar.words.nouns import COUNT_NOUNS, DESTINATIONS

_GERUND_TO_TRIGGERS = frozenset({"forward", "addition", "way", "close"})
_INFINITIVE_TRIGGERS = frozenset({"going", "time", "happy", "glad", "easy", "hard", "difficult"})


def parse_non_finite_verbs(context: Context, tail: Tail) -> Iterator[Tail]:
    start, word = tail.end, context.words[tail.end]
    to_index = start + (word in WH_WORDS or word == "not")
    if context.words[to_index] == "to":
        for chain in _list_chains(context, to_index + 1):
            yield from _parse_to_infinitive(context, tail, chain)
    elif preposition_end := find_preposition_end(context, start):
        for chain in _list_chains(context, preposition_end):
            is_certain = word not in PARTICLES | {"like", "as", "than", "except"} or word == "in"
            is_extra_be = word == "like" and tail.verb == "be" and context.words[start - 2] != "it"
            if is_extra_be:
                continue
            if is_certain or chain.verbs[0].has_slot(Slot.PRESENT_PARTICIPLE):
                yield _require_slot(context, tail, chain, Slot.PRESENT_PARTICIPLE, word)
    elif word in {"and", "or", ","}:
        for chain in _list_chains(context, start + 1):
            if tail.slot and chain.verbs[0].has_slot(tail.slot):
                yield _append_chain(tail, chain, tail.slot, PREFERENCE_COST)
    else:
        for chain in _list_chains(context, start + (word == "while")):
            yield from _parse_bare_verb(context, tail, chain)


def _list_chains(context: Context, start: int) -> list[Chain]:
    return [
        chain
        for chain in parse_chains(context, start)
        if not chain.verbs[0].has_slot(Slot.FINITE)
        and chain.verbs[0].word not in {"'s", "'d", "is", "was", "were"}
        and (len(chain.verbs) == 1 or chain.verbs[0].base != "do")
        and not find_link_fault(chain, Complement.NONE)
        and (chain.negation is None or context.words[chain.negation] == "not")
    ]


def _parse_to_infinitive(context: Context, tail: Tail, chain: Chain) -> Iterator[Tail]:
    first, previous = chain.verbs[0], context.tokens[tail.end - 1]
    is_adjacent = any(reading.base == tail.verb for reading in previous.verbs)
    is_accustomed = previous.word == "used" and tail.verb in {"be", "get"}
    is_preposition = previous.word in _GERUND_TO_TRIGGERS or is_accustomed
    if previous.word == "forward" or (is_preposition and first.has_slot(Slot.PRESENT_PARTICIPLE)):
        yield _require_slot(context, tail, chain, Slot.PRESENT_PARTICIPLE, f"{previous.word} to")
        return
    is_possible_noun = first.has_slot(Slot.PRESENT_PARTICIPLE) or first.word in DESTINATIONS
    expects_infinitive = tail.verb in verbs.TO_INFINITIVE_VERBS or (
        previous.word in _INFINITIVE_TRIGGERS and first.word not in DESTINATIONS
    )
    is_plain_to = context.words[tail.end] == "to"
    is_active = tail.slot is not Slot.PAST_PARTICIPLE or tail.verb in {"enjoy", "finish"}
    if is_adjacent and is_plain_to and is_active and tail.verb in verbs.GERUND_ONLY_VERBS:
        gerund = get_slot_forms(first.base, Slot.PRESENT_PARTICIPLE)[0]
        finding = Finding(
            tail.end, first.position + 1, Rule.ING_AFTER_WORD, gerund, previous.text, first.base
        )
        yield _append_chain(tail, chain, Slot.BASE, MISTAKE_COST, finding)
    elif tail.object_count == 1 and is_plain_to and _is_causative(context, tail):
        finding = Finding(
            tail.end, first.position + 1, Rule.BASE_AFTER_TO, first.base, tail.verb, first.base
        )
        yield _append_chain(tail, chain, Slot.BASE, MISTAKE_COST, finding)
    elif is_possible_noun and not expects_infinitive:
        yield _append_chain(tail, chain, Slot.BASE, DOUBT_COST, Finding(tail.end, chain.end))
    else:
        yield _require_slot(context, tail, chain, Slot.BASE, "to")


def _is_causative(context: Context, tail: Tail) -> bool:
    """Return False for "made a card to give her", where the infinitive states a purpose."""
    has_personal_object = context.words[tail.end - 1] in {"me", "him", "her", "us", "them", "you"}
    return tail.verb == "let" or (tail.verb == "make" and has_personal_object)


def _parse_bare_verb(context: Context, tail: Tail, chain: Chain) -> Iterator[Tail]:
    first, verb = chain.verbs[0], tail.verb
    has_object = tail.object_count == 1
    is_adjacent = tail.object_count == 0
    is_activity = verb == "go" and first.base in verbs.GO_ACTIVITIES
    is_going = context.words[tail.end - 1] == "going"
    takes_infinitive = is_going or verb in verbs.TO_INFINITIVE_VERBS - {"have", "use"}
    if context.words[tail.end - 1] in {"gonna", "wanna"}:
        yield _append_chain(tail, chain, Slot.BASE, 0.0, Finding(tail.end - 1, tail.end))
    elif has_object and _is_causative(context, tail):
        yield _require_slot(context, tail, chain, Slot.BASE, verb)
    elif first.has_slot(Slot.PRESENT_PARTICIPLE):
        licensed = verbs.OBJECT_PARTICIPLE_VERBS if has_object else verbs.GERUND_VERBS
        is_licensed = (verb in licensed and (has_object or is_adjacent)) or (
            context.words[tail.end] == "while" or context.words[tail.end - 1] in {"busy", "fun"}
        )
        if is_licensed:
            cost = 2 * SECONDARY_COST if verb == "be" and is_adjacent else 0.0
            yield _require_slot(context, tail, chain, Slot.PRESENT_PARTICIPLE, "", cost)
        elif is_adjacent and verb in verbs.INFINITIVE_ONLY_VERBS:
            yield _add_missing_to(context, tail, chain)
        else:
            doubt = Finding(chain.start, chain.end)
            yield _append_chain(tail, chain, Slot.PRESENT_PARTICIPLE, DOUBT_COST, doubt)
    elif has_object and verb in verbs.CAUSATIVE_VERBS | {"help"}:
        yield _require_slot(context, tail, chain, Slot.BASE, verb)
    elif not first.has_slot(Slot.BASE):
        is_name = first.word in {"called", "named", "made"} and tail.object_count > 0
        if is_name:
            yield _append_chain(tail, chain, Slot.PAST_PARTICIPLE, 2 * SECONDARY_COST)
        elif is_adjacent and verb in {"want", "like"} and first.base in verbs.COMMON_VERBS:
            yield _add_missing_to(context, tail, chain)
    elif (has_object and verb in verbs.PERCEPTION_VERBS) or (
        is_adjacent and verb in {"help", "let"}
    ):
        yield _append_chain(tail, chain, Slot.BASE, PREFERENCE_COST)
    elif is_adjacent and (verb in verbs.GERUND_ONLY_VERBS or is_activity):
        yield _require_slot(context, tail, chain, Slot.PRESENT_PARTICIPLE, verb)
    elif (is_adjacent and takes_infinitive) or (
        has_object and verb in verbs.OBJECT_INFINITIVE_VERBS
    ):
        yield _add_missing_to(context, tail, chain)


def _add_missing_to(context: Context, tail: Tail, chain: Chain) -> Tail:
    first = chain.verbs[0]
    span = first.position, first.position + 1
    finding = Finding(*span, Rule.MISSING_TO, f"to {first.base}", tail.verb, first.base)
    return _append_mistake(context, tail, chain, Slot.BASE, finding)


def _require_slot(
    context: Context, tail: Tail, chain: Chain, slot: Slot, trigger: str, cost: float = 0.0
) -> Tail:
    first = chain.verbs[0]
    if first.has_slot(slot):
        return _append_chain(tail, chain, slot, cost)
    rule = Rule.BASE_AFTER_TO if slot is Slot.BASE else Rule.ING_AFTER_WORD
    replacement = get_slot_forms(first.base, slot)[0]
    finding = Finding(first.position, first.position + 1, rule, replacement, trigger, first.base)
    return _append_mistake(context, tail, chain, slot, finding)


def _append_mistake(
    context: Context, tail: Tail, chain: Chain, slot: Slot, finding: Finding
) -> Tail:
    """Append `finding`, or only a doubt when the supposed verb may be a noun or an adjective."""
    first = chain.verbs[0]
    tags = context.tokens[first.position].tags
    is_other_class = 0 in (tags.get(Tag.NOUN), tags.get(Tag.ADJECTIVE))
    is_possible_object = finding.rule is Rule.ING_AFTER_WORD and (
        Tag.ADJECTIVE in tags or (Tag.NOUN in tags and finding.trigger in {"of", "for", "with"})
    )
    is_noun = first.word in COUNT_NOUNS
    if first.base not in verbs.ACTION_VERBS and (is_other_class or is_possible_object or is_noun):
        doubt = Finding(finding.start, finding.end)
        return _append_chain(tail, chain, slot, IMPLAUSIBLE_COST + SECONDARY_COST, doubt)
    return _append_chain(tail, chain, slot, MISTAKE_COST, finding)


def _append_chain(tail: Tail, chain: Chain, slot: Slot, cost: float, *findings: Finding) -> Tail:
    main = chain.verbs[-1]
    if main.reading.is_misspelt and not findings:
        main_slot = slot if len(chain.verbs) == 1 else get_non_finite_slot(main)
        replacement = get_slot_forms(main.base, main_slot)[0]
        span = main.position, main.position + 1
        findings = (Finding(*span, Rule.SPELLING, replacement, verb=main.base),)
    return tail._replace(
        end=chain.end,
        verb=main.base,
        slot=slot,
        cost=tail.cost + chain.cost + cost,
        findings=tail.findings + findings,
        object_count=0,
        complement=Complement.VERB if tail.complement is Complement.NONE else tail.complement,
        non_finite_start=tail.non_finite_start or tail.end,
    )
