"""Imports people as members without a password."""

from typing import TypeVar

from pydantic import TypeAdapter, ValidationError
from sqlalchemy.orm import Session

from ronda.accounts.models import User
from ronda.accounts.users import create_user, find_user
from ronda.companies.models import Company
from ronda.imports.placeholders import can_own_records, claim_company_visits
from ronda.imports.report import ImportContext, ImportReport, open_import
from ronda.imports.rows import Layout, SourceRow, read_rows
from ronda.members.models import Membership
from ronda.members.schemas import Role
from ronda.members.service import find_invitation, find_membership, update_membership
from ronda.schemas import MAX_NAME_LENGTH, EmailAddress, Language
from ronda.tables.table import Sheet
from ronda.tables.text import normalize_column_name

_Choice = TypeVar("_Choice", bound=str)

_LAYOUT = Layout(
    {
        "email": "email, e mail, email address, correo, correo electronico",
        "first_name": "first name, given name",
        "last_name": "last name, surname, apellido, apellidos",
        "name": "name, full name, display name, nombre, nombre completo",
        "role": "role, rol",
        "language": "language, idioma",
    },
    required_key="email",
)
_ROLE_NAMES: dict[Role, set[str]] = {
    "admin": {"admin", "administrator", "administrador", "administradora"},
    "manager": {"manager", "gerente"},
    "viewer": {"viewer", "solo lectura"},
    "field": {"field", "field crew", "field user", "crew", "cuadrilla"},
}
_LANGUAGE_NAMES: dict[Language, set[str]] = {
    "en": {"en", "en us", "english", "ingles"},
    "es": {"es", "es us", "es mx", "spanish", "espanol"},
}
_EMAIL_ADAPTER = TypeAdapter[str](EmailAddress)


def _read_email(row: SourceRow) -> str:
    text = row.require_text("email")
    try:
        return _EMAIL_ADAPTER.validate_python(text)
    except ValidationError as error:
        raise row.build_error("invalidValue", f"{text!r} is not an address.", "email") from error


def _read_name(row: SourceRow) -> str:
    name = row.get_text("name") or row.get_text("first_name")
    if not name:
        raise row.build_error("missingValue", "The person's name is missing.", "name")
    # In Spanish, "nombre" is the first name if there is also an "apellido".
    last_name = row.get_text("last_name")
    return name if name.endswith(last_name) else f"{name} {last_name}"[:MAX_NAME_LENGTH]


def _read_choice(row: SourceRow, key: str, names: dict[_Choice, set[str]]) -> _Choice | None:
    text = row.get_text(key)
    if not text:
        return None
    for choice, accepted_names in names.items():
        if normalize_column_name(text.lower()) in accepted_names:
            return choice
    raise row.build_error("invalidValue", f"{text!r} is none of: {', '.join(names)}.", key)


def _add_membership(context: ImportContext, user: User, role: Role) -> Membership:
    """Add an active member, or an invitation if someone else may hold the account."""
    session, company_id = context.session, context.company.id
    membership = find_invitation(session, company_id=company_id, email=user.email) or Membership(
        company_id=company_id, invited_email=user.email
    )
    membership.user_id = user.id
    update_membership(
        membership,
        status="active" if can_own_records(user) else "invited",
        role=role,
        change_counter=context.change_counter,
    )
    session.add(membership)
    claim_company_visits(
        session, user=user, company_id=company_id, change_counter=context.change_counter
    )
    return membership


def _import_row(context: ImportContext, row: SourceRow) -> None:
    session, company, report = context.session, context.company, context.report
    email, display_name = _read_email(row), _read_name(row)
    role = _read_choice(row, "role", _ROLE_NAMES)
    language = _read_choice(row, "language", _LANGUAGE_NAMES) or company.default_language

    user = find_user(session, email=email) or create_user(
        session, email=email, display_name=display_name, language=language, password_hash=None
    )
    membership = find_membership(session, Membership.user_id == user.id, company_id=company.id)
    report.track_record("members", user.id, is_added=membership is None)
    membership = membership or _add_membership(context, user, role or "field")
    if membership.status != "active" or role not in (None, membership.role):
        message = f"{email} has the status {membership.status} and the role {membership.role}."
        report.warnings.append(row.build_issue("conflictingValue", message))


def import_users(
    session: Session, *, company: Company, sheets: list[Sheet], is_dry_run: bool
) -> ImportReport:
    report = ImportReport()
    rows = read_rows(sheets, _LAYOUT, report)
    with open_import(session, company=company, report=report, is_dry_run=is_dry_run) as context:
        for row in rows:
            with report.collect_error():
                _import_row(context, row)
    return report
