from earshot.accounts.models import UserState
from earshot.core.clock import get_current_time
from tests.support.responses import get_refusal


async def test_public_profile_has_no_private_field(client, band):
    response = await client.get(f"/bands/{band.id}")

    assert response.json() == {
        "id": str(band.id),
        "name": "Paper Lanterns",
        "town": "Austin",
        "styles": ["indie", "rock"],
        "biography": "",
        "photoUrl": None,
        "followerCount": 0,
        "lateCancelCount": 0,
        "agreementCount": 0,
        "isHidden": False,
        "tracks": [],
    }


async def test_removed_band_has_no_profile(client, session, band):
    band.removed_at = get_current_time()
    await session.commit()

    assert get_refusal(await client.get(f"/bands/{band.id}")) == (404, "not_found")


async def test_band_of_a_suspended_owner_has_no_profile(client, session, band_owner, band):
    band_owner.state = UserState.SUSPENDED
    await session.commit()

    assert get_refusal(await client.get(f"/bands/{band.id}")) == (404, "not_found")
