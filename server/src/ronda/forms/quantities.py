"""Which fields hold a length, an area or a volume, and in which unit."""

from collections.abc import Mapping
from typing import NamedTuple

from ronda.forms.definition import CalculatedField, Calculation, FormDefinition, LengthUnit

NANOMETERS_PER_UNIT: dict[LengthUnit, int] = {
    "ft": 304_800_000,
    "in": 25_400_000,
    "m": 1_000_000_000,
    "cm": 10_000_000,
    "mm": 1_000_000,
}
MAX_DIMENSION = 3


class Quantity(NamedTuple):
    """A length (`dimension` 1), area (2) or volume (3) that is displayed in powers of `unit`."""

    dimension: int
    unit: LengthUnit


def get_unit_size(quantity: Quantity | None) -> float:
    """Return one displayed unit of `quantity` in powers of a nanometer; 1 for a plain number."""
    return float(NANOMETERS_PER_UNIT[quantity.unit] ** quantity.dimension) if quantity else 1.0


def combine_operand_quantities(
    calculation: Calculation, quantities: Mapping[str, Quantity]
) -> Quantity | None:
    """Return the quantity in which `calculation` is computed; None for plain numbers."""
    operands = [
        quantities[operand]
        for operand in calculation.operands
        if isinstance(operand, str) and operand in quantities
    ]
    if not operands:
        return None
    if calculation.operator != "product" or len(operands) == 1:
        return operands[0]
    dimension = min(sum(operand.dimension for operand in operands), MAX_DIMENSION)
    return Quantity(dimension, "ft" if operands[0].unit in ("ft", "in") else "m")


def get_field_quantities(definition: FormDefinition) -> dict[str, Quantity]:
    """Return the quantity of each field that holds a length, area or volume, by field id."""
    quantities: dict[str, Quantity] = {}
    for step in definition.steps:
        for field in step.fields:
            if field.type == "measure":
                quantities[field.id] = Quantity(1, field.unit)
            elif field.type == "calculated" and not _has_plain_result(field):
                quantity = combine_operand_quantities(field.calculation, quantities)
                if quantity:
                    quantities[field.id] = quantity
    return quantities


def _has_plain_result(field: CalculatedField) -> bool:
    is_count = field.calculation.operator in ("divideRoundUp", "repeatCount")
    return is_count or bool(field.unit or field.unit_es)
