from fastapi import APIRouter, Request

from sheaf.api.dependencies import CurrentIdentity, RuntimeDependency, Session
from sheaf.errors import UnauthorizedError
from sheaf.schemas.accounts import CodeRequest, TokenResponse, VerifyRequest
from sheaf.services import sessions, sign_in

router = APIRouter(prefix="/auth", tags=["auth"])


def get_ip_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


@router.post("/code", status_code=204)
async def request_code(body: CodeRequest, request: Request, runtime: RuntimeDependency) -> None:
    await sign_in.send_code(runtime, body.email, get_ip_address(request))


@router.post("/verify")
async def verify_code(
    body: VerifyRequest, request: Request, runtime: RuntimeDependency, session: Session
) -> TokenResponse:
    token = await sign_in.verify_code(
        session, runtime.settings, body.email, body.code, get_ip_address(request)
    )
    if token is None:
        # The failed attempt must be counted, although the request is refused.
        await session.commit()
        raise UnauthorizedError(
            "invalid_code", "That code is wrong or has expired. Use the newest one we sent."
        )
    return TokenResponse(token=token)


@router.post("/sign-out", status_code=204)
async def sign_out(session: Session, identity: CurrentIdentity) -> None:
    await sessions.sign_out(session, identity)
