"""Placeholder authors, who hold imported visits until an account has the right to them.

Anyone can sign up with any address, so a visit reaches an account only once its mailbox is proved.
"""

from uuid import UUID, uuid5

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from ronda.accounts.models import User
from ronda.accounts.users import create_user, find_user
from ronda.clock import get_current_time
from ronda.companies.change_counter import increment_change_counter
from ronda.imports.report import ImportContext
from ronda.members.models import Membership
from ronda.visits.models import Visit


def can_own_records(user: User) -> bool:
    """An account without a password opens only through a mailed code."""
    return user.email_verified_at is not None or user.password_hash is None


def _build_placeholder_email(company_id: UUID, identity: str) -> str:
    # Sign-up and reset refuse the reserved .invalid domain.
    return f"{uuid5(company_id, identity)}@imported.invalid"


def resolve_placeholder(context: ImportContext, *, identity: str, display_name: str) -> User:
    """Find or create the former member that stands for `identity`, an address or a folded name."""
    session, company = context.session, context.company
    email = _build_placeholder_email(company.id, identity)
    placeholder = find_user(session, email=email)
    if placeholder is None:
        placeholder = create_user(
            session,
            email=email,
            display_name=display_name,
            language=company.default_language,
            password_hash=None,
        )
        placeholder.deleted_at = get_current_time()
        session.add(
            Membership(
                company_id=company.id,
                user_id=placeholder.id,
                role="field",
                status="removed",
                change_counter=context.change_counter,
            )
        )
    return placeholder


def claim_company_visits(
    session: Session, *, user: User, company_id: UUID, change_counter: int
) -> None:
    """Move the visits held for the address of the member `user`, if they can own records."""
    placeholder = find_user(session, email=_build_placeholder_email(company_id, user.email))
    if placeholder is not None and can_own_records(user):
        session.execute(
            update(Visit)
            .filter_by(company_id=company_id, user_id=placeholder.id)
            .values(user_id=user.id, change_counter=change_counter)
        )


def claim_imported_visits(session: Session, *, user: User) -> None:
    """Give a user who has just proved their mailbox their visits in each of their companies."""
    statement = select(Membership.company_id).filter_by(user_id=user.id)
    for company_id in session.scalars(statement.order_by(Membership.company_id)).all():
        if find_user(session, email=_build_placeholder_email(company_id, user.email)):
            change_counter = increment_change_counter(session, company_id=company_id)
            claim_company_visits(
                session, user=user, company_id=company_id, change_counter=change_counter
            )
