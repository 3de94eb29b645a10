"""Import the content of a directory into a folder, as a named member."""

import argparse
import asyncio
import os
from pathlib import Path
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload
from tqdm import tqdm

from sheaf.errors import ProductError
from sheaf.models.companies import Member
from sheaf.models.folders import Folder
from sheaf.runtime import Runtime, create_production_runtime
from sheaf.services.access import get_folder_access
from sheaf.services.directory_import import DirectoryImporter
from sheaf.settings import Settings, load_settings


async def find_member(session: AsyncSession, email: str, company_name: str | None) -> Member:
    statement = (
        select(Member)
        .options(joinedload(Member.company))
        .where(Member.email == email.strip().lower(), Member.status == "active")
    )
    members = [
        member
        for member in await session.scalars(statement)
        if company_name in (None, member.company.name, str(member.company_id))
    ]
    if not members:
        raise SystemExit(
            f"--member: {email} is not an active member of {company_name or 'any company'}"
        )
    if len(members) > 1:
        companies = ", ".join(f"{member.company_id} ({member.company.name})" for member in members)
        raise SystemExit(f"--company is required, since {email} is a member of: {companies}")
    return members[0]


async def find_folder_id(session: AsyncSession, member: Member, folder_path: str) -> UUID:
    """`folder_path` is a folder's id, or folder names from the top, separated by slashes."""
    try:
        return UUID(folder_path)
    except ValueError:
        folder_id = member.company.root_folder_id
    for name in filter(None, folder_path.split("/")):
        statement = select(Folder.id).where(
            Folder.parent_id == folder_id, Folder.name == name, ~Folder.in_trash
        )
        folder_ids = (await session.scalars(statement)).all()
        if not folder_ids:
            raise SystemExit(f"--folder: no folder named {name!r} in {folder_path!r}")
        if len(folder_ids) > 1:
            choices = ", ".join(map(str, folder_ids))
            raise SystemExit(f"--folder: several folders are named {name!r}; use an id: {choices}")
        folder_id = folder_ids[0]
    return folder_id


def count_files(path: Path) -> int:
    if path.is_symlink() or not path.is_dir():
        return 1
    return sum(len(file_names) for _, _, file_names in os.walk(path))


async def import_directory(runtime: Runtime, arguments: argparse.Namespace) -> None:
    async with runtime.sessions() as session:
        member = await find_member(session, arguments.member, arguments.company)
        folder_id = await find_folder_id(session, member, arguments.folder)
        try:
            await get_folder_access(session, member, folder_id, "create_folder")
        except ProductError:
            raise SystemExit(f"--folder: {member.email} cannot edit {arguments.folder!r}") from None

    paths = sorted(arguments.directory.iterdir())
    imported_count = existing_count = skipped_count = 0
    with tqdm(total=sum(map(count_files, paths)), unit="file") as progress:
        async for result in DirectoryImporter(runtime, member).import_entries(paths, folder_id):
            progress.update(count_files(result.path))
            if result.skip_reason:
                skipped_count += 1
                relative_path = os.fsencode(result.path.relative_to(arguments.directory))
                tqdm.write(
                    f"Skipped {relative_path.decode(errors='replace')}: {result.skip_reason}"
                )
            elif result.is_new:
                imported_count += 1
            else:
                existing_count += 1
    print(f"{imported_count} imported, {existing_count} already imported, {skipped_count} skipped")


def parse_arguments(command_line: list[str] | None = None) -> argparse.Namespace:
    parser = argparse.ArgumentParser(
        "python -m sheaf.commands.import_directory", description=__doc__
    )
    parser.add_argument("directory", type=Path)
    parser.add_argument(
        "--member", required=True, help="email of the member who becomes the author"
    )
    parser.add_argument(
        "--folder", default="/", help="path (Legal/Contracts) or id; default: the top"
    )
    parser.add_argument("--company", help="name or id, if the member is in several companies")
    arguments = parser.parse_args(command_line)
    if not arguments.directory.is_dir():
        parser.error(f"{arguments.directory} is not a directory")
    return arguments


async def main() -> None:
    arguments = parse_arguments()
    runtime = create_production_runtime(load_settings(Settings))
    try:
        await import_directory(runtime, arguments)
    finally:
        await runtime.engine.dispose()


if __name__ == "__main__":
    asyncio.run(main())
