"""Shrinks a report's photos to its size budget."""

import math
from collections.abc import Callable, Mapping
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from functools import partial
from io import BytesIO
from uuid import UUID

from ronda.errors import ApiError
from ronda.media.images import open_image, render_upright_jpeg
from ronda.media.storage import read_object

# These keep a report of 20 photos under 4 MB, and one of 120 under 15 MB.
MAX_IMAGE_BYTES = 175_000
MAX_TOTAL_BYTES = 13_500_000
# Past 450 photos a report grows, since a smaller photo would show nothing.
MIN_IMAGE_BYTES = 30_000

MAX_DIMENSION = 1024
PHOTO_QUALITY = 68
LOGO_QUALITY = 92
RESIZE_THREAD_COUNT = 4


@dataclass(frozen=True, slots=True)
class ReportImage:
    content: bytes
    """An upright JPEG file."""
    width: int
    height: int


def _load_image(key: str, *, max_bytes: int, quality: int) -> ReportImage | None:
    """Return None for a missing or damaged file, which must not prevent the report."""
    dimension = MAX_DIMENSION
    try:
        original = read_object(key)
        while True:
            content = render_upright_jpeg(original, max_dimension=dimension, quality=quality)
            if len(content) <= max_bytes:
                break
            # A file's size is roughly proportional to its pixel count.
            dimension = int(0.95 * dimension * math.sqrt(max_bytes / len(content)))
    except (ApiError, FileNotFoundError):
        return None
    with open_image(BytesIO(content)) as image:
        return ReportImage(content, image.width, image.height)


def load_logo(key: str) -> ReportImage | None:
    return _load_image(key, max_bytes=MAX_IMAGE_BYTES, quality=LOGO_QUALITY)


def load_photos(
    keys: Mapping[UUID, str], *, on_progress: Callable[[float], None]
) -> dict[UUID, ReportImage]:
    """Return the readable photos among the storage `keys`, by media id."""
    max_bytes = min(MAX_IMAGE_BYTES, MAX_TOTAL_BYTES // max(len(keys), 1))
    load_photo = partial(
        _load_image, max_bytes=max(max_bytes, MIN_IMAGE_BYTES), quality=PHOTO_QUALITY
    )
    images = {}
    with ThreadPoolExecutor(RESIZE_THREAD_COUNT) as executor:
        for media_id, image in zip(keys, executor.map(load_photo, keys.values()), strict=True):
            if image is not None:
                images[media_id] = image
            on_progress(len(images) / len(keys))
    return images
