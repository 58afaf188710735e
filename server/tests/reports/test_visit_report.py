import re
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image
from pypdf import PdfReader

from ronda.forms.quantities import NANOMETERS_PER_UNIT
from ronda.forms.template_catalog import TEMPLATE_KEYS, load_template
from ronda.media.service import build_original_key
from ronda.media.storage import write_object
from ronda.reports.rendering import ResourceFetcher
from tests.support.clients import read_error, read_json
from tests.support.definitions import build_definition, build_field, build_step
from tests.support.jobs import (
    download_report,
    read_file_name,
    read_pdf_images,
    read_pdf_text,
    request_report,
    submit_photo_visit,
)
from tests.support.media import (
    UPRIGHT_CORNERS,
    create_image,
    describe_photo,
    read_corners,
    upload_media,
)
from tests.support.records import (
    build_attachment,
    build_change,
    build_content,
    build_instance,
    create_customer,
    create_site,
    edit_visit,
    publish_form,
    submit_visit,
)


def publish_template(admin, key):
    return publish_form(admin, definition=load_template(key).model_dump(mode="json"))


def create_noisy_photo():
    """Return a JPEG of almost 2 MB that stays hard to compress when it is scaled down."""
    noise = Image.effect_noise((512, 384), 120).convert("RGB")
    output = BytesIO()
    noise.resize((2048, 1536)).save(output, "JPEG", quality=95)
    return output.getvalue()


def test_report_has_the_header_answers_location_and_local_times(field_user, form):
    customer_id = create_customer(field_user)
    visit_id = submit_visit(
        field_user,
        form,
        customerId=customer_id,
        siteId=create_site(field_user, customer_id),
        workOrder="WO-1042",
        startedAt="2026-03-03T01:10:00Z",
        submittedAt="2026-03-03T01:45:00Z",
        lat=30.2672,
        lng=-97.7431,
        gpsAccuracyM=5,
        content=build_content(
            {"rails": "pass"}, {"rails": "New posts"}, attachments=[build_attachment()]
        ),
    )

    text = read_pdf_text(download_report(field_user, visit_id))

    expected_texts = [
        *("Peña Flooring", "Lakeside Homes", "Oak Street", "WO-1042", "Félix Mora"),
        *("Mar 2, 2026, 7:10 PM CST", "Mar 2, 2026, 7:45 PM CST", "30.26720, -97.74310", "±16 ft"),
        *("Guardrails", "Pass", "New posts", "plan.pdf", "Revision 1 · Page 1 of 1"),
    ]
    assert [expected for expected in expected_texts if expected not in text] == []


def test_bad_results_precede_the_answers(field_user, form):
    content = build_content({"rails": "pass", "ladders": "fail"})

    text = read_pdf_text(
        download_report(field_user, submit_visit(field_user, form, content=content))
    )

    assert text.index("Ladders") < text.index("Guardrails") < text.rindex("Ladders")


def test_spanish_report_without_notes(field_user, form):
    content = build_content({"rails": "fail"}, {"rails": "Loose post"})
    visit_id = submit_visit(field_user, form, content=content)

    text = read_pdf_text(download_report(field_user, visit_id, language="es", includesNotes=False))

    for expected in ("Barandas", "No cumple", "Sin ubicación", "Página 1 de 1"):
        assert expected in text
    assert "Loose post" not in text


def test_voided_visit_is_marked_without_its_reason(admin, field_user, form):
    visit_id = submit_visit(field_user, form)
    edit_visit(admin, visit_id, build_change("header", "voidReason", "Wrong job"))

    text = read_pdf_text(download_report(admin, visit_id))

    assert "This visit was voided." in text
    assert "Wrong job" not in text


def test_repeat_is_a_table_with_totals(admin, field_user):
    rooms = [{"id": uuid4(), "stepId": "rooms", "number": number} for number in (1, 2)]
    values = {"trades": ["flooring"]}
    for room, name, length_feet in zip(rooms, ("Kitchen", "Hall"), (12, 5), strict=True):
        values[f"roomName:{room['id']}"] = name
        values[f"roomLength:{room['id']}"] = length_feet * NANOMETERS_PER_UNIT["ft"]
        values[f"roomWidth:{room['id']}"] = 10 * NANOMETERS_PER_UNIT["ft"]
    content = build_content(values, instances=rooms)
    visit_id = submit_visit(field_user, publish_template(admin, "measure"), content=content)

    text = read_pdf_text(download_report(field_user, visit_id))

    assert "Room 1 · Kitchen 12′ 10′ 120 sq ft" in text
    assert "Total 170 sq ft" in text


def test_totals_precede_the_photos_of_the_items(admin, field_user):
    room = {"id": uuid4(), "stepId": "rooms", "number": 1}
    lengths = {
        f"{key}:{room['id']}": NANOMETERS_PER_UNIT["m"] for key in ("roomLength", "roomWidth")
    }
    photo = describe_photo(
        create_image(), fieldId="roomLength", instanceId=room["id"], caption="Closet wall"
    )
    content = build_content({"trades": ["flooring"], **lengths}, instances=[room], photos=[photo])
    visit_id = submit_visit(field_user, publish_template(admin, "measure"), content=content)

    text = read_pdf_text(download_report(field_user, visit_id))

    assert text.index("Total floor area") < text.index("Closet wall")


