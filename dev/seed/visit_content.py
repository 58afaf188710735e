"""Fills in a form: a sample's answers, and an unremarkable answer to each other required field."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from hashlib import sha256
from random import Random
from uuid import UUID, uuid4

from dev.seed.samples import SampleVisit
from dev.seed.scenes import PHOTO_HEIGHT, PHOTO_WIDTH, SCENE_COUNT, draw_scene
from ronda.forms.definition import ChoiceField, FormDefinition, FormField
from ronda.forms.evaluation import EvaluatedAnswer, evaluate_visit
from ronda.forms.quantities import NANOMETERS_PER_UNIT
from ronda.forms.rules import matches_rule
from ronda.visits.content import Answer, AnswerValue, RepeatInstance, VisitContent, VisitPhoto


def _choose_good_value(form_field: FormField) -> AnswerValue:
    if isinstance(form_field, ChoiceField):
        candidates = [option.id for option in form_field.options]
    elif form_field.type in ("yesNo", "passFail"):
        candidates = ["no", "yes"] if form_field.type == "yesNo" else ["pass"]
    else:
        raise ValueError(f"The sample has no value for the required field {form_field.id}.")
    rule = form_field.bad_when
    value = next(item for item in candidates if rule is None or not matches_rule(rule, item))
    return [value] if form_field.type == "multipleChoice" else value


@dataclass
class ContentBuilder:
    definition: FormDefinition
    sample: SampleVisit
    author_name: str
    started_at: datetime
    random: Random
    files: dict[UUID, bytes] = field(default_factory=dict)
    """The bytes of the photos that `build_content` added, by media id."""

    def build_content(self) -> VisitContent:
        instance_counts = {step_id: len(rows) for step_id, rows in self.sample.instances.items()}
        content = VisitContent(
            answers={},
            instances=[
                RepeatInstance(id=uuid4(), step_id=step_id, number=index + 1)
                for step_id, instance_count in instance_counts.items()
                for index in range(instance_count)
            ],
            last_instance_numbers=instance_counts,
            photos=[],
            attachments=[],
        )
        # An answer can reveal further fields, so the form is evaluated until none is new.
        visited_keys: set[str] = set()
        while True:
            answers = evaluate_visit(self.definition, content).answers
            if visited_keys.issuperset(answers):
                return content
            for key, answer in answers.items():
                if key not in visited_keys:
                    self._fill_answer(content, answer)
            visited_keys.update(answers)

    def _fill_answer(self, content: VisitContent, answer: EvaluatedAnswer) -> None:
        values = self.sample.values
        if answer.instance:
            values = values | self.sample.instances[answer.step.id][answer.instance.number - 1]
        form_field = answer.field
        note = self.sample.notes.get(form_field.id)
        if note or (form_field.type == "photos" and form_field.required):
            photo_count = self.random.randint(1, 3)
            content.photos.extend(self._take_photo(answer) for _ in range(photo_count))
        if form_field.id in values:
            value = self._convert_value(form_field, values[form_field.id])
            content.answers[answer.key] = Answer(value=value, note=note)
        elif answer.error == "required" and form_field.type != "photos":
            content.answers[answer.key] = Answer(value=_choose_good_value(form_field))

    def _convert_value(self, form_field: FormField, value: AnswerValue) -> AnswerValue:
        if form_field.type == "date" and isinstance(value, int):
            return (self.started_at + timedelta(days=value)).date().isoformat()
        if form_field.type == "measure" and isinstance(value, int | float):
            return round(value * NANOMETERS_PER_UNIT[form_field.unit])
        return self.author_name if value == "$author" else value

    def _take_photo(self, answer: EvaluatedAnswer) -> VisitPhoto:
        media_id = uuid4()
        jpeg = draw_scene(self.random.randrange(SCENE_COUNT), is_interior=self.sample.is_interior)
        self.files[media_id] = jpeg
        return VisitPhoto(
            id=media_id,
            field_id=answer.field.id,
            instance_id=answer.instance_id,
            sha256=sha256(jpeg).hexdigest(),
            size_bytes=len(jpeg),
            width=PHOTO_WIDTH,
            height=PHOTO_HEIGHT,
            taken_at=self.started_at + timedelta(seconds=20 * len(self.files)),
            lat=None,
            lng=None,
            source="camera",
            caption="",
            markup=[],
        )
