from functools import partial

from tests.support.concurrency import run_concurrently
from tests.support.definitions import DEFINITION
from tests.support.records import build_publish_payload, publish_form, read_failure
from tests.support.replica import create_replica, pull_records


def test_new_version_becomes_current_and_the_old_one_stays(admin, field_user, form):
    definition = DEFINITION | {"titleEs": "Recorrido"}

    second_version = publish_form(admin, formId=form.id, baseVersion=1, definition=definition)

    records = create_replica(field_user).records
    versions = records["formVersions"].values()
    assert records["forms"][form.id]["currentVersionId"] == str(second_version.version_id)
    assert [(row["version"], row["definition"]["titleEs"]) for row in versions] == [
        (1, "Revisión de obra"),
        (2, "Recorrido"),
    ]


def test_one_of_two_simultaneous_publishes_conflicts(admin, form):
    payloads = [build_publish_payload(formId=form.id, baseVersion=1) for _ in range(2)]

    results = run_concurrently(
        *[partial(admin.push_operation, "form.publish", payload) for payload in payloads]
    )

    assert set(map(read_failure, results)) == {("applied", None), ("refused", "versionConflict")}


def test_published_version_cannot_be_overwritten(admin, form):
    payload = build_publish_payload(formId=form.id, formVersionId=form.version_id, baseVersion=1)

    result = admin.push_operation("form.publish", payload)

    assert read_failure(result) == ("refused", "versionConflict")


def test_definition_without_steps_is_refused(admin):
    payload = build_publish_payload(definition=DEFINITION | {"steps": []})

    assert read_failure(admin.push_operation("form.publish", payload)) == ("refused", "invalidForm")


def test_equal_ids_in_another_company_name_another_form(field_user, other_admin, form):
    definition = DEFINITION | {"titleEn": "Other"}

    publish_form(other_admin, formId=form.id, formVersionId=form.version_id, definition=definition)

    [version] = pull_records(field_user, "formVersions").values()
    assert version["definition"]["titleEn"] == "Site check"


def test_archiving_reaches_the_crew(admin, field_user, form):
    replica = create_replica(field_user)

    admin.apply_operation("form.archive", {"formId": form.id, "isArchived": True})

    assert [row["isArchived"] for row in replica.pull_page()["forms"]] == [True]


def test_manager_cannot_publish(manager):
    result = manager.push_operation("form.publish", build_publish_payload())

    assert read_failure(result) == ("refused", "forbidden")


def test_manager_cannot_archive(manager, form):
    result = manager.push_operation("form.archive", {"formId": form.id, "isArchived": True})

    assert read_failure(result) == ("refused", "forbidden")
