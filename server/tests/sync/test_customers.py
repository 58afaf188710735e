from tests.support.records import (
    build_change,
    build_customer_payload,
    build_edit_payload,
    create_customer,
    create_site,
    edit_visit,
    get_past_time,
    read_failure,
    submit_visit,
)
from tests.support.replica import create_replica, pull_records


def merge_rows(client, entity, source_id, target_id):
    client.apply_operation(f"{entity}.merge", {"sourceId": source_id, "targetId": target_id})


def edit_customer(client, customer_id, changes, **overrides):
    payload = build_edit_payload(changes, customerId=customer_id, **overrides)
    client.apply_operation("customer.edit", payload)


def test_customer_edits_merge_per_value(field_user, manager):
    customer_id = create_customer(field_user)

    edit_customer(manager, customer_id, {"name": "Tuesday"})
    edit_customer(
        field_user,
        customer_id,
        {"name": "Monday", "contactName": "Rosa"},
        editedAt=get_past_time(days=1),
    )

    customer = pull_records(manager, "customers")[customer_id]
    assert (customer["name"], customer["contactName"]) == ("Tuesday", "Rosa")
    assert customer["revision"] == 3


def test_site_edit_changes_only_the_given_values(field_user):
    site_id = create_site(field_user, create_customer(field_user), name="Lot 4", address="1 Oak St")

    field_user.apply_operation("site.edit", build_edit_payload({"address": None}, siteId=site_id))

    site = pull_records(field_user, "sites")[site_id]
    assert (site["name"], site["address"]) == ("Lot 4", None)


def test_customer_merge_resends_its_sites_and_visits(field_user, manager, form):
    source_id, target_id = create_customer(field_user), create_customer(manager)
    create_site(field_user, source_id)
    submit_visit(field_user, form, customerId=source_id)
    replica = create_replica(field_user)

    merge_rows(manager, "customer", source_id, target_id)

    page = replica.pull_page()
    assert [row["customerId"] for row in page["sites"] + page["visits"]] == [str(target_id)] * 2
    assert replica.records["customers"][source_id]["mergedIntoId"] == str(target_id)


def test_merge_fills_only_the_blank_values_of_the_target(manager):
    source_id = create_customer(manager, phone="555-0100", contactName="Rosa")
    target_id = create_customer(manager, contactName="Luis")

    merge_rows(manager, "customer", source_id, target_id)

    target = pull_records(manager, "customers")[target_id]
    assert (target["phone"], target["contactName"]) == ("555-0100", "Luis")


def test_late_operations_follow_a_chain_of_merges(field_user, manager, form):
    first_id, second_id, final_id = [create_customer(field_user) for _ in range(3)]
    merge_rows(manager, "customer", first_id, second_id)
    merge_rows(manager, "customer", second_id, final_id)

    site_id = create_site(field_user, first_id)
    visit_id = submit_visit(field_user, form, customerId=first_id)
    edit_customer(field_user, first_id, {"phone": "555-0100"})

    records = create_replica(manager).records
    assert records["sites"][site_id]["customerId"] == str(final_id)
    assert records["visits"][visit_id]["customerId"] == str(final_id)
    assert records["customers"][final_id]["phone"] == "555-0100"


def test_opposite_merges_leave_one_customer(admin, manager):
    first_id, second_id = create_customer(admin), create_customer(admin)

    merge_rows(admin, "customer", first_id, second_id)
    merge_rows(manager, "customer", second_id, first_id)

    customers = pull_records(admin, "customers")
    assert [key for key, row in customers.items() if row["mergedIntoId"] is None] == [second_id]


def test_site_merge_redirects_past_late_and_edited_visits(field_user, manager, form):
    customer_id = create_customer(field_user)
    source_id, target_id = create_site(field_user, customer_id), create_site(manager, customer_id)
    submit_visit(field_user, form, siteId=source_id)

    merge_rows(manager, "site", source_id, target_id)
    submit_visit(field_user, form, siteId=source_id)
    edit_visit(
        manager, submit_visit(field_user, form), build_change("reference", "siteId", source_id)
    )

    visits = pull_records(manager, "visits").values()
    assert [visit["siteId"] for visit in visits] == [str(target_id)] * 3


def test_sites_of_different_customers_cannot_be_merged(manager):
    source_id, target_id = [create_site(manager, create_customer(manager)) for _ in range(2)]

    result = manager.push_operation("site.merge", {"sourceId": source_id, "targetId": target_id})

    assert read_failure(result) == ("refused", "invalidRequest")


def test_field_user_cannot_merge(field_user):
    payload = {"sourceId": create_customer(field_user), "targetId": create_customer(field_user)}

    result = field_user.push_operation("customer.merge", payload)

    assert read_failure(result) == ("refused", "forbidden")


def test_viewer_cannot_create_a_customer(viewer):
    result = viewer.push_operation("customer.create", build_customer_payload())

    assert read_failure(result) == ("refused", "forbidden")
