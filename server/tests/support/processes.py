"""Runs the server's programs as child processes, with the test's settings."""

import subprocess
from contextlib import contextmanager

import httpx

from tests.support.clients import build_client_options
from tests.support.concurrency import wait_until
from tests.support.servers import LOOPBACK_HOST, find_free_port


@contextmanager
def run_process(command, **options):
    with subprocess.Popen(command, **options) as process:
        try:
            yield process
        finally:
            process.terminate()


@contextmanager
def run_api_process(python_command, **options):
    """Start uvicorn with `python_command`, and yield the options of an `httpx.Client` for it."""
    port = str(find_free_port())
    arguments = ["--factory", "ronda.app:create_app", "--host", LOOPBACK_HOST, "--port", port]
    with (
        run_process([*python_command, "-m", "uvicorn", *arguments], **options) as process,
        httpx.HTTPTransport() as transport,
    ):
        client_options = build_client_options(f"http://{LOOPBACK_HOST}:{port}", transport)
        wait_until(lambda: _is_serving(process, httpx.Client(**client_options)))
        yield client_options


def _is_serving(process, client):
    assert process.poll() is None, f"The API process exited with status {process.returncode}."
    try:
        return client.get("/health").is_success
    except httpx.ConnectError:
        return False
