"""Collects the outcome of one import, and stores its records only if it has no error."""

from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from typing import Literal
from uuid import UUID

from sqlalchemy.orm import Session

from ronda.companies.change_counter import increment_change_counter
from ronda.companies.models import Company
from ronda.imports.schemas import RowIssue

RecordKind = Literal["members", "customers", "sites", "visits"]


class RowError(Exception):
    def __init__(self, issue: RowIssue) -> None:
        super().__init__(issue.message)
        self.issue = issue


@dataclass
class ImportReport:
    errors: list[RowIssue] = field(default_factory=list)
    warnings: list[RowIssue] = field(default_factory=list)
    ignored_columns: list[str] = field(default_factory=list)
    added_answer_count: int = 0
    is_added_by_kind: dict[RecordKind, dict[UUID, bool]] = field(
        default_factory=lambda: defaultdict(dict)
    )

    def track_record(self, kind: RecordKind, record_id: UUID, *, is_added: bool) -> None:
        """Count a record once, however many rows name it."""
        self.is_added_by_kind[kind].setdefault(record_id, is_added)

    def count_records(self, kind: RecordKind, *, is_added: bool) -> int:
        return list(self.is_added_by_kind.get(kind, {}).values()).count(is_added)

    @contextmanager
    def collect_error(self) -> Iterator[None]:
        """Record a `RowError` of the block, so that one run reports every bad row."""
        try:
            yield
        except RowError as error:
            self.errors.append(error.issue)


@dataclass(frozen=True)
class ImportContext:
    session: Session
    company: Company
    change_counter: int
    report: ImportReport


@contextmanager
def open_import(
    session: Session, *, company: Company, report: ImportReport, is_dry_run: bool
) -> Iterator[ImportContext]:
    """Lock the company. The block's writes are undone on a dry run, or if `report` has an error."""
    with session.begin_nested() as savepoint:
        change_counter = increment_change_counter(session, company_id=company.id)
        yield ImportContext(session, company, change_counter, report)
        session.flush()
        if is_dry_run or report.errors:
            savepoint.rollback()
    report.errors.sort(key=lambda issue: (issue.sheet_name, issue.row_number))
