import pytest

from earshot.core.clock import get_current_time
from tests.support.accounts import create_user
from tests.support.places import AUSTIN
from tests.support.venues import create_venue

ORIGIN = {"lat": AUSTIN.lat, "lng": AUSTIN.lng}


@pytest.fixture
async def add_venue(session):
    creator = await create_user(session)
    return lambda name, **overrides: create_venue(session, creator, name=name, **overrides)


async def list_names(client, path="/venues", **params):
    return [venue["name"] for venue in (await client.get(path, params=params)).json()["items"]]


@pytest.mark.parametrize(
    ("name", "query"),
    [
        ("The Copper Heron", " COPPER  her"),
        ("The Copper Heron", "heron copper"),
        ("The Copper Heron", "h"),
        ("The Copper Heron", "copper heron, Austin"),
        ("The Copper Heron", "coper heron"),
        ("The Mohawk", "mowhawk"),
        ("The Mohawk", "mohawk, austin tx"),
        ("Copper Heron", "the copper"),
        ("Café Málaga", "cafe malaga"),
        ("Cafe Malaga", "CAFÉ MÁLAGA"),
        ("Søren’s Straße", "soren's strasse"),
        ("Cedar & Wren", "cedar and wren"),
        ("B.B. Hall", "bb hall"),
        ("Konzerthaus", "haus"),
        ("Клуб Север", "КЛУБ"),
        ("!!!", "!!!"),
    ],
)
async def test_search_matches_a_name_as_typed(client, add_venue, name, query):
    await add_venue(name)
    await add_venue("Lantern Yard")

    assert await list_names(client, query=query) == [name]


@pytest.mark.parametrize("query", ["%", "___", "\\", "\x00", ""])
async def test_pattern_and_control_characters_match_nothing(client, add_venue, query):
    await add_venue("Lantern Yard")

    assert await list_names(client, query=query) == []


async def test_search_finds_a_renamed_venue(client, session, add_venue):
    venue = await add_venue("Lantern Yard")
    venue.name = "Juniper Hall"
    await session.commit()

    assert await list_names(client, query="juniper") == ["Juniper Hall"]


async def test_search_omits_a_removed_venue(client, add_venue):
    await add_venue("Lantern Yard", removed_at=get_current_time())

    assert await list_names(client, query="lantern") == []


async def test_search_pages_from_the_nearest_venue(client, add_venue):
    await add_venue("Alder Hall", lat=AUSTIN.lat + 1)
    await add_venue("Juniper Hall")
    params = {"query": "hall", "limit": 1, **ORIGIN}
    cursor = (await client.get("/venues", params=params)).json()["nextCursor"]

    assert await list_names(client, **params, cursor=cursor) == ["Alder Hall"]


async def test_query_of_one_stop_word_lists_nearby_venues(client, add_venue):
    await add_venue("The Copper Heron")

    assert await list_names(client, query="The ", **ORIGIN) == ["The Copper Heron"]


async def test_blank_query_lists_nearby_venues(client, add_venue):
    await add_venue("Alder Hall", lat=AUSTIN.lat + 1)
    await add_venue("Juniper Hall")

    assert await list_names(client, **ORIGIN) == ["Juniper Hall"]


@pytest.mark.parametrize(
    ("name", "is_namesake"),
    [
        ("copper heron", True),
        ("Coper Heron", True),
        ("Copper Heron Bar & Grill", True),
        ("The Copper Kettle", False),
    ],
)
async def test_namesake_has_a_similar_name(client, add_venue, name, is_namesake):
    await add_venue("The Copper Heron")

    namesakes = await list_names(client, "/venues/namesakes", name=name, **ORIGIN)

    assert bool(namesakes) == is_namesake


async def test_distant_venue_is_not_a_namesake(client, add_venue):
    await add_venue("The Copper Heron", lat=AUSTIN.lat + 0.1)

    assert await list_names(client, "/venues/namesakes", name="The Copper Heron", **ORIGIN) == []
