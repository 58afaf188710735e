"""Exits with one line that says what to do when the server's packages, Pango or Redis is missing.

The imports are inside the functions because their failure is what is being checked.
"""

import contextlib
import importlib
import importlib.util
import io
import os


def check_packages() -> None:
    if importlib.util.find_spec("ronda") is None:
        raise SystemExit("The server's packages are missing. Run: (cd server && poetry install)")


def check_pango() -> None:
    try:
        # WeasyPrint prints a banner of its own before it raises.
        with contextlib.redirect_stdout(io.StringIO()), contextlib.redirect_stderr(io.StringIO()):
            importlib.import_module("weasyprint")
    except OSError as error:
        raise SystemExit(
            "Pango is missing. Run: brew install pango, or apt install libpangoft2-1.0-0"
        ) from error


def check_redis() -> None:
    import redis

    try:
        redis.Redis.from_url(os.environ["REDIS_URL"], socket_connect_timeout=5).ping()
    except redis.RedisError as error:
        raise SystemExit("Redis is not reachable. Start it, or set REDIS_URL.") from error


if __name__ == "__main__":
    check_packages()
    check_pango()
    check_redis()
