import pytest
from typer.testing import CliRunner

from ronda import cli


@pytest.fixture
def run_import(admin, tmp_path):
    """Return a function that imports `content`, text or bytes, into the admin's company."""

    def run_command(kind, content, *options):
        file = tmp_path / "records"
        file.write_bytes(content.encode() if isinstance(content, str) else content)
        arguments = ["import", kind, str(file), "--company", str(admin.company_id), *options]
        return CliRunner().invoke(cli.app, arguments, catch_exceptions=False)

    return run_command
