"""Noun phrases without prepositional or clausal modifiers, except "of"."""

from collections.abc import Iterator

from grammar.inflection import MODALS
from grammar.lexicon import SECONDARY_COST, Slot, Tag
from grammar.parsing.articles import is_superlative
from grammar.parsing.context import Context, keep_cheapest, memoize
from grammar.parsing.noun_rules import check_determiner, check_object, is_mass_noun
from grammar.parsing.pronouns import parse_pronouns
from grammar.parsing.syntax import (
    DOUBT_COST,
    IMPLAUSIBLE_COST,
    MISTAKE_COST,
    PREFERENCE_COST,
    Finding,
    NounPhrase,
    Phrase,
)
from grammar.results import Rule
from grammar.tenses import Person
from grammar.tokens import Token
from grammar.words import function_words as words
from grammar.words import nouns
from grammar.words.time_words import DEICTIC_DAYS
from grammar.words.verb_classes import COMMON_VERBS

MAX_MODIFIER_COUNT = 5
_HEAD_TAGS = (Tag.NOUN, Tag.PLURAL, Tag.NAME, Tag.UNKNOWN)
_ATTRIBUTIVE_DEGREE_ADVERBS = words.DEGREE_ADVERBS - {"as", "pretty", "far"}
_NON_MODIFIERS = DEICTIC_DAYS | {"will", "may"}
_ARTICLES_AND_POSSESSIVES = words.POSSESSIVE_DETERMINERS | {"the", "a"}
_PARTICIPLES = frozenset({Slot.PAST_PARTICIPLE, Slot.PRESENT_PARTICIPLE})


@memoize
def parse_noun_phrases(context: Context, start: int) -> list[NounPhrase]:
    token = context.tokens[start]
    if not token.word[:1].isalnum() and not token.tags:
        return []
    phrases = list(parse_pronouns(context, start))
    for modifier_start in _parse_determiners(context, start):
        phrases += parse_nominals(context, start, modifier_start)
    for phrase in phrases:
        if context.words[phrase.end] == "'s" and context.tokens[phrase.head].tags:
            phrases += _parse_possessed(context, phrase)
    for phrase in list(phrases):
        if context.words[phrase.end] == "of" and context.words[start] not in words.OBJECT_CASE:
            phrases += _parse_of_phrases(context, phrase)
    return keep_cheapest(
        phrases, lambda phrase: (phrase.end, phrase.person, phrase.is_bare_singular)
    )


def parse_nominals(context: Context, start: int, modifier_start: int) -> Iterator[NounPhrase]:
    """Parse modifiers and a head noun. The determiners are in `start:modifier_start`."""
    cost = 0.0
    findings: tuple[Finding, ...] = ()
    for index in range(modifier_start, modifier_start + MAX_MODIFIER_COUNT):
        for phrase in _parse_heads(context, start, modifier_start, index):
            yield phrase._replace(cost=phrase.cost + cost, findings=findings + phrase.findings)
        modifier = _parse_modifier(context, index, is_first=index == modifier_start, start=start)
        if modifier is None:
            return
        cost += modifier.cost
        findings += modifier.findings


def _parse_determiners(context: Context, start: int) -> Iterator[int]:
    """Yield each index at which the determiners that begin at `start` can end."""
    index = start
    word, following = context.words[start], context.words[start + 1]
    is_before_number = Tag.NUMBER in context.tokens[start + 1].tags or following in {"a", "an"}
    if (
        (word in words.PREDETERMINERS and following in words.DETERMINERS)
        or (word in words.APPROXIMATORS and is_before_number)
        or (word in {"so", "too", "very"} and following in {"many", "much", "few"})
    ):
        index += 1
    if context.words[index] in words.DETERMINERS:
        index += 1
    yield index
    if context.words[index] in {"last", "next", "first", "other", "past"}:
        index += 1
    if context.words[index] in {"few", "many"} and index > start:
        index += 1
        yield index
    for _ in range(3):
        if Tag.NUMBER not in context.tokens[index].tags:
            break
        index += 1
        yield index
    if context.words[index] == "more" and index > start:
        yield index + 1


