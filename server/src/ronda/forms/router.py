"""Routes of the form builder. Publishing and archiving are sync operations."""

from fastapi import APIRouter

from ronda.forms.schemas import TemplateList
from ronda.forms.template_catalog import load_templates

router = APIRouter(tags=["forms"])


@router.get("/templates")
def list_templates() -> TemplateList:
    return load_templates()
