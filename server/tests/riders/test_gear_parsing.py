import pytest
from hypothesis import given
from hypothesis import strategies as st

from earshot.riders.catalogue import load_gear_catalogue
from earshot.riders.parsing import parse_gear_text


def parse_id_and_count(text):
    gear = parse_gear_text(text)
    return gear.gear_id, gear.count


@pytest.mark.parametrize(
    ("template", "expected_count"),
    [("{}", None), ("3 x {}", 3), ("3 {}", 3), ("{} x3", 3), ("{} (3)", 3)],
)
def test_every_name_and_alias_resolves_to_its_own_item(template, expected_count):
    expected = {
        template.format(phrase): (item.id, expected_count)
        for item in load_gear_catalogue().values()
        for phrase in (item.name, *item.aliases)
    }

    assert {text: parse_id_and_count(text) for text in expected} == expected


@pytest.mark.parametrize(
    "text",
    [
        "2 x wedges",
        "2x wedges",
        "2xWedges",
        "2 × Wedge",
        "2 pcs wedges",
        "two wedges",
        "a pair of wedges",
        "wedges x2",
        "WEDGES X 2",
        "wedges (x2)",
        "wedges: 2",
        "wedges - 2",
        "wedges\t2",
        "wedges 2x",
        "2 x QSC K12 powered wedges",
        '2 x 15" wedges',
        "We provide up to 2 wedges.",
        "2 wedges on 1 mix",
    ],
)
def test_count_is_read_in_each_notation(text):
    assert parse_id_and_count(text) == ("floor_monitor", 2)


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [
        ("4x12 cab", "guitar_cab"),
        ("4 x 12 cab", "guitar_cab"),
        ("Marshall 4 x 12", "guitar_cab"),
        ("2 x 10 bass cab", "bass_cab"),
        ("2 x 12 cab", None),
        ("16 channel mixer", "mixing_desk"),
        ("five piece drum kit", "drum_kit"),
        ("Behringer X32", "mixing_desk"),
        ("Shure Beta 58", "vocal_mic"),
        ("Rhodes Mark 2", None),
        ("Nord Stage 3", "keyboard"),
        ("4x12 speakers", "guitar_cab"),
        ("5pc drum kit", "drum_kit"),
        ("Stage 16' x 12'", "raised_stage"),
    ],
)
def test_measurement_or_model_number_is_not_a_count(text, expected_id):
    assert parse_id_and_count(text) == (expected_id, None)


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [
        ("d.i.", "di_box"),
        ("DI’s", "di_box"),
        ("DI-boxes", "di_box"),
        ("  P. A.  system ", "pa_system"),
        ("hihat stands", "hihat_stand"),
        ("SM-58s", "vocal_mic"),
        ("Wireless mikes", "wireless_mic"),
        ("bass amp & cab", "bass_amp"),
        ("Midas M32", "mixing_desk"),
        ("Allen & Heath Qu-16 mixer", "mixing_desk"),
        ("Ampeg SVT bass amp", "bass_amp"),
        ("Drum kit (no cymbals)", "drum_kit"),
        ("Drum kit (cymbals not included)", "drum_kit"),
        ("Piano (digital)", "keyboard"),
        ("Monitors - in-ear", "iem"),
        ("PA (2x QSC K12 + sub)", "pa_system"),
        ("Green room with bathroom", "dressing_room"),
        ("In-house sound engineer available on request", "sound_engineer"),
        ("Pioneer DJM 900 NXS2", "dj_mixer"),
        ("Assorted mics", "vocal_mic"),
        ("AKG D112 mic", "kick_mic"),
        ("240V mains", "power_outlet"),
    ],
)
def test_spelling_variant_resolves(text, expected_id):
    assert parse_gear_text(text).gear_id == expected_id


@pytest.mark.parametrize(
    "text",
    [
        "piano mic",
        "piano stool",
        "pool table",
        "phantom power",
        "no drum kit",
        "Drum kit (not provided)",
        "Drums not provided",
        "Drums: bring your own",
        "Mics: bands bring their own",
        "Drums with cymbals not included",
        "Drums with cymbals aren’t provided",
        "Piano on order",
    ],
)
def test_alias_inside_another_phrase_does_not_resolve(text):
    assert parse_gear_text(text).gear_id is None


@given(st.text(min_size=1).filter(str.strip))
def test_any_text_has_a_key(text):
    assert parse_gear_text(text).key


@pytest.mark.parametrize(("text", "expected_count"), [("Nord Stage 3", None), ("Shure SM58 4", 4)])
def test_number_after_a_manufacturer_is_a_count_only_after_a_model(text, expected_count):
    assert parse_gear_text(text).count == expected_count
