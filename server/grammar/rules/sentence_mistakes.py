"""Finds mistakes in small words: conjunctions, "since", "to", "more" and numbers."""

from collections.abc import Iterator

from grammar.lexicon import Tag
from grammar.parsing.context import Context
from grammar.parsing.syntax import Finding, Role, Sentence
from grammar.results import Rule
from grammar.time_expressions import Cue, find_time_expressions
from grammar.words.collocations import BARE_DESTINATIONS
from grammar.words.nouns import MISFORMED_PLURALS, STRICT_MASS_NOUNS
from grammar.words.time_words import DEICTIC_DAYS

# Chinese pairs these conjunctions; English uses only one of the two.
_REDUNDANT_CONJUNCTIONS = {"although": "but", "though": "but", "because": "so"}


def find_sentence_mistakes(context: Context, sentence: Sentence) -> Iterator[Finding]:
    yield from _check_conjunctions(context, sentence)
    yield from _check_since(context, sentence)
    yield from _check_destinations(context, sentence)
    yield from _check_comparatives(context, sentence)
    yield from _check_counted_plurals(context, sentence)


def _check_conjunctions(context: Context, sentence: Sentence) -> Iterator[Finding]:
    if len(sentence.clauses) > 1:
        first, second = sentence.clauses[:2]
        redundant = _REDUNDANT_CONJUNCTIONS.get(first.connector)
        if redundant and second.role is Role.MAIN:
            for index in range(first.end, second.start):
                if context.words[index] == redundant:
                    yield Finding(index, index + 1, Rule.DOUBLE_CONJUNCTION, "", first.connector)


def _check_since(context: Context, sentence: Sentence) -> Iterator[Finding]:
    for expression in find_time_expressions(context):
        start = expression.start
        if expression.cue is Cue.SINCE_DURATION and sentence.start <= start < sentence.end:
            duration = context.get_text(start + 1, expression.end)
            yield Finding(start, start + 1, Rule.FOR_WITH_DURATION, "for", duration)


def _check_destinations(context: Context, sentence: Sentence) -> Iterator[Finding]:
    """Check for "go to shopping" and "come to here", but not "go to swimming lessons"."""
    for index in range(sentence.start + 1, sentence.end):
        verb, to, destination, following = context.tokens[index - 1 : index + 3]
        is_motion = verb.word == "been" or any(item.base in {"go", "come"} for item in verb.verbs)
        if not (is_motion and to.word == "to" and destination.word in BARE_DESTINATIONS):
            continue
        starts_adverbial = following.word in DEICTIC_DAYS | {"last", "next"} or not following.tags
        if starts_adverbial:
            yield Finding(
                index, index + 2, Rule.EXTRA_PREPOSITION, destination.text, destination.text
            )


def _check_comparatives(context: Context, sentence: Sentence) -> Iterator[Finding]:
    """Check for "more taller", but not "more younger players" or "read more later"."""
    for index in range(sentence.start, sentence.end):
        more, comparative, following = context.tokens[index : index + 3]
        is_graded = comparative.entry.is_comparative and comparative.word not in {
            "later",
            "earlier",
        }
        if more.word == "more" and is_graded and Tag.PLURAL not in following.tags:
            yield Finding(index, index + 2, Rule.DOUBLE_COMPARATIVE, comparative.text)


def _check_counted_plurals(context: Context, sentence: Sentence) -> Iterator[Finding]:
    """Check for "two childs" and "two mans", even where the parser finds another reading."""
    for index in range(sentence.start + 1, sentence.end):
        number, plural = context.tokens[index - 1], MISFORMED_PLURALS.get(context.words[index])
        is_several = Tag.NUMBER in number.tags and number.word not in {"one", "1"}
        if is_several and plural and plural not in STRICT_MASS_NOUNS:
            yield Finding(index, index + 1, Rule.IRREGULAR_PLURAL, plural)
