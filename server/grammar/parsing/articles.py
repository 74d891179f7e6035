"""Chooses between "a", "an" and "the", where the words of a noun phrase decide it."""

from grammar.lexicon import Tag
from grammar.noun_forms import choose_article
from grammar.parsing.context import Context
from grammar.parsing.syntax import Finding, NounPhrase
from grammar.results import Rule
from grammar.tokens import Token
from grammar.words import nouns
from grammar.words.function_words import (
    IDENTIFYING_MODIFIERS,
    MEASURE_ADJECTIVES,
    UNGRADED_IN_EST,
    WH_WORDS,
)


def is_superlative(token: Token) -> bool:
    has_suffix = token.word.endswith("est") and token.word not in UNGRADED_IN_EST
    return token.word == "worst" or (has_suffix and Tag.ADJECTIVE in token.tags)


def needs_definite_article(context: Context, index: int) -> bool:
    """Return whether the modifier at `index` rules out "a". "A best friend" is an exception."""
    token, following = context.tokens[index : index + 2]
    is_compound = token.word == "best" and (following.entry.singular or following.word) in {
        "friend",
        "seller",
        "man",
    }
    is_adjective = token.tags.get(Tag.NAME) != 0
    return is_adjective and not is_compound and (token.word == "same" or is_superlative(token))


def find_missing_article(context: Context, phrase: NounPhrase) -> Finding | None:
    """Return the article that the bare singular `phrase` lacks, or None if several could fit."""
    start, end = phrase.start, phrase.head + 1
    text = context.get_text(start, end)
    if needs_definite_article(context, start):
        return Finding(start, end, Rule.DEFINITE_ARTICLE, f"the {text}", context.words[start])
    is_identified = context.words[end] == "of" or not IDENTIFYING_MODIFIERS.isdisjoint(
        context.words[start - 1 : end]
    )
    # "Tom book" lacks a possessive, and "ten years old girl" is one phrase.
    has_owner = phrase.head > start and (
        context.tokens[start].text.istitle() or context.words[start] in nouns.NAMES
    )
    is_measured = context.words[start] in MEASURE_ADJECTIVES and not context.tokens[start - 1].verbs
    # An article at the start would not repair "too big bag" or "is friend with".
    is_idiom = context.words[start : end + 1] == ["friend", "with"] or not {"too", "so"}.isdisjoint(
        context.words[start - 1 : start + 1]
    )
    # In "Who is you teacher?", "you" stands for "your".
    is_possessed = context.words[start - 1] == "you" and context.words[start - 3] in WH_WORDS
    article = choose_article(context.words[start])
    if not article or any((is_identified, has_owner, is_measured, is_idiom, is_possessed)):
        return None
    return Finding(start, end, Rule.MISSING_ARTICLE, f"{article} {text}")
