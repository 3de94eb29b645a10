from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.models.accounts import User
from sheaf.models.companies import Company, Member
from sheaf.models.folders import Folder
from sheaf.models.grants import Grant
from sheaf.schemas.companies import CompanyCreate
from sheaf.services.access import require_admin
from sheaf.services.events import publish_change
from sheaf.services.folder_tree import insert_folder

ROOT_FOLDER_NAME = "Documents"


async def create_company(session: AsyncSession, user: User, body: CompanyCreate) -> Member:
    """Return the new company's Owner."""
    company = Company(name=body.name, owner_id=uuid4(), root_folder_id=uuid4())
    owner = Member(
        id=company.owner_id,
        company=company,
        user_id=user.id,
        display_name=body.display_name,
        email=user.email,
        kind="staff",
        status="active",
        time_zone=body.time_zone,
    )
    session.add(owner)
    await session.flush()

    root_folder = Folder(
        id=company.root_folder_id,
        company_id=company.id,
        name=ROOT_FOLDER_NAME,
        created_by_id=owner.id,
    )
    await insert_folder(session, root_folder)
    session.add(
        Grant(company_id=company.id, folder_id=root_folder.id, member_id=owner.id, role="manage")
    )
    await session.flush()
    return owner


async def rename_company(session: AsyncSession, actor: Member, name: str) -> None:
    await require_admin(session, actor)
    actor.company.name = name
    # Unlike "members", this topic also reaches partners, whose app shows the name too.
    await publish_change(session, actor.company_id, "access")
