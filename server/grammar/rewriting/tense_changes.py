"""Puts a sentence in another tense, without the time expressions that no longer fit."""

from dataclasses import replace

from grammar.analysis import describe_clause
from grammar.parsing.syntax import Complement, Role
from grammar.rewriting.drafts import Draft
from grammar.rules.scopes import Scope
from grammar.tenses import Tense, Time
from grammar.time_expressions import Cue, TimeExpression
from grammar.verb_plans import VerbPlan
from grammar.words.nouns import HAVE_ACTIVITIES
from grammar.words.time_words import TIME_UNITS
from grammar.words.verb_classes import MOSTLY_STATIVE_VERBS

_PAST_MODALS = {"can": "could"}


def change_tense(draft: Draft, tense: Tense) -> bool:
    """Apply `tense` to `draft`. Return False when that would distort the sentence."""
    main = draft.scopes[0]
    for index, scope in enumerate(draft.scopes):
        # "I ate an hour ago, so I am full" has no single time to move.
        is_other_time = scope.plan.time is not main.plan.time
        if is_other_time and (scope.clause.role is Role.MAIN or scope.plan.time is Time.PAST):
            return False
        is_main = scope.clause.role is Role.MAIN
        plan = _plan_main_clause(scope, tense) if is_main else _plan_dependent(scope, main, tense)
        if plan is None:
            return False
        draft.plans[index] = plan
        for expression in scope.cues.values():
            if plan != scope.plan and not _fits_tense(expression, scope.plan.tense, plan.tense):
                draft.removed.append(expression)
                draft.delete_expression(expression)
    return True


def _plan_main_clause(scope: Scope, tense: Tense) -> VerbPlan | None:
    plan, main_word = scope.plan, scope.clause.chain.verbs[-1].word
    if scope.clause.subject is None:
        return None
    if plan.modal:
        return _plan_modal(plan, tense)
    if plan.tense is tense:
        return plan
    if scope.is_birth or describe_clause(scope).is_going_to or _has_future_interval(scope):
        return None
    has_got = main_word == "got" and plan.tense is Tense.PRESENT_PERFECT
    if has_got and scope.clause.tail.complement in {Complement.OBJECT, Complement.VERB}:
        plan = replace(plan, verb="have")
    elif scope.is_visit and (tense.is_continuous or not tense.is_perfect):
        plan = replace(plan, verb="go")
    is_state = plan.verb in MOSTLY_STATIVE_VERBS | {"see"} or (
        plan.verb == "have" and scope.object_noun not in HAVE_ACTIVITIES
    )
    is_awkward = is_state or plan.is_passive or "never" in scope.context.words
    return None if tense.is_continuous and is_awkward else plan.with_tense(tense)


def _has_future_interval(scope: Scope) -> bool:
    """Recognise "will meet in two days", whose phrase changes its meaning in another time."""
    tokens = scope.context.tokens[scope.clause.chain.end : scope.clause.end]
    has_unit = any((token.entry.singular or token.word) in TIME_UNITS for token in tokens)
    is_dated = scope.has_cue(Cue.FUTURE, Cue.DURATION, Cue.HABIT, Cue.DEADLINE, Cue.TODAY)
    return scope.plan.time is Time.FUTURE and "in" in scope.tail_words and has_unit and not is_dated


def _plan_dependent(scope: Scope, main: Scope, tense: Tense) -> VerbPlan | None:
    """Follow the main clause into the past, but stay present for the future."""
    plan = scope.plan
    if plan.modal:
        return _plan_modal(plan, tense)
    is_prediction = scope.clause.connector == "if" and main.plan.time is Time.FUTURE
    if tense.is_perfect or tense.is_continuous or (is_prediction and tense.time is Time.PAST):
        return None
    if plan.time is Time.FUTURE:
        return replace(plan, modal="would") if tense.time is Time.PAST else plan
    return replace(plan, time=Time.PAST if tense.time is Time.PAST else Time.PRESENT)


def _plan_modal(plan: VerbPlan, tense: Tense) -> VerbPlan | None:
    is_known = tense is Tense.PAST_SIMPLE and plan.modal in _PAST_MODALS
    return replace(plan, modal=_PAST_MODALS[plan.modal]) if is_known else None


def _fits_tense(expression: TimeExpression, source: Tense, target: Tense) -> bool:
    text = expression.text.lower()
    is_present_perfect = target.time is Time.PRESENT and target.is_perfect
    is_plain_past = target.time is Time.PAST and not target.is_perfect
    can_be_future = target.time is Time.FUTURE or target is Tense.PRESENT_CONTINUOUS
    is_moment = target.is_continuous and not target.is_perfect
    match expression.cue:
        case Cue.FINISHED:
            return is_plain_past
        case Cue.FUTURE:
            return can_be_future
        case Cue.TODAY if text == "just now":
            return is_plain_past
        case Cue.TODAY if text in {"soon", "later", "tonight"}:
            return can_be_future
        case Cue.NOW | Cue.THIS_MOMENT:
            return target is Tense.PRESENT_CONTINUOUS
        case Cue.HABIT:
            return not is_moment
        case Cue.SINCE:
            return target.is_perfect and target.time is not Time.FUTURE
        case Cue.DURATION:
            return target.is_perfect or target.time is not Time.PRESENT
        case Cue.DEADLINE:
            return target.time is source.time
        case Cue.POINT:
            return not is_present_perfect and (target.time is source.time or "time" not in text)
        case Cue.UP_TO_NOW if text != "twice" and not text.endswith("times"):
            return target.is_perfect or not source.is_perfect
    return True
