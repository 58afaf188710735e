"""Reads and extends a user's entitlement."""

from datetime import datetime, timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import and_, bindparam, func, select, update
from sqlalchemy.orm import Session

from ronda.billing.models import Entitlement, Order
from ronda.billing.schemas import EntitlementRecord, PaidPlan
from ronda.clock import get_current_time
from ronda.errors import ApiError

TRIAL_DURATION = timedelta(days=14)
PLAN_MONTHS: dict[PaidPlan, int] = {"monthly": 1, "yearly": 12}

_SELECT_ENTITLEMENT = (
    select(Entitlement.plan, Entitlement.active_until, Order.plan)
    .outerjoin(Order, and_(Order.user_id == Entitlement.user_id, Order.status == "pending"))
    .where(Entitlement.user_id == bindparam("user_id"))
)


def load_entitlement_record(session: Session, *, user_id: UUID) -> EntitlementRecord:
    plan, active_until, pending_order_plan = session.execute(
        _SELECT_ENTITLEMENT, {"user_id": user_id}
    ).one()
    return EntitlementRecord(
        plan=plan,
        active_until=active_until,
        is_trial_available=plan == "none",
        pending_order_plan=pending_order_plan,
    )


def lock_entitlement(session: Session, *, user_id: UUID) -> Entitlement:
    """Serialize the user's billing changes until the transaction ends."""
    return session.get_one(Entitlement, user_id, with_for_update=True, populate_existing=True)


def start_trial(session: Session, *, user_id: UUID) -> None:
    """Start the account's one trial. Repeating the call during the trial changes nothing."""
    entitlement = lock_entitlement(session, user_id=user_id)
    now = get_current_time()
    if entitlement.active_until is None:
        entitlement.plan = "trial"
        entitlement.active_until = now + TRIAL_DURATION
        entitlement.source = "trial"
    elif entitlement.plan != "trial" or entitlement.active_until <= now:
        raise ApiError(HTTPStatus.CONFLICT, "trialUsed", "The account has had a trial or a plan.")


def extend_entitlement(session: Session, *, user_id: UUID, plan: PaidPlan, source: str) -> datetime:
    """Add one period of `plan` after any time that the user has left, and return its end."""
    entitlement = lock_entitlement(session, user_id=user_id)
    # PostgreSQL adds calendar months, which the standard library cannot.
    period_start = func.greatest(entitlement.active_until, get_current_time())
    period_end: datetime = session.execute(
        select(period_start + func.make_interval(0, PLAN_MONTHS[plan]))
    ).scalar_one()
    entitlement.plan = plan
    entitlement.active_until = period_end
    entitlement.source = source
    return period_end


def expire_entitlement(session: Session, *, user_id: UUID) -> None:
    """End an active plan now."""
    now = get_current_time()
    session.execute(
        update(Entitlement)
        .where(Entitlement.user_id == user_id, Entitlement.active_until > now)
        .values(active_until=now)
    )
