import struct
from uuid import uuid4

import pytest
from sqlalchemy import update

from ronda.database import open_transaction
from ronda.media.schemas import MAX_ATTACHMENT_BYTES, MAX_PHOTO_BYTES
from ronda.media.storage import delete_object
from ronda.visits.models import Visit
from tests.support.clients import read_error, read_json
from tests.support.concurrency import run_behind_write, run_concurrently
from tests.support.media import create_image, describe_attachment, describe_photo, upload_media
from tests.support.records import build_change, edit_visit, remove_member
from tests.support.replica import create_replica, pull_visit

JPEG = create_image()


def set_declared_size(jpeg, side_length):
    index = jpeg.index(b"\xff\xc0") + 5
    return jpeg[:index] + struct.pack(">HH", side_length, side_length) + jpeg[index + 4 :]


def test_arrival_resends_the_visit_without_a_new_revision(admin, field_user, submit_files):
    photos = [describe_photo(JPEG), describe_photo(JPEG)]
    submit_files(photos=photos)
    cursor = create_replica(admin).cursor

    response = read_json(upload_media(field_user, photos[0]["id"], JPEG))

    [visit] = admin.pull_page(cursor)["visits"]
    assert response["remoteKey"].endswith(str(photos[0]["id"]))
    assert (visit["receivedMediaIds"], visit["revision"]) == ([str(photos[0]["id"])], 1)


def test_simultaneous_retries_store_one_file(admin, field_user, submit_files):
    photo = describe_photo(JPEG)
    visit_id = submit_files(photos=[photo])

    responses = run_concurrently(*[lambda: upload_media(field_user, photo["id"], JPEG)] * 3)

    assert len({read_json(response)["remoteKey"] for response in responses}) == 1
    assert pull_visit(admin, visit_id)["receivedMediaIds"] == [str(photo["id"])]
    assert admin.get(f"/media/{photo['id']}").content == JPEG


def test_upload_that_waited_for_another_arrival_keeps_both(admin, field_user, submit_files):
    photos = [describe_photo(JPEG), describe_photo(JPEG)]
    visit_id = submit_files(photos=photos)
    change_counter = admin.pull_page()["changeCounter"]

    run_behind_write(
        lambda: upload_media(field_user, photos[1]["id"], JPEG),
        company_id=admin.company_id,
        statement=update(Visit).values(received_media_ids=[photos[0]["id"]]),
    )

    with open_transaction() as session:
        visit = session.get_one(Visit, (admin.company_id, visit_id))
    assert visit.received_media_ids == [photo["id"] for photo in photos]
    assert visit.change_counter == change_counter + 2


def test_upload_refuses_an_ended_session(field_user, submit_files):
    photo = describe_photo(JPEG)
    submit_files(photos=[photo])
    field_user.post("/auth/sign-out")

    assert read_error(upload_media(field_user, photo["id"], JPEG)) == (401, "unauthenticated")


def test_repeated_upload_restores_a_lost_object(field_user, store_photo):
    media_id = store_photo(JPEG)["id"]
    delete_object(read_json(upload_media(field_user, media_id, JPEG))["remoteKey"])
    assert read_error(field_user.get(f"/media/{media_id}")) == (404, "notFound")

    upload_media(field_user, media_id, JPEG)

    assert field_user.get(f"/media/{media_id}").content == JPEG


def test_upload_before_its_operation_is_asked_to_retry(field_user):
    assert read_error(upload_media(field_user, uuid4(), JPEG)) == (409, "missingDependency")


def test_photographer_uploads_when_a_caption_of_the_photo_arrived_first(
    admin, field_user, submit_files
):
    photo = describe_photo(JPEG)
    visit_id = submit_files()
    edit_visit(admin, visit_id, build_change("photo", photo["id"], photo | {"caption": "Rail"}))
    edit_visit(field_user, visit_id, build_change("photo", photo["id"], photo))

    upload_media(field_user, photo["id"], JPEG)

    assert admin.get(f"/media/{photo['id']}").content == JPEG


