"""The handler of the tests' SMTP server."""

import re
from email import message_from_bytes, policy

from ronda.mail.delivery import deliver_due_mail


def get_text(message):
    return message.get_body(("plain",)).get_content()


def get_html(message):
    return message.get_body(("html",)).get_content()


class Mailbox:
    def __init__(self):
        self.messages = []
        self.refusals = {}
        """The SMTP reply, such as "550 No such user", for each address to refuse."""

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address in self.refusals:
            return self.refusals[address]
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def receive_messages(self, recipient=None):
        """Drain the outbox as the worker would, and return every message received so far."""
        deliver_due_mail()
        return [message for message in self.messages if recipient in (None, message["To"])]

    def receive_code(self, recipient):
        """Return the six-digit code of the newest message to `recipient`."""
        return re.search(r"\b\d{6}\b", get_text(self.receive_messages(recipient)[-1])).group()
