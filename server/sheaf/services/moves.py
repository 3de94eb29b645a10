from functools import cache
from uuid import UUID

from sqlalchemy import Executable, Uuid, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.models.companies import Member
from sheaf.models.documents import Document
from sheaf.models.folders import Folder
from sheaf.schemas.items import ItemType, MoveImpact
from sheaf.services.access import can_open_document, can_open_folder, get_folder_access
from sheaf.services.access_changes import apply_access_loss
from sheaf.services.folder_tree import is_document_within, select_subtree_ids, set_parent
from sheaf.services.grant_chains import reconcile_grants
from sheaf.services.items import Item, get_item_with_role, list_people
from sheaf.services.locks import lock_company
from sheaf.services.search import enqueue_matching
from sheaf.services.search.folder_moves import enqueue_folder_matching
from sheaf.services.shares import count_unsupported_shares


async def relocate_item(
    session: AsyncSession, member: Member, item: Item, destination_id: UUID
) -> set[UUID]:
    """Put `item` in the destination; return the ids of the members who lose grants by it."""
    destination = await get_folder_access(session, member, destination_id, "create_folder")
    if isinstance(item, Folder):
        await enqueue_folder_matching(session, item, destination_id, member.id)
        await set_parent(session, item, destination.folder)
    else:
        item.folder_id = destination_id
        await enqueue_matching(session, item.company_id, item.id, member.id)
    return await reconcile_grants(session, item)


async def move_item(
    session: AsyncSession, member: Member, item_type: ItemType, item_id: UUID, destination_id: UUID
) -> None:
    await lock_company(session, member.company_id)
    item, _ = await get_item_with_role(session, member, item_type, item_id, "move")
    await relocate_item(session, member, item, destination_id)
    await apply_access_loss(session, member.company_id, item)


@cache
def _select_partner_visibility(is_document: bool) -> Executable:
    item_id = bindparam("item_id", type_=Uuid)
    partners = select(Member.id).where(
        Member.company_id == bindparam("company_id"),
        Member.kind == "partner",
        Member.status != "removed",
        Folder.in_shared,
    )
    documents = partners.add_columns(Document.id).where(
        Folder.id == Document.folder_id, can_open_document(Member)
    )
    if is_document:
        return documents.where(Document.id == item_id)
    in_subtree = Folder.id.in_(select_subtree_ids(item_id))
    folders = partners.add_columns(Folder.id).where(
        Folder.company_id == Member.company_id, can_open_folder(Member)
    )
    return documents.where(in_subtree).union_all(folders.where(in_subtree))


async def _get_partner_visibility(session: AsyncSession, item: Item) -> set[tuple[UUID, UUID]]:
    """Pairs of a partner and a folder or document, in or at `item`, that the partner can open."""
    statement = _select_partner_visibility(isinstance(item, Document))
    rows = await session.execute(statement, {"company_id": item.company_id, "item_id": item.id})
    return {(partner_id, item_id) for partner_id, item_id in rows}


async def simulate_move(
    session: AsyncSession, member: Member, item: Item, destination_id: UUID
) -> MoveImpact:
    """Perform the move, or the restore of a trashed `item`, in a savepoint that is rolled back."""
    savepoint = await session.begin_nested()
    visible_before = await _get_partner_visibility(session, item)
    item.deleted_at = None
    losing_member_ids = await relocate_item(session, member, item, destination_id)
    gained = await _get_partner_visibility(session, item) - visible_before
    share_count = await count_unsupported_shares(session, item.company_id, is_document_within(item))
    await savepoint.rollback()
    return MoveImpact(
        members_losing_grants=await list_people(session, losing_member_ids),
        partners_gaining_access=await list_people(
            session, {partner_id for partner_id, _ in gained}
        ),
        revoked_share_count=share_count,
    )


async def get_move_impact(
    session: AsyncSession, member: Member, item_type: ItemType, item_id: UUID, destination_id: UUID
) -> MoveImpact:
    await lock_company(session, member.company_id)
    item, _ = await get_item_with_role(session, member, item_type, item_id, "move")
    return await simulate_move(session, member, item, destination_id)
