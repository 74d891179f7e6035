"""Finds the cheapest sequence of clauses, connectors and adverbials that covers a sentence."""

import heapq
from collections.abc import Hashable, Iterator
from itertools import count
from typing import NamedTuple

from grammar.lexicon import SECONDARY_COST, Tag
from grammar.parsing.clauses import (
    parse_imperatives,
    parse_inversions,
    parse_relative_clauses,
    parse_statements,
    parse_wh_clauses,
)
from grammar.parsing.context import Context, StepLimitError
from grammar.parsing.malformed import parse_malformed_clauses
from grammar.parsing.modifiers import parse_adverbials
from grammar.parsing.predicates import EXISTENTIAL_SUBJECTS, parse_predicates
from grammar.parsing.syntax import (
    DOUBT_COST,
    IMPLAUSIBLE_COST,
    PREFERENCE_COST,
    Clause,
    Finding,
    NounPhrase,
    Phrase,
    Role,
    Sentence,
)
from grammar.tenses import Person
from grammar.tokens import SENTENCE_TERMINATORS
from grammar.words import function_words as words
from grammar.words.verb_classes import REPORTING_ADJECTIVES, REPORTING_VERBS

MAX_TOKEN_COUNT = 90
FIRST_SKIP_COST = 7.0
NEXT_SKIP_COST = 1.5
NO_MAIN_CLAUSE_COST = 12.0
SKIPPED = "<skipped>"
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
    if set(context.words[start:end]) <= words.INTERJECTIONS | _SEPARATORS:
        return Sentence(start, end, is_complete=True)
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
        for successor in (*_consume_words(context, state), *_consume_clauses(context, state)):
            if successor.position == end:
                successor = _finish_state(successor)
            heapq.heappush(queue, (successor.cost, next(order), successor))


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


def _consume_words(context: Context, state: _State) -> Iterator[_State]:
    """Consume a connector, a separator, an adverbial or, as a last resort, any one token."""
    start, word, connector = state.position, context.words[state.position], state.connector
    next_token = Phrase(start + 1)
    is_open = connector is None or connector in {"", ",", SKIPPED} | words.COORDINATORS
    if word in _SEPARATORS:
        yield _advance_state(state, next_token, "," if connector in {None, SKIPPED} else connector)
        return
    if word in words.COORDINATORS and is_open:
        yield _advance_state(state, next_token, "and" if word == "then" and state.clauses else word)
    if is_open or connector == "that":
        if word in words.SUBORDINATORS or (word in {"that", "whether"} and state.clauses):
            yield _advance_state(state, next_token, word)
        for phrase, subordinator in words.COMPOUND_SUBORDINATORS.items():
            if tuple(context.words[start : start + len(phrase)]) == phrase:
                yield _advance_state(state, Phrase(start + len(phrase), -1.0), subordinator)
    is_vocative = Tag.NAME in context.tokens[start].tags and (
        context.words[start + 1] == "," or context.words[start - 1] == ","
    )
    if (
        connector is None
        and context.words[start + 1] in SENTENCE_TERMINATORS
        and context.tokens[start].tags
    ):
        # A final word may be a name without its comma, or a word that the parser cannot attach.
        cost = DOUBT_COST if context.tokens[start].tags.get(Tag.NAME) == 0 else FIRST_SKIP_COST
        yield _advance_state(state, Phrase(start + 1, cost, (Finding(start, start + 1),)), None)
    if (word in words.INTERJECTIONS or is_vocative) and is_open:
        yield _advance_state(
            state, Phrase(start + 1, SECONDARY_COST + (connector is None)), connector
        )
    is_after_dependent = bool(state.clauses) and state.clauses[-1].role is not Role.MAIN
    is_subject = word in EXISTENTIAL_SUBJECTS and bool(context.tokens[start + 1].verbs)
    if (connector is not None or is_after_dependent) and not is_subject:
        for adverbial in parse_adverbials(context, start):
            yield _advance_state(
                state._replace(cost=state.cost + PREFERENCE_COST), adverbial, connector
            )
    skip = Phrase(start + 1, NEXT_SKIP_COST if connector == SKIPPED else FIRST_SKIP_COST)
    if context.tokens[start].entry.is_mainly_verb or word in {"am", "are", "will", "not"}:
        skip = skip._replace(cost=skip.cost + DOUBT_COST)
    yield _advance_state(state._replace(has_skipped=True), skip, SKIPPED)


