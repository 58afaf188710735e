"""Creates a sample company with its members, forms, customers and sites."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select

from dev.seed.phones import Phone
from dev.seed.samples import SampleCompany, SampleSite
from ronda.accounts.authentication import issue_token
from ronda.accounts.models import User
from ronda.companies.schemas import CompanyCreateRequest
from ronda.companies.service import create_company
from ronda.database import open_transaction
from ronda.forms.definition import FormDefinition
from ronda.forms.template_catalog import load_template
from ronda.members.models import Membership
from ronda.members.own_memberships import request_to_join

TIME_ZONE = "America/Chicago"


@dataclass(frozen=True)
class SeededForm:
    version_id: UUID
    definition: FormDefinition


@dataclass(frozen=True)
class SeededSite:
    id: UUID
    customer_id: UUID
    sample: SampleSite


@dataclass(frozen=True)
class SeededCompany:
    sample: SampleCompany
    phones_by_email: dict[str, Phone]
    forms_by_template_key: dict[str, SeededForm]
    sites: list[SeededSite]


def seed_company(sample: SampleCompany, *, time: datetime) -> SeededCompany:
    phones_by_email = _add_members(sample, time)
    admin = phones_by_email[sample.admin_email]
    admin.push_operation("company.edit", {"changes": {"phone": sample.phone}}, time=time)
    return SeededCompany(
        sample,
        phones_by_email,
        _publish_forms(admin, sample, time),
        _add_sites(admin, sample, time),
    )


def _add_members(sample: SampleCompany, time: datetime) -> dict[str, Phone]:
    request = CompanyCreateRequest(
        id=uuid4(), name=sample.name, default_language=sample.language, time_zone=TIME_ZONE
    )
    with open_transaction() as session:
        users = {user.email: user for user in session.scalars(select(User))}
        company = create_company(session, user_id=users[sample.admin_email].id, request=request)
        for email in sample.member_roles:
            request_to_join(session, user=users[email], join_code=company.join_code)
        members = session.execute(
            select(Membership.id, User.id, User.email, User.display_name)
            .join(User, User.id == Membership.user_id)
            .where(Membership.company_id == request.id)
        ).all()
        phones = {
            email: Phone(user_id, request.id, name, issue_token(session, user_id=user_id))
            for _, user_id, email, name in members
        }

    for membership_id, _, email, _ in members:
        role = sample.member_roles.get(email, "admin")
        phones[sample.admin_email].push_operation(
            "member.setRole" if role == "admin" else "member.approve",
            {
                "membership_id": membership_id,
                "role": role,
                "has_field_role": role != "field" and email in sample.crew_emails,
            },
            time=time,
        )
    return phones


def _publish_forms(admin: Phone, sample: SampleCompany, time: datetime) -> dict[str, SeededForm]:
    template_keys = dict.fromkeys(visit.template_key for visit in sample.visits)
    forms = {key: SeededForm(uuid4(), load_template(key)) for key in template_keys}
    for key, form in forms.items():
        payload = {
            "form_id": uuid4(),
            "form_version_id": form.version_id,
            "base_version": 0,
            "template_key": key,
            "definition": form.definition,
        }
        admin.push_operation("form.publish", payload, time=time)
    return forms


def _add_sites(admin: Phone, sample: SampleCompany, time: datetime) -> list[SeededSite]:
    sites = []
    for customer in sample.customers:
        customer_id = uuid4()
        admin.push_operation(
            "customer.create",
            {"customerId": customer_id, **customer.model_dump(exclude={"sites"})},
            time=time,
        )
        for sample_site in customer.sites:
            site = SeededSite(uuid4(), customer_id, sample_site)
            admin.push_operation(
                "site.create",
                {"siteId": site.id, "customerId": customer_id, **sample_site.model_dump()},
                time=time,
            )
            sites.append(site)
    return sites
