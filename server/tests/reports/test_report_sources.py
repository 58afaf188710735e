"""A report reads the visit's own form version and photos, and changes neither."""

from tests.support.definitions import build_definition, build_field, build_step
from tests.support.jobs import download_report, read_pdf_images, read_pdf_text, submit_photo_visit
from tests.support.media import create_image
from tests.support.records import publish_form, submit_visit
from tests.support.replica import pull_visit


def test_visit_prints_as_version_1_after_republishing_and_archiving(admin, field_user, form):
    definition = build_definition(build_step("Gear", build_field("Gloves", "yesNo", required=True)))
    publish_form(admin, formId=form.id, baseVersion=1, definition=definition)
    admin.apply_operation("form.archive", {"formId": form.id, "isArchived": True})

    text = read_pdf_text(download_report(field_user, submit_visit(field_user, form)))

    assert "Guardrails" in text
    assert "Gloves" not in text


def test_report_shrinks_a_photo_and_leaves_its_original_untouched(field_user, form):
    original = create_image((2048, 1536), orientation=6)
    visit_id = submit_photo_visit(field_user, form, [original])

    [image] = read_pdf_images(download_report(field_user, visit_id))

    [media_id] = pull_visit(field_user, visit_id)["receivedMediaIds"]
    assert image.height < image.width < 2048
    assert field_user.get(f"/media/{media_id}").content == original
