"""The SVG geometry of a photo's markup, as src/components/photos/markupGeometry.ts draws it."""

import cmath
from dataclasses import dataclass

from ronda.media.schemas import MarkupShape
from ronda.reports.images import ReportImage

_COLORS = {"red": "#FF3B30", "yellow": "#FFD60A", "blue": "#2F9BFF", "white": "#FFFFFF"}

# Fractions of the photo's longer side.
_STROKE_WIDTH = 0.009
_ARROWHEAD_LENGTH = 0.05
_FONT_SIZE = 0.048

_ARROWHEAD_ANGLE = cmath.pi / 6
# A generous average, as a fraction of the font size.
_GLYPH_WIDTH = 0.62


@dataclass(frozen=True)
class ShapeGeometry:
    """A shape in the pixels of `image`. Points are complex numbers, x + yj."""

    shape: MarkupShape
    image: ReportImage

    @property
    def color(self) -> str:
        return _COLORS[self.shape.color]

    @property
    def stroke_width(self) -> float:
        return _STROKE_WIDTH * self._longer_side

    @property
    def path(self) -> str:
        points = self._points
        start, end = points[0], points[:2][-1]
        if self.shape.kind == "circle":
            return _build_ellipse(start, end)
        if self.shape.kind == "arrow":
            return _build_arrow(start, end, _ARROWHEAD_LENGTH * self._longer_side)
        return _build_polyline(*points)

    @property
    def font_size(self) -> float:
        return min(_FONT_SIZE * self._longer_side, self.image.width / self._relative_text_width)

    @property
    def text_position(self) -> complex:
        """The middle of the text's baseline, moved to stay on the photo."""
        center, font_size = self._points[0], self.font_size
        margin = self._relative_text_width * font_size / 2
        return complex(
            min(max(center.real, margin), self.image.width - margin),
            min(max(center.imag, font_size), self.image.height - font_size) + font_size / 3,
        )

    @property
    def _longer_side(self) -> int:
        return max(self.image.width, self.image.height)

    @property
    def _relative_text_width(self) -> float:
        return max(len(self.shape.text), 1) * _GLYPH_WIDTH

    @property
    def _points(self) -> list[complex]:
        width, height = self.image.width, self.image.height
        return [complex(point.x * width, point.y * height) for point in self.shape.points]


def _build_polyline(*points: complex) -> str:
    return "M" + "L".join(f"{point.real:.1f} {point.imag:.1f}" for point in points)


def _build_arrow(tail: complex, head: complex, head_length: float) -> str:
    angle = cmath.phase(tail - head)
    first_barb = head + cmath.rect(head_length, angle - _ARROWHEAD_ANGLE)
    second_barb = head + cmath.rect(head_length, angle + _ARROWHEAD_ANGLE)
    return _build_polyline(tail, head) + _build_polyline(first_barb, head, second_barb)


def _build_ellipse(start: complex, end: complex) -> str:
    center, size = (start + end) / 2, end - start
    # An arc with a radius of zero is undefined.
    radius_x, radius_y = (max(round(abs(side) / 2), 1) for side in (size.real, size.imag))
    arc = f"a{radius_x} {radius_y} 0 0 0"
    return f"{_build_polyline(center - radius_x)}{arc} {2 * radius_x} 0{arc} {-2 * radius_x} 0"
