from fastapi import APIRouter

from sheaf.api.dependencies import CurrentIdentity, Session
from sheaf.schemas.accounts import Account
from sheaf.services import accounts

router = APIRouter(tags=["accounts"])


@router.get("/me")
async def get_account(session: Session, identity: CurrentIdentity) -> Account:
    return await accounts.get_account(session, identity)
