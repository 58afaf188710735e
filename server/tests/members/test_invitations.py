from uuid import uuid4

import pytest

from tests.support.clients import PASSWORD, read_error, read_json
from tests.support.mailbox import get_text

EMAIL = "ana@example.com"


def invite_member(admin, email=EMAIL, role="manager"):
    membership_id = uuid4()
    payload = {"membershipId": membership_id, "email": email, "role": role}
    admin.apply_operation("member.invite", payload)
    return membership_id


def verify_email(client, mailbox):
    client.post("/me/request-verification")
    body = {"code": mailbox.receive_code(client.email)}
    read_json(client.post("/me/confirm-verification", json=body))
    return client


def accept_invitation(client, membership_id):
    return client.post(f"/memberships/{membership_id}/accept")


def list_invited_roles(admin):
    members = admin.pull_page()["members"]
    return [member["role"] for member in members if member["status"] == "invited"]


@pytest.fixture
def invitee(sign_up, mailbox):
    return verify_email(sign_up(email=EMAIL, language="es"), mailbox)


def test_invitation_mail_names_the_company_inviter_and_role(admin, mailbox):
    invite_member(admin, email=" Ana@Example.com ")

    (message,) = mailbox.receive_messages(EMAIL)
    assert message["Subject"] == "Ada Reyes invited you to Peña Flooring"
    assert message["Reply-To"] == admin.email
    assert "Role: Manager" in get_text(message)


def test_invitation_mail_is_in_an_existing_users_language(admin, invitee, mailbox):
    invite_member(admin)

    assert mailbox.receive_messages(EMAIL)[-1]["Subject"] == "Ada Reyes le invitó a Peña Flooring"


def test_invitation_waits_for_someone_who_signs_up_later(admin, sign_up, company_id, mailbox):
    invite_member(admin)

    membership = verify_email(sign_up(email=EMAIL), mailbox).get_membership(company_id)

    assert (membership["status"], membership["permissions"]) == ("invited", [])


def test_unverified_address_sees_only_the_count_of_its_invitations(admin, sign_up):
    invite_member(admin)

    account = sign_up(email=EMAIL).get_account()

    assert (account["memberships"], account["hiddenInvitationCount"]) == ([], 1)


def test_unverified_address_cannot_accept(admin, sign_up):
    response = accept_invitation(sign_up(email=EMAIL), invite_member(admin))

    assert read_error(response) == (404, "notFound")


def test_unverified_address_cannot_decline(admin, sign_up):
    response = sign_up(email=EMAIL).delete(f"/memberships/{invite_member(admin)}")

    assert read_error(response) == (404, "notFound")


def test_invitation_outlasts_the_deletion_of_an_unverified_account(admin, sign_up):
    invite_member(admin, role="manager")

    response = sign_up(email=EMAIL).post("/me/delete", json={"password": PASSWORD})

    assert response.status_code == 204
    assert list_invited_roles(admin) == ["manager"]


def test_verified_invitee_gets_the_invited_role(admin, invitee):
    response = accept_invitation(invitee, invite_member(admin, role="manager"))

    (membership,) = read_json(response)["memberships"]
    assert (membership["status"], membership["role"]) == ("active", "manager")


def test_another_user_can_neither_accept_nor_decline(admin, sign_up, mailbox):
    membership_id = invite_member(admin)
    other_user = verify_email(sign_up(), mailbox)

    assert accept_invitation(other_user, membership_id).status_code == 404
    assert other_user.delete(f"/memberships/{membership_id}").status_code == 404


def test_declined_invitation_disappears(admin, invitee):
    response = invitee.delete(f"/memberships/{invite_member(admin)}")

    assert read_json(response)["memberships"] == []
    assert list_invited_roles(admin) == []


def test_revoked_invitation_cannot_be_accepted(admin, invitee):
    membership_id = invite_member(admin)

    admin.apply_operation("member.remove", {"membershipId": membership_id})

    assert read_error(accept_invitation(invitee, membership_id)) == (404, "notFound")


def test_revoked_invitation_reaches_the_admins_phone_as_removed(admin):
    membership_id = invite_member(admin)
    cursor = admin.pull_page()["cursor"]

    admin.apply_operation("member.remove", {"membershipId": membership_id})

    (member,) = admin.pull_page(cursor)["members"]
    assert (member["displayName"], member["userId"], member["status"]) == (EMAIL, None, "removed")


def test_inviting_again_resends_and_updates_the_one_invitation(admin, mailbox):
    invite_member(admin, role="manager")

    invite_member(admin, role="viewer")

    assert list_invited_roles(admin) == ["viewer"]
    assert len(mailbox.receive_messages(EMAIL)) == 2


def test_active_member_cannot_be_invited(admin, viewer):
    payload = {"membershipId": uuid4(), "email": viewer.email, "role": "admin"}

    assert admin.push_operation("member.invite", payload)["error"]["code"] == "alreadyMember"


def test_manager_cannot_invite(manager):
    payload = {"membershipId": uuid4(), "email": EMAIL, "role": "field"}

    assert manager.push_operation("member.invite", payload)["error"]["code"] == "forbidden"


def test_invitation_with_another_companys_id_leaves_that_membership_alone(admin, other_admin):
    payload = {"membershipId": other_admin.membership_id, "email": EMAIL, "role": "field"}

    admin.apply_operation("member.invite", payload)

    assert other_admin.get_membership(other_admin.company_id)["role"] == "admin"
    assert list_invited_roles(admin) == ["field"]


def test_former_member_gets_the_same_membership_back(admin, field_user, company_id, mailbox):
    admin.apply_operation("member.remove", {"membershipId": field_user.membership_id})
    invite_member(admin, email=field_user.email, role="viewer")
    invitation_id = verify_email(field_user, mailbox).get_membership(company_id)["id"]

    response = accept_invitation(field_user, invitation_id)

    (membership,) = read_json(response)["memberships"]
    assert membership["id"] == str(field_user.membership_id)
    assert (membership["status"], membership["role"]) == ("active", "viewer")
    assert list_invited_roles(admin) == []


def test_approving_a_request_ends_the_same_persons_invitation(admin, invitee, company_id):
    invitee.post("/memberships", json={"joinCode": admin.pull_page()["company"]["joinCode"]})
    request_id = invitee.get_membership(company_id)["id"]
    invite_member(admin, role="admin")

    payload = {"membershipId": request_id, "role": "field", "hasFieldRole": False}
    admin.apply_operation("member.approve", payload)

    assert invitee.get_membership(company_id)["role"] == "field"
    assert list_invited_roles(admin) == []
