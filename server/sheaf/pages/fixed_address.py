"""What a browser shows at a fixed address. It reads no data, so it can reveal none."""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from sheaf.api.addresses import Slug
from sheaf.pages.rendering import render_page

APP_SCHEME = "sheaf"

router = APIRouter(include_in_schema=False)


@router.api_route("/d/{slug}", methods=["GET", "HEAD"])
async def get_fixed_address_page(slug: Slug) -> HTMLResponse:
    return render_page("fixed_address.html", app_url=f"{APP_SCHEME}://d/{slug}")
