import gzip
import hashlib
from collections.abc import Sequence
from pathlib import Path

from django.db import transaction

from config.env import BASE_DIR
from grammar.tenses import Tense
from packs.audio_storage import get_audio_url, store_audio
from packs.building.pack import BuiltPack, encode_json
from packs.models import PackVersion
from packs.pipeline import build_valid_packs
from packs.speech.clips import ClipDirectory, create_synthesizer

# Everything that a built pack depends on. Only a build verifies the MP3 files, so they count too.
CONTENT_PATTERNS = ("lessons/*/*.yaml", "*.yaml", "illustrations/*.svg", "audio/*/*")
CODE_PATTERNS = ("packs/**/*.py", "packs/**/*.yaml", "grammar/**/*.py", "poetry.lock")


def import_packs(*, content_directory: Path, tenses: Sequence[Tense]) -> list[PackVersion]:
    """Publish a new version of each changed pack, all or none, and return the new versions.

    Audio is stored first, so a published pack never refers to an absent file.
    """
    source_hash = _hash_sources(content_directory)
    stale_tenses = [tense for tense in tenses if not _is_built_from(tense, source_hash)]
    packs = build_valid_packs(content_directory, stale_tenses)
    for tense in tenses:
        clips = ClipDirectory(content_directory, tense, create_synthesizer())
        store_audio(clips.get_paths_by_sha256())
    with transaction.atomic():
        return [version for pack in packs if (version := _publish_pack(pack, source_hash))]


def _hash_sources(content_directory: Path) -> str:
    digest = hashlib.sha256(f"{get_audio_url('')} {create_synthesizer().voice_id}".encode())
    for directory, patterns in ((content_directory, CONTENT_PATTERNS), (BASE_DIR, CODE_PATTERNS)):
        for path in sorted(path for pattern in patterns for path in directory.glob(pattern)):
            digest.update(bytes(path.relative_to(directory)) + path.read_bytes())
    return digest.hexdigest()


def _find_newest_version(tense: Tense) -> PackVersion | None:
    versions = PackVersion.objects.filter(tense_id=tense).defer("body", "gzip_body")
    return versions.order_by("version").last()


def _is_built_from(tense: Tense, source_hash: str) -> bool:
    newest = _find_newest_version(tense)
    return newest is not None and newest.source_hash == source_hash


def _publish_pack(pack: BuiltPack, source_hash: str) -> PackVersion | None:
    """Return the new version, or None when the newest one already has this content."""
    content_hash = hashlib.sha256(encode_json(pack.document)).hexdigest()
    newest = _find_newest_version(pack.tense)
    if newest and newest.content_hash == content_hash:
        newest.source_hash = source_hash
        newest.save(update_fields=["source_hash"])
        return None
    version = newest.version + 1 if newest else 1
    body = encode_json({"version": version, "sizeBytes": pack.size_bytes, **pack.document})
    return PackVersion.objects.create(
        tense_id=pack.tense,
        version=version,
        size_bytes=pack.size_bytes,
        content_hash=content_hash,
        source_hash=source_hash,
        body=body,
        gzip_body=gzip.compress(body, mtime=0),
    )
