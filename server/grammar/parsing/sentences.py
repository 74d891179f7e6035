"""Finds the cheapest sequence of clauses, connectors and adverbials that covers a sentence."""

import heapq
from collections.abc import Hashable, Iterator
from itertools import count
from typing import NamedTuple

from grammar.lexicon import SECONDARY_COST, Tag
from grammar.parsing.chains import AUXILIARIES
from grammar.parsing.clause_links import parse_next_clauses
from grammar.parsing.context import Context, StepLimitError
from grammar.parsing.malformed import parse_malformed_clauses
from grammar.parsing.modifiers import parse_adverbials
from grammar.parsing.predicates import EXISTENTIAL_SUBJECTS
from grammar.parsing.syntax import (
    DOUBT_COST,
    IMPLAUSIBLE_COST,
    PREFERENCE_COST,
    SKIPPED,
    Clause,
    Complement,
    Finding,
    Phrase,
    Role,
    Sentence,
)
from grammar.parsing.tails import parse_tails
from grammar.tokens import SENTENCE_TERMINATORS
from grammar.words import function_words as words
from grammar.words.nouns import TITLES

MAX_TOKEN_COUNT = 90
# A subject, a verb and a comma precede a question tag.
MIN_TAGGED_LENGTH = 3
FIRST_SKIP_COST = 7.0
NEXT_SKIP_COST = 1.5
NO_MAIN_CLAUSE_COST = 12.0
_OPEN_CONNECTORS = words.COORDINATORS | {None, "", ",", "that", SKIPPED}
_SEPARATORS = frozenset({",", '"', "'", ":", "(", ")", "-"})


class _State(NamedTuple):
    """`connector` is the word that will introduce the next clause, or None after a clause."""

    position: int
    cost: float = 0.0
    connector: str | None = ""
    clauses: tuple[Clause, ...] = ()
    findings: tuple[Finding, ...] = ()
    has_main_clause: bool = False
    has_skipped: bool = False


def parse_sentences(context: Context) -> list[Sentence]:
    """Parse each sentence. A text that is too long or too ambiguous is one incomplete sentence."""
    unparsed = [Sentence(0, context.token_count)]
    if context.token_count > MAX_TOKEN_COUNT:
        return unparsed
    ends = [i for i in range(context.token_count + 1) if context.words[i] in SENTENCE_TERMINATORS]
    spans = zip([0, *(end + 1 for end in ends)], ends, strict=False)
    try:
        return [_parse_sentence(context, start, end) for start, end in spans if start < end]
    except StepLimitError:
        return unparsed


def _parse_sentence(context: Context, start: int, end: int) -> Sentence:
    if all(
        token.word in words.INTERJECTIONS or token.word in _SEPARATORS
        for token in context.tokens[start:end]
    ):
        return Sentence(start, end, is_complete=True)
    if tag := _find_question_tag(context, start, end):
        return _parse_sentence(context, start, tag.start - 1)._replace(tag=tag)
    order = count()
    queue = [(0.0, next(order), _State(start))]
    visited: set[Hashable] = set()
    while True:
        state = heapq.heappop(queue)[2]
        if state.position == end:
            is_complete = state.has_main_clause and not state.has_skipped
            return Sentence(start, end, state.clauses, state.findings, is_complete)
        previous = state.clauses[-1].chain.end if state.clauses else None
        key = (state.position, state.connector, state.has_main_clause, previous)
        if key in visited:
            continue
        visited.add(key)
        context.count_steps(4)
        for successor in _list_successors(context, state):
            if successor.position > end:
                continue
            if successor.position == end:
                successor = _finish_state(successor)
            heapq.heappush(queue, (successor.cost, next(order), successor))


def _find_question_tag(context: Context, start: int, end: int) -> range:
    """Return the indexes of a final auxiliary, "not" and pronoun that follow a clause's comma."""
    tag = range(end - 2 - (context.words[end - 2] == "not"), end)
    if tag.start < start + MIN_TAGGED_LENGTH or context.words[tag.start - 1] != ",":
        return range(0)
    has_operator = any(verb.base in AUXILIARIES for verb in context.tokens[tag.start].verbs)
    has_pronoun = context.words[end - 1] in {*words.PERSONAL_PRONOUNS, "there"}
    has_clause = any(token.verbs for token in context.tokens[start : tag.start])
    is_asked = context.words[end] in {"?", ""} or len(tag) == 3
    return tag if has_operator and has_pronoun and has_clause and is_asked else range(0)


def _finish_state(state: _State) -> _State:
    if not state.has_main_clause:
        return state._replace(cost=state.cost + NO_MAIN_CLAUSE_COST)
    if state.connector not in {None, "", ",", SKIPPED, "then", "though"}:
        return state._replace(cost=state.cost + FIRST_SKIP_COST, has_skipped=True)
    return state


def _advance_state(state: _State, phrase: Phrase, connector: str | None) -> _State:
    return state._replace(
        position=phrase.end,
        cost=state.cost + phrase.cost,
        connector=connector,
        findings=state.findings + phrase.findings,
    )


