"""Runs the worker and a second API server as real processes."""

import os
import socket
import subprocess
import sys
from contextlib import contextmanager

import httpx
import pytest
import redis

from tests.support.clients import PASSWORD
from tests.support.concurrency import wait_until
from tests.support.records import publish_form, submit_bad_visit
from tests.support.replica import pull_records
from tests.support.servers import LOOPBACK_HOST, REDIS_URL

WORKER_ARGUMENTS = ("celery", "-A", "ronda.worker:celery_app", "worker", "--concurrency=1")


@contextmanager
def run_python_module(*arguments, **options):
    with subprocess.Popen([sys.executable, "-m", *arguments], **options) as process:
        try:
            yield
        finally:
            process.terminate()


@pytest.fixture(autouse=True)
def empty_task_queue(settings):
    """Removes earlier tests' notifications, which would also make a worker drain the outbox."""
    with redis.Redis.from_url(REDIS_URL) as client:
        client.delete(settings.task_queue)


@pytest.fixture
def client_without_redis(database, closed_port):
    """A client of an API process whose broker refuses connections."""
    with (
        socket.create_server((LOOPBACK_HOST, 0)) as listener,
        run_python_module(
            *("uvicorn", "--factory", "ronda.app:create_app", f"--fd={listener.fileno()}"),
            pass_fds=[listener.fileno()],
            env={**os.environ, "REDIS_URL": f"redis://{LOOPBACK_HOST}:{closed_port}"},
        ),
        httpx.Client(
            base_url=f"http://{LOOPBACK_HOST}:{listener.getsockname()[1]}",
            timeout=60,
            trust_env=False,
        ) as client,
    ):
        yield client


def test_commit_notifies_a_worker_that_has_no_schedule(sign_up, mailbox):
    client = sign_up()

    with run_python_module(*WORKER_ARGUMENTS):
        client.post("/me/request-verification")
        wait_until(lambda: mailbox.messages)

    assert [message["To"] for message in mailbox.messages] == [client.email]


def test_without_redis_requests_succeed_and_the_schedule_sends_their_mail(
    sign_up, client_without_redis, mailbox
):
    body = {"email": sign_up().email, "password": PASSWORD}

    assert client_without_redis.post("/auth/sign-in", json=body).status_code == 200
    assert client_without_redis.post("/auth/request-reset", json=body).status_code == 204
    with run_python_module(*WORKER_ARGUMENTS, "--beat"):
        wait_until(lambda: mailbox.messages)

    assert [message["To"] for message in mailbox.messages] == [body["email"]]


def test_without_redis_a_visit_arrives_and_its_mail_goes_out_once_after_the_restart(
    admin, manager, field_user, client_without_redis, mailbox
):
    for client in (field_user, manager):
        client.base_url = client_without_redis.base_url
        client.timeout = client_without_redis.timeout

    submit_bad_visit(field_user, publish_form(admin))
    assert len(pull_records(manager, "visits")) == 1
    with run_python_module(*WORKER_ARGUMENTS, "--beat"):
        wait_until(lambda: mailbox.messages)

    assert [message["To"] for message in mailbox.receive_messages()] == [manager.email]
