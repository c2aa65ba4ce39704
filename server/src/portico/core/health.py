from typing import Literal

from fastapi import APIRouter
from sqlmodel import literal, select

from portico.core.dependencies import DatabaseSession
from portico.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def get_health(session: DatabaseSession) -> HealthResponse:
    """Answer 200 when the database does."""
    session.exec(select(literal(1)))
    return HealthResponse(status="ok")
