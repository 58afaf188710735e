"""Sends operations and files to the server's services, as a person's phone would."""

from dataclasses import dataclass
from datetime import datetime
from hashlib import sha256
from io import BytesIO
from uuid import UUID, uuid4

from ronda.database import get_engine
from ronda.media.uploads import commit_upload
from ronda.sync.push import commit_operations
from ronda.sync.schemas import PushRequest


@dataclass(frozen=True)
class Phone:
    user_id: UUID
    company_id: UUID
    display_name: str
    token: str

    def push_operation(self, operation_type: str, payload: object, *, time: datetime) -> None:
        """Apply one operation as if the server had received it at `time`."""
        operation = {
            "id": uuid4(),
            "company_id": self.company_id,
            "schema_version": 1,
            "type": operation_type,
            "payload": payload,
        }
        request = PushRequest.model_validate(
            {"device_id": self.user_id, "sent_at": time, "operations": [operation]}
        )
        with get_engine().connect() as connection:
            (result,) = commit_operations(
                connection, token=self.token, request=request, received_at=time
            )
        if result.error:
            raise RuntimeError(f"Operation {operation_type} failed: {result.error.message}")

    def upload_files(self, files: dict[UUID, bytes]) -> None:
        with get_engine().connect() as connection:
            for media_id, content in files.items():
                commit_upload(
                    connection,
                    token=self.token,
                    media_id=media_id,
                    sha256=sha256(content).hexdigest(),
                    file=BytesIO(content),
                )
