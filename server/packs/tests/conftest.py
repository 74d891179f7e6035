import shutil
from io import StringIO

import pytest
from django.core.management import call_command

from config.env import BASE_DIR
from packs.selectors import get_rendered_pack


@pytest.fixture
def run_command():
    def run_management_command(*arguments):
        output = StringIO()
        call_command(*arguments, stdout=output)
        return output.getvalue()

    return run_management_command


@pytest.fixture
def content_directory(tmp_path, settings, run_command):
    """The first two lessons, with fake audio for Present Simple, and empty media storage."""
    directory = tmp_path / "content"
    for name in ("lessons/presentSimple", "lessons/presentContinuous", "illustrations"):
        shutil.copytree(BASE_DIR / "content" / name, directory / name)
    settings.CONTENT_DIRECTORY = directory
    settings.SPEECH_SYNTHESIZER = "packs.tests.support.FakeSynthesizer"
    settings.MEDIA_ROOT = tmp_path / "media"
    run_command("render_audio", "presentSimple")
    return directory


@pytest.fixture
def publish_pack(db, content_directory, run_command):
    def render_and_import():
        run_command("render_audio", "presentSimple")
        return run_command("import_packs", "presentSimple")

    yield render_and_import
    get_rendered_pack.cache_clear()
