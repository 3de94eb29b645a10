"""Pins the number of SQL statements of every list route, authentication included."""

from dev.api_user import parse_response
from tests.support.company_data import create_company_data
from tests.support.openapi import OPERATIONS, build_valid_value, resolve_schema

LIST_PROPERTY_NAMES = {"items", "members", "approvals", "grants", "memberships"}
EXPECTED_COUNT_BY_PATH = {
    "/activity": 5,
    "/activity/waiting": 3,
    "/company/directory": 3,
    "/documents/{document_id}/approvals": 6,
    "/documents/{document_id}/comments": 5,
    "/documents/{document_id}/links": 4,
    "/documents/{document_id}/members": 3,
    "/documents/{document_id}/shares": 3,
    "/documents/{document_id}/versions": 3,
    "/folders/{folder_id}": 5,
    "/folders/{folder_id}/partners": 5,
    "/follow-rules": 8,
    "/follow-rules/{rule_id}/timeline": 5,
    "/grants": 5,
    "/me": 4,
    "/members": 2,
    "/members/{member_id}/record": 5,
    "/notifications": 5,
    "/recently-viewed": 3,
    "/reminders": 3,
    "/runs": 3,
    "/saved-searches": 2,
    "/search": 8,
    "/shares": 2,
    "/shares/{share_id}/history": 3,
    "/team": 3,
    "/templates": 5,
    "/time-zones": 1,
    "/trash": 3,
}


def is_list_route(operation):
    response = operation.definition["responses"].get("200", {})
    schema = resolve_schema(
        response.get("content", {}).get("application/json", {}).get("schema", {})
    )
    return operation.method == "get" and LIST_PROPERTY_NAMES & schema.get("properties", {}).keys()


async def test_every_list_route_runs_its_pinned_statement_count(
    client, owner, liam, record_statements
):
    known_values = await create_company_data(owner, liam)
    count_by_path = {}
    for operation in filter(is_list_route, OPERATIONS):
        parameters = build_valid_value(operation.parameter_schema, known_values)
        with record_statements() as statements:
            parse_response(await operation.send_request(client, parameters, None, owner.headers))
        count_by_path[operation.path] = len(statements)
    assert count_by_path == EXPECTED_COUNT_BY_PATH
