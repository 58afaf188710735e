"""The event stream. One poller reads the counters for all the streams of a process."""

import asyncio
import time
from collections.abc import AsyncIterator, Collection
from contextvars import Context
from dataclasses import dataclass, field
from typing import NamedTuple
from uuid import UUID

import structlog
from sqlalchemy import LargeBinary, Uuid, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.exc import SQLAlchemyError
from sse_starlette import ServerSentEvent

from ronda.accounts.models import SessionToken
from ronda.companies.models import Company
from ronda.database import get_engine
from ronda.members.models import Membership

POLL_INTERVAL_SECONDS = 0.2
# A sign-out changes no counter, so every subscriber is also authorized again at this interval.
AUTHORIZATION_INTERVAL_SECONDS = 2
HEARTBEAT_INTERVAL_SECONDS = 15

_SELECT_COUNTERS = select(Company.id, Company.change_counter).where(
    Company.id == any_(bindparam("company_ids", type_=ARRAY(Uuid)))
)

# Without MATERIALIZED, stale statistics let the planner repeat this search for each membership.
_VALID_TOKENS = (
    select(SessionToken.token_hash, SessionToken.user_id)
    .where(
        SessionToken.token_hash == any_(bindparam("token_hashes", type_=ARRAY(LargeBinary))),
        SessionToken.expires_at > func.now(),
    )
    .cte("valid_tokens")
    .prefix_with("MATERIALIZED")
)
_SELECT_AUTHORIZED_COUNTERS = (
    select(_VALID_TOKENS.c.token_hash, Company.id, Company.change_counter)
    .join_from(_VALID_TOKENS, Membership, Membership.user_id == _VALID_TOKENS.c.user_id)
    .join(Company, Company.id == Membership.company_id)
    .where(Membership.status == "active")
)

_logger = structlog.get_logger()


class Subscriber(NamedTuple):
    token_hash: bytes
    company_id: UUID


@dataclass(eq=False, slots=True)
class _Subscription:
    subscriber: Subscriber
    change_counter: int | None = 0
    """None once the subscriber's session or membership has ended."""
    has_changed: asyncio.Event = field(default_factory=asyncio.Event)


def _read_counters(company_ids: Collection[UUID]) -> dict[UUID, int]:
    with get_engine().begin() as connection:
        return dict(connection.execute(_SELECT_COUNTERS, {"company_ids": list(company_ids)}).all())


def _read_authorized_counters(subscribers: Collection[Subscriber]) -> dict[Subscriber, int]:
    """Return the company's counter for each subscriber that is still authorized."""
    parameters = {"token_hashes": [subscriber.token_hash for subscriber in subscribers]}
    with get_engine().begin() as connection:
        rows = connection.execute(_SELECT_AUTHORIZED_COUNTERS, parameters)
        return {
            Subscriber(token_hash, company_id): counter for token_hash, company_id, counter in rows
        }


class CounterPoller:
    """Polls while at least one stream is open, and holds a connection only during a poll."""

    def __init__(self) -> None:
        self._subscriptions: set[_Subscription] = set()
        self._task: asyncio.Task[None] | None = None
        self._next_authorization_time = 0.0

    async def generate_events(self, subscriber: Subscriber) -> AsyncIterator[ServerSentEvent]:
        """Yield each new counter value, and heartbeats, for as long as `subscriber` has access."""
        subscription = _Subscription(subscriber)
        self._subscriptions.add(subscription)
        if self._task is None or self._task.done():
            # An empty context keeps this request's id out of the poller's log entries.
            self._task = asyncio.create_task(self._poll_while_subscribed(), context=Context())
        try:
            while True:
                event_name = await _wait_for_event(subscription)
                if subscription.change_counter is None:
                    # The app's client library does not report a stream that closes normally.
                    yield ServerSentEvent(0, event="end")
                    return
                yield ServerSentEvent(subscription.change_counter, event=event_name)
        finally:
            self._subscriptions.remove(subscription)

    async def _poll_while_subscribed(self) -> None:
        while self._subscriptions:
            try:
                await self._poll_counters()
            except SQLAlchemyError as error:
                _logger.warning("counter_poll_failed", error=str(error))
            await asyncio.sleep(POLL_INTERVAL_SECONDS)

    async def _poll_counters(self) -> None:
        """Send a counter only to a subscriber that the same statement has authorized."""
        subscriptions = await self._find_due_subscriptions()
        if not subscriptions:
            return
        subscribers = {subscription.subscriber for subscription in subscriptions}
        counters = await asyncio.to_thread(_read_authorized_counters, subscribers)
        for subscription in subscriptions:
            change_counter = counters.get(subscription.subscriber)
            if change_counter != subscription.change_counter:
                subscription.change_counter = change_counter
                subscription.has_changed.set()

    async def _find_due_subscriptions(self) -> list[_Subscription]:
        """Return those whose company has changed, or all once per authorization interval."""
        subscriptions = list(self._subscriptions)
        if time.monotonic() >= self._next_authorization_time:
            self._next_authorization_time = time.monotonic() + AUTHORIZATION_INTERVAL_SECONDS
            return subscriptions
        company_ids = {subscription.subscriber.company_id for subscription in subscriptions}
        counters = await asyncio.to_thread(_read_counters, company_ids)
        return [
            subscription
            for subscription in subscriptions
            if subscription.change_counter != counters.get(subscription.subscriber.company_id)
        ]


async def _wait_for_event(subscription: _Subscription) -> str:
    try:
        async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
            await subscription.has_changed.wait()
    except TimeoutError:
        return "heartbeat"
    subscription.has_changed.clear()
    return "counter"
