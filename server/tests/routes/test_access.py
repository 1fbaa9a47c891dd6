import re

import pytest

from tests.routes.cases import ROUTE_CASES, get_route_case
from tests.routes.dataset import PRIVATE_VALUES
from tests.routes.openapi_document import OPERATIONS, list_field_names
from tests.routes.route_case import Access
from tests.support.responses import get_refusal

UNRELATED_USER_REFUSALS = {Access.FORBIDDEN: (403, "forbidden"), Access.HIDDEN: (404, "not_found")}
PRIVATE_FIELD_NAMES = {"email", "birthDate", "homeLat", "homeLng", "minFee", "fee", "proofUrl"}
OTHER_PARTY_VALUES = {
    "band_owner": {"venue_user_id", "venue_email", "proof_url"},
    "venue_owner": {"band_user_id", "band_email", "home_lat", "home_lng", "min_fee"},
}
# The only fields in which a thread's parties receive each other's user id.
AUTHORSHIP_FIELD = re.compile(r'"(senderId|authorId|cancelledBy)":"[^"]+"')


def parametrize_cases(*access_levels):
    cases = [case for case in ROUTE_CASES if case.access in access_levels]
    return pytest.mark.parametrize("case", cases, ids=str)


def find_private_values(response):
    text = AUTHORSHIP_FIELD.sub("", response.raise_for_status().text)
    return {name for name, value in PRIVATE_VALUES.items() if value in text}


def test_every_route_has_a_case():
    assert {case.route for case in ROUTE_CASES} == OPERATIONS.keys()


@parametrize_cases(Access.ACCOUNT, Access.FORBIDDEN, Access.HIDDEN)
async def test_authorized_user_succeeds(route_client, case):
    response = await route_client.send_case(case)

    assert response.is_success, response.text


@parametrize_cases(Access.ACCOUNT, Access.FORBIDDEN, Access.HIDDEN)
async def test_guest_is_refused(route_client, case):
    response = await route_client.send_case(case, "guest")

    assert get_refusal(response) == (401, "unauthenticated")


@parametrize_cases(Access.FORBIDDEN, Access.HIDDEN)
async def test_unrelated_user_is_refused(route_client, case):
    response = await route_client.send_case(case, "unrelated_user")

    assert get_refusal(response) == UNRELATED_USER_REFUSALS[case.access]


@parametrize_cases(Access.PUBLIC)
async def test_guest_receives_no_private_value(route_client, case):
    assert not find_private_values(await route_client.send_case(case, "guest"))


@parametrize_cases(Access.PUBLIC, Access.ACCOUNT)
async def test_unrelated_user_receives_no_private_value(route_client, case):
    assert not find_private_values(await route_client.send_case(case, "unrelated_user"))


@pytest.mark.parametrize(
    "case", [case for case in ROUTE_CASES if case.caller in OTHER_PARTY_VALUES], ids=str
)
async def test_party_receives_no_private_value_of_the_other_party(route_client, case):
    response = await route_client.send_case(case)

    assert not find_private_values(response) & OTHER_PARTY_VALUES[case.caller]


@pytest.mark.parametrize(
    ("route", "expected_names"),
    [
        ("GET /me", {"band_user_id", "band_email", "birth_date"}),
        ("GET /me/bands/{band_id}", {"band_user_id", "home_lat", "home_lng", "min_fee"}),
        ("GET /agreements/{agreement_id}", {"agreed_fee"}),
        ("GET /applications/{application_id}/messages", {"message"}),
        ("GET /moderation/claims", {"venue_user_id", "venue_email", "proof_url"}),
        ("GET /claims/{claim_id}/proof", {"proof_content"}),
    ],
)
async def test_authorized_user_receives_the_private_values(route_client, route, expected_names):
    response = await route_client.send_case(get_route_case(route))

    assert find_private_values(response) == expected_names


def test_public_routes_that_declare_a_private_field_need_a_sign_in_code():
    routes = [
        case.route
        for case in ROUTE_CASES
        if case.access == Access.PUBLIC
        and PRIVATE_FIELD_NAMES & set(list_field_names(OPERATIONS[case.route]["responses"]))
    ]

    assert routes == ["POST /auth/verify", "POST /suspended-account/export"]
