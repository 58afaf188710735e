from sqlalchemy import update

from ronda.members.models import Membership
from tests.support.concurrency import run_behind_write
from tests.support.records import build_customer_payload, read_failure


def create_customer_during_role_change(client, new_role):
    return run_behind_write(
        lambda: client.push_operation("customer.create", build_customer_payload()),
        company_id=client.company_id,
        statement=update(Membership).filter_by(id=client.membership_id).values(role=new_role),
    )


def test_push_that_waited_for_a_demotion_is_refused(manager):
    result = create_customer_during_role_change(manager, "viewer")

    assert read_failure(result) == ("refused", "forbidden")


def test_push_that_waited_for_a_promotion_is_applied(viewer):
    result = create_customer_during_role_change(viewer, "manager")

    assert result["outcome"] == "applied"
