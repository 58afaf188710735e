"""The limit on a visit that depends on its form, and so cannot be part of a schema."""

from collections import Counter
from http import HTTPStatus

from ronda.errors import ApiError
from ronda.forms.definition import FormDefinition
from ronda.visits.content import VisitContent

MAX_QUESTION_COUNT = 100_000


def require_question_limit(definition: FormDefinition, content: VisitContent) -> None:
    """Count each field once per instance of its step, answered or not, as evaluation does."""
    instance_counts = Counter(instance.step_id for instance in content.instances)
    question_count = sum(
        len(step.fields) * (instance_counts[step.id] if step.repeat else 1)
        for step in definition.steps
    )
    if question_count > MAX_QUESTION_COUNT:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "limitExceeded",
            f"The visit has {question_count} questions; the limit is {MAX_QUESTION_COUNT}.",
        )
