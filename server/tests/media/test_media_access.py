from uuid import uuid4

import pytest

from ronda.database import open_transaction
from ronda.media.service import find_logo_key, find_original_keys
from tests.support.clients import read_error
from tests.support.media import create_image, describe_photo, upload_media
from tests.support.records import (
    build_content,
    edit_follow_up,
    publish_form,
    remove_member,
    submit_visit,
)

JPEG = create_image()


@pytest.fixture
def coworker(sign_up, company_id):
    return sign_up().join_company(company_id, role="field").start_trial()


def fetch_statuses(client, media_id):
    return {client.get(f"/media/{media_id}{suffix}").status_code for suffix in ("", "/thumbnail")}


@pytest.mark.parametrize(
    ("reader", "expected_status"),
    [
        ("field_user", 200),
        ("viewer", 200),
        ("manager", 200),
        ("coworker", 404),
        ("other_admin", 404),
        ("anonymous", 401),
    ],
)
def test_photo_is_served_to_those_who_see_its_visit(request, store_photo, reader, expected_status):
    media_id = store_photo(JPEG)["id"]

    assert fetch_statuses(request.getfixturevalue(reader), media_id) == {expected_status}


def test_removed_author_loses_access(admin, field_user, store_photo):
    media_id = store_photo(JPEG)["id"]

    remove_member(admin, field_user)

    assert fetch_statuses(field_user, media_id) == {404}


def test_assignee_sees_the_photos_of_the_source_visit(admin, field_user, coworker, submit_files):
    photo = describe_photo(JPEG)
    visit_id = submit_files(photos=[photo])
    upload_media(field_user, photo["id"], JPEG)

    edit_follow_up(admin, visit_id, {"assigneeId": coworker.user_id})

    assert fetch_statuses(coworker, photo["id"]) == {200}


def test_note_photo_is_hidden_from_a_viewer(manager, viewer, field_user, add_note_photo):
    photo = describe_photo(JPEG)
    add_note_photo(photo)

    upload_media(field_user, photo["id"], JPEG)

    assert fetch_statuses(manager, photo["id"]) == {200}
    assert fetch_statuses(viewer, photo["id"]) == {404}


def test_photo_that_has_not_arrived_is_not_found(admin, submit_files):
    photo = describe_photo(JPEG)
    submit_files(photos=[photo])

    assert fetch_statuses(admin, photo["id"]) == {404}


def test_naming_a_coworkers_photo_gains_nothing(company_id, coworker, store_photo, submit_files):
    photo = store_photo(JPEG)

    visit_id = submit_files(author=coworker, photos=[photo])

    assert fetch_statuses(coworker, photo["id"]) == {404}
    with open_transaction() as session:
        assert find_original_keys(session, company_id=company_id, visit_id=visit_id) == {}


def test_naming_another_companys_photo_gains_nothing(other_admin, sign_up, store_photo):
    photo = store_photo(JPEG)
    outsider = sign_up().join_company(other_admin.company_id, role="field").start_trial()

    submit_visit(outsider, publish_form(other_admin), content=build_content(photos=[photo]))
    other_admin.apply_operation("company.edit", {"changes": {"logoMediaId": photo["id"]}})

    assert fetch_statuses(other_admin, photo["id"]) == {404}
    with open_transaction() as session:
        assert find_logo_key(session, company_id=other_admin.company_id) is None


def test_logo_is_served_to_members_only(admin, field_user, other_admin):
    media_id, logo = uuid4(), create_image(image_format="PNG")
    admin.apply_operation("company.edit", {"changes": {"logoMediaId": media_id}})

    upload_media(admin, media_id, logo)

    assert field_user.get(f"/media/{media_id}").content == logo
    assert read_error(other_admin.get(f"/media/{media_id}")) == (404, "notFound")
    with open_transaction() as session:
        assert find_logo_key(session, company_id=admin.company_id).endswith(str(media_id))


def test_report_finds_only_the_files_that_have_arrived(company_id, field_user, submit_files):
    photos = [describe_photo(JPEG), describe_photo(JPEG)]
    visit_id = submit_files(photos=photos)
    upload_media(field_user, photos[0]["id"], JPEG)

    with open_transaction() as session:
        keys = find_original_keys(session, company_id=company_id, visit_id=visit_id)

    assert list(keys) == [photos[0]["id"]]
