"""The route through which an admin imports customers."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, UploadFile

from ronda.accounts.authentication import CurrentUserId
from ronda.companies.models import Company
from ronda.database import DatabaseSession
from ronda.imports import customers
from ronda.imports.schemas import CustomerImportResult
from ronda.permissions import require_access
from ronda.tables.reader import read_sheets
from ronda.tables.table import TableLimits

MAX_CUSTOMER_ROW_COUNT = 10_000
UPLOAD_LIMITS = TableLimits(
    max_bytes=5 * 1024 * 1024,
    max_row_count=MAX_CUSTOMER_ROW_COUNT + 1,
    max_unpacked_bytes=50 * 1024 * 1024,
)

router = APIRouter(tags=["imports"])


@router.post("/companies/{company_id}/customer-imports")
def import_customers(
    company_id: UUID,
    file: UploadFile,
    user_id: CurrentUserId,
    session: DatabaseSession,
    *,
    is_dry_run: Annotated[bool, Query(alias="isDryRun")],
) -> CustomerImportResult:
    require_access(session, user_id=user_id, company_id=company_id, permission="manageCompany")
    report = customers.import_customers(
        session,
        company=session.get_one(Company, company_id),
        sheets=read_sheets(file.file.read(UPLOAD_LIMITS.max_bytes + 1), UPLOAD_LIMITS),
        is_dry_run=is_dry_run,
    )
    return CustomerImportResult(
        added_customer_count=report.count_records("customers", is_added=True),
        added_site_count=report.count_records("sites", is_added=True),
        existing_customer_count=report.count_records("customers", is_added=False),
        ignored_columns=report.ignored_columns,
        errors=report.errors,
        warnings=report.warnings,
    )
