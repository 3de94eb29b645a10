from types import SimpleNamespace

import pytest

from sheaf.services.search import correction, item_checks, matches
from sheaf.services.search.packing import pack_postings


@pytest.fixture
def packs_before_search():
    return SimpleNamespace(is_enabled=False)


@pytest.fixture
def search(runtime, owner, packs_before_search):
    """`await search(query, **params)` returns the body, as the Owner unless `by` is set."""

    async def get_results(query="", by=owner, **params):
        if packs_before_search.is_enabled:
            await pack_postings(runtime.sessions)
        return await by.get_json("/search", q=query, **params)

    return get_results


@pytest.fixture
def search_titles(search):
    async def list_titles(query="", **params):
        return [hit["title"] for hit in (await search(query, **params))["items"]]

    return list_titles


@pytest.fixture(params=["small index", "large index"])
def ranking_mode(request, monkeypatch, packs_before_search):
    """Runs a test again on packed postings, with thresholds that a few documents exceed."""
    if request.param == "large index":
        packs_before_search.is_enabled = True
        monkeypatch.setattr(item_checks, "FIRST_BATCH_SIZE", 1)
        monkeypatch.setattr(item_checks, "MAX_LOOKUP_COUNT", 0)
        monkeypatch.setattr(correction, "FIRST_BATCH_SIZE", 1)
        monkeypatch.setattr(matches, "MAX_INLINE_POSTING_COUNT", 0)
