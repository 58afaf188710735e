"""A form's texts in one language."""

from ronda.forms.definition import BaseField, CalculatedField, FormDefinition, FormStep, NumberField
from ronda.schemas import Language


def select_translation(english: str | None, spanish: str | None, language: Language) -> str:
    """Return the text in `language`, or the other one when that is blank."""
    preferred, fallback = (spanish, english) if language == "es" else (english, spanish)
    return (preferred or "").strip() or (fallback or "").strip()


def get_form_title(definition: FormDefinition, language: Language) -> str:
    return select_translation(definition.title_en, definition.title_es, language)


def get_label(element: BaseField | FormStep, language: Language) -> str:
    return select_translation(element.label_en, element.label_es, language)


def get_unit_label(field: NumberField | CalculatedField, language: Language) -> str:
    return select_translation(field.unit, field.unit_es, language)
