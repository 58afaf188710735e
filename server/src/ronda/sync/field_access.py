"""How long finished work is still accepted after a role or a subscription has ended."""

from datetime import datetime, timedelta
from http import HTTPStatus

from ronda.errors import ApiError
from ronda.sync.context import OperationContext

OFFLINE_GRACE_PERIOD = timedelta(days=7)
LATE_DELIVERY_PERIOD = timedelta(days=30)


def require_late_delivery(context: OperationContext, *, started_at: datetime | None = None) -> None:
    """Accept a former field member's work: a visit with `started_at`, or its customer or site."""
    ended_at = context.access.field_access_ended_at
    if ended_at is None:
        context.require_permission("logVisits")
        return
    is_started_too_late = started_at is not None and started_at > ended_at
    if is_started_too_late or context.received_at > ended_at + LATE_DELIVERY_PERIOD:
        raise ApiError(
            HTTPStatus.FORBIDDEN, "accessEnded", f"Field access ended at {ended_at.isoformat()}."
        )


def require_entitlement(context: OperationContext, *, started_at: datetime) -> None:
    active_until = context.access.entitlement_active_until
    if (
        active_until is None
        or started_at > active_until + OFFLINE_GRACE_PERIOD
        or context.received_at > active_until + LATE_DELIVERY_PERIOD
    ):
        raise ApiError(
            HTTPStatus.FORBIDDEN,
            "subscriptionRequired",
            f"No entitlement covers a visit started at {started_at.isoformat()}.",
        )
