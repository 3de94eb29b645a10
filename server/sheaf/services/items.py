"""What folders and documents have in common, for the services that handle both."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.errors import NoAccessError
from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.models.folders import Folder
from sheaf.models.grants import Action, Role
from sheaf.schemas.common import Person
from sheaf.schemas.items import ItemType
from sheaf.services.access import get_document_access, get_folder_access

Item = Folder | Document


async def get_item_with_role(
    session: AsyncSession,
    member: Member,
    item_type: ItemType,
    item_id: UUID,
    action: Action | None = None,
) -> tuple[Item, Role]:
    if item_type == "document":
        document_access = await get_document_access(session, member, item_id, action)
        return document_access.document, document_access.role
    folder_access = await get_folder_access(session, member, item_id, action)
    if folder_access.role is None:
        raise NoAccessError
    return folder_access.folder, folder_access.role


def get_title(item: Item) -> str:
    return item.name if isinstance(item, Folder) else item.title


async def list_people(session: AsyncSession, member_ids: Collection[UUID]) -> list[Person]:
    if not member_ids:
        return []
    statement = select(Member.id, Member.display_name).where(Member.id.in_(member_ids))
    rows = await session.execute(statement.order_by(Member.display_name))
    return [Person.model_validate(row) for row in rows]
