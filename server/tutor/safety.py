"""Screens a question against the rules in content/tutor/safety.yaml."""

import re
from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from itertools import takewhile

from grammar.lexicon import Tag, has_name_reading, look_up_word
from tutor.content import ContentModel, read_content_files
from tutor.reply import ReplyKind
from tutor.text import compile_pattern
from tutor.vocabulary import expand_informal_spellings

_TERM_REFERENCE = re.compile(r"<(\w+)>")
_EXERCISE_MARKS = re.compile(r'[_()\[\]"]+')
_INTRODUCTION = compile_pattern(
    r"\b(?:(?P<label>my (?:\w+ )?name(?: is|'s| are)?|i(?:'?m| am) called)|i(?:'?m| am)) "
    r"(?P<words>[a-z]+(?:[ -][a-z]+){0,2})"
)


class Scope(StrEnum):
    ALWAYS = "always"
    ALONGSIDE = "alongside"
    FALLBACK = "fallback"
    UNANSWERED = "unanswered"


class RuleEntry(ContentModel):
    id: str
    kind: ReplyKind
    scope: Scope
    patterns: tuple[str, ...]


class SafetyFile(ContentModel):
    terms: dict[str, str]
    rules: tuple[RuleEntry, ...]


@dataclass(frozen=True)
class SafetyRule:
    id: str
    kind: ReplyKind
    scope: Scope
    pattern: re.Pattern[str]


@cache
def load_safety_rules() -> tuple[SafetyRule, ...]:
    (entries,) = read_content_files("safety.yaml")
    file = SafetyFile.model_validate(entries)

    def compile_rule(entry: RuleEntry) -> SafetyRule:
        source = _TERM_REFERENCE.sub(lambda match: file.terms[match[1]], "|".join(entry.patterns))
        return SafetyRule(entry.id, entry.kind, entry.scope, compile_pattern(source))

    return tuple(map(compile_rule, file.rules))


def simplify_text(text: str) -> str:
    """Return normalised `text` in lower case, without exercise marks, with 他 for 她 and 佢."""
    plain_text = " ".join(_EXERCISE_MARKS.sub(" ", expand_informal_spellings(text)).split())
    return re.sub("[她佢]", "他", plain_text)


def find_safety_rule(text: str, scope: Scope) -> SafetyRule | None:
    """Return the first rule of `scope` that matches normalised `text`."""
    plain_text = simplify_text(text)
    rules = (rule for rule in load_safety_rules() if rule.scope is scope)
    return next((rule for rule in rules if rule.pattern.search(plain_text)), None)


def replace_own_name(text: str) -> str:
    """Replace the name in "my name is ..." with the mascot's, so that no reply repeats it."""

    def replace_name(match: re.Match[str]) -> str:
        words = re.split("[ -]", match["words"])
        known_count = 1 if match["label"] else 0
        candidates = words[known_count:] if known_count or words[0].istitle() else []
        name_length = known_count + len(list(takewhile(is_name, candidates)))
        if not name_length:
            return match[0]
        introduction = text[match.start() : match.start("words")]
        return introduction + " ".join(["Hop", *words[name_length:]])

    return _INTRODUCTION.sub(replace_name, text)


def is_name(word: str) -> bool:
    entry = look_up_word(word.lower())
    if Tag.ADJECTIVE in entry.tags:
        return False
    is_capitalized_name = word.istitle() and has_name_reading(word.lower())
    return is_capitalized_name or Tag.NAME in entry.tags or Tag.UNKNOWN in entry.tags
