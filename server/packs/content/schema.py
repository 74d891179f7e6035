"""The structure of the YAML files in content/. docs/content.md describes each field."""

import re
from dataclasses import dataclass
from enum import StrEnum
from typing import Annotated, Self

from pydantic import BaseModel, ConfigDict, Field, field_validator, model_validator
from pydantic.alias_generators import to_camel

from grammar.tenses import Form, Person, Tense
from packs.content.patterns import describe_pattern_part
from packs.content.text import (
    ChineseText,
    EnglishText,
    MarkedText,
    MarkedWord,
    limit_length,
    parse_marked_words,
)

LEVELS = (1, 2, 3)
QUESTIONS_PER_LEVEL = 30
MAX_EXPLANATION_WORDS = 45
MAX_EXAMPLE_WORDS = 9
SCENE_VERBS = {"football": "play", "eating": "eat", "painting": "paint", "riding": "ride"}
# The tenses whose negatives and questions use "do" with every main verb except "be".
DO_SUPPORT_TENSES = frozenset({Tense.PRESENT_SIMPLE, Tense.PAST_SIMPLE})
PERSONS_BY_PRONOUN = {person.lower(): person for person in Person} | {
    "she": Person.HE,
    "it": Person.HE,
}

_BRACKETED_SENTENCE = re.compile(r"""((?:[^\[\]]*[ "“])?)\[([^\[\]]+)\]((?:[ .,!?][^\[\]]*)?)""")

Word = Annotated[EnglishText, Field(pattern=r"^[a-z]+$")]


class SourceModel(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True, alias_generator=to_camel)


class Translation(SourceModel):
    en: EnglishText
    zh: ChineseText


class Explanation(Translation):
    @field_validator("en")
    @classmethod
    def check_word_count(cls, text: str) -> str:
        if (word_count := len(text.split())) > MAX_EXPLANATION_WORDS:
            raise ValueError(f"at most {MAX_EXPLANATION_WORDS} words, got {word_count}")
        return text


class Reason(SourceModel):
    en: Annotated[EnglishText, limit_length(80)]
    zh: Annotated[ChineseText, limit_length(40)]


class Pattern(SourceModel):
    parts: list[EnglishText] = Field(min_length=2)
    example: MarkedText

    @field_validator("parts")
    @classmethod
    def check_parts(cls, parts: list[str]) -> list[str]:
        for part in parts:
            describe_pattern_part(part)
        return parts


class CommonMistake(SourceModel):
    wrong: EnglishText
    right: EnglishText
    reason: Translation


class Sentence(SourceModel):
    text: MarkedText
    zh: ChineseText

    @property
    def words(self) -> list[MarkedWord]:
        return parse_marked_words(self.text)

    @property
    def plain_text(self) -> str:
        return " ".join(word.text for word in self.words)


class Example(Sentence):
    verb: Word
    illustration: str = Field(pattern=r"^[a-z0-9-]+$")

    @model_validator(mode="after")
    def check_word_count(self) -> Self:
        if len(self.words) > MAX_EXAMPLE_WORDS:
            raise ValueError(f"at most {MAX_EXAMPLE_WORDS} words, got {len(self.words)}")
        return self


class Lesson(SourceModel):
    explanation: Explanation
    patterns: dict[Form, Pattern] = Field(min_length=len(Form))
    be_patterns: dict[Form, Pattern] = Field(default={}, min_length=len(Form))
    signal_words: list[Translation] = Field(min_length=4, max_length=6)
    common_mistake: CommonMistake
    examples: list[Example] = Field(min_length=8, max_length=10)
    scenes: dict[str, Annotated[dict[Form, Sentence], Field(min_length=len(Form))]]

    @field_validator("scenes")
    @classmethod
    def check_scene_ids(
        cls, scenes: dict[str, dict[Form, Sentence]]
    ) -> dict[str, dict[Form, Sentence]]:
        if set(scenes) != set(SCENE_VERBS):
            raise ValueError(f"scene ids must be {list(SCENE_VERBS)}, got {list(scenes)}")
        return scenes


class QuestionType(StrEnum):
    CHOICE = "choice"
    BLANK = "blank"


class Question(SourceModel):
    id: int = Field(ge=1, le=QUESTIONS_PER_LEVEL)
    type: QuestionType
    sentence: EnglishText
    subject: EnglishText
    person: Person
    verb: Word
    form: Form = Form.STATEMENT
    adverb: EnglishText | None = None
    # The loader fills in the pack's tense when the file has none.
    tense: Tense
    contrast: Tense | None = None
    distractors: list[EnglishText] = []
    reason: Reason

    @field_validator("sentence")
    @classmethod
    def check_brackets(cls, sentence: str) -> str:
        match = _BRACKETED_SENTENCE.fullmatch(sentence)
        if match is None or match[2] != match[2].strip():
            raise ValueError("sentence must have exactly one pair of brackets, around whole words")
        return sentence

    @property
    def text_before(self) -> str:
        return self.sentence.partition("[")[0]

    @property
    def answer(self) -> str:
        return self.sentence.partition("[")[2].partition("]")[0]

    @property
    def text_after(self) -> str:
        return self.sentence.partition("]")[2]

    @property
    def prompt(self) -> str:
        return f"{self.text_before}___{self.text_after}"

    @property
    def completed_sentence(self) -> str:
        return f"{self.text_before}{self.answer}{self.text_after}"


class IrregularVerb(SourceModel):
    base: Word
    past: list[Word] = Field(min_length=1)
    past_participle: list[Word] = Field(min_length=1)
    zh: ChineseText


@dataclass(frozen=True)
class PackSource:
    tense: Tense
    lesson: Lesson
    questions_by_level: dict[int, list[Question]]
    irregular_verbs: list[IrregularVerb]
