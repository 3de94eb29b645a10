"""The pages that a share's link leads to."""

import unicodedata
from typing import Annotated

from fastapi import APIRouter, Form, Request, Response
from fastapi.responses import RedirectResponse
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.api.dependencies import RuntimeDependency, Session
from sheaf.api.share_devices import CurrentDevice, set_device_cookie
from sheaf.pages.rendering import PRIVATE_HEADERS, RESOURCE_POLICY, render_page
from sheaf.schemas.shares import RecipientIntroduction
from sheaf.services.shares.content import load_content
from sheaf.services.shares.recipient_events import admit_device
from sheaf.services.shares.visits import (
    ShareUnavailableError,
    Visit,
    load_visit,
    record_page_load,
)

router = APIRouter(include_in_schema=False)

# Estimates for the watermark's 14 px font, in pixels.
NARROW_CHARACTER_WIDTH = 9
WIDE_CHARACTER_WIDTH = 15
WATERMARK_GAP = 40


def get_watermark_tile_width(text: str) -> int:
    return WATERMARK_GAP + sum(
        WIDE_CHARACTER_WIDTH
        if character.isupper() or unicodedata.east_asian_width(character) in "WF"
        else NARROW_CHARACTER_WIDTH
        for character in text
    )


async def render_document(session: AsyncSession, visit: Visit, token: str) -> Response:
    response = render_page(
        "share_document.html",
        token=token,
        visit=visit,
        content=await load_content(session, visit),
        watermark_tile_width=get_watermark_tile_width(visit.watermark_text),
    )
    if visit.is_preview:
        # The app embeds the preview, which has no action that a framing page could misuse.
        response.headers["Content-Security-Policy"] = RESOURCE_POLICY
    return response


@router.api_route("/s/{token}", methods=["GET", "HEAD"])
async def show_share(
    token: str,
    request: Request,
    runtime: RuntimeDependency,
    session: Session,
    device: CurrentDevice,
) -> Response:
    """Uses no opener and names no title, because mail scanners and chat previews fetch links."""
    try:
        visit = await load_visit(session, runtime.settings, token, device)
    except ShareUnavailableError:
        return render_page("share_unavailable.html", 410)
    if request.method == "GET":
        record_page_load(visit)
    if visit.can_view:
        response = await render_document(session, visit, token)
    else:
        response = render_page("share_opening.html", expires_at=visit.share.expires_at)
    if not visit.is_preview:
        set_device_cookie(response, runtime.settings, device)
    return response


@router.post("/s/{token}")
async def open_share(
    token: str,
    form: Annotated[RecipientIntroduction, Form()],
    runtime: RuntimeDependency,
    session: Session,
    device: CurrentDevice,
) -> Response:
    try:
        visit = await load_visit(session, runtime.settings, token, device, for_update=True)
    except ShareUnavailableError:
        return render_page("share_unavailable.html", 410)
    if not device.has_cookie:
        # Admitting a browser that drops the cookie would use an opener and show it nothing.
        return render_page("share_cookie_needed.html", 400, token=token)
    if await admit_device(session, visit, device, form.name) is None:
        max_openers = visit.share.max_openers
        return render_page("share_refused.html", 403, max_openers=max_openers, name=form.name or "")
    return RedirectResponse(f"/s/{token}", 303, PRIVATE_HEADERS)
