"""Every response from which the app draws a file's badge has the file's extension."""

import pytest

from dev.share_recipient import create_share
from tests.support.activity import create_reminder, follow_item, read_document, request_approval
from tests.support.openapi import OPENAPI


def list_extensions(node):
    """The values of `fileExtension` at any depth of a JSON value, without the nulls."""
    if isinstance(node, dict):
        own_extensions = [node["fileExtension"]] if node.get("fileExtension") else []
        return own_extensions + list_extensions(list(node.values()))
    if isinstance(node, list):
        return [extension for element in node for extension in list_extensions(element)]
    return []


async def save_file_version(member, document, name):
    ref = await member.upload_file(name, b"New")
    await member.post_json(f"/documents/{document['id']}/versions", baseVersion=1, fileRef=ref)


@pytest.fixture
async def route_ids(owner, liam):
    folder = await owner.create_folder("Finance")
    await owner.grant_role(liam, "edit", folder)
    document = await owner.upload_document("Prices.CSV", b"a,b", folder)
    linking_document = await owner.create_document(folder=folder)
    trashed_document = await owner.upload_document("Old.csv", b"a,b", folder)
    await owner.delete(f"/documents/{trashed_document['id']}")
    await owner.post_json(f"/documents/{linking_document['id']}/links", documentId=document["id"])
    rule = await follow_item(owner, document)
    await save_file_version(liam, document, "Prices.csv")
    await read_document(owner, document, 1)
    await request_approval(liam, document, owner)
    await create_reminder(owner, "document", document)
    return {
        "document": document["id"],
        "folder": folder["id"],
        "linking_document": linking_document["id"],
        "rule": rule["id"],
        "share": (await create_share(owner, document))["id"],
    }


@pytest.mark.parametrize(
    "path",
    [
        "/activity",
        "/activity/waiting",
        "/documents/{document}",
        "/documents/{document}/diff?from=1&to=2",
        "/documents/{document}/shares",
        "/documents/{document}/versions",
        "/documents/{linking_document}/links",
        "/folders/{folder}",
        "/follow-rules",
        "/follow-rules/state?targetType=document&targetId={document}",
        "/follow-rules/{rule}/timeline",
        "/recently-viewed",
        "/reminders",
        "/search?q=prices",
        "/shares",
        "/shares/{share}",
        "/trash",
    ],
)
async def test_route_returns_the_extension(owner, route_ids, path):
    response = await owner.request("GET", path.format(**route_ids))
    assert set(list_extensions(response.json())) == {"csv"}


def test_every_schema_with_a_document_type_has_the_extension():
    incomplete_names = [
        name
        for name, schema in OPENAPI["components"]["schemas"].items()
        if {"documentType", "fileExtension"} & set(schema.get("properties", {})) == {"documentType"}
    ]
    assert incomplete_names == []


@pytest.mark.parametrize(("name", "expected_extension"), [("scan.png", "png"), ("scan", None)])
async def test_new_version_replaces_the_extension(owner, name, expected_extension):
    document = await owner.upload_document("scan.jpg", b"Old")
    await save_file_version(owner, document, name)
    detail = await owner.get_json(f"/documents/{document['id']}")
    assert detail["fileExtension"] == expected_extension


async def test_earlier_version_keeps_its_extension(owner):
    document = await owner.upload_document("scan.jpg", b"Old")
    await save_file_version(owner, document, "scan.png")
    versions = await owner.get_json(f"/documents/{document['id']}/versions")
    assert list_extensions(versions) == ["png", "jpg"]
