"""Checks inside a noun phrase: articles, number and pronoun case."""

from collections.abc import Iterator

from grammar.lexicon import Tag
from grammar.noun_forms import choose_article, pluralize_noun
from grammar.parsing.articles import find_missing_article, needs_definite_article
from grammar.parsing.context import Context
from grammar.parsing.syntax import (
    DOUBT_COST,
    IMPLAUSIBLE_COST,
    MISTAKE_COST,
    Finding,
    NounPhrase,
)
from grammar.results import Rule
from grammar.words import nouns
from grammar.words.function_words import (
    NUMBERS,
    OBJECT_CASE,
    PARTICLES,
    PLURAL_QUANTIFIERS,
    SINGULAR_DETERMINERS,
    SUBJECT_CASE,
)
from grammar.words.time_words import DEICTIC_DAYS, TIME_NOUNS
from grammar.words.verb_classes import COMMON_VERBS

# "ring", "swing" and "city" only look as if they had an abstract suffix.
MAX_UNSUFFIXED_LENGTH = 5
_VOWEL_SOUND_LETTERS = "AEFHILMNORSX"
_SMALL_NUMBERS = NUMBERS - {"hundred", "thousand", "million", "dozen"}


def is_mass_noun(word: str) -> bool:
    is_listed = word in nouns.MASS_NOUNS or word in nouns.INVARIANT_NOUNS
    return is_listed or (
        len(word) > MAX_UNSUFFIXED_LENGTH and word.endswith(nouns.ABSTRACT_SUFFIXES)
    )


def is_person(context: Context, phrase: NounPhrase) -> bool:
    """Return whether `phrase` certainly refers to people. "They" and names may not."""
    head = context.tokens[phrase.head]
    is_pronoun = head.word in {"i", "you", "he", "she", "we"}
    return is_pronoun or (head.entry.singular or head.word) in nouns.PERSON_NOUNS


def check_determiner(
    context: Context, start: int, modifier_start: int, head: int, tag: Tag
) -> Iterator[Finding]:
    """Check the determiners in `start:modifier_start` against the noun at `head`."""
    word = context.words[head]
    is_counted = Tag.NUMBER in context.tokens[modifier_start - 1].tags or (
        context.words[modifier_start - 1] in PLURAL_QUANTIFIERS
    )
    if is_counted and nouns.MISFORMED_PLURALS.get(word) in nouns.STRICT_MASS_NOUNS:
        # Removing the -s would leave "many homework".
        yield Finding(start, head + 1)
        return
    if word in nouns.MISFORMED_PLURALS:
        yield Finding(head, head + 1, Rule.IRREGULAR_PLURAL, nouns.MISFORMED_PLURALS[word])
    if modifier_start == start:
        return
    if context.words[start] in {"a", "an"} and _is_uncountable_head(context, head):
        words_after_article = context.get_text(start + 1, head + 1)
        yield Finding(start, head + 1, Rule.UNCOUNTABLE_NOUN, words_after_article, word)
        return
    if context.words[start] in {"a", "an"} and needs_definite_article(context, start + 1):
        yield Finding(start, start + 1, Rule.DEFINITE_ARTICLE, "the", context.words[start + 1])
        return
    yield from _check_article_sound(context, modifier_start - 1)
    if (
        context.words[start] == "a"
        and context.words[start + 1] in _SMALL_NUMBERS
        and head == start + 2
    ):
        # "a ten dollars", unlike "a ten dollar coin"
        yield Finding(start, head + 1)
    if tag is Tag.PLURAL:
        yield from _check_plural_head(context, start, modifier_start, head)
    elif tag is Tag.NOUN and word not in nouns.INVARIANT_NOUNS:
        yield from _check_singular_head(context, start, modifier_start, head)


def _is_uncountable_head(context: Context, head: int) -> bool:
    """Return False for "a little money" and for the modifier in "a music room"."""
    following_tags = context.tokens[head + 1].tags.keys()
    is_modifier = context.words[head + 1] not in DEICTIC_DAYS | {"last"} and bool(following_tags)
    is_quantified = context.words[head - 1] in {"little", "few", "lot", "bit", "more"}
    return context.words[head] in nouns.STRICT_MASS_NOUNS and not (is_modifier or is_quantified)


def _check_article_sound(context: Context, index: int) -> Iterator[Finding]:
    following = context.tokens[index + 1]
    if context.words[index] not in {"a", "an"}:
        return
    if following.text.partition("-")[0].isupper():
        # An abbreviation may be read letter by letter, as MP3 is, or as a word, as NASA is.
        if (context.words[index] == "an") != (following.text[0] in _VOWEL_SOUND_LETTERS):
            yield Finding(index, index + 2)
    else:
        article = choose_article(following.word)
        if article and article != context.words[index]:
            yield Finding(index, index + 1, Rule.ARTICLE_SOUND, article, following.text)


def _needs_singular(context: Context, index: int) -> bool:
    word = context.words[index]
    is_one = word in {"one", "1"} and Tag.NUMBER not in context.tokens[index - 1].tags
    return is_one or word in SINGULAR_DETERMINERS


def _check_plural_head(
    context: Context, start: int, modifier_start: int, head: int
) -> Iterator[Finding]:
    determiner, noun = context.tokens[modifier_start - 1], context.tokens[head]
    if not _needs_singular(context, modifier_start - 1) and determiner.word != "much":
        return
    is_certain = determiner.word in {"a", "an", "one", "every", "each"} and head == modifier_start
    # In "They are a students", the article is the mistake.
    is_plural_predicate = context.words[start - 1] in {"are", "were"} and (
        context.words[start - 2] != "you"
    )
    is_plural_only = noun.word in nouns.PLURAL_NOUNS or noun.word in nouns.PAIRED_NOUNS
    if is_certain and not (is_plural_only or is_plural_predicate):
        yield Finding(head, head + 1, Rule.SINGULAR_NOUN, noun.entry.singular, determiner.text)
    else:
        yield Finding(start, head + 1)


