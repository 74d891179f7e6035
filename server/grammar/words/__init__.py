"""Word lists. They hold no logic."""


def split_words(text: str) -> frozenset[str]:
    return frozenset(text.split())


def split_phrases(text: str) -> frozenset[tuple[str, ...]]:
    """Split `text` at semicolons into phrases, and each phrase into words."""
    return frozenset(tuple(phrase.split()) for phrase in text.split(";"))
