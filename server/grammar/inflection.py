"""Inflection of English verbs, with the spelling rule behind each form."""

import re
from dataclasses import dataclass
from enum import StrEnum
from functools import lru_cache

from lemminflect import getAllInflections, getAllLemmas

from grammar.words.irregular_verbs import (
    ADDITIONAL_VERBS,
    DOUBLING_VERBS,
    IRREGULAR_VERBS,
    NON_DOUBLING_VERBS,
    PLAIN_S_VERBS,
    PRESENT_PARTICIPLE_OVERRIDES,
)

MODALS = frozenset(
    {"can", "could", "may", "might", "must", "ought", "shall", "should", "will", "would"}
)
_CONSONANT_Y = re.compile(r"[^aeiou]y$")
_SHORT_FINAL_SYLLABLE = re.compile(r"(?:^|[^aeiou]|qu)[aeiou][^aeiouwxyh]$")
_ONE_SYLLABLE = re.compile(r"(?:s?qu|[^aeiou][^aeiouy]*)?[aeiou][^aeiou]")
_BRITISH_DOUBLE_L = re.compile(r"(?:[^aeiou][aeiou]|ia|ue|ua)l$")


class SpellingRule(StrEnum):
    ADD_SUFFIX = "addSuffix"  # plays, played, playing
    ADD_ES = "addEs"  # watches, goes
    ADD_D = "addD"  # liked
    Y_TO_I = "yToI"  # studies, studied
    DROP_E = "dropE"  # making
    KEEP_E = "keepE"  # seeing, dyeing
    IE_TO_Y = "ieToY"  # lying
    DOUBLE_CONSONANT = "doubleConsonant"  # stopped, running
    DOUBLE_L_BRITISH = "doubleLBritish"  # travelled, American traveled
    ADD_K = "addK"  # panicked
    IRREGULAR = "irregular"  # went, has


@dataclass(frozen=True)
class VerbForms:
    """Each tuple holds every standard variant, British first."""

    base: str
    third_person: tuple[str, ...]
    past: tuple[str, ...]
    past_participle: tuple[str, ...]
    present_participle: tuple[str, ...]
    third_person_rule: SpellingRule
    past_rule: SpellingRule
    present_participle_rule: SpellingRule
    is_irregular: bool


Spelling = tuple[tuple[str, ...], SpellingRule]


def is_known_verb(base: str) -> bool:
    """Return whether `base` is the base form of a dictionary verb. Modals are excluded."""
    if base in IRREGULAR_VERBS or base in ADDITIONAL_VERBS:
        return True
    return base not in MODALS and bool(getAllInflections(base, "VERB"))


@lru_cache(maxsize=4096)
def inflect_verb(base: str) -> VerbForms:
    """Inflect the lower-case `base`. A word outside the lexicon follows the regular rules."""
    third_person, third_person_rule = _spell_third_person(base)
    present_participle, present_participle_rule = _spell_present_participle(base)
    regular_past, past_rule = spell_regular_past(base)
    past, past_participle = IRREGULAR_VERBS.get(base, (regular_past, regular_past))
    return VerbForms(
        base=base,
        third_person=third_person,
        past=past,
        past_participle=past_participle,
        present_participle=present_participle,
        third_person_rule=third_person_rule,
        past_rule=past_rule if past[0] in regular_past else SpellingRule.IRREGULAR,
        present_participle_rule=present_participle_rule,
        is_irregular=past[0] not in regular_past or past_participle[0] not in regular_past,
    )


@lru_cache(maxsize=4096)
def find_base_forms(word: str) -> tuple[str, ...]:
    """Return the verbs of which `word` is a standard form, irregular verbs first."""
    candidates = [
        *(base for base, forms in IRREGULAR_VERBS.items() if word in forms[0] + forms[1]),
        *getAllLemmas(word, "VERB").get("VERB", ()),
        *list_stem_candidates(word),
    ]
    if word in {"am", "is", "are"}:
        return ("be",)
    return tuple(
        base
        for base in dict.fromkeys(candidates)
        if is_known_verb(base) and word in list_forms(inflect_verb(base))
    )


