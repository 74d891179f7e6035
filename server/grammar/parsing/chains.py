"""Verb chains: auxiliaries followed by a main verb, in whatever forms they were written."""

from collections.abc import Iterator
from itertools import pairwise

from grammar.inflection import MODALS
from grammar.lexicon import SECONDARY_COST, Slot
from grammar.parsing.context import Context, memoize
from grammar.parsing.modifiers import is_medial_adverb
from grammar.parsing.syntax import PREFERENCE_COST, Chain, ChainVerb, Complement
from grammar.results import Rule
from grammar.tenses import Person
from grammar.words.function_words import MEDIAL_PHRASES, PARTICIPIAL_ADJECTIVES, STATE_PARTICIPLES
from grammar.words.time_words import TIME_NOUNS
from grammar.words.verb_classes import DITRANSITIVE_VERBS, INTRANSITIVE_VERBS

AUXILIARIES = MODALS | {"be", "have", "do"}
FINITE_SLOTS = frozenset({Slot.BASE, Slot.THIRD_PERSON, Slot.PAST, Slot.FINITE})
FINITE_BE_FORMS = frozenset({"am", "is", "are", "was", "were"})
MAX_CHAIN_LENGTH = 5
MAX_ADVERB_COUNT = 2


@memoize
def parse_chains(context: Context, start: int) -> Iterator[Chain]:
    """Parse every chain at `start`. Adverbs and a misplaced negation may precede the first verb."""
    index, adverbs = _skip_adverbs(context, start)
    negation = None
    if context.words[index] in {"not", "no"}:
        negation, index = index, index + 1
    for verb in list_chain_verbs(context, index):
        chain = Chain(start, index + 1, (verb,), verb.reading.cost, negation, adverbs)
        yield from extend_chain(context, chain)


def list_chain_verbs(context: Context, index: int) -> list[ChainVerb]:
    token = context.tokens[index]
    if token.word == "last" and context.words[index + 1] in TIME_NOUNS:
        return []
    return [ChainVerb(index, token.word, reading) for reading in token.verbs]


def extend_chain(context: Context, chain: Chain) -> Iterator[Chain]:
    """Yield `chain` and each longer chain in which its last verb is an auxiliary."""
    last = chain.verbs[-1]
    if last.base not in AUXILIARIES or len(chain.verbs) == MAX_CHAIN_LENGTH:
        yield chain
        return
    index, adverbs = _skip_interruption(context, chain.end)
    if context.words[index] == "not" and chain.negation is None:
        chain = chain._replace(end=index + 1, negation=index, adverbs=chain.adverbs + adverbs)
        index, adverbs = _skip_interruption(context, index + 1)
    yield chain
    if last.base == "do" and (len(chain.verbs) > 1 or not last.reading.slots & FINITE_SLOTS):
        return
    has_to = last.base in MODALS and context.words[index] == "to"
    index += has_to
    for verb in list_chain_verbs(context, index):
        if not _can_continue_chain(context, chain, verb):
            continue
        longer = chain._replace(
            end=index + 1,
            verbs=(*chain.verbs, verb),
            cost=chain.cost + _get_link_cost(context, last, verb),
            adverbs=chain.adverbs + adverbs,
            has_stray_to=chain.has_stray_to or (has_to and last.base != "ought"),
        )
        yield from extend_chain(context, longer)


def _can_continue_chain(context: Context, chain: Chain, verb: ChainVerb) -> bool:
    """Admit a second finite verb only as a learner adds one: "Do you can swim?", "Does he is"."""
    first = chain.verbs[0]
    if verb.base in MODALS:
        has_main_verb = any(
            Slot.BASE in item.slots for item in context.tokens[verb.position + 1].verbs
        )
        is_present_operator = first.base in {"do", "be"} and not first.has_slot(Slot.PAST)
        return len(chain.verbs) == 1 and is_present_operator and has_main_verb and verb.word != "'d"
    if verb.word in FINITE_BE_FORMS and chain.verbs[-1].base == "do":
        # Without a subject or "not" between them, "do" ends a clause: "What we do is play".
        return chain.end > first.position + 1
    if verb.word in FINITE_BE_FORMS and first.base in MODALS:
        return len(chain.verbs) == 1
    return not (verb.has_slot(Slot.FINITE) or verb.word.startswith("'"))


