"""The default form definition, and builders of others."""


def build_field(field_id, field_type, **properties):
    """Return a field whose label is its id."""
    return {"id": field_id, "type": field_type, "labelEn": field_id, "labelEs": ""} | properties


def build_step(step_id, *fields, is_repeating=False):
    repeat = {"itemLabelEn": "Item", "itemLabelEs": ""} if is_repeating else None
    return {"id": step_id, "labelEn": step_id, "labelEs": "", "fields": fields, "repeat": repeat}


_BAD_WHEN_FAILED = {"op": "equals", "value": "fail"}
_CHECKS_STEP = {
    "id": "checks",
    "labelEn": "Checks",
    "labelEs": "Revisión",
    "fields": [
        build_field(
            "rails",
            "passFail",
            labelEn="Guardrails",
            labelEs="Barandas",
            required=True,
            badWhen=_BAD_WHEN_FAILED,
        ),
        build_field(
            "ladders", "passFail", labelEn="Ladders", labelEs="Escaleras", badWhen=_BAD_WHEN_FAILED
        ),
        build_field("remarks", "note", labelEn="Remarks", labelEs="Comentarios"),
    ],
}
_ITEMS_STEP = {
    "id": "items",
    "labelEn": "Items",
    "labelEs": "Pendientes",
    "repeat": {"itemLabelEn": "Item", "itemLabelEs": "Pendiente"},
    "fields": [
        build_field("room", "text", labelEn="Room", labelEs="Cuarto", semanticRole="instanceTitle"),
        build_field("defect", "text", labelEn="Defect", labelEs="Defecto"),
        build_field(
            "finish", "passFail", labelEn="Finish", labelEs="Acabado", badWhen=_BAD_WHEN_FAILED
        ),
        build_field(
            "due", "date", labelEn="Due date", labelEs="Fecha límite", semanticRole="dueDate"
        ),
    ],
}
DEFINITION = {
    "titleEn": "Site check",
    "titleEs": "Revisión de obra",
    "icon": "hardHat",
    "tone": "amber",
    "customerRequirement": "optional",
    "allowPassRemaining": False,
    "steps": [_CHECKS_STEP, _ITEMS_STEP],
}


def build_definition(*steps, **overrides):
    return DEFINITION | {"steps": steps} | overrides
