"""Requests and files that are too large, or that would expand in memory."""

import zipfile
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image
from pydantic_core import to_json

from ronda.clock import get_current_time
from tests.support.clients import read_error, read_json
from tests.support.definitions import build_definition
from tests.support.jobs import REPORT_OPTIONS, post_company_request
from tests.support.media import upload_media
from tests.support.payloads import build_payloads
from tests.support.records import build_content, build_customer_payload, read_failure
from tests.support.workbooks import build_workbook

MEBIBYTE = 1024 * 1024
CHECKLIST_PATH = "checklist-previews/file"
CUSTOMER_PATH = "customer-imports?isDryRun=true"


def encode_push(operations):
    return to_json({"deviceId": uuid4(), "sentAt": get_current_time(), "operations": operations})


def post_push(client, content):
    return client.post(
        "/sync/operations", content=content, headers={"Content-Type": "application/json"}
    )


def post_table(client, path, content):
    return client.post(f"/companies/{client.company_id}/{path}", files={"file": ("a.csv", content)})


def test_body_of_8_mib_is_accepted_and_one_more_byte_is_refused(client):
    content = encode_push([]).ljust(8 * MEBIBYTE)

    assert read_json(post_push(client, content)) == {"results": []}
    assert read_error(post_push(client, content + b" ")) == (413, "limitExceeded")


def test_batch_of_50_is_accepted_and_one_more_is_refused(client):
    operations = [client.build_operation("customer.create", build_customer_payload())] * 51

    assert len(client.push_operations(operations[:50])) == 50
    assert read_error(post_push(client, encode_push(operations))) == (422, "invalidRequest")


def test_report_of_501_follow_ups_is_refused(scenario, client):
    body = {"followUpIds": [scenario.company.follow_up_id] * 501, **REPORT_OPTIONS}

    response = post_company_request(client, "reports/follow-ups", body)

    assert read_error(response) == (422, "invalidRequest")


_INVALID_PHOTO = {"markup": [{"points": [{}] * 500}] * 100}
_INVALID_STEP = {"fields": [{"type": "choice", "options": [{}] * 200}] * 1000}


@pytest.mark.parametrize(
    ("operation_type", "values"),
    [
        ("visit.submit", {"content": build_content(photos=[_INVALID_PHOTO] * 50)}),
        (
            "visit.submit",
            {"content": build_content({f"a{index}": [0] * 200 for index in range(15_000)})},
        ),
        ("visit.edit", {"changes": [{"kind": "photo", "value": _INVALID_PHOTO}] * 50}),
        ("followUp.addNote", {"photos": [_INVALID_PHOTO] * 30}),
        ("form.publish", {"definition": build_definition(*[_INVALID_STEP] * 12)}),
    ],
)
def test_operation_with_millions_of_errors_is_refused(scenario, client, operation_type, values):
    payload = build_payloads(scenario.company)[operation_type] | values

    response = post_push(client, encode_push([client.build_operation(operation_type, payload)]))

    assert read_failure(read_json(response)["results"][0]) == ("refused", "invalidRequest")


@pytest.mark.parametrize("character", [b"[", b"9"])
def test_unparsable_nesting_or_number_is_refused(client, character):
    assert read_error(post_push(client, character * MEBIBYTE))[1] == "invalidRequest"


def test_upload_past_21_mib_is_refused(client):
    response = upload_media(client, uuid4(), bytes(21 * MEBIBYTE))

    assert read_error(response) == (413, "limitExceeded")


@pytest.mark.parametrize(("width", "expected_status"), [(5000, 200), (5001, 413), (60_000, 413)])
def test_image_is_limited_to_25_megapixels(client, width, expected_status):
    logo_id, logo = uuid4(), BytesIO()
    Image.new("1", (width, 5000)).save(logo, "PNG")
    client.apply_operation("company.edit", {"changes": {"logoMediaId": logo_id}})

    assert upload_media(client, logo_id, logo.getvalue()).status_code == expected_status


@pytest.mark.parametrize("path", [CHECKLIST_PATH, CUSTOMER_PATH])
@pytest.mark.parametrize(
    ("text", "repeat_count", "expected"),
    [
        (b"a", 5 * MEBIBYTE + 1, (413, "fileTooLarge")),
        (b"a\n", 2 * MEBIBYTE, (422, "limitExceeded")),
        (b"a,", 2 * MEBIBYTE, (422, "limitExceeded")),
    ],
    ids=["bytes", "rows", "columns"],
)
def test_oversized_table_is_refused(client, path, text, repeat_count, expected):
    assert read_error(post_table(client, path, text * repeat_count)) == expected


@pytest.mark.parametrize(("path", "limit_mib"), [(CHECKLIST_PATH, 25), (CUSTOMER_PATH, 50)])
def test_small_workbook_that_unpacks_past_the_limit_is_refused(client, path, limit_mib):
    workbook = BytesIO(build_workbook({"List": [["Customer"], ["Oak Homes"]]}))
    with zipfile.ZipFile(workbook, "a", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/padding.xml", bytes(limit_mib * MEBIBYTE))

    assert read_error(post_table(client, path, workbook.getvalue())) == (413, "fileTooLarge")


def test_workbook_with_millions_of_empty_elements_is_refused(client):
    padded_end_tag = b"<xf/>" * 4_000_000 + b"</cellXfs>"
    workbook = BytesIO()
    with (
        zipfile.ZipFile(BytesIO(build_workbook({"List": [["Customer"]]}))) as source,
        zipfile.ZipFile(workbook, "w", zipfile.ZIP_DEFLATED) as archive,
    ):
        for name in source.namelist():
            archive.writestr(name, source.read(name).replace(b"</cellXfs>", padded_end_tag))

    response = post_table(client, CHECKLIST_PATH, workbook.getvalue())

    assert read_error(response) == (422, "limitExceeded")
