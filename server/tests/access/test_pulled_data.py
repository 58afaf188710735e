"""What the pull, the event stream and a generated file reveal to each kind of member."""

import json

import pytest

from ronda.jobs.execution import run_due_jobs
from tests.access.matrix import ADMIN, FOLLOW_UP_READERS, MEMBERS, VISIT_READERS
from tests.support.clients import read_error
from tests.support.jobs import (
    REPORT_OPTIONS,
    get_job_url,
    post_company_request,
)
from tests.support.records import remove_member, set_role
from tests.support.replica import Replica
from tests.support.scenario import VISIT_NOTE


def test_pull_reveals_each_value_only_to_its_readers(scenario):
    company, other_company = scenario.company, scenario.other_company
    company.admin.apply_operation(
        "company.edit", {"changes": {"followUpEmails": ["safety@example.com"]}}
    )
    expected_readers = {
        company.customer_ids[0]: MEMBERS,
        company.form.version_id: MEMBERS,
        company.visit_id: VISIT_READERS,
        VISIT_NOTE: VISIT_READERS,
        company.follow_up_id: FOLLOW_UP_READERS,
        company.media_ids["note_photo"]: FOLLOW_UP_READERS,
        company.join_code: ADMIN,
        company.author.email: ADMIN,
        company.invitee.email: ADMIN,
        company.requester.email: ADMIN,
        "safety@example.com": ADMIN,
        other_company.author.user_id: set(),
        other_company.form.id: set(),
        other_company.customer_ids[0]: set(),
        other_company.visit_id: set(),
    }

    pulled_texts = {
        name: json.dumps(Replica(scenario.callers[name]).pull_all_pages()) for name in MEMBERS
    }

    assert expected_readers == {
        value: {name for name, text in pulled_texts.items() if str(value) in text}
        for value in expected_readers
    }


def test_admins_cursor_shows_a_field_user_no_more(scenario):
    page = scenario.callers["field"].pull_page(scenario.company.admin.pull_page()["cursor"])

    assert (page["isReset"], page["visits"], page["company"]["joinCode"]) == (True, [], None)


def test_stream_ends_for_a_removed_member_who_belongs_to_another_company(scenario):
    company = scenario.company
    member = scenario.other_company.add_member("admin").join_company(company.id, role="viewer")

    with member.stream("GET", f"/companies/{company.id}/events") as response:
        event_lines = (line for line in response.iter_lines() if line.startswith("event:"))
        assert next(event_lines) == "event: counter"
        remove_member(company.admin, member)
        assert list(event_lines) == ["event: end"]


@pytest.mark.parametrize("kind", ["visit", "follow-ups"])
def test_finished_report_is_withheld_once_its_record_is_out_of_view(scenario, kind):
    company, manager = scenario.company, scenario.callers["manager"]
    body = {"visitId": company.visit_id, "followUpIds": [company.follow_up_id], **REPORT_OPTIONS}
    job_url = get_job_url(manager, post_company_request(manager, f"reports/{kind}", body))
    run_due_jobs()

    set_role(company.admin, manager, "field")

    assert read_error(manager.get(f"{job_url}/file")) == (404, "notFound")