def _list_successors(context: Context, state: _State) -> Iterator[_State]:
    if context.words[state.position] in _SEPARATORS:
        connector = "," if state.connector in {None, SKIPPED} else state.connector
        yield _advance_state(state, Phrase(state.position + 1), connector)
        return
    if state.connector in _OPEN_CONNECTORS:
        yield from _consume_connectors(context, state)
        yield from _consume_addresses(context, state)
    yield from _consume_adverbials(context, state)
    yield from _consume_clauses(context, state)
    yield _skip_token(context, state)


def _consume_connectors(context: Context, state: _State) -> Iterator[_State]:
    start, word = state.position, context.words[state.position]
    if word in words.COORDINATORS or word in words.SUBORDINATORS:
        connector = "and" if word == "then" and state.clauses else word
        yield _advance_state(state, Phrase(start + 1), connector)
    elif word in {"that", "whether"} and state.clauses:
        yield _advance_state(state, Phrase(start + 1), word)
    for phrase, subordinator in words.COMPOUND_SUBORDINATORS.items():
        if word == phrase[0] and tuple(context.words[start : start + len(phrase)]) == phrase:
            yield _advance_state(state, Phrase(start + len(phrase), -SECONDARY_COST), subordinator)


def _consume_addresses(context: Context, state: _State) -> Iterator[_State]:
    """Consume an interjection, or the name of the person who is addressed."""
    start, word = state.position, context.words[state.position]
    end = start + 1 + (word in TITLES and Tag.NAME in context.tokens[start + 1].tags)
    is_name = Tag.NAME in context.tokens[start].tags
    following = context.words[end]
    is_final = following in SENTENCE_TERMINATORS
    is_set_off = following == "," or (is_final and context.words[start - 1] == ",")
    is_before_question = not state.clauses and following in words.WH_WORDS - words.RELATIVE_PRONOUNS
    if word in words.INTERJECTIONS or (is_name and (is_set_off or is_before_question)):
        cost = SECONDARY_COST * (2 if state.connector is None else 1)
        yield _advance_state(state, Phrase(end, cost), state.connector)
    elif is_name and state.connector is None and is_final:
        yield _advance_state(state, Phrase(end, DOUBT_COST, (Finding(start, end),)), None)
    elif is_name and not state.clauses:
        doubted = Phrase(end, IMPLAUSIBLE_COST + SECONDARY_COST, (Finding(start, end),))
        yield _advance_state(state, doubted, state.connector)


def _consume_adverbials(context: Context, state: _State) -> Iterator[_State]:
    """Consume an adverbial that is not part of a main clause's tail."""
    start = state.position
    is_after_main = state.connector is None and state.has_main_clause
    if is_after_main and state.clauses and state.clauses[-1].role is Role.MAIN:
        return
    for phrase in (*parse_adverbials(context, start), *_parse_fronted_gerunds(context, start)):
        # Directly before a verb, "there" is its subject and "before" is its preposition.
        is_governor = context.words[phrase.end - 1] in EXISTENTIAL_SUBJECTS | {"before"}
        if is_governor and phrase.end == start + 1 and context.tokens[phrase.end].verbs:
            continue
        fronted = Phrase(phrase.end, phrase.cost + PREFERENCE_COST, phrase.findings)
        yield _advance_state(state, fronted, state.connector)


def _parse_fronted_gerunds(context: Context, start: int) -> Iterator[Phrase]:
    """Parse "After eating dinner,", whatever the form of its verb."""
    if context.words[start] in {"after", "before", "without"} and context.tokens[start + 1].verbs:
        for tail in parse_tails(context, start, "", None):
            if tail.complement is Complement.VERB:
                yield Phrase(tail.end, tail.cost + SECONDARY_COST, tail.findings)


def _skip_token(context: Context, state: _State) -> _State:
    token = context.tokens[state.position]
    cost = NEXT_SKIP_COST if state.connector == SKIPPED else FIRST_SKIP_COST
    if token.entry.is_mainly_verb or token.word in {"am", "are", "will", "not"}:
        cost += DOUBT_COST
    skipped = Phrase(state.position + 1, cost)
    return _advance_state(state._replace(has_skipped=True), skipped, SKIPPED)


def _consume_clauses(context: Context, state: _State) -> Iterator[_State]:
    for clause in parse_next_clauses(context, state.position, state.connector, state.clauses):
        embedded = clause.subject.clauses if clause.subject and not clause.shares_subject else ()
        yield _State(
            clause.end,
            state.cost + clause.cost + PREFERENCE_COST,
            None,
            (*state.clauses, *embedded, clause),
            state.findings + clause.findings,
            state.has_main_clause or clause.role is Role.MAIN,
            state.has_skipped,
        )
    if not state.has_main_clause and state.connector not in {None, SKIPPED}:
        for phrase in parse_malformed_clauses(context, state.position):
            is_main = state.connector not in words.SUBORDINATORS
            yield _advance_state(state._replace(has_main_clause=is_main), phrase, None)
