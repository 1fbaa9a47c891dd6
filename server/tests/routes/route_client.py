"""Sends the request of a RouteCase, and then undoes its effects."""

import json
from dataclasses import dataclass
from urllib.parse import quote, urlencode

import httpx

from tests.routes.dataset import write_stored_files
from tests.routes.openapi_document import get_parameter_schemas


@dataclass
class RequestDraft:
    """A request that a test can edit. Its encoding keeps NaN and unpaired surrogates."""

    route: str
    headers: dict
    path: dict
    query: dict
    body: dict | None
    form: dict | None
    # Replaces the encoded body or form.
    content: bytes | None = None

    def encode_request(self):
        method, path_template = self.route.split()
        path = {name: _quote_segment(value) for name, value in self.path.items()}
        query = urlencode(self.query, doseq=True, errors="surrogatepass")
        url = f"http://testserver{path_template.format(**path)}?{query}"
        content_type = "multipart/form-data; boundary=part" if self.form else "application/json"
        headers = {"Content-Type": content_type} | self.headers
        if self.content is not None:
            return httpx.Request(method, url, headers=headers, content=self.content)
        if self.form:
            parts = {name: _encode_form_part(value) for name, value in self.form.items()}
            return httpx.Request(method, url, headers=headers, files=parts)
        content = None if self.body is None else json.dumps(self.body)
        return httpx.Request(method, url, headers=headers, content=content)


class RouteClient:
    def __init__(self, app, connection, dataset):
        self.dataset = dataset
        self._connection = connection
        self._storage = app.state.file_storage
        self._http_client = httpx.AsyncClient(transport=httpx.ASGITransport(app))

    def build_draft(self, case, caller=None):
        path = {name: f"{{{name}}}" for name in get_parameter_schemas(case.route, "path")}
        return RequestDraft(
            route=case.route,
            headers=dict(self.dataset.headers[caller or case.caller]),
            path=self._insert_values(path | case.path),
            query=self._insert_values(case.query),
            body=self._insert_values(case.body),
            form=self._insert_values(case.form),
        )

    async def send_draft(self, draft):
        write_stored_files(self._storage)
        savepoint = await self._connection.begin_nested()
        try:
            return await self._http_client.send(draft.encode_request())
        finally:
            await savepoint.rollback()

    async def send_case(self, case, caller=None):
        return await self.send_draft(self.build_draft(case, caller))

    def _insert_values(self, template):
        if isinstance(template, dict):
            return {name: self._insert_values(value) for name, value in template.items()}
        return template.format(**self.dataset.values) if isinstance(template, str) else template


def _quote_segment(value):
    # httpx would resolve a "." or ".." segment before sending it.
    return quote(str(value), safe="", errors="surrogatepass").replace(".", "%2E")


def _encode_form_part(value):
    """Return httpx's `(file_name, content)`. A part with no file name is a text field."""
    if isinstance(value, bytes):
        return "upload", value
    return None, str(value).encode(errors="surrogatepass")
