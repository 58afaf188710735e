import json

import pytest
from pydantic import ValidationError
from sqlalchemy import text
from typer.testing import CliRunner

from ronda import cli
from ronda.accounts import service
from ronda.body_limit import MAX_JSON_BODY_BYTES
from ronda.database import open_transaction
from ronda.migration import migrate_database
from ronda.settings import Settings
from tests.support.clients import PASSWORD, read_error
from tests.support.servers import switch_to_empty_database, terminate_other_connections

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize("path", ["/health", "/ready"])
def test_probe_needs_no_session(anonymous, path):
    assert anonymous.get(path).status_code == 204


def test_process_is_healthy_but_not_ready_until_the_database_is_migrated(anonymous):
    with switch_to_empty_database():
        assert anonymous.get("/health").status_code == 204
        assert read_error(anonymous.get("/ready")) == (503, "serverError")


@pytest.mark.parametrize(
    ("alteration", "expected_status"),
    [("DROP COLUMN work_order", 503), ("ADD COLUMN weather text", 204)],
)
def test_readiness_needs_every_column_and_allows_more(anonymous, alteration, expected_status):
    with switch_to_empty_database():
        migrate_database()
        with open_transaction() as session:
            session.execute(text(f"ALTER TABLE visits {alteration}"))

        assert anonymous.get("/ready").status_code == expected_status


def test_lost_database_connection_fails_one_request_only(anonymous):
    with open_transaction() as session:
        session.connection()
        anonymous.get("/ready")
        terminate_other_connections(session)

        assert read_error(anonymous.get("/ready")) == (503, "serverError")
        assert anonymous.get("/ready").status_code == 204


def test_settings_error_names_the_missing_variable_and_no_value(settings, monkeypatch):
    monkeypatch.delenv("RONDA_SMTP_HOST")

    with pytest.raises(ValidationError, match="RONDA_SMTP_HOST") as error_info:
        Settings()

    assert "postgresql" not in str(error_info.value)


def test_unknown_route_gets_an_error_body(anonymous):
    assert read_error(anonymous.get("/unknown")) == (404, "notFound")


def test_malformed_json_gets_an_error_body(anonymous):
    response = anonymous.post("/auth/sign-in", content="{", headers=JSON_HEADERS)

    assert read_error(response) == (422, "invalidRequest")


@pytest.mark.parametrize("email", ["ana", "a\x00@example.com", "\ud83d@example.com"])
def test_validation_error_names_the_field_and_omits_the_input(anonymous, email):
    body = json.dumps({"email": email, "password": PASSWORD})

    response = anonymous.post("/auth/sign-up", content=body, headers=JSON_HEADERS)

    assert read_error(response) == (422, "invalidRequest")
    assert "body.email" in response.json()["message"]
    assert PASSWORD not in response.text


def test_unexpected_error_gets_an_error_body_and_rolls_back(sign_up, monkeypatch):
    client = sign_up(language="en")

    with monkeypatch.context() as patch:
        patch.setattr(service, "load_templates", lambda: 1 / 0)
        response = client.patch("/me", json={"language": "es"}, headers={"Connection": "close"})

    assert read_error(response) == (500, "serverError")
    assert client.get_account()["user"]["language"] == "en"


@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_body_is_refused(anonymous, is_chunked):
    body = b" " * (MAX_JSON_BODY_BYTES + 1)

    response = anonymous.post(
        "/auth/sign-in", content=iter([body]) if is_chunked else body, headers=JSON_HEADERS
    )

    assert read_error(response) == (413, "limitExceeded")


def test_large_json_response_is_compressed(admin):
    assert admin.get("/templates").headers["Content-Encoding"] == "gzip"


def test_openapi_declares_the_error_body_for_every_route():
    schema = json.loads(CliRunner().invoke(cli.app, ["openapi"]).stdout)

    references = {
        response["content"]["application/json"]["schema"]["$ref"]
        for path in schema["paths"].values()
        for operation in path.values()
        for status, response in operation["responses"].items()
        if status[0] in "45"
    }
    assert references == {"#/components/schemas/ErrorBody"}
