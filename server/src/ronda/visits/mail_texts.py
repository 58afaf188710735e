"""The wording of mails about visits and follow-ups."""

from ronda.texts import TextCatalog

_TEXTS = {
    "badResults.one": ("1 bad result", "1 mal resultado"),
    "badResults.other": ("{count} bad results", "{count} malos resultados"),
    "badResultsHeading": ("Bad results", "Malos resultados"),
    "updated": ("Updated: {summary}", "Actualizado: {summary}"),
    "submitted": (
        "{name} submitted a visit that needs follow-up.",
        "{name} envió una visita que necesita seguimiento.",
    ),
    "corrected": (
        "{name} changed this visit. This is revision {revision}.",
        "{name} modificó esta visita. Esta es la revisión {revision}.",
    ),
    "assigned.one": ("1 follow-up assigned to you", "Se le asignó 1 seguimiento"),
    "assigned.other": (
        "{count} follow-ups assigned to you",
        "Se le asignaron {count} seguimientos",
    ),
    "assignedBy": ("{name} assigned you this work.", "{name} le asignó este trabajo."),
    "openFollowUps": (
        "Open Follow-ups in Ronda to see the photos, add notes and close each item.",
        "Abra Seguimientos en Ronda para ver las fotos, agregar notas y cerrar cada pendiente.",
    ),
    "form": ("Form", "Formulario"),
    "customerId": ("Customer", "Cliente"),
    "siteId": ("Site", "Obra"),
    "workOrder": ("Work order", "Orden de trabajo"),
    "voidReason": ("Reason for voiding", "Motivo de anulación"),
    "author": ("Logged by", "Registrada por"),
    "submittedAt": ("Submitted", "Enviada"),
    "note": ("Note: {note}", "Nota: {note}"),
    "dueDate": ("Due {date}", "Vence el {date}"),
    "removedAnswer": ("An answer that was removed", "Una respuesta que se quitó"),
    "changesHeading": ("What changed", "Qué cambió"),
    "blank": ("(blank)", "(en blanco)"),
    "instance": ("Items", "Elementos"),
    "photo": ("Photos", "Fotos"),
    "attachment": ("Files", "Archivos"),
    "added.one": ("1 added", "Se agregó 1"),
    "added.other": ("{count} added", "Se agregaron {count}"),
    "removed.one": ("1 removed", "Se quitó 1"),
    "removed.other": ("{count} removed", "Se quitaron {count}"),
    "changed.one": ("1 changed", "Se modificó 1"),
    "changed.other": ("{count} changed", "Se modificaron {count}"),
    "omitted": ("And {count} more in Ronda", "Y {count} más en Ronda"),
}

VISIT_TEXTS = TextCatalog(_TEXTS)
translate_text = VISIT_TEXTS.translate_text
translate_count = VISIT_TEXTS.translate_count
