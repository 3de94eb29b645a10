"""The calls that a recipient's page makes. They need the share's token and no account."""

from collections.abc import AsyncIterator

from fastapi import APIRouter, Depends, Response
from fastapi.responses import FileResponse

from sheaf.api.dependencies import RuntimeDependency, Session
from sheaf.api.error_handlers import build_error_response
from sheaf.api.files import build_download_response
from sheaf.api.share_devices import CurrentDevice, CurrentVisit, LockedVisit, set_device_cookie
from sheaf.errors import ProductError
from sheaf.pages.rendering import PRIVATE_HEADERS
from sheaf.schemas.shares import (
    ReadingProgress,
    RecipientEventCreate,
    RecipientEventResult,
    RecipientStatus,
)
from sheaf.services.previews import render_watermarked_page
from sheaf.services.shares import content, recipient_events

LIMIT_REACHED_MESSAGE = "This link has reached its limit of devices."


async def add_private_headers(response: Response) -> AsyncIterator[None]:
    """Covers returned schemas and raised refusals, but not a returned `Response`."""
    response.headers.update(PRIVATE_HEADERS)
    try:
        yield
    except ProductError as error:
        error.headers |= PRIVATE_HEADERS
        raise


router = APIRouter(tags=["recipients"], dependencies=[Depends(add_private_headers)])


@router.post("/shares/{token}/events", response_model=RecipientEventResult)
async def record_recipient_event(
    body: RecipientEventCreate,
    response: Response,
    runtime: RuntimeDependency,
    session: Session,
    device: CurrentDevice,
    visit: LockedVisit,
) -> RecipientEventResult | Response:
    """403 when the device is refused, and 410 when the link is expired or revoked."""
    opener = await recipient_events.record_event(session, visit, device, body)
    if opener is None:
        refusal = build_error_response(403, "limit_reached", LIMIT_REACHED_MESSAGE, PRIVATE_HEADERS)
        set_device_cookie(refusal, runtime.settings, device)
        return refusal
    set_device_cookie(response, runtime.settings, device)
    return RecipientEventResult(
        current_version=visit.version.number,
        read_version=opener.read_version,
        confirmed_version=opener.confirmed_version,
    )


@router.get("/s/{token}/status", include_in_schema=False)
async def get_recipient_status(visit: CurrentVisit) -> RecipientStatus:
    return content.get_status(visit)


@router.put("/s/{token}/progress", status_code=204, include_in_schema=False)
async def record_progress(body: ReadingProgress, visit: LockedVisit) -> None:
    content.record_progress(visit, body)


@router.get("/s/{token}/versions/{version_number}/pages/{page_number}", include_in_schema=False)
async def get_page_image(
    version_number: int,
    page_number: int,
    runtime: RuntimeDependency,
    session: Session,
    visit: CurrentVisit,
) -> Response:
    file = content.get_served_file(visit, version_number, "pages")
    # Releases the connection while the page is drawn.
    await session.commit()
    image = await render_watermarked_page(runtime.storage, file, page_number, visit.watermark_text)
    return Response(image, media_type="image/jpeg", headers=PRIVATE_HEADERS)


@router.get("/s/{token}/versions/{version_number}/video", include_in_schema=False)
async def stream_video(
    version_number: int, runtime: RuntimeDependency, visit: CurrentVisit
) -> FileResponse:
    file = content.get_served_file(visit, version_number, "video")
    path = runtime.storage.get_path(file.id)
    return FileResponse(path, media_type=file.mime, headers=PRIVATE_HEADERS)


@router.get("/s/{token}/versions/{version_number}/download", include_in_schema=False)
async def download_shared_file(
    version_number: int, runtime: RuntimeDependency, session: Session, visit: LockedVisit
) -> FileResponse:
    file = content.get_served_file(visit, version_number, "download")
    await recipient_events.record_download(session, visit)
    response = build_download_response(runtime.storage, file)
    response.headers.update(PRIVATE_HEADERS)
    return response
