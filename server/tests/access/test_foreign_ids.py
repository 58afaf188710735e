"""The other company's admin names the first company's records, inside their own company."""

import json
from copy import copy
from io import BytesIO
from uuid import uuid4

import pytest
from openpyxl import load_workbook

from tests.support.clients import read_error, read_json
from tests.support.jobs import (
    REPORT_OPTIONS,
    download_file,
    download_report,
    post_company_request,
    read_pdf_images,
    request_export,
    request_report,
)
from tests.support.media import describe_photo, upload_media
from tests.support.payloads import build_payloads
from tests.support.records import (
    build_change,
    build_content,
    publish_form,
    read_failure,
    set_role,
    submit_visit,
)
from tests.support.replica import Replica, pull_records
from tests.support.scenario import PHOTO, VISIT_NOTE, build_note_payload
from tests.support.snapshots import read_all_rows

MISSING = ("retry", "missingDependency")
NOT_FOUND = ("refused", "notFound")


@pytest.fixture
def foreign_admin(scenario):
    """The other company's admin, who has every permission there."""
    client = copy(scenario.other_company.admin)
    set_role(client, client, "admin", has_field_role=True)
    return client


def read_company_rows(company):
    return {row for row in read_all_rows() if str(company.id) in row[1]}


def list_ids(company):
    return {
        "form": company.form.id,
        "form_version": company.form.version_id,
        "customer": company.customer_ids[0],
        "site": company.site_ids[0],
        "visit": company.visit_id,
        "follow_up": company.follow_up_id,
        "user": company.author.user_id,
        "membership": company.author.membership_id,
        "join_request": company.requester.membership_id,
    }


@pytest.mark.parametrize(
    ("operation_type", "key", "entity", "expected"),
    [
        ("visit.submit", "formVersionId", "form_version", MISSING),
        ("visit.submit", "customerId", "customer", MISSING),
        ("visit.submit", "siteId", "site", MISSING),
        ("visit.edit", "visitId", "visit", MISSING),
        ("customer.edit", "customerId", "customer", MISSING),
        ("customer.merge", "sourceId", "customer", MISSING),
        ("customer.merge", "targetId", "customer", MISSING),
        ("site.create", "customerId", "customer", MISSING),
        ("site.edit", "siteId", "site", MISSING),
        ("site.merge", "sourceId", "site", MISSING),
        ("site.merge", "targetId", "site", MISSING),
        ("form.publish", "formId", "form", ("refused", "versionConflict")),
        ("form.archive", "formId", "form", MISSING),
        ("followUp.edit", "followUpId", "follow_up", NOT_FOUND),
        ("followUp.addNote", "followUpId", "follow_up", NOT_FOUND),
        ("report.send", "visitId", "visit", MISSING),
        ("member.approve", "membershipId", "join_request", NOT_FOUND),
        ("member.setRole", "membershipId", "membership", NOT_FOUND),
        ("member.remove", "membershipId", "membership", NOT_FOUND),
    ],
)
def test_operation_does_not_find_a_foreign_record(
    scenario, foreign_admin, operation_type, key, entity, expected
):
    payload = build_payloads(scenario.other_company)[operation_type]
    payload[key] = list_ids(scenario.company)[entity]

    assert read_failure(foreign_admin.push_operation(operation_type, payload)) == expected


@pytest.mark.parametrize("entity", ["customer", "site"])
def test_visit_cannot_be_moved_to_a_foreign_record(scenario, foreign_admin, entity):
    change = build_change("reference", f"{entity}Id", list_ids(scenario.company)[entity])
    payload = build_payloads(scenario.other_company)["visit.edit"] | {"changes": [change]}

    assert read_failure(foreign_admin.push_operation("visit.edit", payload)) == MISSING


@pytest.mark.parametrize(
    "assignee", ["other_admin", "requested", "invited", "removed_field", "viewer"]
)
def test_follow_up_cannot_be_assigned_to_someone_who_may_not_see_it(scenario, assignee):
    changes = {"assigneeId": scenario.callers[assignee].user_id}
    payload = build_payloads(scenario.company)["followUp.edit"] | {"changes": changes}

    result = scenario.company.admin.push_operation("followUp.edit", payload)

    assert read_failure(result) == NOT_FOUND


