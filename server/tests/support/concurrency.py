"""Waiting for conditions, and running calls at the same time."""

import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from sqlalchemy import text

from ronda.companies.change_counter import increment_change_counter
from ronda.database import open_transaction

POLL_INTERVAL_SECONDS = 0.01

_IS_BLOCKING_ANOTHER_TRANSACTION = text(
    "SELECT EXISTS (SELECT FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid)))"
)


def wait_until(condition, timeout_seconds=60):
    """Return the first truthy result of `condition`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition stayed false for {timeout_seconds} seconds.")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


def run_concurrently(*functions):
    """Start `functions` together, each in its own thread, and return their results in order."""
    barrier = Barrier(len(functions))

    def run_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_after_barrier, functions))


def run_behind_write(function, *, company_id, statement):
    """Call `function`, and commit `statement` only once it is waiting for the company's lock."""
    with ThreadPoolExecutor(1) as executor, open_transaction() as session:
        increment_change_counter(session, company_id=company_id)
        session.execute(statement)
        future = executor.submit(function)
        wait_until(lambda: session.scalar(_IS_BLOCKING_ANOTHER_TRANSACTION))
    return future.result()
