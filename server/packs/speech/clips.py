"""A pack's rendered audio: content/audio/<tense id>/, with one MP3 per clip and a manifest."""

import hashlib
import json
from collections.abc import Iterable
from dataclasses import asdict, astuple, dataclass
from pathlib import Path

from django.conf import settings
from django.utils.module_loading import import_string
from pydantic import TypeAdapter, ValidationError

from grammar.tenses import Tense
from packs.content.problems import ContentError, Problem
from packs.speech.synthesizer import Synthesizer, Utterance


@dataclass(frozen=True)
class Clip:
    text: str
    sha256: str
    size_bytes: int
    word_times: list[tuple[int, int]]


_MANIFEST = TypeAdapter(dict[str, Clip])


@dataclass(frozen=True)
class RenderResult:
    rendered_count: int
    removed_count: int


def create_synthesizer() -> Synthesizer:
    synthesizer: Synthesizer = import_string(settings.SPEECH_SYNTHESIZER)()
    return synthesizer


class ClipDirectory:
    """A clip's file name is a hash of its utterance and voice, so any change makes it stale."""

    def __init__(self, content_directory: Path, tense: Tense, synthesizer: Synthesizer) -> None:
        self._directory = content_directory / "audio" / tense
        self._manifest_path = self._directory / "manifest.json"
        self._synthesizer = synthesizer
        manifest = self._manifest_path.read_bytes() if self._manifest_path.exists() else "{}"
        try:
            self._clips = _MANIFEST.validate_json(manifest)
        except ValidationError as error:
            cause = (
                f"{error.errors()[0]['msg']}; delete it and run `manage.py render_audio {tense}`"
            )
            raise ContentError([Problem(f"audio/{tense}/manifest.json", "file", cause)]) from error

    def get_path(self, utterance: Utterance) -> Path:
        description = json.dumps([self._synthesizer.voice_id, *astuple(utterance)])
        return self._directory / f"{hashlib.sha256(description.encode()).hexdigest()[:16]}.mp3"

    def get_clip(self, utterance: Utterance) -> Clip:
        return self._clips[self.get_path(utterance).name]

    def get_paths_by_sha256(self) -> dict[str, Path]:
        return {clip.sha256: self._directory / name for name, clip in self._clips.items()}

    def has_intact_clip(self, utterance: Utterance) -> bool:
        path = self.get_path(utterance)
        if path.name not in self._clips or not path.exists():
            return False
        return hashlib.sha256(path.read_bytes()).hexdigest() == self._clips[path.name].sha256

    def list_orphans(self, utterances: Iterable[Utterance]) -> list[Path]:
        paths_in_use = {self.get_path(utterance) for utterance in utterances}
        return sorted(set(self._directory.glob("*.mp3")) - paths_in_use)

    def render(self, utterances: list[Utterance]) -> RenderResult:
        """Make the directory hold exactly `utterances`, synthesising only the absent ones."""
        absent = [item for item in dict.fromkeys(utterances) if not self.has_intact_clip(item)]
        self._directory.mkdir(parents=True, exist_ok=True)
        speeches = self._synthesizer.synthesize(absent) if absent else iter(())
        for utterance, speech in zip(absent, speeches, strict=True):
            path = self.get_path(utterance)
            path.write_bytes(speech.mp3)
            sha256 = hashlib.sha256(speech.mp3).hexdigest()
            self._clips[path.name] = Clip(
                utterance.text, sha256, len(speech.mp3), speech.word_times
            )
        self._clips = {self.get_path(item).name: self.get_clip(item) for item in utterances}
        self._write_manifest()
        orphans = self.list_orphans(utterances)
        for path in orphans:
            path.unlink()
        return RenderResult(rendered_count=len(absent), removed_count=len(orphans))

    def _write_manifest(self) -> None:
        """Write one line per clip, so that a diff shows which sentences changed."""
        lines = [f'  "{name}": {json.dumps(asdict(clip))}' for name, clip in self._clips.items()]
        self._manifest_path.write_text("{\n" + ",\n".join(lines) + "\n}\n")
