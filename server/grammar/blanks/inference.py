"""Infers the tense of a clause from its context, as a primary-school exercise expects."""

from typing import NamedTuple

from grammar.parsing.context import Context
from grammar.parsing.syntax import Clause, Role, Sentence
from grammar.results import BlankReason
from grammar.rules.timing import FUTURE_BARRING_CONNECTORS, Cues, has_possession
from grammar.tenses import Tense, Time, get_tense
from grammar.time_expressions import Cue, find_clause_expressions, find_time_expressions
from grammar.verb_plans import VerbPlan, read_plan
from grammar.words.nouns import NATURAL_SUBJECTS
from grammar.words.verb_classes import (
    DURATIVE_VERBS,
    MOSTLY_STATIVE_VERBS,
    PUNCTUAL_VERBS,
    STATE_OR_ACTION_VERBS,
)


class Inference(NamedTuple):
    """`tenses[0]` is the expected answer, and any other tense is also possible."""

    tenses: tuple[Tense, ...]
    reason: BlankReason
    trigger: str = ""


class _Neighbour(NamedTuple):
    clause: Clause
    plan: VerbPlan
    text: str


def infer_tense(
    context: Context, sentences: list[Sentence], clause: Clause, unfilled: set[int]
) -> Inference:
    """Infer the tense of `clause`. Chains that start at an index in `unfilled` are placeholders."""
    sentence = next(item for item in sentences if clause in item.clauses)
    cues = find_clause_expressions(context, sentence, clause)
    neighbours = _list_neighbours(context, sentence, clause, unfilled)
    inference = (
        _infer_in_time_clause(context, clause, neighbours)
        or _infer_from_sequence(clause, neighbours, cues)
        or _infer_from_cues(context, clause, cues, neighbours)
        or _infer_from_neighbours(clause, neighbours)
        or _infer_from_topic(context, clause)
    )
    if inference:
        return inference
    tenses = [Tense.PRESENT_SIMPLE, Tense.PAST_SIMPLE, Tense.FUTURE_SIMPLE]
    if clause.verb not in MOSTLY_STATIVE_VERBS:
        tenses.insert(1, Tense.PRESENT_CONTINUOUS)
    for other in sentences:
        for neighbour in _list_neighbours(context, other, clause, unfilled):
            tenses.sort(key=lambda tense: tense is not neighbour.plan.tense)
    return Inference(tuple(tenses), BlankReason.AMBIGUOUS)


def _list_neighbours(
    context: Context, sentence: Sentence, clause: Clause, unfilled: set[int]
) -> list[_Neighbour]:
    return [
        _Neighbour(
            other,
            read_plan(context, sentence, other),
            context.get_text(other.chain.verbs[0].position, other.chain.end),
        )
        for other in sentence.clauses
        if other is not clause and other.chain.start not in unfilled
    ]


def _infer_in_time_clause(context: Context, clause: Clause, neighbours: list[_Neighbour]) -> Inference | None:
    if clause.role is not Role.ADVERBIAL:
        return None
    main = next((item for item in neighbours if item.clause.role is Role.MAIN), None)
    if main and clause.connector == "since" and main.plan.is_perfect:
        return Inference((Tense.PAST_SIMPLE,), BlankReason.OTHER_CLAUSE, main.text)
    if clause.connector not in FUTURE_BARRING_CONNECTORS:
        return None
    if main is None:
        return _infer_without_main_clause(context, clause)
    if main.plan.modal in {"would", "could"}:
        is_unreal_be = clause.verb == "be" and clause.connector == "if"
        tense = Tense.PAST_PERFECT if main.plan.is_perfect else Tense.PAST_SIMPLE
        return None if is_unreal_be else Inference((tense,), BlankReason.OTHER_CLAUSE, main.text)
    if main.plan.time is Time.FUTURE or main.plan.modal or main.clause.subject is None:
        return Inference((Tense.PRESENT_SIMPLE,), BlankReason.TIME_CLAUSE, clause.connector)
    tenses: tuple[Tense, ...] = (get_tense(main.plan.time),)
    is_action = clause.verb not in MOSTLY_STATIVE_VERBS
    if clause.connector == "while" and is_action:
        tenses = (get_tense(main.plan.time, is_continuous=True),)
    elif clause.connector == "after" and main.plan.tense is Tense.PAST_SIMPLE:
        tenses = (Tense.PAST_PERFECT, Tense.PAST_SIMPLE)
    return Inference(tenses, BlankReason.OTHER_CLAUSE, main.text)