def _parse_heads(
    context: Context, start: int, modifier_start: int, head: int
) -> Iterator[NounPhrase]:
    token, previous = context.tokens[head], context.tokens[head - 1]
    has_determiner = modifier_start > start
    if head == modifier_start and has_determiner and Tag.NUMBER in previous.tags:
        end = head + (token.word in {"o'clock", "am", "pm"})
        yield NounPhrase(
            start, end, head - 1, Person.HE, PREFERENCE_COST, (), previous.word != "one"
        )
    if head > start and (token.word == "one" or _is_noun_can(context, head)):
        # "I like red one" lacks a determiner.
        yield NounPhrase(
            start, head + 1, head, Person.HE, SECONDARY_COST, (), False, not has_determiner
        )
    if head > start and context.words[start] in _ARTICLES_AND_POSSESSIVES:
        is_highest_degree = token.word.endswith("st") or previous.word == "most"
        if Tag.ADJECTIVE in token.tags and (
            is_highest_degree or token.word in words.NOMINAL_ADJECTIVES
        ):
            yield NounPhrase(start, head + 1, head, Person.HE, SECONDARY_COST, (), True)
    tags = token.tags
    is_gerund = _has_slot(token, {Slot.PRESENT_PARTICIPLE}) and token.word not in nouns.ING_NOUNS
    if is_gerund and head > modifier_start and previous.tags.get(Tag.ADJECTIVE) != 0:
        # In "Is Mum cooking?", the -ing word is a verb rather than the head of a compound.
        return
    if is_gerund and head > start:
        tags = {Tag.NOUN: 2 * SECONDARY_COST, **tags}
    for tag in _HEAD_TAGS:
        if tag in tags and not (token.word in DEICTIC_DAYS and head > start):
            yield from _build_phrases(context, start, modifier_start, head, tag, tags[tag])


def _is_noun_can(context: Context, index: int) -> bool:
    """Tell "The can fell" and "The paint can is red" from the modal of "My sister can plays"."""
    follows_noun = bool(context.tokens[index - 1].tags.keys() - {Tag.ADJECTIVE, Tag.NUMBER})
    has_main_verb = any(verb.base != "be" for verb in context.tokens[index + 1].verbs)
    return context.words[index] == "can" and not (follows_noun and has_main_verb)


def _build_phrases(
    context: Context, start: int, modifier_start: int, head: int, tag: Tag, cost: float
) -> Iterator[NounPhrase]:
    token = context.tokens[head]
    findings = tuple(check_determiner(context, start, modifier_start, head, tag))
    is_capitalized_plural = tag is Tag.NAME and Tag.PLURAL in token.tags
    if tag is Tag.UNKNOWN:
        findings += (Finding(head, head + 1),)
    cost += sum(MISTAKE_COST if finding.rule else DOUBT_COST for finding in findings)
    is_name_in_s = tag is Tag.NAME and token.word.endswith("s")
    is_family_name = is_name_in_s and context.words[start] == "the" and head == start + 1
    is_plural = tag is Tag.PLURAL or (is_family_name and token.word not in nouns.MASS_NOUNS)
    if any(finding.rule in {Rule.PLURAL_NOUN, Rule.SINGULAR_NOUN} for finding in findings):
        is_plural = not is_plural
    is_number_neutral = (
        tag is Tag.UNKNOWN
        or (is_capitalized_plural and not is_family_name)
        or token.word in nouns.INVARIANT_NOUNS
        or token.word in nouns.COLLECTIVE_NOUNS
        or (token.word == "number" and context.words[head + 1] == "of")
        or (token.entry.singular in nouns.MEASURE_NOUNS and context.words[start] != "the")
    )
    if token.word in nouns.INVARIANT_NOUNS and modifier_start > start:
        determiner = context.tokens[modifier_start - 1]
        is_plural = determiner.word in words.PLURAL_QUANTIFIERS or Tag.NUMBER in determiner.tags
        is_singular = determiner.word in words.SINGULAR_DETERMINERS | {"one"}
        is_plural = is_plural and not is_singular
        is_number_neutral = not (is_plural or is_singular)
    is_bare = tag is Tag.NOUN and modifier_start == start and not is_mass_noun(token.word)
    person = Person.THEY if is_plural else Person.HE
    yield NounPhrase(start, head + 1, head, person, cost, findings, is_number_neutral, is_bare)
    is_label = tag is Tag.NAME or token.word in nouns.PREPOSITIONAL_NOUNS
    if is_label and Tag.NUMBER in context.tokens[head + 1].tags:
        yield NounPhrase(start, head + 2, head, Person.HE, cost + SECONDARY_COST, findings)


