"""Fills the blanks of a template, in the order in which their answers become certain."""

from collections.abc import Sequence
from dataclasses import replace

from grammar.blanks.hints import answer_hint, create_placeholder
from grammar.blanks.options import choose_option
from grammar.blanks.templates import read_template
from grammar.blanks.trials import Trial, Worksheet
from grammar.parsing.context import MAX_STEP_COUNT
from grammar.results import BlankAnswer, BlankReason, BlankResult
from grammar.tenses import Tense


def fill_blanks(
    text: str, *, options: Sequence[str] = (), tense: Tense | None = None
) -> BlankResult | None:
    """Fill the blanks of `text`. Return None when no answer can be justified.

    `options` are the choices for a single blank, and `tense` is a tense that the exercise names.
    """
    template = read_template(text, options)
    if template is None:
        return None
    placeholders = [
        blank.options[0] if blank.options else create_placeholder(blank)
        for blank in template.blanks
    ]
    worksheet = Worksheet(template, placeholders, tense)
    answers: dict[int, BlankAnswer] = {}
    has_guessed = False
    while worksheet.unfilled:
        found = _find_next_answer(worksheet)
        if found is None:
            return None
        index, answer = found
        # An answer that builds on a guess is itself a guess.
        has_guessed = has_guessed or answer.reason is BlankReason.AMBIGUOUS
        answers[index] = replace(answer, reason=BlankReason.AMBIGUOUS) if has_guessed else answer
        worksheet.fill_blank(index, answer.text)
    completed = Trial(worksheet, 0, worksheet.fillers[0])
    if completed.has_mistake or not completed.scopes:
        return None
    return BlankResult(completed.context.text, tuple(answers[key] for key in sorted(answers)))


def _find_next_answer(worksheet: Worksheet) -> tuple[int, BlankAnswer] | None:
    """Return the first certain answer, or else the first ambiguous one."""
    guess = None
    for index in sorted(worksheet.unfilled):
        options = worksheet.template.blanks[index].options
        answer = (
            choose_option(worksheet, index, options) if options else answer_hint(worksheet, index)
        )
        if worksheet.step_count > MAX_STEP_COUNT:
            return None
        if answer and answer.reason is not BlankReason.AMBIGUOUS:
            return index, answer
        if answer and guess is None:
            guess = index, answer
    return guess
