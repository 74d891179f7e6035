"""Judges how likely a subject, a verb chain and a tail are to belong together."""

from grammar.inflection import MODALS
from grammar.lexicon import SECONDARY_COST, Slot
from grammar.parsing.chains import (
    FINITE_BE_FORMS,
    is_passive,
)
from grammar.parsing.context import Context
from grammar.parsing.syntax import (
    MISTAKE_COST,
    PREFERENCE_COST,
    Chain,
    Complement,
    NounPhrase,
    Tail,
)
from grammar.results import Rule
from grammar.words.function_words import (
    PARTICLES,
    PERFECT_ADVERBS,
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

_TRANSITIVE_PREPOSITIONS = PREPOSITIONS - PARTICLES - PLAIN_ADVERBS
# After one of these, "be" can stand without a complement: "Yes, I am", "Here you are".
_ELLIPSIS_MARKERS = frozenset({"yes", "no", "than", "as", "here", "there"})


def is_implausible(context: Context, subject: NounPhrase | None, chain: Chain, tail: Tail) -> bool:
    """Return whether the analysis would only serve to hide a mistake in the verb chain."""
    first, main = chain.verbs[0], chain.verbs[-1]
    if _ends_before_main_verb(context, chain, tail):
        return True
    if main.base in MODALS:
        return tail.complement is not Complement.NONE
    if subject and subject.cost >= 1.5 * SECONDARY_COST and main.reading.cost > 0:
        # An unusual subject with a rare verb: "My sister wear" + "glasses".
        return True
    if subject and first.base == "do" and len(chain.verbs) > 1:
        second = chain.verbs[1]
        if second.base in MODALS or second.word in FINITE_BE_FORMS:
            return False
        is_suggestion = context.words[chain.start - 1] == "why"
        return (second.base == "be" and not is_suggestion) or len(chain.verbs) > 2
    if subject and context.words[subject.head] in ACTIVITY_NOUNS and len(chain.verbs) == 2:
        # In "My hobby is reading", the -ing word is a gerund.
        return main.has_slot(Slot.PRESENT_PARTICIPLE) and main.base not in LINKING_VERBS | {"start"}
    if subject is None or tail.first_object is None:
        return False
    if main.base != "be":
        # "What does Ben eating?" is not "what" + "does" + the object "Ben eating".
        is_what_does = context.words[subject.head] == "what" and first.base == main.base == "do"
        return is_what_does and tail.non_finite_start is not None
    # "What was you doing?" is not "what" + "was" + the object "you doing".
    has_participle = context.words[tail.first_object.end].endswith("ing")
    is_wh_subject = context.words[subject.head] in WH_WORDS and len(chain.verbs) == 1
    return is_wh_subject or (
        has_participle
        and tail.non_finite_start == tail.first_object.end
        and context.words[subject.head] not in {"it", "this", "that"}
    )


def _ends_before_main_verb(context: Context, chain: Chain, tail: Tail) -> bool:
    """Recognise a clause that stops at an auxiliary although its main verb comes next."""
    last = chain.verbs[-1]
    if last.base == "do" and len(chain.verbs) == 1:
        # After its subject or "not", "do" is an auxiliary: "Does it rains?"
        is_operator = chain.end > last.position + 1
        return is_operator and tail.end > chain.end and bool(context.tokens[chain.end].verbs)
    if tail.end > chain.end or not (last.base in MODALS or last.base == "be"):
        return False
    slot = Slot.PRESENT_PARTICIPLE if last.base == "be" else Slot.BASE
    return any(slot in reading.slots for reading in context.tokens[chain.end].verbs)


def lacks_complement(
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
    is_bare_infinitive = main.word == "going" and context.words[chain.end : tail.end] == ["to"]
    if is_bare_infinitive and chain.negation is not None:
        # "No, we are not going to."
        return False
    if is_stranded and not (
        has_gap or is_passive(chain) or tail.non_finite_start or following in WH_WORDS
    ):
        return True
    takes_clause = main.base in REPORTING_VERBS or following in WH_WORDS or following == "that"
    if has_gap or takes_clause or is_passive(chain) or fault is Rule.PARTICIPLE_IN_PASSIVE:
        return False
    if main.base == "be":
        return tail.end == chain.end and _ELLIPSIS_MARKERS.isdisjoint(context.words)
    is_bare = tail.complement in {Complement.NONE, Complement.OTHER}
    is_phrasal = tail.end > chain.end and (
        main.base in LINKING_VERBS or context.words[chain.end] in PARTICLES
    )
    return main.base in TRANSITIVE_VERBS and is_bare and not is_phrasal


def get_clitic_cost(context: Context, subject: NounPhrase, chain: Chain, tail: Tail) -> float:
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
    has_perfect_adverb = any(context.words[index] in PERFECT_ADVERBS for index in chain.adverbs)
    if not has_perfect_adverb and not main.reading.slots - {Slot.BASE, Slot.THIRD_PERSON}:
        # "He's go to school" lacks an -ing more often than a past participle.
        return cost + SECONDARY_COST
    is_active = (
        tail.complement in {Complement.OBJECT, Complement.VERB}
        or main.base in INTRANSITIVE_VERBS
        or (main.word == "done" and subject.start > chain.start)
        or chain.verbs[1].base in {"be", "get", "have"}
        or has_perfect_adverb
    )
    is_state = main.word in {"supposed", "used", "allowed", "called"}
    return cost + (-PREFERENCE_COST if is_active and not is_state else SECONDARY_COST)
