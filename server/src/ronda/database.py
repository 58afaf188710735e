"""The declarative base, the engine and transactions."""

import asyncio
from collections.abc import AsyncIterator, Callable, Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from contextvars import copy_context
from datetime import datetime
from functools import cache
from typing import Annotated, Any, ClassVar, Literal, TypeVar

from fastapi import Depends
from fastapi.concurrency import run_in_threadpool
from pydantic_core import from_json, to_json
from sqlalchemy import Connection, DateTime, Engine, MetaData, Text, create_engine, make_url
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Session

from ronda.settings import DatabaseSettings

MAX_REQUEST_SESSIONS = 16
# Rate limit counters and the event poller use connections outside any request's session.
EXTRA_CONNECTIONS = 4

_Result = TypeVar("_Result")

# Requests queue on the event loop: in the pool, they would take the threads that free connections.
_request_semaphore = asyncio.Semaphore(MAX_REQUEST_SESSIONS)
_executor = ThreadPoolExecutor(MAX_REQUEST_SESSIONS, thread_name_prefix="database")


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        Literal: Text,
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB(none_as_null=True),
    }


@cache
def get_engine() -> Engine:
    url = make_url(DatabaseSettings().database_url.get_secret_value())
    return create_engine(
        url.set(drivername="postgresql+psycopg"),
        pool_size=MAX_REQUEST_SESSIONS,
        max_overflow=EXTRA_CONNECTIONS,
        pool_use_lifo=True,
        json_serializer=to_json,
        json_deserializer=from_json,
        # Keeps password hashes, codes and users' text out of logged exceptions.
        hide_parameters=True,
        connect_args={"connect_timeout": 5, "options": "-c timezone=UTC"},
    )


def create_session(connection: Connection | None = None) -> Session:
    """With a `connection`, the session joins its transaction on first use, and can then end it."""
    return Session(
        connection or get_engine(), expire_on_commit=False, join_transaction_mode="control_fully"
    )


@contextmanager
def open_transaction() -> Iterator[Session]:
    """Yield a session that commits on exit and rolls back on an exception."""
    with create_session() as session:
        yield session
        session.commit()


async def run_with_connection(action: Callable[[Connection], _Result]) -> _Result:
    """Call `action` in a worker thread, and roll back whatever it does not commit.

    This is for the busiest routes. With `DatabaseSession`, FastAPI changes threads for each
    dependency, the route, the commit and the serialization, at the cost of a statement each.
    """

    def run_action() -> _Result:
        with get_engine().connect() as connection:
            return action(connection)

    async with _request_semaphore:
        loop = asyncio.get_running_loop()
        return await loop.run_in_executor(_executor, copy_context().run, run_action)


async def provide_session() -> AsyncIterator[Session]:
    """Like `open_transaction`, but hands off to a worker thread only when there is I/O to do."""
    async with _request_semaphore:
        session = create_session()
        try:
            yield session
            if session.in_transaction():
                await run_in_threadpool(session.commit)
        except BaseException:
            await run_in_threadpool(session.close)
            raise


# The function scope commits before the response is sent.
DatabaseSession = Annotated[Session, Depends(provide_session, scope="function")]
