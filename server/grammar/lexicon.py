"""The parts of speech that a word can have, each with a cost that reflects its rarity.

lemminflect lists the possible parts of speech, and TextBlob's lexicon gives the commonest one.
"""

import re
from dataclasses import dataclass, field
from enum import IntEnum, auto
from functools import lru_cache
from typing import NamedTuple

from lemminflect import getAllLemmas
from textblob.en import lexicon as tag_lexicon

from grammar.inflection import (
    MODALS,
    find_base_forms,
    inflect_verb,
    is_known_verb,
    list_stem_candidates,
)
from grammar.words import function_words, nouns
from grammar.words.time_words import DEICTIC_DAYS, MONTHS, WEEKDAYS
from grammar.words.verb_classes import (
    COMMON_VERBS,
    MISSPELLING_HOMOGRAPHS,
    RARE_VERB_FORMS,
    RARE_VERBS,
    VERB_ONLY_WORDS,
)

SECONDARY_COST = 1.0
MIN_COMPOUND_PART_LENGTH = 4
_CLOSED_CLASS_WORDS = frozenset().union(
    function_words.PERSONAL_PRONOUNS,
    function_words.SUBJECT_CASE,
    function_words.SINGULAR_PRONOUNS,
    function_words.REFLEXIVE_PRONOUNS,
    function_words.DETERMINERS,
    function_words.NUMBERS,
    function_words.PREPOSITIONS - {"like", "past", "round", "opposite", "inside", "outside"},
    function_words.COORDINATORS,
    function_words.SUBORDINATORS - {"while"},
    function_words.WH_WORDS,
    function_words.FREQUENCY_ADVERBS,
    {"not", "there", "here", "now", "very", "too", "just", "please", "yet", "ago", "mine"},
)
_NEVER_PLURAL_WORDS = nouns.SINGULAR_NOUNS_IN_S | nouns.INVARIANT_NOUNS | nouns.MASS_NOUNS
_NUMBER = re.compile(r"\$?\d+(?:[:.,]\d+)*(?:%|[ap]m)?")
_ORDINAL = re.compile(r"\d+(?:st|nd|rd|th)")


class Tag(IntEnum):
    NOUN = auto()
    PLURAL = auto()
    NAME = auto()
    ADJECTIVE = auto()
    ADVERB = auto()
    NUMBER = auto()
    UNKNOWN = auto()


class Slot(IntEnum):
    """A position in a verb's paradigm. FINITE is "am", "are" or a modal."""

    BASE = auto()
    THIRD_PERSON = auto()
    PAST = auto()
    PAST_PARTICIPLE = auto()
    PRESENT_PARTICIPLE = auto()
    FINITE = auto()


class VerbReading(NamedTuple):
    base: str
    slots: frozenset[Slot]
    cost: float = 0.0
    is_misspelt: bool = False


@dataclass(frozen=True)
class Entry:
    tags: dict[Tag, float] = field(default_factory=dict)
    verbs: tuple[VerbReading, ...] = ()
    singular: str = ""
    is_mainly_verb: bool = False
    is_comparative: bool = False


def _create_verb_entry(*readings: tuple[str, Slot]) -> Entry:
    return Entry(verbs=tuple(VerbReading(base, frozenset({slot})) for base, slot in readings))


_FIXED_ENTRIES = {
    **{modal: _create_verb_entry((modal, Slot.FINITE)) for modal in MODALS},
    "wills": Entry(verbs=(VerbReading("will", frozenset({Slot.FINITE}), is_misspelt=True),)),
    "cans": Entry(
        {Tag.PLURAL: 0.0}, (VerbReading("can", frozenset({Slot.FINITE}), is_misspelt=True),), "can"
    ),
    "gonna": _create_verb_entry(("go", Slot.PRESENT_PARTICIPLE)),
    "wanna": _create_verb_entry(("want", Slot.BASE)),
    "am": _create_verb_entry(("be", Slot.FINITE)),
    "are": _create_verb_entry(("be", Slot.FINITE)),
    "'s": _create_verb_entry(("be", Slot.THIRD_PERSON), ("have", Slot.THIRD_PERSON)),
    "'d": _create_verb_entry(("have", Slot.PAST), ("would", Slot.FINITE)),
}


