import pytest

from ronda.forms.checklists.reader import read_checklist_file
from ronda.forms.checklists.schemas import ChecklistOptions
from tests.support.workbooks import build_workbook

ROWS = [
    ["Section", "Question", "Spanish", "Help"],
    ["Gear", "Hard hats", "Usan casco", "Near overhead work"],
    ["Gear", "Harness", "Usan arnés", ""],
    ["Ladders", "Undamaged", "Sin daños", ""],
]
CLEAN_TEXT = "".join(",".join(row) + "\n" for row in ROWS)


def read_table(content, **options):
    content = content.encode() if isinstance(content, str) else content
    return read_checklist_file(
        content=content, file_name="checklist.csv", options=ChecklistOptions(**options)
    )


def list_questions(preview):
    return [
        (step.label_en, field.label_en, field.label_es, field.help_en)
        for step in preview.steps
        for field in step.fields
    ]


def list_skipped_lines(preview):
    return [(line.line_number, line.reason) for line in preview.skipped_lines]


@pytest.mark.parametrize(
    "content",
    [
        CLEAN_TEXT,
        CLEAN_TEXT.replace(",", ";").encode("cp1252"),
        f"Site checklist\nExported by,Ana\n\n{CLEAN_TEXT}",
        CLEAN_TEXT.replace("\n", ",\n,,,,\n"),
        CLEAN_TEXT.replace("Gear,Harness", ",Harness"),
        CLEAN_TEXT.replace(
            "Section,Question,Spanish,Help", "CATEGORY,labelEn,Label (ES),Help text"
        ),
        "".join(",".join(reversed(row)) + "\n" for row in ROWS),
        build_workbook({"Checks": [["Site checklist"], [], *ROWS]}),
    ],
    ids=["clean", "Excel", "title", "empty rows", "merged cell", "names", "order", "workbook"],
)
def test_reads_each_layout_into_the_same_questions(content):
    assert list_questions(read_table(content)) == [tuple(row) for row in ROWS[1:]]


def test_takes_the_title_from_above_the_header():
    preview = read_table(f"Site checklist\nExported by,Ana\n{CLEAN_TEXT}")

    assert preview.title == "Site checklist"
    assert list_skipped_lines(preview) == [(2, "aboveHeader")]


def test_a_third_language_does_not_become_spanish():
    preview = read_table("id,label_en,label_zh\nmold,Visible mold,可見黴菌或潮濕\n")

    assert list_questions(preview) == [("Checklist", "Visible mold", "", "")]


def test_spanish_column_names_fill_the_spanish_labels():
    [step] = read_table("Sección,Pregunta,Ayuda\nEquipo,Usan casco,Siempre\n").steps

    [field] = step.fields
    assert (step.label_es, field.label_es, field.help_es) == ("Equipo", "Usan casco", "Siempre")


def test_a_column_of_item_numbers_is_not_the_question():
    preview = read_table("Item,Description\nCab,\n1,Horn\n2,Wipers\n")

    assert list_questions(preview) == [("Cab", "Horn", "", ""), ("Cab", "Wipers", "", "")]


def test_keeps_every_row_of_a_file_without_a_header():
    [step] = read_table("Horn\nWipers\nNotes\nTires\n").steps

    assert [field.label_en for field in step.fields] == ["Horn", "Wipers", "Notes", "Tires"]


def test_an_empty_question_column_gives_no_questions():
    assert read_table("id,question\nhorn,\nwipers,\n").steps == []


def test_uses_the_chosen_columns():
    preview = read_table(CLEAN_TEXT, columns={"question": 2})

    assert list_questions(preview)[0] == ("Checklist", "Usan casco", "", "")
    assert preview.table.column_names == ROWS[0]


def test_uses_the_chosen_sheet():
    content = build_workbook({"Site": ROWS, "Van": [["Question"], ["Horn"]]})

    preview = read_table(content, sheet_index=1)

    assert list_questions(preview) == [("Checklist", "Horn", "", "")]
    assert preview.table.sheet_names == ["Site", "Van"]


def test_lists_unusable_rows_by_number():
    preview = read_table(
        f"{CLEAN_TEXT}Gear,Boots, gloves,Botas,Daily\n,,,Only help\n,{'x' * 501},,"
    )

    assert list_skipped_lines(preview) == [(5, "extraCells"), (6, "noQuestion"), (7, "tooLong")]


def test_skips_a_cover_sheet():
    preview = read_table(build_workbook({"Cover": [["Exported on Monday"]], "Site": ROWS}))

    assert preview.table.sheet_index == 1


def test_spellings_of_one_section_make_one_step():
    preview = read_table(CLEAN_TEXT.replace("Gear,Harness", "GEAR.,Harness"))

    assert [step.label_en for step in preview.steps] == ["Gear", "Ladders"]
