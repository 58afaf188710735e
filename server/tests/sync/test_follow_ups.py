from uuid import uuid4, uuid5

import pytest

from ronda.clock import get_current_time
from tests.support.records import (
    build_change,
    build_content,
    build_follow_up_edit,
    build_instance,
    edit_follow_up,
    edit_visit,
    get_past_time,
    read_failure,
    submit_bad_visit,
    submit_visit,
)
from tests.support.replica import create_replica, pull_records, pull_visit


@pytest.fixture
def visit_id(field_user, form):
    return submit_bad_visit(field_user, form)


def pull_follow_up(client):
    [follow_up] = pull_records(client, "followUps").values()
    return follow_up


def list_thread(follow_up):
    return [(note["kind"], note["text"], note["isApplied"]) for note in follow_up["notes"]]


def push_note(client, visit_id, text, answer_key="rails"):
    ids = {"noteId": uuid4(), "followUpId": uuid5(visit_id, answer_key), "visitId": visit_id}
    payload = {**ids, "text": text, "photos": [], "createdAt": get_current_time()}
    return client.push_operation("followUp.addNote", payload)


def submit_item(client, form, instance, due_date):
    values = {f"finish:{instance['id']}": "fail", f"due:{instance['id']}": due_date}
    return submit_visit(client, form, content=build_content(values, instances=[instance]))


def test_bad_answer_opens_a_follow_up_with_a_derived_id(manager, visit_id):
    follow_up = pull_follow_up(manager)

    assert follow_up["id"] == str(uuid5(visit_id, "rails"))
    assert (follow_up["fieldId"], follow_up["state"], follow_up["notes"]) == ("rails", "open", [])


def test_follow_up_takes_the_due_date_of_its_item(field_user, form):
    instance = build_instance(1)

    submit_item(field_user, form, instance, "2027-03-04")

    follow_up = pull_follow_up(field_user)
    assert (follow_up["instanceId"], follow_up["dueDate"]) == (str(instance["id"]), "2027-03-04")


def test_corrected_due_date_reaches_the_follow_up(field_user, form):
    instance = build_instance(1)
    visit_id = submit_item(field_user, form, instance, "2027-03-04")

    edit_visit(field_user, visit_id, build_change("value", f"due:{instance['id']}", "2027-04-03"))

    assert pull_follow_up(field_user)["dueDate"] == "2027-04-03"


def test_answer_that_turns_bad_opens_a_follow_up(field_user, form):
    visit_id = submit_visit(field_user, form)

    edit_visit(field_user, visit_id, build_change("value", "rails", "fail"))

    assert pull_follow_up(field_user)["state"] == "open"
    assert pull_visit(field_user, visit_id)["badResultCount"] == 1


def test_answer_that_turns_good_adds_a_note_and_closes_nothing(field_user, visit_id):
    replica = create_replica(field_user)

    edit_visit(field_user, visit_id, build_change("value", "rails", "pass"))

    [follow_up] = replica.pull_page()["followUps"]
    assert follow_up["state"] == "open"
    assert list_thread(follow_up) == [("answerTurnedGood", None, True)]


def test_answer_that_turns_bad_again_reopens_the_follow_up(field_user, manager, visit_id):
    edit_visit(field_user, visit_id, build_change("value", "rails", "pass"))
    edit_follow_up(manager, visit_id, {"state": "closed"})

    edit_visit(field_user, visit_id, build_change("value", "rails", "fail"))

    follow_up = pull_follow_up(manager)
    assert (follow_up["state"], follow_up["closedAt"]) == ("open", None)
    assert follow_up["notes"][-1]["kind"] == "answerTurnedBad"


def test_close_made_before_a_new_bad_result_is_not_applied(field_user, manager, visit_id):
    edit_visit(field_user, visit_id, build_change("value", "rails", "pass"))
    edit_visit(field_user, visit_id, build_change("value", "rails", "fail"))

    edit_follow_up(manager, visit_id, {"state": "closed"}, editedAt=get_past_time(hours=1))

    assert pull_follow_up(manager)["state"] == "open"


def test_unrelated_correction_leaves_a_follow_up_closed(field_user, visit_id):
    edit_follow_up(field_user, visit_id, {"state": "closed"})

    edit_visit(field_user, visit_id, build_change("note", "rails", "North side"))

    follow_up = pull_follow_up(field_user)
    assert follow_up["state"] == "closed"
    assert follow_up["closedAt"] is not None


