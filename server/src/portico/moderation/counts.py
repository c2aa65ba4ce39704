from sqlmodel import Session, select

from portico.claims.queue import select_pending_claims
from portico.corrections.queue import select_pending_corrections
from portico.feedback.service import select_feedback
from portico.moderation.content import CONTENT, IS_HIDDEN
from portico.moderation.queues import count_rows
from portico.moderation.schemas import ModerationCounts


def get_counts(session: Session) -> ModerationCounts:
    return ModerationCounts(
        claim_count=count_rows(session, select_pending_claims()),
        correction_count=count_rows(session, select_pending_corrections()),
        feedback_count=count_rows(session, select_feedback(is_resolved=False)),
        hidden_count=count_rows(session, select(CONTENT.c.target_id).where(IS_HIDDEN)),
    )
