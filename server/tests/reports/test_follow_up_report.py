from uuid import uuid4, uuid5

import pytest

from ronda.clock import get_current_time
from tests.support.clients import read_error, read_json
from tests.support.definitions import build_definition, build_field, build_step
from tests.support.jobs import (
    REPORT_OPTIONS,
    download_file,
    post_company_request,
    read_file_name,
    read_pdf_images,
    read_pdf_text,
)
from tests.support.media import create_image, describe_photo, upload_media
from tests.support.records import (
    build_content,
    build_instance,
    edit_follow_up,
    publish_form,
    submit_bad_visit,
    submit_visit,
)


def request_follow_ups(client, visit_id, *answer_keys, **options):
    follow_up_ids = [uuid5(visit_id, key) for key in answer_keys]
    body = {"followUpIds": follow_up_ids, **REPORT_OPTIONS, **options}
    return post_company_request(client, "reports/follow-ups", body)


def test_report_has_only_the_selected_items_and_their_photos(manager, field_user, form):
    items = [build_instance(1), build_instance(2)]
    values = {f"finish:{item['id']}": "fail" for item in items}
    values |= {f"defect:{items[0]['id']}": "Paint drip", f"defect:{items[1]['id']}": "Loose tile"}
    photos = [
        describe_photo(create_image(), fieldId="defect", instanceId=item["id"]) for item in items
    ]
    visit_id = submit_visit(
        field_user, form, content=build_content(values, instances=items, photos=photos)
    )
    for photo in photos:
        read_json(upload_media(field_user, photo["id"], create_image()))

    pdf = download_file(manager, request_follow_ups(manager, visit_id, f"finish:{items[0]['id']}"))

    assert "Paint drip" in read_pdf_text(pdf)
    assert "Loose tile" not in read_pdf_text(pdf)
    assert len(read_pdf_images(pdf)) == 1


@pytest.mark.parametrize(
    ("trades", "is_named"), [(["Paint", "Paint"], True), (["Paint", "Tile"], False)]
)
def test_file_name_has_the_choice_that_all_items_share(admin, field_user, trades, is_named):
    options = [{"id": name, "en": name, "es": ""} for name in ("Paint", "Tile")]
    finish = build_field("finish", "passFail", badWhen={"op": "equals", "value": "fail"})
    step = build_step(
        "items", build_field("trade", "choice", options=options), finish, is_repeating=True
    )
    form = publish_form(admin, definition=build_definition(step))
    items = [build_instance(1), build_instance(2)]
    keys = [f"finish:{item['id']}" for item in items]
    values = dict.fromkeys(keys, "fail")
    values |= {f"trade:{item['id']}": trade for item, trade in zip(items, trades, strict=True)}
    visit_id = submit_visit(field_user, form, content=build_content(values, instances=items))

    file_name = read_file_name(admin, request_follow_ups(admin, visit_id, *keys))

    assert (" - Paint - " in file_name) == is_named


def test_text_longer_than_a_page_is_whole_beside_its_photo(field_user, form):
    words = [f"word{index}" for index in range(150)]
    photo = describe_photo(create_image(), fieldId="rails")
    content = build_content({"rails": "fail"}, {"rails": "\n".join(words)}, photos=[photo])
    visit_id = submit_visit(field_user, form, content=content)
    read_json(upload_media(field_user, photo["id"], create_image()))

    pdf = download_file(field_user, request_follow_ups(field_user, visit_id, "rails"))

    assert set(words) <= set(read_pdf_text(pdf).split())
    assert len(read_pdf_images(pdf)) == 1


def test_item_has_its_state_assignee_and_due_date(manager, field_user, form):
    visit_id = submit_bad_visit(field_user, form)
    changes = {"state": "in_progress", "assigneeId": manager.user_id, "dueDate": "2027-02-03"}
    edit_follow_up(manager, visit_id, changes)

    text = read_pdf_text(download_file(manager, request_follow_ups(manager, visit_id, "rails")))

    for expected in ("In progress", "Max Okafor", "February 3, 2027"):
        assert expected in text


def test_thread_is_printed_only_with_notes(field_user, form):
    visit_id, photo = submit_bad_visit(field_user, form), describe_photo(create_image())
    ids = {"noteId": uuid4(), "followUpId": uuid5(visit_id, "rails"), "visitId": visit_id}
    note = {"text": "Post replaced", "photos": [photo], "createdAt": get_current_time()}
    field_user.apply_operation("followUp.addNote", ids | note)
    read_json(upload_media(field_user, photo["id"], create_image()))

    pdfs = [
        download_file(
            field_user,
            request_follow_ups(field_user, visit_id, "rails", includesNotes=includes_notes),
        )
        for includes_notes in (True, False)
    ]

    assert ["Post replaced" in read_pdf_text(pdf) for pdf in pdfs] == [True, False]
    assert [len(read_pdf_images(pdf)) for pdf in pdfs] == [1, 0]


def test_office_only_follow_up_is_neither_printed_nor_counted(admin, field_user):
    rule = {"op": "equals", "value": "yes"}
    step = build_step(
        "checks",
        build_field("damage", "yesNo", badWhen=rule),
        build_field("injury", "yesNo", badWhen=rule, officeOnly=True),
    )
    form = publish_form(admin, definition=build_definition(step))
    visit_id = submit_visit(
        field_user, form, content=build_content({"damage": "yes", "injury": "yes"})
    )

    text = read_pdf_text(
        download_file(admin, request_follow_ups(admin, visit_id, "damage", "injury"))
    )

    assert "1 item" in text
    assert "injury" not in text


def test_only_those_who_see_the_follow_ups_get_their_report(sign_up, viewer, field_user, form):
    visit_id = submit_bad_visit(field_user, form)
    colleague = sign_up().join_company(field_user.company_id, role="field")

    assert read_error(request_follow_ups(viewer, visit_id, "rails")) == (403, "forbidden")
    assert read_error(request_follow_ups(colleague, visit_id, "rails")) == (404, "notFound")
