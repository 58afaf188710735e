"""The epoch, which changes when the database is restored from a backup."""

from datetime import datetime, timedelta
from uuid import UUID

import typer
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from ronda.database import open_transaction
from ronda.sync.models import Epoch

INITIAL_EPOCH = UUID(int=0)
REPLAY_PERIOD = timedelta(days=14)

CURRENT_EPOCH = func.coalesce(
    select(Epoch.id).order_by(Epoch.started_at.desc()).limit(1).scalar_subquery(), INITIAL_EPOCH
)
_SELECT_EPOCH = select(CURRENT_EPOCH)
_SELECT_RESTORE_TIME = select(func.max(Epoch.started_at))


def get_epoch(session: Session) -> UUID:
    return session.connection().execute(_SELECT_EPOCH).scalar_one()


def find_restore_time(session: Session) -> datetime | None:
    """Return when the current epoch started, or None if the database was never restored."""
    return session.connection().scalar(_SELECT_RESTORE_TIME)


def is_in_replay_period(session: Session, *, received_at: datetime) -> bool:
    """Return whether phones are still expected to resend what a restore lost."""
    restored_at = find_restore_time(session)
    return restored_at is not None and received_at < restored_at + REPLAY_PERIOD


def start_new_epoch() -> None:
    """Make phones resend recent work. Run it after restoring a backup, before starting the API."""
    epoch = Epoch()
    with open_transaction() as session:
        session.add(epoch)
    typer.echo(f"Started epoch {epoch.id}.")
