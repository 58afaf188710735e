import pytest
from sqlalchemy import update

from ronda.clock import get_current_time
from ronda.database import open_transaction
from ronda.mail.content import MailAttachment, MailContent, MailFact, MailItem, MailSection
from ronda.mail.delivery import deliver_due_mail
from ronda.mail.models import OutboxMail
from ronda.mail.outbox import enqueue_mail
from ronda.media.storage import write_object
from tests.support.concurrency import run_concurrently
from tests.support.mailbox import get_html, get_text
from tests.support.records import publish_form, submit_bad_visit
from tests.support.replica import pull_records

RECIPIENT = "ana@example.com"


def build_content(**overrides):
    return MailContent(**{"language": "en", "subject": "Hello", "heading": "Hello", **overrides})


def queue_mail(**overrides):
    arguments = {"key": "greeting", "recipient": RECIPIENT, "content": build_content(), **overrides}
    with open_transaction() as session:
        return enqueue_mail(session, **arguments)


def load_mail(mail_id):
    with open_transaction() as session:
        return session.get_one(OutboxMail, mail_id)


def skip_retry_delay():
    with open_transaction() as session:
        session.execute(update(OutboxMail).values(next_attempt_at=get_current_time()))


def test_key_sends_one_mail_even_after_delivery(mailbox):
    mail_id = queue_mail()
    deliver_due_mail()

    assert queue_mail() is None
    (message,) = mailbox.receive_messages()
    assert message["Message-ID"] == f"<{mail_id}@example.com>"


def test_rolled_back_transaction_sends_nothing(mailbox):
    with open_transaction() as session:
        enqueue_mail(session, key="greeting", recipient=RECIPIENT, content=build_content())
        session.rollback()

    assert mailbox.receive_messages() == []


def test_concurrent_workers_send_each_mail_once(mailbox):
    for index in range(12):
        queue_mail(key=f"greeting:{index}")

    run_concurrently(*[deliver_due_mail] * 3)

    message_ids = [message["Message-ID"] for message in mailbox.messages]
    assert len(message_ids) == len(set(message_ids)) == 12


def test_mail_goes_out_once_after_an_smtp_outage(mailbox, settings, closed_port, monkeypatch):
    mail_id = queue_mail()
    with monkeypatch.context() as patch:
        patch.setattr(settings, "smtp_port", closed_port)
        deliver_due_mail()
    assert load_mail(mail_id).state == "pending"

    skip_retry_delay()

    assert len(mailbox.receive_messages()) == 1
    assert load_mail(mail_id).state == "sent"


def test_visit_arrives_during_an_smtp_outage_and_its_mail_goes_out_once_afterwards(
    admin, manager, field_user, mailbox, settings, closed_port, monkeypatch
):
    with monkeypatch.context() as patch:
        patch.setattr(settings, "smtp_port", closed_port)
        submit_bad_visit(field_user, publish_form(admin))
        assert mailbox.receive_messages() == []
        assert len(pull_records(manager, "visits")) == 1

    skip_retry_delay()
    deliver_due_mail()

    assert [message["To"] for message in mailbox.receive_messages()] == [manager.email]


def test_starttls_setting_never_falls_back_to_plain_text(mailbox, settings, monkeypatch):
    monkeypatch.setattr(settings, "smtp_security", "starttls")
    mail_id = queue_mail()

    assert mailbox.receive_messages() == []
    assert load_mail(mail_id).state == "pending"


@pytest.mark.parametrize("reply", ["451 Try again later", "530 Authentication required"])
def test_temporary_refusal_is_retried(mailbox, reply):
    mailbox.refusals[RECIPIENT] = reply
    queue_mail()
    assert mailbox.receive_messages() == []

    mailbox.refusals.clear()
    skip_retry_delay()

    assert len(mailbox.receive_messages()) == 1


def test_permanent_refusal_is_recorded(mailbox):
    mailbox.refusals[RECIPIENT] = "550 No such user"
    mail_id = queue_mail()

    deliver_due_mail()

    mail = load_mail(mail_id)
    assert (mail.state, mail.last_error, mail.content) == ("refused", "550 No such user", None)


def test_expired_mail_is_erased_and_not_sent(mailbox):
    mail_id = queue_mail(expires_at=get_current_time())

    assert mailbox.receive_messages() == []
    mail = load_mail(mail_id)
    assert (mail.state, mail.content) == ("expired", None)


def test_attachment_is_read_from_the_media_store(mailbox):
    write_object("reports/attached", b"%PDF-1.7 report")
    queue_mail(
        attachment=MailAttachment(
            storage_key="reports/attached", file_name="Peña.pdf", content_type="application/pdf"
        )
    )

    (attachment,) = mailbox.receive_messages()[0].iter_attachments()

    assert (attachment.get_filename(), attachment.get_content()) == ("Peña.pdf", b"%PDF-1.7 report")


def test_mail_whose_attachment_is_missing_is_not_retried(mailbox):
    attachment = MailAttachment(
        storage_key="reports/missing", file_name="report.pdf", content_type="application/pdf"
    )
    mail_id = queue_mail(attachment=attachment)

    mailbox.receive_messages()

    assert load_mail(mail_id).state == "refused"


def test_failing_mail_does_not_block_later_mail(mailbox):
    attachment = MailAttachment(
        storage_key="reports/missing", file_name="report.pdf", content_type="application/pdf"
    )
    queue_mail(key="broken", attachment=attachment)
    queue_mail(key="intact", content=build_content(subject="Intact"))

    assert [message["Subject"] for message in mailbox.receive_messages()] == ["Intact"]


def test_users_text_is_escaped_in_every_part_of_the_html(mailbox):
    text = "<b>Peña & Sons</b>"
    content = build_content(
        company_name=text,
        heading=text,
        paragraphs=[text],
        facts=[MailFact(label=text, value=text)],
        sections=[MailSection(heading=text, items=[MailItem(title=text, lines=[text])])],
        footnote=text,
    )
    queue_mail(content=content)

    (message,) = mailbox.receive_messages()

    assert get_html(message).count("&lt;b&gt;Peña &amp; Sons&lt;/b&gt;") == 9
    assert text in get_text(message)


@pytest.mark.parametrize(
    "subject", ["Hi\r\nBcc: other@example.com", "=?utf-8?q?Hi=0D=0ABcc:_other@example.com?="]
)
def test_subject_cannot_add_a_header(mailbox, subject):
    queue_mail(content=build_content(subject=subject))

    (message,) = mailbox.receive_messages()

    assert message["Bcc"] is None
    assert "other@example.com" in message["Subject"]
    assert "\n" not in message["Subject"]
