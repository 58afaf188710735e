"""Answers as text in one language, the same as the app shows them."""

from datetime import date
from fractions import Fraction

from ronda.forms.calculations import round_half_up
from ronda.forms.definition import CalculatedField, FormField, LengthUnit, NumberField
from ronda.forms.evaluation import EvaluatedAnswer, EvaluatedSection
from ronda.forms.labels import get_unit_label, select_translation
from ronda.forms.quantities import NANOMETERS_PER_UNIT, Quantity
from ronda.forms.rules import normalize_value
from ronda.schemas import Language
from ronda.texts import format_long_date
from ronda.visits.content import AnswerValue

_ENTERED_DECIMAL_COUNT = 6
_CALCULATED_DECIMAL_COUNT = 2
_LENGTH_DECIMAL_COUNT = 3
_MIN_GROUPED_NUMBER = 10_000
_TAPE_DENOMINATOR = 64
_FRACTION_CHARACTERS = {"1/2": "½", "1/4": "¼", "3/4": "¾"}

# Each value is the English and the Spanish text.
_BINARY_LABELS = {
    "pass": ("Pass", "Cumple"),
    "fail": ("Fail", "No cumple"),
    "yes": ("Yes", "Sí"),
    "no": ("No", "No"),
    "na": ("N/A", "No aplica"),
}
_MEDIA_NOUNS = {"photos": ("photo", "foto"), "attachment": ("file", "archivo")}
_QUANTITY_LABELS = {
    Quantity(2, "ft"): ("sq ft", "pies²"),
    Quantity(3, "ft"): ("cu ft", "pies³"),
    Quantity(2, "m"): ("m²", "m²"),
    Quantity(3, "m"): ("m³", "m³"),
}


def format_number(value: float, max_decimal_count: int = _ENTERED_DECIMAL_COUNT) -> str:
    """Format `value` as in the US. Digits are grouped from 10,000 up, so a year has no comma."""
    rounded = round_half_up(value, max_decimal_count)
    grouping = "," if abs(rounded) >= _MIN_GROUPED_NUMBER else ""
    text = f"{rounded:{grouping}.{max_decimal_count}f}"
    return text.rstrip("0").rstrip(".") if "." in text else text


def format_length(nanometers: float, unit: LengthUnit) -> str:
    """Format a length; `ft` gives feet and inches."""
    if unit not in ("ft", "in"):
        amount = nanometers / NANOMETERS_PER_UNIT[unit]
        return f"{format_number(amount, _LENGTH_DECIMAL_COUNT)} {unit}"
    inches = abs(nanometers) / NANOMETERS_PER_UNIT["in"]
    if not _is_tape_mark(inches):
        inches = round_half_up(inches, _LENGTH_DECIMAL_COUNT)
    sign = "-" if nanometers < 0 and inches else ""
    if unit == "in" or inches < 12:
        return sign + _format_inches(inches)
    feet, inches = divmod(inches, 12)
    return f"{sign}{format_number(feet)}′" + (f" {_format_inches(inches)}" if inches else "")


def format_value(field: FormField, value: AnswerValue, language: Language) -> str:
    """Format a stored value of `field`; an empty string when it is blank."""
    value = normalize_value(field, value)
    if value is None:
        return ""
    if field.type == "choice" or field.type == "multipleChoice":
        option_ids = value if isinstance(value, list) else [value]
        return ", ".join(
            select_translation(option.en, option.es, language)
            for option in field.options
            if option.id in option_ids
        )
    if field.type == "measure" and isinstance(value, int | float):
        return format_length(value, field.unit)
    if field.type == "number" and isinstance(value, int | float):
        return _append_unit(format_number(value), field, language)
    text = str(value)
    if field.type in ("passFail", "yesNo"):
        return select_translation(*_BINARY_LABELS[text], language)
    if field.type == "date":
        return format_long_date(date.fromisoformat(text), language)
    return _format_time_of_day(text, language) if field.type == "time" else text.strip()


def format_answer(answer: EvaluatedAnswer, language: Language) -> str:
    """Format the value of any evaluated field; an empty string when it is blank."""
    field, value, quantity = answer.field, answer.value, answer.quantity
    if field.type in _MEDIA_NOUNS and value:
        noun = select_translation(*_MEDIA_NOUNS[field.type], language)
        return f"{value} {noun}" + ("" if value == 1 else "s")
    if field.type != "calculated" or not isinstance(value, int | float):
        return format_value(field, value, language)
    if quantity is None:
        return _append_unit(format_number(value, _CALCULATED_DECIMAL_COUNT), field, language)
    if quantity.dimension == 1:
        return format_length(value, quantity.unit)
    amount = format_number(value, 1 if quantity.unit == "ft" else _CALCULATED_DECIMAL_COUNT)
    return f"{amount} {get_quantity_label(quantity, language)}"


def get_quantity_label(quantity: Quantity, language: Language) -> str:
    """Return the unit of an area or a volume."""
    return select_translation(*_QUANTITY_LABELS[quantity], language)


def format_instance_title(section: EvaluatedSection, language: Language) -> str:
    """Return a title such as "Room 2 · Kitchen", without a name that is office-only."""
    repeat = section.step.repeat
    if repeat is None or section.instance is None:
        return ""
    item_label = select_translation(repeat.item_label_en, repeat.item_label_es, language)
    names = [
        format_answer(answer, language)
        for answer in section.answers
        if answer.field.semantic_role == "instanceTitle"
        and answer.value is not None
        and not answer.field.office_only
    ]
    return " · ".join([f"{item_label} {section.instance.number}".strip(), *names])


def _is_tape_mark(inches: float) -> bool:
    return (inches * _TAPE_DENOMINATOR).is_integer()


def _format_inches(inches: float) -> str:
    whole, remainder = divmod(inches, 1)
    if not remainder or not _is_tape_mark(inches):
        return f"{format_number(inches, _LENGTH_DECIMAL_COUNT)}″"
    fraction = str(Fraction(remainder))
    whole_text = format_number(whole) if whole else ""
    return f"{whole_text}{_FRACTION_CHARACTERS.get(fraction, ' ' + fraction)}″".lstrip()


def _append_unit(amount: str, field: NumberField | CalculatedField, language: Language) -> str:
    unit = get_unit_label(field, language)
    return amount + unit if unit[:1] in ("", "/", "%") else f"{amount} {unit}"


def _format_time_of_day(text: str, language: Language) -> str:
    hour = int(text[:2])
    periods = ("AM", "a. m.") if hour < 12 else ("PM", "p. m.")
    return f"{hour % 12 or 12}{text[2:]} {select_translation(*periods, language)}"
