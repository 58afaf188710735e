"""What a mail says. Every string is plain text, which the layout escapes."""

from pydantic import BaseModel

from ronda.schemas import Language


class MailFact(BaseModel):
    """A row of the summary table, such as "Site: Oak Street"."""

    label: str
    value: str


class MailItem(BaseModel):
    """A card, such as one bad answer with its note."""

    title: str
    lines: list[str] = []
    is_alert: bool = False


class MailSection(BaseModel):
    heading: str
    items: list[MailItem]


class MailContent(BaseModel):
    """The layout shows the parts in this order, and omits the empty ones."""

    language: Language
    subject: str
    company_name: str | None = None
    """Shown above the heading, for a mail sent on a company's behalf."""
    heading: str
    paragraphs: list[str] = []
    code: str | None = None
    facts: list[MailFact] = []
    sections: list[MailSection] = []
    footnote: str | None = None


class MailAttachment(BaseModel):
    storage_key: str
    """The file's key in the media store, from which the worker reads it at delivery."""
    file_name: str
    content_type: str
