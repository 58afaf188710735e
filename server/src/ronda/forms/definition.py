"""The form model: what a FormVersion or a template holds."""

from typing import Annotated, Literal

from pydantic import Field, StringConstraints
from typing_extensions import TypeAliasType

from ronda.schemas import ApiModel, LongText, ShortText

MAX_STEP_COUNT = 100
MAX_FIELD_COUNT = 1000
MAX_OPTION_COUNT = 200

# A step, field or option id is stable across versions and languages.
ElementId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,64}$")]

LengthUnit = TypeAliasType("LengthUnit", Literal["ft", "in", "m", "cm", "mm"])
Tone = TypeAliasType(
    "Tone", Literal["blue", "green", "red", "amber", "gray", "violet", "teal", "pink"]
)
FormIcon = TypeAliasType(
    "FormIcon",
    Literal[
        "badgeCheck",
        "listChecks",
        "hardHat",
        "notebookPen",
        "truck",
        "handshake",
        "ruler",
        "clipboardList",
        "house",
        "wrench",
        "hammer",
        "paintRoller",
        "zap",
        "droplets",
        "package",
        "shieldCheck",
    ],
)
SemanticRole = TypeAliasType(
    "SemanticRole", Literal["nextStep", "nextStepDate", "dueDate", "instanceTitle"]
)


class EqualsRule(ApiModel):
    """Matches an answer equal to `value`, or a multiple choice that includes it."""

    op: Literal["equals"]
    value: ShortText | float


class OneOfRule(ApiModel):
    """Matches an answer in `values`, or a multiple choice that includes one of them."""

    op: Literal["oneOf"]
    values: list[ElementId] = Field(max_length=MAX_OPTION_COUNT, fail_fast=True)


class LimitRule(ApiModel):
    """Compares a number with `value`, which is in nanometers for a length."""

    op: Literal["lt", "gt", "gte"]
    value: float


class NotBetweenRule(ApiModel):
    """Matches a number below `min` or above `max`."""

    op: Literal["notBetween"]
    min: float
    max: float


Rule = TypeAliasType(
    "Rule",
    Annotated[EqualsRule | OneOfRule | LimitRule | NotBetweenRule, Field(discriminator="op")],
)


class Condition(ApiModel):
    """True when the earlier field `field_id` is visible and its answer matches `rule`."""

    field_id: ElementId
    rule: Rule


class Calculation(ApiModel):
    """One operator applied to fields (given by id) and constants."""

    operator: Literal[
        "sum",
        "difference",
        "product",
        "min",
        "perimeter",
        "addPercent",
        "divideRoundUp",
        "repeatSum",
        "repeatCount",
    ]
    operands: list[ElementId | float] = Field(max_length=20, fail_fast=True)
    step_id: ElementId | None = None
    """The repeating step that `repeatSum` and `repeatCount` aggregate."""
    where: Condition | None = None
    """Restricts `repeatSum` and `repeatCount` to the matching instances."""
    subtract_when: Condition | None = None
    """Negates the result, so that a `repeatSum` subtracts this instance."""


class ChoiceOption(ApiModel):
    id: ElementId
    en: ShortText
    es: ShortText


class BaseField(ApiModel):
    id: ElementId
    label_en: ShortText
    label_es: ShortText
    help_en: LongText = ""
    help_es: LongText = ""
    required: bool = False
    visible_when: Condition | None = None
    bad_when: Rule | None = None
    office_only: bool = False
    copy_from_previous_instance: bool = False
    copy_from_last_visit: bool = False
    semantic_role: SemanticRole | None = None


class TextField(BaseField):
    """One line (`text`) or several (`note`). The answer is a string."""

    type: Literal["text", "note"]


class NumberField(BaseField):
    """The answer is a number. One outside `min` and `max` blocks Submit."""

    type: Literal["number"]
    unit: ShortText | None = None
    unit_es: ShortText | None = None
    min: float | None = None
    max: float | None = None
    is_integer: bool = False


class BinaryField(BaseField):
    """The answer is `yes` or `no`, `pass` or `fail`, or `na`."""

    type: Literal["yesNo", "passFail"]
    allow_not_applicable: bool = False


class ChoiceField(BaseField):
    """The answer is one option id (`choice`) or a list of them (`multipleChoice`)."""

    type: Literal["choice", "multipleChoice"]
    options: list[ChoiceOption] = Field(max_length=MAX_OPTION_COUNT, fail_fast=True)


class DateTimeField(BaseField):
    """The answer is a calendar date `YYYY-MM-DD` or a time of day `HH:MM`."""

    type: Literal["date", "time"]


class MeasureField(BaseField):
    """The answer is a length in integer nanometers; `unit` selects its input and display."""

    type: Literal["measure"]
    unit: LengthUnit


class MediaField(BaseField):
    """Answered by the visit's photos or attachments that name this field."""

    type: Literal["photos", "attachment"]


class CalculatedField(BaseField):
    """Derived from other answers on every read, and never stored."""

    type: Literal["calculated"]
    calculation: Calculation
    unit: ShortText | None = None
    """Makes the result a plain number with this label, instead of a length, area or volume."""
    unit_es: ShortText | None = None


FormField = TypeAliasType(
    "FormField",
    Annotated[
        TextField
        | NumberField
        | BinaryField
        | ChoiceField
        | DateTimeField
        | MeasureField
        | MediaField
        | CalculatedField,
        Field(discriminator="type"),
    ],
)


class Repeat(ApiModel):
    """Makes a step repeat. The labels name one instance, such as "Room"."""

    item_label_en: ShortText
    item_label_es: ShortText
    min_count: int = Field(default=0, ge=0, le=100)


class FormStep(ApiModel):
    id: ElementId
    label_en: ShortText
    label_es: ShortText
    fields: list[FormField] = Field(max_length=MAX_FIELD_COUNT, fail_fast=True)
    repeat: Repeat | None = None
    visible_when: Condition | None = None


class FormDefinition(ApiModel):
    title_en: ShortText
    title_es: ShortText
    description_en: ShortText = ""
    description_es: ShortText = ""
    icon: FormIcon
    tone: Tone
    customer_requirement: Literal["none", "optional", "customer", "customerAndSite"]
    """What the start of a visit asks for."""
    allow_pass_remaining: bool
    """Whether the runner offers "Pass the rest"."""
    steps: list[FormStep] = Field(max_length=MAX_STEP_COUNT, fail_fast=True)
