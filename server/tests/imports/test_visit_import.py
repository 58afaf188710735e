from datetime import date
from io import BytesIO

import pytest
from openpyxl import load_workbook

from ronda.forms.definition import FormDefinition
from ronda.forms.definition_checks import find_definition_errors
from ronda.forms.evaluation import evaluate_visit
from ronda.forms.formatting import format_answer
from ronda.forms.quantities import NANOMETERS_PER_UNIT
from ronda.visits.content import VisitContent
from tests.support.jobs import download_file, download_report, read_pdf_text, request_export
from tests.support.replica import create_replica, pull_records
from tests.support.workbooks import build_workbook

INCH = NANOMETERS_PER_UNIT["in"]
SCORES = """date,building,area,item,score
2026-03-02,North Tower,Restrooms,Floors,5
2026-03-02,North Tower,Lobby,Floors,3
2026-03-02,Annex,Restrooms,Floors,2
2026-03-09,North Tower,Restrooms,Floors,4
"""
MEASURES = """Date,Customer,Site,Work order,Room,Length (ft),Width
2026-03-02,Oak Homes,Lot 18,00123,Bedroom,12.5,10' 3"
2026-03-02,Oak Homes,Lot 18,00123,Bedroom,11,9 ft
"""


def list_visits(client):
    visits = pull_records(client, "visits").values()
    return sorted(
        visits, key=lambda visit: (visit["submittedAt"], -len(visit["content"]["answers"]))
    )


def list_answers(client, visit_index=0):
    visit = list_visits(client)[visit_index]
    versions = {each["id"]: each for each in pull_records(client, "formVersions").values()}
    definition = FormDefinition.model_validate(versions[visit["formVersionId"]]["definition"])
    assert find_definition_errors(definition) == []
    return list(
        evaluate_visit(definition, VisitContent.model_validate(visit["content"])).answers.values()
    )


def format_answers(answers):
    return [(each.field.label_en, each.field.type, format_answer(each, "en")) for each in answers]


def test_answer_rows_group_into_visits_by_day_and_site(admin, run_import):
    result = run_import("visits", SCORES)

    assert "Visits: 3 added" in result.stdout
    assert [(each.step.label_en, each.value) for each in list_answers(admin)] == [
        ("Restrooms", 5),
        ("Lobby", 3),
    ]
    assert {site["name"] for site in pull_records(admin, "sites").values()} == {
        "North Tower",
        "Annex",
    }


def test_room_rows_become_one_measure_with_lengths(admin, run_import):
    run_import("visits", MEASURES, "--form", "Measure")

    assert [(each["workOrder"], each["flags"]) for each in list_visits(admin)] == [
        ("00123", ["imported", "dateOnly"])
    ]
    assert [(each.field.label_en, each.field.type, each.value) for each in list_answers(admin)] == [
        ("Room", "text", "Bedroom"),
        ("Length", "measure", 150 * INCH),
        ("Width", "measure", 123 * INCH),
        ("Room", "text", "Bedroom"),
        ("Length", "measure", 132 * INCH),
        ("Width", "measure", 108 * INCH),
    ]


def test_an_imported_measure_is_printed(admin, run_import):
    run_import("visits", MEASURES)

    text = read_pdf_text(download_report(admin, list_visits(admin)[0]["id"]))

    assert "Oak Homes" in text
    assert "12\u2032 6\u2033" in text


@pytest.mark.parametrize(
    ("date_text", "has_time"), [("2026-03-02", False), ("2026-03-02 12:00", True)]
)
def test_a_report_prints_a_time_only_if_the_file_has_one(admin, run_import, date_text, has_time):
    run_import("visits", f"date,customer,Workers\n{date_text},Oak Homes,6")

    text = read_pdf_text(download_report(admin, list_visits(admin)[0]["id"]))

    assert ("March 2, 2026" in text, "Mar 2, 2026, 12:00" in text) == (True, has_time)


def test_an_imported_measure_is_exported(admin, run_import):
    run_import("visits", MEASURES)

    workbook = load_workbook(BytesIO(download_file(admin, request_export(admin))))

    values = {value for sheet in workbook for row in sheet.values for value in row}
    assert values >= {"Oak Homes", "00123", "Bedroom", 12.5}


def test_answer_rows_keep_lengths_notes_and_other_columns(admin, run_import):
    run_import(
        "visits",
        "date,room,question,answer,unit,note,tool\n2026-03-02,Hall,Width,35.25,in,Tight,Laser\n",
    )

    width = list_answers(admin)[1]
    assert (width.value, width.note) == (35.25 * INCH, "Tight\ntool: Laser")


def test_each_column_of_a_visit_row_gets_the_type_of_its_values(admin, run_import):
    rows = [
        ["Safety walks of 2026"],
        ["Date", "Rails", "Tidy", "Workers", "Permit"],
        [date(2026, 3, 2), "FAIL", "Sí", 4, "007"],
        [date(2026, 3, 3), "N/A", "no", 2.5, "12"],
    ]

    run_import("visits", build_workbook({"Sheet1": rows}))

    assert format_answers(list_answers(admin)) == [
        ("Rails", "passFail", "Fail"),
        ("Tidy", "yesNo", "Yes"),
        ("Workers", "number", "4"),
        ("Permit", "text", "007"),
    ]


