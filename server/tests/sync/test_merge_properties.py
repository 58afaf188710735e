"""Properties of the merge rule, over generated histories of edits."""

from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from hypothesis import HealthCheck, given, settings, strategies

from ronda.sync.merge import RecordEdit, WriteStamp
from ronda.visits.changes import ValueChange
from ronda.visits.content import VisitContent
from ronda.visits.editable_values import EditableValues
from tests.support.records import build_content

START_TIME = datetime(2027, 1, 4, tzinfo=UTC)
WITHOUT_DEADLINE = settings(
    deadline=None, database=None, suppress_health_check=[HealthCheck.too_slow]
)


class Edit(NamedTuple):
    values: dict[str, int | None]
    minute: int


# Few keys and values, so that edits collide and often write the value that is already there.
KEYS = strategies.sampled_from(["a", "b", "c"])
VALUES = strategies.integers(1, 3)


def build_edits_strategy(values):
    edit = strategies.builds(
        Edit, strategies.dictionaries(KEYS, values, min_size=1), strategies.integers(0, 1000)
    )
    return strategies.lists(edit, max_size=8, unique_by=lambda edit: edit.minute)


class MergedVisit:
    def __init__(self):
        columns = dict.fromkeys(["customer_id", "site_id", "work_order", "void_reason"])
        self.values = EditableValues(columns, VisitContent.model_validate(build_content({})))
        self.revision = 1
        self.last_writes = {}
        self.entries = []

    def merge_edit(self, edit, *, device_index, base_revision, is_base_reliable=True):
        stamp = WriteStamp(
            revision=self.revision + 1,
            user_id=UUID(int=device_index),
            device_id=UUID(int=device_index),
            edited_at=START_TIME + timedelta(minutes=edit.minute),
        )
        entries = self.values.merge_changes(
            RecordEdit(stamp, base_revision, is_base_reliable, self.last_writes),
            [ValueChange(kind="value", key=key, value=value) for key, value in edit.values.items()],
        )
        self.entries += entries
        self.revision += bool(entries)

    def get_answers(self):
        return {key: answer.value for key, answer in self.values.build_content().answers.items()}


def overwrite_in_order(value_maps):
    answers = {key: value for values in value_maps for key, value in values.items()}
    return {key: value for key, value in answers.items() if value is not None}


def overwrite_by_time(edits):
    return overwrite_in_order(edit.values for edit in sorted(edits, key=lambda edit: edit.minute))


@WITHOUT_DEADLINE
@given(build_edits_strategy(VALUES))
def test_concurrent_edits_converge_on_the_latest_in_any_arrival_order(edits):
    visit = MergedVisit()

    for index, edit in enumerate(edits):
        visit.merge_edit(edit, device_index=index, base_revision=1)

    assert visit.get_answers() == overwrite_by_time(edits)


@WITHOUT_DEADLINE
@given(build_edits_strategy(VALUES | strategies.none()))
def test_edit_of_the_current_revision_applies_whatever_its_time(edits):
    visit = MergedVisit()

    for index, edit in enumerate(edits):
        visit.merge_edit(edit, device_index=index, base_revision=visit.revision)

    assert visit.get_answers() == overwrite_in_order(edit.values for edit in edits)
    assert not any(entry.conflicting_user_id for entry in visit.entries)


@WITHOUT_DEADLINE
@given(build_edits_strategy(VALUES | strategies.none()))
def test_edits_of_one_device_apply_in_queue_order_whatever_their_time(edits):
    visit = MergedVisit()

    for edit in edits:
        visit.merge_edit(edit, device_index=0, base_revision=1)

    assert visit.get_answers() == overwrite_in_order(edit.values for edit in edits)


@WITHOUT_DEADLINE
@given(build_edits_strategy(VALUES), strategies.data())
def test_edits_resent_after_a_restore_converge_whatever_their_base(edits, data):
    visit = MergedVisit()

    for index, edit in enumerate(edits):
        base_revision = data.draw(strategies.integers(1, 10))
        visit.merge_edit(
            edit, device_index=index, base_revision=base_revision, is_base_reliable=False
        )

    assert visit.get_answers() == overwrite_by_time(edits)


@WITHOUT_DEADLINE
@given(build_edits_strategy(VALUES | strategies.none()), strategies.data())
def test_history_holds_every_value_and_reproduces_the_answers(edits, data):
    visit = MergedVisit()

    for edit in edits:
        visit.merge_edit(
            edit,
            device_index=data.draw(strategies.integers(0, 2)),
            base_revision=data.draw(strategies.integers(1, visit.revision)),
        )

    written = {item for edit in edits for item in edit.values.items() if item[1] is not None}
    assert written <= {(entry.after.key, entry.after.value) for entry in visit.entries}
    assert visit.get_answers() == overwrite_in_order(
        {entry.after.key: entry.after.value} for entry in visit.entries if entry.is_applied
    )
