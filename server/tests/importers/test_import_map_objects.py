from datetime import UTC, datetime, timedelta

import pytest
from sqlmodel import select, update

from portico.hours.models import HoursSource, VenueHours
from portico.hours.rules import OpeningRules
from portico.hours.service import set_opening_rules
from portico.importers.models import VenueSource
from portico.venues.models import Venue
from tests.support.datasets import WIKIDATA_HEADER, build_element, write_map_objects
from tests.support.factories import create_venue

MUSEUM_NAME = "Brontë Museum of Keels"
HOURS = "Mo-Su 10:00-17:00"
WAXWORKS = build_element("Waxworks", 3000, opening_hours=HOURS)


@pytest.fixture
def import_elements(run_import, dataset_directory, session):
    """Return a function that imports Overpass elements, and returns the venues by name."""

    def import_and_fetch(*elements):
        write_map_objects(dataset_directory, *elements)
        assert run_import("--allow-shrink").exit_code == 0
        session.expunge_all()
        venues = session.exec(select(Venue)).all()
        assert len({venue.name for venue in venues}) == len(venues)
        return {venue.name: venue for venue in venues}

    return import_and_fetch


def merge_venues(session, duplicate, survivor):
    session.exec(update(VenueSource).filter_by(venue_id=duplicate.id).values(venue_id=survivor.id))
    session.delete(duplicate)
    session.commit()


def test_matched_object_gives_the_museum_its_hours(import_elements, client):
    venue = import_elements(build_element(MUSEUM_NAME, opening_hours=HOURS))[MUSEUM_NAME]

    summary = client.get(f"/venues/{venue.id}").json()

    assert summary["nextOpening"] == {"date": "2027-01-14", "open": "10:00", "close": "17:00"}


def test_conflicting_hours_of_two_objects_are_unknown(import_elements, client):
    entrance = build_element(MUSEUM_NAME, opening_hours=HOURS)
    building = build_element(MUSEUM_NAME, 10, opening_hours="Mo-Su 10:00-23:00") | {"id": 999}

    venue = import_elements(entrance, building)[MUSEUM_NAME]

    assert client.get(f"/venues/{venue.id}").json()["hasOpeningHours"] is False


def test_wikidata_fills_a_missing_website(import_elements, dataset_directory):
    row = f"{MUSEUM_NAME},53.961,-1.081,https://keels.example,\n"
    (dataset_directory / "wikidata_museums.csv").write_bytes(WIKIDATA_HEADER + row.encode())

    assert import_elements()[MUSEUM_NAME].website == "https://keels.example/"


@pytest.mark.parametrize(("tags", "expected"), [({}, True), ({"fee": "yes"}, False)])
def test_added_gallery_is_a_shop_without_a_sign_of_being_public(import_elements, tags, expected):
    venues = import_elements(build_element("Easel", 3000, tourism="gallery", **tags))

    assert venues["Easel"].is_shop is expected


def test_museum_matched_by_its_old_name_takes_the_present_one(import_elements):
    venues = import_elements(build_element("River Story", old_name=MUSEUM_NAME))

    assert list(venues) == ["River Story"]


@pytest.mark.parametrize("wikidata_name", ["River Story", MUSEUM_NAME])
def test_museum_matched_by_its_point_takes_the_name_that_wikidata_confirms(
    import_elements, dataset_directory, wikidata_name
):
    row = f"{wikidata_name},53.961,-1.081,,\n"
    (dataset_directory / "wikidata_museums.csv").write_bytes(WIKIDATA_HEADER + row.encode())

    venues = import_elements(build_element("River Story", wikidata="Q1"))

    assert list(venues) == [wikidata_name]


def test_summary_lists_conflicting_points(run_import, dataset_directory):
    write_map_objects(dataset_directory, build_element(MUSEUM_NAME, 3000))

    assert f"points are 3.0 km apart: {MUSEUM_NAME} (node/1)" in run_import().stdout


def test_redrawn_object_keeps_the_venue_id(import_elements):
    expected_id = import_elements(WAXWORKS)["Waxworks"].id
    import_elements()

    assert import_elements(WAXWORKS | {"id": 2})["Waxworks"].id == expected_id


def test_venue_keeps_its_id_when_a_match_is_undone(import_elements):
    expected_id = import_elements(WAXWORKS)["Waxworks"].id
    import_elements(build_element(MUSEUM_NAME))

    assert import_elements(WAXWORKS)["Waxworks"].id == expected_id


def test_museum_keeps_its_id_when_its_object_becomes_another_venue(import_elements):
    expected_id = import_elements(build_element(MUSEUM_NAME))[MUSEUM_NAME].id

    venues = import_elements(WAXWORKS)

    assert venues[MUSEUM_NAME].id == expected_id != venues["Waxworks"].id


@pytest.mark.parametrize(
    ("duplicate_name", "survivor_name"), [("Waxworks", MUSEUM_NAME), (MUSEUM_NAME, "Waxworks")]
)
def test_merge_survives_an_import(import_elements, session, duplicate_name, survivor_name):
    venues = import_elements(WAXWORKS)
    merge_venues(session, venues[duplicate_name], venues[survivor_name])

    venues = import_elements(WAXWORKS)

    assert list(venues) == [survivor_name]
    assert session.exec(select(VenueHours.expression)).all() == [HOURS]


def test_import_sets_only_the_missing_values_of_a_manually_added_venue(import_elements, session):
    create_venue(session, "The Waxworks", lat=WAXWORKS["lat"], description="Wax figures.")

    venue = import_elements(build_element("Waxworks", 3000, fee="yes"))["The Waxworks"]

    assert (venue.description, venue.admission) == ("Wax figures.", "paid")


def test_import_keeps_the_hours_of_an_owner(import_elements, session):
    venue_id = import_elements(WAXWORKS)["Waxworks"].id
    rules = OpeningRules(hours=[])
    set_opening_rules(session, venue_id=venue_id, rules=rules, source=HoursSource.OWNER)
    session.commit()

    import_elements(WAXWORKS)

    assert session.exec(select(VenueHours.source, VenueHours.expression)).one() == ("owner", None)


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"opening_hours": HOURS}, datetime(2027, 1, 13, 10, tzinfo=UTC)),
        ({"opening_hours": "Sa 10:00-12:00"}, datetime(2027, 1, 14, 10, tzinfo=UTC)),
        ({"opening_hours": HOURS, "check_date": "2026-05-01"}, datetime(2026, 5, 1, tzinfo=UTC)),
    ],
)
def test_hours_are_dated_by_their_check_or_change(import_elements, session, clock, tags, expected):
    import_elements(WAXWORKS)
    clock.shift(timedelta(days=1))

    import_elements(build_element("Waxworks", 3000, **tags))

    assert session.exec(select(VenueHours.updated_at)).one() == expected


def test_hours_by_appointment_are_unknown_with_a_note(import_elements, session):
    import_elements(build_element(MUSEUM_NAME, opening_hours='"by appointment"'))

    hours = session.exec(select(VenueHours)).one()

    assert (hours.is_known, hours.note) == (False, "by appointment")
