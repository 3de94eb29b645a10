"""What a browser shows at a fixed address. It reads no data, so it can reveal none."""

import secrets

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader

from sheaf.api.addresses import Slug

APP_SCHEME = "sheaf"

router = APIRouter(include_in_schema=False)
_environment = Environment(loader=PackageLoader("sheaf.pages"), autoescape=True)


@router.api_route("/d/{slug}", methods=["GET", "HEAD"])
async def get_fixed_address_page(slug: Slug) -> HTMLResponse:
    nonce = secrets.token_urlsafe()
    template = _environment.get_template("fixed_address.html")
    return HTMLResponse(
        template.render(app_url=f"{APP_SCHEME}://d/{slug}", nonce=nonce),
        headers={
            "Content-Security-Policy": (
                f"default-src 'none'; style-src 'nonce-{nonce}'; frame-ancestors 'none'"
            ),
            "Referrer-Policy": "no-referrer",
            "X-Robots-Tag": "noindex",
        },
    )
