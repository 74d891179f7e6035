"""Finds the words that locate a clause in time."""

import re
from collections.abc import Iterable, Iterator
from enum import Enum, auto
from typing import NamedTuple

from grammar.parsing.context import Context
from grammar.parsing.syntax import Clause, Role, Sentence
from grammar.tenses import Time
from grammar.words import split_words
from grammar.words.function_words import (
    FREQUENCY_ADVERBS,
    NUMBERS,
)
from grammar.words.time_words import (
    DAY_PARTS,
    LATEST_PAST_YEAR,
    TIME_NOUNS,
    TIME_UNITS,
    WEEKDAYS,
)


class Cue(Enum):
    SINCE_DURATION = auto()
    SINCE = auto()
    DEADLINE = auto()
    DURATION = auto()
    FINISHED = auto()
    FUTURE = auto()
    THIS_MOMENT = auto()
    NOW = auto()
    HABIT = auto()
    UP_TO_NOW = auto()
    POINT = auto()
    TODAY = auto()


class TimeExpression(NamedTuple):
    cue: Cue
    start: int
    end: int
    text: str


def _join_alternatives(words: Iterable[str]) -> str:
    return f"(?:{'|'.join(sorted(words, key=lambda word: (-len(word), word)))})"


_NOUN = _join_alternatives(TIME_NOUNS)
_PART = f"(?: {_join_alternatives(DAY_PARTS)})?"
_NUMBER = rf"(?:\d[\d:.]*(?:[ap]m)?|{_join_alternatives(NUMBERS)}(?:-\w+)?)"
_CLOCK_TIME = f"{_NUMBER}(?: o'clock| [ap]m)?"
_AMOUNT = (
    f"(?:(?:about|over|nearly|almost) )?(?:{_NUMBER}|half an|a few|a long|many|several|some|an?)"
)
_PERIOD = f"(?:{_AMOUNT} (?:{_join_alternatives(TIME_UNITS | {'time', 'while', 'moment'})})s?)"
_PATTERNS = {
    Cue.SINCE_DURATION: f"since {_PERIOD}(?! ago| old)",
    Cue.SINCE: (
        rf"since (?:{_PERIOD} ago|(?:last|this) {_NOUN}|{_CLOCK_TIME}"
        rf"|(?!(?:i|you|he|she|it|we|they|the|my|his|her|our|their|there) )\w+)"
    ),
    Cue.DEADLINE: (
        f"by (?:the end of (?:the |this |next |last )?\\w+|(?:this time )?(?:next|last) {_NOUN}"
        f"|(?:this time )?(?:tomorrow|yesterday){_PART}|then|tonight|noon|midnight|bedtime"
        f"|{_CLOCK_TIME}(?! \\w+s )|{_NOUN})"
    ),
    Cue.DURATION: (
        f"for (?:{_PERIOD}|ages|long|hours|days|weeks|months|years)|how long"
        f"|all (?:day|night|morning|afternoon|evening)"
    ),
    Cue.FINISHED: (
        f"(?:the day before )?yesterday{_PART}|last (?!time){_NOUN}{_PART}|the other day"
        f"|(?:{_PERIOD}|long|\\w+s) ago|once upon a time|in (?P<year>1[5-9]\\d\\d|20\\d\\d)"
    ),
    Cue.FUTURE: (
        f"(?:the day after )?tomorrow{_PART}|next (?!time){_NOUN}{_PART}|in the future"
        f"|(?:{_PERIOD}|\\w+) from now(?! on)"
    ),
    Cue.THIS_MOMENT: (
        "right now|at (?:the|this)(?: very)? moment|(?:look|listen|be quiet|shh?|hush)(?= [!,])"
        "|(?:look|listen)(?= (?:he|she|they|it|the|someone) \\w+ \\w)"
    ),
    Cue.TODAY: f"just now|today|tonight|soon|later|this (?!time){_NOUN}",
    Cue.NOW: "now|at present",
    Cue.HABIT: (
        f"(?:every|each) {_NOUN}{_PART}|everyday|{_join_alternatives(FREQUENCY_ADVERBS)}"
        f"|(?:on|at) {_join_alternatives(WEEKDAYS | {'weekend', 'weekday'})}s"
        f"|(?:once|twice|{_NUMBER} times) an? {_NOUN}"
    ),
    Cue.UP_TO_NOW: (
        f"already|yet|just|ever|so far|recently|lately|twice|{_NUMBER} times|before(?= [.?!]| $)"
    ),
    Cue.POINT: (
        "(?:at )?this time(?= tomorrow| yesterday| next| last)|at that (?:time|moment)"
        f"|at {_CLOCK_TIME}"
    ),
}
_EXPRESSION = re.compile(
    "(?<![^ ])(?:" + "|".join(f"(?P<{cue.name}>{p})" for cue, p in _PATTERNS.items()) + ")(?= )"
)
# After one of these, "last week" or "tomorrow" does not date the verb: "a photo from last week".
_NON_ADVERBIAL_MARKERS = split_words(
    """about after as at before between by during except for from like of since than till to until
    with my your his its our their the 's"""
)


