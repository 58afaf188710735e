from uuid import uuid4

import pytest

from tests.support.clients import PASSWORD, read_json
from tests.support.replica import create_replica, pull_records

EMAIL = "luis@example.com"
USERS = "Name,Email,Role,Language\nLuis Peña, Luis@Example.com ,Field crew,Español\n"
VISITS = f"date,inspector,site,score\n2026-03-02,{EMAIL},Annex,4\n"


@pytest.fixture
def reset_password(anonymous, mailbox):
    def confirm_mailed_code():
        anonymous.post("/auth/request-reset", json={"email": EMAIL})
        body = {"email": EMAIL, "code": mailbox.receive_code(EMAIL), "password": PASSWORD}
        return read_json(anonymous.post("/auth/confirm-reset", json=body))["account"]

    return confirm_mailed_code


def verify_mailbox(user, mailbox):
    user.post("/me/request-verification")
    read_json(user.post("/me/confirm-verification", json={"code": mailbox.receive_code(EMAIL)}))


def approve_join_request(admin, user):
    join_code = admin.pull_page(None)["company"]["joinCode"]
    [request] = read_json(user.post("/memberships", json={"joinCode": join_code}))["memberships"]
    admin.apply_operation(
        "member.approve", {"membershipId": request["id"], "role": "field", "hasFieldRole": False}
    )
    user.company_id = admin.company_id


def list_author_ids(client):
    return [visit["userId"] for visit in pull_records(client, "visits").values()]


def test_an_imported_user_sets_a_password_and_owns_their_visits(admin, run_import, reset_password):
    run_import("users", USERS)
    run_import("visits", VISITS)

    account = reset_password()

    assert (account["user"]["displayName"], account["user"]["language"]) == ("Luis Peña", "es")
    assert [(each["role"], each["status"]) for each in account["memberships"]] == [
        ("field", "active")
    ]
    assert list_author_ids(admin) == [account["user"]["id"]]


def test_visits_may_be_imported_before_their_author(admin, run_import, reset_password):
    run_import("visits", VISITS)
    run_import("users", USERS)

    assert list_author_ids(admin) == [reset_password()["user"]["id"]]


def test_an_author_may_be_given_by_name(admin, run_import, reset_password):
    run_import("users", USERS)
    run_import("visits", VISITS.replace(EMAIL, "LUIS PEÑA"))

    assert list_author_ids(admin) == [reset_password()["user"]["id"]]


def test_visits_of_a_former_employee_keep_the_name(admin, run_import):
    run_import("visits", VISITS.replace(EMAIL, "Sam Ortiz"))

    members = {each["userId"]: each for each in pull_records(admin, "members").values()}
    author = members[list_author_ids(admin)[0]]
    assert (author["displayName"], author["status"], author["email"]) == (
        "Sam Ortiz",
        "removed",
        None,
    )


def test_an_import_sends_no_mail(run_import, mailbox):
    run_import("users", USERS)

    assert mailbox.receive_messages() == []


def test_a_second_run_does_not_restore_a_removed_member(admin, run_import):
    run_import("users", USERS)
    member = next(
        each for each in pull_records(admin, "members").values() if each["email"] == EMAIL
    )
    admin.apply_operation("member.remove", {"membershipId": member["id"]})
    records = create_replica(admin).records

    result = run_import("users", USERS)

    assert "Members: 0 added, 1 already present" in result.stdout
    assert create_replica(admin).records == records


def test_an_unverified_account_is_only_invited(sign_up, run_import):
    user = sign_up(email=EMAIL)

    run_import("users", USERS)

    account = user.get_account()
    assert (account["memberships"], account["hiddenInvitationCount"]) == ([], 1)


def test_an_approved_but_unverified_account_gets_no_visits(admin, sign_up, run_import):
    user = sign_up(email=EMAIL)
    user.join_company(admin.company_id, role="field")

    run_import("users", USERS)
    run_import("visits", VISITS)

    assert list_author_ids(user) == []


def test_proving_the_mailbox_delivers_the_visits(admin, sign_up, run_import, mailbox):
    user = sign_up(email=EMAIL)
    user.join_company(admin.company_id, role="field")
    run_import("visits", VISITS)
    replica = create_replica(user)

    verify_mailbox(user, mailbox)

    replica.pull_all_pages()
    assert len(replica.records["visits"]) == 1


def test_a_verified_author_who_joins_later_gets_the_visits(admin, sign_up, run_import, mailbox):
    run_import("visits", VISITS)
    user = sign_up(email=EMAIL)
    verify_mailbox(user, mailbox)

    approve_join_request(admin, user)

    assert len(list_author_ids(user)) == 1


def test_an_unverified_author_who_joins_later_gets_no_visits(admin, sign_up, run_import):
    run_import("visits", VISITS)
    user = sign_up(email=EMAIL)

    approve_join_request(admin, user)

    assert list_author_ids(user) == []


def test_an_author_who_accepts_an_invitation_gets_the_visits(admin, sign_up, run_import, mailbox):
    run_import("visits", VISITS)
    user = sign_up(email=EMAIL)
    verify_mailbox(user, mailbox)
    invitation_id = uuid4()
    admin.apply_operation(
        "member.invite", {"membershipId": invitation_id, "email": EMAIL, "role": "field"}
    )

    read_json(user.post(f"/memberships/{invitation_id}/accept"))

    assert list_author_ids(admin) == [str(user.user_id)]


def test_an_open_invitation_becomes_the_membership(admin, run_import):
    invitation = {"membershipId": uuid4(), "email": EMAIL, "role": "viewer"}
    admin.apply_operation("member.invite", invitation)

    run_import("users", USERS)

    members = pull_records(admin, "members").values()
    assert [each["status"] for each in members if each["email"] == EMAIL] == ["active"]


@pytest.mark.parametrize(
    ("row", "message"),
    [
        ("Ana,ana@,field,en", "row 3, column 'Email'"),
        ("Ana,ana@example.com,boss,en", "row 3, column 'Role'"),
        (",ana@example.com,field,en", "row 3, column 'Name'"),
    ],
)
def test_a_bad_row_stops_the_import(admin, run_import, row, message):
    result = run_import("users", USERS + row)

    assert message in result.stderr
    assert len(pull_records(admin, "members")) == 1


def test_an_unknown_company_is_refused(run_import):
    result = run_import("users", USERS, "--company", "Nobody Inc")

    assert result.exit_code == 2
    assert "No company matches" in result.stderr