def _parse_modifier(context: Context, index: int, *, is_first: bool, start: int) -> Phrase | None:
    """Return the cheapest reading of the token at `index` as a modifier of a later noun."""
    token, previous, following = (
        context.tokens[index],
        context.tokens[index - 1],
        context.tokens[index + 1],
    )
    is_before_adjective = Tag.ADJECTIVE in following.tags
    is_after_noun = not is_first and Tag.ADJECTIVE not in previous.tags and bool(previous.tags)
    if token.word in {"and", ","}:
        is_list = not is_first and Tag.ADJECTIVE in previous.tags and is_before_adjective
        return Phrase(index + 1, SECONDARY_COST) if is_list else None
    if token.word == "very" and previous.word in {"this", "that", "the"}:
        return Phrase(index + 1, SECONDARY_COST)
    is_graded = following.entry.is_comparative or is_superlative(following)
    if token.word in {"more", "most"} and is_graded:
        return Phrase(index + 1, DOUBT_COST, (Finding(index, index + 2),))
    if token.word in _ATTRIBUTIVE_DEGREE_ADVERBS:
        return Phrase(index + 1, PREFERENCE_COST) if is_before_adjective else None
    if token.word in _NON_MODIFIERS or (token.word in {"last", "next"} and not is_first):
        return None
    if token.word in nouns.TITLES and following.tags:
        return Phrase(index + 1, 0.0 if Tag.NAME in following.tags else SECONDARY_COST)
    if index == start and _has_slot(token, {Slot.BASE}) and token.tags.get(Tag.ADJECTIVE) != 0:
        if token.entry.is_mainly_verb and token.tags:
            return Phrase(index + 1, IMPLAUSIBLE_COST, (Finding(index, index + 1),))
        if token.word in COMMON_VERBS and token.tags:
            return Phrase(index + 1, DOUBT_COST, (Finding(index, index + 1),))
    costs = []
    if Tag.ADJECTIVE in token.tags and not (is_after_noun and Tag.NAME not in previous.tags):
        costs.append(token.tags[Tag.ADJECTIVE] + is_after_noun)
    if Tag.NAME in token.tags:
        costs.append(PREFERENCE_COST if Tag.NAME in following.tags else 2 * SECONDARY_COST)
    if Tag.NOUN in token.tags:
        is_verb_like = is_after_noun and (token.entry.is_mainly_verb or token.word in COMMON_VERBS)
        if is_verb_like and not costs:
            return Phrase(index + 1, IMPLAUSIBLE_COST, (Finding(index, index + 1),))
        costs.append(token.tags[Tag.NOUN] + SECONDARY_COST / 2)
    if token.word in nouns.PLURAL_MODIFIERS:
        costs.append(PREFERENCE_COST)
    # In "forgotten Ben" and "visiting Japan", the name is an object.
    has_object = index == start and following.tags.get(Tag.NAME) == 0
    is_participle = _has_slot(token, _PARTICIPLES) and token.verbs[0].base != "be"
    if is_participle and not (is_after_noun or has_object):
        costs.append(SECONDARY_COST + (index == start))
    if token.word.endswith("ly") and Tag.ADVERB in token.tags and index > start:
        costs.append(2 * SECONDARY_COST)
    if costs:
        return Phrase(index + 1, min(costs))
    if Tag.UNKNOWN in token.tags or Tag.PLURAL in token.tags:
        return Phrase(index + 1, IMPLAUSIBLE_COST, (Finding(index, index + 1),))
    return None


def _parse_possessed(context: Context, owner: NounPhrase) -> Iterator[NounPhrase]:
    start = owner.end + 1
    context.count_steps(MAX_MODIFIER_COUNT)
    for phrase in parse_nominals(context, start - 1, start):
        yield phrase._replace(
            start=owner.start,
            cost=owner.cost + phrase.cost + PREFERENCE_COST,
            findings=owner.findings + phrase.findings,
        )
    # The owner can stand alone, as in "It is Ben's", but not before a noun or a main verb.
    following = context.tokens[start]
    is_main_verb = any(verb.base not in {"be", "have", *MODALS} for verb in following.verbs)
    if following.tags.get(Tag.NOUN) != 0 and not is_main_verb:
        yield owner._replace(end=start, cost=owner.cost + DOUBT_COST, is_number_neutral=True)


def _parse_of_phrases(context: Context, phrase: NounPhrase) -> Iterator[NounPhrase]:
    head_word = context.words[phrase.head]
    for unchecked in parse_noun_phrases(context, phrase.end + 1):
        allows_bare = head_word in {"kind", "type", "sort", "piece", "slice", "game"}
        inner = unchecked if allows_bare else check_object(context, unchecked, "of")
        findings = phrase.findings + inner.findings
        is_selection = head_word in {"one", "each", "both", "many"}
        if is_selection and inner.person is Person.HE and not inner.is_number_neutral:
            findings += (Finding(inner.start, inner.end),)
        # "most of students" lacks "the".
        has_determiner = inner.head > inner.start or not context.tokens[inner.head].entry.singular
        if head_word in words.DETERMINERS and not has_determiner:
            findings += (Finding(inner.start, inner.end),)
        combined = phrase._replace(end=inner.end, cost=phrase.cost + inner.cost, findings=findings)
        if head_word in nouns.PARTITIVES:
            person = Person.HE if inner.person is Person.HE else Person.THEY
            combined = combined._replace(person=person, is_number_neutral=inner.is_number_neutral)
        elif Tag.NUMBER in context.tokens[phrase.head].tags and head_word != "one":
            combined = combined._replace(person=Person.THEY)
        yield combined


def _has_slot(token: Token, slots: frozenset[Slot] | set[Slot]) -> bool:
    return any(reading.slots & slots and not reading.is_misspelt for reading in token.verbs)
