"""Walks every route of the OpenAPI document."""

import pytest

from tests.support.company_data import create_company_data
from tests.support.openapi import OPERATIONS, build_valid_value

PUBLIC_ROUTES = {
    "GET /health",
    "POST /auth/code",
    "POST /auth/verify",
    # The share's token and the device cookie authorize this one.
    "POST /shares/{token}/events",
}
# These act on the caller's own account, and take no company and none of its ids.
ACCOUNT_ROUTES = {
    "DELETE /devices/current",
    "DELETE /me",
    "DELETE /me/sessions",
    "GET /me",
    # Answers 204 for every slug, so that it reveals nothing; test_addresses covers its effect.
    "POST /addresses/{slug}/access-requests",
    "POST /auth/sign-out",
    "POST /companies",
}
PRIVATE_OPERATIONS = [operation for operation in OPERATIONS if str(operation) not in PUBLIC_ROUTES]
COMPANY_OPERATIONS = [
    operation for operation in PRIVATE_OPERATIONS if str(operation) not in ACCOUNT_ROUTES
]


@pytest.fixture
async def known_values(owner, liam):
    return await create_company_data(owner, liam)


async def find_unexpected_answers(client, operations, known_values, headers, expected_status):
    unexpected_answers = {}
    for operation in operations:
        parameters = build_valid_value(operation.parameter_schema, known_values)
        body = build_valid_value(operation.body_schema, known_values)
        response = await operation.send_request(client, parameters, body, headers)
        if response.status_code != expected_status:
            unexpected_answers[str(operation)] = f"{response.status_code} {response.text}"
    return unexpected_answers


def takes_company_id(operation, known_values):
    """Whether a valid request names one of the company's rows."""
    schemas = [operation.parameter_schema, operation.body_schema]
    names = [name for schema in schemas for name in build_valid_value(schema, known_values) or {}]
    return any(name.endswith(("_id", "Id")) or name in ("ref", "slug") for name in names)


def test_only_listed_routes_declare_no_authentication():
    open_routes = {str(op) for op in OPERATIONS if "security" not in op.definition}
    assert open_routes == PUBLIC_ROUTES


async def test_every_route_refuses_anonymous_caller(client, known_values):
    assert await find_unexpected_answers(client, PRIVATE_OPERATIONS, known_values, {}, 401) == {}


async def test_every_route_refuses_outsider_who_names_the_company(
    client, owner, outsider, known_values
):
    headers = outsider.headers | {"X-Company-Id": owner.company_id}
    assert (
        await find_unexpected_answers(client, COMPANY_OPERATIONS, known_values, headers, 403) == {}
    )


async def test_every_route_refuses_ids_of_another_company(client, outsider, known_values):
    operations = [op for op in COMPANY_OPERATIONS if takes_company_id(op, known_values)]
    assert len(operations) > len(COMPANY_OPERATIONS) / 2
    assert (
        await find_unexpected_answers(client, operations, known_values, outsider.headers, 403) == {}
    )


def test_operation_ids_are_unique():
    operation_ids = [operation.definition["operationId"] for operation in OPERATIONS]
    assert len(set(operation_ids)) == len(operation_ids)
