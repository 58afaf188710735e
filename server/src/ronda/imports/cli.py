"""The `ronda import` commands."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated
from zoneinfo import ZoneInfo

import typer
from sqlalchemy import Text, cast, func, or_, select
from sqlalchemy.orm import Session

from ronda.companies.join_codes import normalize_join_code
from ronda.companies.models import Company
from ronda.database import open_transaction
from ronda.errors import ApiError
from ronda.imports.customers import import_customers
from ronda.imports.dates import DateOrder
from ronda.imports.forms import DEFAULT_FORM_TITLE
from ronda.imports.report import ImportReport
from ronda.imports.schemas import RowIssue
from ronda.imports.users import import_users
from ronda.imports.visit_rows import VisitOptions
from ronda.imports.visits import import_visits
from ronda.schemas import MAX_NAME_LENGTH
from ronda.tables.reader import read_sheets
from ronda.tables.table import Sheet, TableLimits, require_size

FILE_LIMITS = TableLimits(
    max_bytes=50 * 1024 * 1024, max_row_count=500_000, max_unpacked_bytes=500 * 1024 * 1024
)

app = typer.Typer(help="Import records from a .csv or .xlsx file.", no_args_is_help=True)

FileArgument = Annotated[Path, typer.Argument(exists=True, dir_okay=False)]
CompanyOption = Annotated[
    str | None,
    typer.Option("--company", help="Its name, join code or id. Optional with a single company."),
]
DryRunOption = Annotated[bool, typer.Option("--dry-run", help="Report without storing anything.")]


def _find_company(session: Session, identifier: str | None) -> Company:
    statement = select(Company).limit(2)
    if identifier is not None:
        statement = statement.where(
            or_(
                func.lower(Company.name) == func.lower(identifier.strip()),
                Company.join_code == normalize_join_code(identifier),
                cast(Company.id, Text) == identifier.lower(),
            )
        )
    companies = session.scalars(statement).all()
    if len(companies) != 1:
        cause = "Several companies match" if companies else "No company matches"
        raise typer.BadParameter(f"{cause}. Pass a join code.", param_hint="--company")
    return companies[0]


@contextmanager
def _open_command(
    file: Path, company_identifier: str | None
) -> Iterator[tuple[Session, Company, list[Sheet]]]:
    try:
        require_size(file.stat().st_size, max_bytes=FILE_LIMITS.max_bytes)
        sheets = read_sheets(file.read_bytes(), FILE_LIMITS)
    except ApiError as error:
        typer.echo(f"Error: {error}", err=True)
        raise typer.Exit(1) from error
    with open_transaction() as session:
        yield session, _find_company(session, company_identifier), sheets


def _format_issue(issue: RowIssue) -> str:
    location = [
        issue.sheet_name and f"sheet {issue.sheet_name!r}",
        f"row {issue.row_number}",
        issue.column_name and f"column {issue.column_name!r}",
    ]
    return f"{', '.join(filter(None, location))}: {issue.message}"


def _print_report(report: ImportReport, *, is_dry_run: bool) -> None:
    if report.errors:
        for issue in report.errors:
            typer.echo(f"Error in {_format_issue(issue)}", err=True)
        typer.echo(f"Nothing was imported: {len(report.errors)} error(s).", err=True)
        raise typer.Exit(1)

    for issue in report.warnings:
        typer.echo(f"Warning in {_format_issue(issue)}", err=True)
    if report.ignored_columns:
        typer.echo(f"Warning: ignored columns: {', '.join(report.ignored_columns)}", err=True)
    for kind in report.is_added_by_kind:
        added_count = report.count_records(kind, is_added=True)
        existing_count = report.count_records(kind, is_added=False)
        typer.echo(f"{kind.capitalize()}: {added_count} added, {existing_count} already present")
    if report.added_answer_count:
        typer.echo(f"Answers: {report.added_answer_count} added")
    if not report.is_added_by_kind:
        typer.echo("The file has no rows below its header.")
    if is_dry_run:
        typer.echo("Dry run: nothing was stored.")


@app.command("users")
def run_user_import(
    file: FileArgument,
    *,
    company_identifier: CompanyOption = None,
    is_dry_run: DryRunOption = False,
) -> None:
    """Add members. Each sets a password through "Forgot password or first time here?"."""
    with _open_command(file, company_identifier) as (session, company, sheets):
        report = import_users(session, company=company, sheets=sheets, is_dry_run=is_dry_run)
    _print_report(report, is_dry_run=is_dry_run)


@app.command("customers")
def run_customer_import(
    file: FileArgument,
    *,
    company_identifier: CompanyOption = None,
    is_dry_run: DryRunOption = False,
) -> None:
    """Add customers and their sites."""
    with _open_command(file, company_identifier) as (session, company, sheets):
        report = import_customers(session, company=company, sheets=sheets, is_dry_run=is_dry_run)
    _print_report(report, is_dry_run=is_dry_run)


@app.command("visits")
def run_visit_import(
    file: FileArgument,
    *,
    company_identifier: CompanyOption = None,
    form_title: Annotated[
        str, typer.Option("--form", help="The title for rows that name no form.")
    ] = DEFAULT_FORM_TITLE,
    date_order: Annotated[
        DateOrder | None, typer.Option(help="How to read a date such as 03/02/2026.")
    ] = None,
    is_dry_run: DryRunOption = False,
) -> None:
    """Add past inspections and measures, with one row per answer, per room or per visit."""
    if not 0 < len(form_title.strip()) <= MAX_NAME_LENGTH:
        raise typer.BadParameter(f"Use 1 to {MAX_NAME_LENGTH} characters.", param_hint="--form")
    with _open_command(file, company_identifier) as (session, company, sheets):
        options = VisitOptions(form_title.strip(), ZoneInfo(company.time_zone), date_order)
        report = import_visits(
            session, company=company, sheets=sheets, options=options, is_dry_run=is_dry_run
        )
    _print_report(report, is_dry_run=is_dry_run)
