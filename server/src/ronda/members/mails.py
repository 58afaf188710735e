"""The mails about invitations and join requests."""

from ronda.accounts.models import User
from ronda.mail.content import MailContent, MailFact
from ronda.members.schemas import Role
from ronda.schemas import Language
from ronda.texts import TextCatalog

_TEXTS = TextCatalog(
    {
        "role": ("Role", "Rol"),
        "email": ("Email", "Correo"),
        "admin": ("Admin", "Administrador"),
        "manager": ("Manager", "Gerente"),
        "viewer": ("Viewer", "Solo lectura"),
        "field": ("Field crew", "Cuadrilla"),
        "invitation.heading": ("{name} invited you to {company}", "{name} le invitó a {company}"),
        "invitation.body": (
            "Open the Ronda app, then sign in or create an account with the email address below. "
            "Your invitation will be waiting.",
            "Abra la aplicación Ronda e inicie sesión o cree una cuenta con el correo de abajo. "
            "Ahí encontrará su invitación.",
        ),
        "request.heading": ("{name} asked to join {company}", "{name} pidió unirse a {company}"),
        "request.body": (
            "To approve or deny the request, open Ronda and go to More, then Members.",
            "Para aprobar o rechazar la solicitud, abra Ronda y vaya a Más y luego a Miembros.",
        ),
        "approval.heading": ("You’re now part of {company}", "Ya es parte de {company}"),
        "approval.body": (
            "Your request was approved. Open Ronda to get started.",
            "Su solicitud fue aprobada. Abra Ronda para comenzar.",
        ),
        "denial.heading": (
            "Your request to join {company} wasn’t approved",
            "Su solicitud para unirse a {company} no fue aprobada",
        ),
        "denial.body": (
            "If you think this is a mistake, talk to the company’s admin and ask again.",
            "Si cree que es un error, hable con el administrador de la empresa y vuelva a pedirlo.",
        ),
    }
)


def _build_mail(
    kind: str, language: Language, facts: dict[str, str], **heading_values: str
) -> MailContent:
    heading = _TEXTS.translate_text(f"{kind}.heading", language, **heading_values)
    return MailContent(
        language=language,
        subject=heading,
        heading=heading,
        paragraphs=[_TEXTS.translate_text(f"{kind}.body", language)],
        facts=[
            MailFact(label=_TEXTS.translate_text(key, language), value=value)
            for key, value in facts.items()
        ],
    )


def build_invitation_mail(
    *, language: Language, company_name: str, inviter_name: str, email: str, role: Role
) -> MailContent:
    facts = {"email": email, "role": _TEXTS.translate_text(role, language)}
    return _build_mail("invitation", language, facts, company=company_name, name=inviter_name)


def build_join_request_mail(
    *, language: Language, company_name: str, requester: User
) -> MailContent:
    facts = {"email": requester.email}
    return _build_mail(
        "request", language, facts, company=company_name, name=requester.display_name
    )


def build_approval_mail(*, language: Language, company_name: str, role: Role) -> MailContent:
    return _build_mail(
        "approval", language, {"role": _TEXTS.translate_text(role, language)}, company=company_name
    )


def build_denial_mail(*, language: Language, company_name: str) -> MailContent:
    return _build_mail("denial", language, {}, company=company_name)
