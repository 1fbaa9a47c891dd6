"""Walks the metadata, so that a new table that refers to a user fails here until it is handled."""

from sqlalchemy import exists, select

from earshot.core.models import Base
from tests.support.media_files import list_stored_files

# The other party's agreement record keeps these references to the anonymous user row.
RETAINED_REFERENCES = {
    "agreements.cancelled_by",
    "applications.band_user_id",
    "applications.venue_user_id",
    "bands.owner_id",
    "messages.sender_id",
    "proposals.author_id",
    "slots.publisher_id",
}
BUNDLED_TABLE_PREFIXES = ("place", "postcode")


async def find_references(session, columns, user):
    return {
        name
        for name, column in columns.items()
        if await session.scalar(select(exists().where(column == user.id)))
    }


async def find_tables_with_text(session, text):
    return {
        table.name
        for table in Base.metadata.sorted_tables
        if not table.name.startswith(BUNDLED_TABLE_PREFIXES)
        and text in str([tuple(row) for row in await session.execute(select(table))])
    }


async def test_account_fixture_fills_every_user_reference(session, account, user_reference_columns):
    references = await find_references(session, user_reference_columns, account.user)

    assert references == set(user_reference_columns)


async def test_deletion_keeps_only_the_references_of_agreement_records(
    session, account, user_reference_columns
):
    await account.client.delete("/me")

    references = await find_references(session, user_reference_columns, account.user)
    assert references == RETAINED_REFERENCES


async def test_deletion_leaves_no_text_of_the_account_in_any_table(session, account):
    assert {"notifications", "reports", "blocks"} < await find_tables_with_text(
        session, account.marker
    )

    await account.client.delete("/me")

    assert await find_tables_with_text(session, account.marker) == set()


async def test_deletion_erases_the_birth_date(session, user_client, user):
    await user_client.delete("/me")

    await session.refresh(user)
    assert user.birth_date is None


async def test_deletion_removes_photos_tracks_and_proofs(settings, account):
    assert len(list_stored_files(settings)) == 4

    await account.client.delete("/me")

    assert list_stored_files(settings) == []
