"""Builds the pack JSON, apart from its version and size, from a validated source."""

import json
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from pathlib import Path
from typing import Any

from grammar.tenses import Form, Tense
from packs.building.answers import build_hint, list_accepted_answers, list_instruction_tenses
from packs.building.mistakes import build_mistakes
from packs.content.patterns import describe_pattern_part
from packs.content.schema import (
    DO_SUPPORT_TENSES,
    Lesson,
    PackSource,
    Pattern,
    Question,
    QuestionType,
    Sentence,
)
from packs.content.text import parse_marked_words
from packs.speech import utterances
from packs.speech.clips import ClipDirectory
from packs.speech.synthesizer import Utterance

Json = dict[str, Any]


@dataclass(frozen=True)
class BuiltPack:
    tense: Tense
    document: Json

    @property
    def size_bytes(self) -> int:
        """The space that the pack takes on a device: its uncompressed JSON and its audio."""
        audio_size = sum(file["sizeBytes"] for file in self.document["audioFiles"])
        return len(encode_json(self.document)) + audio_size


def encode_json(document: Json) -> bytes:
    return json.dumps(document, ensure_ascii=False, separators=(",", ":")).encode()


def get_illustration_path(content_directory: Path, name: str) -> Path:
    return content_directory / "illustrations" / f"{name}.svg"


class PackBuilder:
    def __init__(
        self, source: PackSource, clips: ClipDirectory, get_audio_url: Callable[[str], str]
    ) -> None:
        self._source = source
        self._clips = clips
        self._get_url_by_sha256 = get_audio_url

    def build(self, content_directory: Path, contrast_lessons: Mapping[Tense, Lesson]) -> BuiltPack:
        source, lesson = self._source, self._source.lesson
        all_utterances = [item.utterance for item in utterances.list_spoken_items(source)]
        clips = {clip.sha256: clip for clip in map(self._clips.get_clip, all_utterances)}
        document = {
            **_build_summary(source.tense, lesson),
            "explanationAudioUrl": self._get_audio_url(
                utterances.create_explanation_utterance(source)
            ),
            "pattern": " + ".join(lesson.patterns[Form.STATEMENT].parts),
            "signalWords": [{"textEn": word.en, "textZh": word.zh} for word in lesson.signal_words],
            "commonMistake": {
                "wrong": lesson.common_mistake.wrong,
                "right": lesson.common_mistake.right,
                "explanationEn": lesson.common_mistake.reason.en,
                "explanationZh": lesson.common_mistake.reason.zh,
            },
            "sentences": self._build_examples(),
            "questions": [
                self._build_question(level, question)
                for level, questions in source.questions_by_level.items()
                for question in questions
            ],
            "scenes": [
                {"sceneId": scene_id, "form": form, **self._build_sentence(sentences[form])}
                for scene_id, sentences in lesson.scenes.items()
                for form in Form
            ],
            "irregularVerbs": self._build_irregular_verbs(),
            "contrastTenses": [_build_summary(*item) for item in contrast_lessons.items()],
            "illustrations": {
                name: get_illustration_path(content_directory, name).read_text().strip()
                for name in (example.illustration for example in lesson.examples)
            },
            "audioFiles": [
                {"url": self._get_url_by_sha256(key), "sizeBytes": clip.size_bytes, "sha256": key}
                for key, clip in clips.items()
            ],
        }
        return BuiltPack(source.tense, document)

    def _get_audio_url(self, utterance: Utterance) -> str:
        return self._get_url_by_sha256(self._clips.get_clip(utterance).sha256)

    def _build_examples(self) -> list[Json]:
        tense = self._source.tense
        return [
            {
                "id": f"{tense}-example-{order}",
                "tenseId": tense,
                "order": order,
                "illustration": example.illustration,
                **self._build_sentence(example),
            }
            for order, example in enumerate(self._source.lesson.examples, start=1)
        ]

    def _build_sentence(self, sentence: Sentence) -> Json:
        utterance = utterances.create_sentence_utterance(sentence, self._source.tense)
        word_times = self._clips.get_clip(utterance).word_times
        return {
            "text": sentence.plain_text,
            "translationZh": sentence.zh,
            "audioUrl": self._get_audio_url(utterance),
            "words": [
                {"text": word.text, "role": word.role, "startMs": start_ms, "endMs": end_ms}
                for word, (start_ms, end_ms) in zip(sentence.words, word_times, strict=True)
            ],
        }

    def _build_question(self, level: int, question: Question) -> Json:
        candidates = sorted([question.answer, *question.distractors], key=str.lower)
        is_choice = question.type is QuestionType.CHOICE
        return {
            "id": f"{self._source.tense}-{level}-{question.id}",
            "tenseId": self._source.tense,
            "level": level,
            "type": question.type,
            "prompt": question.prompt,
            "hint": build_hint(question),
            "tenseIds": list_instruction_tenses(question),
            "answerTenseId": question.tense,
            "usesBePatterns": question.verb == "be" and question.tense in DO_SUPPORT_TENSES,
            "options": candidates if is_choice else [],
            "wordBank": candidates if question.distractors and not is_choice else [],
            "answers": list_accepted_answers(question),
            "explanation": question.reason.en,
            "explanationZh": question.reason.zh,
            "audioUrl": self._get_audio_url(utterances.create_question_utterance(question)),
            "mistakes": {
                response: {
                    "kind": feedback.kind,
                    "messageEn": feedback.message_en,
                    "messageZh": feedback.message_zh,
                }
                for response, feedback in build_mistakes(question).items()
            },
        }

    def _build_irregular_verbs(self) -> list[Json]:
        return [
            {
                "base": verb.base,
                "past": verb.past,
                "pastParticiple": verb.past_participle,
                "meaningZh": verb.zh,
                "audioUrl": self._get_audio_url(utterances.create_irregular_verb_utterance(verb)),
            }
            for verb in self._source.irregular_verbs
        ]


def _build_summary(tense: Tense, lesson: Lesson) -> Json:
    return {
        "tenseId": tense,
        "explanationEn": lesson.explanation.en,
        "explanationZh": lesson.explanation.zh,
        "patterns": _build_patterns(lesson.patterns),
        "bePatterns": _build_patterns(lesson.be_patterns),
    }


def _build_patterns(patterns: Mapping[Form, Pattern]) -> list[Json]:
    return [
        {
            "form": form,
            "parts": [_build_pattern_part(part) for part in patterns[form].parts],
            "example": [
                {"text": word.text, "role": word.role}
                for word in parse_marked_words(patterns[form].example)
            ],
        }
        for form in Form
        if form in patterns
    ]


def _build_pattern_part(part: str) -> Json:
    text_zh, role = describe_pattern_part(part)
    return {"textEn": part, "textZh": text_zh, "role": role}
