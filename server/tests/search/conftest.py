import pytest


@pytest.fixture
def search(owner):
    """`await search(query, **params)` returns the body, as the Owner unless `by` is set."""

    async def get_results(query="", by=owner, **params):
        return await by.get_json("/search", q=query, **params)

    return get_results


@pytest.fixture
def search_titles(search):
    async def list_titles(query="", **params):
        return [hit["title"] for hit in (await search(query, **params))["items"]]

    return list_titles
