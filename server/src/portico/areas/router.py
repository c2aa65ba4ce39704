from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from portico.accounts.dependencies import AuthenticatedUser
from portico.areas import service
from portico.areas.schemas import AreaCreate, AreaList, AreaResponse
from portico.core.dependencies import DatabaseSession

router = APIRouter(tags=["areas"])


@router.get("/areas")
def list_areas(session: DatabaseSession, user: AuthenticatedUser) -> AreaList:
    """List the caller's areas, newest first."""
    return AreaList(items=service.list_areas(session, user=user))


@router.post("/areas", status_code=HTTPStatus.CREATED)
def create_area(
    session: DatabaseSession, user: AuthenticatedUser, body: AreaCreate
) -> AreaResponse:
    """Save an area, or update the caller's area of that id. The 51st gets `area_limit_reached`."""
    return service.upsert_area(session, user=user, request=body)


@router.delete("/areas/{area_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_area(session: DatabaseSession, user: AuthenticatedUser, area_id: UUID) -> None:
    """Succeeds also when the caller has no such area."""
    service.delete_area(session, user=user, area_id=area_id)
