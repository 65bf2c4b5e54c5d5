"""The health check for load balancers and for the app's reachability test."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import text

from berm.dependencies import ReadSession
from berm.schemas import ResponseModel

router = APIRouter(tags=["health"])


class Health(ResponseModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(session: ReadSession) -> Health:
    await session.execute(text("SELECT 1"))
    return Health()
