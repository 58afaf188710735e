"""Runs a Core statement on the driver's cursor, for the statements of each push and upload.

`Connection.execute` prepares parameters and result metadata on every call. For a statement that
writes one row, that takes as long as PostgreSQL does.
"""

from collections.abc import Callable, Mapping
from functools import lru_cache
from typing import Any, NamedTuple, cast

import psycopg
from psycopg.rows import DictRow, dict_row
from sqlalchemy import ClauseElement, Connection, Dialect
from sqlalchemy.sql.compiler import SQLCompiler


class _PrecompiledStatement(NamedTuple):
    sql: str
    constants: dict[str, object]
    """The values that the statement itself binds."""
    converters: Mapping[str, Callable[[Any], object]]
    """By name, for the parameters that the driver does not take as they are."""


@lru_cache
def _compile_statement(
    statement: ClauseElement, dialect: Dialect, parameter_names: tuple[str, ...]
) -> _PrecompiledStatement:
    compiled = cast(SQLCompiler, statement.compile(dialect=dialect, column_keys=parameter_names))
    if compiled.prefetch:
        raise ValueError(f"Columns {compiled.prefetch} have defaults that only SQLAlchemy applies.")
    constants, converters = {}, {}
    for parameter, name in compiled.bind_names.items():
        if not parameter.required:
            constants[name] = parameter.value
        if converter := parameter.type.dialect_impl(dialect).bind_processor(dialect):
            converters[name] = converter
    return _PrecompiledStatement(compiled.string, constants, converters)


def _get_cursor(connection: Connection, sql: str) -> psycopg.Cursor[DictRow]:
    """A cursor that repeats one query keeps its adapters. `info` lasts as long as the socket."""
    cursors: dict[str, psycopg.Cursor[DictRow]] = connection.info.setdefault("cursors_by_sql", {})
    if sql not in cursors:
        driver_connection = cast(psycopg.Connection, connection.connection.driver_connection)
        cursors[sql] = driver_connection.cursor(row_factory=dict_row)
    return cursors[sql]


def execute_precompiled(
    connection: Connection, statement: ClauseElement, parameters: Mapping[str, object]
) -> dict[str, Any] | None:
    """Run `statement` in the transaction of `connection`. Return its first row, or None.

    `statement` must be built once, since it is cached by identity. The row's values, and any
    errors, are the driver's own: SQLAlchemy's types convert only the parameters.
    """
    sql, constants, converters = _compile_statement(
        statement, connection.dialect, tuple(parameters)
    )
    values = {**constants, **parameters}
    for name, convert_value in converters.items():
        values[name] = convert_value(values[name])
    # SQLAlchemy commits and rolls back only a transaction that it knows of.
    if not connection.in_transaction():
        connection.begin()
    cursor = _get_cursor(connection, sql).execute(sql, values)
    has_result = cursor.rownumber is not None
    return cursor.fetchone() if has_result else None
