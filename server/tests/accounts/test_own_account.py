from uuid import uuid4

from tests.support.clients import PASSWORD, read_error, read_json
from tests.support.records import set_role


def change_password(client, current_password):
    body = {"currentPassword": current_password, "newPassword": "a brand new password"}
    return client.post("/me/password", json=body)


def delete_account(client, password=PASSWORD):
    return client.post("/me/delete", json={"password": password})


def test_language_change_keeps_the_name(sign_up):
    response = sign_up("Ana Peña").patch("/me", json={"language": "es"})

    user = read_json(response)["user"]
    assert (user["displayName"], user["language"]) == ("Ana Peña", "es")


def test_new_name_reaches_every_company_of_the_user(admin, other_admin, field_user):
    field_user.join_company(other_admin.company_id, role="field")
    cursors = {client: client.pull_page()["cursor"] for client in (admin, other_admin)}

    field_user.patch("/me", json={"displayName": "Félix Mora Díaz"})

    for client, cursor in cursors.items():
        members = client.pull_page(cursor)["members"]
        assert [member["displayName"] for member in members] == ["Félix Mora Díaz"]


def test_changed_password_signs_in(anonymous, sign_up):
    client = sign_up()

    change_password(client, PASSWORD)

    body = {"email": client.email, "password": "a brand new password"}
    assert anonymous.post("/auth/sign-in", json=body).status_code == 200


def test_password_change_ends_only_other_sessions(sign_up, sign_in):
    phone = sign_up()
    tablet = sign_in(phone)

    change_password(phone, PASSWORD)

    assert phone.get("/me").status_code == 200
    assert tablet.get("/me").status_code == 401


def test_password_change_needs_the_current_password(sign_up):
    assert read_error(change_password(sign_up(), "a guess")) == (403, "invalidCredentials")


def test_deletion_needs_the_password(sign_up):
    assert read_error(delete_account(sign_up(), "a guess")) == (403, "invalidCredentials")


def test_deleted_account_has_no_session_and_cannot_sign_in(anonymous, field_user):
    delete_account(field_user)

    body = {"email": field_user.email, "password": PASSWORD}
    assert field_user.get("/me").status_code == 401
    assert anonymous.post("/auth/sign-in", json=body).status_code == 401


def test_deleted_address_can_sign_up_as_a_new_person(sign_up, field_user):
    delete_account(field_user)

    new_client = sign_up(email=field_user.email)

    assert new_client.user_id != field_user.user_id
    assert new_client.get_account()["memberships"] == []


def test_company_keeps_a_deleted_members_name_but_not_the_address(admin, field_user):
    cursor = admin.pull_page()["cursor"]

    delete_account(field_user)

    (member,) = admin.pull_page(cursor)["members"]
    assert (member["displayName"], member["status"]) == ("Félix Mora", "removed")
    assert member["email"] is None


def test_last_admin_of_a_company_with_members_cannot_delete_the_account(admin, viewer, other_admin):
    admin.join_company(other_admin.company_id, role="viewer")

    response = delete_account(admin)

    assert read_error(response) == (409, "lastAdmin")
    assert [item["status"] for item in admin.get_account()["memberships"]] == ["active", "active"]


def test_admin_can_delete_the_account_after_naming_another(admin, viewer):
    set_role(admin, viewer, "admin")

    assert delete_account(admin).status_code == 204


def test_deleting_the_only_member_closes_the_company(admin, sign_up):
    invitee = sign_up()
    payload = {"membershipId": uuid4(), "email": invitee.email, "role": "viewer"}
    admin.apply_operation("member.invite", payload)
    join_code = admin.pull_page()["company"]["joinCode"]

    delete_account(admin)

    assert invitee.get_account()["memberships"] == []
    response = invitee.post("/memberships", json={"joinCode": join_code})
    assert read_error(response) == (404, "invalidJoinCode")
