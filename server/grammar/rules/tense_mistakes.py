"""Finds a tense that certainly contradicts its time expression or another clause."""

from dataclasses import replace

from grammar.lexicon import Tag
from grammar.parsing.syntax import Complement, Role
from grammar.results import Rule
from grammar.rules.scopes import Repair, Scope
from grammar.tenses import Tense, Time
from grammar.time_expressions import Cue
from grammar.verb_plans import VerbPlan
from grammar.words import verb_classes as verbs
from grammar.words.function_words import FUTURE_BARRING_CONNECTORS

_CHILDHOOD_WORDS = frozenset({"born", "young", "little", "small", "baby", "child"})


def repair_tense(scope: Scope, plan: VerbPlan) -> Repair | None:
    """Return a repair when the tense of `plan`, the clause's intended meaning, is wrong."""
    if scope.clause.subject is None or plan.modal not in {"", "can"}:
        return None
    if plan.modal:
        return _repair_unmarked_past(scope, plan)
    return (
        _repair_unmarked_past(scope, plan)
        or _repair_future(scope, plan)
        or _repair_aspect(scope, plan)
    )


def _repair_unmarked_past(scope: Scope, plan: VerbPlan) -> Repair | None:
    if plan.time is Time.PAST:
        return None
    is_continuous = plan.is_continuous
    if _is_dated(scope, Cue.FINISHED):
        rule, trigger = Rule.PAST_TIME, scope.cues[Cue.FINISHED].text
        has_background = scope.has_cue(Cue.POINT, Cue.DURATION) or len(scope.sentence.clauses) > 1
        is_continuous = is_continuous and (has_background or plan.verb in verbs.DURATIVE_VERBS)
    elif scope.subject_word == "yesterday" and scope.tail_words[:1] in (["my"], ["a"], ["the"]):
        rule, trigger = Rule.PAST_TIME, scope.subject_text
    elif plan.time is Time.PRESENT and (anchor := _find_past_anchor(scope, plan)):
        rule, trigger = Rule.PAST_SEQUENCE, anchor.chain_text
        # "When we arrived, the bus has left" describes something earlier than the arrival.
        is_earlier = plan.is_perfect or scope.has_cue(Cue.UP_TO_NOW)
        if is_earlier and anchor.plan.verb != "be" and not plan.modal:
            return Repair(replace(plan, time=Time.PAST, is_perfect=True), rule, trigger)
    else:
        return None
    if plan.modal:
        return Repair(replace(plan, modal="could"), rule, trigger)
    if plan.is_perfect and plan.time is Time.PRESENT and rule is Rule.PAST_TIME:
        rule = Rule.FINISHED_TIME
    past = replace(plan, time=Time.PAST, is_perfect=False, is_continuous=is_continuous)
    return Repair(replace(past, verb="go") if scope.is_visit else past, rule, trigger)


def _repair_future(scope: Scope, plan: VerbPlan) -> Repair | None:
    clause = scope.clause
    can_precede_future = plan.verb in (verbs.REPORTING_VERBS | verbs.PLANNING_VERBS) - {"see"}
    is_past_event = plan.tense is Tense.PAST_SIMPLE and not can_precede_future
    if is_past_event and clause.role is Role.MAIN and _is_dated(scope, Cue.FUTURE):
        future = plan.with_tense(Tense.FUTURE_SIMPLE)
        return Repair(future, Rule.FUTURE_TIME, scope.cues[Cue.FUTURE].text)
    is_condition = clause.role is Role.ADVERBIAL and clause.connector in FUTURE_BARRING_CONNECTORS
    # "If you will wait, I will fetch it" is a polite request.
    has_other_subject = all(other.subject_word != "you" for other in scope.others)
    is_request = clause.connector == "if" and scope.subject_word == "you" and has_other_subject
    has_future_result = any(
        other.clause.role is Role.MAIN and other.plan.time is Time.FUTURE for other in scope.others
    )
    is_fronted = scope.context.words[clause.end] == "," and clause is scope.sentence.clauses[0]
    is_barred = is_condition and not is_request and (has_future_result or is_fronted)
    if plan.time is Time.FUTURE and is_barred:
        present = replace(plan, time=Time.PRESENT)
        return Repair(present, Rule.PRESENT_IN_TIME_CLAUSE, clause.connector)
    return None


def _repair_aspect(scope: Scope, plan: VerbPlan) -> Repair | None:
    is_present = plan.time is Time.PRESENT and not plan.is_perfect
    # "I lived here since 2020" has no other past event to look back from.
    is_lone_past = plan.tense is Tense.PAST_SIMPLE and not (
        scope.others or scope.has_cue(Cue.FINISHED)
    )
    since = _find_starting_time(scope) if is_present or is_lone_past else ""
    if since := since or (_find_lasting_period(scope) if is_present else ""):
        is_continuous = plan.is_continuous and plan.verb not in verbs.MOSTLY_STATIVE_VERBS
        perfect = replace(plan, time=Time.PRESENT, is_perfect=True, is_continuous=is_continuous)
        return Repair(perfect, Rule.PERFECT_WITH_SINCE, since)
    is_action = not (scope.may_be_state or plan.is_passive or plan.is_elliptical)
    is_action = is_action and plan.verb not in {"be", "have"}
    is_happening = scope.has_cue(Cue.THIS_MOMENT) and not scope.has_cue(Cue.HABIT)
    is_presentation = scope.subject_word in {"here", "there"}
    if plan.tense is Tense.PRESENT_SIMPLE and is_action and is_happening and not is_presentation:
        trigger = scope.cues[Cue.THIS_MOMENT].text
        return Repair(replace(plan, is_continuous=True), Rule.HAPPENING_NOW, trigger)
    is_lasting_wish = plan.is_perfect and plan.verb in {"want", "need"}
    # "I am having my hair cut" goes on after the object.
    direct_object = scope.clause.tail.first_object
    is_owning = scope.is_possession and direct_object and direct_object.end == scope.clause.end
    is_state = plan.verb in verbs.STATIVE_VERBS or is_owning
    if plan.is_continuous and is_state and not is_lasting_wish:
        return Repair(replace(plan, is_continuous=False), Rule.STATIVE_VERB)
    return None


