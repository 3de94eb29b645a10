"""The demo company's people, folders, grants and documents."""

import tomllib
from pathlib import Path
from typing import Any

import httpx

from dev.api_user import ApiUser, Json, parse_response
from dev.demo.sample_files import FILE_BUILDERS, build_html
from dev.demo.state import Demo, upload_in_present
from sheaf.runtime import Runtime

OWNER = "Maya Chen"
COMPANY_AGE_DAYS = 90

# Each staff member's superior, by first name.
STAFF = {
    "Liam Okafor": "maya",
    "Priya Shah": "maya",
    "Noah Weber": "maya",
    "Elena Rossi": "maya",
    "Mia Torres": "maya",
    "Tom Becker": "liam",
}
PARTNERS = ["Nora Berg", "Jonas Lind"]
PARENT_FOLDERS = {
    "Sales": None,
    "People": None,
    "Management": None,
    "Operations": None,
    "Delivery notes": "Operations",
    "Policies": None,
    "Finance": None,
    "Invoices": "Finance",
    "Legal": None,
    "Contracts": "Legal",
    "Supplier uploads": "Contracts",
    "Signed": "Contracts",
}
# Granter, grantee, role and folder.
GRANTS = [
    ("maya", "liam", "manage", "Legal"),
    ("liam", "priya", "edit", "Contracts"),
    ("priya", "noah", "view", "Contracts"),
    ("maya", "priya", "manage", "Finance"),
    ("priya", "noah", "view", "Finance"),
    ("maya", "noah", "manage", "Operations"),
    ("noah", "mia", "edit", "Operations"),
    ("maya", "elena", "manage", "People"),
    ("maya", "elena", "manage", "Policies"),
    ("elena", "liam", "edit", "Policies"),
    ("elena", "priya", "edit", "Policies"),
    ("elena", "noah", "view", "Policies"),
    ("elena", "mia", "view", "Policies"),
    ("elena", "tom", "view", "Policies"),
    ("maya", "tom", "edit", "Sales"),
]
DOCUMENTS = tomllib.loads(Path(__file__).with_name("documents.toml").read_text("utf-8"))[
    "documents"
]


def _get_first_name(display_name: str) -> str:
    return display_name.split()[0].lower()


async def _add_person(demo: Demo, display_name: str, **invite_fields: Any) -> None:
    person = demo.people[_get_first_name(display_name)]
    await demo.people["maya"].admit_user(person, display_name, **invite_fields)


async def create_company(demo: Demo, runtime: Runtime, client: httpx.AsyncClient) -> None:
    # In the present, because a session that starts in the demo's past would expire during it.
    for name in map(_get_first_name, [OWNER, *STAFF, *PARTNERS]):
        demo.people[name] = await ApiUser.sign_in(runtime, client, f"{name}@example.com")

    with demo.travel_back(COMPANY_AGE_DAYS):
        owner = demo.people["maya"]
        await owner.create_company("Acme Trial", OWNER)
        for display_name, superior in STAFF.items():
            await _add_person(demo, display_name, superiorId=demo.people[superior].id)
        for name, parent in PARENT_FOLDERS.items():
            demo.folders[name] = await owner.create_folder(name, demo.folders.get(parent or ""))
        for granter, grantee, role, folder in GRANTS:
            await demo.people[granter].grant_role(demo.people[grantee], role, demo.folders[folder])

        uploads_id = demo.folders["Supplier uploads"]["id"]
        response = await owner.patch(
            f"/folders/{uploads_id}",
            isShared=True,
            collectMode=True,
            instructions="Please upload your 2027 prices and current certificates by 31 January.",
        )
        parse_response(response)
        for display_name in PARTNERS:
            await _add_person(demo, display_name, folderId=uploads_id, role="edit")


async def _build_content_fields(author: ApiUser, entry: Json, outline: str) -> Json:
    if extension := entry.get("extension"):
        content = FILE_BUILDERS[extension](outline)
        return {
            "fileRef": await upload_in_present(author, f"{entry['title']}.{extension}", content)
        }
    return {"contentHtml": build_html(outline)}


async def create_documents(demo: Demo) -> None:
    for entry in DOCUMENTS:
        author = demo.people[entry["author"]]
        with demo.travel_back(entry["days_ago"], hours=len(entry["title"]) % 7):
            demo.documents[entry["title"]] = await author.post_json(
                "/documents",
                folderId=demo.folders[entry["folder"]]["id"],
                title=entry["title"],
                **await _build_content_fields(author, entry, entry["outline"]),
            )


async def save_edits(demo: Demo) -> None:
    """The Owner has read every version but those of the last three days."""
    outlines = {entry["title"]: entry["outline"] for entry in DOCUMENTS}
    edits = [
        (edit, entry, base_version)
        for entry in DOCUMENTS
        for base_version, edit in enumerate(entry.get("edits", []), start=1)
    ]
    for edit, entry, base_version in sorted(edits, key=lambda item: -item[0]["days_ago"]):
        title, author = entry["title"], demo.people[edit["author"]]
        outlines[title] = outlines[title].replace(edit["old"], edit["new"])
        path = f"/documents/{demo.documents[title]['id']}"
        with demo.travel_back(edit["days_ago"]):
            fields = await _build_content_fields(author, entry, outlines[title])
            await author.post_json(
                f"{path}/versions", baseVersion=base_version, note=edit["note"], **fields
            )
            if edit["days_ago"] > 3:
                await demo.people["maya"].put(f"{path}/read-mark", versionNumber=base_version + 1)
