"""Checks a clause's tense against its time expressions and the other clauses."""

from dataclasses import replace

from grammar.analysis import is_going_to
from grammar.lexicon import Tag
from grammar.parsing.context import Context
from grammar.parsing.syntax import Clause, Complement, Role, Sentence
from grammar.results import Rule
from grammar.rules.verb_forms import Repair
from grammar.tenses import Tense, Time
from grammar.time_expressions import Cue, TimeExpression, find_clause_expressions
from grammar.verb_plans import VerbPlan, read_plan
from grammar.words import verb_classes as verbs
from grammar.words.function_words import CONDITION_SUBORDINATORS, TIME_SUBORDINATORS
from grammar.words.nouns import POSSESSIONS

Cues = dict[Cue, TimeExpression]
_PRESENT_TENSES = frozenset({Tense.PRESENT_SIMPLE, Tense.PRESENT_CONTINUOUS})
FUTURE_BARRING_CONNECTORS = (TIME_SUBORDINATORS | CONDITION_SUBORDINATORS | {"by the time"}) - {"as"}


def repair_tense(
    context: Context, sentence: Sentence, clause: Clause, plan: VerbPlan
) -> Repair | None:
    """Return the repair when the tense of `plan` is certainly wrong."""
    if clause.subject is None:
        return None
    cues = find_clause_expressions(context, sentence, clause)
    if plan.modal:
        if plan.modal == "can" and not plan.is_perfect and _dates_verb(context, clause, cues, Cue.FINISHED):
            return Repair(replace(plan, modal="could"), Rule.PAST_TIME, cues[Cue.FINISHED].text)
        return None
    if plan.time is not Time.PAST and _dates_verb(context, clause, cues, Cue.FINISHED):
        return _move_to_past(plan, Rule.PAST_TIME, cues[Cue.FINISHED].text)
    is_independent = clause.role is Role.MAIN and clause.verb not in verbs.REPORTING_VERBS - {"see"}
    if plan.tense is Tense.PAST_SIMPLE and is_independent and _dates_verb(context, clause, cues, Cue.FUTURE):
        return Repair(plan.with_tense(Tense.FUTURE_SIMPLE), Rule.FUTURE_TIME, cues[Cue.FUTURE].text)
    if plan.tense in _PRESENT_TENSES and (since := _find_since(context, sentence, clause, cues)):
        is_continuous = plan.is_continuous and plan.verb not in verbs.MOSTLY_STATIVE_VERBS
        perfect = replace(plan, is_perfect=True, is_continuous=is_continuous)
        return Repair(perfect, Rule.PERFECT_WITH_SINCE, since)
    if plan.tense is Tense.PRESENT_SIMPLE and Cue.THIS_MOMENT in cues and Cue.HABIT not in cues:
        is_existential = context.words[clause.subject.head] in {"here", "there"}
        if plan.verb not in verbs.STATE_OR_ACTION_VERBS and not (plan.is_passive or is_existential):
            trigger = cues[Cue.THIS_MOMENT].text
            return Repair(replace(plan, is_continuous=True), Rule.HAPPENING_NOW, trigger)
    is_wish = plan.is_perfect and plan.verb in {"want", "need"}
    if plan.is_continuous and plan.verb in verbs.STATIVE_VERBS and not is_wish:
        return Repair(replace(plan, is_continuous=False), Rule.STATIVE_VERB)
    if plan.time is Time.FUTURE and _is_future_condition(context, sentence, clause):
        return Repair(replace(plan, time=Time.PRESENT), Rule.PRESENT_IN_TIME_CLAUSE, clause.connector)
    if plan.time is Time.PRESENT and not cues.keys() & {Cue.NOW, Cue.TODAY, Cue.HABIT, Cue.FUTURE}:
        if anchor := _find_past_anchor(context, sentence, clause, plan):
            first, last = anchor.chain.verbs[0], anchor.chain.verbs[-1]
            return _move_to_past(plan, Rule.PAST_SEQUENCE, context.get_text(first.position, last.position + 1))
    return None


