"""What a job's handler works with."""

import re
import time
from dataclasses import dataclass
from datetime import timedelta
from typing import IO

from sqlalchemy import update
from sqlalchemy.orm import Session

from ronda.clock import get_current_time
from ronda.database import open_transaction
from ronda.jobs.models import Job
from ronda.mail.content import MailAttachment
from ronda.media.storage import write_object
from ronda.permissions import CompanyAccess

LEASE_DURATION = timedelta(minutes=5)
PROGRESS_INTERVAL_SECONDS = 0.5
MAX_FILE_NAME_PART_LENGTH = 30

_FILE_NAME_SEPARATORS = re.compile(r"[^\w&(),'-]+")


class JobCanceledError(Exception):
    """The job was ended while its handler ran."""


def build_file_name(*parts: str | None, extension: str) -> str:
    """Join `parts` into a name that every file system accepts, skipping the blank ones."""
    safe_parts = (
        _FILE_NAME_SEPARATORS.sub(" ", part or "")[:MAX_FILE_NAME_PART_LENGTH].strip()
        for part in parts
    )
    return f"{' - '.join(filter(None, safe_parts))}.{extension}"


@dataclass
class JobContext:
    """`session` commits, together with the job's completion, when the handler returns."""

    session: Session
    access: CompanyAccess
    job: Job
    _next_report_time: float = 0

    def report_progress(self, progress: float) -> None:
        """Publish `progress` and renew the lease, or raise `JobCanceledError`."""
        if time.monotonic() < self._next_report_time:
            return
        self._next_report_time = time.monotonic() + PROGRESS_INTERVAL_SECONDS
        with open_transaction() as session:
            updated_id = session.scalar(
                update(Job)
                .filter_by(company_id=self.job.company_id, id=self.job.id, state="pending")
                .values(progress=progress, next_attempt_at=get_current_time() + LEASE_DURATION)
                .returning(Job.id)
            )
        if updated_id is None:
            raise JobCanceledError

    def store_file(
        self, content: bytes | IO[bytes], *, file_name: str, media_type: str
    ) -> MailAttachment:
        """Store the job's result, and return a reference by which a mail can attach it."""
        write_object(self.job.storage_key, content)
        self.job.file_name = file_name
        self.job.media_type = media_type
        return MailAttachment(
            storage_key=self.job.storage_key, file_name=file_name, content_type=media_type
        )