def _check_singular_head(
    context: Context, start: int, modifier_start: int, head: int
) -> Iterator[Finding]:
    determiner, word = context.tokens[modifier_start - 1], context.words[head]
    doubt = Finding(start, head + 1)
    if _needs_singular(context, modifier_start - 1):
        is_substance = word in nouns.SUBSTANCE_NOUNS and head == modifier_start
        is_adjective = word in {"good", "bad"}
        if determiner.word in {"a", "an"} and (is_substance or is_adjective):
            yield doubt
    elif (determiner.word == "most" and head > modifier_start) or (
        determiner.word == "both" and context.words[head + 1] == "and"
    ):
        # "most beautiful girl" and "both pen and ruler" may lack articles rather than a plural.
        yield doubt
    elif determiner.word in {"all", "most"} and word in nouns.COUNT_NOUNS:
        yield Finding(head, head + 1, Rule.PLURAL_NOUN, pluralize_noun(word)[0], determiner.text)
    elif Tag.NUMBER in determiner.tags or determiner.word in PLURAL_QUANTIFIERS:
        plurals = pluralize_noun(word)
        if plurals and _is_counted(context, start, modifier_start, head):
            yield Finding(head, head + 1, Rule.PLURAL_NOUN, plurals[0], determiner.text)
        else:
            yield doubt
    elif _needs_plural_or_mass_noun(determiner.word, word):
        yield doubt


def _needs_plural_or_mass_noun(determiner: str, noun: str) -> bool:
    """Recognise "more pen" and "all animal", but not "all day"."""
    is_quantifier = determiner in {"much", "more", "most"} or (
        determiner == "all" and noun not in TIME_NOUNS
    )
    return is_quantifier and not is_mass_noun(noun)


def _is_counted(context: Context, start: int, modifier_start: int, head: int) -> bool:
    """Return False for "a five year old girl" and "the 26 bus", whose number counts no head."""
    determiner, word = context.tokens[modifier_start - 1], context.words[head]
    is_number = Tag.NUMBER in determiner.tags
    is_measure = head > modifier_start and context.words[modifier_start] in nouns.MEASURE_NOUNS
    if is_measure or (is_number and context.words[start] in SINGULAR_DETERMINERS - {"every"}):
        return False
    if word == "time" and not is_number and context.tokens[start - 1].verbs:
        # "have many time" needs "much" rather than a plural.
        return False
    is_label = is_number and (modifier_start > start + 1 or not determiner.word.isalpha())
    is_countable = word in nouns.COUNT_NOUNS or word in nouns.MEASURE_NOUNS
    return is_countable or not (is_mass_noun(word) or is_label)


def add_finding(phrase: NounPhrase, finding: Finding, cost: float) -> NounPhrase:
    return phrase._replace(cost=phrase.cost + cost, findings=(*phrase.findings, finding))


def check_subject(context: Context, phrase: NounPhrase) -> NounPhrase:
    word = context.words[phrase.start]
    if phrase.end == phrase.start + 1 and word in SUBJECT_CASE:
        if context.tokens[phrase.start - 1].verbs and phrase.start > 1:
            # In "told us don't talk", the pronoun is the object of the verb before it.
            return add_finding(phrase, Finding(phrase.start, phrase.end), IMPLAUSIBLE_COST)
        pronoun = "I" if word == "me" else SUBJECT_CASE[word]
        finding = Finding(phrase.start, phrase.end, Rule.SUBJECT_PRONOUN, pronoun)
        return add_finding(phrase, finding, IMPLAUSIBLE_COST)
    return _check_bare_singular(context, phrase)


def check_object(context: Context, phrase: NounPhrase, governor: str) -> NounPhrase:
    """Check `phrase` as the object of the verb or preposition `governor`."""
    word, head_word = context.words[phrase.start], context.words[phrase.head]
    if phrase.end == phrase.start + 1 and word in OBJECT_CASE:
        may_be_subject = bool(context.tokens[phrase.end].verbs) and governor in PARTICLES
        may_be_possessive = governor in {"to", "at"} and context.words[phrase.end] == "home"
        if (
            may_be_subject
            or may_be_possessive
            or governor in {"be", "than", "as", "and", "or", ","}
        ):
            return add_finding(phrase, Finding(phrase.start, phrase.end), IMPLAUSIBLE_COST)
        trigger = context.tokens[phrase.start - 1].text
        finding = Finding(phrase.start, phrase.end, Rule.OBJECT_PRONOUN, OBJECT_CASE[word], trigger)
        return add_finding(phrase, finding, IMPLAUSIBLE_COST + 1)
    needs_article = phrase.is_bare_singular and head_word in nouns.COUNT_NOUNS
    is_governed = governor in {"be", "have", "buy", "want", "need"}
    if needs_article and is_governed and (article := find_missing_article(context, phrase)):
        return add_finding(phrase, article, MISTAKE_COST)
    return _check_bare_singular(context, phrase)


def _check_bare_singular(context: Context, phrase: NounPhrase) -> NounPhrase:
    if not phrase.is_bare_singular:
        return phrase
    head = context.tokens[phrase.head]
    is_verb = head.entry.is_mainly_verb or head.word in COMMON_VERBS
    cost = IMPLAUSIBLE_COST if is_verb else DOUBT_COST
    return add_finding(phrase, Finding(phrase.start, phrase.end), cost)
