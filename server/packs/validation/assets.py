"""Checks a pack's generated files and its size."""

from collections.abc import Iterator
from pathlib import Path

from grammar.tenses import Tense
from packs.building.pack import BuiltPack, get_illustration_path
from packs.content.problems import Problem, get_lesson_file
from packs.content.schema import PackSource
from packs.speech.clips import ClipDirectory
from packs.speech.utterances import list_spoken_items

MAX_PACK_BYTES = 1_800_000
MAX_PAST_SIMPLE_PACK_BYTES = 3_000_000


def check_illustrations(content_directory: Path, source: PackSource) -> Iterator[Problem]:
    for number, example in enumerate(source.lesson.examples, start=1):
        if not get_illustration_path(content_directory, example.illustration).exists():
            cause = (
                f"illustration {example.illustration!r} is missing; "
                "run `npm run generate:illustrations`"
            )
            yield Problem(get_lesson_file(source.tense), f"examples > {number}", cause)


def check_audio(source: PackSource, clips: ClipDirectory) -> Iterator[Problem]:
    items = list(list_spoken_items(source))
    instruction = f"run `manage.py render_audio {source.tense}`"
    for item in items:
        if not clips.has_intact_clip(item.utterance):
            yield Problem(item.file, item.item, f"audio is missing or stale; {instruction}")
    for path in clips.list_orphans(item.utterance for item in items):
        yield Problem(
            f"audio/{source.tense}", path.name, f"no sentence uses this file; {instruction}"
        )


def check_pack_size(pack: BuiltPack) -> Iterator[Problem]:
    limit = MAX_PAST_SIMPLE_PACK_BYTES if pack.tense is Tense.PAST_SIMPLE else MAX_PACK_BYTES
    if pack.size_bytes > limit:
        cause = f"size must be at most {limit} bytes, got {pack.size_bytes}"
        yield Problem(f"lessons/{pack.tense}", "pack", cause)
