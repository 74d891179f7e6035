"""The interface between lesson content and a text-to-speech voice."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Utterance:
    """Text to speak. Word indexes refer to `text.split()`."""

    text: str
    # (word index, ARPAbet phones with stress digits) for each word with a forced pronunciation.
    pronunciations: tuple[tuple[int, str], ...] = ()
    # The last word of each yes/no question.
    rising_word_indexes: tuple[int, ...] = ()


@dataclass(frozen=True)
class Speech:
    mp3: bytes
    # (start, end) in milliseconds for each word of the utterance.
    word_times: list[tuple[int, int]]


class SynthesisError(Exception):
    pass


class Synthesizer(Protocol):
    @property
    def voice_id(self) -> str:
        """Identify the voice and its parameters. A new value makes every clip stale."""

    def synthesize(self, utterances: Sequence[Utterance]) -> Iterator[Speech]:
        """Yield one Speech for each utterance, in order, or raise SynthesisError."""
