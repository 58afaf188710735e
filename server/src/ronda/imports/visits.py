"""Imports past visits. They send no mail and open no follow-ups."""

from collections import defaultdict
from collections.abc import Iterator
from typing import Any
from uuid import uuid5

from sqlalchemy import Uuid, any_, insert, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from ronda.clock import get_current_time
from ronda.companies.models import Company
from ronda.forms.evaluation import evaluate_visit
from ronda.imports.authors import AuthorDirectory
from ronda.imports.customers import CustomerDirectory
from ronda.imports.forms import ImportedForm
from ronda.imports.report import ImportContext, ImportReport, open_import
from ronda.imports.rows import fold_name
from ronda.imports.visit_rows import SourceVisit, VisitOptions, read_visits
from ronda.tables.table import Sheet
from ronda.visits.models import Visit


class _VisitImporter:
    def __init__(self, context: ImportContext) -> None:
        self._context = context
        self._authors = AuthorDirectory(context)
        self._customers = CustomerDirectory(context)

    def insert_visits(self, visits: list[SourceVisit]) -> None:
        visits_by_form: dict[str, list[SourceVisit]] = defaultdict(list)
        for visit in visits:
            visits_by_form[fold_name(visit.header.form_title)].append(visit)
        rows: list[dict[str, Any]] = []
        for form_visits in visits_by_form.values():
            with self._context.report.collect_error():
                rows.extend(self._build_new_rows(form_visits))
        self._customers.insert_new_records()
        if rows:
            self._context.session.execute(insert(Visit).execution_options(render_nulls=True), rows)

    def _build_new_rows(self, visits: list[SourceVisit]) -> Iterator[dict[str, Any]]:
        """Yield a row for each of one form's `visits` that the company does not have."""
        context, report = self._context, self._context.report
        form = ImportedForm(visits)
        visits_by_id = {uuid5(context.company.id, f"visit:{each.key}"): each for each in visits}
        statement = select(Visit.id, Visit.revision, Visit.content).where(
            Visit.company_id == context.company.id,
            Visit.id == any_(literal(list(visits_by_id), ARRAY(Uuid))),
        )
        stored_visits = {row.id: row for row in context.session.execute(statement)}

        version = None
        for visit_id, visit in visits_by_id.items():
            content = form.build_content(visit, visit_id, report)
            document = content.model_dump(mode="json")
            stored_visit = stored_visits.get(visit_id)
            report.track_record("visits", visit_id, is_added=stored_visit is None)
            if stored_visit is None:
                version = version or form.store_version(context)
                report.added_answer_count += len(content.answers)
                yield self._build_header_columns(visit) | {
                    "id": visit_id,
                    "form_id": version.form_id,
                    "form_version_id": version.id,
                    "bad_result_count": len(evaluate_visit(form.definition, content).bad_answers),
                    "content": document,
                }
            elif stored_visit.revision == 1 and stored_visit.content != document:
                message = (
                    "This visit was imported before with other answers, and keeps those. "
                    "If it is another visit, give it its own --form or 'visit id'."
                )
                report.warnings.append(visit.first_row.build_issue("conflictingValue", message))

    def _build_header_columns(self, visit: SourceVisit) -> dict[str, Any]:
        header = visit.header
        customer = site = None
        if header.customer_name:
            customer = self._customers.resolve_customer(header.customer_name)
            if header.site_name:
                site = self._customers.resolve_site(customer, header.site_name, header.address)
        return {
            "company_id": self._context.company.id,
            "change_counter": self._context.change_counter,
            "user_id": self._authors.resolve_author(header.author, visit.first_row),
            "customer_id": customer.id if customer else None,
            "site_id": site.id if site else None,
            "work_order": header.work_order or None,
            "started_at": header.time.instant,
            "submitted_at": header.time.instant,
            "received_at": get_current_time(),
            "flags": ["imported", "dateOnly"] if header.time.is_date_only else ["imported"],
        }


def import_visits(
    session: Session,
    *,
    company: Company,
    sheets: list[Sheet],
    options: VisitOptions,
    is_dry_run: bool,
) -> ImportReport:
    report = ImportReport()
    visits = read_visits(sheets, options, report)
    with open_import(session, company=company, report=report, is_dry_run=is_dry_run) as context:
        _VisitImporter(context).insert_visits(visits)
    return report
