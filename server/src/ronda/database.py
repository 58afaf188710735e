"""The declarative base, the engine and transactions."""

from collections.abc import AsyncIterator, Iterator
from contextlib import contextmanager
from datetime import datetime
from functools import cache
from typing import Annotated, Any, ClassVar, Literal

from fastapi import Depends
from fastapi.concurrency import run_in_threadpool
from pydantic_core import from_json, to_json
from sqlalchemy import DateTime, Engine, MetaData, Text, create_engine, make_url
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Session

from ronda.settings import DatabaseSettings

MAX_REQUEST_SESSIONS = 16
# Rate limit counters and the event poller use connections outside any request's session.
EXTRA_CONNECTIONS = 4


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


def _create_session() -> Session:
    return Session(get_engine(), expire_on_commit=False)


@contextmanager
def open_transaction() -> Iterator[Session]:
    """Yield a session that commits on exit and rolls back on an exception."""
    with _create_session() as session:
        yield session
        session.commit()


async def provide_session() -> AsyncIterator[Session]:
    """Like `open_transaction`, but hands off to a worker thread only when there is I/O to do."""
    session = _create_session()
    try:
        yield session
        if session.in_transaction():
            await run_in_threadpool(session.commit)
    except BaseException:
        await run_in_threadpool(session.close)
        raise


# The function scope commits before the response is sent. The concurrency limit queues requests on
# the event loop; if they waited in the pool, they would take the threads that release connections.
DatabaseSession = Annotated[
    Session, Depends(provide_session, scope="function", max_concurrency=MAX_REQUEST_SESSIONS)
]
