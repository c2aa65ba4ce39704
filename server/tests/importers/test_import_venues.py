from datetime import timedelta

import pytest
from sqlmodel import select

from portico.venues.models import Venue
from tests.support.datasets import write_museums
from tests.support.factories import create_owner, insert_row


def fetch_venue(session):
    session.expire_all()
    return session.exec(select(Venue)).one()


def test_import_stores_only_the_open_uk_museum(run_import, session):
    expected = {
        "name": "Brontë Museum of Keels",
        "description": "A maritime museum near York, run by a university. It opened in 1984.",
        "type": "museum",
        "subject": "maritime",
        "prominence": 1,
        "address": "1 Quay Street",
        "town": "York",
        "postcode": "YO1 7HH",
        "nation": "england",
    }

    run_import()

    assert fetch_venue(session).model_dump(include=set(expected)) == expected


def test_summary_counts_rows_and_skip_reasons(run_import):
    assert "Venues 1 0 0 0 1 closed 1 outside the UK" in " ".join(run_import().stdout.split())


def test_description_omits_unknown_facts(run_import, dataset_directory, session):
    write_museums(dataset_directory, Governance="Unknown", Year_opened="1960:1984")

    run_import()

    assert fetch_venue(session).description == "A maritime museum near York."


def test_missing_town_comes_from_the_gazetteer(run_import, dataset_directory, session):
    write_museums(dataset_directory, **{"Village,_Town_or_City": ""})

    run_import()

    assert fetch_venue(session).town == "York"


def test_second_import_changes_no_venue(run_import, session, clock):
    run_import()
    expected = fetch_venue(session).model_dump()
    clock.shift(timedelta(days=1))

    run_import()

    assert fetch_venue(session).model_dump() == expected


def test_second_import_counts_postcodes_as_unchanged(run_import):
    run_import()

    assert "Postcodes 0 0 2 0" in " ".join(run_import().stdout.split())


def test_import_updates_only_unedited_fields(run_import, dataset_directory, session):
    run_import()
    venue = fetch_venue(session)
    insert_row(session, venue.sqlmodel_update({"name": "Keel House", "edited_fields": ["name"]}))
    write_museums(dataset_directory, Name_of_museum="Renamed", Address_line_1="2 Dock Road")

    run_import()

    venue = fetch_venue(session)
    assert (venue.name, venue.address, venue.version) == ("Keel House", "2 Dock Road", 2)


def test_venue_absent_from_the_file_is_kept(run_import, dataset_directory, session):
    run_import()
    write_museums(dataset_directory, museum_id="mm.4", Name_of_museum="Mill")

    run_import()

    assert set(session.exec(select(Venue.name))) == {"Brontë Museum of Keels", "Mill"}


@pytest.mark.parametrize(("has_owner", "expected"), [(False, "hidden"), (True, "active")])
def test_closed_museum_is_hidden_unless_owned(
    run_import, dataset_directory, session, has_owner, expected
):
    run_import()
    if has_owner:
        create_owner(session, fetch_venue(session))
    write_museums(dataset_directory, Year_closed="2026:2026")

    run_import()

    assert fetch_venue(session).status == expected
