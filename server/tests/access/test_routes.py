"""Every route against every kind of caller."""

import hashlib
import json
from pathlib import Path
from uuid import uuid4

import pytest
from pydantic_core import to_jsonable_python

from ronda.app import create_app
from ronda.clock import get_current_time
from ronda.jobs.execution import run_due_jobs
from tests.access.matrix import (
    ADMIN,
    ALLOWED,
    AUTHOR,
    EVERYONE,
    FOLLOW_UP_READERS,
    MEMBERS,
    OFFICE,
    OUTSIDERS,
    USERS,
    VISIT_READERS,
    build_outcomes,
    collect_outcomes,
)
from tests.support.clients import PASSWORD, read_error, read_json
from tests.support.jobs import REPORT_OPTIONS, request_export
from tests.support.scenario import PHOTO

STATUSES = {"unauthenticated": 401, "forbidden": 403, "notFound": 404}

OUTCOMES = {
    "check_health": build_outcomes(EVERYONE),
    "check_readiness": build_outcomes(EVERYONE),
    "sign_up": build_outcomes(EVERYONE),
    "sign_in": build_outcomes(EVERYONE),
    "request_reset": build_outcomes(EVERYONE),
    # No session, not even the account's own, takes the place of the mailed code.
    "confirm_reset": dict.fromkeys(EVERYONE, "invalidCode"),
    "confirm_email_verification": build_outcomes(()) | dict.fromkeys(USERS, "invalidCode"),
    "request_email_verification": build_outcomes(USERS),
    "sign_out": build_outcomes(USERS),
    "get_account": build_outcomes(USERS),
    "update_profile": build_outcomes(USERS),
    "change_password": build_outcomes(USERS),
    "delete_account": build_outcomes(USERS, admin="lastAdmin", other_admin="lastAdmin"),
    "get_prices": build_outcomes(USERS),
    "get_entitlement": build_outcomes(USERS),
    "start_trial": build_outcomes(USERS),
    "place_order": build_outcomes(USERS),
    "list_templates": build_outcomes(USERS),
    "create_company": build_outcomes(USERS),
    "push_operations": build_outcomes(USERS),
    "request_to_join": build_outcomes(OUTSIDERS, member_error="alreadyMember"),
    "accept_invitation": build_outcomes({"invited"}, member_error="notFound"),
    "end_membership": build_outcomes({"invited"}, member_error="notFound"),
    "pull_changes": build_outcomes(MEMBERS),
    "stream_events": build_outcomes(MEMBERS),
    "replace_join_code": build_outcomes(ADMIN),
    "preview_checklist_text": build_outcomes(ADMIN),
    "preview_checklist_file": build_outcomes(ADMIN),
    "import_customers": build_outcomes(ADMIN),
    "upload_media": build_outcomes(AUTHOR) | dict.fromkeys(USERS - AUTHOR, "missingDependency"),
    "download_media": build_outcomes(VISIT_READERS, member_error="notFound"),
    "download_thumbnail": build_outcomes(VISIT_READERS, member_error="notFound"),
    "request_visit_report": build_outcomes(VISIT_READERS, member_error="notFound"),
    "request_follow_up_report": build_outcomes(FOLLOW_UP_READERS, field="notFound"),
    "request_export": build_outcomes(OFFICE),
    # The job is the manager's.
    "get_job": build_outcomes({"manager"}, member_error="notFound"),
    "cancel_job": build_outcomes({"manager"}, member_error="notFound"),
    "download_job_file": build_outcomes({"manager"}, member_error="notFound"),
}


def list_routes(schema):
    """Return the method and the path template of each route, by operation id."""
    return {
        operation["operationId"]: (method, path)
        for path, operations in schema["paths"].items()
        for method, operation in operations.items()
    }


ROUTES = list_routes(json.loads((Path(__file__).parents[2] / "openapi.json").read_bytes()))


