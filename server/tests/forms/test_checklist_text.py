import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from ronda.errors import ApiError
from ronda.forms.checklists.reader import read_checklist_text
from ronda.forms.checklists.schemas import ChecklistOptions

EXPECTED_OUTLINE = [("Gear", ["Hard hats", "Gloves"]), ("Ladders", ["3 ft above the landing"])]


def read_text(text, **options):
    return read_checklist_text(text=text, options=ChecklistOptions(**options))


def read_outline(text):
    steps = read_text(text).steps
    return [
        (step.label_en.capitalize(), [field.label_en for field in step.fields]) for step in steps
    ]


def read_field(text):
    [step] = read_text(text).steps
    [field] = step.fields
    return field


@pytest.mark.parametrize(
    "text",
    [
        "## Gear\n- [ ] Hard hats\n- [x] Gloves\n\n---\n## Ladders\n* 3 ft above the landing",
        "Gear:\nHard hats\nGloves\nLadders:\n3 ft above the landing",
        "GEAR\nHard hats\nGloves\nLADDERS\n3 ft above the landing",
        "Gear\n1. Hard hats\n2) Gloves\n\nLadders\n3. 3 ft above the landing",
        "**Gear**\n•\tHard hats\n\uf0b7\tGloves\n**Ladders**\n☐ 3 ft above the landing",
        "1. Gear\n1.1 Hard hats\n1.2 Gloves\n2. Ladders\n2.1. 3 ft above the landing",
        "A. Gear\n1. Hard hats\n2. Gloves\nB. Ladders\n1. 3 ft above the landing",
        "- Gear\n  - Hard hats\n  - Gloves\n- Ladders\n  - 3 ft above\n    the landing",
        "Gear\r\n___ Hard hats\r\n___ Gloves\r\nLadders\r\n___ 3 ft above the landing",
        "Gear\n☐ Hard hats ☐ Gloves\nLadders\n☐ 3 ft above the landing",
        "Section\tQuestion\nGear\tHard hats\n\tGloves\nLadders\t3 ft above the landing",
    ],
)
def test_reads_each_list_style_into_the_same_steps(text):
    assert read_outline(text) == EXPECTED_OUTLINE


def test_a_change_of_marker_does_not_make_a_heading():
    assert read_outline("1. Horn\n2. Wipers\n- Lights\n[ ] Tires") == [
        ("Checklist", ["Horn", "Wipers", "Lights", "Tires"])
    ]


def test_a_leading_measurement_is_no_list_number():
    assert read_field("1.5 in gap at the wall").label_en == "1.5 in gap at the wall"


def test_reads_a_markdown_form_and_lists_what_it_skips():
    preview = read_text(
        "# Van check\n**Driver:** ______\n## Outside\n| Item | OK |\n|---|---|\n"
        "| Tires - Front | [ ] |\n| 2 | |\n## Sign-off"
    )

    assert preview.title == "Van check"
    assert [field.label_en for field in preview.steps[0].fields] == ["Tires - Front"]
    assert [(line.line_number, line.reason) for line in preview.skipped_lines] == [
        (2, "notInList"),
        (4, "tableHeader"),
        (7, "noQuestion"),
        (8, "emptySection"),
    ]


@pytest.mark.parametrize(
    ("text", "expected_label", "expected_type"),
    [
        ("- Horn works", "Horn works", "passFail"),
        ("- Any leaks?", "Any leaks?", "yesNo"),
        ("Horn works ☐ Yes ☐ No", "Horn works", "yesNo"),
        ("1. Is it level?\n☐ Pass ☐ Fail ☐ N/A", "Is it level?", "passFail"),
        ("| Oil | [ ] OK [ ] Low |", "Oil", "choice"),
        ("1. Odometer: ______", "Odometer", "text"),
    ],
)
def test_takes_the_answer_type_from_the_line(text, expected_label, expected_type):
    field = read_field(text)

    assert (field.label_en, field.type) == (expected_label, expected_type)


def test_a_failed_check_is_a_bad_result():
    assert read_field("- Horn works").bad_when.value == "fail"


def test_spanish_text_fills_the_spanish_labels():
    [step] = read_text("Equipo:\n✅ 👷 Usan casco", language="es").steps

    assert (step.label_en, step.label_es) == ("", "Equipo")
    assert (step.fields[0].label_en, step.fields[0].label_es) == ("", "👷 Usan casco")


def test_skips_a_line_that_is_too_long_for_a_label():
    preview = read_text(f"- Horn\n- {'word ' * 101}")

    assert [line.reason for line in preview.skipped_lines] == ["tooLong"]


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("- Horn\n" * 1001, "1000 questions"),
        ("# Cab\n- Horn\n" * 101, "100 sections"),
        ("-\n" * 10_001, "10000 lines"),
        ("x" * (5 * 1024 * 1024 + 1), "5242880 bytes"),
    ],
    ids=["questions", "sections", "lines", "size"],
)
def test_refuses_text_past_a_limit(text, expected_message):
    with pytest.raises(ApiError, match=expected_message):
        read_text(text)


@settings(derandomize=True, deadline=None)
@given(
    st.lists(
        st.tuples(
            st.sampled_from(["", "# ", "- ", "  - ", "1. ", "a) ", "☐ ", "| ", "**", "\n"]),
            st.sampled_from(["", ":", "?", ".", "**", " ____", " | [ ] |", " ☐ Yes ☐ No"]),
        ),
        max_size=12,
    )
)
def test_every_line_is_imported_or_listed_as_skipped(affixes):
    lines = [f"{prefix}Line{index}x{suffix}" for index, (prefix, suffix) in enumerate(affixes)]

    result = read_text("\n".join(lines)).model_dump_json()

    assert all(f"Line{index}x" in result for index in range(len(lines)))
