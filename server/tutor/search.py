"""Ranks the notes for a question: BM25 selects candidates and term overlap gives confidence."""

from collections.abc import Iterable
from functools import cache
from operator import attrgetter
from typing import NamedTuple

from rank_bm25 import BM25Okapi

from tutor.notes import Note, load_notes
from tutor.reply import MAX_FOLLOW_UP_COUNT
from tutor.search_terms import extract_terms, has_grammar_cue
from tutor.text import compile_pattern, normalize_text
from tutor.vocabulary import load_vocabulary, repair_word

CANDIDATE_COUNT = 20

# A word such as "to" is common in the notes, yet it is the topic of its phrasing.
MIN_WORD_WEIGHT = 3.0
UNKNOWN_WORD_WEIGHT = 3.5
UNKNOWN_BIGRAM_WEIGHT = 0.6
UNMATCHED_FUNCTION_WORD_FACTOR = 0.25
FUNCTION_WORD_MATCH_FACTOR = 0.9
ELSEWHERE_IN_NOTE_FACTOR = 0.6

MIN_RECALL = 0.75
MIN_PRECISION = 0.7
MIN_SUPPORTED_PRECISION = 0.42
LONG_PHRASING_LENGTH = 3

_COMPARISON = compile_pattern(r"\b(?:or|vs|difference)\b|分別|區別|還是")
_ADDRESSES_TUTOR = compile_pattern(r"\b(?:do|did|are|have) you\b")

Terms = frozenset[str]


class Match(NamedTuple):
    """`recall` is the share of a phrasing found in the question; `precision` is the reverse."""

    note: Note
    shared_terms: Terms
    unmatched_terms: Terms
    recall: float
    precision: float

    @property
    def rank_key(self) -> tuple[bool, float]:
        return self.recall >= MIN_RECALL, round(self.recall * self.precision, 6)


class NoteIndex:
    def __init__(self, notes: list[Note]) -> None:
        self.notes = notes
        self.function_words = load_vocabulary().function_words
        self.phrasings = {note.id: extract_phrasings(note) for note in notes}
        documents = [
            [term for terms in self.phrasings[note.id] for term in terms] for note in notes
        ]
        self.bm25 = BM25Okapi(documents)
        self.weights: dict[str, float] = {
            term: max(idf, MIN_WORD_WEIGHT) if term.isalpha() else idf
            for term, idf in self.bm25.idf.items()
        }
        self.words = sorted(filter(is_english_word, self.weights))
        self.note_terms = {
            note.id: extract_answer_terms(note).union(*self.phrasings[note.id]) for note in notes
        }
        self.phrasing_weights = {
            terms: sum(map(self.weights.__getitem__, terms))
            for phrasings in self.phrasings.values()
            for terms in phrasings
        }

    def rank_notes(self, text: str) -> list[Match]:
        """Return the notes that share a term with normalised `text`, best first."""
        terms = frozenset(map(self.resolve_term, extract_terms(text)))
        penalties = {term: self.calculate_penalty(term) for term in terms}
        scores = self.bm25.get_scores([term for term in terms if term in self.weights])
        indexes = (-scores).argsort(kind="stable")[:CANDIDATE_COUNT]
        notes = [self.notes[index] for index in indexes if scores[index]]
        matches = [self.match_note(note, terms, penalties) for note in notes]
        return sorted(matches, key=attrgetter("rank_key"), reverse=True)

    def resolve_term(self, term: str) -> str:
        """Map a misspelt English word to the nearest word in the notes."""
        is_unknown_word = term not in self.weights and is_english_word(term)
        return repair_word(term, self.words) if is_unknown_word else term

    def calculate_penalty(self, term: str) -> float:
        """Return the weight that a question's `term` has when a phrasing lacks it."""
        default_weight = UNKNOWN_WORD_WEIGHT if term.isascii() else UNKNOWN_BIGRAM_WEIGHT
        factor = UNMATCHED_FUNCTION_WORD_FACTOR if term in self.function_words else 1
        return factor * self.weights.get(term, default_weight)

    def match_note(self, note: Note, terms: Terms, penalties: dict[str, float]) -> Match:
        """Compare `terms` with the phrasing of `note` that they cover best."""
        note_terms = terms & self.note_terms[note.id]
        recalls: dict[Terms, float] = {}
        for phrasing in self.phrasings[note.id]:
            if shared_terms := terms & phrasing:
                weight = sum(map(self.weights.__getitem__, shared_terms))
                recall = weight / self.phrasing_weights[phrasing]
                recalls[shared_terms] = max(recall, recalls.get(shared_terms, 0))
        matches = []
        for shared_terms, recall in recalls.items():
            weight = sum(map(self.weights.__getitem__, shared_terms))
            other_weight = sum(map(penalties.__getitem__, note_terms - shared_terms))
            penalty = sum(map(penalties.__getitem__, terms - shared_terms))
            precision = (weight + ELSEWHERE_IN_NOTE_FACTOR * other_weight) / (weight + penalty)
            if shared_terms <= self.function_words and not terms <= self.function_words:
                precision *= FUNCTION_WORD_MATCH_FACTOR
            matches.append(Match(note, shared_terms, terms - shared_terms, recall, precision))
        return max(matches, key=attrgetter("rank_key"))


