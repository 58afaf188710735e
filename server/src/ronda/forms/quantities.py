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


class FormUnits(NamedTuple):
    """By field id."""

    quantities: dict[str, Quantity]
    """Of the fields that hold a length, area or volume."""
    unit_sizes: dict[str, float]
    """Of the calculated fields: the unit in which each is computed, in powers of a nanometer."""


def _get_unit_size(quantity: Quantity | None) -> float:
    """Return one displayed unit of `quantity` in powers of a nanometer; 1 for a plain number."""
    return float(NANOMETERS_PER_UNIT[quantity.unit] ** quantity.dimension) if quantity else 1.0


def _combine_operand_quantities(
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


def derive_form_units(definition: FormDefinition) -> FormUnits:
    units = FormUnits({}, {})
    for step in definition.steps:
        for field in step.fields:
            if field.type == "measure":
                units.quantities[field.id] = Quantity(1, field.unit)
            elif field.type == "calculated":
                quantity = _combine_operand_quantities(field.calculation, units.quantities)
                units.unit_sizes[field.id] = _get_unit_size(quantity)
                if quantity and not _has_plain_result(field):
                    units.quantities[field.id] = quantity
    return units


def _has_plain_result(field: CalculatedField) -> bool:
    is_count = field.calculation.operator in ("divideRoundUp", "repeatCount")
    return is_count or bool(field.unit or field.unit_es)
