"""Background work on media."""

from ronda.database import open_transaction
from ronda.media.thumbnails import store_pending_thumbnails
from ronda.worker import celery_app


@celery_app.task
def render_thumbnails() -> None:
    """Runs on a schedule, so that an upload never waits for the broker."""
    with open_transaction() as session:
        store_pending_thumbnails(session)
