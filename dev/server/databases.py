"""Creates and drops databases on the PostgreSQL server of DATABASE_URL."""

import os
from typing import Annotated

import psycopg
import typer
from psycopg import sql
from sqlalchemy import URL, make_url

app = typer.Typer(pretty_exceptions_enable=False)


def build_database_url(name: str | None) -> URL:
    """Return DATABASE_URL with `name` as its database; None keeps the configured one."""
    return make_url(os.environ["DATABASE_URL"]).set(drivername="postgresql", database=name)


def connect_to_server() -> psycopg.Connection:
    url = build_database_url("postgres").render_as_string(hide_password=False)
    try:
        return psycopg.connect(url, autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0].rpartition("failed: ")[2]
        raise SystemExit(
            f"PostgreSQL is not reachable ({cause}). Start it, or set DATABASE_URL."
        ) from error


@app.command("create")
def create_database(name: str | None = None) -> None:
    """Create the database unless it exists, and print its URL."""
    url = build_database_url(name)
    if not url.database:
        raise SystemExit("DATABASE_URL names no database. End it with /ronda_development.")
    with connect_to_server() as connection:
        existing = connection.execute("SELECT FROM pg_database WHERE datname = %s", [url.database])
        if existing.rowcount == 0:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            try:
                connection.execute(statement.format(sql.Identifier(url.database)))
            except psycopg.errors.InsufficientPrivilege as error:
                raise SystemExit(
                    "The role in DATABASE_URL may not create databases. Grant it CREATEDB."
                ) from error
    print(url.render_as_string(hide_password=False))


@app.command("drop")
def drop_database(name: Annotated[str, typer.Option()]) -> None:
    with connect_to_server() as connection:
        connection.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name)))


if __name__ == "__main__":
    app()