def _infer_without_main_clause(context: Context, clause: Clause) -> Inference:
    """Infer a time clause's tense while the main clause is still a blank."""
    expressions = {item.cue: item for item in find_time_expressions(context)}
    is_ongoing = clause.connector == "while" and clause.verb not in MOSTLY_STATIVE_VERBS
    past = get_tense(Time.PAST, is_continuous=is_ongoing)
    if Cue.FINISHED in expressions:
        return Inference((past,), BlankReason.TIME_EXPRESSION, expressions[Cue.FINISHED].text)
    if Cue.FUTURE in expressions:
        return Inference((Tense.PRESENT_SIMPLE,), BlankReason.TIME_CLAUSE, clause.connector)
    is_present_likely = clause.connector in {"if", "unless"} or Cue.HABIT in expressions
    tenses = (Tense.PRESENT_SIMPLE, past) if is_present_likely else (past, Tense.PRESENT_SIMPLE)
    return Inference(tenses, BlankReason.AMBIGUOUS)


def _infer_from_sequence(
    clause: Clause, neighbours: list[_Neighbour], cues: Cues
) -> Inference | None:
    """Infer a main clause's tense from the time clause that is attached to it."""
    anchor = next((item for item in neighbours if item.clause.role is Role.ADVERBIAL), None)
    if clause.role is not Role.MAIN or anchor is None:
        return None
    connector, is_past = anchor.clause.connector, anchor.plan.time is Time.PAST
    time = Time.PAST if is_past else Time.FUTURE
    tenses: tuple[Tense, ...]
    if connector == "since" and is_past:
        tenses = _list_duration_tenses(clause, Time.PRESENT)
    elif connector not in FUTURE_BARRING_CONNECTORS or (connector == "if" and is_past):
        return None
    elif is_past and cues.keys() & {Cue.DURATION, Cue.SINCE} and connector != "while":
        if anchor.plan.verb == "be":
            return None
        tenses = _list_duration_tenses(clause, time)
    elif connector == "by the time" or (is_past and Cue.UP_TO_NOW in cues):
        is_lasting = Cue.DURATION in cues
        tenses = _list_duration_tenses(clause, time) if is_lasting else (get_tense(time, is_perfect=True),)
    elif not is_past:
        if cues:
            return None
        tenses = (Tense.FUTURE_SIMPLE, Tense.PRESENT_SIMPLE)
        if connector != "if":
            return Inference(tenses[::-1], BlankReason.AMBIGUOUS)
    elif connector == "before":
        tenses = (Tense.PAST_PERFECT, Tense.PAST_SIMPLE)
    elif connector == "while" and anchor.plan.is_continuous and clause.verb in DURATIVE_VERBS or connector == "when" and _is_interrupted(clause, anchor):
        tenses = (Tense.PAST_CONTINUOUS, Tense.PAST_SIMPLE)
    else:
        tenses = (Tense.PAST_SIMPLE,)
    return Inference(tenses, BlankReason.OTHER_CLAUSE, anchor.text)


def _is_interrupted(clause: Clause, anchor: _Neighbour) -> bool:
    is_event = anchor.plan.tense is Tense.PAST_SIMPLE and anchor.plan.verb != "be"
    return is_event and clause.verb not in MOSTLY_STATIVE_VERBS | PUNCTUAL_VERBS


def _infer_from_cues(
    context: Context, clause: Clause, cues: Cues, neighbours: list[_Neighbour]
) -> Inference | None:
    is_past_story = any(item.plan.time is Time.PAST for item in neighbours)
    for cue in (*(cue for cue in Cue if cue is not Cue.DURATION), Cue.DURATION):
        if cue in cues and (tenses := _list_cue_tenses(context, clause, cue, cues, is_past_story)):
            is_open = cue is Cue.DURATION or (cue is Cue.TODAY and len(tenses) > 1)
            reason = BlankReason.AMBIGUOUS if is_open else BlankReason.TIME_EXPRESSION
            trigger = cues[cue].text
            point = cues.get(Cue.POINT)
            if point and point.end == cues[cue].start and cue is not Cue.HABIT:
                trigger = context.get_text(point.start, cues[cue].end)
            return Inference(tenses, reason, trigger)
    return None


