"""Run by `npm run check:wheel`. It downloads the dependencies, so the suite leaves it out."""

import subprocess
import venv
from pathlib import Path

import pytest

from tests.support.clients import read_json
from tests.support.concurrency import wait_until
from tests.support.jobs import get_job_url, read_pdf_images, read_pdf_text, request_report
from tests.support.processes import run_api_process, run_process
from tests.support.replica import pull_visit
from tests.support.scenario import VISIT_NOTE, SampleCompany
from tests.support.servers import switch_to_empty_database

SERVER_DIRECTORY = Path(__file__).parents[2]


@pytest.fixture
def bin_directory(tmp_path, monkeypatch):
    """The scripts of an empty environment into which the built wheel was installed."""
    build_command = ["poetry", "build", "--format", "wheel", "--output", tmp_path]
    subprocess.run(build_command, cwd=SERVER_DIRECTORY, check=True)
    venv.create(tmp_path / "venv", with_pip=True)
    directory = tmp_path / "venv" / "bin"
    subprocess.run(
        [directory / "pip", "install", "--no-compile", *tmp_path.glob("*.whl")], check=True
    )
    monkeypatch.chdir(tmp_path)
    return directory


def test_installed_wheel_migrates_serves_a_visit_and_renders_its_pdf(bin_directory, mailbox):
    worker_arguments = ["-A", "ronda.worker:celery_app", "worker", "--beat", "--concurrency", "1"]

    with (
        switch_to_empty_database(),
        run_api_process([bin_directory / "python"]) as client_options,
    ):
        subprocess.run([bin_directory / "ronda", "migrate"], check=True)
        company = SampleCompany(client_options, "Peña Flooring")
        admin = company.admin
        job_url = get_job_url(admin, request_report(admin, company.visit_id))
        with run_process([bin_directory / "celery", *worker_arguments]):
            wait_until(lambda: read_json(admin.get(job_url))["state"] != "pending", 300)
            wait_until(lambda: mailbox.messages)
        report = admin.get(f"{job_url}/file").raise_for_status().content

        assert pull_visit(admin, company.visit_id)["badResultCount"] == 1
        assert len(read_json(admin.get("/templates"))["templates"]) == 7
        assert VISIT_NOTE in read_pdf_text(report)
        assert len(read_pdf_images(report)) == 2
