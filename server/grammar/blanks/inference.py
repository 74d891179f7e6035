"""Infers the tense of a clause from its context, as a primary-school exercise expects."""

from typing import NamedTuple

from grammar.blanks.cue_tenses import list_cue_tenses, list_duration_tenses
from grammar.parsing.syntax import Role
from grammar.results import BlankReason
from grammar.rules.scopes import Scope
from grammar.tenses import Tense, Time, get_tense
from grammar.time_expressions import Cue, find_time_expressions
from grammar.words.function_words import FUTURE_BARRING_CONNECTORS
from grammar.words.nouns import NATURAL_SUBJECTS
from grammar.words.verb_classes import DURATIVE_VERBS, MOSTLY_STATIVE_VERBS, PUNCTUAL_VERBS

# A duration is the weakest cue, because it fits most tenses.
_CUE_PRIORITY = (*(cue for cue in Cue if cue is not Cue.DURATION), Cue.DURATION)


class Inference(NamedTuple):
    """`tenses[0]` is the expected answer, and any other tense is also possible."""

    tenses: tuple[Tense, ...]
    reason: BlankReason
    trigger: str = ""


def infer_tense(scope: Scope, filled: list[Scope]) -> Inference:
    """Infer the tense of `scope`. `filled` holds the text's clauses that are not blanks."""
    neighbours = [other for other in filled if other.sentence is scope.sentence]
    return (
        _infer_in_time_clause(scope, neighbours)
        or _infer_from_time_clause(scope, neighbours)
        or _infer_from_cues(scope, neighbours, filled)
        or _infer_from_neighbours(scope, neighbours)
        or _infer_without_context(scope, filled)
    )


def _infer_in_time_clause(scope: Scope, neighbours: list[Scope]) -> Inference | None:
    clause, connector = scope.clause, scope.clause.connector
    main = next((other for other in neighbours if other.clause.role is Role.MAIN), None)
    if main and connector == "since" and main.plan.is_perfect:
        return Inference((Tense.PAST_SIMPLE,), BlankReason.OTHER_CLAUSE, main.chain_text)
    if clause.role is not Role.ADVERBIAL or connector not in FUTURE_BARRING_CONNECTORS:
        return None
    if main is None or (main.plan.time is not Time.PAST and main.has_cue(Cue.FINISHED)):
        return _infer_without_main_clause(scope)
    tenses = (get_tense(main.plan.time, is_continuous=_is_background(scope)),)
    if main.plan.modal in {"would", "could"}:
        is_unreal = main.plan.is_perfect and connector == "if"
        tenses = (Tense.PAST_PERFECT if is_unreal else Tense.PAST_SIMPLE,)
    elif main.plan.time is Time.FUTURE or main.plan.modal or main.clause.subject is None:
        return Inference((Tense.PRESENT_SIMPLE,), BlankReason.TIME_CLAUSE, connector)
    elif connector == "after" and main.plan.tense is Tense.PAST_SIMPLE:
        both = (Tense.PAST_PERFECT, Tense.PAST_SIMPLE)
        return Inference(both, BlankReason.OTHER_CLAUSE, main.chain_text)
    return Inference(tenses, BlankReason.OTHER_CLAUSE, main.chain_text)


def _infer_without_main_clause(scope: Scope) -> Inference:
    """Infer a time clause's tense when the main clause is a blank or gives no guidance."""
    connector = scope.clause.connector
    expressions = {item.cue: item for item in find_time_expressions(scope.context)}
    past = get_tense(Time.PAST, is_continuous=_is_background(scope))
    if Cue.FINISHED in expressions:
        return Inference((past,), BlankReason.TIME_EXPRESSION, expressions[Cue.FINISHED].text)
    if Cue.FUTURE in expressions:
        return Inference((Tense.PRESENT_SIMPLE,), BlankReason.TIME_CLAUSE, connector)
    is_present_likely = connector in {"if", "unless"} or Cue.HABIT in expressions
    tenses = (Tense.PRESENT_SIMPLE, past) if is_present_likely else (past, Tense.PRESENT_SIMPLE)
    return Inference(tenses, BlankReason.AMBIGUOUS)


def _is_background(scope: Scope) -> bool:
    return scope.clause.connector == "while" and scope.clause.verb not in MOSTLY_STATIVE_VERBS


