"""Applies findings to a text."""

from collections.abc import Iterable

from grammar.parsing.context import Context
from grammar.parsing.syntax import Finding
from grammar.results import Mistake
from grammar.tokens import SENTENCE_TERMINATORS


def select_disjoint(findings: Iterable[Finding]) -> list[Finding]:
    """Return the findings in text order. Of two that overlap, the earlier in `findings` stays."""
    selected: list[Finding] = []
    for finding in findings:
        if all(finding.end <= other.start or other.end <= finding.start for other in selected):
            selected.append(finding)
    return sorted(selected, key=lambda finding: finding.start)


def apply_edits(context: Context, findings: Iterable[Finding]) -> str:
    text = context.text
    for finding in reversed(select_disjoint(findings)):
        start, end = context.tokens[finding.start].start, context.tokens[finding.end - 1].end
        replacement = _match_capitalization(context, finding)
        separator = " " if context.is_clitic(finding.start) else ""
        before = text[:start] if replacement else text[:start].rstrip()
        text = before + separator + replacement + text[end:]
    return text.strip()


def describe_mistake(context: Context, finding: Finding) -> Mistake | None:
    """Return the mistake behind `finding`, narrowed to the words that change."""
    if finding.rule is None:
        return None
    wrong = context.get_text(finding.start, finding.end).split()
    right = _match_capitalization(context, finding).split()
    subject_length = len(finding.subject.split())
    if subject_length and wrong[:subject_length] == right[:subject_length]:
        wrong, right = wrong[subject_length:], right[subject_length:]
    if len(wrong) == len(right):
        changed = [index for index, word in enumerate(wrong) if word != right[index]]
        if len(changed) == 1:
            wrong, right = [wrong[changed[0]]], [right[changed[0]]]
    wrong_text, right_text = " ".join(wrong), " ".join(right)
    return Mistake(
        finding.rule, wrong_text, right_text, finding.subject, finding.verb, finding.trigger
    )


def _match_capitalization(context: Context, finding: Finding) -> str:
    replacement = finding.replacement
    is_initial = context.words[finding.start - 1] in SENTENCE_TERMINATORS | {'"'}
    if is_initial and context.tokens[finding.start].text[:1].isupper():
        return replacement[:1].upper() + replacement[1:]
    return replacement
