"""Subjects, and the clause types that they appear in."""

from collections.abc import Iterator

from grammar.lexicon import SECONDARY_COST, Slot, Tag
from grammar.parsing.chains import (
    AUXILIARIES,
    FINITE_SLOTS,
    extend_chain,
    list_chain_verbs,
    parse_chains,
)
from grammar.parsing.context import Context, keep_cheapest, memoize
from grammar.parsing.modifiers import parse_prepositional_phrases
from grammar.parsing.noun_phrases import parse_nominals, parse_noun_phrases
from grammar.parsing.noun_rules import check_subject
from grammar.parsing.predicates import EXISTENTIAL_SUBJECTS, build_clauses, parse_predicates
from grammar.parsing.syntax import (
    DOUBT_COST,
    IMPLAUSIBLE_COST,
    PREFERENCE_COST,
    Chain,
    Clause,
    Finding,
    NounPhrase,
    Role,
)
from grammar.parsing.tails import parse_tails
from grammar.results import Rule
from grammar.tenses import Person
from grammar.words.function_words import (
    NOUN_POSTMODIFIERS,
    PERSONAL_PRONOUNS,
    PREPOSITIONS,
    RELATIVE_PRONOUNS,
    SUBJECT_CASE,
    WH_WORDS,
)
from grammar.words.nouns import MASS_NOUNS
from grammar.words.time_words import DEICTIC_DAYS
from grammar.words.verb_classes import TRANSFER_VERBS


def keep_cheapest_clauses(clauses: Iterator[Clause]) -> list[Clause]:
    return keep_cheapest(clauses, lambda clause: clause.end)


@memoize
def parse_statements(context: Context, start: int, *, has_gap: bool = False) -> list[Clause]:
    return keep_cheapest_clauses(
        clause
        for subject in parse_subjects(context, start)
        for clause in parse_predicates(context, subject.end, subject, has_gap=has_gap)
    )


@memoize
def parse_inversions(context: Context, start: int, *, has_gap: bool = False) -> list[Clause]:
    """Parse an auxiliary followed by its subject."""
    if not context.tokens[start].verbs:
        return []
    negation = start + 1 if context.words[start + 1] == "not" else None
    cost = 2 * SECONDARY_COST if context.find_terminator(start) == "." else 0.0
    return keep_cheapest_clauses(
        clause
        for verb in list_chain_verbs(context, start)
        if verb.base in AUXILIARIES and verb.reading.slots & FINITE_SLOTS and verb.word != "be"
        for subject in parse_subjects(context, (negation or start) + 1)
        for chain in extend_chain(context, Chain(start, subject.end, (verb,), cost, negation))
        for clause in build_clauses(context, subject, chain, has_gap=has_gap, is_inverted=True)
    )


def parse_imperatives(context: Context, start: int) -> Iterator[Clause]:
    for chain in parse_chains(context, start):
        first = chain.verbs[0]
        is_prohibition = first.base == "do" and chain.negation is not None
        if not first.has_slot(Slot.BASE) or not (len(chain.verbs) == 1 or is_prohibition):
            continue
        for clause in build_clauses(context, None, chain):
            cost = clause.cost + SECONDARY_COST + 2 * first.reading.cost
            if _is_unlikely_imperative(context, clause):
                findings = (*clause.findings, Finding(start, chain.end))
                yield clause._replace(cost=cost + IMPLAUSIBLE_COST, findings=findings)
            else:
                yield clause._replace(cost=cost)


def _is_unlikely_imperative(context: Context, clause: Clause) -> bool:
    first = clause.chain.verbs[0]
    tags = context.tokens[first.position].tags
    is_noun = Tag.NAME in tags or first.word in MASS_NOUNS or clause.end == clause.chain.end
    is_question = context.find_terminator(clause.start) == "?" and "," not in context.words
    return is_question or tags.get(Tag.NAME) == 0 or (first.reading.cost > 0 and is_noun)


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


def parse_relative_clauses(context: Context, antecedent: NounPhrase) -> Iterator[Clause]:
    start, word = antecedent.end, context.words[antecedent.end]
    clauses: list[Clause] = []
    if word in RELATIVE_PRONOUNS:
        pronoun = antecedent._replace(start=start, end=start + 1, cost=0.0, findings=(), clauses=())
        clauses += parse_predicates(context, start + 1, pronoun)
    if word in RELATIVE_PRONOUNS or word in {"where", "whom"}:
        clauses += parse_statements(context, start + 1, has_gap=True)
    elif word in PERSONAL_PRONOUNS and word != "it":
        for clause in parse_statements(context, start, has_gap=True):
            is_gapped = clause.tail.first_object is None or clause.verb in TRANSFER_VERBS
            doubts = () if is_gapped else (Finding(start, clause.end),)
            cost = clause.cost + 2 * SECONDARY_COST + DOUBT_COST * len(doubts)
            clauses.append(clause._replace(cost=cost, findings=clause.findings + doubts))
    for clause in clauses:
        yield clause._replace(role=Role.RELATIVE, cost=clause.cost + PREFERENCE_COST)


