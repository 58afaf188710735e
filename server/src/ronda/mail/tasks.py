"""The task that empties the outbox, after each commit that queued mail and periodically."""

from ronda.mail.delivery import deliver_due_mail
from ronda.worker import DRAIN_OUTBOX_TASK, celery_app


@celery_app.task(name=DRAIN_OUTBOX_TASK)
def drain_outbox() -> None:
    deliver_due_mail()
