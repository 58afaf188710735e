"""SQL expressions that render each pulled record as JSON.

Documents were validated when they were written, so a pull forwards PostgreSQL's text unparsed.
"""

from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, case, func, literal_column, null, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from ronda.accounts.models import User
from ronda.companies.models import Company
from ronda.companies.schemas import CompanyRecord
from ronda.customers.models import Customer, Site
from ronda.customers.schemas import CustomerRecord, SiteRecord
from ronda.database import Base
from ronda.follow_ups.models import FollowUp, FollowUpNote
from ronda.follow_ups.schemas import FollowUpNoteRecord, FollowUpRecord
from ronda.forms.models import Form, FormVersion
from ronda.forms.schemas import FormRecord, FormVersionRecord
from ronda.members.models import Membership
from ronda.members.schemas import MemberRecord, Permission
from ronda.reports.models import ReportDelivery
from ronda.reports.schemas import ReportDeliveryRecord
from ronda.schemas import ApiModel
from ronda.sync.schemas import Removal
from ronda.visits.models import Visit, VisitRevision
from ronda.visits.schemas import VisitRecord, VisitRevisionRecord

_EMPTY_ARRAY = func.json_build_array()


def _build_record(
    schema: type[ApiModel], model: type[Base], **overrides: SQLColumnExpression[Any]
) -> ColumnElement[Any]:
    """Take each field of `schema` from `overrides` or else from `model`'s column of that name."""
    arguments: list[SQLColumnExpression[Any]] = []
    for name, field in schema.model_fields.items():
        arguments.append(literal_column(f"'{field.alias}'"))
        arguments.append(overrides[name] if name in overrides else getattr(model, name))
    return func.json_build_object(*arguments)


def build_company_record(permissions: frozenset[Permission]) -> ColumnElement[Any]:
    if "manageCompany" in permissions:
        return _build_record(CompanyRecord, Company)
    return _build_record(CompanyRecord, Company, join_code=null(), follow_up_emails=_EMPTY_ARRAY)


def build_member_record(permissions: frozenset[Permission]) -> ColumnElement[Any]:
    is_member = User.id == Membership.user_id
    display_name = select(User.display_name).where(is_member).scalar_subquery()
    user_email = select(User.email).where(is_member, User.deleted_at.is_(None)).scalar_subquery()
    email = case((Membership.user_id.is_(None), Membership.invited_email), else_=user_email)
    return _build_record(
        MemberRecord,
        Membership,
        display_name=func.coalesce(display_name, Membership.invited_email),
        email=email if "manageMembers" in permissions else null(),
    )


FORM_VERSION_RECORD = _build_record(FormVersionRecord, FormVersion)
FORM_RECORD = _build_record(
    FormRecord,
    Form,
    current_version_id=select(FormVersion.id)
    .where(
        FormVersion.company_id == Form.company_id,
        FormVersion.form_id == Form.id,
        FormVersion.version == Form.current_version,
    )
    .scalar_subquery(),
)
CUSTOMER_RECORD = _build_record(CustomerRecord, Customer)
SITE_RECORD = _build_record(SiteRecord, Site)

_SUBMISSION_REVISION = _build_record(
    VisitRevisionRecord,
    Visit,
    revision=literal_column("1"),
    edited_by=Visit.user_id,
    edited_at=Visit.submitted_at,
    entries=_EMPTY_ARRAY,
)
_EDIT_REVISION = _build_record(VisitRevisionRecord, VisitRevision)
_EDIT_REVISIONS = (
    select(func.array_agg(aggregate_order_by(_EDIT_REVISION, VisitRevision.revision)))
    .where(VisitRevision.company_id == Visit.company_id, VisitRevision.visit_id == Visit.id)
    .scalar_subquery()
)
_DELIVERY = _build_record(ReportDeliveryRecord, ReportDelivery)
_DELIVERIES = (
    select(func.json_agg(aggregate_order_by(_DELIVERY, ReportDelivery.requested_at)))
    .where(ReportDelivery.company_id == Visit.company_id, ReportDelivery.visit_id == Visit.id)
    .scalar_subquery()
)
VISIT_RECORD = _build_record(
    VisitRecord,
    Visit,
    revisions=func.array_prepend(_SUBMISSION_REVISION, _EDIT_REVISIONS),
    report_deliveries=func.coalesce(_DELIVERIES, _EMPTY_ARRAY),
)

_NOTE = _build_record(FollowUpNoteRecord, FollowUpNote)
_NOTES = (
    select(func.json_agg(aggregate_order_by(_NOTE, FollowUpNote.sequence_number)))
    .where(FollowUpNote.company_id == FollowUp.company_id, FollowUpNote.follow_up_id == FollowUp.id)
    .scalar_subquery()
)
FOLLOW_UP_RECORD = _build_record(
    FollowUpRecord, FollowUp, notes=func.coalesce(_NOTES, _EMPTY_ARRAY)
)

VISIT_REMOVAL = _build_record(Removal, Visit, entity=literal_column("'visit'"))
FOLLOW_UP_REMOVAL = _build_record(Removal, FollowUp, entity=literal_column("'followUp'"))
