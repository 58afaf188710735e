"""Billing routes. None of them grants a paid plan: only the `ronda billing` commands do."""

from fastapi import APIRouter, Depends

from ronda.accounts.authentication import CurrentUser, CurrentUserId, authenticate_token
from ronda.billing import entitlements, orders
from ronda.billing.schemas import EntitlementRecord, OrderRequest, PriceList
from ronda.database import DatabaseSession
from ronda.settings import get_settings

router = APIRouter(prefix="/billing", tags=["billing"])


@router.get("/prices", dependencies=[Depends(authenticate_token)])
def get_prices() -> PriceList:
    settings = get_settings()
    return PriceList(
        currency=settings.currency,
        monthly=float(settings.monthly_price),
        yearly=float(settings.yearly_price),
        trial_days=entitlements.TRIAL_DURATION.days,
    )


@router.get("/entitlement")
def get_entitlement(user_id: CurrentUserId, session: DatabaseSession) -> EntitlementRecord:
    return entitlements.load_entitlement_record(session, user_id=user_id)


@router.post("/trial")
def start_trial(user_id: CurrentUserId, session: DatabaseSession) -> EntitlementRecord:
    entitlements.start_trial(session, user_id=user_id)
    return entitlements.load_entitlement_record(session, user_id=user_id)


@router.post("/orders")
def place_order(
    body: OrderRequest, user: CurrentUser, session: DatabaseSession
) -> EntitlementRecord:
    orders.place_order(session, user=user, plan=body.plan)
    return entitlements.load_entitlement_record(session, user_id=user.id)
