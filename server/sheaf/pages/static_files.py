from pathlib import Path

from fastapi import APIRouter, Request, Response
from fastapi.staticfiles import StaticFiles

router = APIRouter(include_in_schema=False)

_static_files = StaticFiles(directory=Path(__file__).parent / "static")


@router.get("/static/{file_name}")
async def get_static_file(file_name: str, request: Request) -> Response:
    response = await _static_files.get_response(file_name, request.scope)
    # Revalidated by ETag, so a release never pairs new markup with an old script.
    response.headers["Cache-Control"] = "no-cache"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
