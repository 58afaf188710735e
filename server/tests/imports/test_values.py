from zoneinfo import ZoneInfo

import pytest

from ronda.imports.amounts import parse_length, parse_number
from ronda.imports.dates import parse_visit_time

INCH = 25_400_000


def parse_time(text, date_order=None):
    time_zone = ZoneInfo("America/Chicago")
    return parse_visit_time(text, time_zone=time_zone, date_order=date_order).instant.isoformat()


@pytest.mark.parametrize(
    "text",
    [
        "2026-03-13",
        "2026/3/13",
        "20260313",
        "2026-03-13 00:00:00",
        "3/13/2026",
        "13.03.2026",
        "3/13/26",
        "13-Mar-26",
        "Friday, March 13th, 2026",
        "13 de marzo de 2026",
    ],
)
def test_a_date_becomes_noon_in_the_company_time_zone(text):
    assert parse_time(text) == "2026-03-13T12:00:00-05:00"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("2026-03-02T14:30:00", "2026-03-02T14:30:00-06:00"),
        ("March 2, 2026 2:30 p. m.", "2026-03-02T14:30:00-06:00"),
        ("2026-03-02 9am", "2026-03-02T09:00:00-06:00"),
        ("2026-03-02 12:05 AM", "2026-03-02T00:05:00-06:00"),
        ("2026-03-02T14:30:00Z", "2026-03-02T14:30:00+00:00"),
    ],
)
def test_a_time_of_day_is_kept(text, expected):
    assert parse_time(text) == expected


@pytest.mark.parametrize(("date_order", "expected"), [("mdy", "2026-03-02"), ("dmy", "2026-02-03")])
def test_date_order_resolves_an_ambiguous_date(date_order, expected):
    assert parse_time("03/02/2026", date_order).startswith(expected)


@pytest.mark.parametrize(
    "text", ["2026-02-30", "46083", "March 2026", "3/2", "Total", "2026-03-02 25:00"]
)
def test_text_that_is_no_date_is_refused(text):
    with pytest.raises(ValueError, match=text):
        parse_time(text)


@pytest.mark.parametrize(
    ("text", "default_unit", "inches"),
    [
        ("12' 6 3/8\"", None, 150.375),
        ("12\u2019-6\u215c\u201d", None, 150.375),
        ("12 ft 6 in", None, 150),
        ("12 pies", "in", 144),
        ("35-1/4", "in", 35.25),
        ("12.5", "ft", 150),
        ("2,54 m", None, 100),
    ],
)
def test_a_length_is_read_exactly(text, default_unit, inches):
    assert parse_length(text, default_unit).nanometers == inches * INCH


@pytest.mark.parametrize(
    "text", ["3/0", "2/8", "351/4", "12-6", "12' 14\"", "1,250 mm", "12x14", "-3", "5 lb"]
)
def test_an_unclear_length_is_refused(text):
    assert parse_length(text, "ft") is None


@pytest.mark.parametrize(
    ("text", "expected"),
    [("4,5", 4.5), ("-4.5", -4.5), ("1,250.5", 1250.5), ("0", 0), ("1,250", None), ("00123", None)],
)
def test_a_number_is_read_only_if_it_is_clear(text, expected):
    assert parse_number(text) == expected
