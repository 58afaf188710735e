"""The wording of a workbook and of the mail that carries it."""

from ronda.reports.texts import REPORT_TEXTS
from ronda.texts import TextCatalog

EXPORT_TEXTS = TextCatalog(
    {
        **REPORT_TEXTS.texts,
        "visits": ("Visits", "Visitas"),
        "visitId": ("Visit ID", "ID de la visita"),
        "version": ("Form version", "Versión del formulario"),
        "address": ("Address", "Dirección"),
        "receivedAt": ("Received", "Recibida"),
        "latitude": ("Latitude", "Latitud"),
        "longitude": ("Longitude", "Longitud"),
        "accuracy": ("Accuracy (m)", "Precisión (m)"),
        "number": ("No.", "Núm."),
        "notes": ("Notes on answers", "Notas de las respuestas"),
        "item": ("Item", "Elemento"),
        "question": ("Question", "Pregunta"),
        "answer": ("Answer", "Respuesta"),
        "details": ("Details", "Detalles"),
        "state": ("Status", "Estado"),
        "closedAt": ("Closed on", "Fecha de cierre"),
        "thread": ("Follow-up notes", "Notas del seguimiento"),
        "mailHeading": ("Your Excel export", "Su exportación a Excel"),
        "attached.one": (
            "The attached workbook has 1 visit.",
            "El archivo adjunto tiene 1 visita.",
        ),
        "attached.other": (
            "The attached workbook has {count:,} visits.",
            "El archivo adjunto tiene {count:,} visitas.",
        ),
        "tooLarge": (
            "The workbook is too large for email. In Ronda, export fewer days, "
            "or choose Share instead.",
            "El archivo es demasiado grande para el correo. En Ronda, exporte menos días "
            "o elija Compartir.",
        ),
    }
)