def find_time_expressions(context: Context) -> list[TimeExpression]:
    if _match_expressions not in context.memo:
        context.memo[_match_expressions] = list(_match_expressions(context))
    expressions: list[TimeExpression] = context.memo[_match_expressions]
    return expressions


def _match_expressions(context: Context) -> Iterator[TimeExpression]:
    text = " ".join(context.words[: context.token_count]) + " "
    for match in _EXPRESSION.finditer(text):
        cue = Cue[match.lastgroup or ""]
        start = text.count(" ", 0, match.start())
        end = start + match.group().count(" ") + 1
        if cue in {Cue.FINISHED, Cue.FUTURE}:
            is_possessive = context.words[end] == "'s"
            if is_possessive or context.words[start - 1] in _NON_ADVERBIAL_MARKERS:
                continue
        if int(match["year"] or 0) <= LATEST_PAST_YEAR:
            yield TimeExpression(cue, start, end, context.get_text(start, end))


def list_mentioned_times(context: Context, sentence: Sentence, clause: Clause) -> set[Time]:
    """Return the times that `clause` mentions in any role: "by next June", "yesterday's"."""
    times = set()
    for index in _get_clause_range(sentence, clause):
        word, is_before_noun = context.words[index], context.words[index + 1] in TIME_NOUNS
        if context.words[index - 1] in {"the", "for", "from", "since", "about", "than"}:
            continue
        if word == "tomorrow" or (word == "next" and is_before_noun):
            times.add(Time.FUTURE)
        elif word == "yesterday" or (word == "last" and is_before_noun):
            times.add(Time.PAST)
    return times


def _get_clause_range(sentence: Sentence, clause: Clause) -> range:
    """Return the clause's token indexes, with the adverbials that no other clause covers."""
    earlier_ends = [other.end for other in sentence.clauses if other.end <= clause.start]
    start = (
        clause.start if clause.role is Role.RELATIVE else max(earlier_ends, default=sentence.start)
    )
    is_last = clause is sentence.clauses[-1]
    return range(start, sentence.end if is_last else clause.end)


def find_clause_expressions(
    context: Context, sentence: Sentence, clause: Clause
) -> dict[Cue, TimeExpression]:
    """Return the expressions inside `clause` or fronted before it, other than in its subject."""
    indexes = _get_clause_range(sentence, clause)
    is_first_main = clause is next((c for c in sentence.clauses if c.role is Role.MAIN), None)
    subject = clause.subject
    expressions: dict[Cue, TimeExpression] = {}
    for expression in find_time_expressions(context):
        is_inside = expression.start in indexes
        is_fronted = (
            is_first_main and sentence.start <= expression.start < sentence.clauses[0].start
        )
        # "Look!" is a sentence of its own, and applies to the next one.
        is_alert = expression.cue is Cue.THIS_MOMENT and expression.end == sentence.start - 1
        is_alert = is_alert and is_first_main and context.words[expression.end] == "!"
        is_in_subject = subject is not None and subject.start <= expression.start < subject.end
        if (is_inside or is_fronted or is_alert) and not is_in_subject:
            expressions.setdefault(expression.cue, expression)
    return expressions
