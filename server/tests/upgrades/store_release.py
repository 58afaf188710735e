"""Run by `npm run store:release`, under pytest for the sake of its fixtures."""

import subprocess
from importlib.metadata import version

from pydantic_core import to_json

from tests.support.clients import read_json
from tests.support.jobs import request_report
from tests.support.payloads import build_payloads
from tests.support.records import build_change, edit_visit, set_role
from tests.support.scenario import SampleCompany
from tests.upgrades.stored_server import RELEASES_DIRECTORY, encode_media


def dump_database(database_url):
    """Return plain SQL, without psql's commands or settings that only some versions know."""
    command = ["pg_dump", "--column-inserts", "--no-owner", "--no-privileges", database_url]
    lines = subprocess.check_output(command).splitlines(keepends=True)
    return b"".join(line for line in lines if not line.startswith((b"\\", b"SET ", b"--", b"\n")))


def test_store_release(database, settings, client_options):
    company = SampleCompany(client_options, "Peña Flooring")
    admin = company.admin
    set_role(admin, admin, "admin", has_field_role=True)
    edit_visit(admin, company.visit_id, build_change("header", "workOrder", "00123"))
    state = {
        "adminEmail": admin.email,
        "token": admin.token,
        "pendingJobId": read_json(request_report(admin, company.visit_id))["id"],
        "unsentOperations": [
            admin.build_operation(*item) for item in build_payloads(company).items()
        ],
        "page": admin.pull_page(),
        "media": encode_media(company.id),
    }

    directory = RELEASES_DIRECTORY / version("ronda")
    directory.mkdir(parents=True, exist_ok=True)
    (directory / "state.json").write_bytes(to_json(state, indent=2) + b"\n")
    (directory / "database.sql").write_bytes(
        dump_database(settings.database_url.get_secret_value())
    )
