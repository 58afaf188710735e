"""Routes for load balancers, and for the app's reachability check."""

from http import HTTPStatus

from fastapi import APIRouter
from sqlalchemy import select

from ronda.companies.models import Company
from ronda.database import DatabaseSession

router = APIRouter(tags=["health"])


@router.get("/health", status_code=HTTPStatus.NO_CONTENT)
async def check_health() -> None:
    """Succeeds while the process serves requests."""


@router.get("/ready", status_code=HTTPStatus.NO_CONTENT)
def check_readiness(session: DatabaseSession) -> None:
    """Succeeds while the migrated database answers. Syncing needs neither Redis nor SMTP."""
    session.execute(select(Company.id).limit(1))
