"""From the content directory to validated packs. Each step reports all of its problems at once."""

from collections.abc import Iterable
from pathlib import Path

from grammar.tenses import Tense
from packs.audio_storage import get_audio_url
from packs.building.pack import BuiltPack, PackBuilder
from packs.content.loading import load_pack_source
from packs.content.problems import ContentError, Problem
from packs.content.schema import Lesson, PackSource
from packs.speech.clips import ClipDirectory, create_synthesizer
from packs.validation.assets import check_audio, check_illustrations, check_pack_size
from packs.validation.lessons import check_irregular_verbs, check_lesson
from packs.validation.questions import check_duplicate_prompts, check_questions


def load_valid_sources(content_directory: Path, tenses: Iterable[Tense]) -> list[PackSource]:
    """Load and check the YAML files, or raise ContentError. Generated files are not read."""
    sources: list[PackSource] = []
    problems: list[Problem] = []
    for tense in tenses:
        try:
            source = load_pack_source(content_directory, tense)
        except ContentError as error:
            problems += error.problems
            continue
        sources.append(source)
        problems += check_lesson(source)
        problems += check_questions(source)
        problems += check_irregular_verbs(source.irregular_verbs)
    _raise_problems([*problems, *check_duplicate_prompts(sources)])
    return sources


def build_valid_packs(content_directory: Path, tenses: Iterable[Tense]) -> list[BuiltPack]:
    """Check the YAML files, audio and illustrations and build, or raise ContentError."""
    sources = load_valid_sources(content_directory, tenses)
    lessons = {source.tense: source.lesson for source in sources}
    packs: list[BuiltPack] = []
    problems: list[Problem] = []
    for source in sources:
        clips = ClipDirectory(content_directory, source.tense, create_synthesizer())
        asset_problems = [
            *check_illustrations(content_directory, source),
            *check_audio(source, clips),
        ]
        problems += asset_problems
        if not asset_problems:
            contrast_lessons = _load_contrast_lessons(content_directory, source, lessons)
            pack = PackBuilder(source, clips, get_audio_url).build(
                content_directory, contrast_lessons
            )
            packs.append(pack)
    _raise_problems(problems)
    return packs


def enforce_size_limits(packs: Iterable[BuiltPack]) -> None:
    """Not part of an import, where a long audio host name could add enough bytes to block it."""
    _raise_problems([problem for pack in packs for problem in check_pack_size(pack)])


def _load_contrast_lessons(
    content_directory: Path, source: PackSource, loaded_lessons: dict[Tense, Lesson]
) -> dict[Tense, Lesson]:
    """Return the lesson of each other tense that answers a question of `source`."""
    answer_tenses = {
        question.tense for questions in source.questions_by_level.values() for question in questions
    }
    return {
        tense: loaded_lessons.get(tense) or load_pack_source(content_directory, tense).lesson
        for tense in Tense
        if tense in answer_tenses and tense is not source.tense
    }


def _raise_problems(problems: list[Problem]) -> None:
    if problems:
        raise ContentError(problems)
