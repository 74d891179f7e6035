"""Ranks the notes for a question: BM25 selects candidates and term overlap gives confidence."""

import math
from dataclasses import dataclass
from functools import cache

from rank_bm25 import BM25Okapi

from tutor.notes import Note, load_notes
from tutor.search_terms import extract_terms, has_grammar_cue
from tutor.text import normalize_text
from tutor.vocabulary import load_vocabulary, repair_word

CANDIDATE_COUNT = 20
MIN_WORD_WEIGHT = 3.0
UNKNOWN_WORD_WEIGHT = 3.5
UNKNOWN_BIGRAM_WEIGHT = 0.6
UNMATCHED_FUNCTION_WORD_FACTOR = 0.25
OTHER_PHRASING_FACTOR = 0.6
LONG_PHRASING_LENGTH = 3
MIN_RECALL = 0.75
MIN_PRECISION = 0.7
MIN_PRECISION_WITH_CUE = 0.42

Terms = frozenset[str]


@dataclass(frozen=True)
class Match:
    """`recall` is the share of a phrasing found in the question; `precision` is the reverse."""

    note: Note
    shared_terms: Terms
    recall: float
    precision: float

    @property
    def score(self) -> float:
        return self.recall * self.precision


class NoteIndex:
    def __init__(self, notes: list[Note]) -> None:
        self.notes = notes
        self.phrasings = {
            note.id: [
                extract_terms(normalize_text(text))
                for text in (note.question.en, note.question.zh, *note.phrasings)
            ]
            for note in notes
        }
        self.bm25 = BM25Okapi(
            [[term for terms in self.phrasings[note.id] for term in terms] for note in notes]
        )
        # A word such as "to" is common in the notes, yet it is the topic of its phrasing.
        self.weights: dict[str, float] = {
            term: max(idf, MIN_WORD_WEIGHT) if term.isalpha() else idf
            for term, idf in self.bm25.idf.items()
        }
        self.words = sorted(term for term in self.weights if term.isascii() and term.isalpha())

    def rank_notes(self, text: str) -> list[Match]:
        """Return the notes that share a term with normalised `text`, best first."""
        terms = frozenset(
            term if term in self.weights or not term.isalpha() else repair_word(term, self.words)
            for term in extract_terms(text)
        )
        scores = self.bm25.get_scores([term for term in terms if term in self.weights])
        indexes = (-scores).argsort(kind="stable")[:CANDIDATE_COUNT]
        matches = [self.match_note(self.notes[index], terms) for index in indexes if scores[index]]
        return sorted(matches, key=lambda match: -round(match.score, 6))

    def match_note(self, note: Note, terms: Terms) -> Match:
        phrasings = self.phrasings[note.id]
        note_terms = terms & frozenset().union(*phrasings)
        matches = []
        for phrasing in phrasings:
            if shared_terms := terms & phrasing:
                shared_weight = self.sum_weights(shared_terms)
                partial_weight = self.sum_unmatched_weights(note_terms - shared_terms)
                total_weight = shared_weight + self.sum_unmatched_weights(terms - shared_terms)
                recall = shared_weight / self.sum_weights(phrasing)
                precision = (shared_weight + OTHER_PHRASING_FACTOR * partial_weight) / total_weight
                matches.append(Match(note, shared_terms, recall, precision))
        return max(matches, key=lambda match: match.score)

    def sum_weights(self, terms: Terms) -> float:
        return sum(
            self.weights.get(term, UNKNOWN_WORD_WEIGHT if term.isascii() else UNKNOWN_BIGRAM_WEIGHT)
            for term in terms
        )

    def sum_unmatched_weights(self, terms: Terms) -> float:
        function_words = terms & load_vocabulary().function_words
        function_weight = UNMATCHED_FUNCTION_WORD_FACTOR * self.sum_weights(function_words)
        return self.sum_weights(terms - function_words) + function_weight


@cache
def load_index() -> NoteIndex:
    return NoteIndex(list(load_notes().values()))


def select_confident_note(matches: list[Match], text: str) -> Note | None:
    """Return the best of `matches` if it is close enough to `text` to serve as the answer."""
    if not matches:
        return None
    best_match = matches[0]
    topic_terms = best_match.shared_terms - load_vocabulary().function_words
    has_topic_term = any(term.isascii() for term in topic_terms) or len(topic_terms) > 1
    has_long_phrasing = (
        math.isclose(best_match.recall, 1) and len(best_match.shared_terms) >= LONG_PHRASING_LENGTH
    )
    is_lenient = has_topic_term and (has_long_phrasing or has_grammar_cue(text))
    min_precision = MIN_PRECISION_WITH_CUE if is_lenient else MIN_PRECISION
    is_confident = best_match.recall >= MIN_RECALL and best_match.precision >= min_precision
    return best_match.note if is_confident else None
