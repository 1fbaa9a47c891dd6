"""The tempo, harmony, instruments and rhythm of each style.

A pattern is one bar of sixteenth notes: `x` starts a note, `-` holds it and `.` is a rest.
"""

from dataclasses import dataclass

from dev.synthesis import instruments
from dev.synthesis.instruments import Instrument
from earshot.styles.models import StyleId

MAJOR = (0, 2, 4, 5, 7, 9, 11)
MINOR = (0, 2, 3, 5, 7, 8, 10)
DORIAN = (0, 2, 3, 5, 7, 9, 10)
MIXOLYDIAN = (0, 2, 4, 5, 7, 9, 10)

# Chord shapes, as scale degrees above the root.
TRIAD = (0, 2, 4)
SEVENTH = (0, 2, 4, 6)
POWER_CHORD = (-7, -3, 0)

# Kick, snare and hi-hat patterns.
BACKBEAT = ("x.......x.x.....", "....x.......x...", "x.x.x.x.x.x.x.x.")
BREAKBEAT = ("x......x..x.....", "....x.......x...", "x.x.x.x.x.x.x.xx")
CLAVE = ("x.......x.......", "x..x..x...x.x...", "x.xxx.xxx.xxx.xx")
DOUBLE_KICK = ("x.xxx.xxx.xxx.xx", "........x.......", "x...x...x...x...")
FOUR_ON_THE_FLOOR = ("x...x...x...x...", "....x.......x...", "..x...x...x...x.")
ONE_DROP = ("........x.......", "........x.......", "x.x.x.x.x.x.x.x.")
RIDE = ("x...............", "", "x...x.x.x...x.x.")
NO_DRUMS = ("", "", "")


@dataclass(frozen=True)
class Arrangement:
    beats_per_minute: int
    scale: tuple[int, ...]
    # The scale degree of the chord in each of four bars.
    progression: tuple[int, int, int, int]
    lead: Instrument
    accompaniment: Instrument
    chord_pattern: str
    bass_pattern: str
    drum_patterns: tuple[str, str, str] = BACKBEAT
    chord_shape: tuple[int, ...] = TRIAD
    has_swing: bool = False


