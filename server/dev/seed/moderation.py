"""Seeds the moderators' queues: claims, feedback and corrections."""

from sqlmodel import Session

from dev.seed.demo_files import read_demo_records
from dev.seed.events import convert_record
from portico.accounts.users import get_or_create_user
from portico.claims.models import Claim
from portico.corrections.schemas import CorrectionCreate
from portico.corrections.service import build_correction
from portico.feedback.models import Feedback


def seed_moderation(session: Session) -> None:
    for record in read_demo_records("claims.json"):
        claimant = get_or_create_user(session, email=record["claimantEmail"])
        session.add(Claim.model_validate(convert_record(record) | {"user_id": claimant.id}))
    for record in read_demo_records("feedback.json"):
        session.add(Feedback.model_validate(convert_record(record)))
    for record in read_demo_records("corrections.json"):
        request = CorrectionCreate.model_validate(record).root
        correction = build_correction(session, user_id=None, request=request)
        correction.created_at = convert_record(record)["created_at"]
        session.add(correction)
