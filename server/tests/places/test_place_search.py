import pytest

from tests.support.places import AUSTIN

MINNEAPOLIS = {"lat": 44.98, "lng": -93.27}


async def search_places(client, query, **params):
    response = await client.get("/places", params={"query": query, **params})
    return response.raise_for_status().json()["items"]


async def find_first_place(client, query, **params):
    place = (await search_places(client, query, **params))[0]
    return f"{place['name']}, {place['region']}"


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("malaga", "Málaga"),
        ("MÁLAGA", "Málaga"),
        ("tromso", "Tromsø"),
        ("giessen", "Gießen"),
        ("München", "Munich"),
        ("cologne", "Köln"),
        ("cologne italy", "Cologne"),
        ("cologne germany", "Köln"),
        ("lodz", "Łódź"),
        ("new york", "New York City"),
        ("nyc", "New York City"),
        ("L.A.", "Los Angeles"),
        ("la paz", "La Paz"),
        ("ft worth", "Fort Worth"),
        ("winston salem", "Winston-Salem"),
        ("  san   anto", "San Antonio"),
    ],
)
async def test_search_finds_a_town_in_any_spelling(client, query, expected_name):
    assert (await search_places(client, query))[0]["name"] == expected_name


@pytest.mark.parametrize(
    ("query", "expected_place"),
    [
        ("austin tx", "Austin, Texas"),
        ("Austin, Texas", "Austin, Texas"),
        ("austin minnesota", "Austin, Minnesota"),
        ("austin minn", "Austin, Minnesota"),
        ("Austin, MN, USA", "Austin, Minnesota"),
        ("london canada", "London, Ontario"),
        ("london uk", "London, England"),
        ("Washington D.C.", "Washington, District of Columbia"),
        ("münchen deutschland", "Munich, Bavaria"),
    ],
)
async def test_trailing_region_or_country_selects_the_town(client, query, expected_place):
    assert await find_first_place(client, query, **MINNEAPOLIS) == expected_place


async def test_nearby_town_outranks_a_larger_distant_one(client):
    assert await find_first_place(client, "portland", lat=43.7, lng=-70.3) == "Portland, Maine"


async def test_prefix_of_a_nearby_city_outranks_the_whole_name_of_a_distant_village(client):
    first_place = await find_first_place(client, "san a", lat=AUSTIN.lat, lng=AUSTIN.lng)

    assert first_place == "San Antonio, Texas"


async def test_current_name_outranks_a_historical_name(client):
    places = await search_places(client, "waterloo", lat=AUSTIN.lat, lng=AUSTIN.lng)

    assert places[0]["name"] == "Waterloo"


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        (" 78701 ", "Austin"),
        ("78701-2931", "Austin"),
        ("Austin, TX 78701", "Austin"),
        ("02134", "Allston"),
        ("Williamsburg 11211, NY", "Brooklyn"),
        ("Hollywood 90028", "Los Angeles"),
        ("912 Red River St, Suite 2, Austin, TX", "Austin"),
        ("912 red river st austin tx 78701", "Austin"),
    ],
)
async def test_search_finds_a_postcode_or_address_as_typed(client, query, expected_name):
    assert [place["name"] for place in await search_places(client, query)] == [expected_name]


@pytest.mark.parametrize(
    "query", ["Paris 75001, France", "75001 Paris", "1 Rue de Rivoli, 75001 Paris"]
)
async def test_town_outranks_a_postcode_of_another_country(client, query):
    [place, *_] = await search_places(client, query)

    assert (place["name"], place["countryCode"]) == ("Paris", "FR")


async def test_postcode_takes_the_time_zone_of_its_nearest_town(client):
    assert (await search_places(client, "80202"))[0]["timeZone"] == "America/Denver"


@pytest.mark.parametrize("query", ["", "%", "_", "\x00", "qqqqzzzz", "austin narnia"])
async def test_text_that_names_no_place_finds_nothing(client, query):
    assert await search_places(client, query) == []


async def test_nearest_place_carries_the_current_utc_offset(client, time_machine):
    time_machine.move_to("2027-07-01T12:00:00+00:00")
    response = await client.get("/places/nearest", params={"lat": 30.27, "lng": -97.74})

    assert (response.json()["name"], response.json()["utcOffsetMinutes"]) == ("Austin", -300)


async def test_point_far_from_any_town_has_a_time_zone(client):
    response = await client.get("/places/time-zones", params={"lat": -48.9, "lng": -123.4})

    assert len(response.json()["items"]) == 1


async def test_time_zones_near_a_border_start_with_the_nearest(client):
    badajoz = {"lat": 38.88, "lng": -6.97}

    places = (await client.get("/places/time-zones", params=badajoz)).json()["items"]

    assert [place["timeZone"] for place in places] == ["Europe/Madrid", "Europe/Lisbon"]
