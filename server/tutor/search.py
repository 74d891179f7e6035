"""Ranks the notes for a question: BM25 selects candidates and term overlap gives confidence."""

from collections.abc import Iterable
from dataclasses import dataclass
from functools import cache
from operator import attrgetter

from rank_bm25 import BM25Okapi

from tutor.notes import Note, load_notes
from tutor.reply import MAX_FOLLOW_UP_COUNT
from tutor.search_terms import extract_terms, has_grammar_cue
from tutor.text import compile_pattern, list_words, normalize_text
from tutor.vocabulary import load_vocabulary, repair_word

CANDIDATE_COUNT = 20
MIN_WORD_WEIGHT = 3.0
UNKNOWN_WORD_WEIGHT = 3.5
UNKNOWN_BIGRAM_WEIGHT = 0.6
UNMATCHED_FUNCTION_WORD_FACTOR = 0.25
FUNCTION_WORD_MATCH_FACTOR = 0.9
OTHER_PHRASING_FACTOR = 0.6
LONG_PHRASING_LENGTH = 3
MIN_RECALL = 0.75
MIN_PRECISION = 0.7
MIN_SUPPORTED_PRECISION = 0.42

_COMPARISON = compile_pattern(r"\b(?:or|vs|difference)\b|分別|區別|還是")

Terms = frozenset[str]


@dataclass(frozen=True)
class Match:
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
        terms = frozenset(map(self.resolve_term, extract_terms(text)))
        scores = self.bm25.get_scores([term for term in terms if term in self.weights])
        indexes = (-scores).argsort(kind="stable")[:CANDIDATE_COUNT]
        matches = [self.match_note(self.notes[index], terms) for index in indexes if scores[index]]
        return sorted(matches, key=attrgetter("rank_key"), reverse=True)

    def resolve_term(self, term: str) -> str:
        """Map a misspelt English word to the nearest word in the notes."""
        is_unknown_word = term not in self.weights and term.isascii() and term.isalpha()
        return repair_word(term, self.words) if is_unknown_word else term

    def match_note(self, note: Note, terms: Terms) -> Match:
        phrasings = self.phrasings[note.id]
        note_terms = terms & frozenset().union(*phrasings)
        function_words = load_vocabulary().function_words
        matches = []
        for phrasing in phrasings:
            if shared_terms := terms & phrasing:
                shared_weight = self.sum_weights(shared_terms)
                partial_weight = self.sum_unmatched_weights(note_terms - shared_terms)
                total_weight = shared_weight + self.sum_unmatched_weights(terms - shared_terms)
                recall = shared_weight / self.sum_weights(phrasing)
                precision = (shared_weight + OTHER_PHRASING_FACTOR * partial_weight) / total_weight
                if shared_terms <= function_words and not terms <= function_words:
                    precision *= FUNCTION_WORD_MATCH_FACTOR
                matches.append(Match(note, shared_terms, terms - shared_terms, recall, precision))
        return max(matches, key=attrgetter("rank_key"))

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
    if not matches or matches[0].recall < MIN_RECALL:
        return None
    match = matches[0]
    if has_other_topic(match, text):
        return None
    min_precision = MIN_SUPPORTED_PRECISION if has_support(match, text) else MIN_PRECISION
    return match.note if match.precision >= min_precision else None


def search_notes(texts: Iterable[str]) -> tuple[Note | None, list[Note]]:
    """Return a confident note for the first of `texts` that has one, and the nearest notes."""
    matches: list[Match] = []
    for text in dict.fromkeys(texts):
        text_matches = load_index().rank_notes(text)
        if note := select_confident_note(text_matches, text):
            return note, []
        matches = matches or text_matches
    return None, [match.note for match in matches[:MAX_FOLLOW_UP_COUNT]]


def has_other_topic(match: Match, text: str) -> bool:
    """Return whether `text` also asks about a word that the note does not cover."""
    note_text = f"{match.note.answer.en} {' '.join(match.note.examples)}"
    covered_words = set(list_words(note_text)) | load_vocabulary().function_words
    words = {term for term in match.unmatched_terms if term.isascii() and term.isalpha()}
    other_words = words - covered_words
    is_comparison = len(match.shared_terms) == 1 and len(words) == 1 and _COMPARISON.search(text)
    if is_comparison and other_words:
        return True
    return any(word not in load_index().weights and has_grammar_cue(word) for word in other_words)


def has_support(match: Match, text: str) -> bool:
    """Return whether there is evidence, besides the overlap, that `text` is about the note."""
    topic_terms = match.shared_terms - load_vocabulary().function_words
    has_topic = len(topic_terms) > 1 or any(map(str.isascii, topic_terms))
    has_concept = any(term.startswith("#") for term in match.shared_terms)
    if (has_topic or has_concept) and len(match.shared_terms) >= LONG_PHRASING_LENGTH:
        return True
    has_all_english_terms = any(map(str.isascii, match.shared_terms)) and not any(
        map(str.isascii, match.unmatched_terms)
    )
    return (has_topic or has_all_english_terms) and has_grammar_cue(text)
