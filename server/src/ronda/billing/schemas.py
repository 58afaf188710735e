"""Requests and responses of billing."""

from typing import Literal

from pydantic import AwareDatetime
from typing_extensions import TypeAliasType

from ronda.schemas import ApiModel

PaidPlan = TypeAliasType("PaidPlan", Literal["monthly", "yearly"])
Plan = TypeAliasType("Plan", Literal["monthly", "yearly", "trial", "none"])


class EntitlementRecord(ApiModel):
    plan: Plan
    active_until: AwareDatetime | None
    is_trial_available: bool
    pending_order_plan: PaidPlan | None


class OrderRequest(ApiModel):
    plan: PaidPlan


class PriceList(ApiModel):
    currency: str
    """An ISO 4217 code. Prices are in its major unit."""
    monthly: float
    yearly: float
    trial_days: int