def test_only_the_author_of_the_operation_uploads(admin, submit_files):
    photo = describe_photo(JPEG)
    submit_files(photos=[photo])

    assert read_error(upload_media(admin, photo["id"], JPEG)) == (409, "missingDependency")


def test_removed_member_completes_an_accepted_visit(admin, field_user, submit_files):
    photo = describe_photo(JPEG)
    submit_files(photos=[photo])
    remove_member(admin, field_user)

    upload_media(field_user, photo["id"], JPEG)

    assert admin.get(f"/media/{photo['id']}").content == JPEG


def test_content_damaged_in_transit_is_not_counted(admin, field_user, submit_files):
    photo = describe_photo(JPEG)
    visit_id = submit_files(photos=[photo])

    response = upload_media(field_user, photo["id"], JPEG[:-100], sha256=photo["sha256"])

    assert read_error(response) == (422, "checksumMismatch")
    assert pull_visit(admin, visit_id)["receivedMediaIds"] == []


def test_stored_photo_cannot_be_replaced(field_user, store_photo):
    media_id = store_photo(JPEG)["id"]

    response = upload_media(field_user, media_id, create_image(size=(10, 10)))

    assert read_error(response) == (422, "checksumMismatch")
    assert field_user.get(f"/media/{media_id}").content == JPEG


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        pytest.param(b"<html></html>", (415, "unsupportedFile"), id="html"),
        pytest.param(b"", (415, "unsupportedFile"), id="empty"),
        pytest.param(JPEG[:40], (415, "unsupportedFile"), id="truncated header"),
        pytest.param(create_image(image_format="PNG"), (415, "unsupportedFile"), id="png"),
        pytest.param(JPEG.ljust(MAX_PHOTO_BYTES + 1), (413, "fileTooLarge"), id="over 2 MB"),
        pytest.param(set_declared_size(JPEG, 6000), (413, "fileTooLarge"), id="36 megapixels"),
        pytest.param(set_declared_size(JPEG, 60_000), (413, "fileTooLarge"), id="3.6 gigapixels"),
    ],
)
def test_photo_is_checked_by_content(field_user, submit_files, content, expected):
    photo = describe_photo(content, sizeBytes=1000)
    submit_files(photos=[photo])

    assert read_error(upload_media(field_user, photo["id"], content)) == expected


@pytest.mark.parametrize(
    ("header", "size_bytes", "expected"),
    [
        (b"PK\x03\x04", 1000, (415, "unsupportedFile")),
        (b"%PDF-1.7", MAX_ATTACHMENT_BYTES + 1, (413, "fileTooLarge")),
    ],
)
def test_attachment_is_checked_by_content(field_user, submit_files, header, size_bytes, expected):
    content = header.ljust(size_bytes)
    attachment = describe_attachment(content, sizeBytes=1000)
    submit_files(attachments=[attachment])

    assert read_error(upload_media(field_user, attachment["id"], content)) == expected


def test_largest_attachment_of_an_edit_downloads_byte_for_byte(manager, viewer, submit_files):
    content = b"%PDF-1.7".ljust(MAX_ATTACHMENT_BYTES - 5) + b"%%EOF"
    attachment = describe_attachment(content)
    edit_visit(manager, submit_files(), build_change("attachment", attachment["id"], attachment))

    upload_media(manager, attachment["id"], content)

    response = viewer.get(f"/media/{attachment['id']}")
    assert response.headers["content-type"] == "application/pdf"
    assert response.content == content


def test_note_photo_is_reported_on_its_follow_up(admin, field_user, add_note_photo):
    photo = describe_photo(JPEG)
    add_note_photo(photo)
    cursor = create_replica(admin).cursor

    upload_media(field_user, photo["id"], JPEG)

    [follow_up] = admin.pull_page(cursor)["followUps"]
    assert follow_up["receivedMediaIds"] == [str(photo["id"])]


def test_arrival_of_a_logo_resends_the_company(admin):
    media_id = uuid4()
    admin.apply_operation("company.edit", {"changes": {"logoMediaId": media_id}})
    cursor = create_replica(admin).cursor

    upload_media(admin, media_id, create_image(image_format="PNG"))

    assert admin.pull_page(cursor)["company"]["logoMediaId"] == str(media_id)
