from enum import StrEnum

from portico.core.geography import DEFAULT_RADIUS_MILES, Latitude, Longitude, Point, RadiusMiles
from portico.core.schemas import ApiModel, ItemList, RequestModel


class PointQuery(RequestModel):
    lat: Latitude
    lng: Longitude

    @property
    def point(self) -> Point:
        return Point(self.lat, self.lng)


class RangeQuery(PointQuery):
    miles: RadiusMiles = DEFAULT_RADIUS_MILES


class PlaceKind(StrEnum):
    PLACE = "place"
    LANDMARK = "landmark"
    POSTCODE = "postcode"
    DISTRICT = "district"


class PlaceResponse(ApiModel):
    label: str
    region: str
    kind: PlaceKind
    lat: float
    lng: float

    @property
    def point(self) -> Point:
        return Point(self.lat, self.lng)


class PlaceSearchResponse(ItemList[PlaceResponse]):
    outside_uk: bool
    """The text names a place outside the UK."""
