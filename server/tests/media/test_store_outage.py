from tests.support.clients import read_error, read_json
from tests.support.media import create_image, describe_photo, upload_media
from tests.support.replica import pull_visit
from tests.support.servers import LOOPBACK_HOST


def test_visit_syncs_while_the_bucket_is_down_and_its_photo_follows(
    admin, field_user, submit_files, settings, closed_port, monkeypatch
):
    content = create_image()
    photo = describe_photo(content)
    # Uvicorn closes the connection after an unhandled exception.
    field_user.headers["Connection"] = "close"

    with monkeypatch.context() as outage:
        outage.setattr(settings, "media_store", f"s3://unreachable-{closed_port}")
        outage.setenv("AWS_ENDPOINT", f"http://{LOOPBACK_HOST}:{closed_port}")
        outage.setenv("AWS_ACCESS_KEY_ID", "test")
        outage.setenv("AWS_SECRET_ACCESS_KEY", "test")
        visit_id = submit_files(photos=[photo])

        assert read_error(upload_media(field_user, photo["id"], content)) == (500, "serverError")
        assert pull_visit(admin, visit_id)["receivedMediaIds"] == []
        assert admin.get("/ready").status_code == 204

    read_json(upload_media(field_user, photo["id"], content))
    assert admin.get(f"/media/{photo['id']}").content == content
