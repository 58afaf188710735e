"""An API process under a memory cap, in which a request that takes too much memory fails."""

import sys
from copy import copy

import pytest

from tests.support.processes import run_api_process
from tests.support.records import set_role

MEMORY_CAP_KIB = 768 * 1024


@pytest.fixture(scope="package")
def capped_api_url(settings):
    # Linux counts every writable private mapping toward the data limit.
    shell_command = ["sh", "-c", f'ulimit -d {MEMORY_CAP_KIB}; exec "$@"', "sh"]
    with run_api_process([*shell_command, sys.executable]) as client_options:
        yield client_options["base_url"]


@pytest.fixture
def client(scenario, capped_api_url):
    """An admin with the field role, connected to the capped process."""
    admin = copy(scenario.company.admin)
    admin.base_url = capped_api_url
    set_role(admin, admin, "admin", has_field_role=True)
    return admin
