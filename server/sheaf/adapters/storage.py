import asyncio
import os
import shutil
from collections.abc import AsyncIterable
from pathlib import Path
from typing import Protocol
from uuid import UUID

import aiofiles


class FileStorage(Protocol):
    def get_directory(self, ref: UUID) -> Path:
        """Return the directory that holds a file's original and everything derived from it."""

    def get_path(self, ref: UUID) -> Path:
        """Return the path of the original."""

    async def write_file(self, ref: UUID, chunks: AsyncIterable[bytes]) -> int:
        """Store the original durably and return its size in bytes."""

    async def delete_file(self, ref: UUID) -> None: ...


class DiskStorage:
    def __init__(self, root_directory: Path) -> None:
        self.root_directory = root_directory.resolve()
        self.root_directory.mkdir(parents=True, exist_ok=True)

    def get_directory(self, ref: UUID) -> Path:
        return self.root_directory / ref.hex[:2] / ref.hex

    def get_path(self, ref: UUID) -> Path:
        return self.get_directory(ref) / "original"

    async def write_file(self, ref: UUID, chunks: AsyncIterable[bytes]) -> int:
        partial_path = self.get_path(ref).with_suffix(".partial")
        size_bytes = 0
        try:
            await asyncio.to_thread(partial_path.parent.mkdir, parents=True)
            async with aiofiles.open(partial_path, "wb") as output:
                async for chunk in chunks:
                    size_bytes += await output.write(chunk)
                await output.flush()
                await asyncio.to_thread(os.fsync, output.fileno())
            await asyncio.to_thread(self._rename_durably, partial_path, self.get_path(ref))
        except BaseException:
            await self.delete_file(ref)
            raise
        return size_bytes

    async def delete_file(self, ref: UUID) -> None:
        directory = self.get_directory(ref)
        if await asyncio.to_thread(directory.exists):
            await asyncio.to_thread(shutil.rmtree, directory)

    def _rename_durably(self, source: Path, destination: Path) -> None:
        source.rename(destination)
        for directory in (destination.parent, destination.parent.parent, self.root_directory):
            descriptor = os.open(directory, os.O_RDONLY)
            try:
                os.fsync(descriptor)
            finally:
                os.close(descriptor)
