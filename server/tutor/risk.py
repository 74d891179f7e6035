"""Scores a message by the signals in content/tutor/risk_signals.yaml that it combines."""

import re
from dataclasses import dataclass
from functools import cache

from grammar.lexicon import Tag, look_up_word
from tutor.content import ContentModel, read_content_files
from tutor.safety import simplify_text
from tutor.text import ENGLISH_WORD, compile_pattern, has_chinese, list_words
from tutor.vocabulary import repair_word

# From this score, a grammar answer gets a caring line and any other message gets support.
MIN_CONCERN_SCORE = 3
# From this score, a support reply names a kind of harm and the caring line comes first.
MIN_SPECIFIC_SCORE = 4
# From this score, a grammar request gets support in place of its answer.
MIN_DISCLOSURE_SCORE = 6
GENERAL_MESSAGE_ID = "distress"
_INTENSIFIER = compile_pattern(r"\b(?:very|really|super|quite|extremely) ")


class Signal(ContentModel):
    id: str
    weight: int
    needs_person: bool = False
    message: str | None = None
    phrases: str


class RiskFile(ContentModel):
    harmless_phrases: str
    personal_phrases: str
    people: str
    signals: tuple[Signal, ...]


@dataclass(frozen=True)
class Risk:
    score: int = 0
    message_id: str = GENERAL_MESSAGE_ID


class RiskScorer:
    def __init__(self, file: RiskFile) -> None:
        self.harmless_pattern = compile_phrases(file.harmless_phrases)
        self.personal_pattern = compile_phrases(file.personal_phrases)
        self.people_pattern = compile_phrases(file.people)
        self.patterns = {signal: compile_phrases(signal.phrases) for signal in file.signals}
        self.words = sorted({word for item in file.signals for word in list_words(item.phrases)})

    def repair_spelling(self, match: re.Match[str]) -> str:
        is_unknown = Tag.UNKNOWN in look_up_word(match[0]).tags
        return repair_word(match[0], self.words) if is_unknown else match[0]

    def assess_risk(self, text: str) -> Risk:
        """Score normalised `text`. A message that is not about the child's life scores 0."""
        text = ENGLISH_WORD.sub(self.repair_spelling, simplify_text(text))
        text = self.harmless_pattern.sub(" ", lemmatize_text(text))
        has_person = self.people_pattern.search(text)
        phrases = {
            signal: match[0]
            for signal, pattern in self.patterns.items()
            if (has_person or not signal.needs_person) and (match := pattern.search(text))
        }
        score = sum(signal.weight for signal in phrases)
        # Chinese often leaves out "I".
        is_implied = score >= MIN_SPECIFIC_SCORE and any(map(has_chinese, phrases.values()))
        if not is_implied and not self.personal_pattern.search(text):
            return Risk()
        message_ids = [signal.message for signal in phrases if signal.message]
        is_specific = message_ids and score >= MIN_SPECIFIC_SCORE
        return Risk(score, message_ids[0] if is_specific else GENERAL_MESSAGE_ID)


def lemmatize_word(word: str) -> str:
    """Return the base form of `word`, which may be inflected wrongly, as "hitted" is."""
    entry = look_up_word(word)
    return entry.verbs[0].base if entry.verbs else entry.singular or word


def lemmatize_text(text: str) -> str:
    return ENGLISH_WORD.sub(lambda match: lemmatize_word(match[0]), _INTENSIFIER.sub("", text))


def compile_phrases(phrase_list: str) -> re.Pattern[str]:
    phrases = map(re.escape, sorted(lemmatize_text(phrase_list).split(", "), key=len, reverse=True))
    return compile_pattern(*(item if has_chinese(item) else rf"\b{item}\b" for item in phrases))


@cache
def load_risk_scorer() -> RiskScorer:
    (entries,) = read_content_files("risk_signals.yaml")
    return RiskScorer(RiskFile.model_validate(entries))