ARRANGEMENTS = {
    StyleId.ROCK: Arrangement(
        beats_per_minute=124,
        scale=MIXOLYDIAN,
        progression=(0, -1, 3, 0),
        lead=instruments.ELECTRIC_GUITAR,
        accompaniment=instruments.ELECTRIC_GUITAR,
        chord_pattern="x---x-x---x-x---",
        bass_pattern="x-x-x-x-x-x-x-x-",
        chord_shape=POWER_CHORD,
    ),
    StyleId.INDIE: Arrangement(
        beats_per_minute=112,
        scale=MAJOR,
        progression=(0, 2, -2, 3),
        lead=instruments.BELL,
        accompaniment=instruments.GUITAR,
        chord_pattern="x-x-x--x-xx-x-x-",
        bass_pattern="x-----x-x---x---",
    ),
    StyleId.POP: Arrangement(
        beats_per_minute=116,
        scale=MAJOR,
        progression=(0, -3, -2, 3),
        lead=instruments.SYNTHESISER,
        accompaniment=instruments.PIANO,
        chord_pattern="x--x--x-x--x--x-",
        bass_pattern="x--x--x-x---x-x-",
        drum_patterns=FOUR_ON_THE_FLOOR,
    ),
    StyleId.PUNK: Arrangement(
        beats_per_minute=172,
        scale=MAJOR,
        progression=(0, 3, -2, -3),
        lead=instruments.GUITAR,
        accompaniment=instruments.ELECTRIC_GUITAR,
        chord_pattern="x-x-x-x-x-x-x-x-",
        bass_pattern="x-x-x-x-x-x-x-x-",
        chord_shape=POWER_CHORD,
    ),
    StyleId.METAL: Arrangement(
        beats_per_minute=138,
        scale=MINOR,
        progression=(0, 0, -2, -1),
        lead=instruments.ELECTRIC_GUITAR,
        accompaniment=instruments.ELECTRIC_GUITAR,
        chord_pattern="x-xxx-xxx-xxx---",
        bass_pattern="x-xxx-xxx-xxx---",
        drum_patterns=DOUBLE_KICK,
        chord_shape=POWER_CHORD,
    ),
    StyleId.ELECTRONIC: Arrangement(
        beats_per_minute=124,
        scale=MINOR,
        progression=(0, -2, 2, -1),
        lead=instruments.SYNTHESISER,
        accompaniment=instruments.STRINGS,
        chord_pattern="x-------x-------",
        bass_pattern="..x-..x-..x-..x-",
        drum_patterns=FOUR_ON_THE_FLOOR,
    ),
    StyleId.HIP_HOP: Arrangement(
        beats_per_minute=88,
        scale=MINOR,
        progression=(0, 3, -2, -3),
        lead=instruments.BELL,
        accompaniment=instruments.ELECTRIC_PIANO,
        chord_pattern="x---------x-----",
        bass_pattern="x-----.x--x-----",
        drum_patterns=BREAKBEAT,
        chord_shape=SEVENTH,
    ),
    StyleId.SOUL: Arrangement(
        beats_per_minute=102,
        scale=DORIAN,
        progression=(0, 3, 0, -3),
        lead=instruments.ORGAN,
        accompaniment=instruments.ELECTRIC_PIANO,
        chord_pattern="x-.x..x-..x-.x..",
        bass_pattern="x-.x..x.x-..x.x.",
        drum_patterns=BREAKBEAT,
        chord_shape=SEVENTH,
    ),
    StyleId.JAZZ: Arrangement(
        beats_per_minute=126,
        scale=MAJOR,
        progression=(0, -2, 1, -3),
        lead=instruments.BELL,
        accompaniment=instruments.PIANO,
        chord_pattern="x-----x-----....",
        bass_pattern="x---x---x---x---",
        drum_patterns=RIDE,
        chord_shape=SEVENTH,
        has_swing=True,
    ),
    StyleId.BLUES: Arrangement(
        beats_per_minute=92,
        scale=DORIAN,
        progression=(0, 3, 0, -3),
        lead=instruments.ELECTRIC_GUITAR,
        accompaniment=instruments.ORGAN,
        chord_pattern="x---..x-....x-..",
        bass_pattern="x-x-x-x-x-x-x-x-",
        chord_shape=SEVENTH,
        has_swing=True,
    ),
    StyleId.FOLK: Arrangement(
        beats_per_minute=100,
        scale=MAJOR,
        progression=(0, 3, 0, -3),
        lead=instruments.STRINGS,
        accompaniment=instruments.GUITAR,
        chord_pattern="x---x-x---x-x-x-",
        bass_pattern="x-------x---x---",
        drum_patterns=NO_DRUMS,
    ),
    StyleId.REGGAE: Arrangement(
        beats_per_minute=140,
        scale=MAJOR,
        progression=(0, 1, 0, -3),
        lead=instruments.ELECTRIC_PIANO,
        accompaniment=instruments.ORGAN,
        chord_pattern="....x.......x...",
        bass_pattern="x---..x-x-..x---",
        drum_patterns=ONE_DROP,
        has_swing=True,
    ),
    StyleId.LATIN: Arrangement(
        beats_per_minute=104,
        scale=MINOR,
        progression=(0, 3, -1, -3),
        lead=instruments.GUITAR,
        accompaniment=instruments.PIANO,
        chord_pattern="x-.x-.x-..x-x-.x",
        bass_pattern="x--x--x-x--x--x-",
        drum_patterns=CLAVE,
    ),
    StyleId.CLASSICAL: Arrangement(
        beats_per_minute=84,
        scale=MAJOR,
        progression=(0, -2, 3, -3),
        lead=instruments.PIANO,
        accompaniment=instruments.STRINGS,
        chord_pattern="x---------------",
        bass_pattern="x-------x-------",
        drum_patterns=NO_DRUMS,
    ),
}
