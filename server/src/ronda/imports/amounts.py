"""Reads numbers and lengths. Text with more than one reading is refused."""

import re
import unicodedata
from fractions import Fraction
from typing import NamedTuple

from ronda.forms.definition import LengthUnit
from ronda.forms.quantities import NANOMETERS_PER_UNIT

# A double holds any decimal of up to 15 digits exactly.
MAX_DIGIT_COUNT = 15
MAX_NANOMETERS = 2**53 - 1
MAX_LENGTH_TEXT_LENGTH = 60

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
_AMBIGUOUS_COMMA = re.compile(r"-?[1-9]\d{0,2},\d{3}")
_AMBIGUOUS_POINT = re.compile(r"-?[1-9]\d{0,2}\.\d{3}")
_POINT_DECIMAL = re.compile(r"-?((0|[1-9]\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d+)?|\.\d+)")
_COMMA_DECIMAL = re.compile(r"-?(0|[1-9]\d*|[1-9]\d{0,2}(\.\d{3})+),\d+")


class Length(NamedTuple):
    nanometers: int
    unit: LengthUnit


def has_decimal_comma(text: str) -> bool:
    return bool(_COMMA_DECIMAL.fullmatch(text))


def parse_number(text: str, *, may_group_with_point: bool = False) -> float | None:
    """Return None for text, for a code such as `00123`, and for the ambiguous `1,250`."""
    if (
        sum(map(str.isdigit, text)) > MAX_DIGIT_COUNT
        or _AMBIGUOUS_COMMA.fullmatch(text)
        or (may_group_with_point and _AMBIGUOUS_POINT.fullmatch(text))
    ):
        return None
    if _POINT_DECIMAL.fullmatch(text):
        return float(text.replace(",", ""))
    if has_decimal_comma(text):
        return float(text.replace(".", "").replace(",", "."))
    return None


def find_length_unit(text: str) -> LengthUnit | None:
    name = text.lower().removesuffix(".")
    units = (unit for unit, pattern in _UNIT_PATTERNS.items() if re.fullmatch(pattern, name))
    return next(units, None)


def parse_length(text: str, default_unit: LengthUnit | None) -> Length | None:
    """Read `12' 6 3/8"`, `35 1/4 in` or `3,2 m`. A bare number needs `default_unit`."""
    if len(text) > MAX_LENGTH_TEXT_LENGTH:
        return None
    text = _normalize_marks(text)
    if match := _FEET_AND_INCHES.fullmatch(text):
        feet, inches = _convert_amount(match[1], "ft"), _convert_amount(match[2], "in")
        if feet is None or inches is None or inches >= NANOMETERS_PER_UNIT["ft"]:
            return None
        return Length(feet + inches, "ft")
    if match := _AMOUNT_AND_UNIT.fullmatch(text):
        unit = find_length_unit(match[2]) if match[2] else default_unit
        if unit and (nanometers := _convert_amount(match[1], unit)) is not None:
            return Length(nanometers, unit)
    return None


def _normalize_marks(text: str) -> str:
    # Before NFKC, which would join a whole number to its fraction and split a double prime.
    text = re.sub("[\u00bc-\u00be\u2150-\u215e]", r" \g<0>", text)
    text = re.sub("[\u2018\u2019\u2032\u00b4`]", "'", text)
    text = re.sub("[\u201c\u201d\u2033]|''", '"', text)
    return " ".join(unicodedata.normalize("NFKC", text).replace("\u2044", "/").lower().split())


def _convert_amount(text: str, unit: LengthUnit) -> int | None:
    amount: Fraction | float | None
    if match := _FRACTION.fullmatch(text):
        fraction = Fraction(int(match[2]), int(match[3]))
        # `351/4` lacks a space, and `2/8` is a door's size in feet and inches.
        is_tape_fraction = fraction < 1 and fraction.denominator == int(match[3])
        amount = int(match[1] or 0) + fraction if is_tape_fraction else None
    else:
        amount = parse_number(text, may_group_with_point=unit in ("cm", "mm"))
    if amount is None:
        return None
    nanometers = round(amount * NANOMETERS_PER_UNIT[unit])
    return nanometers if nanometers <= MAX_NANOMETERS else None