def is_tense_doubtful(context: Context, sentence: Sentence, clause: Clause, plan: VerbPlan) -> bool:
    """Return whether the tense is unusual in its context, without being certainly wrong."""
    if plan.modal or clause.subject is None:
        return False
    cues = find_clause_expressions(context, sentence, clause)
    tense = plan.tense
    is_state = plan.verb in verbs.STATE_OR_ACTION_VERBS or plan.is_passive
    is_main = clause.role is Role.MAIN
    is_scheduled = plan.verb in verbs.TIMETABLE_VERBS or not is_main or clause.tail.non_finite_start
    is_routine = Cue.HABIT in cues or not is_main or clause.tail.non_finite_start is not None
    has_since = Cue.SINCE in cues or any(other.connector == "since" for other in sentence.clauses)
    conflicts = (
        Cue.FINISHED in cues and plan.time is not Time.PAST,
        Cue.FUTURE in cues and plan.time is Time.PAST and not clause.tail.non_finite_start,
        Cue.FUTURE in cues and plan.time is Time.PRESENT and plan.is_perfect and is_main,
        Cue.FUTURE in cues and tense is Tense.PRESENT_SIMPLE and not is_scheduled,
        bool(cues.keys() & {Cue.NOW, Cue.THIS_MOMENT}) and plan.time is Time.PAST,
        Cue.NOW in cues and tense is Tense.PRESENT_SIMPLE and not (is_state or is_routine),
        Cue.HABIT in cues and tense is Tense.PRESENT_CONTINUOUS and not is_going_to(context, clause),
        Cue.HABIT in cues and tense is Tense.PAST_SIMPLE and _is_unmarked_past(clause, cues),
        Cue.DURATION in cues and tense in _PRESENT_TENSES and not is_routine and cues[Cue.DURATION].text.lower().startswith("for"),
        Cue.UP_TO_NOW in cues and tense is Tense.PRESENT_SIMPLE and not (is_state or is_routine),
        has_since and is_main and not plan.is_perfect,
        plan.is_continuous and plan.verb in verbs.MOSTLY_STATIVE_VERBS - {"be"},
        plan.is_continuous and plan.verb == "have" and has_possession(context, clause),
        _has_mixed_times(context, sentence, clause, plan, cues),
    )
    return any(conflicts)


def _move_to_past(plan: VerbPlan, rule: Rule, trigger: str) -> Repair:
    if plan.is_perfect and plan.time is Time.PRESENT:
        rule = Rule.FINISHED_TIME
    return Repair(replace(plan, time=Time.PAST, is_perfect=False), rule, trigger)


def _dates_verb(context: Context, clause: Clause, cues: Cues, cue: Cue) -> bool:
    """Return whether the expression for `cue` certainly gives the time of the finite verb."""
    expression = cues.get(cue)
    other_times = {Cue.FINISHED, Cue.FUTURE, Cue.NOW, Cue.THIS_MOMENT, Cue.SINCE} - {cue}
    if expression is None or cues.keys() & other_times:
        return False
    if expression.start < clause.start:
        return clause.role is not Role.ADVERBIAL
    if clause.verb == "be" and expression.start == clause.chain.end and not clause.is_wh_question:
        return False
    if non_finite_start := clause.tail.non_finite_start:
        is_governed = cue is Cue.FINISHED and clause.tail.complement is Complement.VERB
        is_purpose = cue is Cue.FINISHED and context.words[non_finite_start] == "to"
        if non_finite_start < expression.start and not (is_governed or (is_purpose and clause.verb != "be")):
            return clause.verb == "go"
    if cue is Cue.FUTURE:
        # "I bought a ticket for the show tomorrow" dates the show.
        return not {"for", "about"} & set(context.words[clause.chain.end : expression.start])
    is_topic = "about" in context.words[clause.chain.end : expression.start] and clause.verb == "be"
    return clause.verb not in verbs.RETROSPECTIVE_VERBS and not is_topic


