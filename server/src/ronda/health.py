"""Routes for load balancers, and for the app's reachability check."""

from http import HTTPStatus

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.exc import ProgrammingError

from ronda.database import DatabaseSession
from ronda.errors import ApiError
from ronda.models import metadata

_SELECT_EVERY_COLUMN = select(
    *(select(table).limit(0).exists() for table in metadata.tables.values())
)

router = APIRouter(tags=["health"])


@router.get("/health", status_code=HTTPStatus.NO_CONTENT)
async def check_health() -> None:
    """Succeeds while the process serves requests."""


@router.get("/ready", status_code=HTTPStatus.NO_CONTENT)
def check_readiness(session: DatabaseSession) -> None:
    """Succeeds while the migrated database answers. Syncing needs neither Redis nor SMTP."""
    try:
        session.execute(_SELECT_EVERY_COLUMN)
    except ProgrammingError as error:
        raise ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE,
            "serverError",
            "The database lacks a table or column of this release. Run `ronda migrate`.",
        ) from error
