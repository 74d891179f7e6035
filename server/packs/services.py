import gzip
import hashlib
from collections.abc import Sequence

from django.db import transaction

from packs.audio_storage import store_audio
from packs.building.pack import BuiltPack, encode_json
from packs.models import PackVersion


def import_packs(*, packs: Sequence[BuiltPack]) -> list[PackVersion]:
    """Publish a new version of each changed pack, all or none, and return the new versions.

    Audio is stored first, so a published pack never refers to an absent file.
    """
    for pack in packs:
        store_audio(pack.audio_paths_by_sha256)
    with transaction.atomic():
        return [version for pack in packs if (version := _create_version_if_changed(pack))]


def _create_version_if_changed(pack: BuiltPack) -> PackVersion | None:
    content_hash = hashlib.sha256(encode_json(pack.document)).hexdigest()
    versions = PackVersion.objects.filter(tense_id=pack.tense).order_by("version")
    newest = versions.only("version", "content_hash").last()
    if newest and newest.content_hash == content_hash:
        return None
    version = newest.version + 1 if newest else 1
    body = encode_json({"version": version, "sizeBytes": pack.size_bytes, **pack.document})
    return PackVersion.objects.create(
        tense_id=pack.tense,
        version=version,
        size_bytes=pack.size_bytes,
        content_hash=content_hash,
        body=body,
        gzip_body=gzip.compress(body, mtime=0),
    )
