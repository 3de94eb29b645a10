from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Query
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.errors import UnauthorizedError
from sheaf.limits import MAX_PAGE_SIZE
from sheaf.models.companies import Member
from sheaf.runtime import Runtime
from sheaf.services.sessions import Identity, authenticate_token, resolve_member


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


RuntimeDependency = Annotated[Runtime, Depends(get_runtime)]


# Not `RuntimeDependency` here or in `get_identity`: FastAPI walks a dependency at each of its uses.
async def open_transaction(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    runtime = await get_runtime(connection)
    async with runtime.sessions() as session:
        yield session
        await session.commit()


# scope="function" commits before the response is sent, so a failed commit is never a 200.
Session = Annotated[AsyncSession, Depends(open_transaction, scope="function")]


async def get_identity(
    connection: HTTPConnection,
    session: Session,
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> Identity:
    if credentials is None:
        raise UnauthorizedError("not_signed_in", "Sign in to continue.")
    runtime = await get_runtime(connection)
    return await authenticate_token(session, runtime.settings, credentials.credentials)


CurrentIdentity = Annotated[Identity, Depends(get_identity)]


async def get_member(
    identity: CurrentIdentity, x_company_id: Annotated[UUID | None, Header()] = None
) -> Member:
    return resolve_member(identity, x_company_id)


CurrentMember = Annotated[Member, Depends(get_member)]


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None
    limit: int


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=4000)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = 50,
) -> PageRequest:
    return PageRequest(cursor, limit)


Paging = Annotated[PageRequest, Depends(get_page_request)]
