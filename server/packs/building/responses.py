"""Splits a response to a question into the parts that feedback refers to."""

from dataclasses import dataclass

from grammar.conjugation import NEGATIVE_CONTRACTIONS
from packs.building.answers import normalize_answer
from packs.content.schema import Question

_AUXILIARIES_BY_CONTRACTION = {value: key for key, value in NEGATIVE_CONTRACTIONS.items()}


@dataclass(frozen=True)
class ParsedResponse:
    # The auxiliaries and the main verb, without the subject, the adverb and "not".
    verbs: tuple[str, ...]
    # How many verbs precede "not" and the subject. None when the word is absent.
    negation_index: int | None
    subject_index: int | None
    # `verbs` as feedback quotes them, with the negation attached: ("won't", "go").
    quoted_verbs: tuple[str, ...]

    @property
    def auxiliaries(self) -> tuple[str, ...]:
        return self.verbs[:-1]

    @property
    def main_verb(self) -> str:
        return self.verbs[-1] if self.verbs else ""


def parse_response(question: Question, response: str) -> ParsedResponse:
    text = f" {normalize_answer(response)} ".replace(f" {question.subject.lower()} ", " _ ", 1)
    if question.adverb:
        text = text.replace(f" {question.adverb.lower()} ", " ", 1)
    verbs: list[str] = []
    quoted_verbs: list[str] = []
    negation_index = subject_index = None
    for word in text.split():
        if word == "_":
            subject_index = len(verbs)
        elif word == "not":
            negation_index = len(verbs)
            if negation_index == 1:
                quoted_verbs[0] += " not"
        elif word in _AUXILIARIES_BY_CONTRACTION:
            verbs.append(_AUXILIARIES_BY_CONTRACTION[word])
            quoted_verbs.append(word)
            negation_index = len(verbs)
        else:
            verbs.append(word)
            quoted_verbs.append(word)
    return ParsedResponse(tuple(verbs), negation_index, subject_index, tuple(quoted_verbs))
