"""Runs the cases that the app's form rules also pass."""

import json
from pathlib import Path
from uuid import UUID

import pytest

from ronda.forms.answer_keys import build_answer_key
from ronda.forms.definition import FormDefinition
from ronda.forms.evaluation import evaluate_visit
from ronda.forms.formatting import format_answer, format_instance_title
from ronda.visits.content import VisitContent
from tests.support.media import describe_photo

CASES_PATH = Path(__file__).parents[3] / "src/forms/testing/ruleCases.json"
CASES = [
    pytest.param(form["steps"], case, id=f"{form['name']}: {case['name']}")
    for form in json.loads(CASES_PATH.read_text(encoding="utf-8"))
    for case in form["cases"]
]
LABELS = {"labelEn": "Label", "labelEs": ""}
ROOM_REPEAT = {"itemLabelEn": "Room", "itemLabelEs": "Cuarto"}


def parse_case_key(key):
    """Return the field id and instance id of a key whose instance is given by its number."""
    field_id, _, number = key.partition(":")
    return field_id, UUID(int=int(number)) if number else None


def build_case_key(answer):
    return f"{answer.field.id}:{answer.instance.number}" if answer.instance else answer.field.id


def build_photo(key):
    field_id, instance_id = parse_case_key(key)
    return describe_photo(b"jpeg", fieldId=field_id, instanceId=instance_id)


def evaluate_case(steps, case):
    definition = FormDefinition(
        title_en="Form",
        title_es="",
        icon="ruler",
        tone="blue",
        customer_requirement="none",
        allow_pass_remaining=True,
        steps=[
            {**LABELS, **step, "fields": [{**LABELS, **field} for field in step["fields"]]}
            for step in steps
        ],
    )
    content = VisitContent(
        answers={
            build_answer_key(*parse_case_key(key)): {"value": value}
            for key, value in case["answers"].items()
        },
        instances=[
            {"id": UUID(int=number), "stepId": step_id, "number": number}
            for step_id, numbers in case.get("instances", {}).items()
            for number in numbers
        ],
        last_instance_numbers={},
        photos=[build_photo(key) for key in case.get("photos", [])],
        attachments=[],
    )
    return evaluate_visit(definition, content)


@pytest.mark.parametrize(("steps", "case"), CASES)
def test_shared_case(steps, case):
    expected = case["expected"]

    evaluation = evaluate_case(steps, case)

    answers = {build_case_key(answer): answer for answer in evaluation.answers.values()}
    actual = {
        "visibleSteps": [step.step.id for step in evaluation.steps],
        "visible": list(answers),
        "values": {key: answers[key].value for key in expected.get("values", {})},
        "texts": {
            key: [format_answer(answers[key], language) for language in ("en", "es")]
            for key in expected.get("texts", {})
        },
        "errors": {key: answer.error for key, answer in answers.items() if answer.error},
        "bad": [build_case_key(answer) for answer in evaluation.bad_answers],
        "isComplete": evaluation.is_complete,
    }
    assert {name: actual[name] for name in expected} == expected


def test_instance_due_date_overrides_the_visit_due_date():
    due_date = {"type": "date", "semanticRole": "dueDate"}
    steps = [
        {"id": "walk", "fields": [{"id": "default", **due_date}]},
        {"id": "rooms", "repeat": ROOM_REPEAT, "fields": [{"id": "due", **due_date}]},
    ]
    answers = {"default": "2027-02-01", "due:1": "2027-01-15"}

    evaluation = evaluate_case(steps, {"answers": answers, "instances": {"rooms": [1, 2]}})

    assert evaluation.find_role_answer("dueDate", UUID(int=1)).value == "2027-01-15"
    assert evaluation.find_role_answer("dueDate", UUID(int=2)).value == "2027-02-01"


@pytest.mark.parametrize(
    ("is_office_only", "expected_title"), [(False, "Cuarto 2 · Cocina"), (True, "Cuarto 2")]
)
def test_instance_title_has_its_name_unless_office_only(is_office_only, expected_title):
    field = {"id": "name", "type": "text", "semanticRole": "instanceTitle"}
    steps = [
        {"id": "rooms", "repeat": ROOM_REPEAT, "fields": [{**field, "officeOnly": is_office_only}]}
    ]

    evaluation = evaluate_case(
        steps, {"answers": {"name:2": "Cocina"}, "instances": {"rooms": [2]}}
    )

    assert format_instance_title(evaluation.steps[0].sections[0], "es") == expected_title
