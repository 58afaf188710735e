"""Reads a checklist written as headings, numbers, bullets and check boxes."""

from itertools import pairwise, takewhile

from ronda.forms.checklists.outline import (
    BilingualText,
    ChecklistOutline,
    Question,
    has_letters,
    is_heading,
    is_mostly_uppercase,
)
from ronda.forms.checklists.schemas import ChecklistPreview
from ronda.forms.checklists.text_lines import TextLine, parse_lines
from ronda.schemas import MAX_SHORT_TEXT_LENGTH, Language


def read_list_checklist(source_lines: list[str], language: Language) -> ChecklistPreview:
    lines = parse_lines(source_lines)
    _mark_unusable_lines(lines)
    _mark_outline_headings(lines)
    _classify_plain_lines(lines)
    outline = ChecklistOutline()
    if _starts_with_title(lines):
        outline.title = lines.pop(0).text.removesuffix(":")
    for line in lines:
        label = BilingualText.from_language(line.text, language)
        if line.kind == "heading":
            outline.start_section(line.number, label)
        elif line.kind == "item" or line.kind == "plain":
            options = tuple(BilingualText.from_language(text, language) for text in line.options)
            outline.add_question(Question(label, options=options, is_fill_in=line.is_fill_in))
        else:
            outline.skip_line(line.number, source_lines[line.number - 1].strip(), line.kind)
    return outline.build_preview()


def _mark_unusable_lines(lines: list[TextLine]) -> None:
    for line in lines:
        if len(line.text) > MAX_SHORT_TEXT_LENGTH:
            line.kind = "tooLong"
        elif not has_letters(line.text):
            line.kind = "noQuestion"


def _mark_outline_headings(lines: list[TextLine]) -> None:
    """Mark the top level of a nested list as headings, as in "1. Ladders" above "a) Tied off"."""
    first_item = next((line for line in lines if line.kind == "item"), None)
    if first_item is None or first_item.marker in ("box", "row"):
        return

    def is_top_level(line: TextLine) -> bool:
        return (line.marker, line.indent) == (first_item.marker, first_item.indent)

    pairs = [
        (parent, child)
        for parent, child in pairwise(lines)
        if parent.kind == child.kind == "item" and is_top_level(parent) and not is_top_level(child)
    ]
    # A flat list can also change its marker, but not after most of its items.
    is_nested = len(pairs) > 1 and len(pairs) * 2 > sum(map(is_top_level, lines))
    for parent, child in pairs:
        is_parent = is_nested or child.indent > parent.indent + 1 or child.marker == "subnumber"
        if is_parent and not parent.text.endswith("?"):
            parent.kind = "heading"


def _classify_plain_lines(lines: list[TextLine]) -> None:
    """Mark headings and prose. The lines that stay `plain` are questions."""
    kinds = [line.kind for line in lines]
    is_marked_list = kinds.count("item") * 2 >= kinds.count("plain")
    is_uppercase_list = is_mostly_uppercase([line.text for line in lines])
    for line, next_kind in zip(lines, [*kinds[1:], None], strict=False):
        if line.kind != "plain" or line.text.endswith("?"):
            continue
        starts_list = is_marked_list and next_kind in ("item", "tableHeader")
        if not line.is_fill_in and (
            is_heading(line.text, is_uppercase_list=is_uppercase_list)
            or (starts_list and not line.text.endswith("."))
        ):
            line.kind = "heading"
        elif is_marked_list:
            line.kind = "notInList"


def _starts_with_title(lines: list[TextLine]) -> bool:
    """The first line is the title if another heading comes before the first question."""
    preamble = list(takewhile(lambda line: line.kind not in ("item", "plain"), lines))
    return (
        any(line.kind == "heading" for line in preamble[1:])
        and preamble[0].kind in ("heading", "notInList")
        and not preamble[0].is_fill_in
    )
