"""One-click unsubscribe (RFC 8058). Only a POST changes anything, as mail scanners fetch links."""

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse

from sheaf.api.dependencies import RuntimeDependency, Session
from sheaf.pages.rendering import render_page
from sheaf.schemas.notifications import PreferencesUpdate
from sheaf.services.activity.preferences import update_preferences
from sheaf.services.activity.unsubscribe import find_subscriber

router = APIRouter(include_in_schema=False)


@router.api_route("/unsubscribe/{token}", methods=["GET", "HEAD", "POST"])
async def handle_unsubscribe(
    token: str, request: Request, runtime: RuntimeDependency, session: Session
) -> HTMLResponse:
    member = await find_subscriber(session, runtime.settings, token)
    if member is None:
        return render_page("unsubscribe.html", 404, state="invalid")
    if request.method != "POST":
        return render_page("unsubscribe.html", state="confirm")
    await update_preferences(session, member, PreferencesUpdate(email_enabled=False))
    return render_page("unsubscribe.html", state="done")
