import pytest

from tests.support.clients import read_error, read_json
from tests.support.concurrency import run_concurrently


@pytest.fixture
def join_code(admin):
    return admin.pull_page()["company"]["joinCode"]


@pytest.fixture
def requester(sign_up, join_code):
    client = sign_up("Ana Peña", language="es")
    client.membership_id = read_json(request_to_join(client, join_code))["memberships"][0]["id"]
    return client


def request_to_join(client, join_code):
    return client.post("/memberships", json={"joinCode": join_code})


def approve_request(admin, requester, role="field"):
    payload = {"membershipId": requester.membership_id, "role": role, "hasFieldRole": False}
    return admin.push_operation("member.approve", payload)


def test_request_gives_no_access(requester, company_id):
    membership = requester.get_membership(company_id)

    assert (membership["status"], membership["permissions"]) == ("requested", [])
    assert requester.get(f"/companies/{company_id}/changes").status_code == 404


def test_code_is_accepted_in_any_case_and_spacing(sign_up, join_code):
    typed_code = f" {join_code[:4].lower()} - {join_code[4:]}\n"

    assert request_to_join(sign_up(), typed_code).status_code == 200


def test_duplicate_requests_leave_one_request_and_one_mail(admin, sign_up, join_code, mailbox):
    client = sign_up("Ana Peña")

    responses = run_concurrently(*[lambda: request_to_join(client, join_code)] * 3)

    assert [response.status_code for response in responses] == [200] * 3
    assert len(admin.pull_page()["members"]) == 2
    (message,) = mailbox.receive_messages(admin.email)
    assert message["Subject"] == "Ana Peña asked to join Peña Flooring"


def test_member_cannot_ask_again(viewer, join_code):
    assert read_error(request_to_join(viewer, join_code)) == (409, "alreadyMember")


def test_approval_grants_the_role_and_tells_the_person(admin, requester, company_id, mailbox):
    approve_request(admin, requester, role="manager")

    membership = requester.get_membership(company_id)
    assert (membership["status"], membership["role"]) == ("active", "manager")
    (message,) = mailbox.receive_messages(requester.email)
    assert message["Subject"] == "Ya es parte de Peña Flooring"


def test_second_approval_changes_nothing(admin, requester, company_id, mailbox):
    approve_request(admin, requester, role="field")

    result = approve_request(admin, requester, role="viewer")

    assert result["outcome"] == "applied"
    assert requester.get_membership(company_id)["role"] == "field"
    assert len(mailbox.receive_messages(requester.email)) == 1


def test_denial_tells_the_person(admin, requester, company_id, mailbox):
    admin.apply_operation("member.remove", {"membershipId": requester.membership_id})

    assert requester.get_membership(company_id)["status"] == "removed"
    (message,) = mailbox.receive_messages(requester.email)
    assert message["Subject"] == "Su solicitud para unirse a Peña Flooring no fue aprobada"


def test_canceled_request_cannot_be_approved(admin, requester):
    requester.delete(f"/memberships/{requester.membership_id}")

    assert approve_request(admin, requester)["error"]["code"] == "notFound"


def test_requester_cannot_admit_themselves(requester, company_id):
    requester.company_id = company_id

    assert approve_request(requester, requester)["error"]["code"] == "notFound"
    assert requester.post(f"/memberships/{requester.membership_id}/accept").status_code == 404


def test_admin_of_another_company_cannot_approve(other_admin, requester):
    assert approve_request(other_admin, requester)["error"]["code"] == "notFound"


def test_former_member_asks_again_without_the_former_role(manager, join_code):
    manager.delete(f"/memberships/{manager.membership_id}")

    (membership,) = read_json(request_to_join(manager, join_code))["memberships"]

    assert (membership["status"], membership["role"]) == ("requested", "field")
