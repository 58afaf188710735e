"""Properties of the importers, over generated tables."""

import csv
import io
from contextlib import contextmanager, suppress
from functools import partial
from zoneinfo import ZoneInfo

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import func, select

from ronda.companies.models import Company
from ronda.customers.models import Customer, Site
from ronda.customers.schemas import CustomerChanges, SiteChanges
from ronda.database import open_transaction
from ronda.errors import ApiError
from ronda.forms.checklists.reader import read_checklist_file
from ronda.forms.checklists.schemas import ChecklistOptions
from ronda.forms.definition import FormDefinition
from ronda.forms.models import FormVersion
from ronda.imports.cli import FILE_LIMITS
from ronda.imports.customers import import_customers
from ronda.imports.users import import_users
from ronda.imports.visit_rows import VisitOptions
from ronda.imports.visits import import_visits
from ronda.members.models import Membership
from ronda.tables.reader import read_text_sheets
from ronda.visits.content import VisitContent
from ronda.visits.models import Visit

QUICK_SETTINGS = settings(
    max_examples=30, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)
import_past_visits = partial(import_visits, options=VisitOptions("Past", ZoneInfo("UTC"), "mdy"))

# Each importer with a valid row, by column name.
LAYOUTS = {
    "users": (import_users, {"Email": "ana@example.com", "Name": "Ana", "Role": "crew"}),
    "customers": (
        import_customers,
        {"Customer": "Oak", "Site": "", "Address": "1 Elm St", "City": "Austin", "Phone": "555"},
    ),
    "answer rows": (
        import_past_visits,
        {"Date": "2026-03-02", "Site": "Lot 4", "Question": "Gap", "Answer": "4", "Unit": "in"},
    ),
    "room rows": (
        import_past_visits,
        {"Date": "2026-03-02", "Author": "Ana", "Room": "Hall", "Length": "12' 6\"", "Dry": "yes"},
    ),
}
# Phones send these schemas back when they edit a record, and reports read the documents.
STORED_SCHEMAS = {
    CustomerChanges: select(Customer),
    SiteChanges: select(Site),
    FormDefinition: select(FormVersion.definition),
    VisitContent: select(Visit.content),
}

cell_texts = st.one_of(
    st.text(max_size=6),
    st.text("0123456789/'\".,-: ½²", max_size=10),
    st.sampled_from(["", "N/A", "fail", "0001-01-01", "9999-12-31", "ß" * 200, "a" * 501]),
)
# The header is replaced less often than the row below it.
cell_replacements = st.lists(
    st.tuples(st.sampled_from([1, 1, 0]), st.integers(0, 4), cell_texts), max_size=3
)
words = st.from_regex(r'[a-c][a-cñ,;"]{3,5}', fullmatch=True)


@contextmanager
def open_discarded_transaction():
    with open_transaction() as session:
        yield session
        session.rollback()


def import_rows(session, run_importer, rows):
    output = io.StringIO()
    csv.writer(output, quoting=csv.QUOTE_ALL).writerows(rows)
    sheets = read_text_sheets(output.getvalue(), FILE_LIMITS)
    company = session.scalars(select(Company)).one()
    return run_importer(session, company=company, sheets=sheets, is_dry_run=False)


def count_records(session):
    models = (Membership, Customer, Site, FormVersion, Visit)
    return [session.scalar(select(func.count()).select_from(model)) for model in models]


@pytest.mark.parametrize(("run_importer", "valid_row"), LAYOUTS.values(), ids=LAYOUTS)
@QUICK_SETTINGS
@given(replacements=cell_replacements)
def test_table_stores_nothing_or_valid_records_once(admin, run_importer, valid_row, replacements):
    rows = [list(valid_row), list(valid_row.values())]
    for row_index, column_index, text in replacements:
        rows[row_index][column_index % len(valid_row)] = text

    with open_discarded_transaction() as session:
        initial_counts = count_records(session)
        report = import_rows(session, run_importer, rows)
        counts = count_records(session)
        import_rows(session, run_importer, rows)

        assert not report.errors or counts == initial_counts
        assert count_records(session) == counts
        for schema, statement in STORED_SCHEMAS.items():
            for record in session.scalars(statement):
                schema.model_validate(record, from_attributes=True)


@QUICK_SETTINGS
@given(rows=st.lists(st.tuples(words, words), min_size=1, max_size=8))
def test_every_site_arrives_once_under_its_customer(admin, rows):
    with open_discarded_transaction() as session:
        import_rows(session, import_customers, [("Customer", "Site"), *rows, rows[0]])

        stored_rows = session.execute(select(Customer.name, Site.name).join(Site)).all()
        assert sorted(map(tuple, stored_rows)) == sorted(set(rows))


@QUICK_SETTINGS
@given(answers=st.dictionaries(st.tuples(st.integers(1, 3), words), words, min_size=1, max_size=8))
def test_every_answer_arrives_in_the_visit_of_its_day(admin, answers):
    rows = [(f"2026-03-0{day}", question, text) for (day, question), text in answers.items()]

    with open_discarded_transaction() as session:
        import_rows(session, import_past_visits, [("Date", "Question", "Answer"), *rows])

        [step] = session.scalars(select(FormVersion.definition)).one()["steps"]
        labels = {field["id"]: field["labelEn"] for field in step["fields"]}
        assert answers == {
            (visit.submitted_at.day, labels[key]): answer["value"]
            for visit in session.scalars(select(Visit))
            for key, answer in visit.content["answers"].items()
        }


@settings(QUICK_SETTINGS, max_examples=200)
@given(
    parts=st.lists(
        st.sampled_from([b"Question", b"Section", b"Horn", b",", b";", b"\t", b'"', b"\n", b"- "])
        | st.binary(max_size=2)
    ),
    file_name=st.sampled_from(["list.csv", "list.txt"]),
)
def test_any_checklist_file_is_refused_or_gives_labeled_questions(parts, file_name):
    with suppress(ApiError):
        preview = read_checklist_file(
            content=b"".join(parts), file_name=file_name, options=ChecklistOptions()
        )

        assert all(field.label_en for step in preview.steps for field in step.fields)
