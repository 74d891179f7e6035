"""Finds wording that is typical of a learner's mistake, but is not certainly wrong."""

from itertools import pairwise

from grammar.lexicon import Tag
from grammar.parsing.syntax import Complement, Role
from grammar.rules.pattern_doubts import has_doubtful_pattern
from grammar.rules.phrase_doubts import has_doubtful_phrase
from grammar.rules.scopes import Scope
from grammar.rules.verb_forms import needs_passive
from grammar.tenses import Person, Time
from grammar.words import collocations
from grammar.words import function_words as words
from grammar.words import verb_classes as verbs
from grammar.words.nouns import ENTERTAINMENT_NOUNS, MASS_NOUNS


def has_doubtful_wording(scope: Scope) -> bool:
    return any(
        is_doubtful(scope)
        for is_doubtful in (
            _has_doubtful_polarity,
            _has_doubtful_coordination,
            _has_doubtful_adverb,
            _has_doubtful_collocation,
            _has_doubtful_comparison,
            _has_doubtful_participle,
            _may_hide_verb,
            has_doubtful_pattern,
            has_doubtful_phrase,
        )
    )


def _has_doubtful_polarity(scope: Scope) -> bool:
    """Recognise a double negative, "I have any money" and "I don't have some money"."""
    clause, plan = scope.clause, scope.plan
    adverbs = {scope.context.words[index] for index in clause.chain.adverbs}
    negations = (adverbs | set(scope.tail_words) | {scope.subject_word}) & words.NEGATIVE_WORDS
    negation_count = len(negations) + plan.is_negative
    first, second = [*scope.tail_words, "", ""][:2]
    is_assertion = clause.role is Role.MAIN and not (clause.is_inverted or clause.is_wh_question)
    needs_negation = (
        "ever" in adverbs
        or scope.tail_words[-1:] == ["yet"]
        or (first == "any" and plan.verb in {"be", "have"} and not plan.modal)
    )
    if negation_count == 0:
        return is_assertion and needs_negation
    needs_either = scope.tail_words[-1:] == ["too"] or "also" in adverbs
    needs_any = first == "some" and second != "of"
    return negation_count > 1 or (is_assertion and (needs_any or needs_either))


def _has_doubtful_coordination(scope: Scope) -> bool:
    """Recognise "can sing and dances" and "am playing and sing"."""
    clause = scope.clause
    is_simple_present = len(clause.chain.verbs) == 1 and scope.plan.time is Time.PRESENT
    if not (clause.shares_subject and clause.connector == "and" and is_simple_present):
        return False
    earlier = [other.plan for other in scope.others if other.clause.end < clause.start]
    return bool(earlier and (earlier[-1].modal or earlier[-1].is_continuous))


def _has_doubtful_adverb(scope: Scope) -> bool:
    """Recognise "go always", "always is late", "am happy very much" and "is beautifully"."""
    chain, tail_words = scope.clause.chain, scope.tail_words
    if not tail_words:
        return False
    if scope.plan.verb != "be":
        return tail_words[0] in words.FREQUENCY_ADVERBS - {"often", "sometimes", "normally"}
    is_adjectival = scope.clause.tail.complement is Complement.ADJECTIVE
    is_adverb_only = scope.context.tokens[chain.end].tags.keys() == {Tag.ADVERB}
    return (
        (len(chain.verbs) == 1 and chain.start < chain.verbs[0].position)
        or (is_adjectival and tail_words[1:] == ["very", "much"])
        or (is_adverb_only and len(tail_words) == 1 and tail_words[0].endswith("ly"))
    )


def _has_doubtful_collocation(scope: Scope) -> bool:
    """Recognise "arrive to", "afraid from", "eat medicine" and "spend an hour to do"."""
    verb, tail = scope.plan.verb, scope.clause.tail
    if verb == "spend" and tail.non_finite_start:
        return scope.context.words[tail.non_finite_start] == "to"
    return (verb, scope.object_noun) in collocations.MISMATCHED_OBJECTS or any(
        pair in collocations.MISMATCHED_PREPOSITIONS for pair in pairwise([verb, *scope.tail_words])
    )


def _has_doubtful_comparison(scope: Scope) -> bool:
    """Recognise a "than" that follows no comparative: "the tallest than me"."""
    if "than" not in scope.tail_words:
        return False
    end = scope.clause.chain.end + scope.tail_words.index("than")
    earlier_words = scope.context.words[scope.clause.chain.start : end]
    return not any(
        word in words.COMPARATIVES or (word.endswith("er") and word not in {"prefer", "water"})
        for word in earlier_words
    )


def _has_doubtful_participle(scope: Scope) -> bool:
    """Recognise "I am boring", "The film is bored", "It broke by Ben" and "They were danced"."""
    verb, tail_words = scope.plan.verb, scope.tail_words
    if scope.subject_word in ENTERTAINMENT_NOUNS:
        predicate_words = [scope.clause.chain.verbs[-1].word, *tail_words[:2]]
        return not words.EMOTION_PARTICIPLES.isdisjoint(predicate_words)
    if verb in verbs.PASSIVE_PRONE_VERBS and tail_words[:1] == ["by"] and needs_passive(scope):
        return not scope.plan.is_passive
    if scope.subject_word == "they" and scope.plan.is_passive and verb in verbs.ACTIVITY_VERBS:
        return "by" not in tail_words
    is_feeling = (verb == "be" and scope.subject_word in {"i", "we"}) or (
        verb == "feel" and scope.has_person_subject
    )
    is_adjectival = scope.clause.tail.complement is Complement.ADJECTIVE
    return is_feeling and is_adjectival and not words.PARTICIPIAL_ADJECTIVES.isdisjoint(tail_words)


def _may_hide_verb(scope: Scope) -> bool:
    """Return whether a word by "be" may be a main verb: "Is the dog bark?", "am like cats"."""
    clause, tokens = scope.clause, scope.context.tokens
    subject, direct_object = clause.subject, clause.tail.first_object
    if clause.verb != "be" or subject is None or scope.subject_word in {"there", "here"}:
        return False
    first_word, second_word = [*scope.tail_words, "", ""][:2]
    if first_word == "like" and second_word not in words.DETERMINERS | {""}:
        return True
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
    is_substance = is_substance and not (
        scope.has_person_subject or Tag.NAME in tokens[subject.head].tags
    )
    return not (is_plural_match or (is_single_word and is_substance))
