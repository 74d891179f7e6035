"""Audio in Django's default storage, named by its SHA-256 and therefore never overwritten."""

from pathlib import Path

from django.core.files import File
from django.core.files.storage import default_storage


def get_audio_name(sha256: str) -> str:
    return f"audio/{sha256}.mp3"


def get_audio_url(sha256: str) -> str:
    return default_storage.url(get_audio_name(sha256))


def store_audio(paths_by_sha256: dict[str, Path]) -> None:
    """Store the files that are absent or truncated."""
    for sha256, path in paths_by_sha256.items():
        name = get_audio_name(sha256)
        if default_storage.exists(name):
            if default_storage.size(name) == path.stat().st_size:
                continue
            default_storage.delete(name)
        with path.open("rb") as file:
            default_storage.save(name, File(file))
