"""Checks that span a whole sentence."""

from collections.abc import Iterator

from grammar.parsing.context import Context
from grammar.parsing.syntax import Finding, Role, Sentence
from grammar.results import Rule
from grammar.time_expressions import Cue, find_time_expressions
from grammar.words.function_words import (
    CONCESSIVE_SUBORDINATORS,
    DETERMINERS,
    FREQUENCY_ADVERBS,
    NEGATIVE_WORDS,
)


def check_sentence_links(context: Context, sentence: Sentence) -> Iterator[Finding]:
    yield from _check_double_conjunction(context, sentence)
    for expression in find_time_expressions(context):
        start = expression.start
        if expression.cue is Cue.SINCE_DURATION and sentence.start <= start < sentence.end:
            duration = context.get_text(start + 1, expression.end)
            yield Finding(start, start + 1, Rule.FOR_WITH_DURATION, "for", duration)
    for clause in sentence.clauses:
        chain = clause.chain
        tail_words = set(context.words[chain.end : clause.end])
        has_never = any(context.words[index] == "never" for index in chain.adverbs)
        is_negative = chain.negation is not None
        is_double_negative = (is_negative and has_never) or (
            (is_negative or has_never) and tail_words & NEGATIVE_WORDS
        )
        has_misplaced_adverb = clause.verb != "be" and context.words[chain.end] in (
            FREQUENCY_ADVERBS - {"often", "sometimes", "normally"}
        )
        has_stray_ever = (
            any(context.words[index] == "ever" for index in chain.adverbs)
            and clause.role is Role.MAIN
            and not (is_negative or clause.is_inverted)
        )
        # "I am like apples" parses as a comparison, but usually means "I like apples".
        has_extra_be = clause.verb == "be" and context.words[chain.end] == "like" and (
            context.words[chain.end + 1] not in DETERMINERS and chain.end + 1 < clause.end
        )
        if has_extra_be or is_double_negative or has_misplaced_adverb or has_stray_ever:
            yield Finding(chain.start, clause.end)


def _check_double_conjunction(context: Context, sentence: Sentence) -> Iterator[Finding]:
    if len(sentence.clauses) < 2:
        return
    first, second = sentence.clauses[:2]
    redundant = "but" if first.connector in CONCESSIVE_SUBORDINATORS else "so"
    is_paired = first.connector in CONCESSIVE_SUBORDINATORS | {"because"}
    if is_paired and second.connector == redundant and second.role is Role.MAIN:
        index = context.words.index(redundant, first.end)
        yield Finding(index, index + 1, Rule.DOUBLE_CONJUNCTION, "", first.connector)
