from fastapi import APIRouter
from sqlalchemy import select

from sheaf.api.dependencies import Session

router = APIRouter(tags=["health"])


@router.get("/health")
async def get_health(session: Session) -> dict[str, str]:
    await session.execute(select(1))
    return {"status": "ok"}
