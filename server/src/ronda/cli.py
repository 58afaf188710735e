"""The `ronda` command."""

import json

import typer

from ronda.app import create_app
from ronda.billing.cli import app as billing_app
from ronda.forms.cli import app as forms_app
from ronda.imports.cli import app as import_app
from ronda.migration import migrate_database
from ronda.sync.epoch import start_new_epoch

app = typer.Typer(
    help="Operate a Ronda server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.add_typer(billing_app, name="billing")
app.add_typer(forms_app, name="forms")
app.add_typer(import_app, name="import")
app.command("migrate")(migrate_database)
app.command("new-epoch")(start_new_epoch)


@app.command("openapi")
def print_openapi() -> None:
    """Print the API's OpenAPI schema."""
    typer.echo(json.dumps(create_app().openapi(), indent=2))
