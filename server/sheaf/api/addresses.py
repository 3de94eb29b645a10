from typing import Annotated

from fastapi import APIRouter, Path

from sheaf.api.dependencies import CurrentIdentity, Session
from sheaf.schemas.addresses import AddressTarget
from sheaf.services import addresses

router = APIRouter(prefix="/addresses/{slug}", tags=["addresses"])

Slug = Annotated[str, Path(pattern=r"^[A-Za-z0-9_-]{1,64}$")]


@router.get("")
async def resolve_address(slug: Slug, session: Session, identity: CurrentIdentity) -> AddressTarget:
    """Find the document in any of the user's companies."""
    return await addresses.resolve_address(session, identity, slug)


@router.post("/access-requests", status_code=204)
async def request_access(slug: Slug, session: Session, identity: CurrentIdentity) -> None:
    """The response is the same whether or not the document exists."""
    await addresses.request_access(session, identity, slug)
