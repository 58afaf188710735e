"""Fixtures that run the real server on a database, task queue and SMTP server of its own."""

import os
import socket
from functools import partial
from uuid import uuid4

import httpx
import pytest
from aiosmtpd.controller import Controller

from ronda.database import get_engine
from ronda.migration import migrate_database
from ronda.settings import get_settings
from tests.support import servers
from tests.support.clients import build_client_options, sign_in_user, sign_up_user
from tests.support.mailbox import Mailbox
from tests.support.scenario import create_scenario


@pytest.fixture(scope="session")
def smtp_server():
    controller = Controller(
        Mailbox(), hostname=servers.LOOPBACK_HOST, port=servers.find_free_port(), ready_timeout=60
    )
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture(scope="session")
def media_store(tmp_path_factory):
    """A temporary directory, or a new prefix under the `s3://` URL in RONDA_TEST_BUCKET."""
    if bucket_url := os.environ.get("RONDA_TEST_BUCKET"):
        return f"{bucket_url}/{uuid4()}"
    return str(tmp_path_factory.mktemp("media"))


@pytest.fixture(scope="session")
def settings(smtp_server, media_store):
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
            "RONDA_MEDIA_STORE": media_store,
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
        yield build_client_options(base_url, transport)


@pytest.fixture
def anonymous(database, client_options):
    return httpx.Client(**client_options)


@pytest.fixture
def sign_up(database, client_options):
    """A function that creates an account and returns its signed-in client."""
    return partial(sign_up_user, client_options)


@pytest.fixture
def sign_in(database, client_options):
    """A function that signs a client's user in on another device."""

    def add_device(client):
        other_client = sign_in_user(client_options, client.email)
        other_client.company_id = client.company_id
        other_client.membership_id = client.membership_id
        return other_client

    return add_device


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


@pytest.fixture(scope="session")
def stored_scenario(client_options):
    servers.delete_all_rows()
    return create_scenario(client_options)


@pytest.fixture
def scenario(stored_scenario):
    """Two companies with every kind of record and caller. Use it instead of the fixtures above."""
    stored_scenario.restore_rows()
    return stored_scenario
