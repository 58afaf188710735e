"""The arithmetic of calculated fields.

A magnitude is a plain number, or a length, area or volume in powers of a nanometer.
"""

import math
from collections.abc import Sequence
from dataclasses import dataclass

from ronda.forms.definition import CalculatedField

_NOISE_DECIMAL_COUNT = 9


@dataclass(slots=True)
class Operand:
    magnitude: float | None
    has_dimension: bool
    is_constant: bool


def round_half_up(value: float, decimal_count: int) -> float:
    """Round `value` to `decimal_count` decimals, a half away from zero."""
    scale = 10.0**decimal_count
    rounded = math.floor(abs(value) * scale + 0.5) / scale
    return -rounded if value < 0 and rounded else rounded


def remove_float_noise(value: float) -> float:
    return round_half_up(value, _NOISE_DECIMAL_COUNT)


def calculate_magnitude(
    field: CalculatedField, operands: Sequence[Operand], unit_size: float
) -> float | None:
    """Apply the operator of `field`. A plain operand of a sum counts `unit_size` per unit."""
    operator = field.calculation.operator
    if all(operand.is_constant or operand.magnitude is None for operand in operands):
        return None
    factors = [operand.magnitude for operand in operands if operand.magnitude is not None]
    terms = [
        operand.magnitude * (1 if operand.has_dimension else unit_size)
        for operand in operands
        if operand.magnitude is not None
    ]
    if operator in ("sum", "repeatSum"):
        return sum(terms)
    if operator == "min":
        return min(terms)
    if operands[0].magnitude is None:
        return None
    if operator == "addPercent":
        return terms[0] + terms[0] * sum(factors[1:]) / 100
    # A difference with a bad-result rule compares readings, so a missing one is not zero.
    allows_blank = operator == "difference" and field.bad_when is None
    if len(terms) < len(operands) and not allows_blank:
        return None
    if operator == "difference":
        return terms[0] - sum(terms[1:])
    if operator == "product":
        return math.prod(factors)
    if operator == "perimeter":
        return 2 * sum(terms)
    return _divide_round_up(terms, unit_size)


def is_displayable(value: float) -> bool:
    """Return whether `value` is within the range in which a double holds every integer."""
    return abs(value) < 2**53


def _divide_round_up(terms: Sequence[float], unit_size: float) -> float | None:
    if len(terms) != 2 or terms[1] <= 0 or not is_displayable(terms[0] / terms[1]):
        return None
    return math.ceil(remove_float_noise(terms[0] / terms[1])) * unit_size
