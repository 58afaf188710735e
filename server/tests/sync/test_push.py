from functools import partial
from uuid import UUID, uuid4

import pytest

from ronda.database import open_transaction
from ronda.sync.handlers import HANDLERS
from tests.support.clients import read_error
from tests.support.concurrency import run_concurrently
from tests.support.records import (
    build_change,
    build_content,
    build_customer_payload,
    build_edit_payload,
    build_publish_payload,
    build_visit_payload,
    create_customer,
    publish_form,
    read_failure,
    remove_member,
    set_role,
    submit_visit,
)
from tests.support.replica import create_replica, pull_records, pull_visit
from tests.support.servers import terminate_other_connections


def build_submission(client, form, **overrides):
    return client.build_operation("visit.submit", build_visit_payload(form, **overrides))


def test_push_needs_a_session(anonymous):
    assert read_error(anonymous.post("/sync/operations", json={})) == (401, "unauthenticated")


def test_empty_push_refuses_an_ended_session(admin):
    admin.post("/auth/sign-out")

    response = admin.post_operations([])

    assert read_error(response) == (401, "unauthenticated")


def test_push_of_an_ended_session_changes_nothing(admin, manager):
    operation = manager.build_operation("customer.create", build_customer_payload())
    change_counter = admin.pull_page()["changeCounter"]
    manager.post("/auth/sign-out")

    response = manager.post_operations([operation])

    assert read_error(response) == (401, "unauthenticated")
    assert admin.pull_page()["changeCounter"] == change_counter


def test_push_on_a_lost_connection_fails_once_and_then_applies(field_user, form):
    operation = build_submission(field_user, form)
    with open_transaction() as session:
        # While this connection is held, the server caches its cursors on another.
        session.connection()
        submit_visit(field_user, form)
        terminate_other_connections(session)

        response = field_user.post_operations([operation])
        results = field_user.push_operations([operation])

    assert read_error(response) == (503, "serverError")
    assert list(map(read_failure, results)) == [("applied", None)]


def test_lost_response_and_two_simultaneous_retries_leave_one_visit(
    field_user, manager, form, mailbox
):
    operation = build_submission(field_user, form, content=build_content({"rails": "fail"}))
    push_operation = partial(field_user.push_operations, [operation])

    push_operation()
    retries = run_concurrently(push_operation, push_operation)

    assert [results[0]["outcome"] for results in retries] == ["applied", "applied"]
    assert [visit["revision"] for visit in pull_records(manager, "visits").values()] == [1]
    assert len(pull_records(manager, "followUps")) == 1
    assert len(mailbox.receive_messages()) == 1


def test_simultaneous_first_attempts_apply_a_batch_once(field_user, form):
    visit_id = submit_visit(field_user, form)
    operations = [
        field_user.build_operation(
            "visit.edit",
            build_edit_payload([build_change("value", "remarks", text)], visitId=visit_id),
        )
        for text in ("first", "second")
    ]

    run_concurrently(*[partial(field_user.push_operations, operations)] * 4)

    assert pull_visit(field_user, visit_id)["revision"] == 3


def test_second_operation_for_one_visit_is_a_duplicate(field_user, manager, form, mailbox):
    payload = build_visit_payload(form, content=build_content({"rails": "fail"}))

    field_user.apply_operation("visit.submit", payload)
    field_user.apply_operation("visit.submit", payload)

    assert len(pull_records(manager, "visits")) == 1
    assert len(mailbox.receive_messages()) == 1


def test_replay_is_acknowledged_after_the_permission_ended(admin, manager):
    operation = manager.build_operation("customer.create", build_customer_payload())
    manager.push_operations([operation])
    remove_member(admin, manager)

    assert manager.push_operations([operation])[0]["outcome"] == "applied"


@pytest.mark.parametrize(
    ("overrides", "expected_failure"),
    [
        ({"lat": 91}, ("refused", "invalidRequest")),
        ({"startedAt": "0001-01-01T00:00:00+14:00"}, ("refused", "invalidRequest")),
        ({"workOrder": "x" * 501}, ("refused", "limitExceeded")),
        ({"content": build_content({"remarks": "x" * 10_001})}, ("refused", "limitExceeded")),
        ({"customerId": UUID(int=1)}, ("retry", "missingDependency")),
        ({"siteId": UUID(int=1)}, ("retry", "missingDependency")),
        ({"formVersionId": UUID(int=1)}, ("retry", "missingDependency")),
    ],
)
def test_failed_operation_does_not_stop_the_batch(field_user, form, overrides, expected_failure):
    operations = [
        build_submission(field_user, form, workOrder="A"),
        build_submission(field_user, form, **overrides),
        build_submission(field_user, form, workOrder="C"),
    ]

    results = field_user.push_operations(operations)

    assert [result["id"] for result in results] == [str(item["id"]) for item in operations]
    assert list(map(read_failure, results)) == [
        ("applied", None),
        expected_failure,
        ("applied", None),
    ]
    visits = pull_records(field_user, "visits").values()
    assert {visit["workOrder"] for visit in visits} == {"A", "C"}


