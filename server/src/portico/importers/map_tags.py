"""Interprets OpenStreetMap tags."""

import re
from datetime import UTC, date, datetime, time

from portico.core.clock import get_uk_today
from portico.importers.museum_subjects import UNCLASSIFIED, Classification, classify_subject_matter
from portico.importers.open_street_map import Tags
from portico.importers.venue_record import ImportedHours, VisitorDetails
from portico.importers.websites import get_host, normalize_website
from portico.venues.enums import Admission, Availability, Subject, VenueType

ADMISSIONS = {"no": Admission.FREE, "donation": Admission.FREE, "yes": Admission.PAID}
AVAILABILITIES = {"yes": Availability.YES, "designated": Availability.YES, "no": Availability.NO}
GALLERY = Classification(Subject.ART, "An art gallery", VenueType.GALLERY)
SUBJECT_MATTER_PATTERNS = {
    "transport-trains_and_railways": "railway",
    "transport-aviation": "aviation|aircraft|airfield",
    "transport": "transport|bus|motor|tramway",
    "sea_and_seafaring": "maritime|lifeboat",
    "war_and_conflict": "military|regiment|regimental|war",
    "science_and_technology": "science|technology|computer",
    "natural_world": "nature|natural history",
    "archaeology": "archaeological|archaeology",
    "arts": "art",
    "local_histories": "local",
}
PUBLIC_TAGS = {
    *(("amenity", "arts_centre"), ("fee", "donation"), ("fee", "yes")),
    *(("operator:type", value) for value in ("charitable", "government", "public", "university")),
}
PUBLIC_NAME_PATTERN = re.compile(
    r"\b(centre|collections?|college|community|council|exhibition|foundation|library|museum"
    r"|national|trust|university)\b",
    re.I,
)
NON_COMMERCIAL_DOMAINS = (".ac.uk", ".gov.uk", ".org", ".org.uk")


def get_website(tags: Tags) -> str | None:
    urls = (tags[key] for key in ("website", "contact:website") if key in tags)
    return next(filter(None, map(normalize_website, urls)), None)


def get_availability(tags: Tags, key: str) -> Availability:
    return AVAILABILITIES.get(tags.get(key, ""), Availability.UNKNOWN)


def build_visitor_details(tags: Tags) -> VisitorDetails:
    return VisitorDetails(
        website=get_website(tags),
        admission=ADMISSIONS.get(tags.get("fee", ""), Admission.UNKNOWN),
        step_free=get_availability(tags, "wheelchair"),
        accessible_toilet=get_availability(tags, "toilets:wheelchair"),
        hearing_loop=get_availability(tags, "hearing_loop"),
    )


def parse_check_time(text: str) -> datetime | None:
    try:
        check_date = date.fromisoformat(text)
    except ValueError:
        return None
    return datetime.combine(check_date, time.min, UTC) if check_date <= get_uk_today() else None


def get_hours(tags: Tags) -> ImportedHours | None:
    if not tags.get("opening_hours"):
        return None
    check_date = tags.get("check_date:opening_hours") or tags.get("check_date", "")
    return ImportedHours(tags["opening_hours"], parse_check_time(check_date))


def format_address(tags: Tags) -> str:
    street = tags.get("addr:street")
    return f"{tags.get('addr:housenumber', '')} {street}".strip() if street else ""


def classify_tags(tags: Tags) -> Classification:
    if tags.get("tourism") == "gallery":
        return GALLERY
    text = f"{tags.get('museum', '')} {tags.get('name', '')}"
    for subject_matter, pattern in SUBJECT_MATTER_PATTERNS.items():
        if re.search(rf"\b({pattern})\b", text, re.I):
            return classify_subject_matter(subject_matter)
    return UNCLASSIFIED


def is_public_gallery(tags: Tags) -> bool:
    """Free entry and a Wikipedia article are no evidence, because dealers have both."""
    names = f"{tags.get('name', '')} {tags.get('operator', '')}"
    return bool(
        PUBLIC_TAGS & tags.items()
        or "museum" in tags
        or PUBLIC_NAME_PATTERN.search(names)
        or get_host(get_website(tags)).endswith(NON_COMMERCIAL_DOMAINS)
    )
