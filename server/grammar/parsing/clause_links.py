"""The clauses that can come next, given the connector and the clauses so far."""

from collections.abc import Iterator

from grammar.lexicon import SECONDARY_COST, Tag
from grammar.parsing.clauses import (
    parse_imperatives,
    parse_inversions,
    parse_relative_clauses,
    parse_statements,
)
from grammar.parsing.context import Context
from grammar.parsing.predicates import parse_predicates
from grammar.parsing.syntax import (
    DOUBT_COST,
    IMPLAUSIBLE_COST,
    PREFERENCE_COST,
    SKIPPED,
    Clause,
    Finding,
    NounPhrase,
    Role,
)
from grammar.parsing.wh_clauses import parse_wh_clauses
from grammar.tenses import Person
from grammar.words.function_words import SINGULAR_PRONOUNS, SUBORDINATORS
from grammar.words.nouns import COLLECTIVE_NOUNS, INVARIANT_NOUNS
from grammar.words.verb_classes import REPORTING_ADJECTIVES, REPORTING_VERBS

_COMPLEMENTIZERS = frozenset({"that", "whether"})
_SUBORDINATING_CONNECTORS = SUBORDINATORS | _COMPLEMENTIZERS | {"by the time"}


def parse_next_clauses(
    context: Context, start: int, connector: str | None, earlier: tuple[Clause, ...]
) -> Iterator[Clause]:
    """Parse the clauses at `start`. `connector` is None directly after another clause."""
    if connector and connector in _SUBORDINATING_CONNECTORS:
        yield from _parse_subordinate_clauses(context, start, connector, earlier)
        return
    if earlier and connector in {None, ","}:
        yield from _parse_complement_clauses(context, start, earlier[-1])
        yield from _parse_trailing_relatives(context, earlier[-1], start)
    if earlier and connector and connector in {"and", "but", "or", ","}:
        yield from _parse_shared_predicates(context, start, connector, earlier)
    yield from _parse_independent_clauses(context, start, connector, earlier)


def _parse_subordinate_clauses(
    context: Context, start: int, connector: str, earlier: tuple[Clause, ...]
) -> Iterator[Clause]:
    is_complement = connector in _COMPLEMENTIZERS
    if earlier and connector in {"if", "when", "where"} and _takes_clause(context, earlier[-1]):
        tail = earlier[-1].tail
        has_object = tail.first_object is not None or earlier[-1].is_wh_question
        is_complement = not has_object or tail.verb in {"ask", "tell"}
    role = Role.COMPLEMENT if is_complement else Role.ADVERBIAL
    for clause in parse_statements(context, start, has_gap=connector in {"than", "as", "where"}):
        yield clause._replace(role=role, connector=connector)


def _parse_independent_clauses(
    context: Context, start: int, connector: str | None, earlier: tuple[Clause, ...]
) -> Iterator[Clause]:
    has_main_clause = any(clause.role is Role.MAIN for clause in earlier)
    is_run_on = connector is None and (has_main_clause or not earlier)
    # In "He sits and eat", "eat" shares the subject rather than being an imperative.
    is_coordinated = connector in {"and", "but", "or"} and context.words[start - 2] != ","
    continues_statement = (
        is_coordinated and has_main_clause and all(item.subject for item in earlier)
    )
    for clause in (
        *parse_statements(context, start),
        *parse_inversions(context, start),
        *parse_wh_clauses(context, start, is_embedded=False),
        *parse_imperatives(context, start),
    ):
        is_spliced_question = has_main_clause and connector == "," and clause.is_inverted
        if is_run_on or is_spliced_question or (continues_statement and clause.subject is None):
            cost = clause.cost + IMPLAUSIBLE_COST + (0 if clause.subject else DOUBT_COST)
            findings = (*clause.findings, Finding(start, clause.end))
            yield clause._replace(cost=cost, findings=findings, connector=SKIPPED)
        elif earlier and not has_main_clause and connector in {"and", "or"}:
            yield clause._replace(role=earlier[-1].role, connector=earlier[-1].connector)
        else:
            yield clause._replace(connector=connector or "")


def _takes_clause(context: Context, clause: Clause) -> bool:
    is_reporting = clause.tail.verb in REPORTING_VERBS and clause.tail.object_count < 2
    return is_reporting or context.words[clause.end - 1] in REPORTING_ADJECTIVES


def _parse_complement_clauses(context: Context, start: int, previous: Clause) -> Iterator[Clause]:
    is_reported = _takes_clause(context, previous)
    clauses = list(parse_statements(context, start)) if is_reported else []
    if context.words[start] != "when":
        clauses += parse_wh_clauses(context, start, is_embedded=True)
    for clause in clauses:
        cost = clause.cost + (PREFERENCE_COST if is_reported else 2 * SECONDARY_COST)
        yield clause._replace(role=Role.COMPLEMENT, cost=cost)


def _parse_trailing_relatives(context: Context, previous: Clause, start: int) -> Iterator[Clause]:
    head = previous.end - 1
    token = context.tokens[head]
    is_noun = token.tags.keys() & {Tag.NOUN, Tag.PLURAL, Tag.NAME}
    if is_noun or token.word in SINGULAR_PRONOUNS:
        person = Person.THEY if Tag.PLURAL in token.tags else Person.HE
        # After a preposition or in a list, the antecedent may be an earlier noun.
        direct_object = previous.tail.first_object
        is_certain = direct_object is not None and direct_object.head == head
        is_certain = is_certain and token.word not in COLLECTIVE_NOUNS | INVARIANT_NOUNS
        antecedent = NounPhrase(head, start, head, person, is_number_neutral=not is_certain)
        yield from parse_relative_clauses(context, antecedent)


def _parse_shared_predicates(
    context: Context, start: int, connector: str, earlier: tuple[Clause, ...]
) -> Iterator[Clause]:
    """Parse the second predicate of "She sings and dances"."""
    main_clauses = [clause for clause in earlier[:-1] if clause.role is Role.MAIN]
    for source in (earlier[-1], *main_clauses[-1:]):
        if source.subject is None:
            continue
        subject = source.subject._replace(cost=0.0, findings=())
        for clause in parse_predicates(context, start, subject):
            yield clause._replace(
                start=start,
                cost=clause.cost + (SECONDARY_COST if connector == "," else 0),
                role=source.role,
                connector=connector if source.role is Role.MAIN else source.connector,
                shares_subject=True,
            )
