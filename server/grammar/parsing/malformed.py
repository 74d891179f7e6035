"""Learners' clause patterns that have no verb chain in the usual position."""

from collections.abc import Iterator

from grammar.conjugation import get_finite_forms
from grammar.inflection import MODALS
from grammar.lexicon import SECONDARY_COST, Tag
from grammar.parsing.clauses import parse_subjects
from grammar.parsing.context import Context
from grammar.parsing.predicates import parse_predicates
from grammar.parsing.syntax import MISTAKE_COST, Complement, Finding, NounPhrase, Phrase
from grammar.parsing.tails import parse_tails
from grammar.results import Rule
from grammar.tenses import Time
from grammar.time_expressions import Cue, find_time_expressions
from grammar.words.function_words import DETERMINERS, PERSONAL_PRONOUNS
from grammar.words.nouns import TITLES
from grammar.words.verb_classes import COMMON_VERBS, MOSTLY_STATIVE_VERBS


def parse_malformed_clauses(context: Context, start: int) -> Iterator[Phrase]:
    for subject in parse_subjects(context, start):
        yield from _parse_very_before_verb(context, subject)
        yield from _parse_missing_be(context, subject)


def _parse_very_before_verb(context: Context, subject: NounPhrase) -> Iterator[Phrase]:
    if context.words[subject.end] != "very":
        return
    finding = Finding(subject.end, subject.end + 1, Rule.VERY_BEFORE_VERB, "really")
    for clause in parse_predicates(context, subject.end + 1, subject):
        if clause.verb in MOSTLY_STATIVE_VERBS | {"enjoy", "miss"}:
            yield Phrase(clause.end, clause.cost + MISTAKE_COST, (*clause.findings, finding))


def _parse_missing_be(context: Context, subject: NounPhrase) -> Iterator[Phrase]:
    """Parse "She very happy" and "He a doctor"."""
    head, start = context.tokens[subject.head], subject.end
    is_pronoun = head.word in PERSONAL_PRONOUNS
    is_definite = context.words[subject.start] in DETERMINERS - {"a", "an"} or Tag.NAME in head.tags
    if (
        not (is_pronoun or is_definite)
        or subject.findings
        or subject.clauses
        or context.tokens[start].entry.is_mainly_verb
    ):
        return
    if (
        head.word in TITLES
        # In "Her play piano", "her" stands for "she".
        or (context.words[subject.start] in {"her", "his"} and head.word in COMMON_VERBS)
        or context.words[start] in {"am", "are", *MODALS}
        or Tag.NAME in context.tokens[start].tags
    ):
        return
    is_past = any(item.cue is Cue.FINISHED for item in find_time_expressions(context))
    verb = get_finite_forms("be", subject.person, Time.PAST if is_past else Time.PRESENT)[0]
    replacement = f"{verb} {context.tokens[start].text}"
    subject_text = context.get_text(subject.start, start)
    finding = Finding(start, start + 1, Rule.MISSING_BE, replacement, "", "be", subject_text)
    for tail in parse_tails(context, start + (context.words[start] == "not"), "be", None):
        is_nominal = is_pronoun and context.words[start] in {"a", "an", "my", "in", "at"}
        if not tail.findings and (tail.complement is Complement.ADJECTIVE or is_nominal):
            cost = subject.cost + tail.cost + MISTAKE_COST + 2 * SECONDARY_COST
            if tail.end > start:
                yield Phrase(tail.end, cost, (finding,))
