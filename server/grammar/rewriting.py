"""Rewrites a sentence in another form or tense."""

from collections.abc import Iterator
from dataclasses import replace

from grammar.analysis import describe_clause
from grammar.checking import check_sentence
from grammar.edits import apply_edits
from grammar.inflection import inflect_verb
from grammar.lexicon import Slot, Tag
from grammar.parsing.context import MAX_STEP_COUNT, Context
from grammar.parsing.sentences import parse_sentences
from grammar.parsing.syntax import Clause, Finding, Role
from grammar.results import Rewrite, Verdict
from grammar.rules.scopes import Scope, list_scopes
from grammar.tenses import Form, Tense, Time
from grammar.time_expressions import Cue, TimeExpression
from grammar.verb_plans import VerbPlan, render_plan
from grammar.words.function_words import NEGATIVE_WORDS, NON_ASSERTIVE_WORDS
from grammar.words.verb_classes import MOSTLY_STATIVE_VERBS

MAX_CLAUSE_COUNT = 4
# A rewrite parses its sentence three times.
MAX_REWRITE_STEP_COUNT = MAX_STEP_COUNT // 3
_PAST_MODALS = {"can": "could"}


def rewrite_sentence(
    text: str, *, form: Form | None = None, tense: Tense | None = None
) -> Rewrite | None:
    """Rewrite one sentence, after correcting it. Return None when no safe rewrite is known."""
    check = check_sentence(text)
    is_unrepaired = check.verdict is Verdict.INCORRECT and not check.is_correction_verified
    if is_unrepaired or not 1 <= len(check.verb_groups) <= MAX_CLAUSE_COUNT:
        return None
    context = Context(check.corrected or text)
    sentences = parse_sentences(context)
    is_complete = all(sentence.is_complete for sentence in sentences)
    if not is_complete or context.step_count > MAX_REWRITE_STEP_COUNT:
        return None
    if sum(bool(sentence.clauses) for sentence in sentences) != 1:
        return None
    scopes = list_scopes(context, sentences)
    if any(_ends_in_noun_or_verb(scope) for scope in scopes):
        return None
    plans = _plan_clauses(scopes, form, tense)
    if plans is None:
        return None
    edits = [render_plan(context, scope.clause, plan) for scope, plan in plans]
    removed = [
        expression
        for scope, plan in (plans if tense else ())
        for expression in scope.cues.values()
        if _conflicts_with(expression, plan.tense)
    ]
    edits += (_remove_expression(context, expression) for expression in removed)
    if form:
        edits += _adjust_polarity(context, scopes[0].clause, form)
    source = describe_clause(scopes[0])
    rewritten = _punctuate(apply_edits(context, edits), form or source.form)
    result = check_sentence(rewritten)
    if result.verdict is Verdict.INCORRECT or not result.verb_groups:
        return None
    removed_text = ", ".join(dict.fromkeys(expression.text for expression in removed))
    return Rewrite(rewritten, source, result.verb_groups[0], removed_text, check.mistakes)


def _ends_in_noun_or_verb(scope: Scope) -> bool:
    """Recognise "She likes toys and drinks", which only its meaning can disambiguate."""
    conjunction, last = (scope.context.tokens[scope.clause.end - offset] for offset in (2, 1))
    is_third_person = any(Slot.THIRD_PERSON in reading.slots for reading in last.verbs)
    is_common_verb = last.entry.is_mainly_verb or any(
        inflect_verb(reading.base).is_irregular for reading in last.verbs
    )
    has_object = scope.clause.shares_subject or scope.clause.tail.first_object is not None
    is_ambiguous = is_third_person and is_common_verb and Tag.PLURAL in last.tags
    return conjunction.word == "and" and has_object and is_ambiguous


def _plan_clauses(
    scopes: list[Scope], form: Form | None, tense: Tense | None
) -> list[tuple[Scope, VerbPlan]] | None:
    """Return the new plan for the main clause, `scopes[0]`, and each other clause that changes."""
    plans = []
    for scope in scopes:
        clause, is_first = scope.clause, scope is scopes[0]
        plan = _change_tense(clause, scope.plan, tense) if tense else scope.plan
        if plan and form and clause.role is Role.MAIN:
            plan = _change_form(scope.context, clause, plan, form) if is_first else None
        if plan is None:
            return None
        if is_first or plan != scope.plan:
            plans.append((scope, plan))
    return plans


