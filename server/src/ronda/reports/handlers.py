"""The jobs that produce a PDF."""

from ronda.accounts.models import User
from ronda.forms.labels import get_form_title
from ronda.jobs.context import JobCanceledError, JobContext
from ronda.mail.content import MailContent
from ronda.mail.outbox import enqueue_mail
from ronda.reports.access import require_visible_follow_ups, require_visible_visit
from ronda.reports.deliveries import lock_delivery
from ronda.reports.follow_up_report import store_follow_up_report
from ronda.reports.schemas import FollowUpReportRequest, ReportSendPayload, VisitReportRequest
from ronda.reports.texts import REPORT_TEXTS
from ronda.reports.visit_report import store_visit_report
from ronda.visits.mail_summary import VisitSummary, load_visit_summary


def generate_visit_report(context: JobContext) -> None:
    request = VisitReportRequest.model_validate(context.job.parameters)
    store_visit_report(context, _load_visible_summary(context, request), request)


def generate_follow_up_report(context: JobContext) -> None:
    request = FollowUpReportRequest.model_validate(context.job.parameters)
    follow_ups = require_visible_follow_ups(
        context.session, access=context.access, follow_up_ids=request.follow_up_ids
    )
    store_follow_up_report(context, list(follow_ups), request)


def deliver_report(context: JobContext) -> None:
    """Queue a mail with the report of the visit's current revision."""
    session, company_id = context.session, context.access.company_id
    payload = ReportSendPayload.model_validate(context.job.parameters)
    summary = _load_visible_summary(context, payload)
    if summary.visit.void_reason is not None:
        raise JobCanceledError(f"Visit {payload.visit_id} was voided.")
    attachment = store_visit_report(context, summary, payload)
    sender = session.get_one(User, context.access.user_id)

    # The company is locked only now, so that rendering delays none of its other writes.
    delivery = lock_delivery(session, company_id=company_id, delivery_id=payload.delivery_id)
    mail_id = enqueue_mail(
        session,
        key=f"report:{company_id}:{delivery.id}",
        recipient=payload.recipient_email,
        content=_build_mail(summary, payload, sender),
        reply_to=sender.email,
        attachment=attachment,
    )
    if mail_id is not None:
        delivery.mail_id = mail_id
        delivery.revision = summary.visit.revision


def _load_visible_summary(context: JobContext, request: VisitReportRequest) -> VisitSummary:
    require_visible_visit(context.session, access=context.access, visit_id=request.visit_id)
    return load_visit_summary(
        context.session, company_id=context.access.company_id, visit_id=request.visit_id
    )


def _build_mail(summary: VisitSummary, payload: ReportSendPayload, sender: User) -> MailContent:
    language, company = payload.language, summary.company
    message = payload.message.strip() or REPORT_TEXTS.translate_text("reportAttached", language)
    return MailContent(
        language=language,
        subject=f"{company.name}: {summary.format_title(language)}",
        company_name=" · ".join(filter(None, [company.name, company.phone])),
        heading=get_form_title(summary.definition, language),
        paragraphs=[message],
        facts=summary.list_facts(language),
        footnote=REPORT_TEXTS.translate_text("reply", language, name=sender.display_name),
    )
