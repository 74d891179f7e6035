"""The vocabulary of a pattern such as "subject + have/has + past participle"."""

from packs.content.text import Role

_LABELS_BY_PART = {
    "subject": ("主語", Role.SUBJECT),
    "verb": ("動詞原形", Role.VERB),
    "verb(-s)": ("動詞(-s)", Role.VERB),
    "past form": ("動詞過去式", Role.VERB),
    "verb-ing": ("動詞-ing", Role.VERB),
    "past participle": ("過去分詞", Role.VERB),
    "be (am/is/are)": ("be (am/is/are)", Role.VERB),
    "be (was/were)": ("be (was/were)", Role.VERB),
}
_AUXILIARY_PARTS = (
    *("am/is/are", "was/were", "be", "been", "do/does", "did"),
    *("have/has", "have", "had", "will", "not"),
)


def describe_pattern_part(part: str) -> tuple[str, Role]:
    """Return the Chinese label and the role of `part`. Auxiliaries stay in English."""
    if part in _LABELS_BY_PART:
        return _LABELS_BY_PART[part]
    if part in _AUXILIARY_PARTS:
        return part, Role.AUXILIARY
    raise ValueError(f"part must be one of {[*_LABELS_BY_PART, *_AUXILIARY_PARTS]}, got {part!r}")