def _change_tense(clause: Clause, plan: VerbPlan, tense: Tense) -> VerbPlan | None:
    if clause.subject is None:
        return None
    if plan.modal:
        is_known = tense is Tense.PAST_SIMPLE and plan.modal in _PAST_MODALS
        return replace(plan, modal=_PAST_MODALS[plan.modal]) if is_known else None
    if clause.role is Role.MAIN:
        is_awkward = tense.is_continuous and (plan.verb in MOSTLY_STATIVE_VERBS or plan.is_passive)
        return None if is_awkward else plan.with_tense(tense)
    if tense.is_perfect or tense.is_continuous:
        return None
    # A dependent clause follows its main clause into the past, but stays present for the future.
    if plan.time is Time.FUTURE:
        return replace(plan, modal="would") if tense.time is Time.PAST else plan
    return replace(plan, time=Time.PAST if tense.time is Time.PAST else Time.PRESENT)


def _change_form(context: Context, clause: Clause, plan: VerbPlan, form: Form) -> VerbPlan | None:
    words = set(context.words[clause.start : clause.end])
    if clause.is_wh_question:
        return plan if form is Form.QUESTION else None
    if clause.subject is None and form is not Form.NEGATIVE:
        return None
    has_negative_word = bool(words & NEGATIVE_WORDS)
    if form is Form.NEGATIVE and (has_negative_word or words & {"let", "already", "just"}):
        return None
    if "used" in words or (form is Form.STATEMENT and words & {"ever", "yet"}):
        return None
    is_negative = form is Form.NEGATIVE
    return replace(plan, is_negative=is_negative, is_inverted=form is Form.QUESTION)


def _conflicts_with(expression: TimeExpression, tense: Tense) -> bool:
    is_present_perfect = tense.time is Time.PRESENT and tense.is_perfect
    is_allowed = {
        Cue.FINISHED: tense.time is Time.PAST and not tense.is_perfect,
        Cue.FUTURE: tense.time is Time.FUTURE or tense is Tense.PRESENT_CONTINUOUS,
        Cue.NOW: tense is Tense.PRESENT_CONTINUOUS,
        Cue.THIS_MOMENT: tense is Tense.PRESENT_CONTINUOUS,
        Cue.HABIT: not tense.is_continuous or tense.is_perfect,
        Cue.SINCE: is_present_perfect or (tense.is_perfect and tense.time is Time.PAST),
        Cue.DURATION: tense.is_perfect or tense.time is not Time.PRESENT,
        Cue.DEADLINE: not is_present_perfect,
    }
    is_medial = expression.cue is Cue.HABIT and expression.end == expression.start + 1
    return not is_medial and not is_allowed.get(expression.cue, True)


def _remove_expression(context: Context, expression: TimeExpression) -> Finding:
    start, end = expression.start, expression.end
    end += context.words[end] in {",", "!"} and context.words[start - 1] == ""
    return Finding(start, end)


def _adjust_polarity(context: Context, clause: Clause, form: Form) -> Iterator[Finding]:
    """Swap "some" and "any" in the clause's own object to suit `form`."""
    assertive = {value: key for key, value in NON_ASSERTIVE_WORDS.items()}
    swaps = assertive if form is Form.STATEMENT else NON_ASSERTIVE_WORDS
    for index in range(clause.chain.end, clause.end):
        word = context.words[index]
        is_final = index == clause.end - 1
        is_swappable = word not in {"too", "either"} or (is_final and form is not Form.QUESTION)
        if word in swaps and is_swappable and context.words[index + 1] != "of":
            yield Finding(index, index + 1, replacement=swaps[word])


def _punctuate(text: str, form: Form) -> str:
    body = text.strip(' .!?"')
    words = ["I" if word == "i" else word for word in body.split()]
    body = " ".join(words)
    return body[:1].upper() + body[1:] + ("?" if form is Form.QUESTION else ".")
