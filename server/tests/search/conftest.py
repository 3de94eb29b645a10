import pytest

from sheaf.services.search import matches, pruning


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


@pytest.fixture(params=["few postings", "many postings"])
def ranking_mode(request, monkeypatch):
    """Runs a test again with the thresholds so low that a few documents count as a large index."""
    if request.param == "many postings":
        monkeypatch.setattr(matches, "MANY_POSTINGS", 0)
        monkeypatch.setattr(pruning, "MIN_CANDIDATE_COUNT", 3)
        monkeypatch.setattr(pruning, "COMMON_WORD_POSTINGS", 2)
