"""Turns each spoken item of a pack into an Utterance."""

import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass

from grammar.tenses import Form, Tense, Time
from packs.content.problems import IRREGULAR_VERBS_FILE, get_lesson_file, get_level_file
from packs.content.schema import IrregularVerb, PackSource, Question, Sentence
from packs.content.text import Role
from packs.speech.pronunciation import Reading, find_pronunciations, find_rising_word_indexes
from packs.speech.synthesizer import Utterance

_SPOKEN_SYMBOLS = str.maketrans(
    {"*": "", "“": '"', "”": '"', "…": ",", "–": "-", "—": "-", "→": ","}
)


@dataclass(frozen=True)
class SpokenItem:
    file: str
    item: str
    utterance: Utterance


def list_spoken_items(source: PackSource) -> Iterator[SpokenItem]:
    tense, lesson, file = source.tense, source.lesson, get_lesson_file(source.tense)
    yield SpokenItem(file, "explanation", create_explanation_utterance(source))
    for number, example in enumerate(lesson.examples, start=1):
        yield SpokenItem(file, f"examples > {number}", create_sentence_utterance(example, tense))
    for scene_id, sentences in lesson.scenes.items():
        for form, sentence in sentences.items():
            utterance = create_sentence_utterance(sentence, tense)
            yield SpokenItem(file, f"scenes > {scene_id} > {form}", utterance)
    for level, questions in source.questions_by_level.items():
        for question in questions:
            utterance = create_question_utterance(question)
            yield SpokenItem(get_level_file(tense, level), f"question {question.id}", utterance)
    for verb in source.irregular_verbs:
        yield SpokenItem(IRREGULAR_VERBS_FILE, verb.base, create_irregular_verb_utterance(verb))


def create_explanation_utterance(source: PackSource) -> Utterance:
    text = source.lesson.explanation.en.replace("/", " or ").replace("+", " plus ")
    return _create_utterance(text, {}, source.tense)


def create_sentence_utterance(sentence: Sentence, tense: Tense) -> Utterance:
    roles = [word.role for word in sentence.words]
    reading = _get_verb_reading(tense, has_auxiliary=Role.AUXILIARY in roles)
    return _create_utterance(sentence.plain_text, {roles.index(Role.VERB): reading}, tense)


def create_question_utterance(question: Question) -> Utterance:
    verb_index = len(f"{question.text_before}{question.answer}".split()) - 1
    reading = _get_verb_reading(question.tense, has_auxiliary=question.form is not Form.STATEMENT)
    return _create_utterance(question.completed_sentence, {verb_index: reading}, question.tense)


def create_irregular_verb_utterance(verb: IrregularVerb) -> Utterance:
    text = f"{verb.base}, {' or '.join(verb.past)}, {' or '.join(verb.past_participle)}."
    readings: dict[int, Reading] = dict.fromkeys(range(1, len(text.split())), "past")
    return _create_utterance(text, {0: "verb", **readings}, Tense.PAST_SIMPLE)


def _get_verb_reading(tense: Tense, *, has_auxiliary: bool) -> Reading:
    is_past_form = tense is Tense.PAST_SIMPLE and not has_auxiliary
    return "past" if is_past_form or tense.is_perfect else "verb"


def _create_utterance(text: str, readings: dict[int, Reading], tense: Tense) -> Utterance:
    # Decomposing first keeps the letter under an accent: café becomes cafe.
    decomposed_text = unicodedata.normalize("NFD", text.translate(_SPOKEN_SYMBOLS))
    text = " ".join(decomposed_text.encode("ascii", errors="ignore").decode().split())
    return Utterance(
        text=text,
        pronunciations=find_pronunciations(text, readings, is_past_context=tense.time is Time.PAST),
        rising_word_indexes=find_rising_word_indexes(text),
    )
