"""Renders single notes and drum hits as arrays of samples between -1 and 1."""

from dataclasses import dataclass
from functools import cache, lru_cache

import numpy as np
from numpy.typing import NDArray

SAMPLE_RATE = 22_050
RELEASE_SECONDS = 0.08

Samples = NDArray[np.floating]


@dataclass(frozen=True)
class Instrument:
    harmonic_levels: tuple[float, ...]
    decay_per_second: float
    attack_seconds: float = 0.005
    overdrive: float = 1


BASS = Instrument((1, 0.6, 0.25, 0.1), 2.5)
BELL = Instrument((1, 0, 0.1, 0.3), 3)
ELECTRIC_GUITAR = Instrument((1, 0.7, 0.5, 0.3), 2, overdrive=4)
ELECTRIC_PIANO = Instrument((1, 0.35, 0.08, 0.12), 1.8)
GUITAR = Instrument((1, 0.6, 0.4, 0.25, 0.15, 0.08), 3.5)
ORGAN = Instrument((1, 0.7, 0.4, 0.25), 0.4, attack_seconds=0.015)
PIANO = Instrument((1, 0.5, 0.25, 0.15, 0.06), 2.2)
STRINGS = Instrument((1, 0.5, 0.33, 0.2, 0.12), 0.2, attack_seconds=0.18)
SYNTHESISER = Instrument((1, 0.1, 0.33, 0.05, 0.2), 4)


@lru_cache(maxsize=256)
def render_note(instrument: Instrument, midi_pitch: int, duration_seconds: float) -> Samples:
    times = _build_times(duration_seconds + RELEASE_SECONDS)
    phases = 2 * np.pi * 440 * 2 ** ((midi_pitch - 69) / 12) * times
    # Higher harmonics decay faster, as they do on a string.
    samples = sum(
        level * np.sin(number * phases) * np.exp(-instrument.decay_per_second * number**0.5 * times)
        for number, level in enumerate(instrument.harmonic_levels, start=1)
    )
    samples = np.tanh(instrument.overdrive * samples / sum(instrument.harmonic_levels))
    attack = np.minimum(1, times / instrument.attack_seconds)
    release = np.minimum(1, times[::-1] / RELEASE_SECONDS)
    return samples * attack * release / instrument.overdrive**0.5


@cache
def render_kick() -> Samples:
    times = _build_times(0.3)
    frequencies = 50 + 90 * np.exp(-35 * times)
    return np.sin(2 * np.pi * np.cumsum(frequencies) / SAMPLE_RATE) * np.exp(-18 * times)


@cache
def render_snare() -> Samples:
    times = _build_times(0.2)
    tone = np.sin(2 * np.pi * 185 * times)
    return (0.6 * _build_noise(len(times)) + 0.4 * tone) * np.exp(-28 * times)


@cache
def render_hi_hat() -> Samples:
    times = _build_times(0.08)
    # The difference of consecutive samples is a high-pass filter.
    return np.diff(_build_noise(len(times) + 1)) / 2 * np.exp(-70 * times)


def _build_times(duration_seconds: float) -> Samples:
    return np.arange(int(duration_seconds * SAMPLE_RATE), dtype=np.float32) / SAMPLE_RATE


def _build_noise(sample_count: int) -> Samples:
    return np.random.default_rng(0).uniform(-1, 1, sample_count)
