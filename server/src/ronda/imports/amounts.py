"""Reads numbers and lengths. Text with more than one reading is refused."""

import re
import unicodedata
from collections.abc import Iterable
from fractions import Fraction
from typing import Literal, NamedTuple

from ronda.forms.definition import LengthUnit
from ronda.forms.quantities import NANOMETERS_PER_UNIT

DecimalSeparator = Literal[".", ","]

# A double holds any decimal of up to 15 digits exactly.
MAX_DIGIT_COUNT = 15
MAX_NANOMETERS = 2**53 - 1
MAX_TEXT_LENGTH = 60

_UNIT_PATTERNS: dict[LengthUnit, str] = {
    "ft": r"'|ft|feet|foot|pies?",
    "in": r'"|in|inch|inches|pulg|pulgadas?',
    "m": r"m|meters?|metres?|metros?",
    "cm": r"cm",
    "mm": r"mm",
}
_FEET_AND_INCHES = re.compile(
    rf"(\d+) ?(?:{_UNIT_PATTERNS['ft']})\.?[ ,-]*(\d[\d.,/ -]*?) ?(?:{_UNIT_PATTERNS['in']})?\.?"
)
_AMOUNT_AND_UNIT = re.compile(r"""([\d.][\d.,/ -]*?) ?(['"]|[a-z]+\.?)?""")
_FRACTION = re.compile(r"(?:(\d+)[ -])?(\d+)/(2|4|8|16|32|64)")
_POINT_DECIMAL = re.compile(r"-?((0|[1-9]\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d+)?|\.\d+)")
_COMMA_DECIMAL = re.compile(r"-?(0|[1-9]\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d+)?")


class Length(NamedTuple):
    nanometers: int
    unit: LengthUnit


def _list_readings(text: str) -> dict[DecimalSeparator, float]:
    readings: dict[DecimalSeparator, float] = {}
    if sum(map(str.isdigit, text)) <= MAX_DIGIT_COUNT:
        if _POINT_DECIMAL.fullmatch(text):
            readings["."] = float(text.replace(",", ""))
        if _COMMA_DECIMAL.fullmatch(text):
            readings[","] = float(text.replace(".", "").replace(",", "."))
    return readings


def find_decimal_separators(texts: Iterable[str]) -> frozenset[DecimalSeparator]:
    """Return the separators that the unambiguous numbers within `texts` use."""
    numbers = (
        number for text in texts for number in re.findall(r"[\d.,]*\d", text[:MAX_TEXT_LENGTH])
    )
    return frozenset(next(iter(each)) for each in map(_list_readings, numbers) if len(each) == 1)


def parse_number(text: str, separators: frozenset[DecimalSeparator] = frozenset()) -> float | None:
    """Return None for text, for a code such as `00123`, and for an ambiguous number.

    `separators`, from the other answers, settles `1,250`. Without it, a point is decimal.
    """
    readings = _list_readings(text)
    values = set(readings.values())
    if len(values) > 1 and separators:
        values = {readings[separator] for separator in separators}
    elif len(values) > 1 and "." in text:
        values = {readings["."]}
    return values.pop() if len(values) == 1 else None


def find_length_unit(text: str) -> LengthUnit | None:
    name = text.lower().removesuffix(".")
    units = (unit for unit, pattern in _UNIT_PATTERNS.items() if re.fullmatch(pattern, name))
    return next(units, None)


def parse_length(
    text: str,
    default_unit: LengthUnit | None,
    separators: frozenset[DecimalSeparator] = frozenset(),
) -> Length | None:
    """Read `12' 6 3/8"`, `35 1/4 in` or `3,2 m`. A bare number needs `default_unit`."""
    if len(text) > MAX_TEXT_LENGTH:
        return None
    text = _normalize_marks(text)
    if match := _FEET_AND_INCHES.fullmatch(text):
        feet = _convert_amount(match[1], "ft", separators)
        inches = _convert_amount(match[2], "in", separators)
        if feet is None or inches is None or inches >= NANOMETERS_PER_UNIT["ft"]:
            return None
        return Length(feet + inches, "ft")
    if match := _AMOUNT_AND_UNIT.fullmatch(text):
        unit = find_length_unit(match[2]) if match[2] else default_unit
        if unit and (nanometers := _convert_amount(match[1], unit, separators)) is not None:
            return Length(nanometers, unit)
    return None


def _normalize_marks(text: str) -> str:
    # Before NFKC, which would join a whole number to its fraction and split a double prime.
    text = re.sub("[\u00bc-\u00be\u2150-\u215e]", r" \g<0>", text)
    text = re.sub("[\u2018\u2019\u2032\u00b4`]", "'", text)
    text = re.sub("[\u201c\u201d\u2033]|''", '"', text)
    return " ".join(unicodedata.normalize("NFKC", text).replace("\u2044", "/").lower().split())


def _convert_amount(
    text: str, unit: LengthUnit, separators: frozenset[DecimalSeparator]
) -> int | None:
    amount: Fraction | float | None
    if match := _FRACTION.fullmatch(text):
        fraction = Fraction(int(match[2]), int(match[3]))
        # `351/4` lacks a space, and `2/8` is a door's size in feet and inches.
        is_tape_fraction = fraction < 1 and fraction.denominator == int(match[3])
        amount = int(match[1] or 0) + fraction if is_tape_fraction else None
    else:
        amount = parse_number(re.sub(r"^0(?=\d)", "", text), separators)
    if amount is None:
        return None
    nanometers = round(amount * NANOMETERS_PER_UNIT[unit])
    return nanometers if nanometers <= MAX_NANOMETERS else None