def _infer_from_time_clause(scope: Scope, neighbours: list[Scope]) -> Inference | None:
    """Infer a main clause's tense from the time clause that is attached to it."""
    anchor = next((other for other in neighbours if other.clause.role is Role.ADVERBIAL), None)
    if scope.clause.role is not Role.MAIN or anchor is None:
        return None
    connector, is_past = anchor.clause.connector, anchor.plan.time is Time.PAST
    time = Time.PAST if is_past else Time.FUTURE
    if connector == "since" and is_past:
        tenses = list_duration_tenses(scope, Time.PRESENT)
    elif connector == "by the time" and scope.has_cue(Cue.DURATION, Cue.SINCE):
        tenses = list_duration_tenses(scope, time)
    elif connector == "by the time":
        tenses = (get_tense(time, is_perfect=scope.clause.verb != "be"),)
    elif connector in {"if", "unless"} and not is_past and not scope.has_cue(Cue.HABIT):
        tenses = (Tense.FUTURE_SIMPLE, Tense.PRESENT_SIMPLE)
    elif connector in FUTURE_BARRING_CONNECTORS - {"if", "unless"} and is_past:
        tenses = _list_past_tenses(scope, anchor)
    else:
        return None
    return Inference(tenses, BlankReason.OTHER_CLAUSE, anchor.chain_text)


def _list_past_tenses(scope: Scope, anchor: Scope) -> tuple[Tense, ...]:
    verb, connector = scope.clause.verb, anchor.clause.connector
    is_event = anchor.plan.tense is Tense.PAST_SIMPLE and anchor.plan.verb != "be"
    if is_event and connector != "after" and scope.has_cue(Cue.DURATION, Cue.SINCE):
        return list_duration_tenses(scope, Time.PAST)
    if scope.has_cue(Cue.UP_TO_NOW):
        return (Tense.PAST_PERFECT,)
    if connector == "before":
        return (Tense.PAST_PERFECT, Tense.PAST_SIMPLE)
    is_parallel = connector == "while" and anchor.plan.is_continuous and verb in DURATIVE_VERBS
    is_interrupted = connector == "when" and is_event
    if is_parallel or (is_interrupted and verb not in MOSTLY_STATIVE_VERBS | PUNCTUAL_VERBS):
        return (Tense.PAST_CONTINUOUS, Tense.PAST_SIMPLE)
    return (Tense.PAST_SIMPLE,)


def _infer_from_cues(
    scope: Scope, neighbours: list[Scope], filled: list[Scope]
) -> Inference | None:
    is_past_story = any(other.plan.time is Time.PAST for other in neighbours or filled)
    for cue in _CUE_PRIORITY:
        tenses = list_cue_tenses(scope, cue, is_past_story) if cue in scope.cues else ()
        if not tenses:
            continue
        expression, point = scope.cues[cue], scope.cues.get(Cue.POINT)
        has_several_times = len({tense.time for tense in tenses}) > 1
        is_future_duration = (
            tenses[0] is Tense.FUTURE_SIMPLE and scope.has_cue(Cue.DURATION) and len(tenses) > 1
        )
        is_open = (
            cue is Cue.DURATION
            or is_future_duration
            or (cue in {Cue.TODAY, Cue.DEADLINE} and has_several_times)
        )
        reason = BlankReason.AMBIGUOUS if is_open else BlankReason.TIME_EXPRESSION
        is_joined = point and point.end == expression.start and tenses[0].is_continuous
        start = point.start if point and is_joined else expression.start
        return Inference(tenses, reason, scope.context.get_text(start, expression.end))
    return None


def _infer_from_neighbours(scope: Scope, neighbours: list[Scope]) -> Inference | None:
    for other in neighbours:
        if other.plan.modal or other.clause.subject is None:
            continue
        today = scope.cues.get(Cue.TODAY)
        if today and scope.clause.connector == "but" and other.has_cue(Cue.HABIT):
            # "He usually walks, but today he ___ (take) the bus."
            current = Tense.PRESENT_SIMPLE if scope.may_be_state else Tense.PRESENT_CONTINUOUS
            return Inference((current, Tense.PAST_SIMPLE), BlankReason.TIME_EXPRESSION, today.text)
        is_coordinated = "and" in {scope.clause.connector, other.clause.connector}
        if is_coordinated and other.plan.tense in {Tense.PRESENT_SIMPLE, Tense.PAST_SIMPLE}:
            return Inference((other.plan.tense,), BlankReason.OTHER_CLAUSE, other.chain_text)
        if other.plan.time is Time.PAST:
            tenses = (Tense.PAST_SIMPLE, Tense.PAST_PERFECT)
            return Inference(tenses, BlankReason.AMBIGUOUS, other.chain_text)
    return None


def _infer_without_context(scope: Scope, filled: list[Scope]) -> Inference:
    if not scope.others and scope.clause.verb in NATURAL_SUBJECTS.get(scope.subject_word, ()):
        return Inference((Tense.PRESENT_SIMPLE,), BlankReason.GENERAL_TRUTH)
    tenses = [Tense.PRESENT_SIMPLE, Tense.PAST_SIMPLE, Tense.FUTURE_SIMPLE]
    if scope.clause.verb not in MOSTLY_STATIVE_VERBS and not scope.is_possession:
        tenses.insert(1, Tense.PRESENT_CONTINUOUS)
    nearby_tenses = {other.plan.tense for other in filled}
    tenses.sort(key=lambda tense: tense not in nearby_tenses)
    return Inference(tuple(tenses), BlankReason.AMBIGUOUS)
