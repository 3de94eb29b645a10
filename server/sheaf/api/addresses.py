from typing import Annotated

from fastapi import APIRouter, Path, Query

from sheaf.api.dependencies import CurrentIdentity, CurrentMember, RuntimeDependency, Session
from sheaf.schemas.addresses import AddressContent, AddressTarget
from sheaf.services import addresses, document_details, first_view

router = APIRouter(prefix="/addresses/{slug}", tags=["addresses"])

Slug = Annotated[str, Path(pattern=r"^[A-Za-z0-9_-]{1,64}$")]


@router.get("")
async def resolve_address(slug: Slug, session: Session, identity: CurrentIdentity) -> AddressTarget:
    """Find the document in any of the user's companies."""
    return await addresses.resolve_address(session, identity, slug)


@router.get("/content")
async def get_address_content(
    slug: Slug,
    runtime: RuntimeDependency,
    session: Session,
    identity: CurrentIdentity,
    current_member: CurrentMember,
    any_company: Annotated[bool, Query(alias="anyCompany")] = False,
) -> AddressContent:
    """What the document's screen shows first.

    A document in another of the user's companies is refused without `anyCompany`, because a client
    that ignores `companyId` would cache it under the wrong membership.
    """
    document, document_member = await addresses.get_addressed_document(session, identity, slug)
    member = document_member if any_company else current_member
    return AddressContent(
        document_id=document.id,
        company_id=document.company_id,
        document=await document_details.get_document(
            session, runtime.settings, member, document.id
        ),
        first_view=await first_view.get_first_view(session, runtime.storage, member, document.id),
    )


@router.post("/access-requests", status_code=204)
async def request_access(slug: Slug, session: Session, identity: CurrentIdentity) -> None:
    """The response is the same whether or not the document exists."""
    await addresses.request_access(session, identity, slug)
