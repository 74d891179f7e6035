"""Finds mistakes in the choice or the number of a word after the verb."""

from collections.abc import Iterator

from grammar.lexicon import Slot, Tag, get_slot_forms
from grammar.noun_forms import pluralize_noun
from grammar.parsing.syntax import Finding, NounPhrase, Role
from grammar.results import Rule
from grammar.rules.scopes import Scope
from grammar.tenses import Person
from grammar.time_expressions import Cue
from grammar.words import collocations, nouns
from grammar.words.function_words import POSSESSIVE_DETERMINERS, PREPOSITIONS

_SWITCH_PARTICLES = {"open": "on", "close": "off"}


def find_word_mistakes(scope: Scope) -> Iterator[Finding]:
    yield from _check_time_preposition(scope)
    direct_object = scope.clause.tail.first_object
    if scope.clause.verb == "discuss" and scope.tail_words[:1] == ["about"]:
        yield from _remove_preposition(scope, scope.clause.chain.end, scope.clause.end)
    elif direct_object and scope.clause.verb in _SWITCH_PARTICLES:
        yield from _check_appliance(scope)
    elif direct_object and scope.clause.verb == "have":
        yield from _check_hair(scope, direct_object)
    elif direct_object and scope.clause.verb == "be":
        yield from _check_predicate_number(scope, direct_object)


def _check_time_preposition(scope: Scope) -> Iterator[Finding]:
    """Check for "in last week" and "on yesterday"."""
    clause = scope.clause
    expression = scope.cues.get(Cue.FINISHED) or scope.cues.get(Cue.FUTURE)
    if expression is None or scope.context.words[expression.start - 1] not in {"in", "on"}:
        return
    # In "What did you work on yesterday?", the preposition's object comes earlier.
    has_gap = clause.is_wh_question or clause.role is not Role.MAIN or scope.plan.is_passive
    is_particle = clause.verb in collocations.ON_OR_IN_PHRASAL_VERBS | {"be", "have"} or (
        expression.start - 1 == clause.chain.end
    )
    may_be_stranded = has_gap or is_particle or clause.tail.non_finite_start
    is_fronted = expression.start - 1 == scope.sentence.start
    is_activity = clause.verb == "go" and clause.tail.non_finite_start == clause.chain.end
    if is_fronted or is_activity or not may_be_stranded:
        yield from _remove_preposition(scope, expression.start - 1, expression.end)


def _remove_preposition(scope: Scope, start: int, end: int) -> Iterator[Finding]:
    if remainder := scope.context.get_text(start + 1, end):
        yield Finding(start, end, Rule.EXTRA_PREPOSITION, remainder, remainder)


def _check_appliance(scope: Scope) -> Iterator[Finding]:
    """Check for "open the light"."""
    main = scope.clause.chain.verbs[-1]
    if scope.object_noun in collocations.APPLIANCES and not scope.clause.fault:
        verb = get_slot_forms("turn", min(main.reading.slots, default=Slot.BASE))[0]
        replacement = f"{verb} {_SWITCH_PARTICLES[main.base]}"
        span = main.position, main.position + 1
        yield Finding(*span, Rule.TURN_ON_OR_OFF, replacement, scope.object_noun, main.base)


def _check_hair(scope: Scope, phrase: NounPhrase) -> Iterator[Finding]:
    """Check for "has a long hair". "Has a long hair on her coat" counts one strand."""
    words = scope.context.words
    is_described = words[phrase.start] in {"a", "an"} and phrase.head > phrase.start + 1
    if words[phrase.head] == "hair" and is_described and words[phrase.end] not in PREPOSITIONS:
        replacement = scope.context.get_text(phrase.start + 1, phrase.end)
        yield Finding(phrase.start, phrase.end, Rule.UNCOUNTABLE_NOUN, replacement, "hair")


def _check_predicate_number(scope: Scope, phrase: NounPhrase) -> Iterator[Finding]:
    """Check for "We are student" and "This is my books"."""
    context, subject, noun = scope.context, scope.clause.subject, scope.object_noun
    is_countable = noun in nouns.COUNT_NOUNS or noun in nouns.PERSON_NOUNS
    is_list = (
        context.words[phrase.end] in {"and", "or", ",", "with"} or phrase.end > phrase.head + 1
    )
    if subject is None or subject.is_number_neutral or not is_countable or is_list:
        return
    is_demonstrative = scope.subject_word in {"this", "that", "these", "those"}
    is_pronoun = scope.subject_word in {"i", "he", "she", "we", "they"}
    is_plural = subject.person in {Person.WE, Person.THEY}
    is_identity = is_demonstrative or (
        noun in nouns.PERSON_NOUNS and (is_pronoun or is_plural or scope.has_person_subject)
    )
    if scope.subject_word in {"there", "here", "you"} or not is_identity:
        return
    if is_plural == (phrase.person is Person.THEY):
        return
    first = context.tokens[phrase.start]
    is_number_free = first.word in POSSESSIVE_DETERMINERS or bool(first.tags.keys() - {Tag.NUMBER})
    span, trigger = (phrase.head, phrase.head + 1), scope.subject_text
    if is_number_free and is_plural:
        yield Finding(*span, Rule.PLURAL_NOUN, pluralize_noun(noun)[0], trigger)
    elif is_number_free:
        yield Finding(*span, Rule.SINGULAR_NOUN, noun, trigger)
    else:
        yield Finding(phrase.start, phrase.end)
