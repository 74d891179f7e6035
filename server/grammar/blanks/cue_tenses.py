"""The tenses that each kind of time expression calls for, the expected one first."""

from itertools import pairwise

from grammar.rules.scopes import Scope
from grammar.tenses import Tense, Time, get_tense
from grammar.time_expressions import Cue, list_mentioned_times
from grammar.words import verb_classes as verbs


def list_cue_tenses(scope: Scope, cue: Cue, is_past_story: bool) -> tuple[Tense, ...]:
    """Return the tenses that fit the clause's expression for `cue`, or () if it fixes none."""
    text = scope.cues[cue].text.lower()
    is_before_then = not {("before", "that"), ("before", "then")}.isdisjoint(
        pairwise(scope.tail_words)
    )
    is_past_story = is_past_story or is_before_then
    perfect = Tense.PAST_PERFECT if is_past_story else Tense.PRESENT_PERFECT
    match cue:
        case Cue.SINCE:
            return list_duration_tenses(scope, perfect.time)
        case Cue.DURATION:
            return (*list_duration_tenses(scope, perfect.time), Tense.PAST_SIMPLE)
        case Cue.DEADLINE if not scope.has_cue(Cue.HABIT):
            return _list_deadline_tenses(scope, is_past_story)
        case Cue.FINISHED | Cue.FUTURE:
            return _list_dated_tenses(scope, Time.PAST if cue is Cue.FINISHED else Time.FUTURE)
        case Cue.THIS_MOMENT if text == "look" and scope.clause.verb in verbs.RESULT_VERBS:
            return (*_list_current_tenses(scope), perfect)
        case Cue.THIS_MOMENT | Cue.NOW:
            return _list_current_tenses(scope)
        case Cue.HABIT if text == "never" and (is_before_then or scope.has_cue(Cue.UP_TO_NOW)):
            return (perfect,)
        case Cue.HABIT if text == "never" and not is_past_story:
            return _list_never_tenses(scope)
        case Cue.HABIT if not is_past_story:
            return (Tense.PRESENT_SIMPLE,)
        case Cue.UP_TO_NOW if text != "ever" or scope.clause.is_inverted:
            is_perfect_only = scope.is_visit or text in {"yet", "already", "ever", "so far"}
            return (perfect,) if is_perfect_only else (perfect, Tense.PAST_SIMPLE)
        case Cue.TODAY if text == "just now":
            return (Tense.PAST_SIMPLE,)
        case Cue.TODAY if text in {"soon", "tonight", "later"} and not is_past_story:
            return (Tense.FUTURE_SIMPLE,)
        case Cue.TODAY if text == "this morning":
            return (Tense.PAST_SIMPLE, Tense.FUTURE_SIMPLE)
    return ()


def list_duration_tenses(scope: Scope, time: Time) -> tuple[Tense, ...]:
    perfect = get_tense(time, is_perfect=True)
    continuous = get_tense(time, is_perfect=True, is_continuous=True)
    verb = scope.clause.verb
    if scope.plan.is_negative or verb in verbs.PUNCTUAL_VERBS | verbs.MOSTLY_STATIVE_VERBS:
        return (perfect,)
    is_activity = verb in verbs.DURATIVE_VERBS - {"live", "work"}
    return (continuous, perfect) if is_activity else (perfect, continuous)


def _list_never_tenses(scope: Scope) -> tuple[Tense, ...]:
    if scope.is_visit:
        return (Tense.PRESENT_PERFECT,)
    if scope.clause.verb in verbs.EXPERIENCE_VERBS:
        return (Tense.PRESENT_PERFECT, Tense.PRESENT_SIMPLE)
    return (Tense.PRESENT_SIMPLE, Tense.PRESENT_PERFECT)


def _list_deadline_tenses(scope: Scope, is_past_story: bool) -> tuple[Tense, ...]:
    mentioned = list_mentioned_times(scope.context, scope.sentence, scope.clause)
    times = [time for time in (Time.FUTURE, Time.PAST) if time in mentioned]
    times = times or ([Time.PAST] if is_past_story else [Time.FUTURE, Time.PAST])
    if scope.has_cue(Cue.DURATION):
        return tuple(tense for time in times for tense in list_duration_tenses(scope, time))
    is_state = scope.clause.verb in verbs.MOSTLY_STATIVE_VERBS
    return tuple(get_tense(time, is_perfect=not is_state) for time in times)


def _list_dated_tenses(scope: Scope, time: Time) -> tuple[Tense, ...]:
    simple, continuous = get_tense(time), get_tense(time, is_continuous=True)
    point, duration = scope.cues.get(Cue.POINT), scope.cues.get(Cue.DURATION)
    if time is Time.FUTURE and duration and duration.text.startswith("for"):
        return (simple, *list_duration_tenses(scope, time))
    if point is None or scope.clause.verb in verbs.MOSTLY_STATIVE_VERBS | verbs.PUNCTUAL_VERBS:
        return (simple,)
    return (continuous,) if "time" in point.text.lower() else (continuous, simple)


def _list_current_tenses(scope: Scope) -> tuple[Tense, ...]:
    verb = scope.clause.verb
    if scope.is_possession or verb in verbs.MOSTLY_STATIVE_VERBS | {"see", "think", "hope"}:
        return (Tense.PRESENT_SIMPLE,)
    if scope.may_be_state and verb != "have":
        return (Tense.PRESENT_SIMPLE, Tense.PRESENT_CONTINUOUS)
    return (Tense.PRESENT_CONTINUOUS,)
