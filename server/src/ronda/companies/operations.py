"""The handler of the `company.edit` operation."""

from sqlalchemy import update

from ronda.companies.models import Company
from ronda.companies.schemas import CompanyEditPayload
from ronda.media.service import declare_logo
from ronda.sync.context import OperationContext


def edit_company(*, context: OperationContext, payload: CompanyEditPayload) -> None:
    context.require_permission("manageCompany")
    values = payload.changes.model_dump(by_alias=False, exclude_unset=True)
    if "follow_up_emails" in values:
        values["follow_up_emails"] = list(dict.fromkeys(payload.changes.follow_up_emails))
    if payload.changes.logo_media_id is not None:
        declare_logo(
            context.session,
            company_id=context.company_id,
            user_id=context.user_id,
            media_id=payload.changes.logo_media_id,
        )
    context.session.execute(
        update(Company)
        .where(Company.id == context.company_id)
        .values(**values, record_change_counter=context.change_counter)
    )
