"""Reads the date of a past visit."""

import re
from contextlib import suppress
from datetime import date, datetime, time
from functools import lru_cache
from time import strptime
from typing import Literal, NamedTuple
from zoneinfo import ZoneInfo

from babel.dates import get_day_names, get_month_names

from ronda.tables.text import normalize_column_name

DateOrder = Literal["mdy", "dmy"]

# A date without a time stays on its day even if the company later changes its time zone.
_DEFAULT_TIME = time(12)
_TIME = re.compile(
    r"(?:T|,? +(?:at +)?)(?P<hour>\d{1,2})(?P<rest>:\d\d(?::\d\d(?:\.\d+)?)?|(?= ?[ap]))\s*"
    r"(?:(?P<period>[ap])\.? ?m\.?)? *(?P<offset>Z|UTC|[+-]\d\d(?::?\d\d)?)?$",
    re.IGNORECASE,
)
_MONTH_NUMBERS = {"sept": 9, "sep": 9} | {
    normalize_column_name(name): number
    for language in ("en", "es")
    for names in (get_month_names(locale=language), get_month_names("abbreviated", locale=language))
    for number, name in names.items()
}
_IGNORED_WORDS = {"de", "del", "of", "st", "nd", "rd", "th"} | {
    normalize_column_name(name)
    for names in (
        get_day_names(locale="en"),
        get_day_names("abbreviated", locale="en"),
        get_day_names(locale="es"),
    )
    for name in names.values()
}


class VisitTime(NamedTuple):
    instant: datetime
    is_date_only: bool


@lru_cache(maxsize=4096)
def parse_visit_time(text: str, *, time_zone: ZoneInfo, date_order: DateOrder | None) -> VisitTime:
    """Return the instant that `text` names. Raise `ValueError` unless it has one reading."""
    time_match = _TIME.search(text)
    dates = _list_dates(text[: time_match.start()] if time_match else text, date_order)
    if not dates:
        raise ValueError(f"{text!r} is not a date. Write it as YYYY-MM-DD.")
    if len(dates) > 1:
        readings = " or ".join(sorted(map(str, dates)))
        raise ValueError(f"{text!r} is ambiguous: {readings}. Pass --date-order mdy or dmy.")
    try:
        time_of_day = _parse_time(time_match) if time_match else time.min
    except ValueError as error:
        raise ValueError(f"{text!r} has an invalid time: {error}.") from error
    # Spreadsheets and databases write a plain date with the time 00:00.
    if time_of_day.replace(tzinfo=None) == time.min:
        return VisitTime(datetime.combine(dates.pop(), _DEFAULT_TIME, time_zone), is_date_only=True)
    instant = datetime.combine(dates.pop(), time_of_day, time_of_day.tzinfo or time_zone)
    return VisitTime(instant, is_date_only=False)


def _parse_time(match: re.Match[str]) -> time:
    hour = int(match["hour"])
    if match["period"]:
        hour = hour % 12 + (12 if match["period"].lower() == "p" else 0)
    offset = (match["offset"] or "").upper().replace("UTC", "Z")
    return time.fromisoformat(f"{hour:02}{match['rest']}{offset}")


def _list_dates(text: str, date_order: DateOrder | None) -> set[date]:
    words = re.findall(r"\d+|[^\d ]+", normalize_column_name(text.lower()))
    words = [word for word in words if word not in _IGNORED_WORDS]
    # One letter a word: a month's name, a four-digit year, or any other number.
    shape = "".join(
        "M" if word in _MONTH_NUMBERS else "Y" if re.fullmatch(r"\d{4}", word) else "n"
        for word in words
    )
    year = "%Y" if "Y" in shape else "%y"
    month_first, day_first = f"%m %d {year}", f"%d %m {year}"
    if shape in ("Ynn", "YMn"):
        patterns = ["%Y %m %d"]
    elif shape in ("MnY", "Mnn"):
        patterns = [month_first]
    elif shape in ("nMY", "nMn"):
        patterns = [day_first]
    elif shape in ("nnY", "nnn"):
        patterns = {"mdy": [month_first], "dmy": [day_first], None: [month_first, day_first]}[
            date_order
        ]
    else:
        patterns = ["%Y%m%d"] if re.fullmatch(r"(19|20)\d{6}", text) else []

    numbers = " ".join(str(_MONTH_NUMBERS.get(word, word)) for word in words)
    dates = set()
    for pattern in patterns:
        with suppress(ValueError):
            dates.add(date(*strptime(numbers, pattern)[:3]))
    return dates
