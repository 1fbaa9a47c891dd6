import pytest
from sqlalchemy import select

from earshot.venues.models import VenueClaim
from tests.support.responses import get_refusal
from tests.support.venues import create_venue, post_claim


@pytest.fixture
async def upload_proof(user, user_client, session):
    venue = await create_venue(session, user)
    return lambda: post_claim(user_client, venue)


@pytest.fixture(autouse=True)
def block_upload_directory(settings):
    # A file at the directory's path also fails writes by root, which ignores permissions.
    settings.upload_directory.touch()


async def test_upload_gets_a_clear_error(upload_proof):
    assert get_refusal(await upload_proof()) == (503, "storage_unavailable")


async def test_failed_upload_stores_no_claim(upload_proof, session):
    await upload_proof()

    assert await session.scalar(select(VenueClaim)) is None


async def test_upload_succeeds_once_the_directory_is_writable(upload_proof, settings):
    await upload_proof()
    settings.upload_directory.unlink()

    assert (await upload_proof()).status_code == 201