def load_lexicons() -> None:
    """Load the lexicon files now, so that the first analysis does not pay for it."""
    look_up_word("plays")


def get_slot_forms(base: str, slot: Slot) -> tuple[str, ...]:
    if slot in {Slot.BASE, Slot.FINITE}:
        return (base,)
    forms: tuple[str, ...] = getattr(inflect_verb(base), slot.name.lower())
    return forms


def has_name_reading(word: str) -> bool:
    """Return whether the lower-case `word` is usually a proper noun when it is capitalized."""
    is_tagged = tag_lexicon.get(word.capitalize()) in {"NNP", "NNPS"}
    return word == nouns.MASCOT_NAME or (is_tagged and word not in nouns.COUNT_NOUNS)


def is_often_passive(base: str) -> bool:
    """Return whether the -ed form of `base` is more often a participle than a past tense."""
    return tag_lexicon.get(inflect_verb(base).past_participle[0]) in {"VBN", "JJ"}


def find_intended_verb(word: str) -> str | None:
    """Return the base form behind the lower-case `word`, even when its ending is misspelt."""
    readings = look_up_word(word).verbs
    return readings[0].base if readings else None


@lru_cache(maxsize=8192)
def look_up_word(word: str) -> Entry:
    """Return the entry for the lower-case `word`. Function words have no open-class tags."""
    if word in _FIXED_ENTRIES:
        return _FIXED_ENTRIES[word]
    if _NUMBER.fullmatch(word) or function_words.NUMBERS.issuperset(word.split("-")):
        return Entry({Tag.NUMBER: 0.0})
    if _ORDINAL.fullmatch(word):
        return Entry({Tag.ADJECTIVE: 0.0, Tag.NAME: 0.0})
    if word in _CLOSED_CLASS_WORDS or not word[:1].isalnum():
        return Entry()
    if word in MISSPELLING_HOMOGRAPHS:
        return Entry(verbs=_find_misspelt_readings(word), is_mainly_verb=True)
    lemmas: dict[str, tuple[str, ...]] = getAllLemmas(word)
    primary_tag: str = tag_lexicon.get(word) or ""
    verbs = _find_verb_readings(word, primary_tag)
    if word in VERB_ONLY_WORDS or any(reading.base in {"be", "have", "do"} for reading in verbs):
        return Entry(verbs=verbs[:1], is_mainly_verb=True)
    singular = _find_singular(word, lemmas, primary_tag)
    tags = _find_tags(word, lemmas, primary_tag, singular)
    if not verbs and not lemmas.keys() - {"VERB"} and not primary_tag.startswith(("NN", "JJ")):
        verbs = _find_misspelt_readings(word)
    if not tags and not verbs:
        tags = _guess_tags(word)
    elif not tags and verbs[0].is_misspelt and word.endswith("s"):
        # It may equally be a misspelt plural, as in "babys".
        tags = {Tag.UNKNOWN: 0.0}
    is_mainly_verb = primary_tag.startswith("VB")
    return Entry(tags, verbs, singular, is_mainly_verb, primary_tag in {"JJR", "RBR"})


def _find_verb_readings(word: str, primary_tag: str) -> tuple[VerbReading, ...]:
    readings = []
    for base in find_base_forms(word):
        if base not in RARE_VERBS:
            slots = {slot for slot in Slot if word in get_slot_forms(base, slot)} - {Slot.FINITE}
            is_common = primary_tag.startswith("VB") or base in COMMON_VERBS
            cost = 0.0 if is_common else SECONDARY_COST / 2
            readings.append(VerbReading(base, frozenset(slots), cost))
    return tuple(readings)


