import json
import logging
import re

import pytest
from sqlalchemy import text
from structlog.stdlib import ProcessorFormatter

from ronda.accounts import service
from tests.support.clients import PASSWORD, read_json
from tests.support.concurrency import wait_until

NEW_PASSWORD = "another horse battery"


@pytest.fixture
def read_log(anonymous, caplog):
    """A function that returns all that was logged, as the server's own formatter renders it."""
    formatters = (handler.formatter for handler in logging.getLogger().handlers)
    formatter = next(item for item in formatters if isinstance(item, ProcessorFormatter))

    def render_records():
        # A request is logged after its response, so this one's entry follows all the others.
        anonymous.get("/ready")
        wait_until(lambda: "/ready" in caplog.text)
        return "\n".join(map(formatter.format, caplog.records))

    return render_records


def test_request_is_logged_as_json_under_the_proxys_request_id(anonymous, read_log):
    response = anonymous.get("/me?cursor=abc", headers={"X-Request-ID": "proxy-42"})

    [entry] = [json.loads(line) for line in read_log().splitlines() if "proxy-42" in line]
    assert response.headers["X-Request-ID"] == entry["request_id"]
    assert (entry["method"], entry["path"], entry["status"]) == ("GET", "/me", 401)


def test_log_holds_no_token_code_or_password(anonymous, sign_up, mailbox, read_log):
    client = sign_up().create_company()
    join_code = client.pull_page()["company"]["joinCode"]
    client.post("/memberships", json={"joinCode": join_code})
    anonymous.post("/auth/sign-in", json={"email": "invalid", "password": PASSWORD})
    anonymous.post("/auth/request-reset", json={"email": client.email})
    code = mailbox.receive_code(client.email)
    confirmation = {"email": client.email, "code": code, "password": NEW_PASSWORD}
    new_token = read_json(anonymous.post("/auth/confirm-reset", json=confirmation))["token"]
    client.get("/me")

    log = read_log()

    assert "mail_sent" in log
    # Six digits can occur by chance inside an id or a timestamp.
    assert not re.search(rf"(?<![\w.]){code}\b", log)
    for secret in (PASSWORD, NEW_PASSWORD, client.token, new_token, join_code):
        assert secret not in log


def test_traceback_holds_no_local_variable_or_query_parameter(anonymous, read_log, monkeypatch):
    def run_invalid_query(session, *, email, password):
        session.execute(text("SELECT missing_function(:password)"), {"password": password})

    monkeypatch.setattr(service, "authenticate_user", run_invalid_query)
    body = {"email": "ana@example.com", "password": PASSWORD}

    anonymous.post("/auth/sign-in", json=body, headers={"Connection": "close"})

    log = read_log()
    assert "missing_function" in log
    assert PASSWORD not in log
