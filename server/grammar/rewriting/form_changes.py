"""Turns a sentence into a statement, a negative or a question."""

from dataclasses import replace

from grammar.parsing.syntax import Finding, Role
from grammar.rewriting.drafts import Draft
from grammar.tenses import Form
from grammar.time_expressions import Cue
from grammar.words import split_words
from grammar.words.function_words import (
    INDEFINITE_PRONOUNS,
    NEGATIVE_WORDS,
    NON_ASSERTIVE_WORDS,
)

# "Not" after such a subject is ambiguous, and the natural negative replaces the subject.
_QUANTIFIED_SUBJECTS = INDEFINITE_PRONOUNS | split_words("all both every each")


def change_form(draft: Draft, form: Form) -> bool:
    """Apply `form` to the main clause of `draft`. Return False when no safe change is known."""
    main, plan = draft.scopes[0], draft.plans[0]
    if any(other.clause.role is Role.MAIN for other in draft.scopes[1:]):
        return False
    if main.clause.is_wh_question:
        return form is Form.QUESTION
    if not _allows_form(draft, form):
        return False
    is_negative, is_inverted = form is Form.NEGATIVE, form is Form.QUESTION
    draft.plans[0] = replace(plan, is_negative=is_negative, is_inverted=is_inverted)
    if draft.plans[0] != plan:
        _swap_polarity_words(draft, form)
    if is_inverted and not plan.is_inverted:
        _move_fronted_time(draft)
    return True


def _allows_form(draft: Draft, form: Form) -> bool:
    clause = draft.scopes[0].clause
    words = set(draft.context.words[clause.start : clause.end])
    if form is not Form.NEGATIVE:
        needs_negation = form is Form.STATEMENT and bool(words & {"ever", "yet"})
        return clause.subject is not None and not needs_negation
    if clause.subject and draft.context.words[clause.subject.start] in _QUANTIFIED_SUBJECTS:
        return False
    has_yet_form = draft.plans[0].is_perfect and len(draft.scopes) == 1
    return not (words & (NEGATIVE_WORDS | {"let", "just"})) and (
        "already" not in words or has_yet_form
    )


def _swap_polarity_words(draft: Draft, form: Form) -> None:
    """Swap "some" and "any", "too" and "either", and "already" and "yet" to suit `form`."""
    clause, words = draft.scopes[0].clause, draft.context.words
    assertive = {value: key for key, value in NON_ASSERTIVE_WORDS.items()}
    swaps = assertive if form is Form.STATEMENT else NON_ASSERTIVE_WORDS
    # An offer or a request keeps "some": "Can I have some tea?"
    if form is Form.QUESTION and draft.plans[0].modal in {"can", "could", "may", "would"}:
        return
    for index in range(clause.chain.start, clause.end):
        word, is_final = words[index], index == clause.end - 1
        is_swappable = word not in {"too", "either"} or (is_final and form is not Form.QUESTION)
        if word in swaps and is_swappable and words[index + 1] != "of":
            draft.edits.append(Finding(index, index + 1, replacement=swaps[word]))
        elif word == "already" and form is Form.NEGATIVE:
            draft.edits.append(Finding(index, index + 1))
            draft.suffix = "yet"


def _move_fronted_time(draft: Draft) -> None:
    """Ask "Will you go tomorrow?" rather than "Tomorrow will you go?"."""
    main = draft.scopes[0]
    for expression in main.cues.values():
        end = expression.end + (draft.context.words[expression.end] == ",")
        is_fronted = expression.start == 0 and end == main.clause.start
        is_movable = expression.cue is not Cue.THIS_MOMENT and len(draft.scopes) == 1
        if is_fronted and is_movable and expression not in draft.removed:
            draft.delete_expression(expression)
            draft.suffix = expression.text[0].lower() + expression.text[1:]