def find_link_fault(chain: Chain, complement: Complement) -> Rule | None:
    """Return the rule broken by the first verb whose form does not suit the auxiliary before it."""
    if chain.has_stray_to:
        return Rule.BASE_AFTER_MODAL
    for auxiliary, verb in pairwise(chain.verbs):
        if verb.base in MODALS or (auxiliary.base == "do" and verb.word in FINITE_BE_FORMS):
            return Rule.EXTRA_BE if auxiliary.base == "be" else Rule.WRONG_AUXILIARY
        if auxiliary.base == "be":
            has_object = verb is chain.verbs[-1] and complement is Complement.OBJECT
            if fault := _find_fault_after_be(verb, has_object=has_object):
                return fault
        elif auxiliary.base == "have":
            if not verb.has_slot(Slot.PAST_PARTICIPLE):
                return Rule.PARTICIPLE_AFTER_HAVE
        elif not verb.has_slot(Slot.BASE):
            return Rule.BASE_AFTER_DO if auxiliary.base == "do" else Rule.BASE_AFTER_MODAL
    return None


def is_passive(chain: Chain) -> bool:
    has_be = len(chain.verbs) > 1 and chain.verbs[-2].base == "be"
    return has_be and chain.verbs[-1].has_slot(Slot.PAST_PARTICIPLE)


def get_non_finite_slot(verb: ChainVerb) -> Slot:
    slots = (Slot.PRESENT_PARTICIPLE, Slot.PAST_PARTICIPLE)
    return next((slot for slot in slots if verb.has_slot(slot)), Slot.BASE)


def agrees_with(verb: ChainVerb, person: Person) -> bool:
    if verb.base == "be":
        singular = {Person.FIRST_SINGULAR: ("am", "was"), Person.HE: ("is", "'s", "was")}
        return verb.word in singular.get(person, ("are", "were"))
    if verb.has_slot(Slot.PAST) or verb.has_slot(Slot.FINITE):
        return True
    return verb.has_slot(Slot.THIRD_PERSON) == (person is Person.HE)


def _find_fault_after_be(verb: ChainVerb, *, has_object: bool) -> Rule | None:
    if verb.has_slot(Slot.PRESENT_PARTICIPLE):
        return None
    is_active = verb.base in INTRANSITIVE_VERBS or verb.base == "be" or has_object
    if verb.has_slot(Slot.PAST_PARTICIPLE):
        keeps_object = verb.base in DITRANSITIVE_VERBS and not verb.has_slot(Slot.BASE)
        is_state = verb.word in STATE_PARTICIPLES and not has_object
        if not is_active or keeps_object or is_state:
            return None
    if verb.has_slot(Slot.BASE):
        return Rule.ING_AFTER_BE
    if is_active or verb.has_slot(Slot.THIRD_PERSON):
        return Rule.EXTRA_BE
    return Rule.PARTICIPLE_IN_PASSIVE


def _get_link_cost(context: Context, auxiliary: ChainVerb, verb: ChainVerb) -> float:
    following = context.words[verb.position + 1]
    is_action = verb.word == "relaxing" and following in {"at", "by", "in", "on", "now"}
    if auxiliary.base == "be" and verb.word in PARTICIPIAL_ADJECTIVES and not is_action:
        return 2 * SECONDARY_COST
    if auxiliary.base == "be" and verb.word in STATE_PARTICIPLES and following != "by":
        return PREFERENCE_COST
    # A negative cost prefers "is cooking" as a verb chain to "is" with the noun "cooking".
    return -PREFERENCE_COST


def _skip_interruption(context: Context, start: int) -> tuple[int, tuple[int, ...]]:
    """Skip the words that can separate an auxiliary from the next verb: "has not yet left"."""
    end = _skip_adverbs(context, start)[0]
    for length in (1, 2, 3, 4):
        is_listed = tuple(context.words[end : end + length]) in MEDIAL_PHRASES
        if is_listed and context.tokens[end + length].entry.is_mainly_verb:
            end += length
            break
    return end, tuple(range(start, end))


def _skip_adverbs(context: Context, start: int) -> tuple[int, tuple[int, ...]]:
    index = start
    while index < start + MAX_ADVERB_COUNT and is_medial_adverb(context, index):
        index += 1
    return index, tuple(range(start, index))
