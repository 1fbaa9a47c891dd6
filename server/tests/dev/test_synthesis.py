import wave

import numpy as np
import pytest

from dev.synthesis.composer import calculate_duration_seconds, write_track
from dev.synthesis.instruments import SAMPLE_RATE
from earshot.styles.models import StyleId


def synthesise_samples(directory, style, seed=1):
    path = directory / "track.wav"
    write_track(path, style, seed=seed)
    with wave.open(str(path)) as file:
        return np.frombuffer(file.readframes(file.getnframes()), np.int16)


def test_every_style_sounds_different(tmp_path):
    openings = {synthesise_samples(tmp_path, style)[:SAMPLE_RATE].tobytes() for style in StyleId}

    assert len(openings) == len(StyleId)


def test_seed_varies_the_track(tmp_path):
    first, second = (synthesise_samples(tmp_path, "jazz", seed) for seed in (1, 2))

    assert not np.array_equal(first, second)


def test_file_has_the_calculated_duration(tmp_path):
    duration_seconds = len(synthesise_samples(tmp_path, "folk")) / SAMPLE_RATE

    assert duration_seconds == pytest.approx(calculate_duration_seconds("folk"), abs=0.001)
