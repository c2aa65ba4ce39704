from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlmodel import Field

from portico.core.tables import Entity

MAX_FEEDBACK_LENGTH = 2000


class Feedback(Entity, table=True):
    __tablename__ = "feedback"
    __table_args__ = (
        CheckConstraint(
            f"char_length(text) BETWEEN 1 AND {MAX_FEEDBACK_LENGTH}", name="text_length"
        ),
        CheckConstraint("email IS NULL OR contact_ok", name="email_has_consent"),
    )

    user_id: UUID | None = Field(
        default=None, foreign_key="users.id", ondelete="SET NULL", index=True
    )
    text: str
    contact_ok: bool
    # Only a signed-out sender's. A user's address is not copied, so account deletion removes it.
    email: str | None = None
    resolved_at: datetime | None = None
