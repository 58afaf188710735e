"""Splits pasted text into lines and separates each line's markup from its words."""

import re
from dataclasses import dataclass, field
from typing import Literal

from ronda.forms.checklists.outline import has_letters, is_binary_answer
from ronda.forms.checklists.schemas import SkipReason
from ronda.schemas import MAX_SHORT_TEXT_LENGTH

_HEADING = re.compile(r"#{1,6}\s+(.*?)[\s#]*|\*\*([^*]+)\*\*:?")
# Word pastes its Symbol and Wingdings bullets as characters of the private use area.
_LIST_MARKER = re.compile(
    r"(?P<bullet>[-*+–—]\s+|o\t|-(?=[^\W\d])|[•·▪▫◦‣●○■►➢✓✔✅\uf000-\uf0ff]\ufe0f?\s*)"
    r"|(?P<subnumber>\d{1,3}(?:\.\d{1,3})+(?:[.)]\s+|\s+(?=[A-ZÁÉÍÓÚ¿\[☐])))"
    r"|(?P<number>\(?\d{1,4}(?:\.-|[.)]|\t|\s-\s)(?!\d)\s*)"
    r"|(?P<letter>\(?[a-z][.)]\s+)"
    r"|(?P<capital>\(?(?:[A-Z]|[IVX]+)[.)]\s+)"
)
_CHECK_BOX = re.compile(r"\[[ xX✓✔_]{0,3}\]|\( \)|[☐☑☒□▢❏❑◻⬜]\ufe0f?|^_{2,}(?=\s)")
_FILL_IN_BLANK = re.compile(r":?\s*_{3,}")
_TABLE_RULE = re.compile(r"[\s|:-]+")
_CELL_SEPARATOR = re.compile(r"[|\t]")


@dataclass
class TextLine:
    number: int
    text: str
    kind: Literal["plain", "heading", "item"] | SkipReason = "plain"
    marker: str = ""
    """The kind of an item's list marker: a group name of `_LIST_MARKER`, `box` or `row`."""
    indent: int = 0
    options: list[str] = field(default_factory=list)
    is_fill_in: bool = False


def parse_lines(source_lines: list[str]) -> list[TextLine]:
    """Return the lines that hold letters or digits, with wrapped lines joined."""
    lines: list[TextLine] = []
    last_number = 0
    for number, source in enumerate(source_lines, start=1):
        previous = lines[-1] if lines and last_number == number - 1 else None
        if not any(character.isalnum() for character in source):
            if previous and "|" in source and "-" in source and _TABLE_RULE.fullmatch(source):
                previous.kind = "tableHeader"
            continue
        last_number = number
        for line in _parse_line(number, source):
            if not (previous and _merge_continuation(previous, line)):
                lines.append(line)
    return lines


def _merge_continuation(previous: TextLine, line: TextLine) -> bool:
    """Merge `line` into `previous` if it holds that line's answers or the rest of its sentence."""
    if previous.kind in ("item", "plain") and line.options and not line.text:
        previous.kind, previous.options = "item", line.options
        return True
    if previous.kind == "item" and line.kind == "plain" and line.text[:1].islower():
        previous.text += f" {line.text}"
        return True
    return False


def _parse_line(number: int, source: str) -> list[TextLine]:
    text = source.strip()
    # Padding makes a table row much longer than its label.
    if len(text) > MAX_SHORT_TEXT_LENGTH * 2:
        return [TextLine(number, text, "tooLong")]
    text = re.sub(r"[^\S\t]+", " ", text)
    if heading := _HEADING.fullmatch(text):
        return [TextLine(number, _remove_markup(heading[1] or heading[2]), "heading")]
    marker = ""
    if list_marker := _LIST_MARKER.match(text):
        marker, text = list_marker.lastgroup or "", text[list_marker.end() :]
    elif "|" in text:
        marker = "row"
    label, *box_labels = (_remove_markup(part) for part in _CHECK_BOX.split(text))
    if box_labels:
        marker = "box"
    labels, options = _split_labels(label, [part for part in box_labels if part])
    indent = len(source.expandtabs()) - len(source.expandtabs().lstrip())
    is_fill_in = not box_labels and bool(_FILL_IN_BLANK.search(text))
    return [
        TextLine(number, label, "item" if marker else "plain", marker, indent, options, is_fill_in)
        for label in labels
    ]


def _split_labels(label: str, box_labels: list[str]) -> tuple[list[str], list[str]]:
    """Return a line's questions and their options.

    "Oil ☐ OK ☐ Low" is one question with two options; "☐ Gloves ☐ Boots" is two questions.
    """
    if not has_letters(label) and box_labels:
        questions = [part for part in box_labels if not is_binary_answer(part)]
        options = [part for part in box_labels if is_binary_answer(part)]
        return (questions or [""], options) if len(options) > 1 else (box_labels, [])
    if len(box_labels) == 1 and not is_binary_answer(box_labels[0]):
        return [f"{label} {box_labels[0]}"], []
    return [label.removesuffix(":") if box_labels else label], box_labels


def _remove_markup(text: str) -> str:
    """Remove emphasis and blanks, and join the table cells that hold words."""
    cells = _CELL_SEPARATOR.split(_FILL_IN_BLANK.sub(" ", text.replace("**", "")))
    worded_cells = [cell for cell in cells if has_letters(cell)] or [" ".join(cells)]
    return " – ".join(" ".join(cell.split()) for cell in worded_cells).strip("* ")
