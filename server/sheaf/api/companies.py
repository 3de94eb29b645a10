from fastapi import APIRouter

from sheaf.api.dependencies import CurrentIdentity, CurrentMember, Session
from sheaf.schemas.accounts import Membership
from sheaf.schemas.companies import CompanyCreate, CompanyUpdate, OwnershipTransfer
from sheaf.schemas.members import CompanyDirectory
from sheaf.services import companies, member_directory, ownership
from sheaf.services.accounts import describe_membership

router = APIRouter(tags=["companies"])


@router.post("/companies", status_code=201)
async def create_company(
    body: CompanyCreate, session: Session, identity: CurrentIdentity
) -> Membership:
    owner = await companies.create_company(session, identity.user, body)
    return await describe_membership(session, owner)


@router.patch("/company")
async def rename_company(
    body: CompanyUpdate, session: Session, member: CurrentMember
) -> Membership:
    await companies.rename_company(session, member, body.name)
    return await describe_membership(session, member)


@router.get("/company/directory")
async def get_directory(session: Session, member: CurrentMember) -> CompanyDirectory:
    return await member_directory.get_directory(session, member)


@router.put("/company/owner")
async def transfer_ownership(
    body: OwnershipTransfer, session: Session, member: CurrentMember
) -> Membership:
    await ownership.transfer_ownership(session, member, body.member_id)
    return await describe_membership(session, member)
