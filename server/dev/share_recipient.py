"""A share's recipient and its creation, shared by the tests, the benchmarks and the demo data."""

from datetime import UTC, datetime, timedelta
from typing import Any

import httpx

from dev.api_user import ApiUser, Json, parse_response
from sheaf.api.share_devices import DEVICE_COOKIE_NAME

IPHONE_SAFARI = "Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) Version/18.0 Safari/604.1"


def format_time_from_now(**duration: float) -> str:
    return (datetime.now(UTC) + timedelta(**duration)).isoformat()


async def post_share(sender: ApiUser, document: Json, **fields: Any) -> httpx.Response:
    defaults = {
        "recipientLabel": "Harbor Logistics",
        "maxOpeners": 1,
        "expiresAt": format_time_from_now(days=7),
        "requireConfirm": True,
    }
    return await sender.post("/shares", documentId=document["id"], **defaults | fields)


async def create_share(sender: ApiUser, document: Json, **fields: Any) -> Json:
    return parse_response(await post_share(sender, document, **fields))


class Recipient:
    """One browser. It keeps its own device cookie, so several can use the same `client`."""

    def __init__(
        self, client: httpx.AsyncClient, share: Json, user_agent: str = IPHONE_SAFARI
    ) -> None:
        self.client = client
        self.token = share["token"]
        self.user_agent = user_agent
        self.cookie = ""

    async def request(self, method: str, path: str, **options: Any) -> httpx.Response:
        headers = {"User-Agent": self.user_agent, "Cookie": f"{DEVICE_COOKIE_NAME}={self.cookie}"}
        response = await self.client.request(method, path, headers=headers, **options)
        self.cookie = response.cookies.get(DEVICE_COOKIE_NAME) or self.cookie
        return response

    async def get(self, subpath: str = "") -> httpx.Response:
        return await self.request("GET", f"/s/{self.token}{subpath}")

    async def submit_opening_form(self, name: str = "") -> httpx.Response:
        return await self.request("POST", f"/s/{self.token}", data={"name": name})

    async def post_event(self, event_type: str, **fields: Any) -> httpx.Response:
        body = {"type": event_type, **fields}
        return await self.request("POST", f"/shares/{self.token}/events", json=body)

    async def report_page(self, version_number: int, page_number: int) -> httpx.Response:
        body = {"versionNumber": version_number, "pageNumber": page_number}
        return await self.request("PUT", f"/s/{self.token}/progress", json=body)


async def open_share(
    client: httpx.AsyncClient, share: Json, user_agent: str = IPHONE_SAFARI, **fields: Any
) -> Recipient:
    recipient = Recipient(client, share, user_agent)
    parse_response(await recipient.post_event("open", **fields))
    return recipient
