from collections import Counter
from itertools import cycle
from uuid import uuid4

import pytest
from sqlalchemy import update

from ronda.clock import get_current_time
from ronda.database import open_transaction
from ronda.rate_limits import RateLimitCounter
from tests.support.clients import PASSWORD, read_error
from tests.support.concurrency import run_concurrently
from tests.support.jobs import request_export, request_report
from tests.support.payloads import build_payloads
from tests.support.records import read_failure


def post_sign_in(client, password=PASSWORD):
    return client.post("/auth/sign-in", json={"email": client.email, "password": password})


def fail_sign_ins(client, attempt_count):
    for _ in range(attempt_count):
        assert post_sign_in(client, "a guess").status_code == 401


def test_sign_in_is_limited_after_ten_failures(sign_up):
    client = sign_up()
    fail_sign_ins(client, 10)

    response = post_sign_in(client)

    assert read_error(response) == (429, "rateLimited")
    assert 0 < int(response.headers["Retry-After"]) <= 900


def test_limit_on_one_address_does_not_affect_another(sign_up):
    fail_sign_ins(sign_up(), 10)

    assert post_sign_in(sign_up()).status_code == 200


def test_limit_holds_for_more_concurrent_requests_than_threads_or_connections(sign_up):
    client = sign_up()

    responses = run_concurrently(*[lambda: post_sign_in(client, "a guess")] * 60)

    assert Counter(response.status_code for response in responses) == {401: 10, 429: 50}


def test_successful_sign_in_resets_the_failure_count(sign_up):
    client = sign_up()
    fail_sign_ins(client, 9)
    post_sign_in(client)

    fail_sign_ins(client, 9)

    assert post_sign_in(client).status_code == 200


def test_limit_ends_with_its_window(sign_up):
    client = sign_up()
    fail_sign_ins(client, 10)

    with open_transaction() as session:
        session.execute(update(RateLimitCounter).values(expires_at=get_current_time()))

    assert post_sign_in(client).status_code == 200


def test_sign_ups_are_limited_per_ip_address(anonymous, settings, monkeypatch):
    monkeypatch.setattr(settings, "ip_rate_limit", 2)
    body = {"password": PASSWORD, "displayName": "Ana", "language": "en"}

    statuses = [
        anonymous.post("/auth/sign-up", json={**body, "email": f"{index}@example.com"}).status_code
        for index in range(3)
    ]

    assert statuses == [200, 200, 429]


def test_reset_requests_are_limited_for_unknown_addresses_too(anonymous):
    body = {"email": "nobody@example.com"}

    statuses = [anonymous.post("/auth/request-reset", json=body).status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


def test_join_code_guesses_are_limited(sign_up):
    client = sign_up()

    statuses = [client.post("/memberships", json={"joinCode": "0"}).status_code for _ in range(11)]

    assert statuses == [404] * 10 + [429]


def test_invitations_to_one_address_are_limited(admin, mailbox):
    payload = {"membershipId": uuid4(), "email": "ana@example.com", "role": "field"}

    results = [admin.push_operation("member.invite", payload) for _ in range(6)]

    assert results[-1]["error"]["code"] == "rateLimited"
    assert len(mailbox.receive_messages()) == 5


def repeat_past_limit(perform_action, limit):
    """Return the results of the last allowed action and the next, skipping those before."""
    perform_action()
    with open_transaction() as session:
        session.execute(update(RateLimitCounter).values(count=limit - 1))
    return [perform_action(), perform_action()]


@pytest.mark.parametrize(
    ("action", "limit"), [("company", 20), ("order", 10), ("report", 60), ("export", 10)]
)
def test_requests_are_limited_per_account(scenario, action, limit):
    admin, plans = scenario.company.admin, cycle(["monthly", "yearly"])
    company = {"name": "Oak", "defaultLanguage": "en", "timeZone": "UTC"}
    actions = {
        "company": lambda: admin.post("/companies", json={"id": str(uuid4()), **company}),
        "order": lambda: admin.post("/billing/orders", json={"plan": next(plans)}),
        "report": lambda: request_report(admin, scenario.company.visit_id),
        "export": lambda: request_export(admin),
    }

    responses = repeat_past_limit(actions[action], limit)

    assert [response.status_code for response in responses] == [200, 429]


@pytest.mark.parametrize(
    ("operation_type", "address_key", "limit"),
    [("member.invite", "email", 200), ("report.send", "recipientEmail", 60)],
)
def test_mail_past_its_limit_waits_on_the_phone(scenario, operation_type, address_key, limit):
    def push_with_new_address():
        payload = build_payloads(scenario.company)[operation_type]
        payload[address_key] = f"{uuid4()}@example.com"
        return read_failure(scenario.company.admin.push_operation(operation_type, payload))

    results = repeat_past_limit(push_with_new_address, limit)

    assert results == [("applied", None), ("retry", "rateLimited")]
