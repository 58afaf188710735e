"""Creates companies and replaces their join codes."""

from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from ronda.companies.change_counter import increment_change_counter
from ronda.companies.join_codes import generate_join_code
from ronda.companies.models import Company
from ronda.companies.schemas import CompanyCreateRequest
from ronda.errors import ApiError
from ronda.members.models import Membership
from ronda.permissions import require_access
from ronda.rate_limits import RateLimit, count_action

COMPANY_CREATION_LIMIT = RateLimit("companies_per_user", 20, timedelta(days=1))


def create_company(session: Session, *, user_id: UUID, request: CompanyCreateRequest) -> Company:
    """Create a company whose admin is the user. Repeating a request returns the same company."""
    company = session.scalar(
        insert(Company)
        .values(
            **request.model_dump(by_alias=False), join_code=generate_join_code(), created_by=user_id
        )
        .on_conflict_do_nothing(index_elements=["id"])
        .returning(Company)
    )
    if company is None:
        existing_company = session.get_one(Company, request.id)
        if existing_company.created_by != user_id:
            raise ApiError(HTTPStatus.CONFLICT, "invalidRequest", f"id {request.id} is in use.")
        return existing_company
    count_action(session, limit=COMPANY_CREATION_LIMIT, subject=user_id)
    session.execute(
        insert(Membership).values(
            company_id=company.id,
            user_id=user_id,
            role="admin",
            status="active",
            change_counter=company.change_counter,
        )
    )
    return company


def replace_join_code(session: Session, *, user_id: UUID, company_id: UUID) -> str:
    """Invalidate the company's join code and return the new one. Pending requests remain."""
    change_counter = increment_change_counter(session, company_id=company_id)
    require_access(session, user_id=user_id, company_id=company_id, permission="manageMembers")
    company = session.get_one(Company, company_id)
    company.join_code = generate_join_code()
    company.record_change_counter = change_counter
    return company.join_code
