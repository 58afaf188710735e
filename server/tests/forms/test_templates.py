from uuid import uuid4

import pytest

from ronda.forms.answer_keys import build_answer_key
from ronda.forms.definition_checks import find_definition_errors
from ronda.forms.evaluation import evaluate_visit
from ronda.forms.formatting import format_answer
from ronda.forms.quantities import NANOMETERS_PER_UNIT
from ronda.forms.template_catalog import TEMPLATE_KEYS, load_template
from ronda.visits.content import VisitContent
from tests.support.clients import read_json

INCH = NANOMETERS_PER_UNIT["in"]
FOOT = NANOMETERS_PER_UNIT["ft"]
TILED_ROOM = {"roomLength": 20 * FOOT, "roomWidth": 10 * FOOT, "floorProduct": "tile"}


def evaluate_template(key, values, **instance_values_by_step):
    instances = []
    for step_id, instance_values in instance_values_by_step.items():
        for number, field_values in enumerate(instance_values, start=1):
            instance_id = uuid4()
            instances.append({"id": instance_id, "stepId": step_id, "number": number})
            for field_id, value in field_values.items():
                values = values | {build_answer_key(field_id, instance_id): value}
    content = VisitContent(
        answers={answer_key: {"value": value} for answer_key, value in values.items()},
        instances=instances,
        last_instance_numbers={},
        photos=[],
        attachments=[],
    )
    return evaluate_visit(load_template(key), content)


def list_step_ids(evaluation):
    return [evaluated_step.step.id for evaluated_step in evaluation.steps]


def list_bad_field_ids(evaluation):
    return [answer.field.id for answer in evaluation.bad_answers]


def list_text_pairs(definition):
    yield definition.title_en, definition.title_es
    yield definition.description_en, definition.description_es
    for step in definition.steps:
        yield step.label_en, step.label_es
        if step.repeat:
            yield step.repeat.item_label_en, step.repeat.item_label_es
        for field in step.fields:
            yield field.label_en, field.label_es
            if field.help_en or field.help_es:
                yield field.help_en, field.help_es
            yield from ((option.en, option.es) for option in getattr(field, "options", []))


def test_lists_the_templates_with_the_version_of_the_account(field_user):
    template_list = read_json(field_user.get("/templates"))

    assert tuple(template["key"] for template in template_list["templates"]) == TEMPLATE_KEYS
    assert template_list["version"] == field_user.get_account()["templatesVersion"]


def test_templates_need_a_session(anonymous):
    assert anonymous.get("/templates").status_code == 401


@pytest.mark.parametrize("key", TEMPLATE_KEYS)
def test_template_can_be_published_unchanged(key):
    assert find_definition_errors(load_template(key)) == []


@pytest.mark.parametrize("key", TEMPLATE_KEYS)
def test_template_has_every_text_in_both_languages(key):
    assert [pair for pair in list_text_pairs(load_template(key)) if not all(pair)] == []


def test_an_interior_safety_walk_skips_the_specialized_steps():
    evaluation = evaluate_template("safetyWalk", {"work": ["none"]})

    assert len(evaluation.steps) == 7


@pytest.mark.parametrize(
    ("depth_inches", "expected_ids"),
    [(47, set()), (48, {"trenchExit"}), (60, {"trenchExit", "trenchProtection"})],
)
def test_trench_depth_shows_questions_without_being_a_bad_result(depth_inches, expected_ids):
    values = {"work": ["excavation"], "trenchDepth": depth_inches * INCH}

    evaluation = evaluate_template("safetyWalk", values)

    assert evaluation.answers.keys() & {"trenchExit", "trenchProtection"} == expected_ids
    assert list_bad_field_ids(evaluation) == []


def test_a_failed_safety_check_that_is_not_fixed_needs_an_owner_and_a_due_date():
    values = {"hardHats": "fail", "failureSeverity": "serious", "failuresFixed": "no"}

    answers = evaluate_template("safetyWalk", values).answers

    assert answers["failureOwner"].error == "required"
    assert answers["failureDueDate"].error == "required"


