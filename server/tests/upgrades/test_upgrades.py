"""The current code on the database and media of every stored release."""

import json
from base64 import b64decode
from datetime import timedelta

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import update

from ronda.accounts.models import SessionToken
from ronda.billing.models import Entitlement
from ronda.clock import get_current_time
from ronda.database import open_transaction
from ronda.jobs.execution import run_due_jobs
from ronda.jobs.models import Job
from ronda.mail.models import OutboxMail
from ronda.migration import migrate_database
from ronda.models import metadata
from tests.support.clients import read_json, sign_in_user
from tests.support.jobs import read_pdf_text
from tests.support.records import read_failure
from tests.support.replica import COLLECTIONS, Replica
from tests.support.scenario import VISIT_NOTE
from tests.upgrades.stored_server import RELEASES_DIRECTORY, restore_release


def move_deadlines_to_today():
    now = get_current_time()
    with open_transaction() as session:
        session.execute(update(SessionToken).values(expires_at=now + timedelta(days=1)))
        session.execute(update(Entitlement).values(active_until=now + timedelta(days=1)))
        for model in (Job, OutboxMail):
            session.execute(update(model).values(next_attempt_at=now))


@pytest.fixture(params=sorted(RELEASES_DIRECTORY.glob("[0-9]*")), ids=lambda path: path.name)
def state(request, mailbox):
    """The release's `state.json`. The server runs on its migrated database."""
    stored_state = json.loads((request.param / "state.json").read_bytes())
    with restore_release(request.param, stored_state["media"]):
        migrate_database()
        move_deadlines_to_today()
        yield stored_state


@pytest.fixture
def stored_admin(state, client_options):
    client = sign_in_user(client_options, state["adminEmail"])
    client.company_id = state["page"]["company"]["id"]
    return client


def select_known_keys(value, stored_value):
    """Return `value` without the keys that were added since `stored_value` was written."""
    if isinstance(stored_value, dict):
        return {key: select_known_keys(value[key], item) for key, item in stored_value.items()}
    if isinstance(stored_value, list):
        return [select_known_keys(*pair) for pair in zip(value, stored_value, strict=True)]
    return value


def test_migrations_lead_to_the_current_schema(state):
    with open_transaction() as session:
        assert compare_metadata(MigrationContext.configure(session.connection()), metadata) == []


def test_phones_stay_signed_in(anonymous, state):
    response = anonymous.get("/me", headers={"Authorization": f"Bearer {state['token']}"})

    assert read_json(response)["user"]["email"] == state["adminEmail"]


def test_records_and_files_are_unchanged(state, stored_admin):
    stored_records = {name: state["page"][name] for name in ("company", *COLLECTIONS)}

    assert select_known_keys(stored_admin.pull_page(), stored_records) == stored_records
    for key, content in state["media"].items():
        assert stored_admin.get(f"/media/{key.rpartition('/')[2]}").content == b64decode(content)


def test_old_app_syncs_every_type_of_operation_from_its_cursor(state, stored_admin):
    replica = Replica(stored_admin)
    replica.cursor = state["page"]["cursor"]

    results = stored_admin.push_operations(state["unsentOperations"])

    assert set(map(read_failure, results)) == {("applied", None)}
    assert len(replica.pull_page()["visits"]) == len(state["page"]["visits"]) + 1


def test_worker_finishes_the_pending_report_and_mail(state, stored_admin, mailbox):
    run_due_jobs()

    url = f"/companies/{stored_admin.company_id}/jobs/{state['pendingJobId']}/file"
    assert VISIT_NOTE in read_pdf_text(stored_admin.get(url).content)
    [message] = mailbox.receive_messages(stored_admin.email)
    assert "asked to join Peña Flooring" in message["Subject"]
