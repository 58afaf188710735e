"""The development API: the real application, plus CORS and the fake Billing's routes.

Run it from the repository root as `uvicorn --factory dev.server.app:create_dev_app`.
"""

from http import HTTPStatus
from typing import Literal

from fastapi import APIRouter
from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from ronda.accounts.authentication import CurrentUserId, revoke_user_tokens
from ronda.app import create_app
from ronda.billing import entitlements
from ronda.billing.orders import cancel_pending_order
from ronda.billing.schemas import EntitlementRecord
from ronda.database import DatabaseSession
from ronda.errors import ApiError
from ronda.schemas import ApiModel

router = APIRouter(prefix="/dev")


class GrantRequest(ApiModel):
    plan: Literal["trial", "monthly", "yearly"]


@router.post("/billing/grant")
def grant_plan(
    body: GrantRequest, user_id: CurrentUserId, session: DatabaseSession
) -> EntitlementRecord:
    """Replace the caller's entitlement with one new period of `plan`."""
    entitlements.lock_entitlement(session, user_id=user_id).active_until = None
    cancel_pending_order(session, user_id=user_id)
    if body.plan == "trial":
        entitlements.start_trial(session, user_id=user_id)
    else:
        entitlements.extend_entitlement(session, user_id=user_id, plan=body.plan, source="dev")
    return entitlements.load_entitlement_record(session, user_id=user_id)


@router.post("/billing/expire")
def expire_plan(user_id: CurrentUserId, session: DatabaseSession) -> EntitlementRecord:
    entitlements.expire_entitlement(session, user_id=user_id)
    return entitlements.load_entitlement_record(session, user_id=user_id)


@router.post("/billing/refuse")
def refuse_purchase() -> None:
    raise ApiError(HTTPStatus.FORBIDDEN, "forbidden", "The fake Billing refused the purchase.")


@router.post("/sessions/expire", status_code=HTTPStatus.NO_CONTENT)
def expire_sessions(user_id: CurrentUserId, session: DatabaseSession) -> None:
    """End every session of the caller, as their expiry would."""
    revoke_user_tokens(session, user_id=user_id)


def create_dev_app() -> ASGIApp:
    app = create_app()
    app.include_router(router)
    # Wrapping the whole application puts the CORS headers on 500 responses too.
    return CORSMiddleware(
        app,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