def build_json_bodies(company):
    new_user = {"email": "new@example.com", "displayName": "Noor", "language": "en"}
    return {
        "sign_up": {**new_user, "password": PASSWORD},
        "sign_in": {"email": company.admin.email, "password": PASSWORD},
        "request_reset": {"email": company.admin.email},
        "confirm_reset": {"email": company.admin.email, "code": "000000", "password": PASSWORD},
        "confirm_email_verification": {"code": "000000"},
        "update_profile": {"displayName": "Noor"},
        "change_password": {"currentPassword": PASSWORD, "newPassword": "another password"},
        "delete_account": {"password": PASSWORD},
        "place_order": {"plan": "monthly"},
        "create_company": {
            "id": uuid4(),
            "name": "Oak",
            "defaultLanguage": "en",
            "timeZone": "UTC",
        },
        "push_operations": {"deviceId": uuid4(), "sentAt": get_current_time(), "operations": []},
        "request_to_join": {"joinCode": company.join_code},
        "preview_checklist_text": {"text": "Horn", "options": {}},
        "request_visit_report": {"visitId": company.visit_id, **REPORT_OPTIONS},
        "request_follow_up_report": {"followUpIds": [company.follow_up_id], **REPORT_OPTIONS},
        "request_export": {"filter": {}, "language": "en", "destination": "download"},
    }


def build_request_options(operation_id, company):
    table = {"file": ("list.csv", b"Customer\nOak Homes\n")}
    photo = {
        "mediaId": str(company.unsent_photo["id"]),
        "sha256": hashlib.sha256(PHOTO).hexdigest(),
    }
    uploads = {
        "preview_checklist_file": {"files": table},
        "import_customers": {"files": table, "params": {"isDryRun": False}},
        "upload_media": {"files": {"file": PHOTO}, "data": photo},
    }
    body = to_jsonable_python(build_json_bodies(company).get(operation_id))
    return uploads.get(operation_id, {"json": body})


def build_path(template, scenario):
    company, job_id = scenario.company, None
    if "{jobId}" in template:
        job_id = read_json(request_export(scenario.callers["manager"]))["id"]
        run_due_jobs()
    return template.format(
        company_id=company.id,
        companyId=company.id,
        membership_id=company.invitee.membership_id,
        mediaId=company.media_ids["photo"],
        jobId=job_id,
    )


def collect_route_outcomes(scenario, method, path, **options):
    def get_outcome(client):
        # The body of an event stream never ends, so only a refusal's is read.
        with client.stream(method, path, **options) as response:
            if response.is_success:
                return ALLOWED
            response.read()
        status, code = read_error(response)
        assert status == STATUSES.get(code, status)
        return code

    return collect_outcomes(scenario, get_outcome)


def test_every_route_has_a_row():
    assert OUTCOMES.keys() == ROUTES.keys() == list_routes(create_app().openapi()).keys()


@pytest.mark.parametrize("operation_id", OUTCOMES)
def test_route_admits_only_its_callers(scenario, operation_id):
    method, template = ROUTES[operation_id]
    options = build_request_options(operation_id, scenario.company)

    outcomes = collect_route_outcomes(scenario, method, build_path(template, scenario), **options)

    assert outcomes == OUTCOMES[operation_id]


@pytest.mark.parametrize(
    ("kind", "suffix", "readers"),
    [
        ("attachment", "", VISIT_READERS),
        ("note_photo", "", FOLLOW_UP_READERS),
        ("note_photo", "/thumbnail", FOLLOW_UP_READERS),
        ("logo", "", MEMBERS),
    ],
)
def test_file_is_served_only_to_the_readers_of_its_record(scenario, kind, suffix, readers):
    path = f"/media/{scenario.company.media_ids[kind]}{suffix}"

    outcomes = collect_route_outcomes(scenario, "get", path)

    assert outcomes == build_outcomes(readers, member_error="notFound")