def _find_misspelt_readings(word: str) -> tuple[VerbReading, ...]:
    if word in RARE_VERB_FORMS or word in nouns.MISFORMED_PLURALS:
        return ()
    slots = {Slot.PAST, Slot.PAST_PARTICIPLE}
    if word.endswith(("ing", "s")):
        slots = {Slot.THIRD_PERSON if word.endswith("s") else Slot.PRESENT_PARTICIPLE}
    stems = list_stem_candidates(word)[1:]
    bases = [stem for stem in stems if is_known_verb(stem) and stem not in RARE_VERBS]
    if Slot.PRESENT_PARTICIPLE not in slots:
        # "wented" and "wents" add an ending to an irregular past.
        pasts = [stem for stem in stems if not stem.endswith(("ing", "ed"))]
        bases += [base for past in pasts for base in find_base_forms(past)]
    bases.sort(key=lambda base: base not in COMMON_VERBS and not inflect_verb(base).is_irregular)
    return tuple(VerbReading(base, frozenset(slots), is_misspelt=True) for base in bases[:1])


def _find_singular(word: str, lemmas: dict[str, tuple[str, ...]], primary_tag: str) -> str:
    """Return the singular of a plural noun, else an empty string."""
    if word in _NEVER_PLURAL_WORDS:
        return ""
    singulars = [lemma for lemma in lemmas.get("NOUN", ()) if lemma != word]
    is_plural = word in nouns.PLURAL_NOUNS or word in nouns.MISFORMED_PLURALS
    if singulars and (word.endswith("s") or word not in lemmas["NOUN"] or primary_tag == "NNS"):
        # A lemma can also be a spelling variant: "colour" has the lemma "color".
        is_inflected = word.endswith(("s", "i", "a", "ae", "men")) and primary_tag != "NN"
        if is_inflected or is_plural or primary_tag == "NNS":
            return singulars[0]
    stem = word.removesuffix("s")
    if is_plural or primary_tag == "NNS" or (stem != word and stem in nouns.ADDITIONAL_NOUNS):
        return stem
    return ""


def _find_tags(
    word: str, lemmas: dict[str, tuple[str, ...]], primary_tag: str, singular: str
) -> dict[Tag, float]:
    tags = {}
    is_listed_noun = word in nouns.MASS_NOUNS or word in nouns.ADDITIONAL_NOUNS
    is_noun = "NOUN" in lemmas or is_listed_noun or word in nouns.INVARIANT_NOUNS
    for tag, prefix, is_possible in (
        (Tag.PLURAL if singular else Tag.NOUN, "NN", is_noun or bool(singular)),
        (Tag.ADJECTIVE, "JJ", "ADJ" in lemmas),
        (Tag.ADVERB, "RB", "ADV" in lemmas),
    ):
        if primary_tag.startswith(prefix) or (is_possible and not primary_tag):
            tags[tag] = 0.0
        elif is_possible:
            tags[tag] = SECONDARY_COST
    if word in function_words.PARTICIPIAL_ADJECTIVES or word in function_words.STATE_PARTICIPLES:
        tags[Tag.ADJECTIVE] = 0.0
    is_calendar_name = word in WEEKDAYS or word in MONTHS or word in DEICTIC_DAYS
    is_listed_name = word in nouns.NAMES or word in nouns.TITLES
    if is_calendar_name or is_listed_name or (not primary_tag and has_name_reading(word)):
        tags[Tag.NAME] = 0.0
    if not primary_tag and tag_lexicon.get(word.capitalize()) == "NNPS":
        tags[Tag.PLURAL] = 0.0
    return tags


def _guess_tags(word: str) -> dict[Tag, float]:
    if "-" in word:
        return {Tag.ADJECTIVE: 0.0, Tag.NOUN: SECONDARY_COST}
    if tag_lexicon.get(word.capitalize()) == "JJ":
        return {Tag.ADJECTIVE: 0.0, Tag.NAME: 0.0}
    for index in range(MIN_COMPOUND_PART_LENGTH, len(word) - MIN_COMPOUND_PART_LENGTH + 1):
        if tag_lexicon.get(word[:index]) == "NN" and tag_lexicon.get(word[index:]) in {"NN", "NNS"}:
            return {Tag.NOUN if tag_lexicon.get(word[index:]) == "NN" else Tag.PLURAL: 0.0}
    return {Tag.UNKNOWN: 0.0}
