from datetime import timedelta

import pytest
from sqlalchemy import select, update

from ronda.accounts.models import MailedCode
from ronda.accounts.users import create_user
from ronda.database import open_transaction
from ronda.mail.models import OutboxMail
from tests.support.clients import PASSWORD, read_error, read_json
from tests.support.concurrency import run_concurrently

EMAIL = "ana@example.com"
NEW_PASSWORD = "a brand new password"


@pytest.fixture
def user(sign_up):
    return sign_up(email=EMAIL, language="es")


@pytest.fixture
def request_code(anonymous, mailbox):
    def request_reset_code():
        anonymous.post("/auth/request-reset", json={"email": EMAIL})
        return mailbox.receive_code(EMAIL)

    return request_reset_code


def confirm_reset(client, code, password=NEW_PASSWORD, email=EMAIL):
    body = {"email": email, "code": code, "password": password}
    return client.post("/auth/confirm-reset", json=body)


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_reset_replaces_the_password(anonymous, user, request_code):
    confirm_reset(anonymous, request_code())

    statuses = [
        anonymous.post("/auth/sign-in", json={"email": EMAIL, "password": password}).status_code
        for password in (PASSWORD, NEW_PASSWORD)
    ]
    assert statuses == [401, 200]


def test_reset_signs_in_and_ends_other_sessions(anonymous, user, request_code):
    token = read_json(confirm_reset(anonymous, request_code()))["token"]

    assert anonymous.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code == 200
    assert user.get("/me").status_code == 401


def test_code_mail_is_in_the_users_language(user, request_code, mailbox):
    code = request_code()

    assert mailbox.messages[0]["Subject"] == f"{code} es su código de Ronda"


def test_unknown_address_gets_the_same_responses_and_no_mail(anonymous, mailbox):
    response = anonymous.post("/auth/request-reset", json={"email": EMAIL})

    assert response.status_code == 204
    assert read_error(confirm_reset(anonymous, "123456")) == (422, "invalidCode")
    assert mailbox.receive_messages() == []


def test_pasted_code_may_hold_spaces(anonymous, user, request_code):
    code = request_code()

    assert confirm_reset(anonymous, f" {code[:3]} {code[3:]}\n").status_code == 200


def test_code_works_once_even_for_concurrent_requests(anonymous, user, request_code):
    code = request_code()

    responses = run_concurrently(*[lambda: confirm_reset(anonymous, code)] * 3)

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(
    anonymous, user, request_code, wrong_attempt_count, expected_status
):
    code = request_code()
    for _ in range(wrong_attempt_count):
        confirm_reset(anonymous, build_wrong_code(code))

    assert confirm_reset(anonymous, code).status_code == expected_status


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(13, 200), (15, 422)])
def test_code_lasts_15_minutes(anonymous, user, request_code, age_minutes, expected_status):
    code = request_code()
    with open_transaction() as session:
        expires_at = MailedCode.expires_at - timedelta(minutes=age_minutes)
        session.execute(update(MailedCode).values(expires_at=expires_at))

    assert confirm_reset(anonymous, code).status_code == expected_status


def test_resent_code_gets_new_attempts(anonymous, user, request_code):
    wrong_code = build_wrong_code(request_code())
    for _ in range(5):
        confirm_reset(anonymous, wrong_code)

    assert confirm_reset(anonymous, request_code()).status_code == 200


def test_refused_password_does_not_use_up_the_code(anonymous, user, request_code):
    code = request_code()

    assert read_error(confirm_reset(anonymous, code, password="short")) == (422, "passwordTooShort")
    assert confirm_reset(anonymous, code).status_code == 200


def test_code_does_not_open_another_account(anonymous, user, sign_up, request_code):
    response = confirm_reset(anonymous, request_code(), email=sign_up().email)

    assert read_error(response) == (422, "invalidCode")


def test_database_holds_no_readable_code_after_delivery(user, request_code):
    request_code()

    with open_transaction() as session:
        assert session.scalar(select(MailedCode.code_hash)).startswith("$2b$")
        assert session.scalars(select(OutboxMail.content)).all() == [None]


def test_imported_account_opens_only_through_a_reset(anonymous, request_code):
    with open_transaction() as session:
        create_user(session, email=EMAIL, display_name="Ana", language="en", password_hash=None)
    body = {"email": EMAIL, "password": PASSWORD, "displayName": "Someone", "language": "en"}

    assert read_error(anonymous.post("/auth/sign-up", json=body)) == (409, "emailTaken")
    assert read_error(anonymous.post("/auth/sign-in", json=body)) == (401, "invalidCredentials")
    account = read_json(confirm_reset(anonymous, request_code()))["account"]
    assert (account["user"]["displayName"], account["user"]["isEmailVerified"]) == ("Ana", True)


def test_verification_code_proves_the_mailbox(user, mailbox):
    user.post("/me/request-verification")

    response = user.post("/me/confirm-verification", json={"code": mailbox.receive_code(EMAIL)})

    assert read_json(response)["user"]["isEmailVerified"] is True


def test_verification_code_cannot_reset_the_password(anonymous, user, mailbox):
    user.post("/me/request-verification")

    response = confirm_reset(anonymous, mailbox.receive_code(EMAIL))

    assert read_error(response) == (422, "invalidCode")
