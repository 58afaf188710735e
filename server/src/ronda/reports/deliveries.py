"""Moves a report for a customer through its states, from waiting for photos to sent."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, or_, select
from sqlalchemy.orm import Session

from ronda.companies.change_counter import increment_change_counter
from ronda.database import open_transaction
from ronda.jobs.models import Job
from ronda.jobs.service import create_job
from ronda.mail.models import OutboxMail
from ronda.rate_limits import RateLimit, count_action
from ronda.reports.models import ReportDelivery
from ronda.reports.privacy import select_public_content
from ronda.reports.schemas import ReportSendPayload
from ronda.sync.context import MissingDependencyError, OperationContext
from ronda.visits.mail_summary import load_visit_summary
from ronda.visits.models import Visit

DELIVERY_LIMIT = RateLimit("report_deliveries_per_company", 60, timedelta(hours=1))

_SELECT_DUE_DELIVERIES = (
    select(ReportDelivery.company_id, ReportDelivery.id)
    .join(Visit)
    .outerjoin(
        Job, and_(Job.company_id == ReportDelivery.company_id, Job.id == ReportDelivery.job_id)
    )
    .outerjoin(OutboxMail, OutboxMail.id == ReportDelivery.mail_id)
    .where(
        or_(
            and_(
                ReportDelivery.state == "waitingForPhotos",
                Visit.change_counter != ReportDelivery.checked_counter,
            ),
            and_(
                ReportDelivery.state == "sending",
                Job.state.is_distinct_from("pending"),
                OutboxMail.state.is_distinct_from("pending"),
            ),
        )
    )
)


def send_report(*, context: OperationContext, payload: ReportSendPayload) -> None:
    context.require_permission("sendReports")
    session = context.session
    visit = session.get(Visit, (context.company_id, payload.visit_id))
    if visit is None:
        raise MissingDependencyError("visit", payload.visit_id)
    if session.get(ReportDelivery, (context.company_id, payload.delivery_id)) is not None:
        return
    count_action(session, limit=DELIVERY_LIMIT, subject=context.company_id)
    visit.change_counter = context.change_counter
    delivery = ReportDelivery(
        company_id=context.company_id,
        id=payload.delivery_id,
        visit_id=visit.id,
        sent_by=context.user_id,
        recipient_email=payload.recipient_email,
        payload=payload.model_dump(mode="json"),
        revision=visit.revision,
        state="waitingForPhotos",
        requested_at=context.received_at,
        checked_counter=context.change_counter,
    )
    session.add(delivery)
    _start_if_ready(session, delivery)


def lock_delivery(session: Session, *, company_id: UUID, delivery_id: UUID) -> ReportDelivery:
    """Lock the company and return a delivery whose changes the phones will pull."""
    change_counter = increment_change_counter(session, company_id=company_id)
    delivery = session.get_one(ReportDelivery, (company_id, delivery_id))
    session.get_one(Visit, (company_id, delivery.visit_id)).change_counter = change_counter
    return delivery


def advance_due_deliveries() -> None:
    """Start the deliveries whose photos have arrived, and record the outcome of finished ones."""
    with open_transaction() as session:
        keys = session.execute(_SELECT_DUE_DELIVERIES).all()
    for company_id, delivery_id in keys:
        with open_transaction() as session:
            delivery = lock_delivery(session, company_id=company_id, delivery_id=delivery_id)
            if delivery.state == "waitingForPhotos":
                _start_if_ready(session, delivery)
            else:
                _record_outcome(session, delivery)


def _start_if_ready(session: Session, delivery: ReportDelivery) -> None:
    payload = ReportSendPayload.model_validate(delivery.payload)
    summary = load_visit_summary(session, company_id=delivery.company_id, visit_id=payload.visit_id)
    delivery.checked_counter = summary.visit.change_counter
    photos = select_public_content(summary, includes_notes=False).list_photos()
    has_all_photos = {photo.id for photo in photos}.issubset(summary.visit.received_media_ids)
    if summary.visit.void_reason is not None:
        delivery.state = "refused"
    elif has_all_photos or not payload.waits_for_photos:
        delivery.state = "sending"
        delivery.job_id = create_job(
            session,
            company_id=delivery.company_id,
            user_id=delivery.sent_by,
            kind="reportDelivery",
            parameters=payload,
        ).id


def _record_outcome(session: Session, delivery: ReportDelivery) -> None:
    if delivery.mail_id is None:
        job = session.get(Job, (delivery.company_id, delivery.job_id))
        if job is None or job.state == "failed":
            delivery.state = "refused"
        return
    mail = session.get_one(OutboxMail, delivery.mail_id)
    if mail.state != "pending":
        delivery.state = "sent" if mail.state == "sent" else "refused"
        delivery.refusal_reason = mail.last_error
        delivery.sent_at = mail.sent_at
