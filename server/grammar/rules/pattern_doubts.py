"""Finds a verb whose complement is typical of a learner's mistake."""

from grammar.rules.scopes import Scope
from grammar.tenses import Time
from grammar.words import verb_classes as verbs
from grammar.words.function_words import (
    NUMBERS,
    POSSESSIVE_DETERMINERS,
    REFLEXIVES_BY_SUBJECT,
    SIZE_AND_AGE_ADJECTIVES,
    SUBJECT_CASE,
    TASK_ADJECTIVES,
)
from grammar.words.nouns import COUNT_NOUNS, ENTERTAINMENT_NOUNS, PERSON_NOUNS

_PERSON_OBJECTS = frozenset({*SUBJECT_CASE, "you"})
_REFLEXIVES = frozenset(REFLEXIVES_BY_SUBJECT.values())


def has_doubtful_pattern(scope: Scope) -> bool:
    return any(
        is_doubtful(scope)
        for is_doubtful in (
            _has_doubtful_object,
            _has_doubtful_infinitive,
            _has_doubtful_clause,
            _has_doubtful_reflexive,
            _has_doubtful_loan,
            _has_doubtful_result,
            _has_doubtful_trip,
            _has_doubtful_subject,
            _has_doubtful_count,
        )
    )


def _has_doubtful_object(scope: Scope) -> bool:
    """Recognise "suggested me to go", "said me hello" and "asked to him"."""
    if scope.plan.verb in verbs.PERSON_OBJECT_VERBS and scope.tail_words[:1] == ["to"]:
        return not (_PERSON_OBJECTS | POSSESSIVE_DETERMINERS).isdisjoint(scope.tail_words[1:2])
    phrase = scope.clause.tail.first_object
    if phrase is None or scope.plan.verb not in verbs.NO_PERSON_OBJECT_VERBS:
        return False
    is_person = scope.object_noun in _PERSON_OBJECTS | PERSON_NOUNS
    is_name = scope.context.tokens[phrase.head].text.istitle()
    return is_person or (is_name and scope.context.words[phrase.end] == "to")


def _has_doubtful_infinitive(scope: Scope) -> bool:
    """Recognise "am used to get up" and "I am difficult to learn English"."""
    start = scope.clause.tail.non_finite_start
    if start is None or scope.context.words[start] != "to":
        return False
    previous, _, verb = scope.context.words[start - 1 : start + 2]
    if not scope.has_person_subject or verb.endswith("ing"):
        return False
    if previous == "used":
        return scope.plan.is_passive or scope.plan.verb in {"be", "get"}
    return scope.plan.verb == "be" and previous in TASK_ADJECTIVES


def _has_doubtful_clause(scope: Scope) -> bool:
    """Recognise "want that you come", "told that he was ill", "wish I can" and "if I am you"."""
    verb, end = scope.plan.verb, scope.clause.chain.end
    if scope.clause.connector == "if" and scope.subject_word == "i" and verb == "be":
        return scope.tail_words == ["you"] and scope.plan.time is not Time.PAST
    following = [
        other
        for other in scope.others
        if other.clause.start in {end, end + 1} - {scope.clause.start}
    ]
    next_word = scope.context.words[end]
    is_complement = next_word == "that" or (not scope.tail_words and next_word != ",")
    if not following or not is_complement or scope.plan.is_passive:
        return False
    if verb == "wish":
        plan = following[0].plan
        return plan.time is not Time.PAST and plan.modal not in {"could", "would"}
    is_unlinked = following[0].clause.connector in {"", "that"}
    return is_unlinked and verb in verbs.NO_CLAUSE_VERBS and not scope.plan.modal


def _has_doubtful_reflexive(scope: Scope) -> bool:
    """Recognise "She hurt himself"."""
    expected = REFLEXIVES_BY_SUBJECT.get(scope.subject_word)
    if expected is None or scope.clause.tail.non_finite_start:
        return False
    return bool(_REFLEXIVES.intersection(scope.tail_words) - {expected, "yourselves"})


def _has_doubtful_loan(scope: Scope) -> bool:
    """Recognise "Can I lend your pen?" and "I borrowed my pen to him"."""
    if scope.plan.verb == "borrow":
        return "to" in scope.tail_words and not scope.clause.tail.non_finite_start
    is_borrowing = scope.tail_words[:1] == ["your"] and "to" not in scope.tail_words
    return scope.plan.verb == "lend" and (is_borrowing or "from" in scope.tail_words)


def _has_doubtful_subject(scope: Scope) -> bool:
    """Recognise "Here have many cars", "Swim is fun", "My leg is pain" and "It is very well"."""
    verb, subject = scope.plan.verb, scope.subject_text.lower()
    if subject == "here":
        return verb not in {"be", "come", "go"}
    if verb != "be":
        return False
    if subject in verbs.GO_ACTIVITIES - {"fish", "camp", "dance"}:
        return True
    is_well = scope.tail_words in (["well"], ["very", "well"])
    is_thing = scope.subject_word in ENTERTAINMENT_NOUNS | {"weather", "food", "english"}
    return (is_well and is_thing) or scope.tail_words in (["pain"], ["very", "pain"])


def _has_doubtful_result(scope: Scope) -> bool:
    """Recognise "too tall that he ..." and "so tall to sit", but not "so glad to see you"."""
    start = scope.clause.chain.end
    degree, adjective, link = scope.context.words[start : start + 3]
    if (degree, link) == ("so", "to"):
        return adjective in SIZE_AND_AGE_ADJECTIVES | {"tired", "young", "heavy", "hot", "cold"}
    return (degree, link) == ("too", "that")


def _has_doubtful_trip(scope: Scope) -> bool:
    """Recognise "have gone to Japan twice", where a worksheet expects "been"."""
    is_counted = not {"twice", "once", "times", "before"}.isdisjoint(scope.tail_words)
    return scope.plan.verb == "go" and scope.plan.is_perfect and is_counted


def _has_doubtful_count(scope: Scope) -> bool:
    """Recognise "two book", when it is parsed as a clause, and "I am eight years"."""
    if scope.subject_word in NUMBERS or scope.subject_word.isdigit():
        return scope.clause.chain.verbs[-1].word in COUNT_NOUNS
    return (
        scope.plan.verb == "be" and scope.has_person_subject and scope.tail_words[1:] == ["years"]
    )