def test_unknown_operation_type_is_refused(admin):
    assert read_failure(admin.push_operation("visit.erase", {})) == ("refused", "invalidRequest")


@pytest.mark.parametrize(
    "operations", [[{"type": "visit.submit"}], [{"id": str(UUID(int=1))}] * 51]
)
def test_batch_without_ids_or_above_50_operations_is_refused(admin, operations):
    response = admin.post_operations(operations)

    assert read_error(response) == (422, "invalidRequest")


def test_server_fault_rolls_back_only_its_operation(field_user, form, monkeypatch):
    handle_creation = HANDLERS["customer.create"]

    def create_then_raise(**arguments):
        handle_creation(**arguments)
        raise RuntimeError("Injected fault.")

    monkeypatch.setitem(HANDLERS, "customer.create", create_then_raise)
    creation = field_user.build_operation("customer.create", build_customer_payload())

    results = field_user.push_operations([creation, build_submission(field_user, form)])

    assert list(map(read_failure, results)) == [("retry", "serverError"), ("applied", None)]
    assert pull_records(field_user, "customers") == {}


def test_connection_lost_inside_a_batch_acknowledges_nothing(field_user, form, monkeypatch):
    handle_submission = HANDLERS["visit.submit"]

    def disconnect_then_submit(**arguments):
        with open_transaction() as session:
            terminate_other_connections(session)
        handle_submission(**arguments)

    # This caches the form, which leaves the INSERT as the statement that fails.
    first_visit_id = submit_visit(field_user, form)
    operation = build_submission(field_user, form)
    with monkeypatch.context() as fault:
        fault.setitem(HANDLERS, "visit.submit", disconnect_then_submit)
        response = field_user.post_operations([operation])
    field_user.push_operations([operation])

    assert read_error(response) == (503, "serverError")
    visit_ids = pull_records(field_user, "visits").keys()
    assert visit_ids == {first_visit_id, operation["payload"]["visitId"]}


def test_operation_applies_once_its_dependency_has_arrived(field_user, form):
    customer_id = uuid4()
    operation = build_submission(field_user, form, customerId=customer_id)
    field_user.push_operations([operation])
    create_customer(field_user, customerId=customer_id)

    field_user.push_operations([operation])

    assert pull_visit(field_user, operation["payload"]["visitId"])["customerId"] == str(customer_id)


def test_batch_delivers_each_visit_to_its_own_company(field_user, admin, other_admin, form):
    first_operation = build_submission(field_user, form)
    field_user.join_company(other_admin.company_id, role="field")
    second_operation = build_submission(field_user, publish_form(other_admin))

    field_user.push_operations([first_operation, second_operation])

    assert list(pull_records(admin, "visits")) == [first_operation["payload"]["visitId"]]
    assert list(pull_records(other_admin, "visits")) == [second_operation["payload"]["visitId"]]


def test_non_member_changes_nothing(admin, other_admin):
    change_counter = admin.pull_page()["changeCounter"]
    other_admin.company_id = admin.company_id

    result = other_admin.push_operation("customer.create", build_customer_payload())

    assert read_failure(result) == ("refused", "notFound")
    assert admin.pull_page()["changeCounter"] == change_counter


def test_visit_cannot_reference_another_company(field_user, other_admin, form):
    payload = build_visit_payload(form, customerId=create_customer(other_admin))

    result = field_user.push_operation("visit.submit", payload)

    assert read_failure(result) == ("retry", "missingDependency")


def test_own_role_change_governs_the_rest_of_the_batch(admin, manager):
    set_role(admin, manager, "admin")
    demotion = {"membershipId": admin.membership_id, "role": "viewer", "hasFieldRole": False}

    results = admin.push_operations(
        [
            admin.build_operation("member.setRole", demotion),
            admin.build_operation("form.publish", build_publish_payload()),
        ]
    )

    assert list(map(read_failure, results)) == [("applied", None), ("refused", "forbidden")]


def test_result_carries_the_counter_of_the_pull_that_includes_it(field_user, form):
    replica = create_replica(field_user)

    result = field_user.apply_operation("visit.submit", build_visit_payload(form))

    assert replica.pull_page()["changeCounter"] == result["changeCounter"]
