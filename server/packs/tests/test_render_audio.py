import pytest
from django.core.management import CommandError

from packs.tests.support import FakeSynthesizer, replace_first_question


def test_renders_nothing_when_nothing_changed(content_directory, run_command):
    assert "rendered 0, removed 0" in run_command("render_audio", "presentSimple")


def test_replaces_only_the_clip_of_a_changed_sentence(content_directory, run_command):
    replace_first_question(content_directory)
    assert "rendered 1, removed 1" in run_command("render_audio", "presentSimple")


def test_renders_a_deleted_clip_again(content_directory, run_command):
    path = next(content_directory.glob("audio/*/*.mp3"))
    path.unlink()
    run_command("render_audio", "presentSimple")
    assert path.exists()


def test_a_new_voice_replaces_every_clip(content_directory, run_command, monkeypatch):
    clip_count = len(list(content_directory.glob("audio/*/*.mp3")))
    monkeypatch.setattr(FakeSynthesizer, "voice_id", "another")
    output = run_command("render_audio", "presentSimple")
    assert f"rendered {clip_count}, removed {clip_count}" in output


def test_a_missing_tool_is_named_and_removes_no_clip(
    content_directory, run_command, settings, monkeypatch
):
    paths = set(content_directory.glob("audio/*/*"))
    settings.SPEECH_SYNTHESIZER = "packs.speech.festival.FestivalSynthesizer"
    monkeypatch.setenv("PATH", str(content_directory))
    with pytest.raises(CommandError, match="festival is not installed"):
        run_command("render_audio", "presentSimple")
    assert set(content_directory.glob("audio/*/*")) == paths
