from io import BytesIO

import pytest
from PIL import Image

from ronda.media import tasks
from ronda.media.images import render_upright_jpeg
from ronda.media.storage import read_object
from ronda.media.thumbnails import build_thumbnail_key
from tests.support.clients import read_error
from tests.support.media import UPRIGHT_CORNERS, create_image, read_corners


@pytest.mark.parametrize("orientation", range(1, 9))
def test_rendered_image_is_upright_and_unmirrored(orientation):
    content = create_image(size=(800, 600), orientation=orientation)

    image = Image.open(BytesIO(render_upright_jpeg(content, max_dimension=400, quality=75)))

    assert (image.size, read_corners(image)) == ((400, 300), UPRIGHT_CORNERS)
    assert not image.getexif()


def test_transparent_pixels_become_white():
    png = BytesIO()
    Image.new("RGBA", (20, 20), (0, 0, 0, 0)).save(png, "PNG")

    jpeg = render_upright_jpeg(png.getvalue(), max_dimension=20, quality=75)

    assert read_corners(Image.open(BytesIO(jpeg))) == ["white"] * 4


def test_thumbnail_is_served_before_the_worker_has_run(viewer, store_photo):
    media_id = store_photo(create_image(orientation=6))["id"]

    image = Image.open(BytesIO(viewer.get(f"/media/{media_id}/thumbnail").content))

    assert (image.size, read_corners(image)) == ((480, 360), UPRIGHT_CORNERS)


def test_worker_stores_the_thumbnail_that_the_upload_left_out(company_id, viewer, store_photo):
    media_id = store_photo(create_image())["id"]
    key = build_thumbnail_key(company_id, media_id)
    with pytest.raises(FileNotFoundError):
        read_object(key)

    tasks.render_thumbnails()

    assert viewer.get(f"/media/{media_id}/thumbnail").content == read_object(key)


def test_damaged_photo_holds_back_no_other_thumbnail(company_id, viewer, store_photo):
    intact_id = store_photo(create_image())["id"]
    damaged_id = store_photo(create_image()[:2000])["id"]

    tasks.render_thumbnails()

    assert read_object(build_thumbnail_key(company_id, intact_id)).startswith(b"\xff\xd8")
    assert read_error(viewer.get(f"/media/{damaged_id}/thumbnail")) == (415, "unsupportedFile")
