"""Delivery to an SMTP server that requires TLS and a login."""

import ssl

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult, LoginPassword
from pydantic import SecretStr

from ronda.database import open_transaction
from ronda.mail.content import MailContent
from ronda.mail.models import OutboxMail
from ronda.mail.outbox import enqueue_mail
from tests.support.mailbox import Mailbox
from tests.support.servers import LOOPBACK_HOST, find_free_port

LOGIN = LoginPassword(b"ronda", b"smtp secret")


def authenticate_login(server, session, envelope, mechanism, login):
    return AuthResult(success=login == LOGIN, handled=False)


@pytest.fixture(params=["starttls", "tls"])
def secure_mailbox(request, database, settings, monkeypatch, tmp_path):
    authority, context = trustme.CA(), ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(LOOPBACK_HOST).configure_cert(context)
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    tls_options = {
        "starttls": {"tls_context": context, "require_starttls": True, "auth_required": True},
        # aiosmtpd does not count implicit TLS as TLS.
        "tls": {"ssl_context": context, "auth_require_tls": False},
    }
    controller = Controller(
        Mailbox(),
        hostname=LOOPBACK_HOST,
        port=find_free_port(),
        ready_timeout=60,
        authenticator=authenticate_login,
        **tls_options[request.param],
    )
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    monkeypatch.setattr(settings, "smtp_port", controller.port)
    monkeypatch.setattr(settings, "smtp_security", request.param)
    monkeypatch.setattr(settings, "smtp_username", LOGIN.login.decode())
    monkeypatch.setattr(settings, "smtp_password", SecretStr(LOGIN.password.decode()))
    controller.start()
    yield controller.handler
    controller.stop()


def deliver_mail(mailbox):
    """Queue one mail, attempt it, and return its outbox row."""
    content = MailContent(language="en", subject="Hello", heading="Hello")
    with open_transaction() as session:
        mail_id = enqueue_mail(session, key="greeting", recipient="a@example.com", content=content)
    mailbox.receive_messages()
    with open_transaction() as session:
        return session.get_one(OutboxMail, mail_id)


def test_mail_is_sent_with_the_configured_login(secure_mailbox):
    mail = deliver_mail(secure_mailbox)

    assert (mail.state, len(secure_mailbox.messages)) == ("sent", 1)


def test_wrong_password_only_delays_the_mail(secure_mailbox, settings, monkeypatch):
    monkeypatch.setattr(settings, "smtp_password", SecretStr("wrong"))

    mail = deliver_mail(secure_mailbox)

    assert mail.state == "pending"
    assert "SMTPAuthenticationError" in mail.last_error


def test_untrusted_certificate_gets_no_mail(secure_mailbox, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    mail = deliver_mail(secure_mailbox)

    assert (mail.state, secure_mailbox.messages) == ("pending", [])
    assert "CERTIFICATE_VERIFY_FAILED" in mail.last_error
