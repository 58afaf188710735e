"""Creates image files, describes them as a phone does, and uploads them."""

import hashlib
from io import BytesIO
from uuid import uuid4

from PIL import ExifTags, Image

from ronda.clock import get_current_time

CORNER_COLORS = {
    "red": (255, 0, 0),
    "green": (0, 255, 0),
    "blue": (0, 0, 255),
    "white": (255, 255, 255),
}
UPRIGHT_CORNERS = list(CORNER_COLORS)

# Turns an upright image into the pixels that a camera stores under each EXIF orientation.
_TRANSPOSE_METHODS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def create_image(size=(800, 600), orientation=1, image_format="JPEG"):
    """Return a file whose corners are `UPRIGHT_CORNERS` once its orientation is applied."""
    corners = Image.new("RGB", (2, 2))
    corners.putdata(list(CORNER_COLORS.values()))
    image = corners.resize(size, Image.Resampling.NEAREST)
    if orientation != 1:
        image = image.transpose(_TRANSPOSE_METHODS[orientation])
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    output = BytesIO()
    image.save(output, image_format, exif=exif)
    return output.getvalue()


def read_corners(image):
    """Return the color names of an image's four quarters, in reading order."""
    quarters = image.convert("RGB").resize((2, 2), Image.Resampling.BOX)
    quarters = quarters.point(lambda value: 255 if value > 127 else 0)
    names = {color: name for name, color in CORNER_COLORS.items()}
    return [names.get(quarters.getpixel((x, y))) for y in (0, 1) for x in (0, 1)]


def _describe_file(content):
    return {"id": uuid4(), "sha256": hashlib.sha256(content).hexdigest(), "sizeBytes": len(content)}


def describe_photo(content, **overrides):
    return {
        **_describe_file(content),
        "fieldId": "rails",
        "instanceId": None,
        "width": 800,
        "height": 600,
        "takenAt": get_current_time(),
        "lat": None,
        "lng": None,
        "source": "camera",
        "caption": "",
        "markup": [],
    } | overrides


def describe_attachment(content, **overrides):
    location = {"fieldId": None, "instanceId": None, "fileName": "plan.pdf"}
    return _describe_file(content) | location | overrides


def upload_media(client, media_id, content, sha256=None):
    fields = {"mediaId": str(media_id), "sha256": sha256 or hashlib.sha256(content).hexdigest()}
    return client.post("/media", data=fields, files={"file": ("upload.jpg", content, "image/jpeg")})
