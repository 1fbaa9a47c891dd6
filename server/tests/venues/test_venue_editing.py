import pytest

from earshot.core.clock import get_current_time
from tests.support.accounts import create_user
from tests.support.places import AUSTIN
from tests.support.responses import get_refusal
from tests.support.venues import create_claim, create_venue, create_verified_venue

MADRID = {"lat": 40.4165, "lng": -3.7026}
NEW_VENUE = {
    **MADRID,
    "name": "Sala Mirlo",
    "address": "Calle del Olmo 9",
    "capacity": 120,
    "currency": "eur",
    "gear": [],
}


@pytest.fixture
async def venue(session, user):
    return await create_venue(session, user)


@pytest.fixture
def post_venue(user_client):
    return lambda **overrides: user_client.post("/venues", json=NEW_VENUE | overrides)


@pytest.fixture
def patch_venue(user_client):
    return lambda venue, **body: user_client.patch(f"/venues/{venue.id}", json=body)


async def test_new_venue_takes_the_nearest_town_and_time_zone(post_venue):
    body = (await post_venue()).json()

    assert (body["town"], body["timeZone"]) == ("Madrid", "Europe/Madrid")


async def test_new_venue_takes_a_chosen_time_zone(post_venue):
    assert (await post_venue(timeZone="Europe/Lisbon")).json()["timeZone"] == "Europe/Lisbon"


async def test_new_venue_is_unverified_whatever_the_request_says(post_venue):
    assert (await post_venue(verified=True)).json()["verified"] is False


async def test_new_venue_enables_the_venue_role(post_venue, user_client):
    await post_venue()

    assert "venue" in (await user_client.get("/me")).json()["roles"]


async def test_pasted_gear_list_is_split_into_entries(post_venue):
    response = await post_venue(gear=["- 4 x Wedges\n- D.I., drum kit"])

    assert response.json()["gear"] == ["4 x Wedges", "D.I.", "drum kit"]


@pytest.mark.parametrize(
    "invalid_field",
    [{"name": " "}, {"capacity": 0}, {"capacity": 10**12}, {"lat": 91}, {"timeZone": "Mars/Base"}],
)
async def test_invalid_value_is_refused_under_its_field(post_venue, invalid_field):
    response = await post_venue(**invalid_field)

    assert response.json()["fields"].keys() == invalid_field.keys()


async def test_removed_venue_is_not_found(client, session, user):
    venue = await create_venue(session, user, removed_at=get_current_time())

    assert get_refusal(await client.get(f"/venues/{venue.id}")) == (404, "not_found")


async def test_creator_edits_an_unverified_venue(patch_venue, venue):
    assert (await patch_venue(venue, name="The Heron")).json()["name"] == "The Heron"


async def test_owner_edits_a_venue_that_another_user_created(session, patch_venue, user):
    venue = await create_verified_venue(session, user, created_by=(await create_user(session)).id)

    assert (await patch_venue(venue, capacity=90)).json()["capacity"] == 90


async def test_creator_cannot_edit_a_venue_that_another_user_owns(session, patch_venue, user):
    venue = await create_verified_venue(session, await create_user(session), created_by=user.id)

    assert get_refusal(await patch_venue(venue, capacity=90)) == (403, "forbidden")


async def test_claimant_cannot_edit_a_venue_that_another_user_created(session, patch_venue, user):
    venue = await create_venue(session, await create_user(session))
    await create_claim(session, venue, user)

    assert get_refusal(await patch_venue(venue, capacity=90)) == (403, "forbidden")


async def test_move_updates_the_town_and_time_zone(patch_venue, venue):
    body = (await patch_venue(venue, **MADRID)).json()

    assert (body["town"], body["timeZone"]) == ("Madrid", "Europe/Madrid")


async def test_unchanged_point_keeps_a_chosen_time_zone(session, patch_venue, user):
    venue = await create_venue(session, user, time_zone="America/Denver")

    response = await patch_venue(venue, lat=AUSTIN.lat, lng=AUSTIN.lng)

    assert response.json()["timeZone"] == "America/Denver"


@pytest.mark.parametrize("changes", [{"name": "X"}, {"address": "X"}, {"lat": 30}, {"lng": -97}])
async def test_pending_claim_freezes_the_identity(session, patch_venue, venue, changes):
    await create_claim(session, venue, await create_user(session))

    assert get_refusal(await patch_venue(venue, **changes)) == (409, "venue_frozen")


async def test_pending_claim_allows_other_changes(session, patch_venue, venue, user):
    await create_claim(session, venue, user)

    response = await patch_venue(venue, name=venue.name, gear=["Drum kit"])

    assert response.json()["gear"] == ["Drum kit"]
