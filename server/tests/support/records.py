"""Creates forms, customers, visits and follow-up changes through operations."""

from datetime import timedelta
from typing import NamedTuple
from uuid import UUID, uuid4, uuid5

from ronda.clock import get_current_time
from tests.support.definitions import DEFINITION


class PublishedForm(NamedTuple):
    id: UUID
    version_id: UUID


def get_past_time(**duration):
    return get_current_time() - timedelta(**duration)


def read_failure(result):
    """Return the outcome and the error code of an operation's result."""
    return result["outcome"], result["error"] and result["error"]["code"]


def build_publish_payload(**overrides):
    return {
        "formId": uuid4(),
        "formVersionId": uuid4(),
        "baseVersion": 0,
        "templateKey": None,
        "definition": DEFINITION,
    } | overrides


def publish_form(client, **overrides):
    payload = build_publish_payload(**overrides)
    client.apply_operation("form.publish", payload)
    return PublishedForm(payload["formId"], payload["formVersionId"])


def build_customer_payload(**overrides):
    contact = {"contactName": None, "phone": None, "email": None}
    return {"customerId": uuid4(), "name": "Lakeside Homes", **contact} | overrides


def create_customer(client, **overrides):
    payload = build_customer_payload(**overrides)
    client.apply_operation("customer.create", payload)
    return payload["customerId"]


def build_site_payload(customer_id):
    location = {"address": None, "lat": None, "lng": None}
    return {"siteId": uuid4(), "customerId": customer_id, "name": "Oak Street", **location}


def create_site(client, customer_id, **overrides):
    payload = build_site_payload(customer_id)
    client.apply_operation("site.create", payload | overrides)
    return payload["siteId"]


def build_content(values=None, notes=None, **overrides):
    """Return a `VisitContent` with `values` and `notes` by answer key."""
    values = {"rails": "pass"} if values is None else values
    answers = {
        key: {"value": value, "note": (notes or {}).get(key)} for key, value in values.items()
    }
    collections = {"instances": [], "lastInstanceNumbers": {}, "photos": [], "attachments": []}
    return {"answers": answers, **collections} | overrides


def build_instance(number):
    return {"id": uuid4(), "stepId": "items", "number": number}


def build_attachment():
    file = {"fileName": "plan.pdf", "sha256": "a" * 64, "sizeBytes": 100}
    return {"id": uuid4(), "fieldId": None, "instanceId": None, **file}


def build_visit_payload(form, **overrides):
    return {
        "visitId": uuid4(),
        "formVersionId": form.version_id,
        "customerId": None,
        "siteId": None,
        "workOrder": None,
        "startedAt": get_past_time(minutes=20),
        "submittedAt": get_current_time(),
        "lat": None,
        "lng": None,
        "gpsAccuracyM": None,
        "content": build_content(),
    } | overrides


def submit_visit(client, form, **overrides):
    payload = build_visit_payload(form, **overrides)
    client.apply_operation("visit.submit", payload)
    return payload["visitId"]


def submit_bad_visit(client, form):
    """Submit a visit whose one bad answer is `rails`."""
    return submit_visit(client, form, content=build_content({"rails": "fail"}))


def build_change(kind, key, value):
    return {"kind": kind, "key": key, "value": value}


def build_edit_payload(changes, **overrides):
    """Return the payload of any edit. `overrides` names the record."""
    return {"baseRevision": 1, "editedAt": get_current_time(), "changes": changes} | overrides


def edit_visit(client, visit_id, *changes, **overrides):
    client.apply_operation("visit.edit", build_edit_payload(changes, visitId=visit_id, **overrides))


def build_follow_up_edit(visit_id, changes, answer_key="rails", **overrides):
    follow_up_id = uuid5(visit_id, answer_key)
    return build_edit_payload(changes, followUpId=follow_up_id, visitId=visit_id, **overrides)


def edit_follow_up(client, visit_id, changes, **overrides):
    client.apply_operation("followUp.edit", build_follow_up_edit(visit_id, changes, **overrides))


def set_role(admin, member, role, *, has_field_role=False):
    payload = {"membershipId": member.membership_id, "role": role, "hasFieldRole": has_field_role}
    admin.apply_operation("member.setRole", payload)


def remove_member(admin, member):
    admin.apply_operation("member.remove", {"membershipId": member.membership_id})
