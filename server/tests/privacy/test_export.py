from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.sql.util import find_tables

from earshot.accounts.models import User
from earshot.privacy.export import build_export_statements
from tests.support.negotiations import create_booking


async def get_records(client):
    return (await client.get("/me/export")).json()["records"]


def test_export_reads_every_table_that_refers_to_a_user(user_reference_columns):
    exported_tables = {
        table.name
        for statement in build_export_statements(uuid4()).values()
        for table in find_tables(statement, check_columns=True)
    }
    referring_tables = {column.table.name for column in user_reference_columns.values()}

    # Badges are part of `account`.
    assert referring_tables - exported_tables == {"user_badges"}


async def test_export_holds_the_account_with_its_badges(account):
    exported_account = (await account.client.get("/me/export")).json()["account"]

    assert (exported_account["email"], len(exported_account["badges"])) == (account.user.email, 1)


async def test_export_holds_private_band_fields(band_client, band):
    [record] = (await get_records(band_client))["bands"]

    assert (record["minFee"], record["homeLat"]) == ("300.00", 30.2672)


async def test_exported_track_url_serves_the_file(account):
    [track] = (await get_records(account.client))["tracks"]

    assert (await account.client.get(track["audioUrl"])).status_code == 200


async def test_export_holds_no_private_data_of_other_users(session, account):
    other_users = (await session.scalars(select(User).where(User.id != account.user.id))).all()
    foreign_values = [account.foreign_marker]
    for user in other_users:
        foreign_values += [str(user.id), user.email, user.display_name]

    response = await account.client.get("/me/export")

    assert account.marker in response.text
    assert [value for value in foreign_values if value in response.text] == []


async def test_export_of_a_new_user_holds_only_their_session(create_client, account):
    records = await get_records(await create_client())

    assert [name for name, rows in records.items() if rows] == ["sessions"]


async def test_export_hides_shortlisting_from_the_band(app, session):
    booking = await create_booking(app, session)
    await booking.venue_actor.post_action("shortlist")

    [application] = (await get_records(booking.band_actor.client))["applications"]

    assert application["state"] == "sent"
