"""Applies the Alembic migrations."""

from alembic import command
from alembic.config import Config


def migrate_database() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    config = Config()
    config.set_main_option("script_location", "ronda_migrations:.")
    command.upgrade(config, "head")
