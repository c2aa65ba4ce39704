from enum import StrEnum


class VenueType(StrEnum):
    MUSEUM = "museum"
    GALLERY = "gallery"
    HISTORIC_HOUSE = "historicHouse"
    OTHER = "other"


class Subject(StrEnum):
    ARCHAEOLOGY = "archaeology"
    ART = "art"
    BELIEF = "belief"
    BUILDINGS = "buildings"
    GENERAL = "general"
    HOUSES = "houses"
    INDUSTRY = "industry"
    LEISURE = "leisure"
    LOCAL_HISTORY = "localHistory"
    MARITIME = "maritime"
    MILITARY = "military"
    NATURE = "nature"
    PEOPLE = "people"
    RAILWAYS = "railways"
    RURAL_LIFE = "ruralLife"
    SCIENCE = "science"
    TRANSPORT = "transport"


class Admission(StrEnum):
    FREE = "free"
    PAID = "paid"
    UNKNOWN = "unknown"


class Availability(StrEnum):
    YES = "yes"
    NO = "no"
    UNKNOWN = "unknown"
