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
from grammar.parsing.modifiers import parse_adverbials, parse_prepositional_phrases
from grammar.parsing.noun_phrases import parse_noun_phrases
from grammar.parsing.noun_rules import add_finding, check_subject
from grammar.parsing.predicates import EXISTENTIAL_SUBJECTS, build_clauses, parse_predicates
from grammar.parsing.syntax import (
    DOUBT_COST,
    IMPLAUSIBLE_COST,
    PREFERENCE_COST,
    Chain,
    Clause,
    Finding,
    NounPhrase,
    Phrase,
    Role,
)
from grammar.parsing.tails import parse_tails
from grammar.results import Rule
from grammar.tenses import Person
from grammar.words.function_words import (
    DETERMINERS,
    NOUN_POSTMODIFIERS,
    PERSONAL_PRONOUNS,
    PREPOSITIONS,
    RELATIVE_PRONOUNS,
    SUBJECT_CASE,
)
from grammar.words.nouns import MASS_NOUNS
from grammar.words.time_words import DEICTIC_DAYS
from grammar.words.verb_classes import STATIVE_VERBS, TRANSFER_VERBS

MAX_PARENTHETICAL_LENGTH = 10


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
    is_state = first.base in STATIVE_VERBS - {"believe"}
    return (
        is_question or is_state or tags.get(Tag.NAME) == 0 or (first.reading.cost > 0 and is_noun)
    )


def parse_relative_clauses(context: Context, antecedent: NounPhrase) -> Iterator[Clause]:
    start, word = antecedent.end, context.words[antecedent.end]
    clauses: list[Clause] = []
    if word in RELATIVE_PRONOUNS:
        pronoun = antecedent._replace(start=start, end=start + 1, cost=0.0, findings=(), clauses=())
        clauses += parse_predicates(context, start + 1, pronoun)
    if word in RELATIVE_PRONOUNS or word in {"where", "whom"}:
        clauses += parse_statements(context, start + 1, has_gap=True)
    elif word in PERSONAL_PRONOUNS and word != "it" and not _is_name(context, antecedent):
        for clause in parse_statements(context, start, has_gap=True):
            is_gapped = clause.tail.first_object is None or clause.verb in TRANSFER_VERBS
            doubts = () if is_gapped else (Finding(start, clause.end),)
            cost = clause.cost + 2 * SECONDARY_COST + DOUBT_COST * len(doubts)
            clauses.append(clause._replace(cost=cost, findings=clause.findings + doubts))
    for clause in clauses:
        yield clause._replace(role=Role.RELATIVE, cost=clause.cost + PREFERENCE_COST)


def _is_name(context: Context, phrase: NounPhrase) -> bool:
    has_determiner = context.words[phrase.head - 1] in DETERMINERS
    return Tag.NAME in context.tokens[phrase.head].tags and not has_determiner


@memoize
def parse_subjects(context: Context, start: int) -> list[NounPhrase]:
    if context.words[start] in EXISTENTIAL_SUBJECTS:
        return [NounPhrase(start, start + 1, start, Person.HE)]
    subjects = list(_parse_gerund_subjects(context, start))
    for unchecked in parse_noun_phrases(context, start):
        phrase = check_subject(context, unchecked)
        head_word = context.words[phrase.head]
        is_pronoun = head_word in PERSONAL_PRONOUNS or head_word in SUBJECT_CASE
        is_modifiable = not is_pronoun and head_word not in DEICTIC_DAYS
        extended = _attach_prepositional_phrases(context, phrase) if is_modifiable else []
        for first in (phrase, *extended):
            subjects += (first, *_parse_coordinated_subjects(context, first))
        if is_modifiable:
            subjects += _parse_modified_subjects(context, phrase)
        if context.words[phrase.end] == ",":
            subjects += _parse_parentheticals(context, phrase)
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
        # In "the price of apples and pears", the conjunction may be inside the modifier.
        is_modified = not PREPOSITIONS.isdisjoint(context.words[first.head : first.end])
        is_singular_choice = conjunction == "or" and first.person is rest.person is Person.HE
        is_number_neutral = (
            (conjunction == "or" and not is_singular_choice)
            or is_dish
            or is_modified
            or Tag.NUMBER in head.tags
        )
        plural = Person.WE if "i" in (head.word, rest_words[-1]) else Person.THEY
        yield first._replace(
            end=rest.end,
            person=Person.HE if is_singular_choice else plural,
            cost=first.cost + rest.cost + PREFERENCE_COST + SECONDARY_COST * (conjunction == ","),
            findings=findings,
            is_number_neutral=is_number_neutral,
            clauses=rest.clauses,
        )


def _attach_prepositional_phrases(context: Context, phrase: NounPhrase) -> list[NounPhrase]:
    if context.words[phrase.end] == "of":
        # parse_noun_phrases attaches "of", because it can decide the number: "a lot of cats".
        return []
    extended = [phrase]
    for current in extended:
        for modifier in parse_prepositional_phrases(context, current.end):
            cost = current.cost + modifier.cost + 2 * PREFERENCE_COST
            findings = current.findings + modifier.findings
            extended.append(current._replace(end=modifier.end, cost=cost, findings=findings))
    return extended[1:]


def _parse_modified_subjects(context: Context, phrase: NounPhrase) -> Iterator[NounPhrase]:
    for end in range(phrase.end + 1, phrase.end + 4):
        if tuple(context.words[phrase.end : end]) in NOUN_POSTMODIFIERS:
            yield phrase._replace(end=end, cost=phrase.cost + SECONDARY_COST)
    for clause in parse_relative_clauses(context, phrase):
        cost, findings = phrase.cost + clause.cost, phrase.findings + clause.findings
        yield phrase._replace(end=clause.end, cost=cost, findings=findings, clauses=(clause,))
    for gerund in _parse_gerund_subjects(context, phrase.end):
        cost = phrase.cost + gerund.cost + SECONDARY_COST
        yield phrase._replace(end=gerund.end, cost=cost, findings=phrase.findings + gerund.findings)
    if any(Slot.PAST_PARTICIPLE in verb.slots for verb in context.tokens[phrase.end].verbs):
        # "The toys made in Japan" is right, but "The boy played in the park" lacks "who".
        for modifier in parse_prepositional_phrases(context, phrase.end + 1):
            doubted = add_finding(phrase, Finding(phrase.end, modifier.end), IMPLAUSIBLE_COST)
            yield doubted._replace(end=modifier.end, cost=doubted.cost + modifier.cost)


def _parse_parentheticals(context: Context, phrase: NounPhrase) -> Iterator[NounPhrase]:
    """Parse "Ben, my cousin," and "Ben, who lives nearby,", and doubt any other insertion."""
    start = phrase.end + 1
    modifiers: list[NounPhrase | Phrase | Clause] = [*parse_adverbials(context, start)]
    if context.words[phrase.head] not in PERSONAL_PRONOUNS:
        modifiers += parse_noun_phrases(context, start)
    if context.words[start] in RELATIVE_PRONOUNS:
        modifiers += parse_relative_clauses(context, phrase._replace(end=start))
    if "," in context.words[start : start + MAX_PARENTHETICAL_LENGTH]:
        end = context.words.index(",", start)
        modifiers.append(Phrase(end, IMPLAUSIBLE_COST, (Finding(start, end),)))
    for modifier in modifiers:
        if context.words[modifier.end] == ",":
            yield phrase._replace(
                end=modifier.end + 1,
                cost=phrase.cost + modifier.cost + SECONDARY_COST,
                findings=phrase.findings + modifier.findings,
                clauses=(modifier,) if isinstance(modifier, Clause) else (),
            )
