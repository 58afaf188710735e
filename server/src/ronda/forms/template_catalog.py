"""Loads the ready-made templates from the JSON files in `templates/`."""

import hashlib
from functools import cache
from importlib.resources import files

from ronda.forms.definition import FormDefinition
from ronda.forms.schemas import Template, TemplateList

# In the order of the gallery.
TEMPLATE_KEYS = (
    "qualityInspection",
    "punchList",
    "safetyWalk",
    "dailyJobLog",
    "vehicleCheck",
    "customerVisit",
    "measure",
)


@cache
def load_templates() -> TemplateList:
    """Return every template, with a version that changes whenever one of them does."""
    templates = [Template(key=key, definition=load_template(key)) for key in TEMPLATE_KEYS]
    content = "".join(template.model_dump_json() for template in templates)
    version = hashlib.sha256(content.encode()).hexdigest()[:16]
    return TemplateList(version=version, templates=templates)


def load_template(key: str) -> FormDefinition:
    """Return a new copy of the definition of the template `key`."""
    template_file = files("ronda.forms") / "templates" / f"{key}.json"
    return FormDefinition.model_validate_json(template_file.read_bytes(), extra="forbid")
