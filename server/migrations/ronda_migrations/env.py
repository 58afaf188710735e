"""Alembic's entry point. It needs only DATABASE_URL."""

from alembic import context

from ronda.database import get_engine
from ronda.models import metadata

with get_engine().connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()
