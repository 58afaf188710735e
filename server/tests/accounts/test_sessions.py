import unicodedata
from datetime import timedelta

import pytest
from sqlalchemy import select, update

from ronda.accounts import tasks
from ronda.accounts.models import SessionToken, User
from ronda.clock import get_current_time
from ronda.database import open_transaction
from tests.support.clients import PASSWORD, read_error, read_json
from tests.support.concurrency import run_concurrently


def post_sign_up(client, email="ana@example.com", password=PASSWORD):
    body = {"email": email, "password": password, "displayName": " Ana Peña ", "language": "es"}
    return client.post("/auth/sign-up", json=body)


def post_sign_in(client, email="ana@example.com", password=PASSWORD):
    return client.post("/auth/sign-in", json={"email": email, "password": password})


def set_token_lifetime(client, lifetime):
    with open_transaction() as session:
        session.execute(
            update(SessionToken)
            .where(SessionToken.user_id == client.user_id)
            .values(expires_at=get_current_time() + lifetime)
        )


def test_sign_up_returns_an_account_without_company_or_plan(anonymous):
    account = read_json(post_sign_up(anonymous))["account"]

    assert account["user"]["displayName"] == "Ana Peña"
    assert account["user"]["language"] == "es"
    assert account["user"]["isEmailVerified"] is False
    assert account["memberships"] == []
    assert account["entitlement"]["plan"] == "none"
    assert account["entitlement"]["isTrialAvailable"] is True


def test_address_ignores_case_and_outer_spaces(anonymous):
    post_sign_up(anonymous, email="  Ana@Example.COM ")

    response = post_sign_in(anonymous, email="ANA@example.com\N{NO-BREAK SPACE}")

    assert read_json(response)["account"]["user"]["email"] == "ana@example.com"


def test_concurrent_sign_ups_create_one_account(anonymous):
    responses = run_concurrently(*[lambda: post_sign_up(anonymous)] * 2)

    assert sorted(map(read_error, responses)) == [(200, None), (409, "emailTaken")]


@pytest.mark.parametrize(
    ("password", "expected_result"),
    [
        ("a" * 7, (422, "passwordTooShort")),
        ("a" * 8, (200, None)),
        ("a" * 72, (200, None)),
        ("a" * 73, (422, "passwordTooLong")),
        ("ñ" * 37, (422, "passwordTooLong")),
    ],
)
def test_password_length_limits(anonymous, password, expected_result):
    assert read_error(post_sign_up(anonymous, password=password)) == expected_result


def test_password_matches_in_either_unicode_form(anonymous):
    post_sign_up(anonymous, password="contraseña")

    response = post_sign_in(anonymous, password=unicodedata.normalize("NFD", "contraseña"))

    assert response.status_code == 200


def test_wrong_password_and_unknown_address_get_the_same_response(anonymous):
    post_sign_up(anonymous)

    wrong_password = post_sign_in(anonymous, password="not the password")
    unknown_address = post_sign_in(anonymous, email="nobody@example.com")

    assert read_error(wrong_password) == (401, "invalidCredentials")
    assert unknown_address.json() == wrong_password.json()


def test_password_and_token_are_stored_hashed(sign_up):
    client = sign_up()

    with open_transaction() as session:
        assert session.scalar(select(User.password_hash)).startswith("$2b$")
        assert client.token.encode() not in session.scalar(select(SessionToken.token_hash))


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer unknown"}])
def test_account_needs_a_valid_token(anonymous, headers):
    assert read_error(anonymous.get("/me", headers=headers)) == (401, "unauthenticated")


def test_sign_out_ends_only_that_session(sign_up, sign_in):
    phone = sign_up()
    tablet = sign_in(phone)

    phone.post("/auth/sign-out")

    assert phone.get("/me").status_code == 401
    assert tablet.get("/me").status_code == 200


def test_expired_token_is_refused(sign_up):
    client = sign_up()
    set_token_lifetime(client, timedelta(minutes=-1))

    assert read_error(client.get("/me")) == (401, "unauthenticated")


def test_syncing_renews_the_token(sign_up):
    client = sign_up()
    set_token_lifetime(client, timedelta(days=2))

    client.get_account()

    with open_transaction() as session:
        expires_at = session.scalar(select(SessionToken.expires_at))
    assert expires_at > get_current_time() + timedelta(days=89)


def test_cleanup_deletes_only_expired_tokens(sign_up):
    expired_client, current_client = sign_up(), sign_up()
    set_token_lifetime(expired_client, timedelta(minutes=-1))

    tasks.delete_expired_rows()

    with open_transaction() as session:
        assert session.scalars(select(SessionToken.user_id)).all() == [current_client.user_id]
