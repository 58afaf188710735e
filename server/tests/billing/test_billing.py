import re
from datetime import datetime, timedelta
from decimal import Decimal

import pytest
from typer.testing import CliRunner

from ronda import cli
from ronda.clock import get_current_time
from tests.support.clients import read_error, read_json
from tests.support.concurrency import run_concurrently
from tests.support.mailbox import get_text


@pytest.fixture
def user(sign_up):
    return sign_up("Ana Peña", email="ana@example.com", language="es")


def run_billing_command(*arguments):
    return CliRunner().invoke(cli.app, ["billing", *arguments], catch_exceptions=False)


def place_order(client, plan):
    return read_json(client.post("/billing/orders", json={"plan": plan}))


def get_pending_order_id():
    return run_billing_command("orders").stdout.split()[0]


def get_entitlement(client):
    return read_json(client.get("/billing/entitlement"))


def count_days_left(client):
    active_until = datetime.fromisoformat(get_entitlement(client)["activeUntil"])
    return round((active_until - get_current_time()) / timedelta(days=1))


def test_prices_come_from_the_settings(user, settings, monkeypatch):
    monkeypatch.setattr(settings, "monthly_price", Decimal("9.99"))

    prices = read_json(user.get("/billing/prices"))

    assert prices == {"currency": "USD", "monthly": 9.99, "yearly": 150, "trialDays": 14}


def test_trial_lasts_14_days(user):
    entitlement = read_json(user.post("/billing/trial"))

    assert (entitlement["plan"], entitlement["isTrialAvailable"]) == ("trial", False)
    assert count_days_left(user) == 14


def test_repeated_request_does_not_extend_the_trial(user):
    first_entitlement = read_json(user.post("/billing/trial"))

    assert read_json(user.post("/billing/trial")) == first_entitlement


def test_ended_trial_cannot_be_restarted(user):
    user.start_trial()
    run_billing_command("revoke", user.email)

    assert read_error(user.post("/billing/trial")) == (409, "trialUsed")


def test_trial_does_not_replace_a_paid_plan(user):
    run_billing_command("grant", " Ana@Example.com", "yearly")

    assert read_error(user.post("/billing/trial")) == (409, "trialUsed")
    assert count_days_left(user) in (365, 366)


def test_order_grants_nothing_until_it_is_paid(user):
    entitlement = place_order(user, "yearly")

    assert (entitlement["plan"], entitlement["activeUntil"]) == ("none", None)
    assert entitlement["pendingOrderPlan"] == "yearly"


def test_repeated_order_mails_the_operator_and_the_user_once(user, mailbox, settings):
    run_concurrently(*[lambda: place_order(user, "monthly")] * 2)

    (operator_message,) = mailbox.receive_messages(settings.operator_email)
    (user_message,) = mailbox.receive_messages(user.email)
    assert operator_message["Reply-To"] == user.email
    assert "Price: $15.00" in get_text(operator_message)
    assert user_message["Subject"] == "Recibimos su pedido"


def test_order_for_another_plan_replaces_the_pending_one(user):
    place_order(user, "monthly")

    place_order(user, "yearly")

    (line,) = run_billing_command("orders").stdout.splitlines()
    assert line.split()[2:] == ["yearly", "150", "USD", "ana@example.com"]


def test_command_in_the_operators_mail_activates_the_plan(user, mailbox, settings):
    place_order(user, "monthly")
    (message,) = mailbox.receive_messages(settings.operator_email)

    run_billing_command(*re.search(r"ronda billing (\S+) (\S+)", get_text(message)).groups())

    entitlement = user.get_account()["entitlement"]
    assert (entitlement["plan"], entitlement["pendingOrderPlan"]) == ("monthly", None)
    assert 28 <= count_days_left(user) <= 31
    assert "activa" in mailbox.receive_messages(user.email)[-1]["Subject"]


def test_paid_period_starts_after_the_remaining_trial(user):
    place_order(user.start_trial(), "yearly")

    run_billing_command("confirm", get_pending_order_id())

    assert count_days_left(user) in (14 + 365, 14 + 366)


def test_order_cannot_be_confirmed_twice(user):
    place_order(user, "yearly")
    order_id = get_pending_order_id()
    run_billing_command("confirm", order_id)

    result = run_billing_command("confirm", order_id)

    assert (result.exit_code, result.stderr) == (1, f"No pending order {order_id} was found.\n")
    assert count_days_left(user) in (365, 366)


def test_canceled_order_no_longer_awaits_payment(user):
    place_order(user, "monthly")

    run_billing_command("cancel", get_pending_order_id())

    assert get_entitlement(user)["pendingOrderPlan"] is None
    assert run_billing_command("show", user.email).stdout == "ana@example.com: no plan\n"


def test_command_reports_an_unknown_address(database):
    result = run_billing_command("grant", "nobody@example.com", "monthly")

    assert (result.exit_code, result.stderr) == (1, "No user nobody@example.com was found.\n")


def test_production_app_has_no_route_that_grants_a_plan(user):
    assert user.post("/dev/billing/grant", json={"plan": "yearly"}).status_code == 404
