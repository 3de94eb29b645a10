import json
from uuid import uuid4

import pytest

JSON_HEADERS = {"Content-Type": "application/json"}


def post_raw_json(member, path, body):
    """json.dumps escapes a lone surrogate, which httpx's own encoder refuses."""
    return member.request("POST", path, content=json.dumps(body), headers=JSON_HEADERS)


@pytest.mark.parametrize(
    "name", [7, None, [], "", "   ", "a\x00b", "a\ud800b", "a" * 81], ids=ascii
)
async def test_invalid_folder_name_is_refused_and_not_stored(owner, name):
    response = await post_raw_json(owner, "/folders", {"parentId": owner.root_id, "name": name})
    assert (response.status_code, response.json()["message"][:8]) == (422, "The name")
    assert await owner.list_titles() == []


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [
        ({"contentHtml": "a\x00b"}, 422),
        ({"contentHtml": "a\udc00b"}, 422),
        ({"contentHtml": "a" * (2 * 2**20 + 1)}, 413),
        ({"contentHtml": None}, 422),
        ({"title": "a" * 121}, 422),
        ({"note": "a" * 201}, 422),
        ({"folderId": "not-a-uuid"}, 422),
        ({"folderId": str(uuid4())}, 403),
        ({"contentHtml": None, "fileRef": str(uuid4())}, 403),
    ],
)
async def test_invalid_document_is_refused_and_not_stored(owner, fields, expected_status):
    body = {"folderId": owner.root_id, "title": "Memo", "contentHtml": "<p>Text</p>", **fields}
    assert (await post_raw_json(owner, "/documents", body)).status_code == expected_status
    assert await owner.list_titles() == []


@pytest.mark.parametrize("content", [b"{", b"[]", b"\xff\xfe\x00", b"[" * 100_000], ids=len)
async def test_malformed_json_is_refused(owner, content):
    response = await owner.request("POST", "/folders", content=content, headers=JSON_HEADERS)
    assert response.status_code in (400, 422)


async def test_streamed_json_over_256_kb_is_refused(client):
    async def stream_body():
        for _ in range(257):
            yield b" " * 1024

    response = await client.post("/auth/code", content=stream_body(), headers=JSON_HEADERS)
    assert response.json() == {
        "code": "body_too_large",
        "message": "Request too large (256 KB max)",
    }


@pytest.mark.parametrize("query", ["q=%00", "cursor=abc", "cursor=W10=", "limit=101", "limit=x"])
async def test_invalid_query_string_is_refused(owner, query):
    assert (await owner.get(f"/members?{query}")).status_code == 422


async def test_unknown_path_gets_error_body(client):
    assert (await client.get("/unknown")).json() == {"code": "not_found", "message": "Not Found"}
