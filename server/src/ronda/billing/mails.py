"""The mails about orders."""

from datetime import datetime

from babel.dates import format_date
from babel.numbers import format_currency

from ronda.accounts.models import User
from ronda.billing.models import Order
from ronda.mail.content import MailContent, MailFact
from ronda.schemas import Language

_TEXTS = {
    "en": {
        "plan": "Plan",
        "price": "Price",
        "monthly": "Monthly",
        "yearly": "Yearly",
        "active_until": "Active until",
        "received_heading": "We received your order",
        "received_body": "We’ll write to you about payment, and your plan starts once it’s paid. "
        "Reply to this email with any questions.",
        "paid_heading": "Your Ronda subscription is active",
        "paid_body": "Thank you for your payment. You can log visits for all of your companies.",
    },
    "es": {
        "plan": "Plan",
        "price": "Precio",
        "monthly": "Mensual",
        "yearly": "Anual",
        "active_until": "Activa hasta",
        "received_heading": "Recibimos su pedido",
        "received_body": "Le escribiremos sobre el pago, y su plan comenzará cuando esté pagado. "
        "Si tiene preguntas, responda a este correo.",
        "paid_heading": "Su suscripción de Ronda está activa",
        "paid_body": "Gracias por su pago. Ya puede registrar visitas para todas sus empresas.",
    },
}


def _describe_order(order: Order, language: Language) -> list[MailFact]:
    texts = _TEXTS[language]
    price = format_currency(order.price, order.currency, locale=f"{language}_US")
    return [
        MailFact(label=texts["plan"], value=texts[order.plan]),
        MailFact(label=texts["price"], value=price),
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
    texts = _TEXTS[language]
    return MailContent(
        language=language,
        subject=texts["received_heading"],
        heading=texts["received_heading"],
        paragraphs=[texts["received_body"]],
        facts=_describe_order(order, language),
    )


def build_order_paid_mail(
    *, order: Order, language: Language, active_until: datetime
) -> MailContent:
    texts = _TEXTS[language]
    end_date = format_date(active_until, "long", locale=f"{language}_US")
    return MailContent(
        language=language,
        subject=texts["paid_heading"],
        heading=texts["paid_heading"],
        paragraphs=[texts["paid_body"]],
        facts=[
            *_describe_order(order, language),
            MailFact(label=texts["active_until"], value=end_date),
        ],
    )
