import pytest

from tests.support.factories import build_daily_hours, create_venue, import_hours

DAILY_RULES = {"hours": build_daily_hours("09:00-17:00")}


def test_signed_out_caller_reads_the_stored_seasons(client, session):
    season = {"name": "Winter", "start": "11-01", "end": "03-31", "hours": []}
    rules = {"hours": build_daily_hours("10:00-17:00"), "seasons": [season]}
    venue = create_venue(session, rules=rules)

    response = client.get(f"/venues/{venue.id}/hours")

    assert response.json()["openingRules"]["seasons"] == [season]


def test_imported_week_ignores_a_bank_holiday(client, session, clock, venue):
    clock.move_to("2027-03-27T10:00:00Z")
    import_hours(session, venue, "Mo 10:00-17:00; PH 11:00-15:00")

    week = client.get(f"/venues/{venue.id}/hours").json()["importedRules"]["hours"]

    assert week == [{"weekday": 0, "closedAllDay": False, "open": "10:00", "close": "17:00"}]


@pytest.mark.parametrize(
    "expression",
    [
        pytest.param('"by appointment"', id="unknown"),
        pytest.param(
            "Mo-Su 09:00-09:30,10:00-10:30,11:00-11:30,12:00-12:30,13:00-13:30", id="35 intervals"
        ),
    ],
)
def test_expression_that_rules_cannot_hold_gives_no_rules(client, session, venue, expression):
    import_hours(session, venue, expression)

    response = client.get(f"/venues/{venue.id}/hours")

    assert response.json() == {"openingRules": None, "importedRules": None}


def test_hours_of_a_hidden_venue_are_not_found(client, session):
    venue = create_venue(session, status="hidden")

    assert client.get(f"/venues/{venue.id}/hours").status_code == 404


@pytest.mark.parametrize("role", ["owner", "moderator"])
def test_hours_record_their_source(request, venue_path, role):
    client = request.getfixturevalue(f"{role}_client")

    client.put(f"{venue_path}/hours", json=DAILY_RULES)

    assert client.get(venue_path).json()["hoursDetails"]["source"] == role


def test_hours_are_marked_edited(owner_client, session, venue, venue_path):
    owner_client.put(f"{venue_path}/hours", json=DAILY_RULES)

    session.refresh(venue)
    assert venue.edited_fields == ["hours"]


def test_stale_hours_form_is_a_version_conflict(owner_client, venue_path):
    owner_client.put(f"{venue_path}/hours", json=DAILY_RULES)

    response = owner_client.put(f"{venue_path}/hours", json={"hours": [], "expectedVersion": 1})

    assert (response.status_code, response.json()["code"]) == (409, "version_conflict")
