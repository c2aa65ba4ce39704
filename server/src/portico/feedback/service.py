from sqlmodel import Session

from portico.accounts.models import User
from portico.feedback.models import Feedback
from portico.feedback.schemas import FeedbackCreate


def create_feedback(session: Session, *, user: User | None, request: FeedbackCreate) -> Feedback:
    feedback = Feedback(
        user_id=user.id if user else None,
        text=request.text,
        contact_ok=request.contact_ok,
        email=request.email if request.contact_ok and user is None else None,
    )
    session.add(feedback)
    session.commit()
    return feedback
