"""Fixed-window rate limits.

The counters are in PostgreSQL, so all processes share them and they hold while Redis is down.
"""

import hashlib
import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from http import HTTPStatus
from uuid import UUID

from fastapi import Depends, Request
from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, Session, mapped_column

from ronda.clock import get_current_time
from ronda.database import Base, open_transaction
from ronda.errors import ApiError
from ronda.settings import get_settings


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[bytes] = mapped_column(primary_key=True)
    """A digest of the limit's name and subject, so that the table holds no address."""
    count: Mapped[int]
    expires_at: Mapped[datetime]


def _build_key(limit: RateLimit, subject: str | UUID) -> bytes:
    return hashlib.sha256(f"{limit.name}:{subject}".encode()).digest()


def count_action(session: Session, *, limit: RateLimit, subject: str | UUID) -> None:
    """Count an action of `subject`, or raise 429. A rollback of `session` undoes the count."""
    now = get_current_time()
    is_expired = RateLimitCounter.expires_at <= now
    count, expires_at = session.execute(
        insert(RateLimitCounter)
        .values(key=_build_key(limit, subject), count=1, expires_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=["key"],
            set_={
                "count": case((is_expired, 1), else_=RateLimitCounter.count + 1),
                "expires_at": case(
                    (is_expired, now + limit.window), else_=RateLimitCounter.expires_at
                ),
            },
        )
        .returning(RateLimitCounter.count, RateLimitCounter.expires_at)
    ).one()
    if count > limit.max_count:
        raise ApiError(
            HTTPStatus.TOO_MANY_REQUESTS,
            "rateLimited",
            f"Rate limit {limit.name} allows {limit.max_count} in {limit.window}.",
            headers={"Retry-After": str(math.ceil((expires_at - now).total_seconds()))},
        )


def count_attempt(*, limit: RateLimit, subject: str | UUID) -> None:
    """Like `count_action`, in a transaction of its own, so that a refused request counts too."""
    with open_transaction() as session:
        count_action(session, limit=limit, subject=subject)


def reset_count(session: Session, *, limit: RateLimit, subject: str | UUID) -> None:
    session.execute(
        delete(RateLimitCounter).where(RateLimitCounter.key == _build_key(limit, subject))
    )


def _count_ip_attempt(request: Request) -> None:
    limit = RateLimit("attempts_per_ip", get_settings().ip_rate_limit, timedelta(minutes=15))
    count_attempt(limit=limit, subject=request.client.host if request.client else "")


IP_RATE_LIMIT = Depends(_count_ip_attempt)
