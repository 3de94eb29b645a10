from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response

from sheaf.api.dependencies import CurrentMember, RuntimeDependency, Session
from sheaf.content.query_parser import MAX_QUERY_LENGTH
from sheaf.models.files import StoredFile
from sheaf.schemas.previews import FileMatches, FileText, Preview
from sheaf.services import files, previews

router = APIRouter(prefix="/files/{ref}", tags=["previews"])


class JpegResponse(Response):
    media_type = "image/jpeg"


async def get_readable_file(ref: UUID, session: Session, member: CurrentMember) -> StoredFile:
    return await files.get_readable_file(session, member, ref)


ReadableFile = Annotated[StoredFile, Depends(get_readable_file)]


@router.get("/preview")
async def get_preview(file: ReadableFile) -> Preview:
    return previews.describe_preview(file)


@router.get("/pages/{page_number}", response_class=JpegResponse)
async def get_page_image(
    file: ReadableFile,
    page_number: int,
    runtime: RuntimeDependency,
    session: Session,
    width: Annotated[int, Query(ge=200, le=2400)] = previews.DEFAULT_PAGE_WIDTH,
) -> JpegResponse:
    # Releases the connection while the page renders.
    await session.commit()
    image = await previews.render_page_image(runtime.storage, file, page_number, width)
    return JpegResponse(image, headers={"Cache-Control": "no-store"})


@router.get("/text")
async def get_file_text(file: ReadableFile, session: Session) -> FileText:
    return await previews.get_file_text(session, file)


@router.get("/matches")
async def find_matches(
    file: ReadableFile,
    q: Annotated[str, Query(max_length=MAX_QUERY_LENGTH)],
    runtime: RuntimeDependency,
    session: Session,
) -> FileMatches:
    return await previews.find_matches(session, runtime.storage, file, q)
