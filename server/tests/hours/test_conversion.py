from datetime import date

import pytest
from hypothesis import assume, given, settings
from hypothesis import strategies as st

from portico.core.geography import Nation
from portico.hours.conversion import convert_expression_to_rules
from portico.hours.expressions import resolve_opening_expression
from portico.hours.resolution import resolve_opening_rules
from portico.hours.rules import DayHours
from portico.hours.service import list_resolved_dates

DATES = list_resolved_dates(date(2027, 1, 13))


def convert_expression(expression):
    return convert_expression_to_rules(expression, Nation.ENGLAND, DATES)


@pytest.mark.parametrize(
    ("expression", "expected"),
    [
        ("Mo-Fr 10:00-17:00", []),
        ("Apr-Oct Sa 10:00-17:00", [("11-01", "03-31")]),
        ("Mar-Nov 10:00-17:00", [("12-01", "02-29")]),
        ("May 15-Sep 10 Su 14:00-17:00", [("05-15", "09-10")]),
        ("10:00-17:00; Dec 24-26 off", [("12-24", "12-26")]),
        ("easter-Oct 31 10:00-17:00", [("easter", "10-31")]),
        ("Sa[1] 10:00-17:00", []),
    ],
)
def test_yearly_period_becomes_a_season(expression, expected):
    assert [(item.start, item.end) for item in convert_expression(expression).seasons] == expected


def test_closure_in_one_year_becomes_one_exception():
    [exception] = convert_expression("Tu-Su 10:00-17:00; 2027 Jun 01-2027 Aug 31 off").exceptions

    assert (exception.date, exception.end_date) == (date(2027, 6, 1), date(2027, 8, 31))


def test_holiday_rule_becomes_the_bank_holiday_hours():
    rules = convert_expression("Su 10:00-17:00; PH 11:00-15:00")

    assert rules.bank_holidays == DayHours(closed=False, open="11:00", close="15:00")


@pytest.mark.parametrize(
    "expression",
    ["Apr-Oct Su,PH 11:00-15:00", "Tu-Su 10:00-17:00; PH 11:00-15:00; Dec 23-Jan 01 off"],
)
def test_holiday_rule_with_a_yearly_closure_needs_no_exceptions(expression):
    rules = convert_expression(expression)

    assert (rules.bank_holidays.open, rules.exceptions) == ("11:00", [])


def test_season_without_a_bank_holiday_gives_no_bank_holiday_hours():
    assert convert_expression("Jun-Jul Su,PH 11:00-15:00").bank_holidays is None


def test_split_day_that_needs_an_exception_gives_no_rules():
    assert convert_expression("Sa[1] 10:00-12:00,14:00-16:00") is None


RULES = st.tuples(
    st.sampled_from(["", "Nov-Mar", "Dec 25", "Feb 29", "easter-Oct 31", "Jul 15-Aug 20"]),
    st.sampled_from(["", "Mo-Fr", "Su,PH", "Sa[-1]"]),
    st.sampled_from(["10:00-17:00", "11:00-24:00", "off"]),
).map(lambda parts: " ".join(filter(None, parts)))


@settings(max_examples=30)
@given(st.lists(RULES, min_size=1, max_size=3).map("; ".join))
def test_rules_resolve_to_the_intervals_of_their_expression(expression):
    expected = resolve_opening_expression(expression, Nation.ENGLAND, DATES)
    assume(expected)

    rules = convert_expression(expression)

    assert resolve_opening_rules(rules, Nation.ENGLAND, DATES).intervals == expected.intervals
