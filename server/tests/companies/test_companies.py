import re
from uuid import uuid4

import pytest

from tests.support.clients import read_error, read_json
from tests.support.concurrency import run_concurrently


def build_company_request(**overrides):
    body = {"name": "Pisos Peña", "defaultLanguage": "es", "timeZone": "America/Denver"}
    return {"id": str(uuid4()), **body, **overrides}


def test_creator_becomes_the_admin(sign_up):
    response = sign_up().post("/companies", json=build_company_request())

    (membership,) = read_json(response)["memberships"]
    assert membership["companyName"] == "Pisos Peña"
    assert (membership["role"], membership["status"]) == ("admin", "active")


def test_repeated_request_creates_one_company(sign_up):
    client = sign_up()
    body = build_company_request()

    responses = run_concurrently(*[lambda: client.post("/companies", json=body)] * 2)

    assert [len(read_json(response)["memberships"]) for response in responses] == [1, 1]


def test_id_of_another_company_is_refused(sign_up, company_id):
    response = sign_up().post("/companies", json=build_company_request(id=str(company_id)))

    assert read_error(response) == (409, "invalidRequest")


@pytest.mark.parametrize("overrides", [{"name": "  "}, {"timeZone": "Mars/Olympus"}])
def test_invalid_company_is_refused(sign_up, overrides):
    response = sign_up().post("/companies", json=build_company_request(**overrides))

    assert read_error(response) == (422, "invalidRequest")


def test_join_code_has_eight_characters_without_look_alikes(admin):
    assert re.fullmatch(r"[^0O1IL2Z5S8B]{8}", admin.pull_page()["company"]["joinCode"])


def test_only_the_new_join_code_works_after_a_replacement(admin, company_id, sign_up):
    page = admin.pull_page()

    new_code = read_json(admin.post(f"/companies/{company_id}/join-code"))["joinCode"]

    statuses = [
        sign_up().post("/memberships", json={"joinCode": join_code}).status_code
        for join_code in (page["company"]["joinCode"], new_code)
    ]
    assert statuses == [404, 200]
    assert admin.pull_page(page["cursor"])["company"]["joinCode"] == new_code


def test_only_an_admin_replaces_the_join_code(anonymous, other_admin, manager, company_id):
    path = f"/companies/{company_id}/join-code"

    assert read_error(anonymous.post(path)) == (401, "unauthenticated")
    assert read_error(other_admin.post(path)) == (404, "notFound")
    assert read_error(manager.post(path)) == (403, "forbidden")


def test_edit_changes_only_the_given_settings(admin):
    page = admin.pull_page()

    admin.apply_operation("company.edit", {"changes": {"phone": "555-0100"}})

    assert admin.pull_page(page["cursor"])["company"] == {**page["company"], "phone": "555-0100"}


def test_follow_up_addresses_are_normalized_and_deduplicated(admin):
    addresses = [" Office@Example.com", "office@example.com", "owner@example.com"]

    admin.apply_operation("company.edit", {"changes": {"followUpEmails": addresses}})

    company = admin.pull_page()["company"]
    assert company["followUpEmails"] == ["office@example.com", "owner@example.com"]


def test_manager_cannot_edit_the_company(manager):
    result = manager.push_operation("company.edit", {"changes": {"name": "Mine"}})

    assert result["error"]["code"] == "forbidden"


def test_setting_lets_crew_view_all_visits(admin, field_user, company_id):
    assert "viewAllVisits" not in field_user.get_membership(company_id)["permissions"]

    admin.apply_operation("company.edit", {"changes": {"crewSeesAllVisits": True}})

    assert "viewAllVisits" in field_user.get_membership(company_id)["permissions"]
