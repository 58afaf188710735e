"""The job that produces a workbook."""

import os
from collections.abc import Iterator
from tempfile import TemporaryFile
from typing import IO
from zoneinfo import ZoneInfo

from ronda.accounts.models import User
from ronda.clock import get_current_time
from ronda.companies.models import Company
from ronda.database import open_transaction
from ronda.exports.layout import ExportLayout
from ronda.exports.queries import build_visit_condition, count_visits_by_version, stream_visits
from ronda.exports.schemas import ExportRequest
from ronda.exports.sheets import Row
from ronda.exports.texts import EXPORT_TEXTS
from ronda.exports.writer_process import write_workbook_in_subprocess
from ronda.jobs.context import JobContext, build_file_name
from ronda.jobs.schemas import WORKBOOK_MEDIA_TYPE
from ronda.mail.content import MailContent
from ronda.mail.outbox import enqueue_mail
from ronda.schemas import Language

# Base64 makes this about 25 MB, the limit of most mailboxes.
MAX_MAILED_BYTES = 18_000_000


def generate_export(context: JobContext) -> None:
    request = ExportRequest.model_validate(context.job.parameters)
    company = context.session.get_one(Company, context.access.company_id)
    time_zone = ZoneInfo(company.time_zone)
    file_name = build_file_name(
        EXPORT_TEXTS.translate_text("visits", request.language),
        company.name,
        get_current_time().astimezone(time_zone).date().isoformat(),
        extension="xlsx",
    )
    with TemporaryFile() as output:
        visit_count = _write_workbook(context, request, time_zone, output)
        is_attachable = output.seek(0, os.SEEK_END) <= MAX_MAILED_BYTES
        output.seek(0)
        attachment = context.store_file(output, file_name=file_name, media_type=WORKBOOK_MEDIA_TYPE)

    if request.destination == "mail":
        enqueue_mail(
            context.session,
            key=f"export:{context.job.id}",
            recipient=context.session.get_one(User, context.access.user_id).email,
            content=_build_mail(company, request.language, visit_count, is_attached=is_attachable),
            attachment=attachment if is_attachable else None,
        )


def _write_workbook(
    context: JobContext, request: ExportRequest, time_zone: ZoneInfo, output: IO[bytes]
) -> int:
    """Write the matching visits to `output` and return their count."""
    condition = build_visit_condition(context.access, request.filter)
    with open_transaction() as session:
        # One snapshot, so that no visit arrives on a form version that has no columns.
        session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        visit_counts = count_visits_by_version(session, condition)
        visit_count = sum(visit_counts.values())
        layout = ExportLayout(visit_counts, language=request.language, time_zone=time_zone)

        def generate_rows() -> Iterator[Row]:
            for index, row in enumerate(stream_visits(session, context.access, condition)):
                context.report_progress(index / visit_count)
                yield from layout.build_rows(*row)

        write_workbook_in_subprocess(layout.tables, generate_rows(), output)
    return visit_count


def _build_mail(
    company: Company, language: Language, visit_count: int, *, is_attached: bool
) -> MailContent:
    heading = EXPORT_TEXTS.translate_text("mailHeading", language)
    paragraph = (
        EXPORT_TEXTS.translate_count("attached", language, visit_count)
        if is_attached
        else EXPORT_TEXTS.translate_text("tooLarge", language)
    )
    return MailContent(
        language=language,
        subject=f"{heading} · {company.name}",
        company_name=company.name,
        heading=heading,
        paragraphs=[paragraph],
    )
