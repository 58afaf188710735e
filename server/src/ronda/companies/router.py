"""Company routes. Edits to a company's settings arrive as sync operations instead."""

from uuid import UUID

from fastapi import APIRouter

from ronda.accounts.authentication import CurrentUser, CurrentUserId
from ronda.accounts.schemas import Account
from ronda.accounts.service import load_account
from ronda.companies import service
from ronda.companies.schemas import CompanyCreateRequest, JoinCodeResponse
from ronda.database import DatabaseSession

router = APIRouter(prefix="/companies", tags=["companies"])


@router.post("")
def create_company(
    body: CompanyCreateRequest, user: CurrentUser, session: DatabaseSession
) -> Account:
    service.create_company(session, user_id=user.id, request=body)
    return load_account(session, user=user)


@router.post("/{company_id}/join-code")
def replace_join_code(
    company_id: UUID, user_id: CurrentUserId, session: DatabaseSession
) -> JoinCodeResponse:
    join_code = service.replace_join_code(session, user_id=user_id, company_id=company_id)
    return JoinCodeResponse(join_code=join_code)
