from dataclasses import replace
from uuid import uuid4

import pytest

from ronda.jobs.execution import run_due_jobs
from ronda.reports import deliveries
from tests.support.clients import read_json
from tests.support.concurrency import run_concurrently
from tests.support.jobs import REPORT_OPTIONS, read_pdf_images, read_pdf_text
from tests.support.mailbox import get_text
from tests.support.media import create_image, describe_photo, upload_media
from tests.support.records import (
    build_change,
    build_content,
    edit_visit,
    read_failure,
    remove_member,
    submit_visit,
)
from tests.support.replica import pull_visit

RECIPIENT = "customer@example.com"


def build_payload(visit_id, **overrides):
    mail = {"recipientEmail": RECIPIENT, "message": "", "waitsForPhotos": True}
    return {"deliveryId": uuid4(), "visitId": visit_id, **mail, **REPORT_OPTIONS} | overrides


def run_worker(mailbox):
    """Run each task that a delivery passes through, and return the customer's mail."""
    deliveries.advance_due_deliveries()
    run_due_jobs()
    messages = mailbox.receive_messages(RECIPIENT)
    deliveries.advance_due_deliveries()
    return messages


def read_attachment(message):
    (attachment,) = message.iter_attachments()
    return attachment.get_content()


def pull_delivery(client, visit_id):
    (delivery,) = pull_visit(client, visit_id)["reportDeliveries"]
    return delivery


@pytest.fixture
def photo():
    return describe_photo(create_image())


@pytest.fixture
def incomplete_visit_id(field_user, form, photo):
    """A visit whose photo has not been uploaded."""
    return submit_visit(field_user, form, content=build_content(photos=[photo]))


def test_customer_gets_the_message_and_pdf_and_replies_to_the_sender(
    manager, field_user, form, mailbox
):
    payload = build_payload(submit_visit(field_user, form), message="Todo listo", language="es")
    manager.apply_operation("report.send", payload)

    (message,) = run_worker(mailbox)

    assert message["Subject"] == "Peña Flooring: Revisión de obra"
    assert message["Reply-To"] == manager.email
    assert "Todo listo" in get_text(message)
    assert "Barandas" in read_pdf_text(read_attachment(message))


def test_outcome_reaches_a_phone_that_has_already_pulled(manager, field_user, form, mailbox):
    manager.apply_operation("report.send", build_payload(submit_visit(field_user, form)))
    run_due_jobs()
    page = manager.pull_page()
    while page["hasMore"]:
        page = manager.pull_page(page["cursor"])

    run_worker(mailbox)

    (delivery,) = manager.pull_page(page["cursor"])["visits"][0]["reportDeliveries"]
    assert (delivery["state"], delivery["sentBy"]) == ("sent", str(manager.user_id))
    assert (delivery["recipientEmail"], delivery["revision"]) == (RECIPIENT, 1)


def test_refusal_by_the_mail_server_is_recorded(manager, field_user, form, mailbox):
    visit_id = submit_visit(field_user, form)
    mailbox.refusals[RECIPIENT] = "550 No such user"
    manager.apply_operation("report.send", build_payload(visit_id))

    run_worker(mailbox)

    delivery = pull_delivery(manager, visit_id)
    assert (delivery["state"], delivery["refusalReason"]) == ("refused", "550 No such user")


def test_report_waits_for_photos_and_then_has_the_current_revision(
    manager, field_user, incomplete_visit_id, photo, mailbox
):
    manager.apply_operation("report.send", build_payload(incomplete_visit_id))
    edit_visit(field_user, incomplete_visit_id, build_change("header", "workOrder", "WO-7"))
    assert run_worker(mailbox) == []
    assert pull_delivery(manager, incomplete_visit_id)["state"] == "waitingForPhotos"

    read_json(upload_media(field_user, photo["id"], create_image()))

    (message,) = run_worker(mailbox)
    assert len(read_pdf_images(read_attachment(message))) == 1
    assert pull_delivery(manager, incomplete_visit_id)["revision"] == 2


def test_waiting_report_does_not_move_the_counter(manager, incomplete_visit_id, mailbox):
    manager.apply_operation("report.send", build_payload(incomplete_visit_id))
    change_counter = manager.pull_page()["changeCounter"]

    run_worker(mailbox)

    assert manager.pull_page()["changeCounter"] == change_counter


def test_sender_can_choose_not_to_wait(manager, incomplete_visit_id, mailbox):
    manager.apply_operation("report.send", build_payload(incomplete_visit_id, waitsForPhotos=False))

    (message,) = run_worker(mailbox)

    assert "Photo not available" in read_pdf_text(read_attachment(message))


def test_voiding_the_visit_stops_a_waiting_report(manager, incomplete_visit_id, mailbox):
    manager.apply_operation("report.send", build_payload(incomplete_visit_id))
    edit_visit(manager, incomplete_visit_id, build_change("header", "voidReason", "Wrong job"))

    assert run_worker(mailbox) == []
    assert pull_delivery(manager, incomplete_visit_id)["state"] == "refused"


def test_report_of_a_removed_sender_is_not_sent(admin, manager, field_user, form, mailbox):
    visit_id = submit_visit(field_user, form)
    manager.apply_operation("report.send", build_payload(visit_id))
    remove_member(admin, manager)

    assert run_worker(mailbox) == []
    assert pull_delivery(admin, visit_id)["state"] == "refused"


def test_replay_and_two_workers_send_one_mail(
    manager, field_user, incomplete_visit_id, photo, mailbox
):
    payload = build_payload(incomplete_visit_id)
    manager.apply_operation("report.send", payload)
    manager.apply_operation("report.send", payload)
    read_json(upload_media(field_user, photo["id"], create_image()))

    run_concurrently(lambda: run_worker(mailbox), lambda: run_worker(mailbox))

    assert len(run_worker(mailbox)) == 1
    assert pull_delivery(manager, incomplete_visit_id)["state"] == "sent"


def test_sending_is_rate_limited_per_company(admin, manager, field_user, form, monkeypatch):
    monkeypatch.setattr(
        deliveries, "DELIVERY_LIMIT", replace(deliveries.DELIVERY_LIMIT, max_count=1)
    )
    visit_id = submit_visit(field_user, form)
    manager.apply_operation("report.send", build_payload(visit_id))

    result = admin.push_operation("report.send", build_payload(visit_id))

    assert read_failure(result) == ("retry", "rateLimited")


def test_crew_and_viewers_cannot_send(viewer, field_user, form):
    payload = build_payload(submit_visit(field_user, form))

    for client in (viewer, field_user):
        assert read_failure(client.push_operation("report.send", payload)) == (
            "refused",
            "forbidden",
        )
