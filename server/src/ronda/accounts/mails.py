"""The mails that carry a code."""

from ronda.accounts.models import CodePurpose
from ronda.mail.content import MailContent
from ronda.schemas import Language

_TEXTS = {
    "en": {
        "subject": "{code} is your Ronda code",
        "reset_heading": "Set your password",
        "reset_body": "Enter this code in Ronda to choose a new password.",
        "verification_heading": "Confirm your email",
        "verification_body": "Enter this code in Ronda to confirm that this address is yours.",
        "validity": "It works once, for the next {minutes} minutes.",
        "footnote": "If you didn’t ask for a code, you can ignore this email. Never share it.",
    },
    "es": {
        "subject": "{code} es su código de Ronda",
        "reset_heading": "Cree su contraseña",
        "reset_body": "Escriba este código en Ronda para elegir una contraseña nueva.",
        "verification_heading": "Confirme su correo",
        "verification_body": "Escriba este código en Ronda para confirmar que el correo es suyo.",
        "validity": "Sirve una sola vez, durante los próximos {minutes} minutos.",
        "footnote": "Si usted no pidió un código, puede ignorar este correo. Nunca lo comparta.",
    },
}


def build_code_mail(
    *, language: Language, purpose: CodePurpose, code: str, lifetime_minutes: int
) -> MailContent:
    texts = _TEXTS[language]
    validity = texts["validity"].format(minutes=lifetime_minutes)
    return MailContent(
        language=language,
        subject=texts["subject"].format(code=code),
        heading=texts[f"{purpose}_heading"],
        paragraphs=[f"{texts[f'{purpose}_body']} {validity}"],
        code=code,
        footnote=texts["footnote"],
    )
