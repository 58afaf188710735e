import tempfile
from io import BytesIO

import pytest
from openpyxl import load_workbook

from ronda.exports import sheets
from ronda.exports.sheets import Column, Table, write_workbook
from ronda.exports.writer_process import write_workbook_in_subprocess
from ronda.jobs.context import JobCanceledError

TABLES = [Table("Visits", [Column("Work order", width=14)])]
# Together these exceed a pipe's buffer.
ROWS = [(0, [f"{index:0100}"]) for index in range(5001)]


@pytest.fixture
def output():
    with tempfile.TemporaryFile() as file:
        yield file


def test_full_sheet_continues_on_another(monkeypatch):
    monkeypatch.setattr(sheets, "MAX_ROW", 3)
    output = BytesIO()

    write_workbook(TABLES, [(0, ["WO-1"]), (0, ["WO-2"]), (0, ["WO-3"])], output)

    assert {sheet.title: list(sheet.values) for sheet in load_workbook(output)} == {
        "Visits": [("Work order",), ("WO-1",), ("WO-2",)],
        "Visits (2)": [("Work order",), ("WO-3",)],
    }


def test_subprocess_writes_every_row_in_order(output):
    write_workbook_in_subprocess(TABLES, ROWS, output)

    _header, *rows = load_workbook(output)["Visits"].values
    assert rows == [tuple(values) for _, values in ROWS]


def test_failure_of_the_subprocess_is_raised_with_its_cause(output):
    row_of_unknown_table = (1, ["WO-1"])

    with pytest.raises(RuntimeError, match="IndexError"):
        write_workbook_in_subprocess(TABLES, [row_of_unknown_table, *ROWS], output)


def test_omitted_table_leaves_no_temporary_file(output, tmp_path, monkeypatch):
    monkeypatch.setattr(tempfile, "tempdir", str(tmp_path))
    empty_table = Table("Rooms", [Column("Room", width=14)], is_omitted_if_empty=True)

    write_workbook([*TABLES, empty_table], [], output)

    assert load_workbook(output).sheetnames == ["Visits"]
    assert list(tmp_path.iterdir()) == []


def test_canceled_export_leaves_no_temporary_file(output, tmp_path, monkeypatch):
    monkeypatch.setenv("TMPDIR", str(tmp_path))

    def generate_rows_then_cancel():
        yield from ROWS
        raise JobCanceledError

    with pytest.raises(JobCanceledError):
        write_workbook_in_subprocess(TABLES, generate_rows_then_cancel(), output)

    assert list(tmp_path.iterdir()) == []
