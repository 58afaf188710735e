"""What an import reports."""

from typing import Literal

from typing_extensions import TypeAliasType

from ronda.schemas import ApiModel

RowIssueCode = TypeAliasType(
    "RowIssueCode",
    Literal[
        "missingHeader", "cellCount", "missingValue", "tooLong", "invalidValue", "conflictingValue"
    ],
)


class RowIssue(ApiModel):
    sheet_name: str
    """Empty unless the file has several sheets."""
    row_number: int
    column_name: str
    code: RowIssueCode
    message: str
    """Technical English, for the `ronda` command."""


class CustomerImportResult(ApiModel):
    added_customer_count: int
    added_site_count: int
    existing_customer_count: int
    ignored_columns: list[str]
    errors: list[RowIssue]
    """Nothing is stored unless this is empty."""
    warnings: list[RowIssue]
