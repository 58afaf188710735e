"""The mails about orders."""

from datetime import datetime

from babel.numbers import format_currency

from ronda.accounts.models import User
from ronda.billing.models import Order
from ronda.mail.content import MailContent, MailFact
from ronda.schemas import Language
from ronda.texts import TextCatalog, format_long_date, get_locale

_TEXTS = TextCatalog(
    {
        "plan": ("Plan", "Plan"),
        "price": ("Price", "Precio"),
        "monthly": ("Monthly", "Mensual"),
        "yearly": ("Yearly", "Anual"),
        "activeUntil": ("Active until", "Activa hasta"),
        "received.heading": ("We received your order", "Recibimos su pedido"),
        "received.body": (
            "We’ll write to you about payment, and your plan starts once it’s paid. Reply to this"
            " email with any questions.",
            "Le escribiremos sobre el pago, y su plan comenzará cuando esté pagado. Si tiene "
            "preguntas, responda a este correo.",
        ),
        "paid.heading": (
            "Your Ronda subscription is active",
            "Su suscripción de Ronda está activa",
        ),
        "paid.body": (
            "Thank you for your payment. You can log visits for all of your companies.",
            "Gracias por su pago. Ya puede registrar visitas para todas sus empresas.",
        ),
    }
)


def _describe_order(order: Order, language: Language) -> list[MailFact]:
    price = format_currency(order.price, order.currency, locale=get_locale(language))
    return [
        MailFact(
            label=_TEXTS.translate_text("plan", language),
            value=_TEXTS.translate_text(order.plan, language),
        ),
        MailFact(label=_TEXTS.translate_text("price", language), value=price),
    ]


def build_operator_mail(*, order: Order, user: User) -> MailContent:
    return MailContent(
        language="en",
        subject=f"New {order.plan} order from {user.display_name}",
        heading="An order is awaiting payment",
        paragraphs=[
            "Reply to this email to arrange payment. When it arrives, run:",
            f"ronda billing confirm {order.id}",
        ],
        facts=[
            MailFact(label="Name", value=user.display_name),
            MailFact(label="Email", value=user.email),
            MailFact(label="Language", value="Spanish" if user.language == "es" else "English"),
            *_describe_order(order, "en"),
        ],
    )


def build_order_received_mail(*, order: Order, language: Language) -> MailContent:
    return MailContent(
        language=language,
        subject=_TEXTS.translate_text("received.heading", language),
        heading=_TEXTS.translate_text("received.heading", language),
        paragraphs=[_TEXTS.translate_text("received.body", language)],
        facts=_describe_order(order, language),
    )


def build_order_paid_mail(
    *, order: Order, language: Language, active_until: datetime
) -> MailContent:
    end_date = format_long_date(active_until, language)
    return MailContent(
        language=language,
        subject=_TEXTS.translate_text("paid.heading", language),
        heading=_TEXTS.translate_text("paid.heading", language),
        paragraphs=[_TEXTS.translate_text("paid.body", language)],
        facts=[
            *_describe_order(order, language),
            MailFact(label=_TEXTS.translate_text("activeUntil", language), value=end_date),
        ],
    )
