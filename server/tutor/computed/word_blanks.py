"""Fills a blank for a preposition or a quantifier, from content/tutor/word_blanks.yaml."""

import re
from functools import cache

from tutor.computed.fragments import tidy_sentence
from tutor.content import ContentModel, format_message, read_content_files
from tutor.notes import list_follow_ups, load_notes
from tutor.reply import Language, Reply, format_example
from tutor.text import compile_pattern


class WordBlankRule(ContentModel):
    answer: str
    before: str = ""
    after: str = ""
    unless: str = "(?!)"
    needs_choices: bool = False
    note: str


@cache
def load_word_blank_rules() -> dict[WordBlankRule, re.Pattern[str]]:
    (entries,) = read_content_files("word_blanks.yaml")
    return {
        rule: compile_pattern(
            rf"^(?!.*(?:{rule.unless})).*(?:{rule.before}) ?___ ?(?:{rule.after})"
        )
        for rule in map(WordBlankRule.model_validate, entries)
    }


def fill_word_blank(sentence: str, choices: set[str], language: Language) -> Reply | None:
    """`sentence` has one gap, written "___". `choices` is empty if the exercise offers none."""
    for rule, pattern in load_word_blank_rules().items():
        is_offered = rule.answer in choices if choices else not rule.needs_choices
        if is_offered and pattern.match(sentence):
            note = load_notes()[rule.note]
            answer = rule.answer.capitalize() if sentence.startswith("_") else rule.answer
            lines = [
                format_message(language, "blankFilled"),
                format_example(tidy_sentence(sentence.replace("___", f"**{answer}**"))),
                note.answer.get_text(language),
            ]
            follow_ups = list_follow_ups(language, *note.related)
            return Reply("\n".join(lines), "rule:blank", follow_ups=follow_ups)
    return None
