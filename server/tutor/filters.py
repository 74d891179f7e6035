"""Filters that every answer passes, whichever part of the tutor wrote it."""

import re

from tutor.reply import MAX_ANSWER_LENGTH

_MARKDOWN_LINK = re.compile(r"!?\[([^\]\n]*)\]\([^)\n]*\)")
_LINK = re.compile(
    r"(?:\b[a-z]{2,10}://|\b(?:mailto|tel):|\bwww\.)[!-~]*"
    r"|(?<![\w.@-])(?:[\w+-]+[.@])+(?-i:[a-z]{2,24}|COM|ORG|NET)\b(?:[/?#:][!-~]+)?"
    r"|\b\d{1,3}(?:\.\d{1,3}){3}\b[!-~]*",
    re.IGNORECASE | re.ASCII,
)
_THROUGH_LAST_SENTENCE = re.compile(r".*(?:[。！？\n]|[.!?](?=\s))", re.DOTALL)


def remove_links(text: str) -> str:
    return _LINK.sub("", _MARKDOWN_LINK.sub(r"\1", text))


def truncate_answer(text: str, max_length: int = MAX_ANSWER_LENGTH) -> str:
    """Shorten `text` to `max_length` characters, at the end of a sentence if it has one."""
    if len(text) <= max_length:
        return text
    match = _THROUGH_LAST_SENTENCE.match(text[:max_length])
    return match[0].rstrip() if match else text[: max_length - 1] + "…"
