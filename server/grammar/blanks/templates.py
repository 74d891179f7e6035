"""Reads a homework sentence into its fixed text and its blanks."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from grammar.inflection import MODALS, is_known_verb
from grammar.lexicon import find_intended_verb
from grammar.tokens import normalize_text, tokenize_text
from grammar.words.function_words import MEDIAL_ADVERBS

MAX_BLANK_COUNT = 3
MAX_OPTION_COUNT = 5
_GAP = r"(?:_+|\.{3,}|-{2,}|\(\s*\)|\[\s*\])"
_HINT = r"[(\[]([a-z' /,+&]*[a-z][a-z' /,+&]*)[)\]]"
_BLANK = re.compile(
    rf"{_GAP} ?{_HINT}|{_HINT} ?{_GAP}|{_HINT}|{_GAP}|\b([a-z']+(?: ?/ ?[a-z']+)+)", re.IGNORECASE
)
# "___ you ___ (see)" is one verb group around its subject.
_SPLIT_GROUP = re.compile(rf"{_GAP} ((?:[a-z']+ ){{1,3}}?){_GAP} ?\(([a-z /]+)\)", re.IGNORECASE)
# So is "___ you (see) it?". A hint that ends the text is detached instead: "Who ___ it? (see)".
_SPLIT_QUESTION = re.compile(
    rf"{_GAP} ((?:[a-z']+ ){{1,3}})\(([a-z /]+)\)(?=[^_.?]*\?)", re.IGNORECASE
)
# Marks a hint whose verb group has two gaps, and therefore an auxiliary.
_SPLIT_MARKER = "&"
_DETACHED_HINT = re.compile(rf"({_GAP})([^_()]*[a-z.?!][^_()]*)(\([a-z' /,]+\))\W*$", re.IGNORECASE)


@dataclass(frozen=True)
class Blank:
    """A blank has either `options` or a `verb` with the other words of its hint."""

    verb: str = ""
    options: tuple[str, ...] = ()
    subject: str = ""
    adverb: str = ""
    particle: str = ""
    is_negative: bool = False
    has_auxiliary: bool = False


@dataclass(frozen=True)
class Template:
    """`segments` has one more item than `blanks`: the text before, between and after them."""

    segments: tuple[str, ...]
    blanks: tuple[Blank, ...]

    def fill(self, fillers: Sequence[str]) -> tuple[str, list[int]]:
        """Return the completed text and the token index at which each filler starts."""
        text, indexes = self.segments[0], []
        for filler, segment in zip(fillers, self.segments[1:], strict=True):
            is_initial = text.rstrip(' "')[-1:] in {"", ".", "!", "?"}
            indexes.append(len(tokenize_text(normalize_text(text))))
            text += " " + (filler[:1].upper() + filler[1:] if is_initial else filler)
            text += (" " if segment[:1].isalnum() else "") + segment
        return normalize_text(text), indexes


def read_template(text: str, options: Sequence[str]) -> Template | None:
    """Return None unless `text` has 1 to MAX_BLANK_COUNT blanks, each with a verb or options."""
    text = normalize_text(text)
    for pattern in (_SPLIT_GROUP, _SPLIT_QUESTION):
        text = pattern.sub(rf"___ (\1{_SPLIT_MARKER} \2)", text)
    if text.count("(") == 1:
        text = _DETACHED_HINT.sub(r"\1 \3\2", text).strip()
    matches = list(_BLANK.finditer(text))
    if not 1 <= len(matches) <= MAX_BLANK_COUNT:
        return None
    blanks = []
    for match in matches:
        hint = next((group for group in match.groups() if group), "")
        blank = _read_options(options) if options and len(matches) == 1 else _read_hint(hint)
        if blank is None:
            return None
        blanks.append(blank)
    bounds = [0, *(bound for match in matches for bound in match.span()), len(text)]
    segments = tuple(text[start:end] for start, end in zip(bounds[::2], bounds[1::2], strict=True))
    return Template(segments, tuple(blanks))


def _read_options(options: Sequence[str]) -> Blank | None:
    unique = tuple(dict.fromkeys(filter(None, map(normalize_text, options))))
    return Blank(options=unique) if 2 <= len(unique) <= MAX_OPTION_COUNT else None


def _read_hint(hint: str) -> Blank | None:
    parts = [part.strip() for part in re.split("[/,+&]", hint) if part.strip()]
    is_split = _SPLIT_MARKER in hint
    if len(parts) > 1 and not is_split and _is_option_list(parts):
        return _read_options(parts)
    words = [word for word in " ".join(parts).split() if word.lower() != "to"]
    is_negative = "not" in words
    adverb = next((word for word in words if word in MEDIAL_ADVERBS), "")
    words = [word for word in words if word not in {"not", adverb}]
    particle = words.pop() if len(words) > 1 and not _has_verb(words[-1]) else ""
    word = words[-1].lower() if words else ""
    verb = word if is_known_verb(word) else find_intended_verb(word)
    if verb is None or verb in MODALS:
        return None
    return Blank(verb, (), " ".join(words[:-1]), adverb, particle, is_negative, is_split)


def _is_option_list(parts: list[str]) -> bool:
    """Tell "go / goes" and "for / since" from a hint such as "Hop / sleep" or "not / go"."""
    has_uniform_case = len({part[0].isupper() for part in parts}) == 1
    are_verbs = all(_has_verb(part.split()[0]) for part in parts)
    return (are_verbs and has_uniform_case) or not any(_has_verb(part) for part in parts)


def _has_verb(phrase: str) -> bool:
    return any(token.verbs for token in tokenize_text(phrase.lower()))
