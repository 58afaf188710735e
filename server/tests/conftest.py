"""Fixtures that run the real server on a database, task queue and SMTP server of its own."""

import socket
from uuid import uuid4

import httpx
import pytest
from aiosmtpd.controller import Controller

from ronda.database import get_engine
from ronda.migration import migrate_database
from ronda.settings import get_settings
from tests.support import servers
from tests.support.clients import PASSWORD, UserClient, read_json
from tests.support.mailbox import Mailbox


@pytest.fixture(scope="session")
def smtp_server():
    controller = Controller(
        Mailbox(), hostname=servers.LOOPBACK_HOST, port=servers.find_free_port(), ready_timeout=60
    )
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture(scope="session")
def settings(smtp_server, tmp_path_factory):
    """The server's settings, also in the environment. Change one with `monkeypatch.setattr`."""
    with (
        servers.create_temporary_database() as database_url,
        servers.create_temporary_queue() as task_queue,
        pytest.MonkeyPatch.context() as monkeypatch,
    ):
        environment = {
            "DATABASE_URL": database_url,
            "REDIS_URL": servers.REDIS_URL,
            "RONDA_TASK_QUEUE": task_queue,
            "RONDA_MEDIA_STORE": str(tmp_path_factory.mktemp("media")),
            "RONDA_SMTP_HOST": smtp_server.hostname,
            "RONDA_SMTP_PORT": str(smtp_server.port),
            "RONDA_SMTP_SECURITY": "none",
            "RONDA_MAIL_FROM": "Ronda <ronda@example.com>",
            "RONDA_OPERATOR_EMAIL": "operator@example.com",
            "RONDA_BCRYPT_COST": "4",
        }
        for name, value in environment.items():
            monkeypatch.setenv(name, value)
        get_settings.cache_clear()
        get_engine.cache_clear()
        migrate_database()
        yield get_settings()
        get_engine().dispose()


@pytest.fixture
def database(settings):
    """Starts the test on empty tables. Read and write them with `open_transaction()`."""
    servers.delete_all_rows()


@pytest.fixture
def mailbox(database, smtp_server):
    smtp_server.handler = Mailbox()
    return smtp_server.handler


@pytest.fixture
def closed_port():
    """A loopback port that the test holds and that refuses connections."""
    with socket.socket() as reservation:
        reservation.bind((servers.LOOPBACK_HOST, 0))
        yield reservation.getsockname()[1]


@pytest.fixture(scope="session")
def client_options(settings):
    with servers.run_api_server() as base_url, httpx.HTTPTransport() as transport:
        yield {"base_url": base_url, "transport": transport, "timeout": 60, "trust_env": False}


@pytest.fixture
def anonymous(database, client_options):
    return httpx.Client(**client_options)


@pytest.fixture
def sign_up(anonymous, client_options):
    """A function that creates an account and returns its signed-in client."""

    def sign_up_user(display_name="Noor Haddad", *, email=None, language="en"):
        body = {
            "email": email or f"user-{uuid4().hex[:8]}@example.com",
            "password": PASSWORD,
            "displayName": display_name,
            "language": language,
        }
        session_response = read_json(anonymous.post("/auth/sign-up", json=body))
        return UserClient(session_response=session_response, **client_options)

    return sign_up_user


@pytest.fixture
def sign_in(anonymous, client_options):
    """A function that signs a client's user in on another device."""

    def sign_in_user(client):
        body = {"email": client.email, "password": PASSWORD}
        session_response = read_json(anonymous.post("/auth/sign-in", json=body))
        other_client = UserClient(session_response=session_response, **client_options)
        other_client.company_id = client.company_id
        other_client.membership_id = client.membership_id
        return other_client

    return sign_in_user


@pytest.fixture
def admin(sign_up):
    return sign_up("Ada Reyes", email="admin@example.com").create_company()


@pytest.fixture
def company_id(admin):
    return admin.company_id


@pytest.fixture
def manager(sign_up, company_id):
    return sign_up("Max Okafor", email="manager@example.com").join_company(
        company_id, role="manager"
    )


@pytest.fixture
def viewer(sign_up, company_id):
    return sign_up("Vera Lind", email="viewer@example.com").join_company(company_id, role="viewer")


@pytest.fixture
def field_user(sign_up, company_id):
    client = sign_up("Félix Mora", email="field@example.com")
    return client.join_company(company_id, role="field").start_trial()


@pytest.fixture
def other_admin(sign_up):
    """The admin of another company."""
    return sign_up("Omar Stone", email="other-admin@example.com").create_company("Stone Roofing")