def test_an_inspection_before_install_asks_for_moisture_instead_of_rooms():
    values = {"stage": "beforeInstall", "startingTrades": ["flooring"]}

    evaluation = evaluate_template("qualityInspection", values)

    assert list_step_ids(evaluation) == ["scope", "readiness", "moisture", "close"]


@pytest.mark.parametrize(
    ("floor_type", "expected_ids"), [("narrowWood", []), ("wideWood", ["wideMoistureDifference"])]
)
def test_the_moisture_limit_depends_on_the_board_width(floor_type, expected_ids):
    scope = {"stage": "beforeInstall", "startingTrades": ["flooring"], "floorType": floor_type}
    readings = {"subfloorType": "wood", "subfloorMoisture": 11, "flooringMoisture": 8}

    evaluation = evaluate_template("qualityInspection", scope | readings)

    assert list_bad_field_ids(evaluation) == expected_ids


def test_a_clean_punch_walk_is_complete_without_items():
    assert evaluate_template("punchList", {"walkType": "prePunch", "itemsFound": "no"}).is_complete


def test_each_open_punch_item_is_a_bad_result_and_requires_a_return_date():
    items = [{"itemStatus": "open"}, {"itemStatus": "fixed"}, {"itemStatus": "open"}]

    evaluation = evaluate_template("punchList", {"itemsFound": "yes"}, items=items)

    assert list_bad_field_ids(evaluation) == ["itemStatus", "itemStatus"]
    assert evaluation.answers["returnDate"].error == "required"


@pytest.mark.parametrize(
    ("values", "expected_date"),
    [({}, "2027-01-15"), ({"defaultDueDate": "2027-01-12"}, "2027-01-12")],
)
def test_punch_items_are_due_on_the_return_date_unless_another_is_given(values, expected_date):
    walk = {"itemsFound": "yes", "returnDate": "2027-01-15"}

    evaluation = evaluate_template("punchList", walk | values, items=[{"itemStatus": "open"}])

    assert evaluation.find_role_answer("dueDate").value == expected_date


def test_the_daily_log_totals_labor_hours():
    crews = [{"crewSize": 3, "crewHours": 8}, {"crewSize": 2, "crewHours": 4.5}]

    evaluation = evaluate_template("dailyJobLog", {"workPerformed": "yes"}, crews=crews)

    assert evaluation.answers["totalLaborHours"].value == 33


@pytest.mark.parametrize(
    ("room", "carton_size", "expected_count"),
    [({"roomLength": 150 * INCH, "roomWidth": 123 * INCH}, 23.4, 7), ({}, 20, 11)],
)
def test_the_measure_orders_whole_cartons_with_waste(room, carton_size, expected_count):
    values = {"trades": ["flooring"], "tileCartonSize": carton_size}

    evaluation = evaluate_template(
        "measure", values, rooms=[TILED_ROOM | room | {"floorWaste": 10}]
    )

    assert evaluation.answers["tileCartons"].value == expected_count


def test_the_measure_subtracts_an_island():
    island = TILED_ROOM | {"roomLength": 6 * FOOT, "roomWidth": 3 * FOOT, "isCutout": "yes"}

    evaluation = evaluate_template("measure", {"trades": ["flooring"]}, rooms=[TILED_ROOM, island])

    assert format_answer(evaluation.answers["tileOrder"], "en") == "182 sq ft"


def test_the_measure_adds_the_pitch_only_to_a_footprint():
    plane = {"planeLength": 50 * FOOT, "planeWidth": 20 * FOOT, "planePitchPercent": 11.8}
    planes = [plane | {"planeBasis": "footprint"}, plane | {"planeBasis": "slope"}]

    evaluation = evaluate_template("measure", {"trades": ["roofing"]}, roofPlanes=planes)

    assert format_answer(evaluation.answers["roofSquares"], "en") == "21.18 squares"
