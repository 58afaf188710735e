from uuid import uuid4, uuid5

import pytest

from ronda.clock import get_current_time
from tests.support.clients import read_json
from tests.support.media import describe_photo, upload_media
from tests.support.records import build_content, publish_form, submit_visit


@pytest.fixture
def submit_files(admin, field_user):
    """A function that submits the field user's visit, with a follow-up, and returns its id."""
    form = publish_form(admin)

    def submit_visit_with_files(author=field_user, **files):
        return submit_visit(author, form, content=build_content({"rails": "fail"}, **files))

    return submit_visit_with_files


@pytest.fixture
def store_photo(submit_files, field_user):
    """A function that submits and uploads a photo, and returns its metadata."""

    def submit_and_upload(content):
        photo = describe_photo(content)
        submit_files(photos=[photo])
        read_json(upload_media(field_user, photo["id"], content))
        return photo

    return submit_and_upload


@pytest.fixture
def add_note_photo(submit_files, field_user):
    def add_note(photo):
        visit_id = submit_files()
        ids = {"noteId": uuid4(), "followUpId": uuid5(visit_id, "rails"), "visitId": visit_id}
        note = {"text": "Fixed", "photos": [photo], "createdAt": get_current_time()}
        field_user.apply_operation("followUp.addNote", ids | note)

    return add_note
