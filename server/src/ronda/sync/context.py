"""What an operation's handler knows about its request."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import Connection
from sqlalchemy.orm import Session

from ronda.errors import ApiError
from ronda.members.schemas import Permission
from ronda.permissions import CompanyAccess, require_permission

# The offset includes the request's upload time, which is long on a weak signal.
MAX_CLOCK_OFFSET = timedelta(minutes=5)


class MissingDependencyError(ApiError):
    """The operation names a record that has not arrived yet, so the phone retries it."""

    def __init__(self, entity: str, identifier: UUID) -> None:
        super().__init__(
            HTTPStatus.CONFLICT, "missingDependency", f"The company has no {entity} {identifier}."
        )


@dataclass(slots=True)
class OperationContext:
    """One transaction of one user in one company, whose row is locked."""

    connection: Connection
    """For Core statements. A transaction that uses only these saves the session's overhead."""
    session: Session
    """Shares the transaction of `connection`."""
    access: CompanyAccess
    change_counter: int
    """The value for the `change_counter` of every row that the transaction changes."""
    device_id: UUID
    received_at: datetime
    clock_offset: timedelta
    """The server's clock minus the device's."""
    is_resent: bool = False
    """The current operation was acknowledged once, and then lost in a restore from backup."""
    assigned_follow_up_ids: set[UUID] = field(default_factory=set)
    """Collected over the transaction, so that a bulk assignment sends one mail."""

    @property
    def user_id(self) -> UUID:
        return self.access.user_id

    @property
    def company_id(self) -> UUID:
        return self.access.company_id

    @property
    def permissions(self) -> frozenset[Permission]:
        return self.access.permissions

    @property
    def clock_offset_seconds(self) -> int:
        return round(self.clock_offset.total_seconds())

    @property
    def has_clock_skew(self) -> bool:
        return abs(self.clock_offset) > MAX_CLOCK_OFFSET

    def require_permission(self, permission: Permission) -> None:
        require_permission(self.access, permission)

    def correct_device_time(self, device_time: datetime) -> datetime:
        """Convert `device_time` to the server's clock, never past the receive time."""
        return min(device_time + self.clock_offset, self.received_at)
