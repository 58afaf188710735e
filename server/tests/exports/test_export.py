from datetime import datetime, time
from io import BytesIO

import pytest
from openpyxl import load_workbook
from openpyxl.utils.escape import unescape

from ronda.exports import handler, queries
from ronda.forms.quantities import NANOMETERS_PER_UNIT
from ronda.forms.template_catalog import load_template
from ronda.jobs.execution import run_due_jobs
from tests.support.clients import read_error
from tests.support.definitions import DEFINITION, build_definition, build_field, build_step
from tests.support.jobs import download_file, request_export
from tests.support.mailbox import get_text
from tests.support.records import (
    build_change,
    build_content,
    build_instance,
    create_customer,
    edit_follow_up,
    edit_visit,
    publish_form,
    submit_bad_visit,
    submit_visit,
)


@pytest.fixture
def form(admin):
    return publish_form(admin)


def export_workbook(client, **options):
    return load_workbook(BytesIO(download_file(client, request_export(client, **options))))


def read_columns(sheet, *headings):
    """Return the values under `headings`, as a list for each row."""
    header, *rows = sheet.values
    return [[row[header.index(heading)] for heading in headings] for row in rows]


def publish_fields(admin, *fields, **overrides):
    return publish_form(
        admin, definition=build_definition(build_step("main", *fields)), **overrides
    )


def test_sheets_have_a_frozen_header_with_filters_in_the_users_language(admin, field_user, form):
    content = build_content({"rails": "pass"}, instances=[build_instance(1)])
    submit_visit(field_user, form, content=content)

    workbook = export_workbook(admin, language="es")

    assert workbook.sheetnames == [
        "Visitas",
        "Revisión de obra",
        "Pendientes - Revisión de obra",
        "Seguimientos",
    ]
    assert all(sheet.freeze_panes == "A2" and sheet.auto_filter.ref for sheet in workbook)
    assert read_columns(workbook["Revisión de obra"], "Barandas") == [["Cumple"]]


def test_repeat_has_a_row_per_instance(admin, field_user, form):
    items = [build_instance(1), build_instance(2)]
    values = {f"room:{items[0]['id']}": "Kitchen", f"room:{items[1]['id']}": "Hall"}
    visit_id = submit_visit(field_user, form, content=build_content(values, instances=items))

    rows = read_columns(export_workbook(admin)["Items - Site check"], "No.", "Room", "Visit ID")

    assert rows == [[1, "Kitchen", str(visit_id)], [2, "Hall", str(visit_id)]]


def test_repeat_without_instances_has_no_sheet(admin, field_user, form):
    submit_visit(field_user, form)

    assert export_workbook(admin).sheetnames == ["Visits", "Site check", "Follow-ups"]


def test_follow_ups_of_every_batch_are_listed(manager, field_user, form, monkeypatch):
    monkeypatch.setattr(queries, "BATCH_SIZE", 1)
    visit_ids = [submit_bad_visit(field_user, form) for _ in range(2)]
    edit_follow_up(manager, visit_ids[0], {"state": "closed", "assigneeId": manager.user_id})

    rows = read_columns(export_workbook(manager)["Follow-ups"], "Question", "Status", "Assigned to")

    assert rows == [["Guardrails", "Open", None], ["Guardrails", "Closed", "Max Okafor"]]


def test_follow_up_of_a_vehicle_check_names_the_vehicle(admin, field_user):
    form = publish_form(admin, definition=load_template("vehicleCheck").model_dump(mode="json"))
    submit_visit(field_user, form, content=build_content({"unit": "Van 7", "tires": "fail"}))

    rows = read_columns(export_workbook(admin)["Follow-ups"], "Item", "Question")

    assert rows == [["Van 7", "Tires"]]


def test_dates_and_numbers_are_typed_with_units_in_the_heading(admin, field_user):
    form = publish_fields(
        admin,
        build_field("day", "date"),
        build_field("start", "time"),
        build_field("load", "number", unit="lb"),
        build_field("span", "measure", unit="ft"),
    )
    span = 150 * NANOMETERS_PER_UNIT["in"]
    content = build_content({"day": "2026-03-09", "start": "07:30", "load": 4.5, "span": span})
    submit_visit(field_user, form, content=content, submittedAt="2026-03-03T01:45:00Z")

    sheet = export_workbook(admin)["Site check"]

    assert read_columns(sheet, "Submitted", "day") == [
        [datetime.fromisoformat("2026-03-02T19:45"), datetime.fromisoformat("2026-03-09")]
    ]
    assert read_columns(sheet, "start", "load (lb)", "span (ft)") == [[time(7, 30), 4.5, 12.5]]