def test_items_of_one_room_are_together(admin, field_user):
    room_field = build_field("room", "text", semanticRole="instanceTitle")
    step = build_step("items", room_field, build_field("defect", "text"), is_repeating=True)
    form = publish_form(admin, definition=build_definition(step))
    items = [build_instance(number) for number in (1, 2, 3)]
    values = {}
    for item, room in zip(items, ("Kitchen", "Hall", "kitchen"), strict=True):
        values |= {f"room:{item['id']}": room, f"defect:{item['id']}": f"Defect{item['number']}"}
    visit_id = submit_visit(field_user, form, content=build_content(values, instances=items))

    text = read_pdf_text(download_report(field_user, visit_id))

    assert re.findall(r"Defect\d", text) == ["Defect1", "Defect3", "Defect2"]


def test_item_longer_than_a_page_loses_no_text(field_user, form):
    items = [build_instance(1), build_instance(2)]
    words = [f"word{index}" for index in range(150)]
    values = {f"defect:{item['id']}": f"Defect{item['number']}" for item in items}
    notes = {f"defect:{items[0]['id']}": "\n".join(words)}
    visit_id = submit_visit(field_user, form, content=build_content(values, notes, instances=items))

    text = read_pdf_text(download_report(field_user, visit_id))

    assert {*words, "Defect1", "Defect2"} <= set(text.split())


@pytest.mark.parametrize("key", TEMPLATE_KEYS)
def test_template_without_answers_prints(admin, field_user, key):
    visit_id = submit_visit(field_user, publish_template(admin, key), content=build_content({}))

    assert load_template(key).title_en in read_pdf_text(download_report(field_user, visit_id))


def test_photos_are_upright_for_every_exif_orientation(field_user, form):
    files = [create_image(orientation=orientation) for orientation in range(1, 9)]

    pdf = download_report(field_user, submit_photo_visit(field_user, form, files))

    assert [read_corners(image) for image in read_pdf_images(pdf)] == [UPRIGHT_CORNERS] * 8


def test_photo_has_its_markup_caption_and_time_stamp(field_user, form):
    shape = {"color": "red", "points": [{"x": 0.5, "y": 0.5}], "text": "Crack"}
    visit_id = submit_photo_visit(
        field_user,
        form,
        [create_image()],
        markup=[shape | {"kind": kind} for kind in ("arrow", "circle", "pen", "text")],
        caption="North wall",
        takenAt="2026-07-04T15:05:00Z",
    )

    text = read_pdf_text(download_report(field_user, visit_id))

    assert "Crack" in text
    assert "North wall Jul 4, 2026, 10:05 AM" in text


@pytest.mark.parametrize(("photo_count", "max_bytes"), [(20, 4_000_000), (120, 15_000_000)])
def test_large_photos_fit_the_size_limit(field_user, form, photo_count, max_bytes):
    visit_id = submit_photo_visit(field_user, form, [create_noisy_photo()] * photo_count)

    pdf = download_report(field_user, visit_id)

    assert len(pdf) < max_bytes
    assert len(read_pdf_images(pdf)) == photo_count


def test_photo_of_another_visit_is_not_printed(field_user, form):
    photo = describe_photo(create_image())
    submit_visit(field_user, form, content=build_content(photos=[photo]))
    read_json(upload_media(field_user, photo["id"], create_image()))
    visit_id = submit_visit(field_user, form, content=build_content(photos=[photo]))

    assert read_pdf_images(download_report(field_user, visit_id)) == []


def test_missing_and_damaged_photos_leave_a_marked_frame(field_user, form):
    photos = [describe_photo(create_image()), describe_photo(create_image())]
    visit_id = submit_visit(field_user, form, content=build_content(photos=photos))
    read_json(upload_media(field_user, photos[0]["id"], create_image()))
    write_object(build_original_key(field_user.company_id, photos[0]["id"]), b"damaged")

    assert read_pdf_text(download_report(field_user, visit_id)).count("Photo not available") == 2


def test_letterhead_has_the_logo_and_phone(admin, field_user, form):
    logo_id = uuid4()
    admin.apply_operation(
        "company.edit", {"changes": {"logoMediaId": logo_id, "phone": "555-0142"}}
    )
    read_json(upload_media(admin, logo_id, create_image(image_format="PNG")))

    pdf = download_report(field_user, submit_visit(field_user, form))

    assert len(read_pdf_images(pdf)) == 1
    assert "555-0142" in read_pdf_text(pdf)


def test_users_text_stays_text(field_user, form):
    markup = '<b>5" & <a href="#x">up</a></b>'
    content = build_content({"rails": "pass", "remarks": markup}, {"rails": markup})

    pdf = download_report(field_user, submit_visit(field_user, form, content=content))

    assert read_pdf_text(pdf).count(markup) == 2
    assert not PdfReader(BytesIO(pdf)).pages[0].annotations


def test_renderer_reads_nothing_but_its_resources(tmp_path):
    file = tmp_path / "other.txt"
    file.write_text("other")

    with pytest.raises(KeyError):
        ResourceFetcher({"logo": b""}).fetch(file.as_uri())


def test_file_name_has_the_form_site_and_local_day(field_user, form):
    customer_id = create_customer(field_user)
    site_id = create_site(field_user, customer_id, name="Peña: lot 4/5")
    visit_id = submit_visit(
        field_user, form, customerId=customer_id, siteId=site_id, submittedAt="2026-03-03T01:45:00Z"
    )

    file_name = read_file_name(field_user, request_report(field_user, visit_id))

    assert file_name == "Site check - Peña lot 4 5 - 2026-03-02.pdf"


def test_only_those_who_see_the_visit_get_its_report(
    sign_up, viewer, other_admin, field_user, form
):
    visit_id = submit_visit(field_user, form)
    colleague = sign_up().join_company(field_user.company_id, role="field")

    assert request_report(viewer, visit_id).status_code == 200
    assert read_error(request_report(colleague, visit_id)) == (404, "notFound")
    assert read_error(request_report(other_admin, visit_id)) == (404, "notFound")
