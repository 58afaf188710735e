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
