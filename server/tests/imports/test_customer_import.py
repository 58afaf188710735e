from tests.support.clients import read_json
from tests.support.records import build_edit_payload, create_customer
from tests.support.replica import pull_records

CUSTOMERS = """Company,Name,Phone,Site,Address,Balance
Pisos Peña,Rosa Peña,555-0101,Lot 18,18 Maple Ct,10
pisos  peña,,,Lot 19,19 Maple Ct,0
Oak Homes,,,,4 Oak St,0
"""


def upload_customers(client, content, *, company_id=None, is_dry_run=False):
    return client.post(
        f"/companies/{company_id or client.company_id}/customer-imports",
        params={"isDryRun": is_dry_run},
        files={"file": ("customers.csv", content.encode())},
    )


def list_names(client, collection):
    return sorted(record["name"] for record in pull_records(client, collection).values())


def test_rows_of_one_customer_add_its_sites(admin):
    result = read_json(upload_customers(admin, CUSTOMERS))

    assert list_names(admin, "customers") == ["Oak Homes", "Pisos Peña"]
    assert list_names(admin, "sites") == ["4 Oak St", "Lot 18", "Lot 19"]
    assert (result["ignoredColumns"], result["warnings"]) == (["Balance"], [])


def test_a_dry_run_counts_without_storing(admin):
    result = read_json(upload_customers(admin, CUSTOMERS, is_dry_run=True))

    assert (result["addedCustomerCount"], result["addedSiteCount"]) == (2, 3)
    assert list_names(admin, "customers") == []


def test_an_existing_customer_gains_blank_values_and_keeps_the_others(admin):
    customer_id = create_customer(admin, name="PISOS PEÑA", phone="555-0199")

    result = read_json(upload_customers(admin, CUSTOMERS))

    customer = pull_records(admin, "customers")[customer_id]
    assert (customer["contactName"], customer["phone"]) == ("Rosa Peña", "555-0199")
    assert [(each["rowNumber"], each["columnName"]) for each in result["warnings"]] == [
        (2, "Phone")
    ]


def test_a_second_run_adds_nothing_after_a_rename_and_a_merge(admin, run_import):
    run_import("customers", CUSTOMERS)
    source_id, target_id = pull_records(admin, "customers")
    admin.apply_operation(
        "customer.edit", build_edit_payload({"name": "Renamed"}, customerId=target_id)
    )
    admin.apply_operation("customer.merge", {"sourceId": source_id, "targetId": target_id})

    result = run_import("customers", CUSTOMERS)

    assert (
        result.stdout
        == "Customers: 0 added, 1 already present\nSites: 0 added, 3 already present\n"
    )


def test_bad_rows_are_reported_and_nothing_is_stored(admin):
    result = read_json(upload_customers(admin, CUSTOMERS + "Smith, Inc,,,,,0\n,Joe,,,,0\n"))

    assert [(each["rowNumber"], each["code"]) for each in result["errors"]] == [
        (5, "cellCount"),
        (6, "missingValue"),
    ]
    assert list_names(admin, "customers") == []


def test_only_an_admin_of_the_company_imports(admin, manager, other_admin):
    responses = [
        upload_customers(client, CUSTOMERS, company_id=admin.company_id)
        for client in (manager, other_admin)
    ]

    assert [response.status_code for response in responses] == [403, 404]


def test_a_file_past_the_row_limit_is_refused(admin):
    response = upload_customers(admin, "Customer\n" + "Oak Homes\n" * 10_001)

    assert response.json()["code"] == "limitExceeded"