def test_columns_follow_field_ids_across_versions(admin, field_user):
    first_form = publish_fields(
        admin,
        build_field("removed", "text"),
        build_field("span", "measure", unit="ft"),
        build_field("load", "number", unit="lb"),
    )
    second_form = publish_fields(
        admin,
        build_field("span", "measure", unit="in", labelEn="Width"),
        build_field("load", "number", unit="kg"),
        formId=first_form.id,
        baseVersion=1,
    )
    content = build_content({"removed": "kept", "span": NANOMETERS_PER_UNIT["ft"], "load": 5})
    submit_visit(field_user, first_form, content=content)
    submit_visit(field_user, second_form, content=content)

    sheet = export_workbook(admin)["Site check"]

    rows = read_columns(sheet, "Width (in)", "load (kg)", "load (lb)", "removed")
    assert rows == [[12, 5, None, None], [12, None, 5, "kept"]]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("=5 boxes short", "=5 boxes short"),
        ("00123", "00123"),
        ("#N/A", "#N/A"),
        ("lot\x0b7", "lot 7"),
        ("lot_x0041_", "lot_x0041_"),
    ],
)
def test_text_stays_text(admin, field_user, form, text, expected):
    submit_visit(field_user, form, workOrder=text, content=build_content({"remarks": text}))

    sheet = export_workbook(admin)["Site check"]

    (values,) = read_columns(sheet, "Work order", "Remarks")
    assert [unescape(value) for value in values] == [expected, expected]
    assert {cell.data_type for cell in sheet[2] if isinstance(cell.value, str)} == {"s"}


@pytest.mark.parametrize(
    ("titles", "expected_names"),
    [
        (
            ["Roof / gutter inspection report: east", "Roof / gutter inspection report: west"],
            ["Roof gutter inspection report e", "Roof gutter inspection report w"],
        ),
        (["x" * 31 + "/1", "x" * 31 + "/2"], ["x" * 31, "x" * 27 + " (2)"]),
        (["'[?]'", "History", "visits"], ["_", "History (2)", "visits (2)"]),
        (["🔨" * 20], ["🔨" * 15]),
    ],
)
def test_any_title_gives_a_valid_unique_sheet_name(admin, field_user, titles, expected_names):
    for title in titles:
        definition = build_definition(DEFINITION["steps"][0], titleEn=title)
        submit_visit(field_user, publish_form(admin, definition=definition))

    assert export_workbook(admin).sheetnames[1:-1] == expected_names


def test_each_filter_narrows_the_visits(admin, field_user, form):
    other_form, customer_id = publish_form(admin), create_customer(admin)
    boundary = "2026-03-02T06:00:00Z"
    bad_content = build_content({"rails": "fail"})
    submit_visit(
        field_user,
        form,
        workOrder="old",
        submittedAt="2026-03-02T05:59:59Z",
        customerId=customer_id,
    )
    submit_visit(field_user, other_form, workOrder="new", submittedAt=boundary, content=bad_content)

    def export_work_orders(**visit_filter):
        return read_columns(export_workbook(admin, filter=visit_filter)["Visits"], "Work order")

    assert export_work_orders(submittedFrom=boundary) == [["new"]]
    assert export_work_orders(submittedBefore=boundary) == [["old"]]
    assert export_work_orders(formId=form.id) == [["old"]]
    assert export_work_orders(customerId=customer_id) == [["old"]]
    assert export_work_orders(hasBadResult=True) == [["new"]]
    assert export_work_orders(userId=admin.user_id) == []


def test_voided_visit_and_its_follow_ups_are_left_out(admin, field_user, form):
    visit_id = submit_bad_visit(field_user, form)
    edit_visit(admin, visit_id, build_change("header", "voidReason", "Wrong job"))

    assert [sheet.max_row for sheet in export_workbook(admin)] == [1, 1]


def test_another_company_exports_none_of_the_visits(other_admin, field_user, form):
    submit_bad_visit(field_user, form)

    workbook = export_workbook(other_admin, filter={"formId": form.id})

    assert [sheet.max_row for sheet in workbook] == [1, 1]


def test_export_goes_to_the_requesters_mailbox(manager, field_user, form, mailbox):
    submit_visit(field_user, form, workOrder="00123")
    request_export(manager, destination="mail")
    run_due_jobs()

    (attachment,) = mailbox.receive_messages(manager.email)[0].iter_attachments()

    workbook = load_workbook(BytesIO(attachment.get_content()))
    assert read_columns(workbook["Visits"], "Work order") == [["00123"]]


def test_mail_explains_a_workbook_that_is_too_large(manager, mailbox, monkeypatch):
    monkeypatch.setattr(handler, "MAX_MAILED_BYTES", 1000)
    request_export(manager, destination="mail")
    run_due_jobs()

    (message,) = mailbox.receive_messages(manager.email)

    assert "too large for email" in get_text(message)
    assert list(message.iter_attachments()) == []


def test_crew_and_viewers_cannot_export(viewer, field_user):
    for client in (viewer, field_user):
        assert read_error(request_export(client)) == (403, "forbidden")
