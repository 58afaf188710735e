"""Waiting for conditions, and running calls at the same time."""

import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

POLL_INTERVAL_SECONDS = 0.01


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
