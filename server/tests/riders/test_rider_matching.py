import pytest

from earshot.riders.matching import RiderMatcher
from earshot.riders.schemas import RiderItemFields, RiderShortage


def build_item(name, quantity=1, required=True):
    return RiderItemFields(category="PA", name=name, quantity=quantity, required=required)


def calculate_rider_match(rider_items, gear_entries):
    return RiderMatcher(rider_items).calculate_match(gear_entries)


def build_items(*names):
    return [build_item(name) for name in names]


def test_three_of_four_required_items_match_75_percent():
    rider = build_items("PA system", "Drum kit", "DI box", "Bass amp")

    match = calculate_rider_match(rider, ["PA system", "Drum kit", "DI box"])

    assert (match.percent, match.missing_items) == (75, ["Bass amp"])


def test_percentage_rounds_down():
    assert calculate_rider_match(build_items("PA", "DI", "Riser"), ["PA", "DI"]).percent == 66


def test_rider_with_no_required_item_matches_100_percent():
    match = calculate_rider_match([build_item("Hazer", required=False)], [])

    assert (match.required_count, match.percent, match.missing_items) == (0, 100, [])


@pytest.mark.parametrize(
    "monitors", [build_item("Floor monitor", quantity=2), build_item("2 floor monitors")]
)
def test_gear_spelling_does_not_affect_the_match(monitors):
    match = calculate_rider_match([monitors, build_item("DI box")], ["4 x Wedges", "D.I."])

    assert (match.covered_count, match.required_count, match.shortages) == (2, 2, [])


@pytest.mark.parametrize(
    "monitors", [build_item("floor monitors", quantity=2), build_item("2 floor monitors")]
)
def test_low_count_is_covered_with_a_warning(monitors):
    match = calculate_rider_match([monitors, build_item("DI box")], ["1 wedge", "D.I."])

    expected_shortage = RiderShortage(name="floor monitors", needed_count=2, available_count=1)
    assert (match.covered_count, match.shortages) == (2, [expected_shortage])


def test_entry_without_a_count_gives_no_warning():
    assert calculate_rider_match([build_item("Floor monitor", 4)], ["wedges"]).shortages == []


def test_counts_of_equivalent_entries_add_up():
    gear = ["2 x SM58", "1 x Beta 58"]

    assert calculate_rider_match([build_item("Vocal mic", 3)], gear).shortages == []


def test_equivalent_rider_items_share_the_available_count():
    match = calculate_rider_match([build_item("Vocal mic", 2), build_item("SM58")], ["2 x SM58"])

    assert match.shortages == [RiderShortage(name="Vocal mic", needed_count=3, available_count=2)]


def test_count_of_zero_is_missing():
    assert calculate_rider_match(build_items("Floor monitor"), ["0 x wedges"]).percent == 0


def test_missing_item_label_includes_its_quantity():
    match = calculate_rider_match([build_item("Floor monitor", 2)], [])

    assert match.missing_items == ["2 × Floor monitor"]


@pytest.mark.parametrize(
    ("name", "entry"),
    [("Theremin", "THEREMIN"), ("Cajón", "2 x cajons"), ("Баян", "баян"), ("太鼓", "太鼓")],
)
def test_free_text_matches_the_same_free_text(name, entry):
    assert calculate_rider_match(build_items(name), [entry]).percent == 100


@pytest.mark.parametrize(
    ("name", "entry"),
    [
        ("mic", "mic stand"),
        ("Keyboard", "keyboard stand"),
        ("Mixing desk", "DJ mixer"),
        ("Drum kit", "drum riser"),
        ("🎹", "🥁"),
    ],
)
def test_similar_entry_does_not_cover_another_item(name, entry):
    assert calculate_rider_match(build_items(name), [entry]).percent == 0
