from uuid import uuid4, uuid5

from tests.support.clients import read_error
from tests.support.records import (
    build_change,
    build_content,
    edit_follow_up,
    edit_visit,
    remove_member,
    set_role,
    submit_bad_visit,
    submit_visit,
)
from tests.support.replica import Replica, create_replica


def test_non_member_cannot_pull(other_admin, company_id):
    assert read_error(other_admin.get(f"/companies/{company_id}/changes")) == (404, "notFound")


def test_removed_member_cannot_pull(admin, field_user, company_id):
    remove_member(admin, field_user)

    assert read_error(field_user.get(f"/companies/{company_id}/changes")) == (404, "notFound")


def test_field_user_sees_only_own_visits_and_follow_ups(field_user, coworker, form):
    visit_id = submit_bad_visit(field_user, form)
    submit_bad_visit(coworker, form)

    records = create_replica(field_user).records

    assert list(records["visits"]) == [visit_id]
    assert list(records["followUps"]) == [uuid5(visit_id, "rails")]


def test_visit_that_was_never_visible_is_not_named_in_a_removal(field_user, coworker, form):
    replica = create_replica(field_user)
    submit_bad_visit(coworker, form)

    page = replica.pull_page()

    assert (page["visits"], page["followUps"], page["removals"]) == ([], [], [])


def test_company_setting_shows_crew_all_visits(admin, field_user, coworker, form):
    visit_id = submit_bad_visit(coworker, form)
    replica = create_replica(field_user)

    admin.apply_operation("company.edit", {"changes": {"crewSeesAllVisits": True}})
    replica.pull_all_pages()

    assert (list(replica.records["visits"]), replica.records["followUps"]) == ([visit_id], {})


def test_demotion_resets_the_cursor(admin, manager, field_user, form):
    submit_visit(field_user, form)
    replica = create_replica(manager)
    set_role(admin, manager, "field")

    page = replica.pull_page()

    assert (page["isReset"], replica.records["visits"]) == (True, {})


def test_assignment_sends_the_source_visit(manager, field_user, coworker, form):
    visit_id = submit_bad_visit(field_user, form)
    replica = create_replica(coworker)

    edit_follow_up(manager, visit_id, {"assigneeId": coworker.user_id})
    replica.pull_all_pages()

    assert list(replica.records["visits"]) == [visit_id]
    assert list(replica.records["followUps"]) == [uuid5(visit_id, "rails")]


def test_unassignment_removes_the_follow_up_and_its_visit(manager, field_user, coworker, form):
    visit_id = submit_bad_visit(field_user, form)
    edit_follow_up(manager, visit_id, {"assigneeId": coworker.user_id})
    replica = create_replica(coworker)

    edit_follow_up(manager, visit_id, {"assigneeId": None})

    assert replica.pull_page()["removals"] == [
        {"entity": "visit", "id": str(visit_id)},
        {"entity": "followUp", "id": str(uuid5(visit_id, "rails"))},
    ]


def test_visit_stays_while_another_follow_up_is_assigned(manager, field_user, coworker, form):
    content = build_content({"rails": "fail", "ladders": "fail"})
    visit_id = submit_visit(field_user, form, content=content)
    for answer_key in ("rails", "ladders"):
        edit_follow_up(manager, visit_id, {"assigneeId": coworker.user_id}, answer_key=answer_key)
    replica = create_replica(coworker)

    edit_follow_up(manager, visit_id, {"assigneeId": None}, answer_key="rails")

    assert [removal["entity"] for removal in replica.pull_page()["removals"]] == ["followUp"]


def test_viewer_counts_follow_ups_that_are_neither_closed_nor_voided(
    viewer, manager, field_user, form
):
    _, in_progress_id, closed_id, voided_id = [submit_bad_visit(field_user, form) for _ in range(4)]
    edit_follow_up(manager, in_progress_id, {"state": "in_progress"})
    edit_follow_up(manager, closed_id, {"state": "closed"})
    edit_visit(manager, voided_id, build_change("header", "voidReason", "Duplicate"))

    page = viewer.pull_page()

    assert (len(page["visits"]), page["followUps"], page["openFollowUpCount"]) == (4, [], 2)


def test_only_admins_see_addresses_and_the_join_code(admin, manager):
    admin.apply_operation("company.edit", {"changes": {"followUpEmails": ["safety@example.com"]}})
    invitation = {"membershipId": uuid4(), "email": "invited@example.com", "role": "field"}
    admin.apply_operation("member.invite", invitation)

    admin_page, manager_page = Replica(admin).pull_page(), Replica(manager).pull_page()

    assert admin_page["company"]["followUpEmails"] == ["safety@example.com"]
    assert "invited@example.com" in [member["email"] for member in admin_page["members"]]
    assert admin_page["company"]["joinCode"] not in str(manager_page)
    assert "@example.com" not in str(manager_page)
