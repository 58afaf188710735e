"""Sizes a report's photos on the page, in points."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from ronda.media.schemas import Photo
from ronda.reports.images import ReportImage

# A line holds three landscape photos or four portrait ones.
MAX_PHOTO_SIZE = 156
MIN_FIGURE_WIDTH = 117
FIGURE_GAP = 6
MAX_SIDEBAR_WIDTH = 2 * (MIN_FIGURE_WIDTH + FIGURE_GAP)


@dataclass(frozen=True, slots=True)
class PhotoLayout:
    images: Mapping[UUID, ReportImage]

    def get_scale(self, image: ReportImage) -> float:
        """Return the points per pixel. Nothing is cropped, so that no markup is lost."""
        return MAX_PHOTO_SIZE / max(image.width, image.height)

    def get_figure_width(self, photo: Photo) -> int:
        image = self.images.get(photo.id)
        width = round(image.width * self.get_scale(image)) if image else MAX_PHOTO_SIZE
        return max(width, MIN_FIGURE_WIDTH)

    def get_sidebar_width(self, photos: Sequence[Photo]) -> int:
        """Return the width of `photos` beside an item's text, or 0 if they do not fit there."""
        width = sum(self.get_figure_width(photo) + FIGURE_GAP for photo in photos)
        return width if width <= MAX_SIDEBAR_WIDTH else 0
