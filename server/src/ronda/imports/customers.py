"""Imports customers and sites, matching existing ones by name."""

from uuid import UUID, uuid5

from sqlalchemy import select
from sqlalchemy.orm import Session

from ronda.companies.models import Company
from ronda.customers.models import Customer, Site
from ronda.imports.report import ImportContext, ImportReport, open_import
from ronda.imports.rows import (
    Layout,
    SourceRow,
    fold_name,
    read_rows,
)
from ronda.schemas import MAX_SHORT_TEXT_LENGTH
from ronda.tables.table import Sheet

CUSTOMER_COLUMN_NAMES = {
    "customer": "customer, customer name, client, client name, cliente, nombre del cliente",
    "site": "site, site name, job site, jobsite, building, property, project, "
    "location, obra, sitio, edificio, ubicacion",
    "address": "site address, address, street address, direccion, domicilio",
}

_LAYOUT = Layout(
    {
        **CUSTOMER_COLUMN_NAMES,
        "customer": CUSTOMER_COLUMN_NAMES["customer"]
        + ", company, company name, empresa, name, full name, nombre",
        "contact_name": "contact, contact name, contact person, contacto, name, full name, nombre",
        "phone": "phone, phone number, phone numbers, telephone, mobile, cell, telefono, celular",
        "email": "email, e mail, email address, correo, correo electronico",
        "city": "city, ciudad",
        "state": "state, estado",
        "postal_code": "zip, zip code, postal code, codigo postal",
    },
    required_key="customer",
)


class CustomerDirectory:
    """Finds or adds the company's customers and sites.

    An added record's id derives from its name, so a second run finds it even after a rename.
    """

    def __init__(self, context: ImportContext) -> None:
        session, company_id = context.session, context.company.id
        customers = session.scalars(select(Customer).filter_by(company_id=company_id)).all()
        sites = session.scalars(select(Site).filter_by(company_id=company_id)).all()
        self._context = context
        self._customers = {_derive_id(company_id, row.name): row for row in customers}
        self._customers |= {row.id: row for row in customers}
        self._sites = {_derive_id(row.customer_id, row.name): row for row in sites}
        self._sites |= {row.id: row for row in sites}
        self._new_customers: list[Customer] = []
        self._new_sites: list[Site] = []

    def resolve_customer(self, name: str) -> Customer:
        context = self._context
        customer_id = _derive_id(context.company.id, name)
        is_added = customer_id not in self._customers
        if is_added:
            self._customers[customer_id] = Customer(
                company_id=context.company.id,
                id=customer_id,
                name=name,
                revision=1,
                change_counter=context.change_counter,
            )
            self._new_customers.append(self._customers[customer_id])
        customer = self._customers[self._customers[customer_id].merged_into_id or customer_id]
        context.report.track_record("customers", customer.id, is_added=is_added)
        return customer

    def resolve_site(self, customer: Customer, name: str, address: str) -> Site:
        context = self._context
        site_id = _derive_id(customer.id, name)
        is_added = site_id not in self._sites
        if is_added:
            self._sites[site_id] = Site(
                company_id=context.company.id,
                id=site_id,
                customer_id=customer.id,
                name=name,
                address=address or None,
                change_counter=context.change_counter,
            )
            self._new_sites.append(self._sites[site_id])
        site = self._sites[self._sites[site_id].merged_into_id or site_id]
        context.report.track_record("sites", site.id, is_added=is_added)
        return site

    def insert_new_records(self) -> None:
        for records in (self._new_customers, self._new_sites):
            self._context.session.add_all(records)
            self._context.session.flush()


def _derive_id(parent_id: UUID, name: str) -> UUID:
    return uuid5(parent_id, f"name:{fold_name(name)}")


def read_site(row: SourceRow) -> tuple[str, str]:
    """Return the name and address of the row's site. A site with no name takes its street's."""
    street = row.get_text("address")
    parts = [row.get_text(key, max_length=80) for key in ("city", "state", "postal_code")]
    address = ", ".join(filter(None, [*street.splitlines(), *parts]))
    return row.get_text("site") or street.partition("\n")[0] or address, address


def _fill_contact(context: ImportContext, customer: Customer, row: SourceRow) -> None:
    """Fill in blank values of a customer that nobody has edited, and never replace one."""
    for key in ("contact_name", "phone", "email"):
        value = row.get_text(key, max_length=MAX_SHORT_TEXT_LENGTH)
        stored_value = getattr(customer, key) or ""
        if not value or fold_name(value) == fold_name(stored_value):
            continue
        if stored_value or customer.revision > 1:
            message = f"{customer.name} keeps {stored_value!r} instead of {value!r}."
            context.report.warnings.append(row.build_issue("conflictingValue", message, key))
        else:
            setattr(customer, key, value)
            customer.change_counter = context.change_counter


def import_customers(
    session: Session, *, company: Company, sheets: list[Sheet], is_dry_run: bool
) -> ImportReport:
    report = ImportReport()
    rows = read_rows(sheets, _LAYOUT, report)
    with open_import(session, company=company, report=report, is_dry_run=is_dry_run) as context:
        directory = CustomerDirectory(context)
        for row in rows:
            with report.collect_error():
                customer = directory.resolve_customer(row.require_text("customer"))
                _fill_contact(context, customer, row)
                site_name, address = read_site(row)
                if site_name:
                    site = directory.resolve_site(customer, site_name, address)
                    if address and fold_name(address) != fold_name(site.address or ""):
                        message = f"{site.name} keeps its address instead of {address!r}."
                        report.warnings.append(
                            row.build_issue("conflictingValue", message, "address")
                        )
        directory.insert_new_records()
    return report
