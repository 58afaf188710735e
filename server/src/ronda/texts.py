"""Wording and dates in either language."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date

from babel.dates import format_date

from ronda.schemas import Language


@dataclass(frozen=True)
class TextCatalog:
    texts: Mapping[str, tuple[str, str]]
    """The English and the Spanish format string of each key."""

    def translate_text(self, key: str, language: Language, **values: object) -> str:
        english, spanish = self.texts[key]
        return (spanish if language == "es" else english).format(**values)

    def translate_count(self, key: str, language: Language, count: int) -> str:
        plural_form = "one" if count == 1 else "other"
        return self.translate_text(f"{key}.{plural_form}", language, count=count)


def get_locale(language: Language) -> str:
    return f"{language}_US"


def format_long_date(day: date, language: Language) -> str:
    """Spell the month out, since 1/8 is January or August depending on the reader."""
    return format_date(day, "long", locale=get_locale(language))
