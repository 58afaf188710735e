"""Reads and resizes photos and logos."""

from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus
from io import BytesIO
from typing import IO

from PIL import Image, ImageOps

from ronda.errors import ApiError

MAX_PIXEL_COUNT = 25_000_000
IMAGE_FORMATS = ("JPEG", "PNG")


class TooManyPixelsError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            "fileTooLarge",
            f"The image exceeds {MAX_PIXEL_COUNT} pixels.",
        )


class UnsupportedFileError(ApiError):
    def __init__(self, expected_formats: tuple[str, ...]) -> None:
        super().__init__(
            HTTPStatus.UNSUPPORTED_MEDIA_TYPE,
            "unsupportedFile",
            f"The content is not a readable {' or '.join(expected_formats)} file.",
        )


@contextmanager
def open_image(file: IO[bytes], formats: tuple[str, ...] = IMAGE_FORMATS) -> Iterator[Image.Image]:
    """Yield the image in `file`, having checked its header and decoded no pixel."""
    try:
        with Image.open(file, formats=formats) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise TooManyPixelsError
            yield image
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError from error
    except (OSError, SyntaxError, ValueError) as error:
        raise UnsupportedFileError(formats) from error


def _remove_transparency(image: Image.Image) -> Image.Image:
    if image.has_transparency_data:
        image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA"))
    return image.convert("RGB")


def render_upright_jpeg(content: bytes, *, max_dimension: int, quality: int) -> bytes:
    """Return `content` turned by its EXIF orientation, scaled down, and without metadata."""
    output = BytesIO()
    with open_image(BytesIO(content)) as image:
        # With a gap of 1, the JPEG decoder does most of the scaling, at a fraction of the cost.
        image.thumbnail((max_dimension, max_dimension), reducing_gap=1.0)
        upright_image = _remove_transparency(ImageOps.exif_transpose(image))
        upright_image.save(output, "JPEG", quality=quality)
    return output.getvalue()
