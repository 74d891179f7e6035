"""Direct and embedded questions that begin with a wh-word."""

from collections.abc import Iterator

from grammar.lexicon import SECONDARY_COST, Tag
from grammar.parsing.clauses import parse_inversions, parse_statements
from grammar.parsing.context import Context
from grammar.parsing.modifiers import parse_prepositional_phrases
from grammar.parsing.noun_phrases import parse_nominals
from grammar.parsing.predicates import parse_predicates
from grammar.parsing.syntax import (
    DOUBT_COST,
    PREFERENCE_COST,
    Clause,
    Finding,
    NounPhrase,
)
from grammar.results import Rule
from grammar.tenses import Person
from grammar.words.function_words import (
    PREPOSITIONS,
    WH_WORDS,
)


def parse_wh_clauses(context: Context, start: int, *, is_embedded: bool) -> Iterator[Clause]:
    """Parse a direct question or, when `is_embedded`, a clause such as "where he lives"."""
    for phrase in _parse_wh_phrases(context, start):
        clauses = []
        if context.words[start] not in {"where", "when", "why"}:
            for clause in parse_predicates(context, phrase.end, phrase):
                clauses.append(clause._replace(cost=clause.cost + PREFERENCE_COST))
        has_gap = context.words[start] not in {"when", "why"}
        for clause in parse_inversions(context, phrase.end, has_gap=has_gap):
            doubts = (Finding(start, clause.end),) if is_embedded else ()
            clauses.append(_prepend_phrase(phrase, clause, doubts))
        for clause in parse_statements(context, phrase.end, has_gap=has_gap):
            if not is_embedded:
                has_operator = len(clause.chain.verbs) > 1 or clause.verb == "be"
                fault = Rule.QUESTION_ORDER if has_operator else Rule.MISSING_DO
                cost = clause.cost + DOUBT_COST + (0 if clause.fault else 2 * SECONDARY_COST)
                is_missing_be = clause.fault is Rule.MISSING_BE
                clause = clause._replace(fault=clause.fault if is_missing_be else fault, cost=cost)
            clauses.append(_prepend_phrase(phrase, clause, ()))
        for clause in clauses:
            yield clause._replace(start=start, is_wh_question=not is_embedded)


def _parse_wh_phrases(context: Context, start: int) -> Iterator[NounPhrase]:
    if context.words[start] in PREPOSITIONS and context.words[start + 1] in WH_WORDS - {"when"}:
        start += 1
    word, following = context.words[start], context.tokens[start + 1]
    if word not in WH_WORDS:
        return
    is_followed_by_be = any(reading.base in {"be", "have"} for reading in following.verbs)
    end = start + 1 + (following.word == "else")
    yield NounPhrase(start, end, start, Person.HE, is_number_neutral=is_followed_by_be)
    is_quantity = word == "how" and following.word in {"many", "much"}
    if word == "how" and (is_quantity or following.word == "often" or following.tags):
        is_degree = not following.tags or following.tags.keys() & {Tag.ADJECTIVE, Tag.ADVERB}
        if is_degree:
            yield NounPhrase(start, start + 2, start, Person.THEY, is_number_neutral=True)
    if is_quantity or word in {"what", "which", "whose"}:
        for phrase in parse_nominals(context, start, start + 1 + is_quantity):
            if word != "whose" and context.tokens[phrase.head].tags.get(Tag.NAME) == 0:
                continue
            yield phrase
            for modifier in parse_prepositional_phrases(context, phrase.end):
                if context.words[phrase.end] == "of":
                    yield phrase._replace(end=modifier.end)


def _prepend_phrase(phrase: NounPhrase, clause: Clause, doubts: tuple[Finding, ...]) -> Clause:
    return clause._replace(
        cost=clause.cost + phrase.cost + DOUBT_COST * len(doubts),
        findings=phrase.findings + clause.findings + doubts,
    )
