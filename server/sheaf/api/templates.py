from uuid import UUID

from fastapi import APIRouter

from sheaf.api.dependencies import CurrentMember, Paging, Session
from sheaf.schemas.templates import TemplateCreate, TemplateDetail, TemplateList, TemplateUpdate
from sheaf.services.work import templates

router = APIRouter(prefix="/templates", tags=["templates"])


@router.get("")
async def list_templates(session: Session, member: CurrentMember, paging: Paging) -> TemplateList:
    return await templates.list_templates(session, member, paging.cursor, paging.limit)


@router.post("", status_code=201)
async def create_template(
    body: TemplateCreate, session: Session, member: CurrentMember
) -> TemplateDetail:
    return await templates.create_template(session, member, body)


@router.get("/{template_id}")
async def get_template(
    template_id: UUID, session: Session, member: CurrentMember
) -> TemplateDetail:
    return await templates.get_template(session, member, template_id)


@router.patch("/{template_id}")
async def update_template(
    template_id: UUID, body: TemplateUpdate, session: Session, member: CurrentMember
) -> TemplateDetail:
    return await templates.update_template(session, member, template_id, body)


@router.delete("/{template_id}", status_code=204)
async def delete_template(template_id: UUID, session: Session, member: CurrentMember) -> None:
    await templates.delete_template(session, member, template_id)


@router.post("/{template_id}/restore")
async def restore_template(
    template_id: UUID, session: Session, member: CurrentMember
) -> TemplateDetail:
    return await templates.restore_template(session, member, template_id)
