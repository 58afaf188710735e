"""The mails about invitations and join requests."""

from ronda.accounts.models import User
from ronda.mail.content import MailContent, MailFact
from ronda.members.schemas import Role
from ronda.schemas import Language

_TEXTS = {
    "en": {
        "role": "Role",
        "email": "Email",
        "admin": "Admin",
        "manager": "Manager",
        "viewer": "Viewer",
        "field": "Field crew",
        "invitation_heading": "{name} invited you to {company}",
        "invitation_body": "Open the Ronda app, then sign in or create an account with the email "
        "address below. Your invitation will be waiting.",
        "request_heading": "{name} asked to join {company}",
        "request_body": "To approve or deny the request, open Ronda and go to More, then Members.",
        "approval_heading": "You’re now part of {company}",
        "approval_body": "Your request was approved. Open Ronda to get started.",
        "denial_heading": "Your request to join {company} wasn’t approved",
        "denial_body": "If you think this is a mistake, talk to the company’s admin and ask again.",
    },
    "es": {
        "role": "Rol",
        "email": "Correo",
        "admin": "Administrador",
        "manager": "Gerente",
        "viewer": "Solo lectura",
        "field": "Cuadrilla",
        "invitation_heading": "{name} le invitó a {company}",
        "invitation_body": "Abra la aplicación Ronda e inicie sesión o cree una cuenta con el "
        "correo de abajo. Ahí encontrará su invitación.",
        "request_heading": "{name} pidió unirse a {company}",
        "request_body": "Para aprobar o rechazar la solicitud, abra Ronda y vaya a Más y luego a "
        "Miembros.",
        "approval_heading": "Ya es parte de {company}",
        "approval_body": "Su solicitud fue aprobada. Abra Ronda para comenzar.",
        "denial_heading": "Su solicitud para unirse a {company} no fue aprobada",
        "denial_body": "Si cree que es un error, hable con el administrador de la empresa y "
        "vuelva a pedirlo.",
    },
}


def _build_mail(
    kind: str, language: Language, facts: dict[str, str], **heading_values: str
) -> MailContent:
    texts = _TEXTS[language]
    heading = texts[f"{kind}_heading"].format(**heading_values)
    return MailContent(
        language=language,
        subject=heading,
        heading=heading,
        paragraphs=[texts[f"{kind}_body"]],
        facts=[MailFact(label=texts[key], value=value) for key, value in facts.items()],
    )


def build_invitation_mail(
    *, language: Language, company_name: str, inviter_name: str, email: str, role: Role
) -> MailContent:
    facts = {"email": email, "role": _TEXTS[language][role]}
    return _build_mail("invitation", language, facts, company=company_name, name=inviter_name)


def build_join_request_mail(
    *, language: Language, company_name: str, requester: User
) -> MailContent:
    facts = {"email": requester.email}
    return _build_mail(
        "request", language, facts, company=company_name, name=requester.display_name
    )


def build_approval_mail(*, language: Language, company_name: str, role: Role) -> MailContent:
    return _build_mail("approval", language, {"role": _TEXTS[language][role]}, company=company_name)


def build_denial_mail(*, language: Language, company_name: str) -> MailContent:
    return _build_mail("denial", language, {}, company=company_name)
