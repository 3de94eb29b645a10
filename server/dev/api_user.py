"""A signed-in API client, shared by the tests and the benchmarks."""

from typing import Any

import httpx

from sheaf.runtime import Runtime
from sheaf.services.sessions import create_session_token
from sheaf.services.sign_in import get_or_create_user

Json = dict[str, Any]


def parse_response(response: httpx.Response) -> Any:
    """Return the JSON body of a successful response, and fail with the body of any other."""
    if not response.is_success:
        request = response.request
        raise AssertionError(
            f"{request.method} {request.url.path} returned {response.status_code}: {response.text}"
        )
    return response.json() if response.content else None


class ApiUser:
    """`get`, `post`, `put`, `patch` and `delete` return the response; the other methods must
    succeed and return its JSON."""

    def __init__(self, runtime: Runtime, client: httpx.AsyncClient, email: str, token: str) -> None:
        self.runtime = runtime
        self.client = client
        self.email = email
        self.token = token
        self.id = self.company_id = self.root_id = ""

    @classmethod
    async def sign_in(cls, runtime: Runtime, client: httpx.AsyncClient, email: str) -> "ApiUser":
        async with runtime.sessions.begin() as session:
            user = await get_or_create_user(session, email)
            token = await create_session_token(session, runtime.settings, user)
        return cls(runtime, client, email, token)

    @property
    def headers(self) -> dict[str, str]:
        company_header = {"X-Company-Id": self.company_id} if self.company_id else {}
        return {"Authorization": f"Bearer {self.token}", **company_header}

    async def request(self, method: str, path: str, **options: Any) -> httpx.Response:
        headers = self.headers | options.pop("headers", {})
        return await self.client.request(method, path, headers=headers, **options)

    async def get(self, path: str, **params: Any) -> httpx.Response:
        return await self.request("GET", path, params=params or None)

    async def post(self, path: str, **body: Any) -> httpx.Response:
        return await self.request("POST", path, json=body)

    async def put(self, path: str, **body: Any) -> httpx.Response:
        return await self.request("PUT", path, json=body)

    async def patch(self, path: str, **body: Any) -> httpx.Response:
        return await self.request("PATCH", path, json=body)

    async def delete(self, path: str, **params: Any) -> httpx.Response:
        return await self.request("DELETE", path, params=params or None)

    async def get_json(self, path: str, **params: Any) -> Any:
        return parse_response(await self.get(path, **params))

    async def post_json(self, path: str, **body: Any) -> Any:
        return parse_response(await self.post(path, **body))

    def use_membership(self, membership: Json) -> None:
        self.id = membership["memberId"]
        self.company_id = membership["companyId"]
        self.root_id = membership["rootFolderId"]

    async def create_company(self, name: str, display_name: str) -> None:
        self.use_membership(await self.post_json("/companies", name=name, displayName=display_name))

    async def admit_user(self, user: "ApiUser", display_name: str, **invite_fields: Any) -> None:
        """Invite `user`, who accepts."""
        invite = await self.post_json("/invites", email=user.email, **invite_fields)
        path = f"/invites/{invite['id']}/accept"
        user.use_membership(await user.post_json(path, displayName=display_name))

    async def add_member(
        self, display_name: str, email: str | None = None, **invite_fields: Any
    ) -> "ApiUser":
        """Sign in and admit a member, whose address by default derives from `display_name`."""
        email = email or f"{display_name.lower().replace(' ', '.')}@example.com"
        member = await ApiUser.sign_in(self.runtime, self.client, email)
        await self.admit_user(member, display_name, **invite_fields)
        return member

    async def add_partner(self, display_name: str, folder: Json, role: str = "edit") -> "ApiUser":
        parse_response(await self.patch(f"/folders/{folder['id']}", isShared=True))
        return await self.add_member(display_name, folderId=folder["id"], role=role)

    async def create_folder(self, name: str = "Folder", parent: Json | None = None) -> Json:
        parent_id = parent["id"] if parent else self.root_id
        return await self.post_json("/folders", parentId=parent_id, name=name)

    async def create_document(
        self, title: str = "Document", html: str = "<p>Text</p>", folder: Json | None = None
    ) -> Json:
        folder_id = folder["id"] if folder else self.root_id
        return await self.post_json("/documents", folderId=folder_id, title=title, contentHtml=html)

    async def upload_file(self, name: str, content: bytes) -> str:
        response = await self.request("POST", "/files", files={"file": (name, content)})
        return parse_response(response)["ref"]

    async def upload_document(self, name: str, content: bytes, folder: Json | None = None) -> Json:
        folder_id = folder["id"] if folder else self.root_id
        ref = await self.upload_file(name, content)
        return await self.post_json("/documents", folderId=folder_id, title=name, fileRef=ref)

    async def save_version(self, document: Json, html: str, note: str = "") -> Json:
        path = f"/documents/{document['id']}"
        base_version = (await self.get_json(path))["currentVersion"]
        return await self.post_json(
            f"{path}/versions", baseVersion=base_version, contentHtml=html, note=note
        )

    async def grant_role(self, member: "ApiUser", role: str, item: Json) -> Json:
        target_type = "document" if "slug" in item else "folder"
        return await self.post_json(
            "/grants", targetType=target_type, targetId=item["id"], memberId=member.id, role=role
        )

    async def list_titles(self, folder: Json | None = None, **params: Any) -> list[str]:
        listing = await self.get_json(
            f"/folders/{folder['id'] if folder else self.root_id}", **params
        )
        return [item["title"] for item in listing["items"]]