def extract_phrasings(note: Note) -> list[Terms]:
    texts = (note.question.en, note.question.zh, *note.phrasings)
    return list(dict.fromkeys(extract_terms(normalize_text(text)) for text in texts))


def extract_answer_terms(note: Note) -> Terms:
    return extract_terms(normalize_text(f"{note.answer.en} {note.answer.zh}"))


def is_english_word(term: str) -> bool:
    return term.isascii() and term.isalpha()


@cache
def load_index() -> NoteIndex:
    return NoteIndex(list(load_notes().values()))


def search_notes(texts: Iterable[str]) -> tuple[Note | None, list[Note]]:
    """Return a confident note for the first of `texts` that has one, else the nearest notes."""
    nearest_matches: list[Match] = []
    for text in dict.fromkeys(texts):
        matches = load_index().rank_notes(text)
        if matches and is_confident(matches[0], text):
            return matches[0].note, []
        nearest_matches = nearest_matches or matches
    return None, [match.note for match in nearest_matches[:MAX_FOLLOW_UP_COUNT]]


def is_confident(match: Match, text: str) -> bool:
    if match.recall < MIN_RECALL or has_other_topic(match, text):
        return False
    is_small_talk = _ADDRESSES_TUTOR.search(text) and "you" in match.unmatched_terms
    if match.precision >= MIN_PRECISION and not is_small_talk:
        return True
    return match.precision >= MIN_SUPPORTED_PRECISION and has_support(match, text)


def has_other_topic(match: Match, text: str) -> bool:
    """Return whether `text` also asks about a word that the note does not cover."""
    index = load_index()
    words = set(filter(is_english_word, match.unmatched_terms))
    other_words = words - index.function_words - index.note_terms[match.note.id]
    if other_words and len(match.shared_terms) == len(words) == 1 and _COMPARISON.search(text):
        return True
    return any(word not in index.weights and has_grammar_cue(word) for word in other_words)


def has_support(match: Match, text: str) -> bool:
    """Return whether there is evidence, besides the overlap, that `text` is about the note."""
    topic_terms = match.shared_terms - load_index().function_words
    has_topic = len(topic_terms) > 1 or any(map(str.isascii, topic_terms))
    has_concept = any(term.startswith("#") for term in match.shared_terms)
    if (has_topic or has_concept or _COMPARISON.search(text)) and len(
        match.shared_terms
    ) >= LONG_PHRASING_LENGTH:
        return True
    is_english_shared = any(map(str.isascii, match.shared_terms))
    has_all_english_terms = is_english_shared and not any(map(str.isascii, match.unmatched_terms))
    return (has_topic or has_all_english_terms) and has_grammar_cue(text)
