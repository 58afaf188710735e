import json

import pytest
from typer.testing import CliRunner

from ronda.cli import app
from ronda.forms.checklists.reader import CHECKLIST_LIMITS
from tests.support.clients import read_error, read_json

CHECKLIST = "Question,Spanish\nHarness,Usan arnés\n".encode()


def upload_checklist(client, company_id, content=CHECKLIST, options="{}"):
    return client.post(
        f"/companies/{company_id}/checklist-previews/file",
        files={"file": ("checklist.csv", content)},
        data={"options": options},
    )


def run_preview_command(directory, content):
    path = directory / "checklist.csv"
    path.write_bytes(content)
    return CliRunner().invoke(app, ["forms", "preview-import", str(path)])


def test_previews_pasted_text(admin, company_id):
    body = {"text": "Cab:\n- Horn", "options": {}}

    preview = read_json(admin.post(f"/companies/{company_id}/checklist-previews/text", json=body))

    assert preview["steps"][0]["fields"][0]["labelEn"] == "Horn"


def test_the_command_prints_what_the_route_returns(admin, company_id, tmp_path):
    result = run_preview_command(tmp_path, CHECKLIST)

    preview = read_json(upload_checklist(admin, company_id))
    assert json.loads(result.stdout) == preview
    assert preview["steps"][0]["fields"][0]["labelEs"] == "Usan arnés"


@pytest.mark.parametrize(
    ("content", "expected_message"), [(b'Question\n"Horn\n', "Row 2"), (b"", "No question")]
)
def test_the_command_fails_with_the_cause(tmp_path, content, expected_message):
    result = run_preview_command(tmp_path, content)

    assert result.exit_code == 1
    assert expected_message in result.stderr


def test_only_an_admin_of_the_company_can_preview(company_id, manager, other_admin, anonymous):
    responses = [
        upload_checklist(client, company_id) for client in (manager, other_admin, anonymous)
    ]

    assert [response.status_code for response in responses] == [403, 404, 401]


def test_refuses_a_file_over_five_megabytes(admin, company_id):
    response = upload_checklist(admin, company_id, b"x" * (CHECKLIST_LIMITS.max_bytes + 1))

    assert read_error(response) == (413, "fileTooLarge")


@pytest.mark.parametrize("options", ["{", '{"columns": {"question": -1}}', '{"sheetIndex": 1}'])
def test_refuses_invalid_options(admin, company_id, options):
    response = upload_checklist(admin, company_id, options=options)

    assert read_error(response) == (422, "invalidRequest")
