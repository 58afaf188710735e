"""The report of one visit."""

from zoneinfo import ZoneInfo

from ronda.forms.labels import get_form_title
from ronda.jobs.context import JobContext, build_file_name
from ronda.jobs.schemas import PDF_MEDIA_TYPE
from ronda.mail.content import MailAttachment
from ronda.media.service import find_original_keys
from ronda.reports.privacy import PublicContent, select_public_content
from ronda.reports.rendering import render_pdf
from ronda.reports.repeat_tables import build_repeat_table
from ronda.reports.schemas import ReportOptions
from ronda.visits.mail_summary import VisitSummary


def find_subject(summary: VisitSummary, content: PublicContent) -> str | None:
    """Return the name of what was visited: the site, the customer, or a unit such as a vehicle."""
    if location := summary.site or summary.customer:
        return location.name
    answer = content.evaluation.find_role_answer("instanceTitle")
    return str(answer.value) if answer and answer.field.type == "text" else None


def store_visit_report(
    context: JobContext, summary: VisitSummary, options: ReportOptions
) -> MailAttachment:
    visit, language = summary.visit, options.language
    content = select_public_content(summary, includes_notes=options.includes_notes)
    evaluation = content.evaluation
    keys = find_original_keys(context.session, company_id=visit.company_id, visit_id=visit.id)
    check_values = [
        answer.value for answer in evaluation.answers.values() if answer.field.type == "passFail"
    ]
    title = get_form_title(summary.definition, language)
    subject = find_subject(summary, content)
    pdf = render_pdf(
        context,
        "visit.html.jinja",
        language=language,
        photo_keys={
            photo.id: keys[photo.id] for photo in content.list_photos() if photo.id in keys
        },
        variables={
            "title": title,
            "subject": subject,
            "visit": visit,
            "author": summary.author,
            "customer": summary.customer,
            "site": summary.site,
            "content": content,
            "pass_count": check_values.count("pass"),
            "check_count": check_values.count("pass") + check_values.count("fail"),
            "tables": {
                step.step.id: build_repeat_table(step, content, language)
                for step in evaluation.steps
                if step.step.repeat
            },
        },
    )
    day = visit.submitted_at.astimezone(ZoneInfo(summary.company.time_zone)).date()
    file_name = build_file_name(title, subject, day.isoformat(), extension="pdf")
    return context.store_file(pdf, file_name=file_name, media_type=PDF_MEDIA_TYPE)
