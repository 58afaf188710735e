"""The key of an answer: `fieldId` outside a repeating step, `fieldId:instanceId` inside one."""

from uuid import UUID


def build_answer_key(field_id: str, instance_id: UUID | None) -> str:
    return field_id if instance_id is None else f"{field_id}:{instance_id}"
