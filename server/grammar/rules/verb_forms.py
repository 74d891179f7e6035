"""Works out what a faulty verb chain was meant to express."""

from dataclasses import replace

from grammar.inflection import MODALS, SpellingRule, inflect_verb
from grammar.lexicon import Slot, is_often_passive
from grammar.parsing.syntax import Clause, Complement
from grammar.results import Rule
from grammar.rules.scopes import Repair, Scope
from grammar.tenses import Time
from grammar.time_expressions import Cue, find_time_expressions
from grammar.words import verb_classes as verbs
from grammar.words.function_words import EMOTION_PARTICIPLES, OBJECT_CASE
from grammar.words.nouns import ENTERTAINMENT_NOUNS, VEHICLES
from grammar.words.time_words import DEICTIC_DAYS

_GOVERNING_AUXILIARIES = {
    Rule.BASE_AFTER_DO: "do",
    Rule.PARTICIPLE_AFTER_HAVE: "have",
    Rule.ING_AFTER_BE: "be",
    Rule.EXTRA_BE: "be",
    Rule.PARTICIPLE_IN_PASSIVE: "be",
}
_OFTEN_INTRANSITIVE_VERBS = frozenset().union(
    verbs.ACTION_VERBS,
    verbs.ERGATIVE_VERBS,
    verbs.INTRANSITIVE_VERBS,
    verbs.LINKING_VERBS,
    verbs.MOSTLY_STATIVE_VERBS,
    verbs.TIMETABLE_VERBS,
    verbs.PUNCTUAL_VERBS,
)


def repair_verb_form(scope: Scope) -> Repair:
    clause, plan = scope.clause, scope.plan
    main, trigger = clause.chain.verbs[-1], _find_governing_auxiliary(clause)
    is_ing = main.has_slot(Slot.PRESENT_PARTICIPLE)
    match clause.fault:
        case None if main.reading.is_misspelt:
            is_irregular = inflect_verb(main.base).past_rule is SpellingRule.IRREGULAR
            is_regularized = is_irregular and main.has_slot(Slot.PAST)
            return Repair(plan, Rule.IRREGULAR_FORM if is_regularized else Rule.SPELLING)
        case Rule.MISSING_BE | Rule.MISSING_HAVE:
            return _repair_missing_auxiliary(scope)
        case Rule.PARTICIPLE_AFTER_HAVE if is_ing and not plan.is_continuous:
            return Repair(replace(plan, is_continuous=True), Rule.MISSING_BE, trigger)
        case Rule.BASE_AFTER_MODAL if (
            is_ing and not plan.is_continuous and scope.has_cue(Cue.POINT)
        ):
            return Repair(replace(plan, is_continuous=True), Rule.MISSING_BE, trigger)
        case Rule.BASE_AFTER_MODAL if main.has_slot(Slot.PAST_PARTICIPLE) and scope.has_cue(
            Cue.DEADLINE
        ):
            return Repair(replace(plan, is_perfect=True), Rule.MISSING_HAVE)
        case Rule.BASE_AFTER_DO if main.has_slot(Slot.PAST_PARTICIPLE) and _needs_perfect(scope):
            perfect = replace(plan, time=Time.PRESENT, is_perfect=True)
            return Repair(perfect, Rule.WRONG_AUXILIARY, trigger)
        case Rule.BASE_AFTER_DO if _is_state_participle(scope):
            return Repair(replace(plan, is_passive=True), Rule.WRONG_AUXILIARY, trigger)
        case Rule.BASE_AFTER_DO if is_ing and _is_in_progress(scope):
            return Repair(replace(plan, is_continuous=True), Rule.WRONG_AUXILIARY, trigger)
        case Rule.NEGATION if "yet" in scope.tail_words and not plan.modal:
            plan = replace(plan, is_perfect=True)
        case Rule.ING_AFTER_BE:
            return _repair_be_with_base_form(scope, trigger)
        case Rule.EXTRA_BE:
            return _repair_extra_be(scope, trigger)
        case Rule.PARTICIPLE_IN_PASSIVE:
            plan = replace(plan, is_passive=True)
        case Rule.THERE_BE | Rule.WRONG_AUXILIARY:
            trigger = clause.chain.verbs[0].full_word
            plan = replace(plan, verb="be") if len(clause.chain.verbs) == 1 else plan
        case Rule.QUESTION_ORDER | Rule.MISSING_DO:
            plan = replace(plan, is_inverted=True)
    return Repair(plan, clause.fault, trigger)


def needs_passive(scope: Scope) -> bool:
    """Return whether the subject undergoes the action: "The house (build) in 1990"."""
    clause = scope.clause
    preposition, following = [*scope.tail_words, "", ""][:2]
    if preposition == "by" and clause.verb not in verbs.INTRANSITIVE_VERBS | verbs.MOTION_VERBS:
        is_means = following in VEHICLES or following.endswith(("self", "selves"))
        starts = [expression.start for expression in find_time_expressions(scope.context)]
        if not is_means and clause.chain.end not in starts:
            return True
    has_complement = clause.tail.complement in {Complement.OBJECT, Complement.VERB}
    has_object = has_complement and scope.object_noun not in DEICTIC_DAYS
    is_personal = clause.subject is None or scope.subject_word in OBJECT_CASE
    is_active = has_object or is_personal or clause.is_wh_question
    return clause.verb in verbs.PASSIVE_PRONE_VERBS and not is_active