def list_forms(forms: VerbForms) -> tuple[str, ...]:
    inflected = forms.third_person + forms.past + forms.past_participle + forms.present_participle
    return (forms.base, *inflected)


def list_stem_candidates(word: str) -> list[str]:
    """Return `word` and every stem that it could have, whether or not it is spelt correctly."""
    candidates = [word]
    for suffix in ("ing", "ed", "es", "d", "s"):
        stem = word.removesuffix(suffix)
        if stem != word and len(stem) > 1:
            candidates += [stem, stem + "e"]
            if stem[-1] == stem[-2] or stem.endswith("ck"):
                candidates += [stem[:-1], stem[:-1] + "e"]
            if stem.endswith("i"):
                candidates.append(stem[:-1] + "y")
    return candidates


def spell_regular_past(base: str) -> Spelling:
    """Apply the -ed rules to `base`, even when the verb is irregular."""
    if base.endswith("e"):
        return (base + "d",), SpellingRule.ADD_D
    if _CONSONANT_Y.search(base):
        return (base[:-1] + "ied",), SpellingRule.Y_TO_I
    return _append_vowel_suffix(base, "ed")


def _spell_third_person(base: str) -> Spelling:
    if base in {"be", "have"}:
        return ("is" if base == "be" else "has",), SpellingRule.IRREGULAR
    if _CONSONANT_Y.search(base):
        return (base[:-1] + "ies",), SpellingRule.Y_TO_I
    if re.search(r"[aeiou]z$", base) and _ONE_SYLLABLE.fullmatch(base):
        return (base + "zes",), SpellingRule.DOUBLE_CONSONANT
    if re.search(r"(?:[sxz]|[cs]h|[^aeiou]o)$", base) and base not in PLAIN_S_VERBS:
        return (base + "es",), SpellingRule.ADD_ES
    return (base + "s",), SpellingRule.ADD_SUFFIX


def _spell_present_participle(base: str) -> Spelling:
    if base in PRESENT_PARTICIPLE_OVERRIDES:
        variants = PRESENT_PARTICIPLE_OVERRIDES[base]
        keeps_e = variants[0] == base + "ing"
        return variants, SpellingRule.KEEP_E if keeps_e else SpellingRule.DROP_E
    if base.endswith("ie"):
        return (base[:-2] + "ying",), SpellingRule.IE_TO_Y
    if base.endswith(("ee", "oe", "ye")):
        return (base + "ing",), SpellingRule.KEEP_E
    if base.endswith("e"):
        return (base[:-1] + "ing",), SpellingRule.DROP_E
    return _append_vowel_suffix(base, "ing")


def _append_vowel_suffix(base: str, suffix: str) -> Spelling:
    plain, doubled = base + suffix, base + base[-1:] + suffix
    if re.search(r"[aeiou]c$", base):
        return (base + "k" + suffix,), SpellingRule.ADD_K
    if base in NON_DOUBLING_VERBS:
        return (plain,), SpellingRule.ADD_SUFFIX
    if base in DOUBLING_VERBS:
        return (doubled,), SpellingRule.DOUBLE_CONSONANT
    is_short = _SHORT_FINAL_SYLLABLE.search(base) is not None
    if is_short and _ONE_SYLLABLE.fullmatch(base):
        return (doubled,), SpellingRule.DOUBLE_CONSONANT
    # Doubling in a longer verb depends on its stress, which only the lexicon records.
    attested = getAllInflections(base, "VERB").get("VBG", ())
    allows_doubled, allows_plain = base + base[-1:] + "ing" in attested, base + "ing" in attested
    if is_short and allows_doubled and not allows_plain and not base.endswith(("el", "al", "il")):
        return (doubled,), SpellingRule.DOUBLE_CONSONANT
    if _BRITISH_DOUBLE_L.search(base):
        return (doubled, plain), SpellingRule.DOUBLE_L_BRITISH
    if is_short and allows_doubled:
        return (doubled, plain), SpellingRule.DOUBLE_CONSONANT
    return (plain,), SpellingRule.ADD_SUFFIX
