"""Adjective phrases and adverbials."""

import re
from collections.abc import Iterator

from grammar.lexicon import SECONDARY_COST, Slot, Tag
from grammar.parsing.context import Context, keep_cheapest, memoize
from grammar.parsing.noun_phrases import parse_noun_phrases
from grammar.parsing.noun_rules import add_finding, check_object
from grammar.parsing.syntax import (
    DOUBT_COST,
    MISTAKE_COST,
    PREFERENCE_COST,
    Finding,
    NounPhrase,
    Phrase,
)
from grammar.words import function_words as words
from grammar.words import nouns
from grammar.words.time_words import DAY_PARTS, DEICTIC_DAYS, MONTHS, TIME_NOUNS, WEEKDAYS
from grammar.words.verb_classes import LINKING_VERBS

MAX_SHORT_ADJECTIVE_LENGTH = 5
_YEAR = re.compile(r"(?:19|20)\d\d")
_TIME_DETERMINERS = frozenset({"last", "next", "this", "that", "every", "each", "all", "one"})
_COMPOUND_PREPOSITIONS = frozenset(
    {
        ("because", "of"),
        ("instead", "of"),
        ("out", "of"),
        ("next", "to"),
        ("such", "as"),
        ("according", "to"),
        ("due", "to"),
    }
)
_MISMATCHED_OBJECTS = {
    "in": WEEKDAYS | DEICTIC_DAYS | {"night", "home", "last", "next"},
    "at": WEEKDAYS | MONTHS | DEICTIC_DAYS | (DAY_PARTS - {"night"}),
    "on": DEICTIC_DAYS | DAY_PARTS | {"last", "next"},
    "for": WEEKDAYS | MONTHS,
    "to": frozenset({"home", "shopping", "swimming", "hiking", "fishing", "camping"}),
}


def is_medial_adverb(context: Context, index: int) -> bool:
    token = context.tokens[index]
    is_ly_adverb = token.word.endswith("ly") and token.tags.get(Tag.ADVERB) == 0
    return is_ly_adverb or token.word in words.MEDIAL_ADVERBS


def find_preposition_end(context: Context, start: int) -> int | None:
    if (context.words[start], context.words[start + 1]) in _COMPOUND_PREPOSITIONS:
        return start + 2
    return start + 1 if context.words[start] in words.PREPOSITIONS else None


@memoize
def parse_adjective_phrases(context: Context, start: int) -> Iterator[Phrase]:
    head = _skip_degree_adverbs(context, start)
    for index in range(start, head + 1):
        token = context.tokens[index]
        if Tag.ADJECTIVE in token.tags or token.word == "fun":
            cost = token.tags.get(Tag.ADJECTIVE, 0.0)
            doubts = (Finding(start, index + 1),) * _is_misgraded(context, start, index)
            yield Phrase(index + 1, cost + DOUBT_COST * len(doubts), doubts)
        elif any(
            Slot.PAST_PARTICIPLE in verb.slots and not verb.is_misspelt and verb.base != "be"
            for verb in token.verbs
        ):
            is_graded = index > start or context.words[start - 1] in words.GET_PASSIVE_FORMS
            doubts = () if is_graded else (Finding(index, index + 1),)
            yield Phrase(index + 1, SECONDARY_COST + MISTAKE_COST * len(doubts), doubts)
    for measure in parse_noun_phrases(context, start):
        if _is_measure(context, measure) and context.words[measure.end] in words.MEASURE_ADJECTIVES:
            yield Phrase(measure.end + 1, measure.cost, measure.findings)


@memoize
def parse_adverbials(context: Context, start: int) -> list[Phrase]:
    phrases = [
        *_parse_adverbs(context, start),
        *_parse_time_phrases(context, start),
        *parse_prepositional_phrases(context, start),
    ]
    return keep_cheapest(phrases, lambda phrase: phrase.end)


@memoize
def parse_prepositional_phrases(context: Context, start: int) -> Iterator[Phrase]:
    object_start = find_preposition_end(context, start)
    if object_start is None:
        return
    preposition, first_word = context.words[start], context.words[object_start]
    # "like" is a verb far more often than a preposition, except after a linking verb.
    cost = 2 * SECONDARY_COST if preposition == "like" else 0.0
    if preposition == "like" and _is_verb_like(context, start):
        return
    if first_word in words.PLACE_AND_TIME_ADVERBS and preposition not in {"to", "at"}:
        yield Phrase(object_start + 1, cost + PREFERENCE_COST)
    if preposition in {"since", "from", "until", "than", "by"}:
        yield from _parse_time_phrases(context, object_start)
    for phrase in parse_noun_phrases(context, object_start):
        head_word = context.words[phrase.head]
        is_idiom = head_word in nouns.PREPOSITIONAL_NOUNS or (
            preposition == "by" and head_word in nouns.VEHICLES
        )
        if is_idiom or first_word in {"last", "next"}:
            phrase = phrase._replace(is_bare_singular=False)
        phrase = check_object(context, phrase, preposition)
        if _is_mismatched(context, preposition, phrase):
            phrase = add_finding(phrase, Finding(start, phrase.end), SECONDARY_COST)
        yield Phrase(phrase.end, cost + phrase.cost, phrase.findings)


