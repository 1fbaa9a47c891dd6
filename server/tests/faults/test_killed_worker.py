import asyncio

import httpx
import psutil
import pytest
from sqlalchemy import func, select

from earshot.gigs.models import Gig
from tests.support.races import block_notification_inserts
from tests.support.servers import run_server_process
from tests.support.waiting import wait_until


def find_serving_worker(supervisor_pid, port):
    """Return the one worker that has an HTTP connection."""
    [worker] = [
        child
        for child in psutil.Process(supervisor_pid).children()
        for connection in child.net_connections("tcp")
        if connection.laddr.port == port and connection.status == psutil.CONN_ESTABLISHED
    ]
    return worker


@pytest.fixture
async def server(settings, database, band_token, venue_token, sign_agreement):
    """Two workers, one of which was killed inside the second signature's transaction."""
    async with run_server_process(settings, worker_count=2) as (supervisor, server):
        (await sign_agreement(server, venue_token)).raise_for_status()
        async with block_notification_inserts(database) as wait_for_blocked_insert:
            request_task = asyncio.create_task(sign_agreement(server, band_token))
            await wait_for_blocked_insert()
            find_serving_worker(supervisor.pid, server.port).kill()
            with pytest.raises(httpx.TransportError):
                await request_task
        yield server


async def count_gigs(session):
    return await session.scalar(select(func.count(Gig.id)))


async def test_repeated_signature_completes_the_booking_and_emails_the_venue(
    server, session, smtp_server, negotiation, band_token, sign_agreement
):
    agreement = await negotiation.band_actor.get_agreement()
    assert (bool(agreement["venueSignedAt"]), agreement["bandSignedAt"]) == (True, None)

    response = await sign_agreement(server, band_token)

    assert response.json()["state"] == "active"
    assert await count_gigs(session) == 1
    [notification] = await negotiation.venue_actor.list_notifications("agreement_active")
    assert await wait_until(
        lambda: smtp_server.count_messages(
            negotiation.venue_actor.user.email, notification["title"]
        )
    )
