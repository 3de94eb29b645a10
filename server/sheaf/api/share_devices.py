"""Identifies a recipient's device by its cookie, and loads its visit to a share."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Request, Response

from sheaf.api.dependencies import RuntimeDependency, Session
from sheaf.content.device_labels import get_device_label
from sheaf.services.shares.tokens import generate_device_id, sign_device_id, verify_device_id
from sheaf.services.shares.visits import Device, Visit, load_visit
from sheaf.settings import Settings

DEVICE_COOKIE_NAME = "sheaf_device"
# The longest lifetime that browsers accept. Each page load renews it.
DEVICE_COOKIE_LIFETIME = timedelta(days=400)


@dataclass(frozen=True)
class RequestDevice(Device):
    # False when the request carried no valid cookie, and `id` was generated for it.
    has_cookie: bool


async def get_device(request: Request, runtime: RuntimeDependency) -> RequestDevice:
    device_id = verify_device_id(runtime.settings, request.cookies.get(DEVICE_COOKIE_NAME, ""))
    return RequestDevice(
        id=device_id or generate_device_id(),
        label=get_device_label(request.headers.get("User-Agent", "")),
        has_cookie=device_id is not None,
    )


CurrentDevice = Annotated[RequestDevice, Depends(get_device)]


def set_device_cookie(response: Response, settings: Settings, device: Device) -> None:
    response.set_cookie(
        DEVICE_COOKIE_NAME,
        sign_device_id(settings, device.id),
        max_age=int(DEVICE_COOKIE_LIFETIME.total_seconds()),
        secure=settings.public_url.startswith("https:"),
        httponly=True,
        samesite="lax",
    )


async def get_visit(
    token: str, runtime: RuntimeDependency, session: Session, device: CurrentDevice
) -> Visit:
    return await load_visit(session, runtime.settings, token, device)


async def get_locked_visit(
    token: str, runtime: RuntimeDependency, session: Session, device: CurrentDevice
) -> Visit:
    return await load_visit(session, runtime.settings, token, device, for_update=True)


CurrentVisit = Annotated[Visit, Depends(get_visit)]
LockedVisit = Annotated[Visit, Depends(get_locked_visit)]
