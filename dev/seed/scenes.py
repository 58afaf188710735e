"""Draws the sample photos."""

from functools import cache
from io import BytesIO
from random import Random

from PIL import Image, ImageDraw

PHOTO_WIDTH = 1200
PHOTO_HEIGHT = 900
SCENE_COUNT = 12

_FLOOR_Y = 660


def _draw_framing(canvas: ImageDraw.ImageDraw, random: Random) -> None:
    canvas.rectangle((0, 0, PHOTO_WIDTH, _FLOOR_Y), fill="#A9C4DE")
    canvas.rectangle((0, _FLOOR_Y, PHOTO_WIDTH, PHOTO_HEIGHT), fill="#8F8C84")
    for x in range(random.randrange(90), PHOTO_WIDTH, random.randrange(170, 240)):
        canvas.rectangle((x, 150, x + 40, _FLOOR_Y), fill="#DDB278", outline="#B98A4A", width=5)
    for y in (130, 380, _FLOOR_Y - 20):
        canvas.rectangle((0, y, PHOTO_WIDTH, y + 36), fill="#C99A5B")
    ladder_x = random.randrange(400, 800)
    for side in (-1, 1):
        canvas.line((ladder_x + side * 45, 270, ladder_x + side * 140, 830), "#E2621B", 26)
    for y in range(350, 800, 100):
        half_width = 35 + (y - 270) // 6
        canvas.line((ladder_x - half_width, y, ladder_x + half_width, y), "#D9DCE3", 16)


def _draw_room(canvas: ImageDraw.ImageDraw, random: Random) -> None:
    wall_color = random.choice(["#E4DED2", "#C9D6D1", "#D5DAE3"])
    canvas.rectangle((0, 0, PHOTO_WIDTH, _FLOOR_Y), fill=wall_color)
    for y in range(_FLOOR_Y, PHOTO_HEIGHT, 48):
        for x in range(-random.randrange(380), PHOTO_WIDTH, 380):
            plank_color = random.choice(["#A9794B", "#B5875A", "#9C6E43"])
            canvas.rectangle((x, y, x + 380, y + 48), fill=plank_color, outline="#7C5634")
    canvas.rectangle((0, _FLOOR_Y - 44, PHOTO_WIDTH, _FLOOR_Y), fill="#FAFAF7")
    left = random.randrange(120, 360)
    for y in (130, 290):
        canvas.rectangle((left, y, left + 280, y + 176), "#B4D4EE", "#FAFAF7", 18)
    cabinet_color = random.choice(["#35506B", "#F1EFE8", "#6B7A66"])
    for x in range(left + 380, PHOTO_WIDTH, 170):
        canvas.rectangle((x, 430, x + 170, _FLOOR_Y + 20), cabinet_color, "#2A2F36", 3)
        canvas.line((x + 140, 465, x + 140, 525), "#B9A06A", 9)
    canvas.rectangle((left + 364, 404, PHOTO_WIDTH, 432), fill="#4A4D52")


@cache
def draw_scene(scene_index: int, *, is_interior: bool) -> bytes:
    """Return a JPEG of a finished room, or of framing with a ladder."""
    image = Image.new("RGB", (PHOTO_WIDTH, PHOTO_HEIGHT))
    draw_content = _draw_room if is_interior else _draw_framing
    draw_content(ImageDraw.Draw(image), Random(scene_index))
    output = BytesIO()
    image.save(output, "JPEG", quality=85)
    return output.getvalue()
