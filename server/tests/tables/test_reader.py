import csv
import io
import zipfile
from dataclasses import replace
from datetime import date, datetime

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from ronda.errors import ApiError
from ronda.tables.reader import read_sheets
from ronda.tables.table import MAX_COLUMN_COUNT, TableLimits
from tests.support.workbooks import build_workbook

LIMITS = TableLimits(max_bytes=100_000, max_row_count=100, max_unpacked_bytes=200_000)
CELLS = [("Name", "Note"), ("Pisos Peña", "Loseta, zócalo"), ("José Núñez", 'Tabla de 3"')]
CLEAN_TEXT = 'Name,Note\nPisos Peña,"Loseta, zócalo"\nJosé Núñez,"Tabla de 3"""\n'


def read_cells(content):
    return [row.cells for row in read_sheets(content, LIMITS)[0].rows]


def read_refusal(content, limits=LIMITS):
    with pytest.raises(ApiError) as refusal:
        read_sheets(content, limits)
    return refusal.value.body


@pytest.mark.parametrize(
    "encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252", "mac-roman", "cp850"]
)
def test_reads_the_encodings_that_excel_writes(encoding):
    assert read_cells(CLEAN_TEXT.encode(encoding)) == CELLS


@pytest.mark.parametrize(
    "text",
    [
        'Name;Note\nPisos Peña;Loseta, zócalo\nJosé Núñez;Tabla de 3"',
        'Name\tNote\nPisos Peña\tLoseta, zócalo\nJosé Núñez\tTabla de 3"',
        'sep=|\nName|Note\nPisos Peña|Loseta, zócalo\nJosé Núñez|Tabla de 3"',
        'Name, Note \n Pisos\xa0Pen\u0303a\x00, "Loseta, zócalo"\nJosé Núñez, Tabla de 3"',
        CLEAN_TEXT.replace("\n", "\r\n"),
        CLEAN_TEXT.replace("\n", "\r"),
    ],
    ids=["semicolons", "tabs", "declared delimiter", "stray characters", "CRLF", "CR"],
)
def test_reads_other_spellings_like_the_clean_file(text):
    assert read_cells(text.encode()) == CELLS


def test_keeps_row_numbers_when_it_drops_empty_rows():
    [sheet] = read_sheets(b'Title\n\nName,Note\n,\nAna,"two\nlines"\nLuis,\n', LIMITS)

    assert [row.number for row in sheet.rows] == [1, 3, 5, 6]


def test_does_not_split_a_single_column_at_a_comma():
    cells = read_cells(b"Question\nHard hats\nBoots, gloves\nVests\n")

    assert cells[2] == ("Boots, gloves",)


def test_names_the_row_of_an_unclosed_quote():
    refusal = read_refusal(b'Name,Note\nAna,"open\nLuis,fine\n')

    assert refusal.code == "unbalancedQuote"
    assert refusal.message.startswith("Row 2 ")


def test_an_empty_file_has_no_sheets():
    assert read_sheets(b"", LIMITS) == []


def test_converts_workbook_values_to_text():
    values = [date(2026, 3, 2), datetime.fromisoformat("2026-03-09T14:30"), 0.1 + 0.2, 7, "00123"]

    cells = read_cells(build_workbook({"Visits": [values]}))

    assert cells == [("2026-03-02", "2026-03-09T14:30:00", "0.3", "7", "00123")]


def test_returns_only_visible_sheets_that_hold_a_value():
    sheets = {"Empty": [], "Lists": [["Yes"]], "Checks": [[], ["Horn"]]}

    [sheet] = read_sheets(build_workbook(sheets, hidden_sheets=["Lists"]), LIMITS)

    assert (sheet.name, sheet.rows[0].number) == ("Checks", 2)


@pytest.mark.parametrize(
    "content",
    [bytes(range(256)) * 20, b"PK\x03\x04truncated", build_workbook({"Checks": [["Horn"]]})[:2000]],
    ids=["binary", "no archive", "half a workbook"],
)
def test_refuses_a_file_that_is_no_table(content):
    assert read_refusal(content).code == "unsupportedFile"


def test_refuses_a_file_over_the_size_limit():
    assert read_refusal(b"Horn\n" * 3, replace(LIMITS, max_bytes=14)).code == "fileTooLarge"


def test_refuses_a_workbook_that_unpacks_past_the_limit():
    archive_file = io.BytesIO(build_workbook({"Checks": [["Horn"]]}))
    with zipfile.ZipFile(archive_file, "a", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/padding.xml", " " * LIMITS.max_unpacked_bytes)

    assert read_refusal(archive_file.getvalue()).message.startswith("The unpacked workbook")


@pytest.mark.parametrize(
    "content",
    [
        b"Horn\n" * 101,
        build_workbook({"First": [["Horn"]] * 60, "Second": [["Horn"]] * 41}),
        build_workbook({"Wide": [["Horn"] * (MAX_COLUMN_COUNT + 1)]}),
    ],
    ids=["rows", "rows over all sheets", "columns"],
)
def test_refuses_too_many_rows_or_columns(content):
    assert read_refusal(content).code == "limitExceeded"


@settings(derandomize=True, deadline=None)
@given(
    rows=st.lists(
        st.tuples(*[st.from_regex(r'[a-zñ][a-zé ,;"\n]{0,8}[a-z"]', fullmatch=True)] * 3)
    ),
    delimiter=st.sampled_from(",;\t"),
)
def test_reads_back_what_a_csv_writer_wrote(rows, delimiter):
    table = [("Name", "Site", "Note"), *rows]
    output = io.StringIO()
    csv.writer(output, delimiter=delimiter).writerows(table)

    assert read_cells(output.getvalue().encode("utf-8-sig")) == table
