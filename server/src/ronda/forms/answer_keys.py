"""The key of an answer: `fieldId` outside a repeating step, `fieldId:instanceId` inside one."""

from uuid import UUID


def build_key_suffix(instance_id: UUID | None) -> str:
    return "" if instance_id is None else f":{instance_id}"


def build_answer_key(field_id: str, instance_id: UUID | None) -> str:
    return field_id + build_key_suffix(instance_id)
