"""The counter that orders a company's writes."""

from uuid import UUID

from sqlalchemy import bindparam, update
from sqlalchemy.orm import Session

from ronda.companies.models import Company
from ronda.errors import NotFoundError

INCREMENT_COUNTER = (
    update(Company)
    .where(Company.id == bindparam("company_id"))
    .values(change_counter=Company.change_counter + 1)
    .returning(Company.change_counter)
)


def increment_change_counter(session: Session, *, company_id: UUID) -> int:
    """Lock the company until the transaction ends, and return its next counter value.

    Call this before reading anything that the write depends on. The lock serializes the company's
    writes, so counter values become visible in order and a pull never skips one.
    """
    change_counter = session.connection().scalar(INCREMENT_COUNTER, {"company_id": company_id})
    if change_counter is None:
        raise NotFoundError("company", company_id)
    return change_counter
