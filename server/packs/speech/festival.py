"""Festival's US English SLT voice: Festival analyses, hts_engine renders and ffmpeg encodes."""

import json
import os
import subprocess
import tempfile
from collections.abc import Iterator, Sequence
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

from packs.speech.synthesizer import Speech, SynthesisError, Utterance

SCRIPT_DIRECTORY = Path(__file__).parent
VOICE_PATH = Path(
    "/usr/share/festival/voices/us/cmu_us_slt_arctic_hts/hts/cmu_us_slt_arctic_hts.htsvoice"
)
# 208 samples a frame, not the voice's 160, slows speech from 233 to 179 words a minute.
FRAME_PERIOD = 208
# hts_engine clips without this attenuation. The encoder's gain then reaches about -21 LUFS.
ENGINE_GAIN_DB = -6
ENCODER_GAIN_DB = 9
SAMPLE_RATE = 16000
BIT_RATE = "24k"
LEADING_SILENCE_MS = 80
TRAILING_SILENCE_MS = 120
HTS_TIME_UNITS_PER_MS = 10_000


class FestivalSynthesizer:
    voice_id = f"festival-slt-hts/{FRAME_PERIOD}/{ENCODER_GAIN_DB}/{SAMPLE_RATE}/{BIT_RATE}"

    def synthesize(self, utterances: Sequence[Utterance]) -> Iterator[Speech]:
        with (
            tempfile.TemporaryDirectory() as directory,
            ThreadPoolExecutor(os.cpu_count()) as executor,
        ):
            stems = write_labels(utterances, Path(directory))
            yield from executor.map(render_speech, utterances, stems)


def run_tool(*arguments: object) -> None:
    command = [str(argument) for argument in arguments]
    try:
        subprocess.run(command, check=True, capture_output=True, text=True)
    except FileNotFoundError as error:
        raise SynthesisError(f"{command[0]} is not installed; see docs/content.md") from error
    except subprocess.CalledProcessError as error:
        raise SynthesisError(f"{command[0]} failed: {error.stderr.strip()}") from error


def write_labels(utterances: Sequence[Utterance], directory: Path) -> list[Path]:
    """Write each utterance's .lab and .phones files in one Festival run; return their stems."""
    stems = [directory / str(index) for index in range(len(utterances))]
    calls = []
    for utterance, stem in zip(utterances, stems, strict=True):
        pairs = " ".join(f'({index} "({phones})")' for index, phones in utterance.pronunciations)
        calls.append(
            f"(write_labels {json.dumps(utterance.text)} '({pairs}) {json.dumps(str(stem))})"
        )
    script_path = directory / "utterances.scm"
    script_path.write_text("\n".join(calls))
    run_tool("festival", "--batch", SCRIPT_DIRECTORY / "write_labels.scm", script_path)
    return stems


def render_speech(utterance: Utterance, stem: Path) -> Speech:
    wave_path = stem.with_suffix(".wav")
    run_tool(
        *("hts_engine", "-m", VOICE_PATH, "-p", FRAME_PERIOD, "-g", ENGINE_GAIN_DB),
        *("-ow", wave_path, "-od", stem.with_suffix(".dur"), stem.with_suffix(".lab")),
    )
    word_times = read_word_times(stem)
    for index in utterance.rising_word_indexes:
        seconds = [time_ms / 1000 for time_ms in word_times[index]]
        run_tool("praat", "--run", SCRIPT_DIRECTORY / "raise_pitch.praat", wave_path, *seconds)
    start_ms = max(0, word_times[0][0] - LEADING_SILENCE_MS)
    mp3 = encode_mp3(wave_path, start_ms=start_ms, end_ms=word_times[-1][1] + TRAILING_SILENCE_MS)
    return Speech(mp3, [(start - start_ms, end - start_ms) for start, end in word_times])


def read_word_times(stem: Path) -> list[tuple[int, int]]:
    """Group the phone times by word. A word without phones, such as a dash, has no duration."""
    rows = [line.split() for line in stem.with_suffix(".dur").read_text().splitlines()]
    phone_times = (
        (int(start) // HTS_TIME_UNITS_PER_MS, int(end) // HTS_TIME_UNITS_PER_MS)
        for start, end, label in rows
        if "-pau+" not in label
    )
    word_times = []
    end_ms = 0
    for line in stem.with_suffix(".phones").read_text().splitlines():
        times = [next(phone_times) for _ in line.split()] or [(end_ms, end_ms)]
        end_ms = times[-1][1]
        word_times.append((times[0][0], end_ms))
    return word_times


def encode_mp3(wave_path: Path, *, start_ms: int, end_ms: int) -> bytes:
    """Trim, amplify and encode. The same input always gives the same bytes."""
    mp3_path = wave_path.with_suffix(".mp3")
    run_tool(
        *("ffmpeg", "-nostdin", "-loglevel", "error", "-i", wave_path),
        *("-af", f"atrim={start_ms}ms:{end_ms}ms,asetpts=PTS-STARTPTS,volume={ENCODER_GAIN_DB}dB"),
        *("-ar", SAMPLE_RATE, "-b:a", BIT_RATE, "-id3v2_version", 0),
        *("-fflags", "+bitexact", "-flags:a", "+bitexact", mp3_path),
    )
    return mp3_path.read_bytes()