@memoize
def parse_subjects(context: Context, start: int) -> list[NounPhrase]:
    if context.words[start] in EXISTENTIAL_SUBJECTS:
        return [NounPhrase(start, start + 1, start, Person.HE)]
    subjects = list(_parse_gerund_subjects(context, start))
    for unchecked in parse_noun_phrases(context, start):
        phrase = check_subject(context, unchecked)
        subjects.append(phrase)
        subjects += _parse_coordinated_subjects(context, phrase)
        is_pronoun = context.words[phrase.head] in {*PERSONAL_PRONOUNS, *SUBJECT_CASE}
        if not is_pronoun and context.words[phrase.head] not in DEICTIC_DAYS:
            subjects += _parse_modified_subjects(context, phrase)
    return keep_cheapest(subjects, lambda subject: (subject.end, subject.person))


def _parse_gerund_subjects(context: Context, start: int) -> Iterator[NounPhrase]:
    for verb in list_chain_verbs(context, start):
        if verb.has_slot(Slot.PRESENT_PARTICIPLE) and not verb.reading.is_misspelt:
            for tail in parse_tails(context, start + 1, verb.base, Slot.PRESENT_PARTICIPLE):
                cost = tail.cost + SECONDARY_COST
                is_list = "and" in context.words[start : tail.end]
                yield NounPhrase(start, tail.end, start, Person.HE, cost, tail.findings, is_list)


def _parse_coordinated_subjects(context: Context, first: NounPhrase) -> Iterator[NounPhrase]:
    conjunction = context.words[first.end]
    if conjunction not in {"and", "or", ","} or context.words[first.head] in DEICTIC_DAYS:
        return
    for rest in parse_subjects(context, first.end + 1):
        rest_words = context.words[rest.start : rest.end]
        if rest_words[0] in EXISTENTIAL_SUBJECTS or (
            conjunction == "," and "and" not in rest_words
        ):
            continue
        # The fix for "Me and Tom" also reorders the words, so it is only doubted.
        findings = tuple(
            Finding(finding.start, finding.end) if finding.rule is Rule.SUBJECT_PRONOUN else finding
            for finding in first.findings + rest.findings
        )
        head = context.tokens[first.head]
        is_dish = first.head == first.start and head.word in MASS_NOUNS
        if head.word == "i":
            findings += (Finding(first.start, rest.end),)
        has_speaker = "i" in (head.word, rest_words[-1])
        yield first._replace(
            end=rest.end,
            person=Person.WE if has_speaker else Person.THEY,
            cost=first.cost + rest.cost + PREFERENCE_COST + SECONDARY_COST * (conjunction == ","),
            findings=findings,
            is_number_neutral=conjunction == "or" or is_dish or Tag.NUMBER in head.tags,
            clauses=rest.clauses,
        )


def _parse_modified_subjects(context: Context, phrase: NounPhrase) -> Iterator[NounPhrase]:
    pending = [phrase]
    for current in pending:
        for modifier in parse_prepositional_phrases(context, current.end):
            cost = current.cost + modifier.cost + 2 * PREFERENCE_COST
            findings = current.findings + modifier.findings
            pending.append(current._replace(end=modifier.end, cost=cost, findings=findings))
    yield from pending[1:]
    for end in range(phrase.end + 1, phrase.end + 4):
        if tuple(context.words[phrase.end : end]) in NOUN_POSTMODIFIERS:
            yield phrase._replace(end=end, cost=phrase.cost + SECONDARY_COST)
    if context.words[phrase.end] == ",":
        yield from _parse_appositives(context, phrase)
    for clause in parse_relative_clauses(context, phrase):
        cost, findings = phrase.cost + clause.cost, phrase.findings + clause.findings
        yield phrase._replace(end=clause.end, cost=cost, findings=findings, clauses=(clause,))
    if context.tokens[phrase.end].word.endswith("ing"):
        for gerund in _parse_gerund_subjects(context, phrase.end):
            cost, findings = phrase.cost + gerund.cost + 1, phrase.findings + gerund.findings
            yield phrase._replace(end=gerund.end, cost=cost, findings=findings)


def _parse_appositives(context: Context, phrase: NounPhrase) -> Iterator[NounPhrase]:
    """Parse "Ben, my cousin," and "Ben, who lives nearby,"."""
    start = phrase.end + 1
    modifiers: list[NounPhrase | Clause] = [*parse_noun_phrases(context, start)]
    if context.words[start] in RELATIVE_PRONOUNS:
        modifiers += parse_relative_clauses(context, phrase._replace(end=start))
    for modifier in modifiers:
        if context.words[modifier.end] == ",":
            yield phrase._replace(
                end=modifier.end + 1,
                cost=phrase.cost + modifier.cost + SECONDARY_COST,
                findings=phrase.findings + modifier.findings,
                clauses=(modifier,) if isinstance(modifier, Clause) else (),
            )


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
            if context.tokens[phrase.head].tags.get(Tag.NAME) == 0:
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
