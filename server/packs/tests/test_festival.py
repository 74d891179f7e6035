"""The only tests that run the speech tools."""

import shutil

import pytest

from packs.speech.festival import FestivalSynthesizer, write_labels
from packs.speech.synthesizer import Utterance

pytestmark = pytest.mark.skipif(not shutil.which("festival"), reason="Festival is not installed")


def test_forces_a_pronunciation_once_before_punctuation(tmp_path):
    [stem] = write_labels([Utterance('"Read!"', pronunciations=((0, "r eh1 d"),))], tmp_path)
    assert stem.with_suffix(".phones").read_text().split() == ["r", "eh", "d"]


def test_gives_each_word_ascending_times():
    utterance = Utterance("Is Ben's cat - Tom - 10?", rising_word_indexes=(6,))
    [speech] = FestivalSynthesizer().synthesize([utterance])
    times = [time for word_time in speech.word_times for time in word_time]
    assert len(speech.word_times) == 7
    assert times == sorted(times)


def test_renders_identical_bytes_twice():
    utterance = Utterance("Is it?", rising_word_indexes=(1,))
    first, second = FestivalSynthesizer().synthesize([utterance, utterance])
    assert first.mp3 == second.mp3
