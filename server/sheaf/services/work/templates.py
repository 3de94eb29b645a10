from dataclasses import dataclass
from uuid import UUID, uuid4

from pydantic import TypeAdapter
from sqlalchemy import Select, exists, func, or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.clock import get_current_time
from sheaf.errors import NoAccessError, NotAllowedError
from sheaf.models.companies import Member
from sheaf.models.folders import Folder
from sheaf.models.grants import Grant
from sheaf.models.work import StepDefinition, Template
from sheaf.schemas.common import Person
from sheaf.schemas.templates import (
    Step,
    StepInput,
    TemplateAction,
    TemplateCreate,
    TemplateDetail,
    TemplateList,
    TemplateUpdate,
)
from sheaf.services.access import is_admin, require_staff
from sheaf.services.events import publish_change
from sheaf.services.locks import lock_client_id
from sheaf.services.pagination import decode_cursor, encode_cursor
from sheaf.services.work.team import has_team

TEMPLATE_CURSOR = TypeAdapter(tuple[bool, str, UUID])


@dataclass(frozen=True)
class TemplateRights:
    member: Member
    can_create: bool
    is_admin: bool

    def can_edit(self, template: Template) -> bool:
        return self.is_admin or template.author_id == self.member.id


async def _get_rights(session: AsyncSession, member: Member) -> TemplateRights:
    require_staff(member)
    manages_folder = exists().where(
        Grant.member_id == member.id,
        Grant.role == "manage",
        Folder.id == Grant.folder_id,
        ~Folder.in_trash,
    )
    can_create = bool(await session.scalar(select(manages_folder)))
    return TemplateRights(member, can_create, await is_admin(session, member))


def _select_templates(rights: TemplateRights) -> Select[Template, Member]:
    """Templates with their authors. An inactive one is visible only to those who edit it."""
    statement = (
        select(Template, Member)
        .join(Member, Member.id == Template.author_id)
        .where(Template.company_id == rights.member.company_id)
    )
    if rights.is_admin:
        return statement
    return statement.where(or_(Template.active, Template.author_id == rights.member.id))


def _describe_template(
    rights: TemplateRights, template: Template, author: Member
) -> TemplateDetail:
    is_allowed: dict[TemplateAction, bool] = {
        "start": template.active,
        "duplicate": rights.can_create,
        "edit": rights.can_edit(template),
        "delete": rights.can_edit(template),
    }
    return TemplateDetail(
        id=template.id,
        name=template.name,
        steps=[Step.model_validate(step) for step in template.steps],
        active=template.active,
        author=Person.model_validate(author),
        updated_at=template.updated_at,
        allowed_actions=[action for action in is_allowed if is_allowed[action]],
    )


def _build_step_definitions(steps: list[StepInput]) -> list[StepDefinition]:
    return [
        StepDefinition(
            order=order,
            title=step.title,
            guidance=step.guidance,
            needs_attachment=step.needs_attachment,
        )
        for order, step in enumerate(steps, start=1)
    ]


async def _load_template(
    session: AsyncSession, rights: TemplateRights, template_id: UUID, include_deleted: bool = False
) -> tuple[Template, Member]:
    statement = _select_templates(rights).where(Template.id == template_id)
    if not include_deleted:
        statement = statement.where(Template.deleted_at.is_(None))
    row = (await session.execute(statement)).one_or_none()
    if row is None:
        raise NoAccessError
    template, author = row
    return template, author


def _require_editor(rights: TemplateRights, template: Template) -> None:
    if not rights.can_edit(template):
        raise NotAllowedError("Only its author and admins can change this template.")


async def list_templates(
    session: AsyncSession, member: Member, cursor: str | None, limit: int
) -> TemplateList:
    """Active templates come first, each group in name order."""
    rights = await _get_rights(session, member)
    sort_name = func.lower(Template.name)
    sort_key = (~Template.active, sort_name, Template.id)
    statement = _select_templates(rights).add_columns(sort_name)
    statement = statement.where(Template.deleted_at.is_(None))
    if cursor:
        statement = statement.where(tuple_(*sort_key) > decode_cursor(cursor, TEMPLATE_CURSOR))
    rows = (await session.execute(statement.order_by(*sort_key).limit(limit + 1))).all()
    page = TemplateList(
        items=[
            _describe_template(rights, template, author) for template, author, _ in rows[:limit]
        ],
        can_create=rights.can_create,
        has_team=await has_team(session, member),
    )
    if len(rows) > limit:
        last_template, _, last_name = rows[limit - 1]
        page.next_cursor = encode_cursor(not last_template.active, last_name, last_template.id)
    return page


async def get_template(session: AsyncSession, member: Member, template_id: UUID) -> TemplateDetail:
    rights = await _get_rights(session, member)
    return _describe_template(rights, *await _load_template(session, rights, template_id))


async def create_template(
    session: AsyncSession, member: Member, body: TemplateCreate
) -> TemplateDetail:
    rights = await _get_rights(session, member)
    if not rights.can_create:
        raise NotAllowedError("Only members who manage a folder can create templates.")
    if body.id is not None:
        await lock_client_id(session, body.id)
        if existing := await session.get(Template, body.id):
            if existing.author_id != member.id:
                raise NoAccessError
            return _describe_template(rights, existing, member)
    template = Template(
        id=body.id or uuid4(),
        company_id=member.company_id,
        author_id=member.id,
        name=body.name,
        steps=_build_step_definitions(body.steps),
    )
    session.add(template)
    await session.flush()
    await publish_change(session, member.company_id, "templates")
    return _describe_template(rights, template, member)


async def update_template(
    session: AsyncSession, member: Member, template_id: UUID, body: TemplateUpdate
) -> TemplateDetail:
    rights = await _get_rights(session, member)
    template, author = await _load_template(session, rights, template_id)
    _require_editor(rights, template)
    if body.name is not None:
        template.name = body.name
    if body.steps is not None:
        template.steps = _build_step_definitions(body.steps)
    if body.active is not None:
        template.active = body.active
    template.updated_at = get_current_time()
    await publish_change(session, member.company_id, "templates")
    return _describe_template(rights, template, author)


async def delete_template(session: AsyncSession, member: Member, template_id: UUID) -> None:
    rights = await _get_rights(session, member)
    template, _ = await _load_template(session, rights, template_id)
    _require_editor(rights, template)
    template.deleted_at = get_current_time()
    await publish_change(session, member.company_id, "templates")


async def restore_template(
    session: AsyncSession, member: Member, template_id: UUID
) -> TemplateDetail:
    rights = await _get_rights(session, member)
    template, author = await _load_template(session, rights, template_id, include_deleted=True)
    if not rights.can_edit(template):
        raise NoAccessError
    template.deleted_at = None
    await publish_change(session, member.company_id, "templates")
    return _describe_template(rights, template, author)
