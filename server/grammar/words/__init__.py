"""Word lists. They hold no logic."""


def split_words(text: str) -> frozenset[str]:
    return frozenset(text.split())
