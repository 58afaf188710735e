"""Reads and restores every row of the test database."""

from sqlalchemy import text

from ronda.database import open_transaction
from ronda.models import metadata
from tests.support.servers import delete_all_rows

# A refused request counts as an attempt too.
_TABLE_NAMES = sorted(metadata.tables.keys() - {"rate_limit_counters"})


def read_all_rows():
    """Return each row as a pair of its table's name and its JSON text."""
    selects = (f"SELECT '{name}', to_jsonb({name})::text FROM {name}" for name in _TABLE_NAMES)
    with open_transaction() as session:
        return {tuple(row) for row in session.execute(text(" UNION ALL ".join(selects)))}


def replace_all_rows(rows):
    inserts = ", ".join(
        f"inserted_{name} AS (INSERT INTO {name} "
        f"SELECT * FROM jsonb_populate_recordset(NULL::{name}, CAST(:{name} AS jsonb)))"
        for name in _TABLE_NAMES
    )
    documents = {
        name: f"[{','.join(row for table_name, row in rows if table_name == name)}]"
        for name in _TABLE_NAMES
    }
    delete_all_rows()
    with open_transaction() as session:
        session.execute(text(f"WITH {inserts} SELECT 1"), documents)
