"""Writes a workbook in a child process, while the parent builds its rows.

Both halves are pure Python, so threads could not overlap them. The pipe between the processes
blocks the parent when it is ahead, which keeps memory constant.
"""

import pickle
import sys
from collections.abc import Iterable, Iterator, Sequence
from contextlib import suppress
from itertools import islice
from subprocess import PIPE, Popen
from typing import IO

from ronda.exports.sheets import Row, Table, write_workbook

# With fewer, the processes would take turns on one core instead of running side by side.
ROWS_PER_MESSAGE = 500


def write_workbook_in_subprocess(
    tables: Sequence[Table], rows: Iterable[Row], output: IO[bytes]
) -> None:
    """Like `write_workbook`. `output` must have a file descriptor."""
    command = [sys.executable, "-P", "-m", __name__]
    with Popen(command, stdin=PIPE, stdout=output, stderr=PIPE) as process:
        assert process.stdin is not None
        # The pipe breaks only when the child has failed, which its exit status then reports.
        with suppress(BrokenPipeError):
            pickle.dump(tables, process.stdin)
            _send_rows(iter(rows), process.stdin)
        _, error_output = process.communicate()
    if process.returncode != 0:
        raise RuntimeError(
            f"The workbook writer exited with status {process.returncode}: "
            f"{error_output.decode(errors='replace')}"
        )


def _send_rows(rows: Iterator[Row], pipe: IO[bytes]) -> None:
    while message := list(islice(rows, ROWS_PER_MESSAGE)):
        pipe.write(pickle.dumps(message))
        pipe.flush()


def _receive_rows(pipe: IO[bytes]) -> Iterator[Row]:
    with suppress(EOFError):
        while True:
            yield from pickle.load(pipe)


if __name__ == "__main__":
    write_workbook(
        pickle.load(sys.stdin.buffer), _receive_rows(sys.stdin.buffer), sys.stdout.buffer
    )
