"""Every operation type against every kind of caller."""

from uuid import uuid4

import pytest
from pydantic import TypeAdapter
from pydantic_core import to_jsonable_python

from ronda.clock import get_current_time
from ronda.sync.operations import Operation
from tests.access.matrix import (
    ADMIN,
    ALLOWED,
    AUTHOR,
    CREW,
    FOLLOW_UP_READERS,
    OFFICE,
    build_outcomes,
    collect_outcomes,
)
from tests.support.payloads import build_payloads
from tests.support.records import build_change, build_edit_payload, build_follow_up_edit

# Work that was done before the removal still arrives.
LATE_SENDERS = {"removed_field"}

SENDERS = {
    "visit.submit": CREW | LATE_SENDERS,
    "visit.edit": OFFICE | AUTHOR,
    "customer.create": OFFICE | CREW | LATE_SENDERS,
    "customer.edit": OFFICE | CREW,
    "customer.merge": OFFICE,
    "site.create": OFFICE | CREW | LATE_SENDERS,
    "site.edit": OFFICE | CREW,
    "site.merge": OFFICE,
    "form.publish": ADMIN,
    "form.archive": ADMIN,
    "followUp.edit": FOLLOW_UP_READERS,
    "followUp.addNote": FOLLOW_UP_READERS,
    "report.send": OFFICE,
    "company.edit": ADMIN,
    "member.invite": ADMIN,
    "member.approve": ADMIN,
    "member.setRole": ADMIN,
    "member.remove": ADMIN,
}


def collect_operation_outcomes(scenario, operation_type, payload):
    operation = scenario.company.admin.build_operation(operation_type, payload)

    def get_outcome(client):
        request = {"deviceId": uuid4(), "sentAt": get_current_time(), "operations": [operation]}
        response = client.post("/sync/operations", json=to_jsonable_python(request))
        error = response.json()["results"][0]["error"] if response.is_success else response.json()
        return error["code"] if error else ALLOWED

    return collect_outcomes(scenario, get_outcome)


def test_every_operation_type_has_a_row():
    assert SENDERS.keys() == TypeAdapter(Operation).json_schema()["discriminator"]["mapping"].keys()


@pytest.mark.parametrize("operation_type", SENDERS)
def test_operation_admits_only_its_senders(scenario, operation_type):
    payload = build_payloads(scenario.company)[operation_type]

    outcomes = collect_operation_outcomes(scenario, operation_type, payload)

    assert outcomes == build_outcomes(SENDERS[operation_type])


def test_only_the_office_voids_a_visit(scenario):
    change = build_change("header", "voidReason", "Duplicate")
    payload = build_edit_payload([change], visitId=scenario.company.visit_id)

    assert collect_operation_outcomes(scenario, "visit.edit", payload) == build_outcomes(OFFICE)


@pytest.mark.parametrize("key", ["assigneeId", "dueDate"])
def test_only_the_office_schedules_a_follow_up(scenario, key):
    values = {"assigneeId": scenario.callers["field"].user_id, "dueDate": "2027-02-01"}
    payload = build_follow_up_edit(scenario.company.visit_id, {key: values[key]})

    assert collect_operation_outcomes(scenario, "followUp.edit", payload) == build_outcomes(OFFICE)
