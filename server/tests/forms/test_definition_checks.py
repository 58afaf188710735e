import json
from dataclasses import astuple
from pathlib import Path

import pytest

from ronda.forms.definition import MAX_FIELD_COUNT, FormDefinition
from ronda.forms.definition_checks import find_definition_errors
from ronda.forms.template_catalog import load_template

CASES_PATH = Path(__file__).parents[3] / "src/forms/testing/definitionCases.json"
CASES = json.loads(CASES_PATH.read_text(encoding="utf-8"))
ERROR_KEYS = ("code", "stepId", "fieldId", "property")


def add_labels(element):
    return {"labelEn": element["id"], "labelEs": ""} | element


def build_definition(steps, form_overrides):
    steps = [add_labels(step) | {"fields": list(map(add_labels, step["fields"]))} for step in steps]
    form = load_template("customerVisit").model_dump()
    return FormDefinition.model_validate(form | form_overrides | {"steps": steps})


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_shared_case(case):
    errors = find_definition_errors(build_definition(case["steps"], case.get("form", {})))

    assert [astuple(error) for error in errors] == [
        tuple(map(error.get, ERROR_KEYS)) for error in case["expectedErrors"]
    ]


def test_limits_the_questions_of_all_steps_together():
    fields = [{"id": f"field{index}", "type": "text"} for index in range(MAX_FIELD_COUNT + 1)]
    steps = [{"id": "first", "fields": fields[:1]}, {"id": "second", "fields": fields[1:]}]

    errors = find_definition_errors(build_definition(steps, {}))

    assert [error.code for error in errors] == ["tooManyFields"]
