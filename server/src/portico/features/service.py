from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col, or_, select

from portico.core.clock import get_uk_today
from portico.core.tables import Visibility
from portico.editor.fields import validate_date_order
from portico.editor.writes import (
    enforce_item_limit,
    lock_row,
    lock_venue_item,
    update_row,
    upsert_row,
)
from portico.features.models import Feature
from portico.features.schemas import FeatureCreate, FeatureResponse, FeatureUpdate
from portico.venues.models import Venue

MAX_FEATURE_COUNT = 100
FEATURE_ORDER = (col(Feature.start_date), col(Feature.title), col(Feature.id))


def get_current_features(
    session: Session, venue_ids: Sequence[UUID]
) -> defaultdict[UUID, list[FeatureResponse]]:
    """Return the features that are neither hidden nor ended, by venue id."""
    statement = select(Feature).where(
        col(Feature.venue_id).in_(venue_ids),
        Feature.visibility == Visibility.ACTIVE,
        or_(col(Feature.end_date).is_(None), col(Feature.end_date) >= get_uk_today()),
    )
    features = defaultdict(list)
    for feature in session.exec(statement.order_by(*FEATURE_ORDER)):
        features[feature.venue_id].append(FeatureResponse.model_validate(feature))
    return features


def create_feature(session: Session, *, venue: Venue, body: FeatureCreate) -> Feature:
    validate_date_order(body.start_date, body.end_date)
    lock_row(session, venue)
    values = body.model_dump(exclude={"id"}, by_alias=False)
    feature, _ = upsert_row(session, Feature, body.id, scope={"venue_id": venue.id}, values=values)
    enforce_item_limit(session, Feature, venue=venue, max_count=MAX_FEATURE_COUNT)
    session.commit()
    return feature


def update_feature(
    session: Session, *, venue: Venue, feature_id: UUID, body: FeatureUpdate
) -> Feature:
    feature = lock_venue_item(session, Feature, venue=venue, item_id=feature_id)
    update_row(feature, body.get_values(FeatureCreate), body.expected_version)
    validate_date_order(feature.start_date, feature.end_date)
    session.commit()
    return feature


def delete_feature(session: Session, *, venue: Venue, feature_id: UUID) -> None:
    session.delete(lock_venue_item(session, Feature, venue=venue, item_id=feature_id))
    session.commit()
