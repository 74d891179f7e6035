"""Checks a text, and corrects the mistakes that are certain."""

from collections.abc import Iterator

from grammar.analysis import describe_clauses
from grammar.edits import apply_edits, describe_mistake, select_disjoint
from grammar.lexicon import Tag
from grammar.parsing.context import Context
from grammar.parsing.predicates import AGREEMENT_RULES
from grammar.parsing.sentences import SKIPPED, parse_sentences
from grammar.parsing.syntax import Clause, Finding, Sentence
from grammar.results import Check, CheckResult, Mistake, Rule, Verdict
from grammar.rules.clause_links import check_sentence_links
from grammar.rules.timing import is_tense_doubtful, repair_tense
from grammar.rules.verb_forms import repair_verb_form
from grammar.verb_plans import render_plan
from grammar.words.function_words import OBJECT_CASE
from grammar.words.verb_classes import SUBJUNCTIVE_TRIGGERS

MAX_CORRECTION_COUNT = 3
# These rules hold however the rest of the sentence is analysed.
_CONTEXT_FREE_RULES = frozenset(
    {Rule.IRREGULAR_FORM, Rule.SPELLING, Rule.IRREGULAR_PLURAL, Rule.ARTICLE_SOUND}
)


def check_sentence(text: str) -> CheckResult:
    """Check `text`, which may hold several sentences.

    CORRECT requires a complete parse with no mistake and no doubt.
    """
    context = Context(text)
    sentences, findings = inspect_text(context)
    mistakes: list[Mistake] = []
    for _ in range(MAX_CORRECTION_COUNT):
        edits = select_disjoint(finding for finding in findings if finding.rule)
        if not edits:
            break
        mistakes += filter(None, (describe_mistake(context, edit) for edit in edits))
        context = Context(apply_edits(context, edits), step_count=context.step_count)
        sentences, findings = inspect_text(context)
    groups = describe_clauses(context, sentences)
    is_verified = bool(groups) and not findings
    if mistakes:
        return CheckResult(Verdict.INCORRECT, context.text, tuple(mistakes), (), groups, is_verified)
    if not is_verified:
        return CheckResult(Verdict.UNSURE, verb_groups=groups)
    checks = {
        Check.AGREEMENT: any(group.subject for group in groups),
        Check.VERB_FORM: True,
        Check.TIME_EXPRESSION: any(group.time_expression and group.tense for group in groups),
    }
    performed = tuple(check for check, is_performed in checks.items() if is_performed)
    return CheckResult(Verdict.CORRECT, checks=performed, verb_groups=groups)


def inspect_text(context: Context) -> tuple[list[Sentence], list[Finding]]:
    """Parse the text, and return its sentences with every mistake and doubt."""
    sentences = parse_sentences(context)
    return sentences, [item for sentence in sentences for item in _inspect_sentence(context, sentence)]


def _inspect_sentence(context: Context, sentence: Sentence) -> Iterator[Finding]:
    if not sentence.is_complete:
        yield Finding(sentence.start, sentence.end)
    for finding in (*sentence.findings, *check_sentence_links(context, sentence)):
        if sentence.is_complete or finding.rule in _CONTEXT_FREE_RULES:
            yield finding
    for clause in sentence.clauses:
        yield from _inspect_clause(context, sentence, clause)


def _inspect_clause(context: Context, sentence: Sentence, clause: Clause) -> Iterator[Finding]:
    repair = repair_verb_form(context, sentence, clause)
    if repair.rule in AGREEMENT_RULES and _is_past_subjunctive(context, sentence, clause):
        return
    is_reliable = _is_reliable(context, sentence, clause)
    if is_reliable and sentence.is_complete:
        tense_repair = repair_tense(context, sentence, clause, repair.plan)
        repair = tense_repair or repair
    if repair.rule and (is_reliable or repair.rule in _CONTEXT_FREE_RULES):
        yield render_plan(context, clause, repair.plan, repair.rule)._replace(trigger=repair.trigger)
    elif repair.rule or not is_reliable or is_tense_doubtful(context, sentence, clause, repair.plan):
        yield Finding(clause.chain.start, clause.chain.end)


def _is_past_subjunctive(context: Context, sentence: Sentence, clause: Clause) -> bool:
    earlier_words = set(context.words[sentence.start : clause.start])
    is_hypothetical = earlier_words & {"if", "wish", "wishes", "wished"}
    return clause.chain.verbs[0].word == "were" and bool(is_hypothetical)


def _is_reliable(context: Context, sentence: Sentence, clause: Clause) -> bool:
    """Return whether the clause's subject and verb were identified with certainty."""
    subject, chain = clause.subject, clause.chain
    if clause.connector == SKIPPED:
        return False
    if subject is None:
        return sentence.is_complete
    earlier = context.tokens[sentence.start : clause.start]
    if clause.fault in AGREEMENT_RULES and any(
        SUBJUNCTIVE_TRIGGERS & {token.word, *(verb.base for verb in token.verbs)} for token in earlier
    ):
        return False
    if clause.fault in {Rule.QUESTION_ORDER, Rule.MISSING_DO}:
        is_asked = context.words[sentence.end] == "?" or context.words[clause.start] != "when"
        is_exclaimed = context.words[sentence.end] == "!" or context.words[clause.start + 1] == "come"
        return sentence.is_complete and is_asked and not is_exclaimed and len(sentence.clauses) == 1
    # In "a hat and watch", the last word is as likely a noun as a second predicate.
    is_lone_word = clause.shares_subject and clause.end == chain.start + 1
    if is_lone_word and clause.fault and Tag.NOUN in context.tokens[chain.start].tags:
        return False
    has_pronoun_subject = subject.end == subject.start + 1 and context.words[subject.head] in OBJECT_CASE
    if has_pronoun_subject and not clause.shares_subject:
        return sentence.is_complete or clause.fault not in {Rule.MISSING_BE, Rule.MISSING_HAVE}
    has_doubtful_subject = any(finding.rule is None for finding in subject.findings)
    return sentence.is_complete and not (has_doubtful_subject and len(chain.verbs) == 1)