def _list_cue_tenses(
    context: Context, clause: Clause, cue: Cue, cues: Cues, is_past_story: bool
) -> tuple[Tense, ...]:
    text = cues[cue].text.lower()
    is_state = clause.verb in MOSTLY_STATIVE_VERBS
    match cue:
        case Cue.SINCE:
            return _list_duration_tenses(clause, Time.PRESENT)
        case Cue.DURATION:
            return (*_list_duration_tenses(clause, Time.PRESENT), Tense.PAST_SIMPLE)
        case Cue.DEADLINE:
            is_past = Cue.FINISHED in cues or is_past_story or "last" in text or "yesterday" in text
            is_future = Cue.FUTURE in cues or "next" in text or "tomorrow" in text
            times = (Time.PAST,) if is_past else (Time.FUTURE,) if is_future else (Time.FUTURE, Time.PAST)
            if Cue.HABIT in cues:
                return ()
            if Cue.DURATION in cues:
                return _list_duration_tenses(clause, times[0])
            return tuple(get_tense(time, is_perfect=True) for time in times)
        case Cue.FINISHED | Cue.FUTURE:
            time = Time.PAST if cue is Cue.FINISHED else Time.FUTURE
            simple, continuous = get_tense(time), get_tense(time, is_continuous=True)
            if Cue.POINT not in cues or is_state or clause.verb in PUNCTUAL_VERBS:
                return (simple,)
            return (continuous,) if "time" in cues[Cue.POINT].text.lower() else (continuous, simple)
        case Cue.THIS_MOMENT | Cue.NOW:
            if is_state or clause.verb in {"see", "think", "hope"}:
                return (Tense.PRESENT_SIMPLE,)
            if clause.verb in STATE_OR_ACTION_VERBS:
                is_activity = clause.verb == "have" and not has_possession(context, clause)
                tenses = (Tense.PRESENT_SIMPLE, Tense.PRESENT_CONTINUOUS)
                return tenses[::-1] if is_activity else tenses
            return (Tense.PRESENT_CONTINUOUS,)
        case Cue.HABIT if text == "never" and Cue.UP_TO_NOW in cues:
            return (Tense.PRESENT_PERFECT,)
        case Cue.HABIT if text == "never":
            return (Tense.PRESENT_SIMPLE, Tense.PRESENT_PERFECT)
        case Cue.HABIT:
            return () if is_past_story else (Tense.PRESENT_SIMPLE,)
        case Cue.UP_TO_NOW:
            return (Tense.PAST_PERFECT if is_past_story else Tense.PRESENT_PERFECT, Tense.PAST_SIMPLE)
        case Cue.TODAY if text in {"just now", "soon"}:
            return (Tense.PAST_SIMPLE if text == "just now" else Tense.FUTURE_SIMPLE,)
        case Cue.TODAY if text in {"tonight", "later"} and not is_past_story:
            return (Tense.FUTURE_SIMPLE, Tense.PRESENT_CONTINUOUS)
    return ()


def _list_duration_tenses(clause: Clause, time: Time) -> tuple[Tense, ...]:
    perfect = get_tense(time, is_perfect=True)
    continuous = get_tense(time, is_perfect=True, is_continuous=True)
    is_counted = clause.verb not in DURATIVE_VERBS or clause.chain.negation is not None
    if is_counted:
        return (perfect,)
    return (perfect, continuous) if clause.verb in {"live", "work"} else (continuous, perfect)


def _infer_from_neighbours(clause: Clause, neighbours: list[_Neighbour]) -> Inference | None:
    for neighbour in neighbours:
        is_coordinated = "and" in {clause.connector, neighbour.clause.connector}
        is_simple = neighbour.plan.tense in {Tense.PRESENT_SIMPLE, Tense.PAST_SIMPLE}
        if neighbour.plan.modal or neighbour.clause.subject is None:
            continue
        if is_coordinated and is_simple:
            return Inference((neighbour.plan.tense,), BlankReason.OTHER_CLAUSE, neighbour.text)
        if neighbour.plan.time is Time.PAST:
            tenses = (Tense.PAST_SIMPLE, Tense.PAST_PERFECT)
            return Inference(tenses, BlankReason.AMBIGUOUS, neighbour.text)
    return None


def _infer_from_topic(context: Context, clause: Clause) -> Inference | None:
    """Recognise a fact about nature, such as "Water boils at 100 degrees"."""
    subject = context.words[clause.subject.head] if clause.subject else ""
    if clause.verb in NATURAL_SUBJECTS.get(subject, ()):
        return Inference((Tense.PRESENT_SIMPLE,), BlankReason.GENERAL_TRUTH)
    return None
