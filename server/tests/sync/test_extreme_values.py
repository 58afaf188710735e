"""Puts extreme values into valid operations, since generated requests never reach a handler.

A push answers 200 even when a handler raises, and the phone would retry that operation forever.
"""

import json
from uuid import uuid4

import pytest
from pydantic_core import to_jsonable_python

from ronda.clock import get_current_time
from ronda.sync.handlers import HANDLERS
from tests.support.clients import read_json
from tests.support.jobs import download_file, request_export
from tests.support.payloads import build_payloads
from tests.support.records import set_role
from tests.support.replica import create_replica

EXTREME_VALUES = [
    None,
    "",
    "\x00",
    "\ud83d",
    "=1\r\nBcc: {a}",
    -1,
    10**400,
    1e308,
    float("nan"),
    {"\ud83d": 1},
    "0001-01-01",
    "1900-01-01T23:59:00+23:59",
    "3000-01-01T00:00:00Z",
]


def list_paths(value, path=()):
    """Return the path of every value inside `value`, as a tuple of keys and indexes."""
    if isinstance(value, list):
        value = dict(enumerate(value))
    children = value.items() if isinstance(value, dict) else ()
    return [path, *(item for key, child in children for item in list_paths(child, (*path, key)))]


def replace_value(document, path, value):
    if not path:
        return value
    document[path[0]] = replace_value(document[path[0]], path[1:], value)
    return document


@pytest.mark.parametrize("operation_type", HANDLERS)
def test_extreme_value_anywhere_breaks_no_push_pull_or_export(scenario, operation_type):
    admin = scenario.company.admin
    set_role(admin, admin, "admin", has_field_role=True)

    def build_operation():
        payload = build_payloads(scenario.company)[operation_type]
        return to_jsonable_python(admin.build_operation(operation_type, payload))

    for path in list_paths(build_operation()["payload"], ("payload",)):
        operations = [replace_value(build_operation(), path, value) for value in EXTREME_VALUES]
        envelope = {"deviceId": str(uuid4()), "sentAt": get_current_time().isoformat()}
        response = admin.post(
            "/sync/operations",
            content=json.dumps({**envelope, "operations": operations}),
            headers={"Content-Type": "application/json"},
        )
        assert "serverError" not in str(read_json(response)), path

    assert create_replica(admin).records["visits"]
    assert download_file(admin, request_export(admin))
