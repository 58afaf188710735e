from uuid import UUID

import pytest

from ronda.sync import pull
from ronda.sync.schemas import MAX_BATCH_SIZE
from tests.support.clients import read_error
from tests.support.records import (
    build_change,
    build_content,
    build_visit_payload,
    create_customer,
    edit_follow_up,
    edit_visit,
    get_past_time,
    submit_bad_visit,
    submit_visit,
)
from tests.support.replica import Replica, create_replica


def submit_visits(client, form, visit_count, **overrides):
    """Return the ids of new visits, which are submitted from the newest to the oldest."""
    payloads = [
        build_visit_payload(form, submittedAt=get_past_time(hours=index + 1), **overrides)
        for index in range(visit_count)
    ]
    operations = [client.build_operation("visit.submit", payload) for payload in payloads]
    for index in range(0, visit_count, MAX_BATCH_SIZE):
        client.push_operations(operations[index : index + MAX_BATCH_SIZE])
    return [payload["visitId"] for payload in payloads]


def list_visit_ids(pages):
    return [UUID(visit["id"]) for page in pages for visit in page["visits"]]


@pytest.fixture
def single_record_pages(monkeypatch):
    monkeypatch.setattr(pull, "PAGE_BYTE_BUDGET", 1)


def test_small_company_arrives_in_one_page(admin, field_user, form):
    submit_bad_visit(field_user, form)

    [page] = Replica(admin).pull_all_pages()

    assert (page["isReset"], page["company"]["name"]) == (True, "Peña Flooring")
    assert {member["displayName"] for member in page["members"]} == {"Ada Reyes", "Félix Mora"}
    assert [len(page[name]) for name in ("forms", "formVersions", "visits", "followUps")] == [1] * 4


def test_later_pull_brings_only_what_changed(admin, field_user, form):
    submit_visit(field_user, form)
    replica = create_replica(admin)
    visit_id = submit_visit(field_user, form)

    [page] = replica.pull_all_pages()

    assert list_visit_ids([page]) == [visit_id]
    assert not page["isReset"]
    assert (page["company"], page["members"], page["forms"]) == (None, [], [])


def test_first_pull_brings_visits_newest_first(admin, field_user, form):
    visit_ids = submit_visits(field_user, form, 120)

    pages = Replica(admin).pull_all_pages()

    assert list_visit_ids(pages) == visit_ids
    assert [page["isBackfilling"] for page in pages] == [False, True, False]


def test_newest_visits_precede_the_follow_ups(admin, field_user, form):
    visit_ids = submit_visits(field_user, form, 60)
    bad_visit_id = submit_bad_visit(field_user, form)

    first_page, second_page = Replica(admin).pull_all_pages()

    assert list_visit_ids([first_page]) == [bad_visit_id, *visit_ids[:49]]
    assert (len(first_page["followUps"]), len(second_page["followUps"])) == (0, 1)


def test_new_changes_do_not_wait_behind_the_backfill(admin, field_user, form):
    oldest_id = submit_visits(field_user, form, 170)[-1]
    replica = Replica(admin)
    replica.pull_page()
    assert replica.pull_page()["isBackfilling"]
    new_id = submit_visit(field_user, form)
    edit_visit(field_user, oldest_id, build_change("header", "workOrder", "WO-1"))

    page = replica.pull_page()

    assert page["hasMore"]
    assert list_visit_ids([page])[:2] == [new_id, oldest_id]


def test_page_of_large_visits_is_bounded_in_bytes(admin, field_user, form):
    content = build_content({f"field{index}": "x" * 10_000 for index in range(20)})
    submit_visits(field_user, form, 7, content=content)

    pages = Replica(admin).pull_all_pages()

    assert [len(page["visits"]) for page in pages] == [3, 3, 1]


@pytest.mark.usefixtures("single_record_pages")
def test_paging_splits_rows_that_share_a_counter(admin, field_user, form):
    replica = create_replica(admin)
    visit_ids = submit_visits(field_user, form, 5)

    pages = replica.pull_all_pages()

    assert list_visit_ids(pages) == sorted(visit_ids)
    assert pages[0]["changeCounter"] < pages[-1]["changeCounter"]


@pytest.mark.usefixtures("single_record_pages")
def test_writes_between_pages_are_never_skipped(admin, field_user, coworker, form):
    visit_ids = [submit_bad_visit(coworker, form) for _ in range(3)]
    replica = Replica(field_user)

    for index in range(13):
        replica.pull_page()
        assignee = coworker if index % 2 else field_user
        edit_follow_up(admin, visit_ids[index % 3], {"assigneeId": assignee.user_id})
        create_customer(admin)
    replica.pull_all_pages()

    assert replica.records["visits"].keys() == set(visit_ids[:2])
    assert replica.records == create_replica(field_user).records


@pytest.mark.parametrize("cursor", ["not base64", "e30=", "ñ"])
def test_unreadable_cursor_restarts_the_pull(admin, cursor):
    assert admin.pull_page(cursor)["isReset"]


def test_cursor_of_another_company_restarts_the_pull(admin):
    cursor = admin.pull_page()["cursor"]

    assert admin.create_company("Second").pull_page(cursor)["isReset"]


def test_pull_refuses_an_ended_session(admin):
    admin.post("/auth/sign-out")

    response = admin.get(f"/companies/{admin.company_id}/changes")

    assert read_error(response) == (401, "unauthenticated")