def test_thread_records_each_change_and_note(manager, coworker, visit_id):
    edit_follow_up(manager, visit_id, {"assigneeId": coworker.user_id, "dueDate": "2027-03-04"})
    edit_follow_up(coworker, visit_id, {"state": "in_progress"})
    push_note(coworker, visit_id, "Parts ordered")

    assert list_thread(pull_follow_up(manager)) == [
        ("assigneeId", str(coworker.user_id), True),
        ("dueDate", "2027-03-04", True),
        ("state", "in_progress", True),
        ("note", "Parts ordered", True),
    ]


def test_earlier_state_change_that_arrives_later_is_not_applied(field_user, manager, visit_id):
    edit_follow_up(manager, visit_id, {"state": "closed"})

    edit_follow_up(field_user, visit_id, {"state": "in_progress"}, editedAt=get_past_time(days=1))

    follow_up = pull_follow_up(manager)
    assert follow_up["state"] == "closed"
    assert list_thread(follow_up) == [("state", "closed", True), ("state", "in_progress", False)]


def test_note_waits_for_its_visit(field_user):
    result = push_note(field_user, uuid4(), "Repaired")

    assert read_failure(result) == ("retry", "missingDependency")


def test_note_is_kept_when_the_edit_that_opened_its_follow_up_lost(field_user, manager, form):
    visit_id = submit_visit(field_user, form)
    edit_visit(manager, visit_id, build_change("value", "ladders", "pass"))
    bad_change = build_change("value", "ladders", "fail")
    edit_visit(field_user, visit_id, bad_change, editedAt=get_past_time(hours=1))

    push_note(field_user, visit_id, "Cracked rung", answer_key="ladders")

    assert list_thread(pull_follow_up(manager)) == [
        ("answerTurnedGood", None, True),
        ("note", "Cracked rung", True),
    ]


def test_note_is_kept_when_its_item_was_removed_before_it_turned_bad(field_user, manager, form):
    instance = build_instance(1)
    answer_key = f"finish:{instance['id']}"
    visit_id = submit_visit(field_user, form, content=build_content(instances=[instance]))
    edit_visit(manager, visit_id, build_change("instance", instance["id"], None))
    edit_visit(field_user, visit_id, build_change("value", answer_key, "fail"))

    push_note(field_user, visit_id, "Scratched", answer_key=answer_key)

    assert list_thread(pull_follow_up(manager))[-1] == ("note", "Scratched", True)


def test_note_opens_no_follow_up_on_an_answer_that_cannot_be_bad(field_user, form):
    result = push_note(field_user, submit_visit(field_user, form), "Done", answer_key="remarks")

    assert read_failure(result) == ("refused", "notFound")


def test_note_opens_no_follow_up_on_a_visit_of_another_crew_member(field_user, coworker, form):
    result = push_note(coworker, submit_visit(field_user, form), "Done")

    assert read_failure(result) == ("refused", "notFound")


def test_former_assignee_delivers_a_note(manager, coworker, visit_id):
    edit_follow_up(manager, visit_id, {"assigneeId": coworker.user_id})
    edit_follow_up(manager, visit_id, {"assigneeId": None})

    push_note(coworker, visit_id, "Repaired")

    assert list_thread(pull_follow_up(manager))[-1] == ("note", "Repaired", True)


@pytest.mark.parametrize("client_name", ["viewer", "coworker"])
def test_member_who_cannot_see_a_follow_up_cannot_change_it(request, visit_id, client_name):
    client = request.getfixturevalue(client_name)

    results = [
        client.push_operation("followUp.edit", build_follow_up_edit(visit_id, {"state": "closed"})),
        push_note(client, visit_id, "Done"),
    ]

    assert list(map(read_failure, results)) == [("refused", "forbidden")] * 2


def test_field_user_cannot_assign(field_user, coworker, visit_id):
    payload = build_follow_up_edit(visit_id, {"assigneeId": coworker.user_id})

    result = field_user.push_operation("followUp.edit", payload)

    assert read_failure(result) == ("refused", "forbidden")


@pytest.mark.parametrize("assignee_name", ["viewer", "other_admin"])
def test_assignee_must_be_able_to_see_follow_ups(request, manager, visit_id, assignee_name):
    assignee = request.getfixturevalue(assignee_name)
    payload = build_follow_up_edit(visit_id, {"assigneeId": assignee.user_id})

    assert read_failure(manager.push_operation("followUp.edit", payload)) == ("refused", "notFound")
