"""The counter that orders a company's writes."""

from uuid import UUID

from sqlalchemy import bindparam, update
from sqlalchemy.orm import Session

from ronda.companies.models import Company
from ronda.errors import NotFoundError

# An UPDATE that embeds this one reserves the name `company_id` for its own column.
INCREMENT_COUNTER = (
    update(Company)
    .where(Company.id == bindparam("locked_company_id"))
    .values(change_counter=Company.change_counter + 1)
    .returning(Company.change_counter)
)


def increment_change_counter(session: Session, *, company_id: UUID) -> int:
    """Lock the company until the transaction ends, and return its next counter value.

    Call this before reading anything that the write depends on. The lock serializes the company's
    writes, so counter values become visible in order and a pull never skips one.
    """
    parameters = {"locked_company_id": company_id}
    change_counter = session.connection().scalar(INCREMENT_COUNTER, parameters)
    if change_counter is None:
        raise NotFoundError("company", company_id)
    return change_counter
