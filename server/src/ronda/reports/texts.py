"""The wording of reports and of the mail that carries one."""

from ronda.texts import TextCatalog
from ronda.visits.mail_texts import VISIT_TEXTS

REPORT_TEXTS = TextCatalog(
    {
        **VISIT_TEXTS.texts,
        "visitReport": ("Visit report", "Reporte de visita"),
        "revision": ("Revision", "Revisión"),
        "page": ("Page", "Página"),
        "of": ("of", "de"),
        "startedAt": ("Started", "Iniciada"),
        "noLocation": ("No location", "Sin ubicación"),
        "voided": ("This visit was voided.", "Esta visita fue anulada."),
        "checksPassed": ("Checks passed", "Puntos que cumplen"),
        "noteLabel": ("Note", "Nota"),
        "total": ("Total", "Total"),
        "details": ("Details", "Detalles"),
        "attachedFiles": ("Files kept with this visit", "Archivos guardados con esta visita"),
        "photoMissing": ("Photo not available", "Foto no disponible"),
        "fromLibrary": ("From the gallery", "De la galería"),
        "followUps": ("Follow-ups", "Seguimientos"),
        "itemCount.one": ("1 item", "1 pendiente"),
        "itemCount.other": ("{count} items", "{count} pendientes"),
        "atVisit": ("at the visit", "en la visita"),
        "open": ("Open", "Abierto"),
        "in_progress": ("In progress", "En proceso"),
        "closed": ("Closed", "Cerrado"),
        "assignee": ("Assigned to", "Responsable"),
        "due": ("Due", "Vence"),
        "reportAttached": (
            "The report of our visit is attached as a PDF.",
            "Adjuntamos el reporte de nuestra visita en PDF.",
        ),
        "reply": (
            "Reply to this email to reach {name}.",
            "Responda a este correo para comunicarse con {name}.",
        ),
    }
)
