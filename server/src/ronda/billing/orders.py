"""Orders, which a user places and the operator confirms once they are paid."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from ronda.accounts.models import User
from ronda.billing.entitlements import extend_entitlement, load_entitlement_record, lock_entitlement
from ronda.billing.mails import (
    build_operator_mail,
    build_order_paid_mail,
    build_order_received_mail,
)
from ronda.billing.models import Order
from ronda.billing.schemas import PaidPlan
from ronda.errors import NotFoundError
from ronda.mail.outbox import enqueue_mail
from ronda.rate_limits import RateLimit, count_action
from ronda.settings import get_settings

ORDER_LIMIT = RateLimit("orders_per_user", 10, timedelta(days=1))


def list_pending_orders(session: Session) -> list[tuple[Order, User]]:
    rows = session.execute(
        select(Order, User).join(User).where(Order.status == "pending").order_by(Order.created_at)
    )
    return [(order, user) for order, user in rows]


def cancel_pending_order(session: Session, *, user_id: UUID) -> None:
    session.execute(
        update(Order)
        .where(Order.user_id == user_id, Order.status == "pending")
        .values(status="canceled")
    )


def place_order(session: Session, *, user: User, plan: PaidPlan) -> None:
    """Record an order that replaces any pending one. Repeating a pending order changes nothing."""
    lock_entitlement(session, user_id=user.id)
    if load_entitlement_record(session, user_id=user.id).pending_order_plan == plan:
        return
    count_action(session, limit=ORDER_LIMIT, subject=user.id)
    cancel_pending_order(session, user_id=user.id)
    settings = get_settings()
    price = settings.monthly_price if plan == "monthly" else settings.yearly_price
    order = Order(user_id=user.id, plan=plan, price=price, currency=settings.currency)
    session.add(order)
    session.flush()
    enqueue_mail(
        session,
        key=f"order-placed:{order.id}",
        recipient=settings.operator_email,
        reply_to=user.email,
        content=build_operator_mail(order=order, user=user),
    )
    enqueue_mail(
        session,
        key=f"order-received:{order.id}",
        recipient=user.email,
        reply_to=settings.operator_email,
        content=build_order_received_mail(order=order, language=user.language),
    )


def lock_pending_order(session: Session, *, order_id: UUID) -> Order:
    order = session.get(Order, order_id)
    if order is not None:
        lock_entitlement(session, user_id=order.user_id)
        session.refresh(order, with_for_update=True)
    if order is None or order.status != "pending":
        raise NotFoundError("pending order", order_id)
    return order


def confirm_order(session: Session, *, order_id: UUID) -> datetime:
    """Mark a pending order as paid, grant its plan and return the entitlement's new end."""
    order = lock_pending_order(session, order_id=order_id)
    order.status = "paid"
    active_until = extend_entitlement(
        session, user_id=order.user_id, plan=order.plan, source=f"order:{order.id}"
    )
    user = session.get_one(User, order.user_id)
    enqueue_mail(
        session,
        key=f"order-paid:{order.id}",
        recipient=user.email,
        reply_to=get_settings().operator_email,
        content=build_order_paid_mail(
            order=order, language=user.language, active_until=active_until
        ),
    )
    return active_until
