"""Wording that several kinds of computed answer share."""

from grammar.results import CheckResult, Mistake
from grammar.tenses import Tense
from tutor.computed.fragments import tidy_sentence
from tutor.content import format_message
from tutor.reply import Language, format_example

MAX_MISTAKE_COUNT = 3


def format_tense_name(tense: Tense, language: Language) -> str:
    bold_name = f"**{tense.name_en}**"
    return bold_name if language is Language.ENGLISH else f"{bold_name}（{tense.name_zh}）"


def describe_mistake(mistake: Mistake, language: Language) -> str:
    change_key = "replacement" if mistake.right else "deletion"
    change = format_message(language, change_key, wrong=mistake.wrong, right=mistake.right)
    reason = format_message(
        language,
        f"mistake.{mistake.rule}",
        subject="I" if mistake.subject == "i" else mistake.subject,
        verb=mistake.verb,
        trigger=mistake.trigger,
    )
    return format_message(language, "mistake", change=change, reason=reason)


def describe_mistakes(mistakes: tuple[Mistake, ...], language: Language) -> list[str]:
    return [describe_mistake(mistake, language) for mistake in mistakes[:MAX_MISTAKE_COUNT]]


def describe_corrections(result: CheckResult, language: Language, heading_key: str) -> list[str]:
    """Explain each mistake. The corrected sentence is shown only if it passed a second check."""
    lines = [format_message(language, heading_key), *describe_mistakes(result.mistakes, language)]
    if result.corrected and result.is_correction_verified:
        return [*lines, format_example(tidy_sentence(result.corrected))]
    return [*lines, format_message(language, "partlyChecked")]
