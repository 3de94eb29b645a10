from collections.abc import AsyncIterator
from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.responses import FileResponse
from starlette.datastructures import UploadFile
from starlette.requests import ClientDisconnect

from sheaf.adapters.storage import FileStorage
from sheaf.api.dependencies import CurrentMember, RuntimeDependency, Session
from sheaf.errors import InvalidInputError, ProductError
from sheaf.models.files import StoredFile
from sheaf.schemas.files import FileSummary
from sheaf.services import files

router = APIRouter(prefix="/files", tags=["files"])

CHUNK_BYTES = 1024 * 1024

# Declared by hand: FastAPI would read a declared body before it authenticates the request.
UPLOAD_BODY_SCHEMA = {
    "type": "object",
    "required": ["file"],
    "properties": {
        "file": {"type": "string", "format": "binary"},
        "name": {"type": "string", "description": "Replaces the file name of the `file` part"},
    },
}
UPLOAD_BODY = {"required": True, "content": {"multipart/form-data": {"schema": UPLOAD_BODY_SCHEMA}}}


async def read_chunks(upload: UploadFile) -> AsyncIterator[bytes]:
    while chunk := await upload.read(CHUNK_BYTES):
        yield chunk


def build_download_response(storage: FileStorage, file: StoredFile) -> FileResponse:
    return FileResponse(
        storage.get_path(file.id),
        media_type=file.mime,
        filename=file.name,
        headers={
            "X-Content-Type-Options": "nosniff",
            "Content-Security-Policy": "sandbox",
            "Cache-Control": "no-store",
        },
    )


@router.post("", status_code=201, openapi_extra={"requestBody": UPLOAD_BODY})
async def upload_file(
    request: Request, runtime: RuntimeDependency, session: Session, member: CurrentMember
) -> FileSummary:
    # Releases the connection, which a slow upload would otherwise hold for minutes.
    await session.commit()
    try:
        async with request.form(max_files=1, max_fields=4) as form:
            upload, name = form.get("file"), form.get("name")
            if not isinstance(upload, UploadFile):
                raise InvalidInputError("invalid_input", "file: a multipart file part is required")
            name = name if isinstance(name, str) else upload.filename or ""
            file = await files.store_file(runtime, member, name, read_chunks(upload))
    except ClientDisconnect:
        raise ProductError("upload_interrupted", "The upload was interrupted.") from None
    return FileSummary.from_file(file)


@router.get("/{ref}", response_class=FileResponse)
async def download_file(
    ref: UUID, runtime: RuntimeDependency, session: Session, member: CurrentMember
) -> FileResponse:
    file = await files.get_readable_file(session, member, ref)
    return build_download_response(runtime.storage, file)
