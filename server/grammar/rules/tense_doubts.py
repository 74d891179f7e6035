"""Finds a tense that is unusual in its context, but is not certainly wrong."""

from grammar.parsing.syntax import Role
from grammar.rules.scopes import Scope
from grammar.tenses import Tense, Time
from grammar.time_expressions import Cue, find_time_expressions, list_mentioned_times
from grammar.words import function_words as words
from grammar.words import verb_classes as verbs
from grammar.words.time_words import PAST_OPENINGS


def has_doubtful_tense(scope: Scope) -> bool:
    if scope.plan.modal not in {"", "can"} or scope.clause.subject is None:
        return False
    if _has_doubtful_time(scope) or any(_has_mixed_times(scope, other) for other in scope.others):
        return True
    return not scope.plan.modal and _has_doubtful_aspect(scope)


def _has_doubtful_time(scope: Scope) -> bool:
    plan, clause = scope.plan, scope.clause
    is_main = clause.role is Role.MAIN
    times = list_mentioned_times(scope.context, scope.sentence, clause)
    if plan.time is Time.PAST:
        is_intention = clause.tail.non_finite_start is not None
        is_reported = not is_main and any(other.plan.time is Time.PAST for other in scope.others)
        is_future = Time.FUTURE in times and not (is_reported or is_intention)
        return is_future or scope.has_cue(Cue.NOW, Cue.THIS_MOMENT)
    opening = scope.context.words[scope.sentence.start : clause.start]
    if tuple(word for word in opening if word != ",") in PAST_OPENINGS:
        return not plan.is_perfect
    if scope.has_cue(Cue.FINISHED) or (
        Time.PAST in times and plan.verb not in verbs.MOSTLY_STATIVE_VERBS
    ):
        return not scope.has_cue(Cue.SINCE)
    if plan.time is Time.PRESENT and plan.is_perfect and is_main:
        is_when_question = clause.is_wh_question and scope.context.words[clause.start] == "when"
        return Time.FUTURE in times or is_when_question or "moment" in scope.tail_words
    return False


def _has_doubtful_aspect(scope: Scope) -> bool:
    plan, clause = scope.plan, scope.clause
    is_independent = clause.role is Role.MAIN and clause.tail.non_finite_start is None
    has_since = any(o.clause.connector == "since" for o in scope.others)
    is_up_to_now = (
        scope.has_cue(Cue.SINCE)
        or (has_since and clause.role is Role.MAIN)
        or "so far" in [cue.text.lower() for cue in scope.cues.values()]
    )
    if is_up_to_now and (not plan.is_perfect or plan.time is Time.FUTURE):
        return True
    is_perception = plan.verb == "see" and not scope.has_cue(Cue.FUTURE, Cue.TODAY)
    is_state = scope.is_possession or is_perception or plan.verb in verbs.MOSTLY_STATIVE_VERBS
    if plan.is_continuous and is_state and plan.verb != "be":
        return True
    duration = scope.cues.get(Cue.DURATION)
    is_measured = (
        is_independent and duration is not None and duration.text.lower().startswith("for")
    )
    if plan.tense is Tense.PRESENT_CONTINUOUS:
        return is_measured or (is_independent and scope.has_cue(Cue.HABIT, Cue.DEADLINE))
    if plan.tense is Tense.PAST_SIMPLE:
        # "He read every day" may be a present without its -s.
        is_unmarked = clause.chain.verbs[0].word == plan.verb
        return is_unmarked and scope.has_cue(Cue.HABIT) and not scope.has_cue(Cue.FINISHED)
    if plan.tense is not Tense.PRESENT_SIMPLE or not is_independent or scope.has_cue(Cue.HABIT):
        return False
    is_action = plan.verb not in verbs.STATE_OR_ACTION_VERBS and not plan.is_passive
    is_unscheduled = plan.verb not in verbs.TIMETABLE_VERBS
    return (
        is_measured
        or any(cue.text.lower() == "just now" for cue in scope.cues.values())
        or (_follows_past_sentence(scope) and plan.verb not in verbs.MOSTLY_STATIVE_VERBS)
        or (is_unscheduled and scope.has_cue(Cue.FUTURE))
        or (is_action and is_unscheduled and scope.has_cue(Cue.TODAY))
        or (is_action and scope.has_cue(Cue.NOW, Cue.UP_TO_NOW))
    )


def _follows_past_sentence(scope: Scope) -> bool:
    return any(
        expression.cue is Cue.FINISHED and expression.end <= scope.sentence.start
        for expression in find_time_expressions(scope.context)
    )


def _has_mixed_times(scope: Scope, other: Scope) -> bool:
    """Return whether `other` is past and this clause is not, with nothing to explain it."""
    plan, clause = scope.plan, scope.clause
    is_other_past = other.plan.time is Time.PAST or other.plan.modal == "could"
    is_quoted = scope.context.words[clause.start - 1] == '"'
    if plan.time is Time.PAST or not is_other_past or is_quoted:
        return False
    if scope.get_time_connector(other) in words.FUTURE_BARRING_CONNECTORS:
        return True
    if scope.has_cue(Cue.NOW, Cue.THIS_MOMENT, Cue.TODAY, Cue.HABIT, Cue.FUTURE, Cue.SINCE):
        return False
    dependent_roles = {Role.COMPLEMENT, Role.RELATIVE}
    is_background = other.clause.role in dependent_roles
    is_cause = other.clause.connector in {"because", "since"}
    is_outcome = (
        clause.connector in {"so", "but"}
        and (
            plan.tense is not Tense.PRESENT_SIMPLE
            or plan.verb in verbs.MOSTLY_STATIVE_VERBS - {"be"}
        )
        and not plan.is_continuous
        and not plan.modal
    )
    is_result = clause.connector == "that" and "so" in other.tail_words
    is_general_truth = (
        clause.role in dependent_roles
        and plan.tense is Tense.PRESENT_SIMPLE
        and not (is_result or plan.verb == "be")
    )
    return not (is_background or is_cause or is_outcome or is_general_truth)
