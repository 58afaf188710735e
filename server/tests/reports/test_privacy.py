from tests.support.clients import read_json
from tests.support.definitions import build_definition, build_field, build_step
from tests.support.jobs import download_report, read_pdf_images, read_pdf_text
from tests.support.media import create_image, describe_attachment, describe_photo, upload_media
from tests.support.records import build_content, build_instance, publish_form, submit_visit

TIMES = {"startedAt": "2026-03-02T15:00:00Z", "submittedAt": "2026-03-02T16:00:00Z"}
IS_FAILED = {"op": "equals", "value": "fail"}


def build_calculation(field_id, operator, operands, **properties):
    calculation = {"operator": operator, "operands": operands, **properties}
    return build_field(field_id, "calculated", calculation=calculation)


DEFINITION = build_definition(
    build_step(
        "checks",
        build_field("rails", "passFail", badWhen=IS_FAILED),
        build_field(
            "hidden",
            "passFail",
            badWhen=IS_FAILED,
            visibleWhen={"fieldId": "rails", "rule": IS_FAILED},
        ),
    ),
    build_step(
        "office",
        build_field("nickname", "text", officeOnly=True, semanticRole="instanceTitle"),
        build_field("credit", "passFail", officeOnly=True, badWhen=IS_FAILED),
        build_field("invoice", "attachment", officeOnly=True),
    ),
    build_step(
        "items",
        build_field("culprit", "text", officeOnly=True, semanticRole="instanceTitle"),
        build_field("defect", "text"),
        build_field("cost", "number", officeOnly=True),
        is_repeating=True,
    ),
    build_step("injuries", build_field("who", "text", officeOnly=True), is_repeating=True),
    build_step(
        "totals",
        build_calculation("totalCost", "repeatSum", ["cost"], stepId="items"),
        build_calculation("price", "addPercent", ["totalCost", 20]),
        build_calculation(
            "costly",
            "repeatCount",
            [],
            stepId="items",
            where={"fieldId": "cost", "rule": {"op": "gt", "value": 100}},
        ),
        build_calculation("injuryCount", "repeatCount", [], stepId="injuries"),
    ),
)


def test_report_is_the_same_with_and_without_office_only_and_hidden_answers(admin, field_user):
    form = publish_form(admin, definition=DEFINITION)
    item, injury = build_instance(1), build_instance(1) | {"stepId": "injuries"}
    public_values = {"rails": "pass", f"defect:{item['id']}": "Scratch"}
    private_values = {
        "hidden": "fail",
        "nickname": "Slow payer",
        "credit": "fail",
        f"culprit:{item['id']}": "Joe",
        f"cost:{item['id']}": 480,
        f"who:{injury['id']}": "Sam",
    }
    photos = [describe_photo(create_image(), fieldId=field_id) for field_id in ("hidden", "credit")]
    private_content = build_content(
        public_values | private_values,
        dict.fromkeys(private_values, "Internal note"),
        instances=[item, injury],
        photos=photos,
        attachments=[describe_attachment(b"%PDF-", fieldId="invoice")],
    )
    public_id = submit_visit(
        field_user, form, content=build_content(public_values, instances=[item]), **TIMES
    )
    private_id = submit_visit(field_user, form, content=private_content, **TIMES)
    for photo in photos:
        read_json(upload_media(field_user, photo["id"], create_image()))

    public_pdf, private_pdf = download_report(admin, public_id), download_report(admin, private_id)

    assert "Scratch" in read_pdf_text(public_pdf)
    assert read_pdf_text(private_pdf) == read_pdf_text(public_pdf)
    assert read_pdf_images(private_pdf) == []
