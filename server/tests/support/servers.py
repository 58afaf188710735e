"""The database, task queue and API server of one test process."""

import os
import socket
from contextlib import contextmanager
from threading import Thread
from unittest.mock import patch
from uuid import uuid4

import redis
import uvicorn
from sqlalchemy import NullPool, create_engine, inspect, make_url, text

from ronda.app import create_app
from ronda.database import get_engine, open_transaction
from tests.support.concurrency import wait_until

LOOPBACK_HOST = "127.0.0.1"
DATABASE_URL = make_url(os.environ.get("DATABASE_URL", f"postgresql://{LOOPBACK_HOST}:5432"))
REDIS_URL = os.environ.get("REDIS_URL", f"redis://{LOOPBACK_HOST}:6379")


def find_free_port():
    with socket.socket() as probe:
        probe.bind((LOOPBACK_HOST, 0))
        return probe.getsockname()[1]


@contextmanager
def create_temporary_database():
    """Yield the URL of a new, empty database on the server of DATABASE_URL."""
    name = f"ronda_test_{uuid4().hex}"
    maintenance_url = DATABASE_URL.set(drivername="postgresql+psycopg", database="postgres")
    engine = create_engine(maintenance_url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'"))
    try:
        yield DATABASE_URL.set(database=name).render_as_string(hide_password=False)
    finally:
        with engine.connect() as connection:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


@contextmanager
def switch_to_empty_database():
    """Point this process, and those that it starts, at a new database, and yield its URL."""
    with create_temporary_database() as url, patch.dict(os.environ, DATABASE_URL=url):
        _discard_engine()
        try:
            yield url
        finally:
            _discard_engine()


def _discard_engine():
    get_engine().dispose()
    get_engine.cache_clear()


def delete_all_rows():
    """Empty every table. One statement satisfies all foreign keys, and is faster than TRUNCATE."""
    with open_transaction() as session:
        table_names = set(inspect(session.connection()).get_table_names()) - {"alembic_version"}
        deletes = ", ".join(f"deleted_{name} AS (DELETE FROM {name})" for name in table_names)
        session.execute(text(f"WITH {deletes} SELECT 1"))


@contextmanager
def create_temporary_queue():
    """Yield the name of a Celery queue that no other run uses."""
    name = f"ronda_test_{uuid4().hex}"
    try:
        yield name
    finally:
        with redis.Redis.from_url(REDIS_URL) as client:
            client.delete(name, f"_kombu.binding.{name}")


@contextmanager
def run_api_server():
    """Serve the production application from a thread, and yield its URL."""
    config = uvicorn.Config(
        create_app(), host=LOOPBACK_HOST, port=0, log_config=None, timeout_graceful_shutdown=1
    )
    server = uvicorn.Server(config)
    thread = Thread(target=server.run, daemon=True)
    thread.start()
    wait_until(lambda: server.started or not thread.is_alive())
    assert server.started, "The API server failed to start."
    try:
        yield f"http://{LOOPBACK_HOST}:{server.servers[0].sockets[0].getsockname()[1]}"
    finally:
        server.should_exit = True
        thread.join()


def terminate_other_connections(session):
    """End the test database's connections, except that of `session`, as a restart would."""
    session.execute(
        text(
            "SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity "
            "WHERE datname = current_database() AND usename = current_user "
            "AND pid <> pg_backend_pid()"
        )
    )
