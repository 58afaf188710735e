"""The `ronda billing` commands."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Literal
from uuid import UUID

import typer
from sqlalchemy.orm import Session

from ronda.accounts.users import find_user
from ronda.billing import entitlements, orders
from ronda.database import open_transaction
from ronda.errors import NotFoundError

app = typer.Typer(help="Confirm payments and manage subscriptions.", no_args_is_help=True)


@contextmanager
def _open_command_transaction() -> Iterator[Session]:
    try:
        with open_transaction() as session:
            yield session
    except NotFoundError as error:
        typer.echo(error, err=True)
        raise typer.Exit(1) from error


def _get_user_id(session: Session, email: str) -> UUID:
    user = find_user(session, email=email.strip().lower())
    if user is None:
        raise NotFoundError("user", email)
    return user.id


@app.command("orders")
def list_orders() -> None:
    """List the orders that await payment, oldest first."""
    with _open_command_transaction() as session:
        lines = [
            f"{order.id}  {order.created_at:%Y-%m-%d}  {order.plan:7}  "
            f"{order.price} {order.currency}  {user.email}"
            for order, user in orders.list_pending_orders(session)
        ]
    typer.echo("\n".join(lines) or "No orders await payment.")


@app.command("confirm")
def confirm_order(order_id: UUID) -> None:
    """Record an order's payment, extend the subscription and mail the user."""
    with _open_command_transaction() as session:
        active_until = orders.confirm_order(session, order_id=order_id)
    typer.echo(f"Order {order_id} is paid. The plan is active until {active_until:%Y-%m-%d}.")


@app.command("cancel")
def cancel_order(order_id: UUID) -> None:
    """Cancel an order that will not be paid."""
    with _open_command_transaction() as session:
        orders.lock_pending_order(session, order_id=order_id).status = "canceled"
    typer.echo(f"Order {order_id} is canceled.")


@app.command("show")
def show_entitlement(email: str) -> None:
    """Print a user's plan and its end."""
    with _open_command_transaction() as session:
        record = entitlements.load_entitlement_record(session, user_id=_get_user_id(session, email))
    if record.active_until is None:
        typer.echo(f"{email}: no plan")
    else:
        typer.echo(f"{email}: {record.plan} until {record.active_until:%Y-%m-%d %H:%M} UTC")


@app.command("grant")
def grant_plan(email: str, plan: Literal["monthly", "yearly"]) -> None:
    """Add one period without an order, such as a renewal that a company paid for."""
    with _open_command_transaction() as session:
        user_id = _get_user_id(session, email)
        entitlements.extend_entitlement(session, user_id=user_id, plan=plan, source="operator")
    show_entitlement(email)


@app.command("revoke")
def revoke_plan(email: str) -> None:
    """End a user's plan now, such as after a refund."""
    with _open_command_transaction() as session:
        entitlements.expire_entitlement(session, user_id=_get_user_id(session, email))
    show_entitlement(email)
