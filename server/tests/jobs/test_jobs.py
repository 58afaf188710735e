import subprocess
import sys
from datetime import timedelta

import pytest
from sqlalchemy import select, update

from ronda.database import open_transaction
from ronda.jobs import execution
from ronda.jobs.models import Job
from ronda.jobs.service import delete_expired_jobs
from ronda.media.storage import read_object
from tests.support.clients import read_error, read_json
from tests.support.jobs import get_job_url, request_export
from tests.support.records import get_past_time, set_role


def start_export(client, **options):
    return get_job_url(client, request_export(client, **options))


def read_state(client, job_url):
    return read_json(client.get(job_url))["state"]


def update_jobs(**values):
    with open_transaction() as session:
        session.execute(update(Job).values(**values))


def run_cleanup_after_retention():
    update_jobs(finished_at=get_past_time(hours=2))
    with open_transaction() as session:
        delete_expired_jobs(session)


def test_api_process_loads_no_renderer():
    script = "import sys, ronda.app; print({'weasyprint', 'openpyxl'} & sys.modules.keys())"

    assert subprocess.check_output([sys.executable, "-c", script], text=True).strip() == "set()"


def test_job_has_no_file_until_the_worker_has_run(admin):
    job_url = start_export(admin)
    assert read_error(admin.get(f"{job_url}/file")) == (404, "notFound")

    execution.run_due_jobs()

    assert read_state(admin, job_url) == "done"
    assert admin.get(f"{job_url}/file").status_code == 200


def test_job_belongs_to_its_requester(admin, manager, other_admin):
    job_url = start_export(manager)
    execution.run_due_jobs()

    for client in (admin, other_admin):
        responses = [client.get(job_url), client.get(f"{job_url}/file"), client.delete(job_url)]
        assert [response.status_code for response in responses] == [404, 404, 404]


def test_demoted_member_cannot_download_an_export(admin, manager):
    job_url = start_export(manager)
    execution.run_due_jobs()

    set_role(admin, manager, "viewer")

    assert read_error(manager.get(f"{job_url}/file")) == (403, "forbidden")


def test_progress_is_visible_while_the_job_runs(admin, monkeypatch):
    job_url, observed_progress = start_export(admin), []

    def report_half(context):
        context.report_progress(0.5)
        observed_progress.append(read_json(admin.get(job_url))["progress"])

    monkeypatch.setitem(execution.HANDLERS, "export", report_half)
    execution.run_due_jobs()

    assert observed_progress == [0.5]


def test_canceled_job_stops_at_its_next_progress_report(admin, monkeypatch):
    job_url = start_export(admin)

    def cancel_then_report(context):
        admin.delete(job_url)
        context.report_progress(0.5)

    monkeypatch.setitem(execution.HANDLERS, "export", cancel_then_report)
    execution.run_due_jobs()

    assert read_state(admin, job_url) == "failed"


@pytest.mark.parametrize(("attempt_count", "expected_state"), [(1, "done"), (3, "failed")])
def test_job_of_a_dead_worker_is_retried_up_to_the_limit(admin, attempt_count, expected_state):
    job_url = start_export(admin)
    update_jobs(attempt_count=attempt_count, next_attempt_at=get_past_time(seconds=1))

    execution.run_due_jobs()

    assert read_state(admin, job_url) == expected_state


def test_job_fails_after_three_errors(admin, monkeypatch):
    job_url, attempts = start_export(admin), []

    def raise_error(context):
        attempts.append(context.job.attempt_count)
        raise OSError("The store is unavailable.")

    monkeypatch.setitem(execution.HANDLERS, "export", raise_error)
    monkeypatch.setattr(execution, "RETRY_DELAY", timedelta(0))
    execution.run_due_jobs()

    assert (attempts, read_state(admin, job_url)) == ([1, 2, 3], "failed")


def test_file_expires(admin):
    job_url = start_export(admin)
    execution.run_due_jobs()
    with open_transaction() as session:
        storage_key = session.scalar(select(Job)).storage_key

    run_cleanup_after_retention()

    assert admin.get(job_url).status_code == 404
    with pytest.raises(FileNotFoundError):
        read_object(storage_key)


def test_file_is_kept_until_its_mail_has_gone(admin, mailbox):
    start_export(admin, destination="mail")
    execution.run_due_jobs()

    run_cleanup_after_retention()

    assert len(mailbox.receive_messages(admin.email)) == 1
