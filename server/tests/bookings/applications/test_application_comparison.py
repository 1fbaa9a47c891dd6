from decimal import Decimal

import pytest

from tests.support.accounts import create_user
from tests.support.bands import create_band, create_track
from tests.support.bookings import create_application
from tests.support.clients import list_items, list_items_by_page

# Band name, asking fee, rider match and follower count.
APPLICANTS = [("Zinc", 520, 100, 312), ("Échos", 500, 77, 1200), ("antler", 380, 75, 96)]


@pytest.fixture
async def applications_by_name(session, slot):
    applications_by_name = {}
    for name, fee, percent, follower_count in APPLICANTS:
        owner = await create_user(session)
        band = await create_band(session, owner, name=name, follower_count=follower_count)
        applications_by_name[name] = await create_application(
            session, slot, band, asking_fee=Decimal(fee), rider_match_pct=percent
        )
    return applications_by_name


async def list_band_names(client, slot, **params):
    items = await list_items_by_page(
        client, f"/slots/{slot.id}/applications", page_size=2, **params
    )
    return [item["band"]["name"] for item in items]


@pytest.mark.parametrize(
    ("sort", "descending", "expected_names"),
    [
        ("riderMatchPct", True, ["Zinc", "Échos", "antler"]),
        ("askingFee", False, ["antler", "Échos", "Zinc"]),
        ("followerCount", True, ["Échos", "Zinc", "antler"]),
        ("bandName", False, ["antler", "Échos", "Zinc"]),
    ],
)
async def test_table_sorts_across_pages(
    venue_client, slot, applications_by_name, sort, descending, expected_names
):
    names = await list_band_names(venue_client, slot, sort=sort, descending=descending)

    assert names == expected_names


@pytest.mark.parametrize("descending", [True, False])
async def test_closed_applications_come_last(venue_client, slot, applications_by_name, descending):
    await venue_client.post(f"/applications/{applications_by_name['Échos'].id}/reject")

    assert (await list_band_names(venue_client, slot, descending=descending))[-1] == "Échos"


async def test_best_value_of_each_column_is_marked(venue_client, slot, applications_by_name):
    items = await list_items(venue_client, f"/slots/{slot.id}/applications")

    assert {item["band"]["name"]: item["bestColumns"] for item in items} == {
        "Zinc": ["riderMatchPct"],
        "Échos": ["followerCount"],
        "antler": ["askingFee"],
    }


async def test_single_application_has_no_best_value(venue_client, application):
    [item] = await list_items(venue_client, f"/slots/{application.slot_id}/applications")

    assert item["bestColumns"] == []


async def test_row_carries_the_latest_track(session, venue_client, band, application):
    for title in ("First Demo", "Harbour Static"):
        await create_track(session, band, title=title)

    [item] = await list_items(venue_client, f"/slots/{application.slot_id}/applications")

    assert item["track"]["title"] == "Harbour Static"