def _is_dated(scope: Scope, cue: Cue) -> bool:
    """Return whether the expression for `cue` certainly gives the time of the finite verb."""
    clause, expression = scope.clause, scope.cues.get(cue)
    other_times = {Cue.FINISHED, Cue.FUTURE, Cue.NOW, Cue.THIS_MOMENT, Cue.SINCE} - {cue}
    if expression is None or scope.has_cue(*other_times):
        return False
    if expression.start < clause.start:
        return clause.role is not Role.ADVERBIAL
    between = scope.context.words[clause.chain.end : expression.start]
    can_be_object = clause.verb in verbs.TRANSITIVE_VERBS | {"be", "forget", "miss"}
    if can_be_object and not between and not clause.is_wh_question:
        return False
    non_finite_start = clause.tail.non_finite_start
    if non_finite_start and non_finite_start < expression.start and clause.verb != "go":
        is_purpose = scope.context.words[non_finite_start] == "to" and clause.verb != "be"
        if cue is Cue.FUTURE or not (is_purpose or clause.tail.complement is Complement.VERB):
            return False
    if cue is Cue.FUTURE:
        # "I bought a ticket for the show tomorrow" dates the show.
        return not {"for", "about"} & set(between)
    is_topic = "about" in between and clause.verb == "be"
    return clause.verb not in verbs.RETROSPECTIVE_VERBS and not is_topic


def _find_starting_time(scope: Scope) -> str:
    """Return the "since" phrase that gives a starting time, as opposed to a reason."""
    is_superlative = any(
        word.endswith("est") or word in {"first", "most", "worst"} for word in scope.tail_words
    )
    if is_superlative or (scope.subject_word == "it" and scope.clause.verb == "be"):
        return ""
    for other in scope.others:
        clause = other.clause
        if clause.connector == "since":
            is_age = Tag.NUMBER in scope.context.tokens[clause.chain.end].tags or (
                scope.context.words[clause.end - 1] in _CHILDHOOD_WORDS
            )
            is_childhood = is_age and clause.chain.verbs[0].word in {"was", "were"}
            is_attached = clause.start == scope.clause.end + 1
            text = scope.context.get_text(scope.clause.end, clause.end)
            return text if is_childhood and is_attached else ""
    expression = scope.cues.get(Cue.SINCE) or scope.cues.get(Cue.SINCE_DURATION)
    return expression.text if expression and scope.clause.connector != "since" else ""


def _find_lasting_period(scope: Scope) -> str:
    """Return the "for five years" of "I know him for five years", which lasts until now."""
    expression = scope.cues.get(Cue.DURATION)
    is_personal = scope.subject_word in {"i", "he", "she", "we"}
    if expression is None or len(scope.cues) > 1 or scope.others or not is_personal:
        return ""
    is_long = expression.text.endswith(("years", "a long time"))
    return expression.text if is_long and scope.clause.verb in verbs.LASTING_VERBS else ""


def _find_past_anchor(scope: Scope, plan: VerbPlan) -> Scope | None:
    """Return a past clause that describes the same occasion as this present one."""
    clause = scope.clause
    is_today = scope.has_cue(Cue.TODAY) and scope.cues[Cue.TODAY].text.lower() != "this morning"
    if is_today or scope.has_cue(Cue.NOW, Cue.THIS_MOMENT, Cue.HABIT, Cue.FUTURE):
        return None
    # In "I had a cake and drink", the last word may be a noun.
    if (
        clause.shares_subject
        and not scope.tail_words
        and Tag.NOUN in scope.context.tokens[clause.start].tags
    ):
        return None
    is_brief = clause.shares_subject and plan.verb in verbs.PUNCTUAL_VERBS - {"say", "see"}
    is_action = not plan.modal and (is_brief or plan.verb not in verbs.STATE_OR_ACTION_VERBS)
    is_event = is_action and plan.tense is Tense.PRESENT_SIMPLE
    for other in scope.others:
        # A date of birth begins no story: "I was born in 2016 and I play the flute".
        if other.is_birth and other.clause.role is Role.MAIN:
            continue
        is_dated = _is_dated(other, Cue.FINISHED)
        if other.plan.modal or not (other.plan.time is Time.PAST or is_dated):
            continue
        connector = scope.get_time_connector(other) if len(scope.others) == 1 else ""
        if (
            connector in {"when", "while", "by the time"}
            and plan.verb not in verbs.RETROSPECTIVE_VERBS
        ):
            return other
        if is_event and connector in {"before", "after", "once", "until"}:
            return other
        if is_event and _is_earlier_step(scope, other):
            return other
        is_earlier = other.clause.role is Role.MAIN and other.clause.end < clause.start
        is_sequel = is_earlier and clause.connector == "and" and (clause.shares_subject or is_dated)
        if is_sequel and (is_event or (is_dated and plan.verb in {"see", "have", "say"})):
            return other
    return None


def _is_earlier_step(scope: Scope, past: Scope) -> bool:
    """Recognise the first verb of "I brush my teeth and went to bed"."""
    is_next = past.clause.shares_subject and past.clause.start == scope.clause.end + 1
    is_narrated = is_next and past.clause.connector == "and"
    # "I play the piano and won a prize" states a habit and then an event.
    return is_narrated and scope.clause.verb in verbs.NARRATIVE_VERBS
