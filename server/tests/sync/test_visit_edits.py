from datetime import timedelta
from functools import partial
from uuid import UUID

import pytest

from ronda.clock import get_current_time
from tests.support.concurrency import run_concurrently
from tests.support.records import (
    build_attachment,
    build_change,
    build_content,
    build_edit_payload,
    build_instance,
    edit_visit,
    get_past_time,
    read_failure,
    set_role,
    submit_visit,
)
from tests.support.replica import pull_records, pull_visit


@pytest.fixture
def visit_id(field_user, form):
    return submit_visit(field_user, form, content=build_content(notes={"rails": "original"}))


def build_note_change(text):
    return build_change("note", "rails", text)


def get_note(visit):
    return visit["content"]["answers"]["rails"]["note"]


def list_history(visit):
    return [
        (entry["before"]["value"], entry["after"]["value"], entry["isApplied"])
        for revision in visit["revisions"]
        for entry in revision["entries"]
    ]


def push_edit(client, visit_id, *changes):
    return client.push_operation("visit.edit", build_edit_payload(changes, visitId=visit_id))


def test_edit_creates_a_revision_with_old_and_new_values(field_user, visit_id):
    edit_visit(field_user, visit_id, build_note_change("corrected"))

    visit = pull_visit(field_user, visit_id)
    assert (visit["revision"], get_note(visit)) == (2, "corrected")
    assert list_history(visit) == [("original", "corrected", True)]


def test_edit_that_changes_nothing_creates_no_revision(field_user, visit_id):
    edit_visit(field_user, visit_id, build_note_change("original"))

    assert pull_visit(field_user, visit_id)["revision"] == 1


def test_concurrent_edits_of_different_values_both_survive(field_user, manager, visit_id):
    edit_visit(manager, visit_id, build_change("header", "workOrder", "WO-7"))
    edit_visit(field_user, visit_id, build_note_change("offline"), editedAt=get_past_time(days=1))

    visit = pull_visit(manager, visit_id)
    assert (visit["workOrder"], get_note(visit)) == ("WO-7", "offline")


def test_value_and_note_of_one_answer_merge_separately(field_user, manager, visit_id):
    edit_visit(manager, visit_id, build_change("value", "rails", "fail"))
    edit_visit(field_user, visit_id, build_note_change("offline"), editedAt=get_past_time(days=1))

    answer = pull_visit(manager, visit_id)["content"]["answers"]["rails"]
    assert answer == {"value": "fail", "note": "offline"}


def test_earlier_edit_that_arrives_later_stays_in_history(field_user, manager, visit_id):
    edit_visit(manager, visit_id, build_note_change("Tuesday"))
    edit_visit(field_user, visit_id, build_note_change("Monday"), editedAt=get_past_time(days=1))

    visit = pull_visit(field_user, visit_id)
    assert get_note(visit) == "Tuesday"
    assert list_history(visit) == [("original", "Tuesday", True), ("Tuesday", "Monday", False)]
    assert visit["revisions"][2]["entries"][0]["conflictingUserId"] == str(manager.user_id)


def test_fast_clock_does_not_defeat_a_later_edit(field_user, manager, visit_id):
    device_time = get_current_time() + timedelta(days=2)
    payload = build_edit_payload(
        [build_note_change("crew")], visitId=visit_id, editedAt=device_time
    )
    field_user.push_operations(
        [field_user.build_operation("visit.edit", payload)], sentAt=device_time
    )

    edit_visit(manager, visit_id, build_note_change("office"))

    visit = pull_visit(manager, visit_id)
    assert list_history(visit) == [("original", "crew", True), ("crew", "office", True)]
    assert visit["flags"] == ["clockSkew"]


def test_simultaneous_edits_leave_the_later_value_and_both_in_history(field_user, manager, form):
    visit_ids = [submit_visit(field_user, form) for _ in range(20)]
    earlier_time = get_past_time(hours=1)

    for visit_id in visit_ids:
        run_concurrently(
            partial(
                edit_visit, field_user, visit_id, build_note_change("crew"), editedAt=earlier_time
            ),
            partial(edit_visit, manager, visit_id, build_note_change("office")),
        )

    visits = pull_records(manager, "visits").values()
    assert [(visit["revision"], get_note(visit)) for visit in visits] == [(3, "office")] * 20
    for visit in visits:
        assert {new_value for _, new_value, _ in list_history(visit)} == {"crew", "office"}


def test_concurrently_added_instances_get_different_numbers(field_user, manager, visit_id):
    for client in (field_user, manager):
        instance = build_instance(1)
        edit_visit(client, visit_id, build_change("instance", instance["id"], instance))

    content = pull_visit(manager, visit_id)["content"]
    assert [instance["number"] for instance in content["instances"]] == [1, 2]
    assert content["lastInstanceNumbers"] == {"items": 2}


def test_attachments_are_added_and_removed_by_id(field_user, manager, form):
    removed, added = build_attachment(), build_attachment()
    visit_id = submit_visit(field_user, form, content=build_content(attachments=[removed]))

    edit_visit(manager, visit_id, build_change("attachment", removed["id"], None))
    edit_visit(field_user, visit_id, build_change("attachment", added["id"], added))

    visit = pull_visit(manager, visit_id)
    assert [item["id"] for item in visit["content"]["attachments"]] == [str(added["id"])]
    assert visit["revisions"][1]["entries"][0]["before"]["value"]["id"] == str(removed["id"])


def test_eleventh_attachment_is_refused(field_user, form):
    content = build_content(attachments=[build_attachment() for _ in range(10)])
    visit_id = submit_visit(field_user, form, content=content)
    attachment = build_attachment()

    result = push_edit(
        field_user, visit_id, build_change("attachment", attachment["id"], attachment)
    )

    assert read_failure(result) == ("refused", "limitExceeded")


@pytest.mark.parametrize(
    "change",
    [
        build_change("attachment", UUID(int=1), build_attachment()),
        build_change("header", "voidReason", " "),
    ],
)
def test_inconsistent_change_is_refused(manager, visit_id, change):
    assert read_failure(push_edit(manager, visit_id, change)) == ("refused", "invalidRequest")


def test_completing_a_visit_clears_its_flag(field_user, form):
    visit_id = submit_visit(field_user, form, content=build_content({}))

    edit_visit(field_user, visit_id, build_change("value", "rails", "pass"))

    assert pull_visit(field_user, visit_id)["flags"] == []


@pytest.mark.parametrize("client_name", ["viewer", "coworker"])
def test_only_the_author_and_the_office_can_edit(request, visit_id, client_name):
    result = push_edit(request.getfixturevalue(client_name), visit_id, build_note_change("other"))

    assert read_failure(result) == ("refused", "forbidden")


def test_author_who_became_a_viewer_cannot_edit(admin, field_user, visit_id):
    set_role(admin, field_user, "viewer")

    result = push_edit(field_user, visit_id, build_note_change("other"))

    assert read_failure(result) == ("refused", "forbidden")


def test_manager_voids_a_visit_with_a_reason(manager, visit_id):
    edit_visit(manager, visit_id, build_change("header", "voidReason", "Wrong company"))

    visit = pull_visit(manager, visit_id)
    assert visit["voidReason"] == "Wrong company"
    assert list_history(visit) == [(None, "Wrong company", True)]


def test_author_cannot_void_a_visit(field_user, visit_id):
    result = push_edit(field_user, visit_id, build_change("header", "voidReason", "Mistake"))

    assert read_failure(result) == ("refused", "forbidden")
