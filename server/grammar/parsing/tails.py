"""The tail of a clause: objects, complements and adverbials after the main verb."""

from collections.abc import Iterator

from grammar.lexicon import SECONDARY_COST, Slot, Tag
from grammar.parsing.context import Context, keep_cheapest, memoize
from grammar.parsing.modifiers import parse_adjective_phrases, parse_adverbials
from grammar.parsing.non_finite import parse_non_finite_verbs
from grammar.parsing.noun_phrases import parse_noun_phrases
from grammar.parsing.noun_rules import add_finding, check_object
from grammar.parsing.syntax import (
    DOUBT_COST,
    IMPLAUSIBLE_COST,
    MISTAKE_COST,
    PREFERENCE_COST,
    Complement,
    Finding,
    NounPhrase,
    Phrase,
    Tail,
)
from grammar.results import Rule
from grammar.words import verb_classes as verbs
from grammar.words.function_words import DEGREE_ADVERBS, PARTICLES, PREPOSITIONS
from grammar.words.nouns import DESTINATIONS, MASS_NOUNS

MAX_TAIL_COST = 12.0
BEAM_WIDTH = 4
# An `object_count` that admits no further object.
CLOSED = 2


@memoize
def parse_tails(context: Context, start: int, verb: str, slot: Slot | None) -> list[Tail]:
    """Parse the tails of `verb`. `slot` is its form when it is non-finite."""
    pending = {start: [Tail(start, verb, slot)]}
    tails: list[Tail] = []
    while pending:
        candidates = keep_cheapest(
            pending.pop(min(pending)),
            lambda tail: (tail.verb, tail.object_count, tail.complement),
        )
        for tail in sorted(candidates, key=lambda tail: tail.cost)[:BEAM_WIDTH]:
            tails.append(tail)
            context.count_steps(2)
            for longer in _extend_tail(context, tail):
                if longer.cost <= MAX_TAIL_COST:
                    pending.setdefault(longer.end, []).append(longer)
    return keep_cheapest(tails, lambda tail: (tail.end, tail.complement))


def _extend_tail(context: Context, tail: Tail) -> Iterator[Tail]:
    if context.words[tail.end] in {"", ".", "?", "!"}:
        return
    yield from _parse_objects(context, tail)
    yield from _parse_adjectives(context, tail)
    yield from _parse_adverbials(context, tail)
    yield from parse_non_finite_verbs(context, tail)
    if context.words[tail.end] in {"and", "or", "but", ","}:
        yield from _parse_conjuncts(context, tail)


def _append_phrase(
    tail: Tail, phrase: Phrase | NounPhrase, object_count: int, complement: Complement
) -> Tail:
    is_first = tail.complement is Complement.NONE
    return Tail(
        phrase.end,
        tail.verb,
        tail.slot,
        tail.cost + phrase.cost,
        tail.findings + phrase.findings,
        object_count,
        complement if is_first else tail.complement,
        phrase if is_first and isinstance(phrase, NounPhrase) else tail.first_object,
        tail.non_finite_start,
    )


def _parse_objects(context: Context, tail: Tail) -> Iterator[Tail]:
    if tail.object_count == CLOSED:
        return
    for unchecked in parse_noun_phrases(context, tail.end):
        phrase = check_object(context, unchecked, tail.verb)
        doubt = Finding(phrase.start, phrase.end)
        is_intransitive = tail.verb in verbs.INTRANSITIVE_VERBS
        follows_number = Tag.NUMBER in context.tokens[phrase.start - 1].tags
        if tail.object_count == 1 and (follows_number or tail.verb not in verbs.DITRANSITIVE_VERBS):
            phrase = add_finding(phrase, doubt, IMPLAUSIBLE_COST)
        elif is_intransitive and tail.verb not in verbs.OCCASIONALLY_TRANSITIVE_VERBS:
            phrase = _check_missing_preposition(context, tail.verb, unchecked)
        elif tail.object_count == 0 and (cost := _get_verb_lookalike_cost(context, tail, phrase)):
            phrase = add_finding(phrase, doubt, cost)
        phrase = phrase._replace(cost=phrase.cost + PREFERENCE_COST * (1 + 2 * tail.object_count))
        yield _append_phrase(tail, phrase, tail.object_count + 1, Complement.OBJECT)


def _get_verb_lookalike_cost(context: Context, tail: Tail, phrase: NounPhrase) -> float:
    """Cost an object whose first word may be a main verb in the wrong form."""
    first, earlier_words = context.tokens[phrase.start], set(context.words[: phrase.start][-4:])
    if tail.verb in verbs.INFINITIVE_ONLY_VERBS and first.verbs and first.word.endswith("ing"):
        return DOUBT_COST
    if tail.verb not in {"be", "have"} or not first.verbs or "there" in earlier_words:
        return 0.0
    reading = first.verbs[0]
    is_participle = not reading.slots & {Slot.BASE, Slot.THIRD_PERSON}
    if first.tags.get(Tag.ADJECTIVE) == 0 and not is_participle:
        return 0.0
    if reading.base in verbs.WEATHER_VERBS and earlier_words & {"it", "today"}:
        return IMPLAUSIBLE_COST
    likely_verbs = verbs.ACTION_VERBS if tail.verb == "be" else verbs.COMMON_VERBS
    if reading.base not in likely_verbs and not first.entry.is_mainly_verb:
        is_singular_noun = Tag.NOUN in first.tags and phrase.head == phrase.start
        return SECONDARY_COST if tail.verb == "be" and tail.slot and is_singular_noun else 0.0
    if tail.verb == "have":
        is_nominal = is_participle or first.word in MASS_NOUNS or Tag.PLURAL in first.tags
    else:
        # "They are painted eggs" and "This is paint" can be right; "I am played games" cannot.
        is_modifier = phrase.head > phrase.start and not first.word.endswith("ing")
        is_substance = first.word in MASS_NOUNS and bool(earlier_words & {"it", "this", "that"})
        is_personal = bool(earlier_words & {"i", "he", "she", "we"})
        is_nominal = ((is_participle and is_modifier) or is_substance) and not is_personal
    return SECONDARY_COST if is_nominal else IMPLAUSIBLE_COST


