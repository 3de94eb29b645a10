from typing import Self
from uuid import UUID

from sheaf.models.files import StoredFile
from sheaf.schemas.common import Schema


class FileSummary(Schema):
    ref: UUID
    name: str
    mime: str
    size_bytes: int

    @classmethod
    def from_file(cls, file: StoredFile) -> Self:
        return cls(ref=file.id, name=file.name, mime=file.mime, size_bytes=file.size_bytes)
