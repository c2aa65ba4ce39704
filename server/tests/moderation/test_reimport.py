"""Moderators' decisions survive the next run of the importer."""

import pytest
from sqlmodel import select

from portico.venues.models import Venue
from tests.support.datasets import (
    MUSEUM,
    MUSEUMS,
    build_element,
    format_museums,
    write_map_objects,
    write_museums,
)
from tests.support.factories import build_daily_hours
from tests.support.feed import build_event_body
from tests.support.moderation import apply_correction, merge_venues, post_visibility

DUPLICATE_MUSEUM = MUSEUM | {"museum_id": "mm.9", "Name_of_museum": "Mill", "Latitude": "53.99"}


def fetch_venue(session, name):
    return session.exec(select(Venue).filter_by(name=name)).first()


@pytest.fixture
def venue(run_import, session):
    run_import()
    return fetch_venue(session, "Brontë Museum of Keels")


def test_import_keeps_corrected_values(client, moderator_client, run_import, venue):
    rules = {"hours": build_daily_hours("09:15-17:00")}
    apply_correction(moderator_client, "hours", venue, openingRules=rules)
    apply_correction(moderator_client, "website", venue, website="https://corrected.example")

    assert run_import().exit_code == 0

    page = client.get(f"/venues/{venue.id}").json()
    assert (page["website"], page["nextOpening"]["open"]) == ("https://corrected.example", "09:15")


def test_import_keeps_a_closed_venue_hidden(client, moderator_client, run_import, venue):
    apply_correction(moderator_client, "closed", venue)

    assert run_import().exit_code == 0

    assert client.get(f"/venues/{venue.id}").status_code == 404


def test_import_keeps_a_restored_venue(client, moderator_client, run_import, tmp_path, venue):
    write_museums(tmp_path, Year_closed="2026:2026")
    run_import()
    post_visibility(moderator_client, "restore", "venue", venue)

    assert run_import().exit_code == 0

    assert client.get(f"/venues/{venue.id}").status_code == 200


@pytest.mark.parametrize("year_closed", ["9999:9999", "2026:2026"])
def test_import_does_not_undo_a_merge(
    client, moderator_client, session, run_import, tmp_path, venue, year_closed
):
    def import_with_duplicate(**overrides):
        text = format_museums([*MUSEUMS, DUPLICATE_MUSEUM | overrides])
        (tmp_path / "mapping_museums.csv").write_bytes(text.encode())
        assert run_import().exit_code == 0

    import_with_duplicate()
    merge_venues(moderator_client, fetch_venue(session, "Mill"), venue)

    import_with_duplicate(Year_closed=year_closed)

    page = client.get(f"/venues/{venue.id}").json()
    assert (page["name"], page["lat"]) == ("Brontë Museum of Keels", 53.961)
    assert fetch_venue(session, "Mill") is None


@pytest.fixture
def import_duplicate(run_import, tmp_path):
    """Return a function that imports an OpenStreetMap venue, Waxworks, with the given tags."""

    def import_with_tags(**tags):
        write_map_objects(tmp_path, build_element("Waxworks", 3000, **tags))
        assert run_import().exit_code == 0

    return import_with_tags


def test_import_updates_a_value_that_a_merge_copied(
    client, moderator_client, session, import_duplicate, venue
):
    import_duplicate(website="https://old.example")
    merge_venues(moderator_client, fetch_venue(session, "Waxworks"), venue)

    import_duplicate(website="https://new.example")

    assert client.get(f"/venues/{venue.id}").json()["website"] == "https://new.example/"


def test_import_updates_hours_that_a_merge_copied(
    client, moderator_client, session, import_duplicate, venue
):
    import_duplicate(opening_hours="Mo-Su 10:00-17:00")
    merge_venues(moderator_client, fetch_venue(session, "Waxworks"), venue)

    import_duplicate(opening_hours="Mo-Su 11:00-17:00")

    assert client.get(f"/venues/{venue.id}").json()["nextOpening"]["open"] == "11:00"


def test_value_entered_on_the_duplicate_outranks_imports(
    client, moderator_client, session, import_duplicate, venue
):
    import_duplicate()
    duplicate = fetch_venue(session, "Waxworks")
    moderator_client.patch(f"/venues/{duplicate.id}", json={"description": "Wax figures."})
    merge_venues(moderator_client, duplicate, venue)

    import_duplicate()

    assert client.get(f"/venues/{venue.id}").json()["description"] == "Wax figures."


def test_import_restores_a_museum_that_reopens(client, run_import, tmp_path, venue):
    write_museums(tmp_path, Year_closed="2026:2026")
    run_import()
    write_museums(tmp_path)

    run_import()

    assert client.get(f"/venues/{venue.id}").status_code == 200


def test_import_renames_the_default_organiser(moderator_client, run_import, tmp_path, venue):
    event = moderator_client.post(f"/venues/{venue.id}/events", json=build_event_body()).json()
    write_museums(tmp_path, Name_of_museum="Keel Hall")

    run_import()

    assert moderator_client.get(f"/events/{event['id']}").json()["organiser"]["name"] == "Keel Hall"
