"""Periodic removal of expired credentials and counters."""

from sqlalchemy import delete

from ronda.accounts.models import MailedCode, SessionToken
from ronda.clock import get_current_time
from ronda.database import open_transaction
from ronda.rate_limits import RateLimitCounter
from ronda.worker import celery_app


@celery_app.task
def delete_expired_rows() -> None:
    for model in (SessionToken, MailedCode, RateLimitCounter):
        with open_transaction() as session:
            session.execute(delete(model).where(model.expires_at < get_current_time()))
