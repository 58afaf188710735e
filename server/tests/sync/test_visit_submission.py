from datetime import datetime, timedelta

import pytest

from ronda.billing.models import Entitlement
from ronda.clock import get_current_time
from ronda.database import open_transaction
from ronda.members.models import Membership
from tests.support.records import (
    build_content,
    build_visit_payload,
    create_customer,
    create_site,
    get_past_time,
    publish_form,
    read_failure,
    remove_member,
    submit_visit,
)
from tests.support.replica import pull_visit


def set_entitlement_end(client, active_until):
    with open_transaction() as session:
        session.get_one(Entitlement, client.user_id).active_until = active_until


def set_field_access_end(client, ended_at):
    with open_transaction() as session:
        session.get_one(Membership, client.membership_id).field_access_ended_at = ended_at


def test_office_pulls_the_visit_as_submitted(field_user, admin, form):
    content = build_content({"rails": "pass"}, notes={"rails": "Señal 👷"})
    payload = build_visit_payload(form, workOrder="WO-1042", lat=30.25, lng=-97.75, content=content)

    field_user.apply_operation("visit.submit", payload)

    visit = pull_visit(admin, payload["visitId"])
    assert (visit["workOrder"], visit["lat"], visit["lng"]) == ("WO-1042", 30.25, -97.75)
    assert (visit["userId"], visit["formId"]) == (str(field_user.user_id), str(form.id))
    assert datetime.fromisoformat(visit["startedAt"]) == payload["startedAt"]
    assert visit["content"] == content
    assert visit["flags"] == []
    assert [(item["revision"], item["entries"]) for item in visit["revisions"]] == [(1, [])]


def test_null_character_is_dropped_from_an_answer(field_user, form):
    visit_id = submit_visit(field_user, form, content=build_content({"remarks": "a\x00b"}))

    assert pull_visit(field_user, visit_id)["content"]["answers"]["remarks"]["value"] == "ab"


def test_incomplete_visit_is_stored_and_flagged(field_user, form):
    visit_id = submit_visit(field_user, form, content=build_content({}))

    assert pull_visit(field_user, visit_id)["flags"] == ["incomplete"]


def test_draft_keeps_its_version_after_republishing_and_archiving(field_user, admin, form):
    publish_form(admin, formId=form.id, baseVersion=1)
    admin.apply_operation("form.archive", {"formId": form.id, "isArchived": True})

    visit = pull_visit(admin, submit_visit(field_user, form))

    assert (visit["formVersionId"], visit["flags"]) == (str(form.version_id), ["archivedForm"])


def test_wrong_clock_is_flagged_with_its_offset(field_user, form):
    device_time = get_current_time() + timedelta(days=2)
    payload = build_visit_payload(form, startedAt=device_time, submittedAt=device_time)

    field_user.push_operations(
        [field_user.build_operation("visit.submit", payload)], sentAt=device_time
    )

    visit = pull_visit(field_user, payload["visitId"])
    assert visit["flags"] == ["clockSkew"]
    assert round(visit["revisions"][0]["clockOffsetSeconds"] / 3600) == -48


def test_visit_id_of_another_user_is_refused(field_user, coworker, form):
    payload = build_visit_payload(form, visitId=submit_visit(coworker, form))

    result = field_user.push_operation("visit.submit", payload)

    assert read_failure(result) == ("refused", "invalidRequest")


def test_manager_without_the_field_role_cannot_submit(manager, form):
    result = manager.start_trial().push_operation("visit.submit", build_visit_payload(form))

    assert read_failure(result) == ("refused", "forbidden")


def test_field_user_without_a_subscription_cannot_submit(sign_up, company_id, form):
    client = sign_up().join_company(company_id, role="field")

    result = client.push_operation("visit.submit", build_visit_payload(form))

    assert read_failure(result) == ("refused", "subscriptionRequired")


@pytest.mark.parametrize(
    ("days_since_expiry", "days_since_start", "expected_result"),
    [
        (6, 0, ("applied", None)),
        (8, 0, ("refused", "subscriptionRequired")),
        (29, 23, ("applied", None)),
        (31, 32, ("refused", "subscriptionRequired")),
    ],
)
def test_expired_subscription_covers_a_grace_period(
    field_user, form, days_since_expiry, days_since_start, expected_result
):
    set_entitlement_end(field_user, get_past_time(days=days_since_expiry))
    payload = build_visit_payload(form, startedAt=get_past_time(days=days_since_start))

    assert read_failure(field_user.push_operation("visit.submit", payload)) == expected_result


def test_slow_clock_does_not_extend_the_grace_period(field_user, form):
    set_entitlement_end(field_user, get_past_time(days=10))
    device_time = get_past_time(days=10)
    payload = build_visit_payload(form, startedAt=device_time)

    [result] = field_user.push_operations(
        [field_user.build_operation("visit.submit", payload)], sentAt=device_time
    )

    assert read_failure(result) == ("refused", "subscriptionRequired")


def test_removed_member_delivers_a_finished_visit_with_its_site(field_user, admin, form):
    remove_member(admin, field_user)

    customer_id = create_customer(field_user)
    site_id = create_site(field_user, customer_id)
    visit_id = submit_visit(field_user, form, customerId=customer_id, siteId=site_id)

    visit = pull_visit(admin, visit_id)
    assert (visit["siteId"], visit["flags"]) == (str(site_id), ["accessEnded"])


@pytest.mark.parametrize(("days_since_removal", "days_since_start"), [(2, 1), (31, 32)])
def test_removed_member_cannot_deliver_later_work(
    field_user, admin, form, days_since_removal, days_since_start
):
    remove_member(admin, field_user)
    set_field_access_end(field_user, get_past_time(days=days_since_removal))
    payload = build_visit_payload(form, startedAt=get_past_time(days=days_since_start))

    result = field_user.push_operation("visit.submit", payload)

    assert read_failure(result) == ("refused", "accessEnded")
