"""Composes a short instrumental from a style's arrangement and writes it as a WAV file."""

import re
import wave
from pathlib import Path
from random import Random

import numpy as np

from dev.synthesis import instruments
from dev.synthesis.arrangements import ARRANGEMENTS, TRIAD
from dev.synthesis.instruments import SAMPLE_RATE, Instrument, Samples

STEPS_PER_BEAT = 4
STEPS_PER_BAR = 16
BAR_COUNT = 12
INTRO_BAR_COUNT = 2
ENDING_SECONDS = 3.5
ECHO_STEP_COUNT = 3
PEAK_LEVEL = 0.7
OCTAVE_DEGREES = 7
MELODY_PATTERNS = ("x---x-x-x-----..", "x-x-x---x---x---", "x-----x-x---x-x-", "..x-x-x-x-------")

# The start step, the length in steps, and the scale degree above the chord's root.
MelodyNote = tuple[int, int, int]


class Mix:
    """A mono buffer to which sounds are added at sixteenth-note steps."""

    def __init__(self, style: str, tonic_pitch: int) -> None:
        self.arrangement = ARRANGEMENTS[style]
        self._tonic_pitch = tonic_pitch
        self._step_seconds = _calculate_step_seconds(style)
        self._samples = np.zeros(int(calculate_duration_seconds(style) * SAMPLE_RATE), np.float32)

    def add_sound(self, sound: Samples, step: int, level: float) -> None:
        is_delayed = self.arrangement.has_swing and step % STEPS_PER_BEAT == 2
        start_index = int((step + 2 / 3 if is_delayed else step) * self._step_seconds * SAMPLE_RATE)
        target = self._samples[start_index : start_index + len(sound)]
        target += level * sound[: len(target)]

    def render_degree(self, instrument: Instrument, degree: int, step_count: int) -> Samples:
        octave, scale_index = divmod(degree, OCTAVE_DEGREES)
        midi_pitch = self._tonic_pitch + 12 * octave + self.arrangement.scale[scale_index]
        return instruments.render_note(instrument, midi_pitch, step_count * self._step_seconds)

    def encode_pcm(self) -> bytes:
        """Return normalised 16-bit samples, with a quiet echo."""
        delay = int(ECHO_STEP_COUNT * self._step_seconds * SAMPLE_RATE)
        samples = self._samples + 0.18 * np.pad(self._samples[:-delay], (delay, 0))
        samples[-SAMPLE_RATE:] *= np.linspace(1, 0, SAMPLE_RATE)
        samples *= PEAK_LEVEL * np.iinfo(np.int16).max / np.abs(samples).max()
        return samples.astype(np.int16).tobytes()


def calculate_duration_seconds(style: str) -> float:
    return BAR_COUNT * STEPS_PER_BAR * _calculate_step_seconds(style) + ENDING_SECONDS


def write_track(path: Path, style: str, *, seed: int) -> None:
    """Write a track in `style`. `seed` selects its key and melody."""
    path.parent.mkdir(parents=True, exist_ok=True)
    frames = _compose_track(style, Random(seed)).encode_pcm()
    with wave.open(str(path), "wb") as file:
        file.setnchannels(1)
        file.setsampwidth(2)
        file.setframerate(SAMPLE_RATE)
        file.writeframes(frames)


def _compose_track(style: str, random: Random) -> Mix:
    mix = Mix(style, tonic_pitch=random.randint(50, 57))
    progression = mix.arrangement.progression
    melodies = [_compose_melody(random) for _ in progression]
    for bar_index in range(BAR_COUNT):
        bar_step = bar_index * STEPS_PER_BAR
        chord_index = bar_index % len(progression)
        root_degree = progression[chord_index]
        _add_chords(mix, bar_step, root_degree, mix.arrangement.chord_pattern)
        _add_bass(mix, bar_step, root_degree, mix.arrangement.bass_pattern)
        _add_drums(mix, bar_step)
        if bar_index >= INTRO_BAR_COUNT:
            _add_melody(mix, bar_step, root_degree, melodies[chord_index])

    whole_note = "x".ljust(STEPS_PER_BAR, "-")
    _add_chords(mix, BAR_COUNT * STEPS_PER_BAR, 0, whole_note)
    _add_bass(mix, BAR_COUNT * STEPS_PER_BAR, 0, whole_note)
    return mix


def _compose_melody(random: Random) -> list[MelodyNote]:
    """Return one bar that moves between adjacent chord tones, so that it is always consonant."""
    chord_tones = (*TRIAD, OCTAVE_DEGREES)
    tone_index = random.randrange(len(TRIAD))
    notes = []
    for step, step_count in _parse_pattern(random.choice(MELODY_PATTERNS)):
        notes.append((step, step_count, chord_tones[tone_index]))
        tone_index = min(abs(tone_index + random.choice((-1, 1))), len(chord_tones) - 1)
    return notes


def _add_melody(mix: Mix, bar_step: int, root_degree: int, melody: list[MelodyNote]) -> None:
    for step, step_count, interval in melody:
        degree = root_degree + interval + OCTAVE_DEGREES
        note = mix.render_degree(mix.arrangement.lead, degree, step_count)
        mix.add_sound(note, bar_step + step, level=0.55)


def _add_chords(mix: Mix, bar_step: int, root_degree: int, pattern: str) -> None:
    instrument = mix.arrangement.accompaniment
    for step, step_count in _parse_pattern(pattern):
        for interval in mix.arrangement.chord_shape:
            note = mix.render_degree(instrument, root_degree + interval, step_count)
            mix.add_sound(note, bar_step + step, level=0.25)


def _add_bass(mix: Mix, bar_step: int, root_degree: int, pattern: str) -> None:
    """Play the chord's root, and its fifth in the last beat."""
    for step, step_count in _parse_pattern(pattern):
        interval = 4 if step >= STEPS_PER_BAR - STEPS_PER_BEAT else 0
        degree = root_degree + interval - OCTAVE_DEGREES
        note = mix.render_degree(instruments.BASS, degree, step_count)
        mix.add_sound(note, bar_step + step, level=0.6)


def _add_drums(mix: Mix, bar_step: int) -> None:
    drums = (
        (instruments.render_kick(), 0.6),
        (instruments.render_snare(), 0.3),
        (instruments.render_hi_hat(), 0.1),
    )
    for (sound, level), pattern in zip(drums, mix.arrangement.drum_patterns, strict=True):
        for step, _ in _parse_pattern(pattern):
            mix.add_sound(sound, bar_step + step, level)


def _parse_pattern(pattern: str) -> list[tuple[int, int]]:
    """Return the start step and the length in steps of each note."""
    return [(match.start(), len(match.group())) for match in re.finditer("x-*", pattern)]


def _calculate_step_seconds(style: str) -> float:
    return 60 / ARRANGEMENTS[style].beats_per_minute / STEPS_PER_BEAT
