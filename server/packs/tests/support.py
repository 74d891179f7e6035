"""Builders and test doubles shared by the pack tests."""

import yaml

from packs.content.schema import Question
from packs.speech.synthesizer import Speech

QUESTION_FIELDS = {
    "id": 1,
    "type": "choice",
    "sentence": "The gardener [waters] the roses every day.",
    "subject": "The gardener",
    "person": "he",
    "verb": "water",
    "distractors": ["water", "watering"],
    "reason": {"en": "It happens every day.", "zh": "每天都這樣做。"},
}


class FakeSynthesizer:
    """Gives each utterance distinct bytes and each word 100 ms."""

    voice_id = "fake"

    def synthesize(self, utterances):
        for utterance in utterances:
            word_count = len(utterance.text.split())
            word_times = [(index * 100, index * 100 + 100) for index in range(word_count)]
            yield Speech(repr(utterance).encode(), word_times)


def create_question(sentence, subject, person, verb, tense, **fields):
    values = {"sentence": sentence, "subject": subject, "person": person, "verb": verb}
    defaults = {"type": "blank", "distractors": [], "tense": tense}
    return Question.model_validate(QUESTION_FIELDS | defaults | values | fields)


def edit_yaml(path, edit):
    document = yaml.safe_load(path.read_bytes())
    edit(document)
    path.write_text(yaml.safe_dump(document, allow_unicode=True, sort_keys=False), "utf-8")


def replace_first_question(content_directory, level=1, tense="presentSimple", **fields):
    def replace_question(questions):
        questions[0] = QUESTION_FIELDS | fields

    edit_yaml(content_directory / f"lessons/{tense}/level{level}.yaml", replace_question)


def edit_lesson(content_directory, edit):
    edit_yaml(content_directory / "lessons/presentSimple/lesson.yaml", edit)
