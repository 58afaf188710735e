"""Reads a workbook in a child process, whose memory and CPU time are limited.

No limit on bytes bounds either: a 30 kB file can hold millions of empty XML elements, and openpyxl
builds an object for each. The child also keeps openpyxl out of the API's memory.
"""

import pickle
import resource
import subprocess
import sys
from contextlib import suppress
from http import HTTPStatus

from ronda.errors import ApiError, ErrorCode
from ronda.tables.table import Sheet, TableLimits

_MEBIBYTE = 1024 * 1024
_BASE_MEMORY_BYTES = 160 * _MEBIBYTE
_MEMORY_PER_UNPACKED_BYTE = 2
_BASE_CPU_SECONDS = 10
_UNPACKED_BYTES_PER_CPU_SECOND = _MEBIBYTE // 2

# The sheets, or the arguments of an `ApiError`.
_Result = list[Sheet] | tuple[HTTPStatus, ErrorCode, str]


def read_workbook_in_subprocess(content: bytes, limits: TableLimits) -> list[Sheet]:
    process = subprocess.run(
        [sys.executable, "-P", "-m", __name__],
        input=pickle.dumps((content, limits)),
        stdout=subprocess.PIPE,
        check=False,
    )
    if process.returncode != 0:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "limitExceeded",
            "The workbook takes too much memory or time to read. Save it as CSV UTF-8.",
        )
    result: _Result = pickle.loads(process.stdout)
    if isinstance(result, tuple):
        raise ApiError(*result)
    return result


def _limit_resources(limits: TableLimits) -> None:
    memory_bytes = _BASE_MEMORY_BYTES + _MEMORY_PER_UNPACKED_BYTE * limits.max_unpacked_bytes
    cpu_seconds = _BASE_CPU_SECONDS + limits.max_unpacked_bytes // _UNPACKED_BYTES_PER_CPU_SECOND
    for kind, limit in ((resource.RLIMIT_DATA, memory_bytes), (resource.RLIMIT_CPU, cpu_seconds)):
        # A lower limit may be inherited, and macOS refuses one on memory.
        with suppress(ValueError):
            resource.setrlimit(kind, (limit, limit))


def _run_child() -> None:
    from ronda.tables.workbook import read_workbook

    content, limits = pickle.load(sys.stdin.buffer)
    _limit_resources(limits)
    result: _Result
    try:
        result = read_workbook(content, limits)
    except ApiError as error:
        result = (error.status, error.body.code, error.body.message)
    except MemoryError:
        sys.exit(1)
    pickle.dump(result, sys.stdout.buffer)


if __name__ == "__main__":
    _run_child()
