from sqlmodel import Session, SQLModel, select

from dev.seed.demo_files import read_demo_records
from dev.settings import DEMO_DIRECTORY
from portico.core.geography import Nation
from portico.places.boundary import replace_boundary
from portico.places.models import BoundaryPart, ForeignCity, Place, Postcode
from portico.places.storage import (
    PlaceRecord,
    replace_foreign_cities,
    replace_places,
    replace_postcodes,
)


def is_table_empty(session: Session, model: type[SQLModel]) -> bool:
    return session.exec(select(model).limit(1)).first() is None


def read_demo_places() -> list[PlaceRecord]:
    return [
        PlaceRecord(
            id=index,
            name=record["name"],
            alternate_names=record["alternateNames"],
            county=record["county"],
            nation=Nation(record["nation"]),
            population=record["population"],
            lat=record["lat"],
            lng=record["lng"],
        )
        for index, record in enumerate(read_demo_records("places.json"))
    ]


def seed_gazetteer(session: Session) -> None:
    """Fill only the empty tables, so that imported rows are kept."""
    if is_table_empty(session, BoundaryPart):
        replace_boundary(session, (DEMO_DIRECTORY / "boundary.json").read_text())
    if is_table_empty(session, Place):
        replace_places(session, read_demo_places())
    if is_table_empty(session, ForeignCity):
        cities = read_demo_records("foreign-cities.json")
        replace_foreign_cities(session, [(city["name"], city["population"]) for city in cities])
    if is_table_empty(session, Postcode):
        postcodes = read_demo_records("postcodes.json")
        replace_postcodes(session, [(row["postcode"], row["lat"], row["lng"]) for row in postcodes])
