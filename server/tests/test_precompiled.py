from uuid import uuid4

import pytest
from sqlalchemy import bindparam, insert, literal, select
from sqlalchemy.dialects.postgresql import JSONB

from ronda.clock import get_current_time
from ronda.database import get_engine
from ronda.precompiled import execute_precompiled
from ronda.sync.models import Epoch


@pytest.fixture
def connection(database):
    with get_engine().connect() as connection:
        yield connection


def read_committed_epoch_ids():
    with get_engine().connect() as connection:
        return connection.scalars(select(Epoch.id)).all()


def test_row_holds_constants_and_converted_parameters(connection):
    statement = select(
        literal("100%").label("text"), bindparam("document", type_=JSONB).label("json")
    )

    row = execute_precompiled(connection, statement, {"document": {"width": 4}})

    assert row == {"text": "100%", "json": {"width": 4}}


def test_only_a_committed_write_is_stored(connection):
    statement, committed_id, now = insert(Epoch), uuid4(), get_current_time()

    execute_precompiled(connection, statement, {"id": uuid4(), "started_at": now})
    connection.rollback()
    execute_precompiled(connection, statement, {"id": committed_id, "started_at": now})
    connection.commit()

    assert read_committed_epoch_ids() == [committed_id]


def test_statement_that_needs_a_python_default_is_rejected(connection):
    with pytest.raises(ValueError, match="started_at"):
        execute_precompiled(connection, insert(Epoch), {"id": uuid4()})
