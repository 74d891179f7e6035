"""Checks a text, and corrects the mistakes that are certain."""

from collections.abc import Iterator

from grammar.analysis import describe_clauses
from grammar.edits import apply_edits, describe_mistake, select_disjoint
from grammar.parsing.context import Context
from grammar.parsing.faults import AGREEMENT_RULES
from grammar.parsing.sentences import parse_sentences
from grammar.parsing.syntax import Finding, Sentence
from grammar.results import Check, CheckResult, Mistake, Rule, Verdict
from grammar.rules.question_tags import check_question_tag
from grammar.rules.reliability import is_past_subjunctive, is_reliable
from grammar.rules.scopes import Scope
from grammar.rules.sentence_mistakes import find_sentence_mistakes
from grammar.rules.tense_doubts import has_doubtful_tense
from grammar.rules.tense_mistakes import repair_tense
from grammar.rules.verb_forms import repair_verb_form
from grammar.rules.word_mistakes import find_word_mistakes
from grammar.rules.wording_doubts import has_doubtful_wording
from grammar.verb_plans import render_plan

MAX_CORRECTION_COUNT = 3
# These rules hold however the rest of the sentence is analysed.
_CONTEXT_FREE_RULES = frozenset(
    {
        Rule.IRREGULAR_FORM,
        Rule.SPELLING,
        Rule.IRREGULAR_PLURAL,
        Rule.ARTICLE_SOUND,
        Rule.EXTRA_PREPOSITION,
        Rule.DOUBLE_COMPARATIVE,
    }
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
        return CheckResult(
            Verdict.INCORRECT, context.text, tuple(mistakes), (), groups, is_verified
        )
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
    findings = [item for sentence in sentences for item in _inspect_sentence(context, sentence)]
    return sentences, findings


def _inspect_sentence(context: Context, sentence: Sentence) -> Iterator[Finding]:
    if not sentence.is_complete:
        yield Finding(sentence.start, sentence.end)
    scopes = [Scope(context, sentence, clause) for clause in sentence.clauses]
    # Of two overlapping findings the earlier is applied, so those with more context come first.
    for finding in (
        *find_sentence_mistakes(context, sentence),
        *(finding for scope in scopes for finding in find_word_mistakes(scope)),
        *(check_question_tag(scopes[-1]) if sentence.tag and scopes else ()),
        *sentence.findings,
    ):
        if sentence.is_complete or finding.rule in _CONTEXT_FREE_RULES:
            yield finding
    for scope in scopes:
        yield from _inspect_clause(scope)


def _inspect_clause(scope: Scope) -> Iterator[Finding]:
    repair = repair_verb_form(scope)
    if repair.rule in AGREEMENT_RULES and is_past_subjunctive(scope):
        return
    is_trusted = is_reliable(scope)
    if is_trusted and scope.sentence.is_complete:
        repair = repair_tense(scope, repair.plan) or repair
    if repair.rule and (is_trusted or repair.rule in _CONTEXT_FREE_RULES):
        edit = render_plan(scope.context, scope.clause, repair.plan)
        yield edit._replace(rule=repair.rule, trigger=repair.trigger)
    elif repair.rule or not is_trusted or has_doubtful_wording(scope) or has_doubtful_tense(scope):
        yield Finding(scope.clause.chain.start, scope.clause.chain.end)
