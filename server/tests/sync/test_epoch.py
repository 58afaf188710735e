from itertools import permutations
from uuid import uuid4

import pytest
from typer.testing import CliRunner

from ronda import cli
from ronda.database import open_transaction
from ronda.sync.models import Epoch
from tests.support.records import (
    build_change,
    build_edit_payload,
    build_follow_up_edit,
    build_publish_payload,
    edit_visit,
    get_past_time,
    publish_form,
    read_failure,
    submit_bad_visit,
    submit_visit,
)
from tests.support.replica import create_replica, pull_records, pull_visit


def start_new_epoch():
    assert CliRunner().invoke(cli.app, ["new-epoch"]).exit_code == 0


def resend_operation(client, operation_type, payload):
    operation = client.build_operation(operation_type, payload)
    return client.push_operations([operation], resentOperationIds=[operation["id"]])[0]


def test_each_restore_gives_the_account_another_epoch(admin):
    epochs = {admin.get_account()["epoch"]}

    for _ in range(2):
        start_new_epoch()
        epochs.add(admin.get_account()["epoch"])

    assert len(epochs) == 3


def test_new_epoch_resets_the_cursor(admin):
    replica = create_replica(admin)

    start_new_epoch()

    assert replica.pull_page()["isReset"]


@pytest.mark.parametrize("arrival_order", list(permutations(range(3))), ids=str)
def test_resent_edits_restore_the_latest_value(admin, manager, field_user, form, arrival_order):
    visit_id = submit_visit(field_user, form)
    clients = [field_user, manager, admin]
    start_new_epoch()

    for index in arrival_order:
        change = build_change("header", "workOrder", f"WO-{index}")
        edited_at = get_past_time(days=3 - index)
        edit_visit(clients[index], visit_id, change, baseRevision=index + 1, editedAt=edited_at)

    visit = pull_visit(admin, visit_id)
    assert (visit["workOrder"], visit["revision"]) == ("WO-2", 4)


def test_resent_versions_regain_their_numbers_in_any_order(admin, form):
    second, third = [build_publish_payload(formId=form.id, baseVersion=base) for base in (1, 2)]
    start_new_epoch()

    resend_operation(admin, "form.publish", third)
    resend_operation(admin, "form.publish", second)

    records = create_replica(admin).records
    assert records["forms"][form.id]["currentVersionId"] == str(third["formVersionId"])
    assert records["formVersions"][second["formVersionId"]]["version"] == 2


def test_resent_version_that_was_superseded_still_accepts_its_visits(admin, field_user, form):
    lost_payload = build_publish_payload(formId=form.id, baseVersion=1)
    start_new_epoch()
    current_form = publish_form(admin, formId=form.id, baseVersion=1)

    resend_operation(admin, "form.publish", lost_payload)
    visit_id = submit_visit(field_user, form, formVersionId=lost_payload["formVersionId"])

    records = create_replica(admin).records
    assert visit_id in records["visits"]
    assert records["forms"][form.id]["currentVersionId"] == str(current_form.version_id)


def test_resent_operation_waits_for_the_assignment_that_allowed_it(field_user, coworker, form):
    visit_id = submit_bad_visit(field_user, form)
    start_new_epoch()

    result = resend_operation(
        coworker, "followUp.edit", build_follow_up_edit(visit_id, {"state": "closed"})
    )

    assert read_failure(result) == ("retry", "forbidden")


def test_resent_operation_stops_waiting_for_permission_after_14_days(field_user, coworker, form):
    visit_id = submit_bad_visit(field_user, form)
    with open_transaction() as session:
        session.add(Epoch(started_at=get_past_time(days=15)))

    result = resend_operation(
        coworker, "followUp.edit", build_follow_up_edit(visit_id, {"state": "closed"})
    )

    assert read_failure(result) == ("refused", "forbidden")


def test_undone_edit_stays_undone_when_it_is_resent_last(manager, field_user, form):
    visit_id = submit_visit(field_user, form, workOrder="WO-1")
    start_new_epoch()

    for client, work_order, age_days in [(manager, "WO-1", 1), (field_user, "WO-7", 2)]:
        change = build_change("header", "workOrder", work_order)
        edit_visit(client, visit_id, change, editedAt=get_past_time(days=age_days))

    assert pull_visit(manager, visit_id)["workOrder"] == "WO-1"


def test_follow_up_stays_closed_when_its_bad_result_is_resent_last(manager, field_user, form):
    visit_id = submit_visit(field_user, form)
    changes = [build_change("value", "rails", "fail")]
    bad_edit = build_edit_payload(changes, visitId=visit_id, editedAt=get_past_time(days=2))
    close = build_follow_up_edit(visit_id, {"state": "closed"}, editedAt=get_past_time(days=1))
    start_new_epoch()

    resend_operation(manager, "followUp.edit", close)
    resend_operation(field_user, "visit.edit", bad_edit)

    [follow_up] = pull_records(manager, "followUps").values()
    assert follow_up["state"] == "closed"


def test_new_operation_waits_for_a_follow_up_that_the_restore_lost(manager, field_user, form):
    visit_id = submit_visit(field_user, form)
    close = build_follow_up_edit(visit_id, {"state": "closed"}, answer_key=f"finish:{uuid4()}")
    start_new_epoch()

    result = manager.push_operation("followUp.edit", close)

    assert read_failure(result) == ("retry", "missingDependency")
