"""Collects the sections, questions and skipped lines that a checklist reader finds."""

from typing import NamedTuple

from ronda.forms.checklists.schemas import ChecklistPreview, ChecklistTable, SkippedLine, SkipReason
from ronda.forms.definition import (
    MAX_FIELD_COUNT,
    MAX_OPTION_COUNT,
    MAX_STEP_COUNT,
    BinaryField,
    ChoiceField,
    ChoiceOption,
    EqualsRule,
    FormField,
    FormStep,
    TextField,
)
from ronda.schemas import Language
from ronda.tables.table import require_count
from ronda.tables.text import normalize_column_name

_EXCERPT_LENGTH = 200
_NOT_APPLICABLE_WORDS = frozenset({"n a", "na", "no aplica"})
_YES_NO_WORDS = frozenset({"yes", "no", "y", "n", "si"}) | _NOT_APPLICABLE_WORDS
_PASS_FAIL_WORDS = (
    frozenset({"pass", "fail", "ok", "not ok", "cumple", "no cumple"}) | _NOT_APPLICABLE_WORDS
)


class BilingualText(NamedTuple):
    en: str = ""
    es: str = ""

    @classmethod
    def from_language(cls, text: str, language: Language) -> "BilingualText":
        return cls(en=text) if language == "en" else cls(es=text)


class Question(NamedTuple):
    label: BilingualText
    help: BilingualText = BilingualText()
    options: tuple[BilingualText, ...] = ()
    is_fill_in: bool = False


_DEFAULT_SECTION = BilingualText("Checklist", "Lista de verificación")


def is_binary_answer(text: str) -> bool:
    return normalize_column_name(text) in _YES_NO_WORDS | _PASS_FAIL_WORDS


def has_letters(text: str) -> bool:
    return any(character.isalpha() for character in text)


def is_heading(text: str, *, is_uppercase_list: bool) -> bool:
    """Capitals mark a heading only where the questions are not in capitals too."""
    if text.endswith(":"):
        return True
    return text.isupper() and not is_uppercase_list and not text.endswith("?")


def is_mostly_uppercase(texts: list[str]) -> bool:
    return sum(text.isupper() for text in texts) * 3 > len(texts) * 2


class ChecklistOutline:
    def __init__(self) -> None:
        self.title = ""
        self._steps: list[FormStep] = []
        self._field_count = 0
        self._skipped_lines: list[SkippedLine] = []
        # A section becomes a step with its first question; until then it counts as skipped.
        self._pending_section: tuple[BilingualText, SkippedLine] | None = None

    def skip_line(self, line_number: int, text: str, reason: SkipReason) -> None:
        self._skipped_lines.append(_create_skipped_line(line_number, text, reason))

    def start_section(self, line_number: int, label: BilingualText) -> None:
        self._skip_pending_section()
        line = _create_skipped_line(line_number, label.en or label.es, "emptySection")
        self._pending_section = (BilingualText(*(text.rstrip(": ") for text in label)), line)

    def add_question(self, question: Question) -> None:
        if self._pending_section or not self._steps:
            self._add_step(self._pending_section[0] if self._pending_section else _DEFAULT_SECTION)
            self._pending_section = None
        self._field_count += 1
        require_count(self._field_count, max_count=MAX_FIELD_COUNT, unit="questions")
        self._steps[-1].fields.append(_create_field(f"field{self._field_count}", question))

    def build_preview(self, table: ChecklistTable | None = None) -> ChecklistPreview:
        self._skip_pending_section()
        return ChecklistPreview(
            title=self.title,
            steps=self._steps,
            skipped_lines=sorted(self._skipped_lines, key=lambda line: line.line_number),
            table=table,
        )

    def _add_step(self, label: BilingualText) -> None:
        step_number = len(self._steps) + 1
        require_count(step_number, max_count=MAX_STEP_COUNT, unit="sections")
        self._steps.append(
            FormStep(id=f"step{step_number}", label_en=label.en, label_es=label.es, fields=[])
        )

    def _skip_pending_section(self) -> None:
        if self._pending_section:
            self._skipped_lines.append(self._pending_section[1])
            self._pending_section = None


def _create_skipped_line(line_number: int, text: str, reason: SkipReason) -> SkippedLine:
    return SkippedLine(line_number=line_number, text=text[:_EXCERPT_LENGTH], reason=reason)


def _create_field(field_id: str, question: Question) -> FormField:
    base_field = TextField(
        id=field_id,
        type="text",
        label_en=question.label.en,
        label_es=question.label.es,
        help_en=question.help.en,
        help_es=question.help.es,
        required=not question.is_fill_in,
    )
    if question.is_fill_in:
        return base_field
    properties = base_field.model_dump(exclude={"type"})
    words = {normalize_column_name(option.en or option.es) for option in question.options}
    if not (words <= _YES_NO_WORDS or words <= _PASS_FAIL_WORDS):
        require_count(len(question.options), max_count=MAX_OPTION_COUNT, unit="options")
        options = [
            ChoiceOption(id=f"option{number}", en=option.en, es=option.es)
            for number, option in enumerate(question.options, start=1)
        ]
        return ChoiceField(**properties, type="choice", options=options)
    is_interrogative = (question.label.en or question.label.es).endswith("?")
    # The wording does not tell whether Yes or No is the bad answer, so neither is flagged.
    if words <= _YES_NO_WORDS and (words or is_interrogative):
        return BinaryField(**properties, type="yesNo", allow_not_applicable=True)
    field = BinaryField(**properties, type="passFail", allow_not_applicable=True)
    field.bad_when = EqualsRule(op="equals", value="fail")
    return field
