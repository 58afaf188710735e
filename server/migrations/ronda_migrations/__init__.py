"""Alembic migrations, shipped in the wheel beside the ronda package."""
