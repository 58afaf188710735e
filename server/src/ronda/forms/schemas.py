"""Operation payloads and pulled records of forms, and the template list."""

from uuid import UUID

from pydantic import AwareDatetime

from ronda.forms.definition import ElementId, FormDefinition
from ronda.schemas import ApiModel, RevisionNumber


class FormPublishPayload(ApiModel):
    form_id: UUID
    form_version_id: UUID
    base_version: RevisionNumber
    """The version that the draft started from; 0 for a new form."""
    template_key: ElementId | None
    definition: FormDefinition


class FormArchivePayload(ApiModel):
    form_id: UUID
    is_archived: bool


class FormRecord(ApiModel):
    id: UUID
    template_key: str | None
    current_version: int
    current_version_id: UUID
    is_archived: bool


class FormVersionRecord(ApiModel):
    id: UUID
    form_id: UUID
    version: int
    definition: FormDefinition
    published_at: AwareDatetime
    published_by: UUID


class Template(ApiModel):
    key: ElementId
    definition: FormDefinition


class TemplateList(ApiModel):
    version: str
    """A digest of the templates, equal to `templatesVersion` in `GET /me`."""
    templates: list[Template]
