from fastapi import APIRouter

from sheaf.api.dependencies import CurrentIdentity, Session
from sheaf.schemas.accounts import Membership
from sheaf.schemas.companies import CompanyCreate
from sheaf.services import companies
from sheaf.services.accounts import describe_membership

router = APIRouter(tags=["companies"])


@router.post("/companies", status_code=201)
async def create_company(
    body: CompanyCreate, session: Session, identity: CurrentIdentity
) -> Membership:
    owner = await companies.create_company(session, identity.user, body)
    return await describe_membership(session, owner)
