"""A visit as the set of targets that edits change."""

from collections.abc import Iterable, Mapping
from http import HTTPStatus
from typing import Any

from pydantic import ValidationError

from ronda.errors import ApiError, describe_validation_errors
from ronda.sync.merge import RecordEdit
from ronda.visits.changes import InstanceChange, VisitChange
from ronda.visits.content import Answer, AnswerValue, VisitContent
from ronda.visits.schemas import RevisionEntry


class EditableValues:
    """Holds each target's value under the `kind` and `key` that a `VisitChange` names it by."""

    def __init__(self, columns: Mapping[Any, Any], content: VisitContent) -> None:
        self._stored_answers = answers = content.answers
        self._last_instance_numbers = dict(content.last_instance_numbers)
        self._values: dict[str, dict[Any, Any]] = {
            "reference": {"customerId": columns["customer_id"], "siteId": columns["site_id"]},
            "header": {"workOrder": columns["work_order"], "voidReason": columns["void_reason"]},
            "value": {key: answer.value for key, answer in answers.items()},
            "note": {key: answer.note for key, answer in answers.items()},
            "instance": {instance.id: instance for instance in content.instances},
            "photo": {photo.id: photo for photo in content.photos},
            "attachment": {attachment.id: attachment for attachment in content.attachments},
        }

    def merge_changes(
        self, edit: RecordEdit, changes: Iterable[VisitChange]
    ) -> list[RevisionEntry]:
        """Apply the `changes` that win, and return an entry for each one that made a difference."""
        entries = []
        for change in changes:
            current_value = self._values[change.kind].get(change.key)
            outcome = edit.merge_value(
                f"{change.kind}/{change.key}", current_value=current_value, new_value=change.value
            )
            if outcome is None:
                continue
            if outcome.is_applied:
                if change.kind == "instance":
                    change = self._reserve_instance_number(change)
                self._values[change.kind][change.key] = change.value
            entries.append(
                RevisionEntry(
                    before=change.model_copy(update={"value": current_value}),
                    after=change,
                    is_applied=outcome.is_applied,
                    conflicting_user_id=outcome.conflicting_user_id,
                )
            )
        return entries

    def build_columns(self) -> dict[str, Any]:
        return {
            "customer_id": self._values["reference"]["customerId"],
            "site_id": self._values["reference"]["siteId"],
            "work_order": self._values["header"]["workOrder"],
            "void_reason": self._values["header"]["voidReason"],
        }

    def build_content(self) -> VisitContent:
        values, notes = self._values["value"], self._values["note"]
        try:
            return VisitContent(
                answers={
                    key: self._build_answer(key, values.get(key), notes.get(key))
                    for key in values | notes
                    if values.get(key) is not None or notes.get(key) is not None
                },
                instances=self._list_items("instance"),
                last_instance_numbers=self._last_instance_numbers,
                photos=self._list_items("photo"),
                attachments=self._list_items("attachment"),
            )
        except ValidationError as error:
            # Every part is valid by itself, so only a count can be wrong.
            message = describe_validation_errors(error.errors())
            raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "limitExceeded", message) from error

    def _build_answer(self, key: str, value: AnswerValue, note: str | None) -> Answer:
        """Reuse an unchanged answer, which needs no second validation."""
        stored = self._stored_answers.get(key)
        if stored and stored.value is value and stored.note is note:
            return stored
        return Answer(value=value, note=note)

    def _list_items(self, kind: str) -> list[Any]:
        return [item for item in self._values[kind].values() if item is not None]

    def _reserve_instance_number(self, change: InstanceChange) -> InstanceChange:
        """Renumber an instance whose number a concurrent edit has given to another one."""
        instance = change.value
        if instance is None:
            return change
        used_numbers = {
            other.number
            for other in self._list_items("instance")
            if other.step_id == instance.step_id and other.id != instance.id
        }
        last_number = max([self._last_instance_numbers.get(instance.step_id, 0), *used_numbers])
        if instance.number in used_numbers:
            instance = instance.model_copy(update={"number": last_number + 1})
        self._last_instance_numbers[instance.step_id] = max(last_number, instance.number)
        return change.model_copy(update={"value": instance})
