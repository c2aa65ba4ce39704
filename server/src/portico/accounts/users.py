from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete, select

from portico.accounts.models import MagicLink, User
from portico.accounts.schemas import Role, UserResponse, UserUpdate
from portico.core.errors import UnauthenticatedError
from portico.venues.models import VenueOwner


def get_or_create_user(session: Session, *, email: str) -> User:
    session.exec(insert(User).values(User(email=email).model_dump()).on_conflict_do_nothing())
    return session.exec(select(User).where(User.email == email)).one()


def lock_user(session: Session, user: User) -> None:
    """Serialise the user's writes until the transaction ends, so that a maximum count holds."""
    statement = select(User.id).where(User.id == user.id).with_for_update(key_share=True)
    if session.exec(statement).first() is None:
        raise UnauthenticatedError(f"user {user.id} is deleted")


def get_role(user: User, *, is_owner: bool) -> Role:
    if user.is_moderator:
        return Role.MODERATOR
    return Role.OWNER if is_owner else Role.VISITOR


def build_user_response(session: Session, user: User) -> UserResponse:
    venue_ids = session.exec(select(VenueOwner.venue_id).where(VenueOwner.user_id == user.id)).all()
    return UserResponse(
        id=user.id,
        email=user.email,
        role=get_role(user, is_owner=bool(venue_ids)),
        notifications_on=user.notifications_on,
        has_password=user.password_hash is not None,
        owned_venue_ids=sorted(venue_ids),
        created_at=user.created_at,
    )


def update_user(session: Session, *, user: User, update: UserUpdate) -> None:
    user.notifications_on = update.notifications_on
    session.commit()


def delete_user(session: Session, *, user: User) -> None:
    """Delete the account. Foreign keys remove or unlink every row that names its id."""
    session.exec(delete(MagicLink).where(col(MagicLink.email) == user.email))
    session.exec(delete(User).where(col(User.id) == user.id))
    session.commit()
