"""Each limit on an operation in docs/limits.md: the figure is accepted, and one more is refused."""

import pytest

from tests.support.definitions import build_definition, build_field, build_step
from tests.support.media import describe_photo
from tests.support.payloads import build_payloads
from tests.support.records import (
    build_attachment,
    build_change,
    build_content,
    build_edit_payload,
    build_instance,
    build_visit_payload,
    publish_form,
    read_failure,
    submit_visit,
)
from tests.support.scenario import PHOTO

LIMIT_EXCEEDED = ("refused", "limitExceeded")


def build_photos(count):
    return [describe_photo(PHOTO) for _ in range(count)]


def build_instances(count):
    return [build_instance(number) for number in range(1, count + 1)]


def build_text_fields(count):
    return [build_field(f"field{index}", "text") for index in range(count)]


def build_visit_values(*arguments, **collections):
    return {"content": build_content(*arguments, **collections)}


def build_markup_values(shape_count, point_count):
    shape = {"kind": "pen", "color": "red", "points": [{"x": 0, "y": 1}] * point_count}
    return build_visit_values(photos=[describe_photo(PHOTO, markup=[shape] * shape_count)])


def build_form_values(*fields):
    return {"definition": build_definition(build_step("step", *fields))}


def build_step_values(count):
    steps = (build_step(f"step_{field['id']}", field) for field in build_text_fields(count))
    return {"definition": build_definition(*steps)}


def build_option_values(count):
    options = [{"id": f"option{index}", "en": str(index), "es": ""} for index in range(count)]
    return build_form_values(build_field("trade", "choice", options=options))


def build_operand_values(count):
    calculation = {"operator": "sum", "operands": ["hours"] * count}
    total = build_field("total", "calculated", calculation=calculation)
    return build_form_values(build_field("hours", "number"), total)


# The operation type, the limit, and a function that returns payload values of a given size.
LIMITS = {
    "name": ("customer.create", 200, lambda count: {"name": "ñ" * count}),
    "short text": ("visit.submit", 500, lambda count: {"workOrder": "ñ" * count}),
    "long text": (
        "visit.submit",
        10_000,
        lambda count: build_visit_values({"remarks": "👷" * count}),
    ),
    "answers": (
        "visit.submit",
        20_000,
        lambda count: build_visit_values({f"field{index}": "pass" for index in range(count)}),
    ),
    "instances": (
        "visit.submit",
        1000,
        lambda count: build_visit_values(instances=build_instances(count)),
    ),
    "photos": ("visit.submit", 1000, lambda count: build_visit_values(photos=build_photos(count))),
    "attachments": (
        "visit.submit",
        10,
        lambda count: build_visit_values(attachments=[build_attachment() for _ in range(count)]),
    ),
    "markup shapes": ("visit.submit", 100, lambda count: build_markup_values(count, 2)),
    "markup points": ("visit.submit", 500, lambda count: build_markup_values(1, count)),
    "changes": (
        "visit.edit",
        20_000,
        lambda count: {"changes": [build_change("note", "ladders", None)] * count},
    ),
    "note photos": ("followUp.addNote", 30, lambda count: {"photos": build_photos(count)}),
    "steps": ("form.publish", 100, build_step_values),
    "fields": ("form.publish", 1000, lambda count: build_form_values(*build_text_fields(count))),
    "options": ("form.publish", 200, build_option_values),
    "operands": ("form.publish", 20, build_operand_values),
    "follow-up addresses": (
        "company.edit",
        50,
        lambda count: {"changes": {"followUpEmails": ["safety@example.com"] * count}},
    ),
}


@pytest.mark.parametrize(("operation_type", "limit", "build_values"), LIMITS.values(), ids=LIMITS)
def test_limit_is_accepted_and_one_more_is_refused(
    scenario, client, operation_type, limit, build_values
):
    payload = build_payloads(scenario.company)[operation_type]

    results = [
        client.push_operation(operation_type, payload | build_values(count))
        for count in (limit + 1, limit)
    ]

    assert list(map(read_failure, results)) == [LIMIT_EXCEEDED, ("applied", None)]


def test_visit_of_8_mb_of_markup_is_accepted(scenario, client):
    shape = {"kind": "pen", "color": "red", "points": [{"x": 0.123, "y": 0.456}] * 500}
    photos = [describe_photo(PHOTO, markup=[shape] * 10) for _ in range(75)]
    payload = build_visit_payload(scenario.company.form, **build_visit_values(photos=photos))

    assert read_failure(client.push_operation("visit.submit", payload)) == ("applied", None)


@pytest.fixture
def largest_form(client):
    step = build_step("items", *build_text_fields(1000), is_repeating=True)
    return publish_form(client, definition=build_definition(step))


def test_visit_of_a_million_questions_is_refused(client, largest_form):
    payload = build_visit_payload(
        largest_form, **build_visit_values(instances=build_instances(1000))
    )

    assert read_failure(client.push_operation("visit.submit", payload)) == LIMIT_EXCEEDED


def test_edit_cannot_take_a_visit_past_100000_questions(client, largest_form):
    *instances, extra_instance = build_instances(101)
    visit_id = submit_visit(client, largest_form, **build_visit_values(instances=instances))
    changes = [build_change("instance", extra_instance["id"], extra_instance)]

    result = client.push_operation("visit.edit", build_edit_payload(changes, visitId=visit_id))

    assert read_failure(result) == LIMIT_EXCEEDED
