from sqlmodel import Session, select

from dev.settings import DEMO_DIRECTORY
from portico.places.boundary import replace_boundary
from portico.places.models import BoundaryPart


def seed_gazetteer(session: Session) -> None:
    if session.exec(select(BoundaryPart.id).limit(1)).first() is None:
        replace_boundary(session, (DEMO_DIRECTORY / "boundary.json").read_text())
