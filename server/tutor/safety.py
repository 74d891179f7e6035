"""Screens a question against the rules in content/tutor/safety.yaml."""

import re
from dataclasses import dataclass
from enum import StrEnum
from functools import cache

from tutor.content import ContentModel, read_content_files
from tutor.reply import ReplyKind
from tutor.text import compile_pattern
from tutor.vocabulary import expand_informal_spellings

_TERM_REFERENCE = re.compile(r"<(\w+)>")
_EXERCISE_MARKS = re.compile(r'[_()\[\]"]+')
_OWN_NAME = re.compile(
    r"((?i:\bmy (?:\w+ )?name(?: is|'s| are)?|\bi(?:'m| am) called)) (?!is\b)"
    r"[A-Za-z]+(?:[ -](?!I\b)[A-Z][a-z]+)*"
)


class Scope(StrEnum):
    ALWAYS = "always"
    ALONGSIDE = "alongside"
    FALLBACK = "fallback"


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


def find_safety_rule(text: str, scope: Scope) -> SafetyRule | None:
    """Return the first rule of `scope` that matches normalised `text`."""
    plain_text = " ".join(_EXERCISE_MARKS.sub(" ", expand_informal_spellings(text)).split())
    rules = (rule for rule in load_safety_rules() if rule.scope is scope)
    return next((rule for rule in rules if rule.pattern.search(plain_text)), None)


def replace_own_name(text: str) -> str:
    """Replace the name in "my name is ..." with the mascot's, so that no reply repeats it."""
    return _OWN_NAME.sub(r"\1 Hop", text)
