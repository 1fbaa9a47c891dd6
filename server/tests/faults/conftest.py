import pytest

from tests.support.smtp_server import SmtpServer


@pytest.fixture
async def sign_agreement(negotiation):
    """Return a function that signs the booking's first proposal through a running server."""
    agreement = await negotiation.band_actor.get_agreement()

    async def post_signature(server, token):
        return await server.http.post(
            f"/agreements/{agreement['id']}/sign",
            json={"proposalId": agreement["proposals"][0]["id"]},
            headers={"Authorization": f"Bearer {token}"},
        )

    return post_signature


@pytest.fixture
async def smtp_server():
    async with SmtpServer() as smtp_server:
        yield smtp_server


@pytest.fixture
def settings(settings, smtp_server):
    return smtp_server.apply_to_settings(settings)
