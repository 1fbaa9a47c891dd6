"""Upgrades a database that holds rows from a released revision."""

import pytest

from dev.databases import create_temporary_database
from earshot.core.database import Database
from earshot.gigs.schemas import GigSearch
from earshot.gigs.search import search_gigs
from earshot.migrations.runner import upgrade_schema
from earshot.styles.service import load_styles
from tests.support.accounts import create_user
from tests.support.bands import create_band
from tests.support.gigs import create_gig


@pytest.fixture
async def empty_session():
    async with create_temporary_database() as database_url:
        database = Database(database_url)
        async with database.session_factory() as session:
            yield session
        await database.engine.dispose()


async def test_gig_from_revision_0002_is_found_after_the_upgrade(empty_session):
    await upgrade_schema(empty_session, "0002")
    await load_styles(empty_session)
    band = await create_band(empty_session, await create_user(empty_session))
    gig = await create_gig(empty_session, band)

    await upgrade_schema(empty_session, "head")

    page = await search_gigs(empty_session, GigSearch(lat=gig.lat, lng=gig.lng))
    assert [item.id for item in page.items] == [gig.id]
