from datetime import date, timedelta
from itertools import pairwise

import pytest
from hypothesis import given
from hypothesis import strategies as st

from portico.core.geography import Nation
from portico.hours.expressions import resolve_opening_expression

EASTER_MONDAY = date(2027, 3, 29)


def resolve_expression(expression, nation=Nation.WALES):
    dates = [EASTER_MONDAY + timedelta(days=offset) for offset in range(380)]
    return resolve_opening_expression(expression, nation, dates)


@pytest.mark.parametrize(
    "expression",
    [
        *('"by appointment"', 'Tu 10:00-17:00; "ring first"', "Mo 10:00-17:00 unknown"),
        *("most afternoons", "", "closed", "2019 Mo-Fr 10:00-17:00", "Apr-Oct"),
        *("Sa 10:00+", "10:00-sunset", "SH 10:00-17:00; Su 10:00-12:00", "Mo 10:00-5:00"),
    ],
)
def test_uncertain_expression_is_unknown(expression):
    assert resolve_expression(expression) is None


@pytest.mark.parametrize(
    ("expression", "nation", "expected"),
    [
        ("10:00-17:00; PH off", Nation.WALES, (date(2027, 3, 30), "10:00", "17:00")),
        ("10:00-17:00; PH off", Nation.SCOTLAND, (EASTER_MONDAY, "10:00", "17:00")),
        ("Su 10:00-17:00; PH Mo 11:00-15:00", Nation.WALES, (EASTER_MONDAY, "11:00", "15:00")),
        ("PH Mo 11:00-15:00", Nation.SCOTLAND, (date(2027, 5, 3), "11:00", "15:00")),
        ("Jan-Dec: Mo, We 06:00-24:00", Nation.WALES, (EASTER_MONDAY, "06:00", "24:00")),
        ('Mo 10:00-12:00 open "side door"', Nation.WALES, (EASTER_MONDAY, "10:00", "12:00")),
        ("24/7", Nation.WALES, (EASTER_MONDAY, "00:00", "24:00")),
    ],
)
def test_first_interval(expression, nation, expected):
    assert resolve_expression(expression, nation).intervals[0] == expected


def test_interval_past_midnight_is_split():
    assert resolve_expression("Mo 20:00-02:00").intervals[:2] == [
        (EASTER_MONDAY, "20:00", "24:00"),
        (date(2027, 3, 30), "00:00", "02:00"),
    ]


@pytest.mark.parametrize(
    ("expression", "expected"),
    [
        ("Apr-Oct 10:00-17:00", True),
        ("Mar-Oct Su[1] 10:00-17:00", False),
        ("2027 Jun 01-2027 Aug 31 10:00-17:00", False),
    ],
)
def test_is_closed_for_season(expression, expected):
    assert resolve_expression(expression).is_closed_for_season is expected


RULES = st.tuples(
    st.sampled_from(["", "Nov-Mar", "Feb 29", "easter", "week 01-20"]),
    st.sampled_from(["", "Mo-Fr", "Su,PH", "PH", "Sa[-1]"]),
    st.sampled_from(["10:00-17:00", "22:00-02:00", "00:00-24:00", "00:00-01:00", "off"]),
).map(" ".join)


@given(st.lists(RULES, min_size=1, max_size=3).map("; ".join))
def test_intervals_are_ordered_and_disjoint(expression):
    resolved = resolve_expression(" ".join(expression.split()))
    intervals = resolved.intervals if resolved else []

    bounds = [(item.date, time) for item in intervals for time in (item.open, item.close)]

    assert all(earlier < later for earlier, later in pairwise(bounds))
