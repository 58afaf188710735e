"""Runs the `ronda` command as `python -m ronda`."""

from ronda.cli import app

app(prog_name="ronda")
