"""Adds the test logins and their companies to a database that has no account yet."""

from datetime import timedelta

from sqlalchemy import select

from dev.seed.companies import seed_company
from dev.seed.samples import load_sample_companies, load_sample_logins
from dev.seed.visits import HISTORY_DAY_COUNT, seed_visits
from ronda.accounts.models import User
from ronda.accounts.passwords import hash_new_password
from ronda.accounts.users import create_user
from ronda.billing.entitlements import extend_entitlement
from ronda.clock import get_current_time
from ronda.database import open_transaction


def is_database_empty() -> bool:
    with open_transaction() as session:
        return session.scalar(select(User.id).limit(1)) is None


def seed_users(subscriber_emails: set[str]) -> None:
    with open_transaction() as session:
        for login in load_sample_logins():
            user = create_user(
                session,
                email=login.email,
                display_name=login.display_name,
                language=login.language,
                password_hash=hash_new_password(login.password),
            )
            if login.email in subscriber_emails:
                extend_entitlement(session, user_id=user.id, plan="yearly", source="dev")


def seed_database() -> None:
    now = get_current_time()
    samples = load_sample_companies()
    seed_users({email for sample in samples for email in sample.crew_emails})
    for sample in samples:
        seed_visits(seed_company(sample, time=now - timedelta(days=HISTORY_DAY_COUNT)), now=now)


if is_database_empty():
    seed_database()
