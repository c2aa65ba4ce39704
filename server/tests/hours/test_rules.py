import pytest
from pydantic import ValidationError

from portico.hours.rules import OpeningRules
from tests.support.factories import build_daily_hours


@pytest.mark.parametrize(
    ("rules", "expected_message"),
    [
        ({"hours": build_daily_hours("22:00-02:00")}, "Closing time must be after opening time"),
        ({"hours": [{"weekday": 0, "open": "10:00"}]}, "Enter an opening time and a closing time"),
        ({"hours": build_daily_hours("10:00-14:00", "13:00-17:00")}, "must not overlap"),
        ({"seasons": [{"start": "01-01", "end": "02-30", "hours": []}]}, "a day that exists"),
        (
            {
                "seasons": [
                    {"start": "easter", "end": "10-31", "hours": []},
                    {"start": "11-01", "end": "03-31", "hours": []},
                ]
            },
            "Seasons must not overlap",
        ),
        (
            {"exceptions": [{"date": "2027-08-02", "endDate": "2027-08-01", "closed": True}]},
            "must not be before the start date",
        ),
        ({"exceptions": [{"date": "2027-08-02", "closed": True}] * 2}, "only once"),
    ],
)
def test_invalid_rules_are_refused(rules, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        OpeningRules.model_validate({"hours": []} | rules)


def test_invalid_season_start_is_reported_at_its_field():
    season = {"start": "02-30", "end": "10-31", "hours": []}

    with pytest.raises(ValidationError) as raised:
        OpeningRules(hours=[], seasons=[season])

    assert [error["loc"] for error in raised.value.errors()] == [("seasons", 0, "start")]
