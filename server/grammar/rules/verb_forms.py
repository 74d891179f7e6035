"""Works out what a faulty verb chain was meant to express."""

from dataclasses import replace
from typing import NamedTuple

from grammar.inflection import SpellingRule, inflect_verb
from grammar.lexicon import Slot
from grammar.parsing.context import Context
from grammar.parsing.syntax import Clause, Complement, Sentence
from grammar.results import Rule
from grammar.tenses import Time
from grammar.time_expressions import (
    Cue,
    TimeExpression,
    find_clause_expressions,
    find_time_expressions,
)
from grammar.verb_plans import VerbPlan, read_plan
from grammar.words.function_words import OBJECT_CASE
from grammar.words.nouns import VEHICLES
from grammar.words.verb_classes import (
    INTRANSITIVE_VERBS,
    MOSTLY_STATIVE_VERBS,
    PASSIVE_PRONE_VERBS,
    STATE_OR_ACTION_VERBS,
)


class Repair(NamedTuple):
    """The intended verb chain. `rule` is None when the chain already expresses it."""

    plan: VerbPlan
    rule: Rule | None = None
    trigger: str = ""


def repair_verb_form(context: Context, sentence: Sentence, clause: Clause) -> Repair:
    plan = read_plan(context, sentence, clause)
    cues = find_clause_expressions(context, sentence, clause)
    fault, main = clause.fault, clause.chain.verbs[-1]
    trigger = _find_governing_auxiliary(clause)
    is_past = Cue.FINISHED in cues
    match fault:
        case None if main.reading.is_misspelt:
            is_irregular = inflect_verb(main.base).past_rule is SpellingRule.IRREGULAR
            is_regularized = is_irregular and main.has_slot(Slot.PAST)
            return Repair(plan, Rule.IRREGULAR_FORM if is_regularized else Rule.SPELLING)
        case Rule.MISSING_BE:
            time = Time.PAST if is_past or main.word == "born" else Time.PRESENT
            is_passive = plan.is_passive or main.word == "born"
            plan = replace(plan, time=time, is_continuous=main.word != "born", is_passive=is_passive)
            plan = replace(plan, is_inverted=_needs_inversion(clause))
        case Rule.MISSING_HAVE if has_agent(context, clause):
            return Repair(replace(plan, time=Time.PAST, is_passive=True), Rule.MISSING_BE)
        case Rule.MISSING_HAVE if is_past:
            return Repair(replace(plan, time=Time.PAST), Rule.PAST_TIME, cues[Cue.FINISHED].text)
        case Rule.MISSING_HAVE:
            plan = replace(plan, is_perfect=True)
        case Rule.PARTICIPLE_AFTER_HAVE if main.has_slot(Slot.PRESENT_PARTICIPLE):
            return Repair(replace(plan, is_continuous=True), Rule.MISSING_BE, trigger)
        case Rule.ING_AFTER_BE:
            return _repair_be_with_base_form(context, clause, plan, cues, trigger)
        case Rule.EXTRA_BE:
            is_past = main.has_slot(Slot.PAST) and len(clause.chain.verbs) == 2
            plan = replace(plan, is_passive=False, time=Time.PAST if is_past else plan.time)
            if main.has_slot(Slot.PAST_PARTICIPLE) and not main.has_slot(Slot.PAST):
                is_perfect = plan.time is Time.PRESENT
                return Repair(replace(plan, is_perfect=is_perfect), Rule.WRONG_AUXILIARY, trigger)
        case Rule.PARTICIPLE_IN_PASSIVE:
            plan = replace(plan, is_passive=True)
        case Rule.THERE_BE | Rule.WRONG_AUXILIARY:
            plan, trigger = replace(plan, verb="be"), main.word
        case Rule.QUESTION_ORDER | Rule.MISSING_DO:
            plan = replace(plan, is_inverted=True)
    return Repair(plan, fault, trigger)


def has_agent(context: Context, clause: Clause) -> bool:
    """Return whether "by" and an agent follow the verb, as in a passive."""
    preposition, following = context.tokens[clause.chain.end : clause.chain.end + 2]
    is_means = following.word in VEHICLES or following.word.endswith(("self", "selves"))
    is_deadline = any(
        expression.start == clause.chain.end for expression in find_time_expressions(context)
    )
    is_transitive = clause.verb not in INTRANSITIVE_VERBS | {"walk", "run", "stand", "play", "be"}
    return preposition.word == "by" and is_transitive and not is_means and not is_deadline


def _repair_be_with_base_form(
    context: Context, clause: Clause, plan: VerbPlan, cues: dict[Cue, TimeExpression], trigger: str
) -> Repair:
    """Choose between "is playing", "plays" and "is played" for "is play"."""
    plan = replace(plan, is_passive=False)
    if has_agent(context, clause) or lacks_agent_subject(context, clause):
        return Repair(replace(plan, is_passive=True), Rule.PARTICIPLE_IN_PASSIVE, trigger)
    has_object = clause.tail.complement is Complement.OBJECT
    is_state = plan.verb in MOSTLY_STATIVE_VERBS or (
        plan.verb in STATE_OR_ACTION_VERBS and len(clause.chain.verbs) == 2 and has_object
    )
    is_completed = Cue.FINISHED in cues and Cue.POINT not in cues
    is_simple = is_state or Cue.HABIT in cues or is_completed or plan.verb == "live"
    if is_simple and len(clause.chain.verbs) == 2 + (is_state and plan.time is Time.FUTURE):
        needs_do = plan.is_inverted or plan.is_negative
        return Repair(plan, Rule.WRONG_AUXILIARY if needs_do else Rule.EXTRA_BE, trigger)
    return Repair(replace(plan, is_continuous=True), Rule.ING_AFTER_BE, trigger)


def lacks_agent_subject(context: Context, clause: Clause) -> bool:
    """Return whether the subject undergoes the action, as in "The house was build in 1990"."""
    has_object = clause.tail.complement in {Complement.OBJECT, Complement.VERB}
    is_personal = clause.subject is None or context.words[clause.subject.head] in OBJECT_CASE
    return clause.verb in PASSIVE_PRONE_VERBS and not (has_object or is_personal or clause.is_wh_question)


def _needs_inversion(clause: Clause) -> bool:
    return clause.is_wh_question and clause.subject is not None and clause.subject.start > clause.start


def _find_governing_auxiliary(clause: Clause) -> str:
    """Return the auxiliary that the fault concerns, or an empty string."""
    bases = {
        Rule.BASE_AFTER_DO: "do",
        Rule.PARTICIPLE_AFTER_HAVE: "have",
        Rule.ING_AFTER_BE: "be",
        Rule.EXTRA_BE: "be",
        Rule.PARTICIPLE_IN_PASSIVE: "be",
    }
    if clause.fault is Rule.BASE_AFTER_MODAL:
        return clause.chain.verbs[0].base
    base = bases.get(clause.fault) if clause.fault else None
    return next((verb.full_word for verb in reversed(clause.chain.verbs[:-1]) if verb.base == base), "")
