from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text

from ronda.companies.change_counter import increment_change_counter
from ronda.database import open_transaction
from ronda.members.models import Membership
from tests.support.concurrency import wait_until
from tests.support.records import build_customer_payload, read_failure

IS_BLOCKING_ANOTHER_TRANSACTION = text(
    "SELECT EXISTS (SELECT FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid)))"
)


def create_customer_during_role_change(client, new_role):
    """Commit the role change only once the push is waiting for the company's lock."""
    with ThreadPoolExecutor(1) as executor, open_transaction() as session:
        increment_change_counter(session, company_id=client.company_id)
        session.get_one(Membership, client.membership_id).role = new_role
        push = executor.submit(client.push_operation, "customer.create", build_customer_payload())
        wait_until(lambda: session.scalar(IS_BLOCKING_ANOTHER_TRANSACTION))
    return push.result()


def test_push_that_waited_for_a_demotion_is_refused(manager):
    result = create_customer_during_role_change(manager, "viewer")

    assert read_failure(result) == ("refused", "forbidden")


def test_push_that_waited_for_a_promotion_is_applied(viewer):
    result = create_customer_during_role_change(viewer, "manager")

    assert result["outcome"] == "applied"
