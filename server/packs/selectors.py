import hashlib
from dataclasses import dataclass
from functools import lru_cache

from django.db.models import QuerySet

from packs.models import PackVersion

# Four versions of every tense, at about 350 KB each.
CACHED_VERSION_COUNT = 48


@dataclass(frozen=True)
class RenderedPack:
    body: bytes
    gzip_body: bytes
    etag: str


def list_newest_versions() -> QuerySet[PackVersion]:
    versions = PackVersion.objects.only("tense_id", "version", "size_bytes")
    return versions.order_by("tense_id", "-version").distinct("tense_id")


def get_newest_version_number(*, tense_id: str) -> int:
    return PackVersion.objects.filter(tense_id=tense_id).only("version").latest("version").version


@lru_cache(maxsize=CACHED_VERSION_COUNT)
def get_rendered_pack(*, tense_id: str, version: int) -> RenderedPack:
    """A version never changes, so it is cached indefinitely. DoesNotExist is not cached."""
    row = PackVersion.objects.get(tense_id=tense_id, version=version)
    # The ETag is weak because the plain and the gzip body share it.
    etag = f'W/"{hashlib.sha256(row.body).hexdigest()[:32]}"'
    return RenderedPack(bytes(row.body), bytes(row.gzip_body), etag)
