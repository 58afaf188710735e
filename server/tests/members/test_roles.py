import pytest

from ronda.database import open_transaction
from ronda.members.models import Membership
from ronda.members.service import list_admins
from tests.support.clients import PASSWORD, read_error
from tests.support.concurrency import run_concurrently


def set_role(admin, member, role, has_field_role=False):
    payload = {"membershipId": member.membership_id, "role": role, "hasFieldRole": has_field_role}
    return admin.push_operation("member.setRole", payload)


def remove_member(admin, member):
    return admin.push_operation("member.remove", {"membershipId": member.membership_id})


def leave_company(member):
    return member.delete(f"/memberships/{member.membership_id}")


def get_permissions(member):
    return set(member.get_membership(member.company_id)["permissions"])


def get_field_access_end(member):
    with open_transaction() as session:
        return session.get_one(Membership, member.membership_id).field_access_ended_at


def test_viewer_only_reads(viewer):
    assert get_permissions(viewer) == {"viewDashboard", "viewAllVisits"}


def test_field_user_has_no_office_permission(field_user):
    assert get_permissions(field_user) == {"logVisits", "viewFollowUps", "editCustomers"}


def test_only_an_admin_manages_forms_members_and_the_company(admin, manager):
    admin_only_permissions = get_permissions(admin) - get_permissions(manager)

    assert admin_only_permissions == {"manageForms", "manageMembers", "manageCompany"}


def test_last_admin_can_take_the_field_role(admin):
    assert "logVisits" not in get_permissions(admin)

    set_role(admin, admin, "admin", has_field_role=True)

    assert {"logVisits", "manageMembers"} <= get_permissions(admin)


def test_viewer_cannot_hold_the_field_role(admin, viewer):
    set_role(admin, viewer, "viewer", has_field_role=True)

    assert "logVisits" not in get_permissions(viewer)


def test_manager_cannot_change_roles_or_remove_members(manager, viewer):
    assert set_role(manager, manager, "admin")["error"]["code"] == "forbidden"
    assert remove_member(manager, viewer)["error"]["code"] == "forbidden"


def test_removed_member_is_told_and_loses_access(admin, field_user, company_id):
    remove_member(admin, field_user)

    assert field_user.get_membership(company_id)["status"] == "removed"
    assert field_user.get(f"/companies/{company_id}/changes").status_code == 404


def test_role_change_does_not_readmit_a_member_who_left(admin, viewer):
    leave_company(viewer)

    assert set_role(admin, viewer, "manager")["error"]["code"] == "notFound"


@pytest.mark.parametrize(
    "end_access",
    [
        remove_member,
        lambda admin, member: set_role(admin, member, "viewer"),
        lambda admin, member: leave_company(member),
    ],
    ids=["removal", "role change", "leaving"],
)
def test_end_of_field_access_is_recorded(admin, field_user, end_access):
    end_access(admin, field_user)

    assert get_field_access_end(field_user) is not None


def test_later_removal_does_not_move_the_end_of_field_access(admin, field_user):
    set_role(admin, field_user, "viewer")
    ended_at = get_field_access_end(field_user)

    remove_member(admin, field_user)

    assert get_field_access_end(field_user) == ended_at


def test_regaining_field_access_clears_its_end(admin, field_user):
    set_role(admin, field_user, "viewer")

    set_role(admin, field_user, "manager", has_field_role=True)

    assert get_field_access_end(field_user) is None


def test_last_admin_cannot_be_demoted_or_removed_or_leave(admin):
    assert set_role(admin, admin, "manager")["error"]["code"] == "lastAdmin"
    assert remove_member(admin, admin)["error"]["code"] == "lastAdmin"
    assert read_error(leave_company(admin)) == (409, "lastAdmin")


def test_demotion_applies_to_the_rest_of_its_own_batch(admin, sign_up, company_id):
    sign_up().join_company(company_id, role="admin")
    payload = {"membershipId": admin.membership_id, "role": "viewer", "hasFieldRole": False}

    results = admin.push_operations(
        [
            admin.build_operation("member.setRole", payload),
            admin.build_operation("company.edit", {"changes": {"name": "Renamed"}}),
        ]
    )

    assert [result["outcome"] for result in results] == ["applied", "refused"]


@pytest.mark.parametrize(
    "end_admin_role",
    [
        remove_member,
        lambda caller, other: set_role(caller, other, "viewer"),
        lambda caller, other: set_role(caller, caller, "viewer"),
        lambda caller, other: leave_company(caller),
        lambda caller, other: caller.post("/me/delete", json={"password": PASSWORD}),
    ],
    ids=["remove each other", "demote each other", "step down", "leave", "delete account"],
)
def test_concurrent_requests_leave_one_admin(admin, viewer, sign_up, company_id, end_admin_role):
    second_admin = sign_up().join_company(company_id, role="admin")

    run_concurrently(
        lambda: end_admin_role(admin, second_admin), lambda: end_admin_role(second_admin, admin)
    )

    with open_transaction() as session:
        assert len(list_admins(session, company_id=company_id)) == 1