def _is_mismatched(context: Context, preposition: str, phrase: NounPhrase) -> bool:
    """Recognise "in Monday", "on 2015", "on six o'clock" and "to shopping"."""
    first, *rest = context.words[phrase.start : phrase.end]
    if rest[-1:] in (["o'clock"], ["am"], ["pm"]):
        return preposition in {"in", "on"}
    if len(rest) > (first in {"last", "next"}):
        return False
    if _YEAR.fullmatch(first):
        return preposition in {"for", "at", "on"}
    return first in _MISMATCHED_OBJECTS.get(preposition, ())


def _is_verb_like(context: Context, index: int) -> bool:
    """Return whether the "like" at `index` must be the verb: "like swimming", "am like cats"."""
    previous, following = context.tokens[index - 1], context.tokens[index + 1]
    if any(verb.base in LINKING_VERBS - {"be"} for verb in previous.verbs):
        return False
    subject_words = {"i", "you", "he", "she"}.intersection(context.words[:index][-3:])
    is_gerund = following.word.endswith("ing") and bool(following.verbs)
    is_modifier = not following.tags.keys().isdisjoint({Tag.NOUN, Tag.ADJECTIVE})
    head = context.tokens[index + 2] if is_modifier else following
    is_plural = Tag.PLURAL in following.tags or Tag.PLURAL in head.tags
    is_generic = is_plural or following.word in nouns.SUBSTANCE_NOUNS
    return is_gerund or (is_generic and bool(subject_words))


def _skip_degree_adverbs(context: Context, start: int) -> int:
    index = start
    if context.words[index] == "a" and context.words[index + 1] in {"bit", "little", "lot"}:
        index += 3 if context.words[index + 1 : index + 3] == ["little", "bit"] else 2
    elif tuple(context.words[index : index + 2]) in {("kind", "of"), ("sort", "of")}:
        index += 2
    while index < start + 3 and context.words[index] in words.DEGREE_ADVERBS:
        index += 1
    return index


def _is_misgraded(context: Context, start: int, head: int) -> bool:
    """Recognise "more tall", where a short adjective should take -er or -est."""
    word = context.words[head]
    has_more = head > start and context.words[head - 1] in {"more", "most"}
    return has_more and len(word) <= MAX_SHORT_ADJECTIVE_LENGTH and word != "fun"


def _parse_adverbs(context: Context, start: int) -> Iterator[Phrase]:
    for length in (2, 3, 4):
        is_listed = tuple(context.words[start : start + length]) in words.ADVERBIAL_PHRASES
        # In "a lot of cats", the phrase is a quantifier.
        if is_listed and context.words[start + length] != "of":
            yield Phrase(start + length, PREFERENCE_COST)
    for index in range(start, _skip_degree_adverbs(context, start) + 1):
        token = context.tokens[index]
        is_listed = token.word in words.PLAIN_ADVERBS or token.word in words.REFLEXIVE_PRONOUNS
        if is_listed or is_medial_adverb(context, index):
            yield Phrase(index + 1, 2 * PREFERENCE_COST)
        elif Tag.ADVERB in token.tags:
            is_certain = token.tags[Tag.ADVERB] == 0 or token.word.endswith(("ly", "er"))
            doubts = () if is_certain else (Finding(index, index + 1),)
            yield Phrase(index + 1, SECONDARY_COST + DOUBT_COST * len(doubts), doubts)


def _parse_time_phrases(context: Context, start: int) -> Iterator[Phrase]:
    """Parse noun phrases that act as adverbials: "last week", "two days ago", "twice a day"."""
    word, following = context.words[start], context.words[start + 1]
    if (word in DEICTIC_DAYS and following in DAY_PARTS) or (
        word in _TIME_DETERMINERS and following in TIME_NOUNS
    ):
        yield Phrase(start + 2)
    if word in {"once", "twice"} and following in {"a", "an"}:
        yield Phrase(start + 3 if context.words[start + 2] in TIME_NOUNS else start + 1)
    for phrase in parse_noun_phrases(context, start):
        head = context.tokens[phrase.head]
        if (head.entry.singular or head.word) not in TIME_NOUNS and head.word != "ages":
            continue
        end, following = phrase.end, context.words[phrase.end]
        if following in {"ago", "later", "earlier"}:
            yield Phrase(end + 1, phrase.cost, phrase.findings)
        elif following in {"a", "an"} and context.words[end + 1] in TIME_NOUNS:
            yield Phrase(end + 2, phrase.cost, phrase.findings)
        elif word in _TIME_DETERMINERS or head.word == "times" or word in {"these", "some", "most"}:
            yield Phrase(end, phrase.cost, phrase.findings)
        elif word in nouns.TITLES:
            # "Auntie May" is a person.
            continue
        elif not phrase.is_bare_singular and (phrase.head > start or head.word in WEEKDAYS):
            yield Phrase(end, phrase.cost + SECONDARY_COST, phrase.findings)


def _is_measure(context: Context, phrase: NounPhrase) -> bool:
    head = context.tokens[phrase.head]
    return phrase.head > phrase.start and (head.entry.singular or head.word) in nouns.MEASURE_NOUNS
