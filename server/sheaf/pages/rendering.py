"""Renders the templates of this package, with the headers that every page carries."""

from typing import Any

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

# No inline script or style, and no request to another origin.
RESOURCE_POLICY = (
    "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self'; "
    "media-src 'self'; connect-src 'self'; form-action 'self'; base-uri 'none'"
)
PRIVATE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": f"{RESOURCE_POLICY}; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex, nofollow, noarchive",
}

_environment = Environment(
    loader=PackageLoader("sheaf.pages"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_page(template_name: str, status_code: int = 200, **context: Any) -> HTMLResponse:
    html = _environment.get_template(template_name).render(context)
    return HTMLResponse(html, status_code, PRIVATE_HEADERS)
