"""Sends each route requests generated from its OpenAPI schema, valid and invalid."""

import asyncio

import pytest
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st

from tests.support.company_data import create_company_data
from tests.support.openapi import OPERATIONS, build_valid_value, resolve_schema

REQUEST_TIMEOUT_SECONDS = 60
GROUP_COUNT = 8
# These would end the session, or trash the items, that the later examples need.
EXCLUDED_ROUTES = {
    "POST /auth/sign-out",
    "DELETE /me",
    "DELETE /me/sessions",
    "PUT /company/owner",
    "DELETE /members/{member_id}",
    "DELETE /folders/{folder_id}",
    "DELETE /documents/{document_id}",
}
FUZZED_OPERATIONS = [operation for operation in OPERATIONS if str(operation) not in EXCLUDED_ROUTES]

EDGE_VALUES = [
    *(None, True, 0, -1, 2**31, 2**63, 10**30, 1.5, float("nan"), [], {}, [None], [[]]),
    *("", " ", "\x00", "\ud800", "%", "\\", "a" * 5000, "W10=", "WyJcdTAwMDAiXQ=="),
    *("0001-01-01", "9999-12-31", "0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"),
    *("2027-01-01T00:00:00", "23:59:59+05:00", "../etc"),
]
invalid_values = st.sampled_from(EDGE_VALUES) | st.text(max_size=20)


def build_strategy(schema, known_values, name=""):
    """Values of the schema's own type, which reach the services."""
    schema = resolve_schema(schema)
    if name in known_values:
        return st.just(known_values[name])
    if "anyOf" in schema:
        return st.one_of(build_strategy(option, known_values) for option in schema["anyOf"])
    if "enum" in schema:
        return st.sampled_from(schema["enum"])
    if schema.get("type") == "array":
        return st.lists(build_strategy(schema["items"], known_values), max_size=3)
    if "properties" in schema:
        fields = schema["properties"].items()
        return st.fixed_dictionaries(
            {key: build_strategy(sub, known_values, key) for key, sub in fields}
        )
    strategies = {
        "uuid": st.sampled_from(
            [value for key, value in known_values.items() if key.endswith("_id")]
        ),
        "date": st.dates().map(str),
        "time": st.times().map(str),
        "date-time": st.datetimes().map(lambda moment: f"{moment.isoformat()}Z"),
        "string": st.text(max_size=20),
        "integer": st.integers(-1, 600) | st.integers(),
        "boolean": st.booleans(),
    }
    return strategies.get(schema.get("format"), strategies.get(schema.get("type"), st.none()))


def draw_object(data, schema, known_values):
    """A valid object in which up to two fields are replaced by generated values."""
    schema = resolve_schema(schema or {})
    properties = resolve_schema(schema.get("anyOf", [schema])[0]).get("properties")
    value = build_valid_value(schema, known_values)
    if properties:
        for name in data.draw(st.lists(st.sampled_from(list(properties)), max_size=2)):
            strategy = build_strategy(properties[name], known_values, name)
            value[name] = data.draw(strategy | invalid_values)
    return value


@pytest.fixture
async def known_values(owner, liam):
    return await create_company_data(owner, liam)


@pytest.mark.parametrize("group_index", range(GROUP_COUNT))
@seed(20270110)
@settings(
    max_examples=40,
    deadline=None,
    database=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
@given(data=st.data())
async def test_no_request_fails_or_hangs(client, owner, known_values, group_index, data):
    for operation in FUZZED_OPERATIONS[group_index::GROUP_COUNT]:
        parameters = draw_object(data, operation.parameter_schema, known_values)
        body = draw_object(data, operation.body_schema, known_values)
        async with asyncio.timeout(REQUEST_TIMEOUT_SECONDS):
            response = await operation.send_request(client, parameters, body, owner.headers)
        assert response.status_code < 500, (str(operation), parameters, body)
