"""Finds clauses that are unusual enough not to be approved, but are not certainly wrong."""

from grammar.lexicon import Tag
from grammar.parsing.syntax import Complement, Role
from grammar.rules.scopes import Scope
from grammar.tenses import Person, Tense, Time
from grammar.time_expressions import Cue, find_time_expressions, list_mentioned_times
from grammar.words import function_words as words
from grammar.words import verb_classes as verbs
from grammar.words.nouns import MASS_NOUNS, POSSESSIONS


def is_doubtful(scope: Scope) -> bool:
    if _has_doubtful_polarity(scope) or _has_doubtful_wording(scope) or _may_hide_verb(scope):
        return True
    if scope.plan.modal not in {"", "can"} or scope.clause.subject is None:
        return False
    if _has_doubtful_time(scope) or any(_has_mixed_times(scope, other) for other in scope.others):
        return True
    return not scope.plan.modal and _has_doubtful_aspect(scope)


def _has_doubtful_polarity(scope: Scope) -> bool:
    clause = scope.clause
    adverbs = {scope.context.words[index] for index in clause.chain.adverbs}
    negations = (adverbs | set(scope.tail_words) | {scope.subject_word}) & words.NEGATIVE_WORDS
    is_assertion = clause.role is Role.MAIN and not (clause.is_inverted or clause.is_wh_question)
    needs_negation = is_assertion and ("ever" in adverbs or scope.tail_words[-1:] == ["yet"])
    negation_count = len(negations) + scope.plan.is_negative
    return negation_count > 1 or (needs_negation and negation_count == 0)


def _has_doubtful_wording(scope: Scope) -> bool:
    clause, chain = scope.clause, scope.clause.chain
    first, second = [*scope.tail_words, "", ""][:2]
    if clause.shares_subject and len(chain.verbs) == 1 and scope.plan.time is Time.PRESENT:
        # "can sing and dances", "am playing and sing"
        earlier = [other.plan for other in scope.others if other.clause.end < clause.start]
        if (
            earlier
            and (earlier[-1].modal or earlier[-1].is_continuous)
            and clause.connector == "and"
        ):
            return True
    if clause.verb != "be":
        return first in words.FREQUENCY_ADVERBS - {"often", "sometimes", "normally"}
    is_adjectival = clause.tail.complement is Complement.ADJECTIVE
    return any(
        (
            # "I am like apples"
            first == "like" and second not in words.DETERMINERS | {""},
            # "He always is late"
            len(chain.verbs) == 1 and chain.start < chain.verbs[0].position and bool(first),
            # "I am boring"
            scope.subject_word in {"i", "we"}
            and is_adjectival
            and not words.PARTICIPIAL_ADJECTIVES.isdisjoint(scope.tail_words),
        )
    )


def _may_hide_verb(scope: Scope) -> bool:
    """Return whether a noun by "be" may be a main verb: "Is the dog bark?", "is need water"."""
    clause, tokens = scope.clause, scope.context.tokens
    subject, direct_object = clause.subject, clause.tail.first_object
    if clause.verb != "be" or subject is None or scope.subject_word in {"there", "here"}:
        return False
    if clause.is_inverted:
        phrase = direct_object if scope.subject_word in {"this", "that"} else subject
        is_compound = (
            phrase is not None
            and phrase.head > phrase.start
            and Tag.NOUN in tokens[phrase.head - 1].tags
        )
        if phrase and is_compound and tokens[phrase.head].verbs and phrase.end < clause.end:
            return True
    first = tokens[direct_object.start] if direct_object else None
    if (
        direct_object is None
        or first is None
        or not first.verbs
        or first.tags.get(Tag.ADJECTIVE) == 0
    ):
        return False
    is_single_word = direct_object.end == direct_object.start + 1
    is_plural_match = Tag.PLURAL in first.tags and subject.person is not Person.HE
    is_substance = first.word in MASS_NOUNS and len(clause.chain.verbs) == 1
    return not (is_plural_match or (is_single_word and is_substance))


def _has_doubtful_time(scope: Scope) -> bool:
    plan, clause = scope.plan, scope.clause
    is_main = clause.role is Role.MAIN
    times = list_mentioned_times(scope.context, scope.sentence, clause)
    if plan.time is Time.PAST:
        is_intention = clause.tail.non_finite_start is not None
        is_reported = not is_main and any(other.plan.time is Time.PAST for other in scope.others)
        is_future = Time.FUTURE in times and not (is_reported or is_intention)
        return is_future or scope.has_cue(Cue.NOW, Cue.THIS_MOMENT)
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
    is_possession = plan.verb == "have" and scope.object_noun in POSSESSIONS
    if plan.is_continuous and (is_possession or plan.verb in verbs.MOSTLY_STATIVE_VERBS - {"be"}):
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
    is_general_truth = (
        clause.role in dependent_roles and plan.tense is Tense.PRESENT_SIMPLE and plan.verb != "be"
    )
    return not (is_background or is_cause or is_outcome or is_general_truth)
