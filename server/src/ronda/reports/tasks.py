"""Background work on reports sent to customers."""

from ronda.reports.deliveries import advance_due_deliveries
from ronda.worker import celery_app


@celery_app.task
def advance_deliveries() -> None:
    """Runs on a schedule, so that neither uploads nor the outbox need to know about reports."""
    advance_due_deliveries()
