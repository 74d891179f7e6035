import shutil

import pytest
from django.core.management import CommandError
from django.db import DataError

from packs import services
from packs.models import PackVersion
from packs.tests.support import edit_lesson, replace_first_question


def test_unchanged_sources_are_not_built_again(publish_pack, monkeypatch):
    publish_pack()
    built_tenses = []
    monkeypatch.setattr(
        services, "build_valid_packs", lambda _, tenses: built_tenses.extend(tenses) or []
    )
    assert publish_pack() == "1 pack(s) unchanged\n"
    assert built_tenses == []


def test_reformatted_sources_keep_the_version(publish_pack, content_directory):
    publish_pack()
    edit_lesson(content_directory, lambda lesson: None)
    publish_pack()
    assert PackVersion.objects.count() == 1


def test_changed_content_gets_a_new_version(publish_pack, content_directory):
    publish_pack()
    replace_first_question(content_directory)
    assert "Imported presentSimple version 2" in publish_pack()


def test_restores_audio_that_storage_lost(publish_pack, settings):
    publish_pack()
    paths = set(settings.MEDIA_ROOT.glob("audio/*"))
    shutil.rmtree(settings.MEDIA_ROOT)
    publish_pack()
    assert set(settings.MEDIA_ROOT.glob("audio/*")) == paths


def test_replaces_truncated_audio(publish_pack, settings):
    publish_pack()
    path = next(settings.MEDIA_ROOT.glob("audio/*"))
    audio = path.read_bytes()
    path.write_bytes(audio[:5])
    publish_pack()
    assert path.read_bytes() == audio


def test_corrupt_source_clip_does_not_replace_stored_audio(
    publish_pack, content_directory, run_command, settings
):
    publish_pack()
    next(content_directory.glob("audio/*/*.mp3")).write_bytes(b"corrupt")
    with pytest.raises(CommandError, match="audio is missing or stale"):
        run_command("import_packs", "presentSimple")
    assert b"corrupt" not in {path.read_bytes() for path in settings.MEDIA_ROOT.glob("audio/*")}


def test_one_invalid_pack_blocks_the_import(publish_pack, run_command):
    with pytest.raises(CommandError, match="presentContinuous"):
        run_command("import_packs", "presentSimple", "presentContinuous")
    assert not PackVersion.objects.exists()


def test_a_failed_write_rolls_back_earlier_packs(publish_pack, run_command):
    run_command("render_audio", "presentContinuous")
    PackVersion.objects.create(tense_id="presentContinuous", version=2**31 - 1, size_bytes=0)
    with pytest.raises(DataError):
        run_command("import_packs", "presentSimple", "presentContinuous")
    assert not PackVersion.objects.filter(tense_id="presentSimple").exists()
