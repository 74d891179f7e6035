"""Plurals and indefinite articles."""

import re

from lemminflect import getAllInflections

from grammar.lexicon import Tag, look_up_word
from grammar.words import nouns


def pluralize_noun(singular: str) -> tuple[str, ...]:
    """Return the standard plurals of the lower-case `singular`, or () if unknown or uncountable."""
    if singular in nouns.IRREGULAR_PLURALS:
        return tuple(nouns.IRREGULAR_PLURALS[singular].split("/"))
    if singular in nouns.INVARIANT_NOUNS:
        return (singular,)
    if is_uncountable(singular) or Tag.NOUN not in look_up_word(singular).tags:
        return ()
    if singular.endswith(("man", "child", "sis", "ch", "fe", "lf", "af")):
        attested = getAllInflections(singular, "NOUN").get("NNS", ())
        return tuple(form for form in attested if form != singular)[:1]
    if re.search(r"[^aeiou]y$", singular):
        return (singular[:-1] + "ies",)
    return (singular + ("es" if singular.endswith(("s", "x", "z", "sh")) else "s"),)


def is_uncountable(noun: str) -> bool:
    """Return whether `noun` has no plural in everyday English. "Cake" has both uses: False."""
    is_listed = noun in nouns.STRICT_MASS_NOUNS or noun in nouns.SINGULAR_NOUNS_IN_S
    return is_listed or noun in nouns.SUBSTANCE_NOUNS


def choose_article(word: str) -> str | None:
    """Return "a" or "an" for the next `word`, or None when spelling does not show its sound."""
    is_abbreviation = (len(word) < 3 and word != "ox") or not set(word) & set("aeiouy")
    if is_abbreviation or not word.isalpha():
        return None
    if word.startswith(nouns.SILENT_H_PREFIXES):
        return "an"
    if word.startswith(nouns.CONSONANT_SOUND_PREFIXES):
        return "a"
    if word.startswith(("uni", "ur", "ut", "herb", "histor")):
        return None
    return "an" if word[0] in "aeiou" else "a"