def _find_since(context: Context, sentence: Sentence, clause: Clause, cues: Cues) -> str:
    """Return the "since" phrase that gives a starting time, as opposed to a reason."""
    if clause.subject and context.words[clause.subject.head] == "it" and clause.verb == "be":
        return ""
    for other in sentence.clauses:
        is_age = other.chain.verbs[0].word in {"was", "were"} and (
            Tag.NUMBER in context.tokens[other.chain.end].tags
            or context.words[other.end - 1] in {"born", "young", "little", "small", "baby", "child"}
        )
        if other.connector == "since" and other.start == clause.end + 1 and is_age:
            return context.get_text(clause.end, other.end)
    expression = cues.get(Cue.SINCE) or cues.get(Cue.SINCE_DURATION)
    is_phrase = expression and not any(other.connector == "since" for other in sentence.clauses)
    is_superlative = any(word.endswith("st") and word != "last" for word in context.words[clause.chain.end : clause.end])
    return expression.text if expression and is_phrase and not is_superlative else ""


def _is_future_condition(context: Context, sentence: Sentence, clause: Clause) -> bool:
    if clause.role is not Role.ADVERBIAL or clause.connector not in FUTURE_BARRING_CONNECTORS:
        return False
    is_request = clause.subject is not None and context.words[clause.subject.head] == "you"
    return not (is_request and clause.connector == "if") and any(
        other.role is Role.MAIN and read_plan(context, sentence, other).time is Time.FUTURE
        for other in sentence.clauses
    )


def _find_past_anchor(
    context: Context, sentence: Sentence, clause: Clause, plan: VerbPlan
) -> Clause | None:
    """Return a past clause that describes the same occasion as `clause`."""
    for other in sentence.clauses:
        other_plan = read_plan(context, sentence, other)
        is_dated = _dates_verb(context, other, find_clause_expressions(context, sentence, other), Cue.FINISHED)
        if other is clause or other_plan.modal or not (other_plan.time is Time.PAST or is_dated):
            continue
        connectors = {item.connector for item in (clause, other) if item.role is Role.ADVERBIAL}
        is_pair = {clause.role, other.role} == {Role.MAIN, Role.ADVERBIAL} and len(sentence.clauses) == 2
        if is_pair and connectors <= {"when", "while"} and plan.verb not in verbs.RETROSPECTIVE_VERBS:
            return other
        is_action = plan.tense is Tense.PRESENT_SIMPLE and plan.verb not in verbs.STATE_OR_ACTION_VERBS
        if is_pair and is_action and connectors <= {"before", "after", "once", "until"}:
            return other
        is_sequel = clause.connector == "and" and other.end < clause.start and other.role is Role.MAIN
        if is_sequel and is_action and (clause.shares_subject or is_dated):
            return other
    return None


def _is_unmarked_past(clause: Clause, cues: Cues) -> bool:
    """Return whether the verb may be a present without -s, as in "He read every day"."""
    return clause.chain.verbs[0].word == clause.verb and Cue.FINISHED not in cues


def has_possession(context: Context, clause: Clause) -> bool:
    direct_object = clause.tail.first_object
    head = context.tokens[direct_object.head] if direct_object else None
    return head is not None and (head.entry.singular or head.word) in POSSESSIONS


def _has_mixed_times(
    context: Context, sentence: Sentence, clause: Clause, plan: VerbPlan, cues: Cues
) -> bool:
    """Return whether one clause is past and a linked one is not, with no word to explain it."""
    if plan.time is Time.PAST or cues or len(sentence.clauses) == 1:
        return False
    for other in sentence.clauses:
        other_plan = read_plan(context, sentence, other)
        if other_plan.time is not Time.PAST or other_plan.modal:
            continue
        is_background = other.role in {Role.COMPLEMENT, Role.RELATIVE}
        is_cause = other.connector in {"because", "since"} or clause.connector in {"so", "but"}
        is_general_truth = clause.role in {Role.COMPLEMENT, Role.RELATIVE} and plan.tense is Tense.PRESENT_SIMPLE and plan.verb != "be"
        if not (is_background or is_cause or is_general_truth):
            return True
    return False