def test_new_records_under_foreign_ids_are_separate_records(scenario, foreign_admin):
    company, payloads = scenario.company, build_payloads(scenario.other_company)
    initial_rows = read_company_rows(company)

    form = publish_form(
        foreign_admin, formId=company.form.id, formVersionId=company.form.version_id
    )
    submit_visit(
        foreign_admin, form, visitId=company.visit_id, content=build_content({"rails": "fail"})
    )
    for operation_type, overrides in {
        "customer.create": {"customerId": company.customer_ids[0]},
        "site.create": {"siteId": company.site_ids[0]},
        "member.invite": {"membershipId": company.invitee.membership_id},
    }.items():
        foreign_admin.apply_operation(operation_type, payloads[operation_type] | overrides)
    for operation_type in ("visit.edit", "followUp.edit", "customer.edit", "form.archive"):
        foreign_admin.apply_operation(operation_type, build_payloads(company)[operation_type])

    assert read_company_rows(company) == initial_rows
    assert pull_records(company.admin, "visits")[company.visit_id]["revisions"][-1]["revision"] == 1
    assert str(company.author.user_id) not in json.dumps(Replica(foreign_admin).pull_all_pages())


@pytest.mark.parametrize("kind", ["photo", "note_photo", "logo"])
def test_naming_a_foreign_file_neither_reads_nor_replaces_it(scenario, foreign_admin, kind):
    media_id = scenario.company.media_ids[kind]
    photos = [describe_photo(PHOTO, id=media_id)]
    content = build_content({"rails": "fail"}, photos=photos)

    visit_id = submit_visit(foreign_admin, scenario.other_company.form, content=content)
    foreign_admin.apply_operation("followUp.addNote", build_note_payload(visit_id, photos))
    foreign_admin.apply_operation("company.edit", {"changes": {"logoMediaId": media_id}})

    assert read_error(foreign_admin.get(f"/media/{media_id}")) == (404, "notFound")
    assert read_error(upload_media(foreign_admin, media_id, PHOTO)) == (409, "missingDependency")
    assert read_pdf_images(download_report(foreign_admin, visit_id)) == []


def test_report_of_a_foreign_visit_is_not_found(scenario, foreign_admin):
    assert read_error(request_report(foreign_admin, scenario.company.visit_id)) == (404, "notFound")


def test_report_with_one_foreign_follow_up_is_not_found(scenario, foreign_admin):
    follow_up_ids = [scenario.other_company.follow_up_id, scenario.company.follow_up_id]
    body = {"followUpIds": follow_up_ids, **REPORT_OPTIONS}

    response = post_company_request(foreign_admin, "reports/follow-ups", body)

    assert read_error(response) == (404, "notFound")


def test_foreign_job_is_not_found_through_ones_own_company(scenario, foreign_admin):
    job_id = read_json(request_export(scenario.company.admin))["id"]

    response = foreign_admin.get(f"/companies/{foreign_admin.company_id}/jobs/{job_id}")

    assert read_error(response) == (404, "notFound")


def export_cells(client, visit_filter):
    workbook = load_workbook(
        BytesIO(download_file(client, request_export(client, filter=visit_filter)))
    )
    return {value for sheet in workbook for row in sheet.values for value in row}


def test_export_holds_only_the_callers_company(scenario, foreign_admin):
    cells = export_cells(foreign_admin, {})

    assert str(scenario.other_company.visit_id) in cells
    assert str(scenario.company.visit_id) not in cells


@pytest.mark.parametrize("entity", ["user", "form", "customer", "site"])
def test_export_filtered_by_a_foreign_id_is_empty(scenario, foreign_admin, entity):
    cells = export_cells(foreign_admin, {f"{entity}Id": list_ids(scenario.company)[entity]})

    assert cells.isdisjoint({str(scenario.company.visit_id), VISIT_NOTE})


def test_company_cannot_be_created_under_a_foreign_id(scenario, foreign_admin):
    company_id = str(scenario.company.id)
    body = {"id": company_id, "name": "Oak", "defaultLanguage": "en", "timeZone": "UTC"}

    assert read_error(foreign_admin.post("/companies", json=body)) == (409, "invalidRequest")
    assert foreign_admin.get_membership(company_id) is None


def test_each_operation_of_a_batch_is_judged_by_its_own_company(scenario, foreign_admin):
    own_operation = foreign_admin.build_operation("company.edit", {"changes": {"name": "Oak"}})
    foreign_operation = own_operation | {"id": uuid4(), "companyId": scenario.company.id}
    foreign_admin.join_company(scenario.company.id, role="viewer")

    results = foreign_admin.push_operations([own_operation, foreign_operation])

    assert list(map(read_failure, results)) == [("applied", None), ("refused", "forbidden")]
