from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete, func, select

from portico.accounts.models import User
from portico.accounts.users import lock_user
from portico.areas.models import Area
from portico.areas.schemas import AreaCreate, AreaResponse
from portico.core.clock import get_utc_now
from portico.core.errors import ConflictError
from portico.places.boundary import require_uk_point

MAX_AREA_COUNT = 50


def list_areas(session: Session, *, user: User) -> list[AreaResponse]:
    areas = session.exec(
        select(Area)
        .where(Area.user_id == user.id)
        .order_by(col(Area.created_at).desc(), col(Area.id))
    )
    return [AreaResponse.model_validate(area) for area in areas]


def upsert_area(session: Session, *, user: User, request: AreaCreate) -> AreaResponse:
    require_uk_point(session, request.point)
    lock_user(session, user)
    other_area_count = session.exec(
        select(func.count()).where(Area.user_id == user.id, Area.id != request.id)
    ).one()
    if other_area_count >= MAX_AREA_COUNT:
        raise ConflictError(f"user already has {MAX_AREA_COUNT} areas", code="area_limit_reached")

    values = request.model_dump(by_alias=False)
    area = session.scalar(
        insert(Area)
        .values(**values, user_id=user.id, created_at=get_utc_now())
        .on_conflict_do_update(
            index_elements=["id"], set_=values, where=col(Area.user_id) == user.id
        )
        .returning(Area)
    )
    if area is None:
        raise ConflictError(f"area {request.id} belongs to another user")
    session.commit()
    return AreaResponse.model_validate(area)


def delete_area(session: Session, *, user: User, area_id: UUID) -> None:
    session.exec(delete(Area).where(col(Area.id) == area_id, col(Area.user_id) == user.id))
    session.commit()