def _check_missing_preposition(context: Context, verb: str, phrase: NounPhrase) -> NounPhrase:
    follows_verb = any(reading.base == verb for reading in context.tokens[phrase.start - 1].verbs)
    is_destination = context.words[phrase.head] in DESTINATIONS and not phrase.is_bare_singular
    if follows_verb and (verb == "listen" or (verb in {"go", "come"} and is_destination)):
        text = "to " + context.get_text(phrase.start, phrase.end)
        trigger = context.tokens[phrase.start - 1].text
        finding = Finding(phrase.start, phrase.end, Rule.MISSING_PREPOSITION, text, trigger, verb)
        return add_finding(check_object(context, phrase, "to"), finding, MISTAKE_COST)
    return add_finding(phrase, Finding(phrase.start, phrase.end), DOUBT_COST + SECONDARY_COST / 2)


def _parse_adjectives(context: Context, tail: Tail) -> Iterator[Tail]:
    licensed = verbs.RESULTATIVE_VERBS if tail.object_count else verbs.LINKING_VERBS
    is_licensed = tail.verb in licensed and tail.object_count != CLOSED
    for phrase in parse_adjective_phrases(context, tail.end):
        if not is_licensed:
            doubt = Finding(tail.end, phrase.end)
            phrase = Phrase(phrase.end, phrase.cost + IMPLAUSIBLE_COST, (*phrase.findings, doubt))
        yield _append_phrase(tail, phrase, CLOSED, Complement.ADJECTIVE)


def _parse_adverbials(context: Context, tail: Tail) -> Iterator[Tail]:
    start, word = tail.end, context.words[tail.end]
    is_adjacent = tail.object_count == 0
    # After another particle or before a clock time, "on" and "in" are prepositions.
    is_preposition = word in {"on", "in"} and (
        context.words[start - 1] in PARTICLES or context.words[start + 2] == "o'clock"
    )
    if word in PARTICLES and not is_preposition:
        particle = Phrase(start + 1, 2 * PREFERENCE_COST)
        yield _append_phrase(tail, particle, tail.object_count, Complement.NONE)
    elif (
        word in PREPOSITIONS
        and not context.tokens[start + 1].tags
        and context.words[start + 1] not in {"to", "there", "here"}
    ):
        stranded = Phrase(start + 1, 2 * SECONDARY_COST)
        yield _append_phrase(tail, stranded, CLOSED, Complement.OTHER)
    if word == "to" and is_adjacent and tail.verb in verbs.TO_INFINITIVE_VERBS:
        return
    for phrase in parse_adverbials(context, start):
        is_prepositional = word in PREPOSITIONS and phrase.end > start + 1
        if (
            tail.verb in verbs.LINKING_VERBS
            and is_adjacent
            and not is_prepositional
            and word not in DEGREE_ADVERBS
        ):
            yield _append_phrase(tail, phrase, 0, Complement.NONE)
        is_goal = word == "home" and tail.verb in {"take", "bring"}
        yield _append_phrase(
            tail, phrase, tail.object_count if is_goal else CLOSED, Complement.OTHER
        )


def _parse_conjuncts(context: Context, tail: Tail) -> Iterator[Tail]:
    """Parse a further item of a list, of the same category as the word before the conjunction."""
    conjunction, previous = context.words[tail.end], context.tokens[tail.end - 1]
    start = tail.end + 1 + (conjunction == "," and context.words[tail.end + 1] in {"and", "or"})
    start += context.words[start] == "not"
    if tail.complement is Complement.NONE:
        return
    phrases: list[Phrase | NounPhrase] = [*parse_adverbials(context, start)]
    if Tag.ADJECTIVE in previous.tags or tail.verb in verbs.LINKING_VERBS:
        phrases += parse_adjective_phrases(context, start)
    is_after_noun = previous.tags.keys() - {Tag.ADJECTIVE, Tag.ADVERB} or not previous.tags
    if (
        (conjunction != "but" or context.words[start - 1] == "not")
        and is_after_noun
        and previous.word not in {"home", "up"}
    ):
        for phrase in parse_noun_phrases(context, start):
            following = context.tokens[phrase.end]
            is_subject = following.entry.is_mainly_verb and not following.word.endswith("ing")
            if not is_subject or tail.verb in verbs.CAUSATIVE_VERBS | verbs.PERCEPTION_VERBS:
                phrases.append(check_object(context, phrase, conjunction))
    for conjunct in phrases:
        item = Phrase(conjunct.end, conjunct.cost + 2 * PREFERENCE_COST, conjunct.findings)
        yield _append_phrase(tail, item, CLOSED, Complement.OTHER)
