"""Schemathesis sends valid and invalid requests, generated from openapi.json, to every route."""

import os
from pathlib import Path

import schemathesis
from hypothesis import HealthCheck, Phase, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

EXAMPLE_COUNT = int(os.environ.get("RONDA_TEST_EXAMPLE_COUNT", "10"))

schema = schemathesis.openapi.from_path(
    Path(__file__).parents[1] / "openapi.json",
    config=schemathesis.Config.from_dict(
        {
            "seed": 1,
            "generation": {"with-security-parameters": False},
            "phases": {"coverage": {"enabled": False}},
        }
    ),
)


# An event stream never ends, and its only input is the company's id.
@schema.exclude(operation_id="stream_events").parametrize()
@settings(
    max_examples=EXAMPLE_COUNT,
    database=None,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
def test_route_answers_within_its_schema_and_without_a_server_error(case, scenario):
    company = scenario.company
    # Under a random id, every request would stop at the access check.
    for name in {"company_id", "companyId"}.intersection(case.path_parameters or ()):
        case.path_parameters[name] = str(company.id)

    case.call_and_validate(
        base_url=str(company.admin.base_url),
        headers={"Authorization": f"Bearer {company.admin.token}"},
        checks=[not_a_server_error, response_schema_conformance],
    )
