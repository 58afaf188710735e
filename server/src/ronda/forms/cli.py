"""The `ronda forms` commands."""

from pathlib import Path
from typing import Annotated, Literal

import typer

from ronda.errors import ApiError
from ronda.forms.checklists.reader import CHECKLIST_LIMITS, read_checklist_file
from ronda.forms.checklists.schemas import ChecklistOptions

app = typer.Typer(help="Work with forms.", no_args_is_help=True)


@app.command("preview-import")
def preview_import(
    file: Annotated[
        Path, typer.Argument(exists=True, dir_okay=False, help="A .csv, .xlsx or text file.")
    ],
    language: Annotated[
        Literal["en", "es"], typer.Option(help="The language of the checklist.")
    ] = "en",
) -> None:
    """Print the steps, questions and skipped lines of a checklist as JSON."""
    with file.open("rb") as stream:
        content = stream.read(CHECKLIST_LIMITS.max_bytes + 1)
    options = ChecklistOptions(language=language)
    try:
        preview = read_checklist_file(content=content, file_name=file.name, options=options)
    except ApiError as error:
        typer.echo(f"{file}: {error}", err=True)
        raise typer.Exit(1) from error
    # JSON is UTF-8 whatever the terminal's locale.
    typer.echo(preview.model_dump_json(indent=2).encode())
    if not preview.steps:
        typer.echo(f"{file}: No question was found.", err=True)
        raise typer.Exit(1)
