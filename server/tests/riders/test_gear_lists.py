import pytest

from earshot.riders.gear_lists import normalize_gear_entries


@pytest.mark.parametrize(
    ("text", "expected_entries"),
    [
        ("PA, 4 x Wedges; D.I.\r\n\r\nDrum kit,", ["PA", "4 x Wedges", "D.I.", "Drum kit"]),
        ("- PA\n• 2 subs • hazer\n* Riser", ["PA", "2 subs", "hazer", "Riser"]),
        ("1. PA\n2) 3.5mm input", ["PA", "3.5mm input"]),
        ("Sound:\nPA\nBackline: drums and bass amp", ["PA", "drums", "bass amp"]),
        ("PA, mixer, and lights", ["PA", "mixer", "lights"]),
        ("house PA w/ subs", ["house PA", "subs"]),
        ("4 x SM58,2 x SM57", ["4 x SM58", "2 x SM57"]),
        ("PA/mixer + theremin", ["PA", "mixer", "theremin"]),
        ("3 SM58s and stands", ["3 SM58s", "mic stands"]),
        ("guitar & bass amps", ["guitar amp", "bass amps"]),
        ("PA, pa", ["PA"]),
        (" \n ,", []),
    ],
)
def test_pasted_list_is_split_into_entries(text, expected_entries):
    assert normalize_gear_entries([text]) == expected_entries


@pytest.mark.parametrize(
    "entry",
    [
        "Drum kit (kick, rack, floor)",
        "Drum kit (kick + snare)",
        "drums and bass amp not provided",
        "drums and amps must be brought by the band",
        "Drums/cymbals: n/a",
        "Bring your own mics, stands and cables",
        "Drum kit w/o cymbals",
        "No drums, mics, or amps",
        "Keyboard/guitar stands",
        "Drums: n/a",
        "2,000 W PA",
        "guitar amp and cab",
        "Allen & Heath Qu-16",
        "Monitors: 4",
        "wedges, 4",
    ],
)
def test_single_entry_is_kept_as_typed(entry):
    assert normalize_gear_entries([entry]) == [entry]


async def post_gear_list(client, text):
    return await client.post("/gear/parse", json={"gear": [text]})


async def test_parse_route_resolves_each_entry(user_client):
    response = await post_gear_list(user_client, "4 x Wedges, theremin")

    assert response.json()["items"] == [
        {"text": "4 x Wedges", "name": "Wedges", "count": 4, "gearId": "floor_monitor"},
        {"text": "theremin", "name": "theremin", "count": None, "gearId": None},
    ]


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("\n".join(f"item {index}" for index in range(201)), "The limit is 200 gear items."),
        ("n" * 201, "Use 200 characters or fewer for each gear item."),
        ("PA," * 20_000, "Use 50,000 characters or fewer for the gear list."),
    ],
    ids=["entry count", "entry length", "list length"],
)
async def test_list_beyond_a_limit_is_refused(user_client, text, expected_message):
    response = await post_gear_list(user_client, text)

    assert response.json()["fields"] == {"gear": expected_message}


async def test_catalogue_route_includes_the_starter_riders(client):
    starters = (await client.get("/gear")).json()["starterRiders"]

    assert [starter["name"] for starter in starters] == ["Solo", "Duo", "Rock band", "DJ"]
