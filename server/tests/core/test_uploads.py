import pytest
from fastapi import Request, UploadFile

from earshot.accounts.dependencies import CurrentUser
from earshot.core.database import DatabaseSession
from earshot.core.errors import ForbiddenError
from earshot.core.file_storage import AppFileStorage
from earshot.core.schemas import ApiModel
from earshot.core.uploads import UploadRule, create_upload_router, identify_upload, read_upload_form
from earshot.main import create_app

RULE = UploadRule("document", 1, frozenset({"pdf"}), "PDF")
PDF_CONTENT = b"%PDF-1.7" + bytes(500_000)


class DocumentForm(ApiModel):
    document: UploadFile


@pytest.fixture
async def app(database, settings, mailer):
    """A separate application, with an upload route that exists only in these tests."""
    app = create_app(settings, mailer)
    router = create_upload_router(RULE, "documents")

    @router.post("/documents")
    async def upload_document(
        request: Request,
        user: CurrentUser,
        session: DatabaseSession,
        storage: AppFileStorage,
        should_fail: bool = False,
    ):
        async with read_upload_form(request, session, DocumentForm) as form:
            extension = await identify_upload(form.document, RULE)
            file_key = await storage.save_file(
                session, form.document, directory_name="documents", extension=extension
            )
        if should_fail:
            raise ForbiddenError
        return file_key

    app.include_router(router)
    yield app
    await app.state.database.engine.dispose()


async def post_document(client, content, **params):
    files = {"document": ("licence.pdf", content)}
    return await client.post("/documents", files=files, params=params)


async def test_upload_larger_than_the_json_limit_is_stored(user_client, settings):
    response = await post_document(user_client, PDF_CONTENT)

    assert (settings.upload_directory / response.json()).read_bytes() == PDF_CONTENT


async def test_oversized_upload_names_the_limit(user_client):
    response = await post_document(user_client, PDF_CONTENT * 3)

    assert response.status_code == 413
    assert "1 MB" in response.json()["message"]


async def test_unauthenticated_upload_is_refused(client):
    assert (await client.post("/documents", files={"document": PDF_CONTENT})).status_code == 401


async def test_upload_is_identified_by_content(user_client):
    response = await post_document(user_client, b"GIF89a" + bytes(100))

    assert response.json()["fields"] == {"document": "GIF files aren't supported. Use PDF."}


async def test_rollback_deletes_the_stored_file(user_client, settings):
    await post_document(user_client, PDF_CONTENT, should_fail=True)

    assert list((settings.upload_directory / "documents").iterdir()) == []
