from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp


def allow_any_origin(app: ASGIApp) -> ASGIApp:
    """The browser preview is served from another origin than the API; a phone needs no CORS."""
    return CORSMiddleware(app, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"])
