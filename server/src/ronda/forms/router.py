"""Routes of the form builder. Publishing and archiving are sync operations."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, UploadFile
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError

from ronda.accounts.authentication import CurrentUserId
from ronda.database import DatabaseSession
from ronda.forms.checklists.reader import CHECKLIST_LIMITS, read_checklist_file, read_checklist_text
from ronda.forms.checklists.schemas import ChecklistOptions, ChecklistPreview, ChecklistTextRequest
from ronda.forms.schemas import TemplateList
from ronda.forms.template_catalog import load_templates
from ronda.permissions import require_access

router = APIRouter(tags=["forms"])


def require_form_manager(
    company_id: UUID, user_id: CurrentUserId, session: DatabaseSession
) -> None:
    require_access(session, user_id=user_id, company_id=company_id, permission="manageForms")


@router.get("/templates")
def list_templates(_user_id: CurrentUserId) -> TemplateList:
    return load_templates()


@router.post(
    "/companies/{company_id}/checklist-previews/text", dependencies=[Depends(require_form_manager)]
)
def preview_checklist_text(body: ChecklistTextRequest) -> ChecklistPreview:
    return read_checklist_text(text=body.text, options=body.options)


@router.post(
    "/companies/{company_id}/checklist-previews/file", dependencies=[Depends(require_form_manager)]
)
def preview_checklist_file(
    file: UploadFile,
    options: Annotated[str, Form(description="`ChecklistOptions` as JSON.")] = "{}",
) -> ChecklistPreview:
    try:
        parsed_options = ChecklistOptions.model_validate_json(options)
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from error
    content = file.file.read(CHECKLIST_LIMITS.max_bytes + 1)
    return read_checklist_file(
        content=content, file_name=file.filename or "", options=parsed_options
    )
