"""Operation payloads and pulled records of customers and sites."""

from uuid import UUID

from ronda.schemas import ApiModel, DeviceTime, Latitude, Longitude, Name, RevisionNumber, ShortText


class CustomerCreatePayload(ApiModel):
    customer_id: UUID
    name: Name
    contact_name: ShortText | None
    phone: ShortText | None
    email: ShortText | None


class CustomerChanges(ApiModel):
    """Only the keys that are present change."""

    name: Name = ""
    contact_name: ShortText | None = None
    phone: ShortText | None = None
    email: ShortText | None = None


class CustomerEditPayload(ApiModel):
    customer_id: UUID
    base_revision: RevisionNumber
    edited_at: DeviceTime
    changes: CustomerChanges


class SiteCreatePayload(ApiModel):
    site_id: UUID
    customer_id: UUID
    name: Name
    address: ShortText | None
    lat: Latitude | None
    lng: Longitude | None


class SiteChanges(ApiModel):
    """Only the keys that are present change."""

    name: Name = ""
    address: ShortText | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None


class SiteEditPayload(ApiModel):
    site_id: UUID
    base_revision: RevisionNumber
    edited_at: DeviceTime
    changes: SiteChanges


class MergePayload(ApiModel):
    """Moves everything of the customer or site `source_id` to `target_id`."""

    source_id: UUID
    target_id: UUID


class CustomerRecord(ApiModel):
    id: UUID
    name: str
    contact_name: str | None
    phone: str | None
    email: str | None
    revision: int
    merged_into_id: UUID | None


class SiteRecord(ApiModel):
    id: UUID
    customer_id: UUID
    name: str
    address: str | None
    lat: float | None
    lng: float | None
    revision: int
    merged_into_id: UUID | None
