"""Sends operations and files to the server's services, as a person's phone would."""

from dataclasses import dataclass
from datetime import datetime
from hashlib import sha256
from io import BytesIO
from uuid import UUID, uuid4

from ronda.database import open_transaction
from ronda.media.uploads import receive_upload
from ronda.sync.push import commit_operations
from ronda.sync.schemas import PushRequest


@dataclass(frozen=True)
class Phone:
    user_id: UUID
    company_id: UUID
    display_name: str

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
        with open_transaction() as session:
            (result,) = commit_operations(
                session, user_id=self.user_id, request=request, received_at=time
            )
        if result.error:
            raise RuntimeError(f"Operation {operation_type} failed: {result.error.message}")

    def upload_files(self, files: dict[UUID, bytes]) -> None:
        with open_transaction() as session:
            for media_id, content in files.items():
                receive_upload(
                    session,
                    user_id=self.user_id,
                    media_id=media_id,
                    sha256=sha256(content).hexdigest(),
                    file=BytesIO(content),
                )