def _consume_clauses(context: Context, state: _State) -> Iterator[_State]:
    for clause in _parse_next_clauses(context, state):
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


def _parse_next_clauses(context: Context, state: _State) -> Iterator[Clause]:
    start, connector = state.position, state.connector
    previous = state.clauses[-1] if state.clauses else None
    is_reported = previous is not None and _takes_clause(context, previous)
    if connector in words.SUBORDINATORS or connector in {"that", "whether", "by the time"}:
        is_complement = connector in {"that", "whether"} or (
            is_reported
            and connector in {"if", "when", "where"}
            and previous is not None
            and (previous.tail.first_object is None or previous.tail.verb in {"ask", "tell"})
        )
        role = Role.COMPLEMENT if is_complement else Role.ADVERBIAL
        for clause in parse_statements(
            context, start, has_gap=connector in {"than", "as", "where"}
        ):
            yield clause._replace(role=role, connector=connector or "")
        return
    if previous and connector in {None, ","}:
        yield from _parse_dependent_clauses(context, start, previous, is_reported=is_reported)
    if previous and connector in {"and", "but", "or", ","}:
        yield from _parse_shared_predicates(context, state)
    is_run_on = connector is None and state.has_main_clause
    continues_adverbial = previous and not state.has_main_clause and connector in {"and", "or"}
    for clause in _parse_main_clauses(context, start):
        if is_run_on or (state.has_main_clause and connector == "," and clause.is_inverted):
            doubt = Finding(start, clause.end)
            cost = clause.cost + IMPLAUSIBLE_COST + (clause.subject is None) * DOUBT_COST
            clause = clause._replace(cost=cost, findings=(*clause.findings, doubt))
        if previous and continues_adverbial:
            yield clause._replace(role=previous.role, connector=previous.connector)
        else:
            yield clause._replace(connector=SKIPPED if is_run_on else connector or "")


def _parse_main_clauses(context: Context, start: int) -> Iterator[Clause]:
    yield from parse_statements(context, start)
    yield from parse_inversions(context, start)
    yield from parse_wh_clauses(context, start, is_embedded=False)
    yield from parse_imperatives(context, start)


def _takes_clause(context: Context, clause: Clause) -> bool:
    is_reporting = clause.tail.verb in REPORTING_VERBS and clause.tail.object_count < 2
    return is_reporting or context.words[clause.end - 1] in REPORTING_ADJECTIVES


def _parse_dependent_clauses(
    context: Context, start: int, previous: Clause, *, is_reported: bool
) -> Iterator[Clause]:
    clauses = []
    if context.words[start] != "when":
        clauses += parse_wh_clauses(context, start, is_embedded=True)
    if is_reported:
        clauses += parse_statements(context, start)
    for clause in clauses:
        cost = clause.cost + (PREFERENCE_COST if is_reported else 2 * SECONDARY_COST)
        yield clause._replace(role=Role.COMPLEMENT, cost=cost)
    head = previous.end - 1
    token = context.tokens[head]
    if (
        token.tags.keys() & {Tag.NOUN, Tag.PLURAL, Tag.NAME}
        or token.word in words.SINGULAR_PRONOUNS
    ):
        person = Person.THEY if Tag.PLURAL in token.tags else Person.HE
        # After a preposition or in a list, the antecedent may be an earlier noun.
        direct_object = previous.tail.first_object
        is_certain = direct_object is not None and direct_object.head == head
        antecedent = NounPhrase(head, start, head, person, is_number_neutral=not is_certain)
        yield from parse_relative_clauses(context, antecedent)


def _parse_shared_predicates(context: Context, state: _State) -> Iterator[Clause]:
    """Parse the second predicate of "She sings and dances"."""
    main_clauses = [clause for clause in state.clauses[:-1] if clause.role is Role.MAIN]
    for source in (state.clauses[-1], *main_clauses[-1:]):
        if source.subject is None:
            continue
        subject = source.subject._replace(cost=0.0, findings=())
        for clause in parse_predicates(context, state.position, subject):
            yield clause._replace(
                start=state.position,
                cost=clause.cost + SECONDARY_COST * (state.connector == ","),
                role=source.role,
                connector=source.connector
                if source.role is not Role.MAIN
                else state.connector or "",
                shares_subject=True,
            )
