"""Every operation that a phone can queue."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field
from typing_extensions import TypeAliasType

from ronda.companies.schemas import CompanyEditPayload
from ronda.customers.schemas import (
    CustomerCreatePayload,
    CustomerEditPayload,
    MergePayload,
    SiteCreatePayload,
    SiteEditPayload,
)
from ronda.follow_ups.schemas import FollowUpEditPayload, FollowUpNotePayload
from ronda.forms.schemas import FormArchivePayload, FormPublishPayload
from ronda.members.schemas import MemberInvitePayload, MemberRemovePayload, MemberRolePayload
from ronda.reports.schemas import ReportSendPayload
from ronda.schemas import ApiModel
from ronda.visits.schemas import VisitEditPayload, VisitSubmitPayload


class BaseOperation(ApiModel):
    id: UUID
    company_id: UUID
    schema_version: Literal[1]


class VisitSubmitOperation(BaseOperation):
    type: Literal["visit.submit"]
    payload: VisitSubmitPayload


class VisitEditOperation(BaseOperation):
    type: Literal["visit.edit"]
    payload: VisitEditPayload


class CustomerCreateOperation(BaseOperation):
    type: Literal["customer.create"]
    payload: CustomerCreatePayload


class CustomerEditOperation(BaseOperation):
    type: Literal["customer.edit"]
    payload: CustomerEditPayload


class CustomerMergeOperation(BaseOperation):
    type: Literal["customer.merge"]
    payload: MergePayload


class SiteCreateOperation(BaseOperation):
    type: Literal["site.create"]
    payload: SiteCreatePayload


class SiteEditOperation(BaseOperation):
    type: Literal["site.edit"]
    payload: SiteEditPayload


class SiteMergeOperation(BaseOperation):
    type: Literal["site.merge"]
    payload: MergePayload


class FormPublishOperation(BaseOperation):
    type: Literal["form.publish"]
    payload: FormPublishPayload


class FormArchiveOperation(BaseOperation):
    type: Literal["form.archive"]
    payload: FormArchivePayload


class FollowUpEditOperation(BaseOperation):
    type: Literal["followUp.edit"]
    payload: FollowUpEditPayload


class FollowUpNoteOperation(BaseOperation):
    type: Literal["followUp.addNote"]
    payload: FollowUpNotePayload


class ReportSendOperation(BaseOperation):
    type: Literal["report.send"]
    payload: ReportSendPayload


class CompanyEditOperation(BaseOperation):
    type: Literal["company.edit"]
    payload: CompanyEditPayload


class MemberInviteOperation(BaseOperation):
    type: Literal["member.invite"]
    payload: MemberInvitePayload


class MemberApproveOperation(BaseOperation):
    type: Literal["member.approve"]
    payload: MemberRolePayload


class MemberSetRoleOperation(BaseOperation):
    type: Literal["member.setRole"]
    payload: MemberRolePayload


class MemberRemoveOperation(BaseOperation):
    type: Literal["member.remove"]
    payload: MemberRemovePayload


Operation = TypeAliasType(
    "Operation",
    Annotated[
        VisitSubmitOperation
        | VisitEditOperation
        | CustomerCreateOperation
        | CustomerEditOperation
        | CustomerMergeOperation
        | SiteCreateOperation
        | SiteEditOperation
        | SiteMergeOperation
        | FormPublishOperation
        | FormArchiveOperation
        | FollowUpEditOperation
        | FollowUpNoteOperation
        | ReportSendOperation
        | CompanyEditOperation
        | MemberInviteOperation
        | MemberApproveOperation
        | MemberSetRoleOperation
        | MemberRemoveOperation,
        Field(discriminator="type"),
    ],
)
