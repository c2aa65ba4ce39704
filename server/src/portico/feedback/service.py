from uuid import UUID

from sqlmodel import Session, col, select
from sqlmodel.sql.expression import SelectOfScalar

from portico.accounts.models import User
from portico.core.clock import get_utc_now
from portico.core.database import acquire_advisory_lock
from portico.core.errors import ConflictError, NotFoundError
from portico.feedback.models import Feedback
from portico.feedback.schemas import FeedbackCreate, FeedbackList, FeedbackResponse
from portico.moderation.queues import MAX_QUEUE_ITEM_COUNT, count_rows


def create_feedback(session: Session, *, user: User | None, request: FeedbackCreate) -> Feedback:
    """An edited retry replaces the earlier attempt."""
    user_id = user.id if user else None
    acquire_advisory_lock(session, str(request.id))
    earlier_attempt = session.get(Feedback, request.id)
    if earlier_attempt and earlier_attempt.user_id != user_id:
        raise ConflictError(f"id {request.id} belongs to another caller's feedback")
    feedback = Feedback(
        id=request.id,
        user_id=user_id,
        text=request.text,
        contact_ok=request.contact_ok,
        email=request.email if request.contact_ok and user is None else None,
    )
    session.merge(feedback)
    session.commit()
    return feedback


def select_feedback(*, is_resolved: bool) -> SelectOfScalar[Feedback]:
    return select(Feedback).where(col(Feedback.resolved_at).is_not(None) == is_resolved)


def list_feedback(session: Session, *, is_resolved: bool) -> FeedbackList:
    statement = select_feedback(is_resolved=is_resolved)
    is_consenting_sender = (col(User.id) == Feedback.user_id) & col(Feedback.contact_ok)
    rows = session.connection().execute(
        statement.outerjoin(User, is_consenting_sender)
        .add_columns(col(User.email).label("user_email"))
        .order_by(col(Feedback.created_at).desc(), col(Feedback.id))
        .limit(MAX_QUEUE_ITEM_COUNT)
    )
    items = [
        FeedbackResponse.model_validate(row._asdict() | {"email": row.user_email or row.email})
        for row in rows
    ]
    return FeedbackList(items=items, total_count=count_rows(session, statement))


def resolve_feedback(session: Session, *, feedback_id: UUID) -> None:
    feedback = session.get(Feedback, feedback_id)
    if feedback is None:
        raise NotFoundError(f"feedback {feedback_id} does not exist")
    feedback.resolved_at = feedback.resolved_at or get_utc_now()
    session.commit()
