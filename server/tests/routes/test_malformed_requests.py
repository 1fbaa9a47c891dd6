"""Each example changes one part of a valid request, so that the other parts pass validation."""

import base64
import json

import pytest
from hypothesis import given, note
from hypothesis import strategies as st

from tests.routes.cases import ROUTE_CASES, get_route_case
from tests.routes.openapi_document import (
    get_body_field_schemas,
    get_parameter_schemas,
    resolve_schema,
)
from tests.support.malformed_values import (
    DATES,
    MALFORMED_DOCUMENTS,
    MALFORMED_VALUES,
    NUMBERS,
    TEXTS,
    corrupt_content,
    limit_examples,
)
from tests.support.media_files import build_mp3, build_mp4, build_photo, build_wav

MEDIA_FILES = [*map(build_photo, ("JPEG", "PNG", "WEBP")), build_wav(1), build_mp3(1), build_mp4()]
MALFORMED_HEADERS = [
    ("Authorization", b"Bearer \xff\x00"),
    ("Authorization", b"Bearer e30.e30."),
    ("Authorization", b"Bearer " + base64.urlsafe_b64encode(b"[" * 6000) + b".e30.e30"),
    ("Authorization", b"Bearer " + base64.urlsafe_b64encode(b'{"alg": [1]}') + b".e30.e30"),
    ("Content-Length", b"-1"),
    ("Content-Length", b"9" * 5000),
    ("Content-Type", b"\xff;;="),
    ("Content-Type", b"application/x-www-form-urlencoded"),
    ("Content-Type", b"multipart/form-data"),
    ("Content-Type", b"multipart/form-data; boundary=" + b"a" * 5000),
    ("Content-Type", b"multipart/form-data; boundary=part; charset=undefined"),
    ("Host", b"[\xff"),
    ("Range", b"bytes=9-1,-0,a"),
    ("Range", b"bytes=" + b"9" * 5000 + b"-"),
]
# One route for each way of reading a request or writing a response.
HEADER_ROUTES = {"PATCH /me", "POST /bands/{band_id}/tracks", "GET /media/tracks/{file_name}"}


def parametrize_cases(predicate):
    return pytest.mark.parametrize("case", list(filter(predicate, ROUTE_CASES)), ids=str)


def build_value_strategy(schema, dataset):
    """Return extreme values of the type of `schema`, many of which reach the service."""
    match resolve_schema(schema):
        case {"enum": members}:
            return st.sampled_from(members)
        case {"format": "uuid"}:
            return st.sampled_from(list(dataset.values.values()))
        case {"format": "date" | "date-time"}:
            return DATES
        case {"minimum": minimum, "maximum": maximum}:
            return NUMBERS | st.sampled_from([minimum, maximum])
        case {"type": "integer" | "number"} | {"pattern": _}:
            return NUMBERS
        case {"type": "boolean"}:
            return st.booleans()
        case {"items": item_schema}:
            return st.lists(build_value_strategy(item_schema, dataset), max_size=3)
        case {"properties": schemas}:
            return st.fixed_dictionaries(
                {name: build_value_strategy(item, dataset) for name, item in schemas.items()}
            )
        case _:
            return TEXTS


@st.composite
def generate_field(draw, schemas, dataset):
    """Return `{name: value}` for one of `schemas`. The value may have another type."""
    name = draw(st.sampled_from(list(schemas)))
    strategy = draw(
        st.sampled_from([build_value_strategy(schemas[name], dataset), MALFORMED_VALUES])
    )
    return {name: draw(strategy)}


async def assert_no_server_error(route_client, draft):
    note(ascii(draft))
    response = await route_client.send_draft(draft)
    assert not response.is_server_error


@parametrize_cases(lambda case: case.body)
@limit_examples(10)
@given(data=st.data())
async def test_malformed_body_field(route_client, case, data):
    draft = route_client.build_draft(case)
    draft.body |= data.draw(
        generate_field(get_body_field_schemas(case.route), route_client.dataset)
    )

    await assert_no_server_error(route_client, draft)


@parametrize_cases(lambda case: get_parameter_schemas(case.route, "query"))
@limit_examples(5)
@given(data=st.data())
async def test_malformed_query_parameter(route_client, case, data):
    draft = route_client.build_draft(case)
    schemas = get_parameter_schemas(case.route, "query")
    draft.query |= data.draw(generate_field(schemas, route_client.dataset))

    await assert_no_server_error(route_client, draft)


@parametrize_cases(lambda case: get_parameter_schemas(case.route, "path"))
@limit_examples(3)
@given(data=st.data())
async def test_malformed_path_parameter(route_client, case, data):
    draft = route_client.build_draft(case)
    schemas = get_parameter_schemas(case.route, "path")
    draft.path |= data.draw(generate_field(schemas, route_client.dataset))

    await assert_no_server_error(route_client, draft)


@pytest.mark.parametrize("lat", [5e-324, -1e-200])
async def test_tiny_coordinate_is_stored_as_zero(route_client, lat):
    draft = route_client.build_draft(get_route_case("POST /venues"))
    draft.body["lat"] = lat

    assert (await route_client.send_draft(draft)).json()["lat"] == 0


@pytest.fixture
async def cursor_values(route_client, case):
    """The sort key in the cursor that follows the route's first row."""
    draft = route_client.build_draft(case)
    draft.query["limit"] = 1
    cursor = (await route_client.send_draft(draft)).json()["nextCursor"]
    return json.loads(base64.urlsafe_b64decode(cursor))


@parametrize_cases(lambda case: "cursor" in get_parameter_schemas(case.route, "query"))
@limit_examples(4)
@given(data=st.data())
async def test_malformed_cursor_value(route_client, case, cursor_values, data):
    values = list(cursor_values)
    values[data.draw(st.integers(0, len(values) - 1))] = data.draw(MALFORMED_VALUES)
    draft = route_client.build_draft(case)
    draft.query["cursor"] = base64.urlsafe_b64encode(json.dumps(values).encode())

    await assert_no_server_error(route_client, draft)


@parametrize_cases(lambda case: case.form)
@limit_examples(10)
@given(data=st.data())
async def test_malformed_form_part(route_client, case, data):
    draft = route_client.build_draft(case)
    corrupt_files = st.sampled_from(MEDIA_FILES).flatmap(corrupt_content)
    draft.form[data.draw(st.sampled_from(list(draft.form)))] = data.draw(corrupt_files | TEXTS)

    await assert_no_server_error(route_client, draft)


@parametrize_cases(lambda case: case.body or case.form)
@limit_examples(3)
@given(data=st.data())
async def test_malformed_body_encoding(route_client, case, data):
    draft = route_client.build_draft(case)
    draft.content = data.draw(corrupt_content(draft.encode_request().read()) | MALFORMED_DOCUMENTS)

    await assert_no_server_error(route_client, draft)


@parametrize_cases(lambda case: case.route in HEADER_ROUTES)
@pytest.mark.parametrize(("name", "value"), MALFORMED_HEADERS, ids=lambda item: ascii(item[:60]))
async def test_malformed_header(route_client, case, name, value):
    draft = route_client.build_draft(case)
    draft.headers[name] = value

    assert not (await route_client.send_draft(draft)).is_server_error
