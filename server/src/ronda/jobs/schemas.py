"""The status of a job, as the app polls it."""

from typing import Literal
from uuid import UUID

from pydantic import ConfigDict

from ronda.schemas import ApiModel

JobKind = Literal["visitReport", "followUpReport", "reportDelivery", "export"]
JobState = Literal["pending", "done", "failed"]

PDF_MEDIA_TYPE = "application/pdf"
WORKBOOK_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"


class JobStatus(ApiModel):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    state: JobState
    progress: float
    """From 0 to 1."""
    file_name: str | None
    """Set once `state` is done."""