def _needs_perfect(scope: Scope) -> bool:
    """Recognise "Are you finish?" and "Did you ever been there?", which ask for a result."""
    if scope.has_cue(Cue.NOW, Cue.HABIT, Cue.FINISHED):
        return False
    is_finished = scope.plan.verb == "finish" and scope.plan.time is Time.PRESENT
    has_adverb = not {"already", "yet", "ever"}.isdisjoint(scope.context.words)
    return is_finished or has_adverb or scope.is_visit


def _is_state_participle(scope: Scope) -> bool:
    """Recognise "We don't allowed to run" and "I don't scared", which need "be"."""
    is_state = scope.clause.chain.verbs[-1].word in EMOTION_PARTICIPLES | {"allowed", "supposed"}
    return is_state and scope.clause.tail.first_object is None


def _is_in_progress(scope: Scope) -> bool:
    is_present = scope.plan.time is Time.PRESENT and scope.clause.subject is not None
    return is_present and not (scope.may_be_state or scope.has_cue(Cue.HABIT, Cue.FINISHED))


def _may_be_passive(scope: Scope) -> bool:
    """Guess that "will be cancel" lacks -ed rather than -ing, from how the verb is mostly used."""
    clause = scope.clause
    has_complement = clause.tail.complement in {Complement.OBJECT, Complement.ADJECTIVE}
    if inflect_verb(clause.verb).past_participle[0] in EMOTION_PARTICIPLES:
        # "I am scare" means "scared", but "The film is excite" means "exciting".
        return not has_complement and scope.subject_word not in ENTERTAINMENT_NOUNS
    is_often_active = clause.verb in _OFTEN_INTRANSITIVE_VERBS or scope.has_person_subject
    return is_often_passive(clause.verb) and not (
        is_often_active or has_complement or clause.is_wh_question
    )


def _repair_missing_auxiliary(scope: Scope) -> Repair:
    clause, plan = scope.clause, scope.plan
    finished = scope.cues.get(Cue.FINISHED)
    if clause.is_wh_question and clause.subject and clause.subject.start > clause.start:
        plan = replace(plan, is_inverted=True)
    if clause.chain.verbs[0].has_slot(Slot.PRESENT_PARTICIPLE):
        time = Time.PAST if finished else Time.PRESENT
        return Repair(replace(plan, time=time, is_continuous=True), Rule.MISSING_BE)
    if clause.chain.verbs[0].word == "born" or needs_passive(scope):
        return Repair(replace(plan, time=Time.PAST, is_passive=True), Rule.MISSING_BE)
    if finished:
        return Repair(replace(plan, time=Time.PAST), Rule.PAST_TIME, finished.text)
    return Repair(replace(plan, is_perfect=True), Rule.MISSING_HAVE)


def _repair_extra_be(scope: Scope, trigger: str) -> Repair:
    chain = scope.clause.chain
    plan = replace(scope.plan, is_passive=False)
    if chain.verbs[1].base in MODALS:
        return Repair(plan, Rule.EXTRA_BE, trigger)
    is_result = chain.verbs[1].has_slot(Slot.PAST_PARTICIPLE) and _needs_perfect(scope)
    if chain.verbs[1].has_slot(Slot.PAST) and len(chain.verbs) == 2 and not is_result:
        plan = replace(plan, time=Time.PAST)
    elif chain.verbs[0].base == "be" and chain.verbs[1].has_slot(Slot.PAST_PARTICIPLE):
        return Repair(replace(plan, is_perfect=True), Rule.WRONG_AUXILIARY, trigger)
    needs_do = plan.is_inverted or plan.is_negative
    return Repair(plan, Rule.WRONG_AUXILIARY if needs_do else Rule.EXTRA_BE, trigger)


def _repair_be_with_base_form(scope: Scope, trigger: str) -> Repair:
    """Choose between "is playing", "plays", "has played" and "is played" for "is play"."""
    plan = replace(scope.plan, is_passive=False)
    if needs_passive(scope) or _may_be_passive(scope):
        return Repair(replace(plan, is_passive=True), Rule.PARTICIPLE_IN_PASSIVE, trigger)
    is_finite_be = len(scope.clause.chain.verbs) == 2
    if is_finite_be and _needs_perfect(scope):
        return Repair(replace(plan, is_perfect=True), Rule.WRONG_AUXILIARY, trigger)
    is_state = plan.verb in verbs.MOSTLY_STATIVE_VERBS or (
        is_finite_be and scope.may_be_state and not scope.has_cue(Cue.NOW, Cue.THIS_MOMENT)
    )
    is_completed = scope.has_cue(Cue.FINISHED) and not scope.has_cue(Cue.POINT)
    if is_state or (is_finite_be and (is_completed or scope.has_cue(Cue.HABIT))):
        needs_do = is_finite_be and (plan.is_inverted or plan.is_negative)
        return Repair(plan, Rule.WRONG_AUXILIARY if needs_do else Rule.EXTRA_BE, trigger)
    return Repair(replace(plan, is_continuous=True), Rule.ING_AFTER_BE, trigger)


def _find_governing_auxiliary(clause: Clause) -> str:
    """Return the auxiliary that the fault concerns, or an empty string."""
    if clause.fault is Rule.BASE_AFTER_MODAL:
        return clause.chain.verbs[0].base
    base = _GOVERNING_AUXILIARIES.get(clause.fault) if clause.fault else None
    auxiliaries = reversed(clause.chain.verbs[:-1])
    return next((verb.full_word for verb in auxiliaries if verb.base == base), "")
