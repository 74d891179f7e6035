"""Finds mistakes in the words that link clauses and time expressions."""

from collections.abc import Iterator

from grammar.parsing.context import Context
from grammar.parsing.syntax import Finding, Role, Sentence
from grammar.results import Rule
from grammar.time_expressions import Cue, find_time_expressions

# Chinese pairs these conjunctions; English uses only one of the two.
_REDUNDANT_CONJUNCTIONS = {"although": "but", "though": "but", "because": "so"}


def find_sentence_mistakes(context: Context, sentence: Sentence) -> Iterator[Finding]:
    if len(sentence.clauses) > 1:
        first, second = sentence.clauses[:2]
        redundant = _REDUNDANT_CONJUNCTIONS.get(first.connector)
        if redundant and second.role is Role.MAIN:
            for index in range(first.end, second.start):
                if context.words[index] == redundant:
                    yield Finding(index, index + 1, Rule.DOUBLE_CONJUNCTION, "", first.connector)
    for expression in find_time_expressions(context):
        start = expression.start
        if expression.cue is Cue.SINCE_DURATION and sentence.start <= start < sentence.end:
            duration = context.get_text(start + 1, expression.end)
            yield Finding(start, start + 1, Rule.FOR_WITH_DURATION, "for", duration)
