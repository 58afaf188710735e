"""Publishes and archives forms, and loads published definitions."""

from http import HTTPStatus
from threading import Lock
from uuid import UUID

from cachetools import LRUCache, cached
from sqlalchemy import select
from sqlalchemy.orm import Session

from ronda.errors import ApiError
from ronda.forms.definition import FormDefinition
from ronda.forms.definition_checks import require_publishable_definition
from ronda.forms.models import Form, FormVersion
from ronda.forms.schemas import FormArchivePayload, FormPublishPayload
from ronda.sync.context import MissingDependencyError, OperationContext

MAX_CACHED_DEFINITION_BYTES = 4 * 1024 * 1024


@cached(
    LRUCache(MAX_CACHED_DEFINITION_BYTES, getsizeof=lambda value: len(value.model_dump_json())),
    key=lambda _session, *, company_id, form_version_id: (company_id, form_version_id),
    lock=Lock(),
)
def load_definition(session: Session, *, company_id: UUID, form_version_id: UUID) -> FormDefinition:
    """Return a published definition. Requests share it, so callers must not modify it."""
    form_version = session.get(FormVersion, (company_id, form_version_id))
    if form_version is None:
        raise MissingDependencyError("form version", form_version_id)
    return FormDefinition.model_validate(form_version.definition)


def publish_form(*, context: OperationContext, payload: FormPublishPayload) -> None:
    context.require_permission("manageForms")
    require_publishable_definition(payload.definition)
    session = context.session
    if session.get(FormVersion, (context.company_id, payload.form_version_id)) is not None:
        raise ApiError(
            HTTPStatus.CONFLICT,
            "versionConflict",
            f"Form version {payload.form_version_id} is already published.",
        )

    form = session.get(Form, (context.company_id, payload.form_id)) or Form(
        company_id=context.company_id,
        id=payload.form_id,
        template_key=payload.template_key,
        current_version=0,
        is_archived=False,
    )
    # Visits may already use a resent version, so it is stored even when another has replaced it.
    if payload.base_version != form.current_version and not context.is_resent:
        raise ApiError(
            HTTPStatus.CONFLICT,
            "versionConflict",
            f"baseVersion is {payload.base_version}, but the form is at {form.current_version}.",
        )

    version = _choose_version_number(context, payload)
    if payload.base_version >= form.current_version:
        form.current_version = version
    form.change_counter = context.change_counter
    session.add(form)
    session.flush()
    session.add(
        FormVersion(
            company_id=context.company_id,
            id=payload.form_version_id,
            form_id=form.id,
            version=version,
            definition=payload.definition.model_dump(mode="json"),
            published_at=context.received_at,
            published_by=context.user_id,
            change_counter=context.change_counter,
        )
    )


def _choose_version_number(context: OperationContext, payload: FormPublishPayload) -> int:
    """Return `base_version + 1`, unless another version took it after a restore from backup."""
    used_numbers = context.session.scalars(
        select(FormVersion.version).filter_by(
            company_id=context.company_id, form_id=payload.form_id
        )
    ).all()
    next_number = payload.base_version + 1
    return max(used_numbers) + 1 if next_number in used_numbers else next_number


def archive_form(*, context: OperationContext, payload: FormArchivePayload) -> None:
    context.require_permission("manageForms")
    form = context.session.get(Form, (context.company_id, payload.form_id))
    if form is None:
        raise MissingDependencyError("form", payload.form_id)
    form.is_archived = payload.is_archived
    form.change_counter = context.change_counter
