"""The key of an answer: `fieldId` outside a repeating step, `fieldId:instanceId` inside one."""

from uuid import UUID


def build_answer_key(field_id: str, instance_id: UUID | None) -> str:
    return field_id if instance_id is None else f"{field_id}:{instance_id}"


def parse_answer_key(key: str) -> tuple[str, UUID | None]:
    """Return the field id and the instance id of `key`."""
    field_id, _, instance_id = key.partition(":")
    return field_id, UUID(instance_id) if instance_id else None
