"""The mails that carry a code."""

from ronda.accounts.models import CodePurpose
from ronda.mail.content import MailContent
from ronda.schemas import Language
from ronda.texts import TextCatalog

_TEXTS = TextCatalog(
    {
        "subject": ("{code} is your Ronda code", "{code} es su código de Ronda"),
        "reset.heading": ("Set your password", "Cree su contraseña"),
        "reset.body": (
            "Enter this code in Ronda to choose a new password.",
            "Escriba este código en Ronda para elegir una contraseña nueva.",
        ),
        "verification.heading": ("Confirm your email", "Confirme su correo"),
        "verification.body": (
            "Enter this code in Ronda to confirm that this address is yours.",
            "Escriba este código en Ronda para confirmar que el correo es suyo.",
        ),
        "validity": (
            "It works once, for the next {minutes} minutes.",
            "Sirve una sola vez, durante los próximos {minutes} minutos.",
        ),
        "footnote": (
            "If you didn’t ask for a code, you can ignore this email. Never share it.",
            "Si usted no pidió un código, puede ignorar este correo. Nunca lo comparta.",
        ),
    }
)


def build_code_mail(
    *, language: Language, purpose: CodePurpose, code: str, lifetime_minutes: int
) -> MailContent:
    instruction = _TEXTS.translate_text(f"{purpose}.body", language)
    validity = _TEXTS.translate_text("validity", language, minutes=lifetime_minutes)
    return MailContent(
        language=language,
        subject=_TEXTS.translate_text("subject", language, code=code),
        heading=_TEXTS.translate_text(f"{purpose}.heading", language),
        paragraphs=[f"{instruction} {validity}"],
        code=code,
        footnote=_TEXTS.translate_text("footnote", language),
    )