@pytest.mark.parametrize(
    ("label", "texts", "expected"),
    [
        ("room_length_ft", ["10", "12"], ("measure", 120 * INCH)),
        ("Width (in)", ["99,125", "36,5"], ("measure", 99.125 * INCH)),
        ("Square feet", ["1,250", "82.5"], ("number", 1250)),
        ("Square feet", ["1,250", "82"], ("text", "1,250")),
        ("Rails above 6 ft", ["5", "4"], ("number", 5)),
    ],
)
def test_a_value_is_read_with_its_label_and_column(admin, run_import, label, texts, expected):
    run_import("visits", f"date;{label}\n2026-03-02;{texts[0]}\n2026-03-03;{texts[1]}\n")

    assert [(each.field.type, each.value) for each in list_answers(admin)] == [expected]


def test_two_visit_rows_of_one_day_and_site_stay_apart(admin, run_import):
    run_import("visits", "date,site,score\n2026-03-02,Annex,4\n2026-03-02,Annex,5\n")

    assert len(list_visits(admin)) == 2


def test_a_failed_answer_sends_no_mail_and_opens_no_follow_up(admin, manager, mailbox, run_import):
    mailbox.receive_messages()

    run_import("visits", "date,site,Rails\n2026-03-02,Annex,fail\n")

    assert list_visits(admin)[0]["badResultCount"] == 1
    assert pull_records(manager, "followUps") == {}
    assert mailbox.receive_messages() == []


@pytest.mark.parametrize(
    ("time_zone", "expected"),
    [("Pacific/Honolulu", "2026-03-02T22:00"), ("Pacific/Auckland", "2026-03-01T23:00")],
)
def test_a_date_is_noon_in_the_company_time_zone(admin, run_import, time_zone, expected):
    admin.apply_operation("company.edit", {"changes": {"timeZone": time_zone}})

    run_import("visits", SCORES)

    assert list_visits(admin)[0]["submittedAt"].startswith(expected)


def test_a_second_run_changes_nothing(admin, run_import):
    run_import("visits", SCORES)
    records = create_replica(admin).records

    result = run_import("visits", SCORES.replace(",", ";"))

    assert result.output == "Visits: 0 added, 3 already present\n"
    assert create_replica(admin).records == records


def test_a_longer_file_adds_only_its_new_visits(run_import):
    run_import("visits", SCORES)

    result = run_import("visits", SCORES + "2026-03-16,Annex,Kitchen,Sinks,4\n")

    assert "Visits: 1 added, 3 already present" in result.stdout


def test_changed_answers_of_an_imported_visit_get_a_warning(run_import):
    run_import("visits", SCORES)

    result = run_import("visits", SCORES.replace("Floors,2", "Floors,1"))

    assert "row 4: This visit was imported before with other answers" in result.stderr


def test_a_dry_run_stores_nothing(admin, run_import):
    records = create_replica(admin).records

    result = run_import("visits", SCORES, "--dry-run")

    assert "Visits: 3 added" in result.stdout
    assert create_replica(admin).records == records


@pytest.mark.parametrize(
    ("row", "message"),
    [
        ("2026-03-09,Annex,Lobby,Glass, doors,4", "row 6: The row has 6 cell(s)"),
        ("2026-03-09,Annex,Floors,4", "row 6: The row has 4 cell(s)"),
        ("03/09/2026,Annex,Lobby,Floors,4", "row 6, column 'date': '03/09/2026' is ambiguous"),
        ("2962-03-09,Annex,Lobby,Floors,4", "row 6, column 'date': '2962-03-09' is not between"),
        (",Annex,Lobby,Floors,4", "row 6, column 'date': The value is missing"),
        ("2026-03-02,Annex,Restrooms,Floors,5", "row 6: Row 4 already answers 'Floors'"),
    ],
)
def test_a_bad_row_is_reported_by_number_and_nothing_is_stored(admin, run_import, row, message):
    result = run_import("visits", SCORES + row)

    assert (result.exit_code, list_visits(admin)) == (1, [])
    assert message in result.stderr


def test_a_length_without_a_unit_is_not_guessed(run_import):
    result = run_import("visits", "date,room,Length\n2026-03-02,Hall,12\n")

    assert "row 2: '12' is not a clear length" in result.stderr


@pytest.mark.parametrize(
    ("content", "message"),
    [
        ("", "No header row"),
        ("site,score\nAnnex,4\n", "No header row"),
        ("date,site\n2026-03-02,Annex\n", "0 answered questions"),
        (b"PK\x03\x04damaged", "not a readable .xlsx"),
    ],
)
def test_an_unusable_file_is_refused(run_import, content, message):
    result = run_import("visits", content)

    assert result.exit_code == 1
    assert message in result.stderr
