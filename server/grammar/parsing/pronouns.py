"""Pronouns that stand as a whole noun phrase."""

from collections.abc import Iterator

from grammar.lexicon import SECONDARY_COST, Tag
from grammar.parsing.context import Context
from grammar.parsing.syntax import (
    PREFERENCE_COST,
    NounPhrase,
)
from grammar.tenses import Person
from grammar.words import function_words as words


def parse_pronouns(context: Context, start: int) -> Iterator[NounPhrase]:
    word, following = context.words[start], context.words[start + 1]
    end = start + 1
    if person := words.PERSONAL_PRONOUNS.get(words.SUBJECT_CASE.get(word, word)):
        yield NounPhrase(start, end, start, person)
        if word in {"you", "we"} and following in {"two", "three", "guys", "boys", "girls", "kids"}:
            yield NounPhrase(start, end + 1, start, person, PREFERENCE_COST)
    elif (word, following) == ("a", "few"):
        yield NounPhrase(start, end + 1, end, Person.THEY, SECONDARY_COST)
    elif (word, following) in {("no", "one"), ("each", "other"), ("one", "another")}:
        yield NounPhrase(start, end + 1, end, Person.HE)
    elif word in words.SINGULAR_PRONOUNS or word in words.REFLEXIVE_PRONOUNS:
        yield NounPhrase(start, end, start, Person.HE, PREFERENCE_COST)
        is_modified = following == "else" or Tag.ADJECTIVE in context.tokens[end].tags
        if word in words.INDEFINITE_PRONOUNS and is_modified:
            yield NounPhrase(start, end + 1, start, Person.HE, SECONDARY_COST)
    elif _is_determiner_of_plural(context, start):
        return
    elif word in words.PLURAL_PRONOUNS:
        yield NounPhrase(start, end, start, Person.THEY, SECONDARY_COST)
    elif word in words.NUMBER_NEUTRAL_PRONOUNS:
        yield NounPhrase(start, end, start, Person.HE, SECONDARY_COST, is_number_neutral=True)


def _is_determiner_of_plural(context: Context, index: int) -> bool:
    """Recognise "all plans", which is not the pronoun "all" with the verb "plans"."""
    following = context.tokens[index + 1]
    is_plural = Tag.PLURAL in following.tags and not following.entry.is_mainly_verb
    return is_plural and context.words[index] in words.DETERMINERS
