"""Renders an outbox row as a text and HTML message."""

from email import policy
from email.headerregistry import Address
from email.message import EmailMessage

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from ronda.mail.content import MailAttachment, MailContent
from ronda.mail.models import OutboxMail
from ronda.media.storage import read_object
from ronda.settings import get_settings

_TAGLINES = {
    "en": "Inspections and visits, with or without signal",
    "es": "Inspecciones y visitas, con o sin señal",
}

_templates = Environment(
    loader=PackageLoader("ronda.mail"),
    autoescape=select_autoescape(["html.jinja"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


class MissingAttachmentError(Exception):
    """The media store has no object under the attachment's key, so no retry can succeed."""


def _format_header_text(text: str) -> str:
    """Keep `text` on one line, and keep a typed "=?" from being decoded as an RFC 2047 word."""
    return " ".join(text.split()).replace("=?", "=\N{WORD JOINER}?")


def _add_attachment(message: EmailMessage, attachment: MailAttachment) -> None:
    maintype, subtype = attachment.content_type.split("/")
    try:
        content = read_object(attachment.storage_key)
    except FileNotFoundError as error:
        raise MissingAttachmentError("The attachment is missing from the media store.") from error
    message.add_attachment(
        content,
        maintype=maintype,
        subtype=subtype,
        filename=_format_header_text(attachment.file_name),
    )


def build_message(mail: OutboxMail) -> EmailMessage:
    content = MailContent.model_validate(mail.content)
    mail_from = get_settings().mail_from
    sender = Address(mail_from.name, addr_spec=mail_from.email)

    message = EmailMessage(policy.SMTP.clone(cte_type="7bit"))
    message["Message-ID"] = f"<{mail.id}@{sender.domain}>"
    message["Date"] = mail.created_at
    message["From"] = sender
    message["To"] = mail.recipient
    message["Subject"] = _format_header_text(content.subject)
    message["Auto-Submitted"] = "auto-generated"
    if mail.reply_to is not None:
        message["Reply-To"] = mail.reply_to

    variables = {"mail": content, "tagline": _TAGLINES[content.language]}
    message.set_content(_templates.get_template("mail.txt.jinja").render(variables))
    message.add_alternative(_templates.get_template("mail.html.jinja").render(variables), "html")
    if mail.attachment is not None:
        _add_attachment(message, MailAttachment.model_validate(mail.attachment))
    return message
