"""Maps the `Subject_Matter` hierarchy of Mapping Museums to subjects and venue types."""

from typing import NamedTuple

from portico.venues.enums import Subject, VenueType


class Classification(NamedTuple):
    subject: Subject
    noun_phrase: str
    type: VenueType = VenueType.MUSEUM


UNCLASSIFIED = Classification(Subject.GENERAL, "A museum")
CLASSIFICATIONS = {
    "archaeology": Classification(Subject.ARCHAEOLOGY, "An archaeology museum"),
    "archaeology-roman": Classification(Subject.ARCHAEOLOGY, "A museum of Roman archaeology"),
    "arts": Classification(Subject.ART, "An arts museum"),
    "arts-ceramics": Classification(Subject.ART, "A ceramics museum"),
    "arts-costume_and_textiles": Classification(Subject.ART, "A museum of costume and textiles"),
    "arts-design": Classification(Subject.ART, "A design museum"),
    "arts-fine_and_decorative_arts": Classification(
        Subject.ART, "A gallery of fine and decorative arts", VenueType.GALLERY
    ),
    "arts-literature": Classification(Subject.ART, "A museum of literature"),
    "arts-music": Classification(Subject.ART, "A music museum"),
    "belief_and_identity": Classification(Subject.BELIEF, "A museum of belief and identity"),
    "belief_and_identity-religious_buildings": Classification(
        Subject.BELIEF, "A historic religious building", VenueType.OTHER
    ),
    "buildings": Classification(Subject.BUILDINGS, "A heritage site", VenueType.OTHER),
    "buildings-houses": Classification(
        Subject.HOUSES, "A historic house", VenueType.HISTORIC_HOUSE
    ),
    "buildings-palace": Classification(Subject.HOUSES, "A palace", VenueType.HISTORIC_HOUSE),
    "buildings-penal": Classification(Subject.BUILDINGS, "A museum of penal history"),
    "buildings-school": Classification(Subject.BUILDINGS, "A school museum"),
    "communications": Classification(Subject.SCIENCE, "A communications museum"),
    "food_and_drink": Classification(Subject.INDUSTRY, "A food and drink museum"),
    "industry_and_manufacture": Classification(Subject.INDUSTRY, "An industrial museum"),
    "industry_and_manufacture-mining_and_quarrying": Classification(
        Subject.INDUSTRY, "A museum of mining and quarrying"
    ),
    "leisure_and_sport": Classification(Subject.LEISURE, "A museum of leisure and sport"),
    "leisure_and_sport-film_cinema_and_tv": Classification(
        Subject.LEISURE, "A museum of film and television"
    ),
    "leisure_and_sport-toys_and_models": Classification(Subject.LEISURE, "A toy and model museum"),
    "local_histories": Classification(Subject.LOCAL_HISTORY, "A local history museum"),
    "medicine_and_health": Classification(Subject.SCIENCE, "A museum of medicine and health"),
    "mixed": Classification(Subject.GENERAL, "A museum with varied collections"),
    "natural_world": Classification(Subject.NATURE, "A museum of the natural world"),
    "personality": Classification(Subject.PEOPLE, "A biographical museum"),
    "personality-literary": Classification(Subject.PEOPLE, "A literary museum"),
    "rural_industry": Classification(Subject.RURAL_LIFE, "A museum of rural life and industry"),
    "rural_industry-watermills": Classification(Subject.RURAL_LIFE, "A watermill", VenueType.OTHER),
    "rural_industry-windmills": Classification(Subject.RURAL_LIFE, "A windmill", VenueType.OTHER),
    "science_and_technology": Classification(Subject.SCIENCE, "A science and technology museum"),
    "sea_and_seafaring": Classification(Subject.MARITIME, "A maritime museum"),
    "services": Classification(Subject.GENERAL, "A museum of public services"),
    "services-fire": Classification(Subject.GENERAL, "A fire service museum"),
    "services-police": Classification(Subject.GENERAL, "A police museum"),
    "services-rnli": Classification(Subject.MARITIME, "A lifeboat museum"),
    "transport": Classification(Subject.TRANSPORT, "A transport museum"),
    "transport-aviation": Classification(Subject.TRANSPORT, "An aviation museum"),
    "transport-cars_and_motorbikes": Classification(Subject.TRANSPORT, "A motor museum"),
    "transport-trains_and_railways": Classification(Subject.RAILWAYS, "A railway museum"),
    "utilities": Classification(Subject.INDUSTRY, "A museum of public utilities"),
    "war_and_conflict": Classification(Subject.MILITARY, "A museum of war and conflict"),
    "war_and_conflict-airforce": Classification(Subject.MILITARY, "A military aviation museum"),
    "war_and_conflict-castles_and_forts": Classification(
        Subject.BUILDINGS, "A historic fortification", VenueType.OTHER
    ),
    "war_and_conflict-navy": Classification(Subject.MILITARY, "A naval museum"),
    "war_and_conflict-regiment": Classification(Subject.MILITARY, "A regimental museum"),
}


def classify_subject_matter(subject_matter: str) -> Classification:
    """Return the entry for the most specific listed level of `subject_matter`."""
    path = subject_matter.lower()
    while path and path not in CLASSIFICATIONS:
        path, _, _ = path.rpartition("-")
    return CLASSIFICATIONS.get(path, UNCLASSIFIED)
