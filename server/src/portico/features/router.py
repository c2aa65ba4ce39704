from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from portico.core.dependencies import DatabaseSession
from portico.features import service
from portico.features.schemas import EditorFeature, FeatureCreate, FeatureUpdate
from portico.venues.access import EditableVenue

router = APIRouter(tags=["features"])


@router.post("/venues/{venue_id}/features", status_code=HTTPStatus.CREATED)
def create_feature(
    session: DatabaseSession, venue: EditableVenue, body: FeatureCreate
) -> EditorFeature:
    return EditorFeature.model_validate(service.create_feature(session, venue=venue, body=body))


@router.patch("/venues/{venue_id}/features/{feature_id}")
def update_feature(
    session: DatabaseSession, venue: EditableVenue, feature_id: UUID, body: FeatureUpdate
) -> EditorFeature:
    feature = service.update_feature(session, venue=venue, feature_id=feature_id, body=body)
    return EditorFeature.model_validate(feature)


@router.delete("/venues/{venue_id}/features/{feature_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_feature(session: DatabaseSession, venue: EditableVenue, feature_id: UUID) -> None:
    service.delete_feature(session, venue=venue, feature_id=feature_id)
