"""A valid payload of every operation type."""

from uuid import uuid4

from tests.support.jobs import REPORT_OPTIONS
from tests.support.records import (
    build_change,
    build_customer_payload,
    build_edit_payload,
    build_follow_up_edit,
    build_publish_payload,
    build_site_payload,
    build_visit_payload,
)
from tests.support.scenario import build_note_payload


def build_payloads(company):
    """Return the payloads by operation type. Each one names records of `company`."""
    customer_ids, site_ids, visit_id = company.customer_ids, company.site_ids, company.visit_id
    work_order_change = build_change("header", "workOrder", "WO-1042")
    delivery = {"deliveryId": uuid4(), "recipientEmail": "owner@example.com", "message": ""}
    role = {"role": "admin", "hasFieldRole": True}
    return {
        "visit.submit": build_visit_payload(company.form),
        "visit.edit": build_edit_payload([work_order_change], visitId=visit_id),
        "customer.create": build_customer_payload(),
        "customer.edit": build_edit_payload({"name": "Elm Homes"}, customerId=customer_ids[0]),
        "site.create": build_site_payload(customer_ids[0]),
        "site.edit": build_edit_payload({"name": "Elm Street"}, siteId=site_ids[0]),
        "site.merge": {"sourceId": site_ids[0], "targetId": site_ids[1]},
        "customer.merge": {"sourceId": customer_ids[0], "targetId": customer_ids[1]},
        "form.publish": build_publish_payload(formId=company.form.id, baseVersion=1),
        "form.archive": {"formId": company.form.id, "isArchived": True},
        "followUp.edit": build_follow_up_edit(visit_id, {"state": "closed"}),
        "followUp.addNote": build_note_payload(visit_id),
        "report.send": {"visitId": visit_id, "waitsForPhotos": False, **delivery, **REPORT_OPTIONS},
        "company.edit": {"changes": {"crewSeesAllVisits": True}},
        "member.invite": {"membershipId": uuid4(), "email": "new@example.com", "role": "admin"},
        "member.approve": {"membershipId": company.requester.membership_id, **role},
        "member.setRole": {"membershipId": company.author.membership_id, **role},
        "member.remove": {"membershipId": company.invitee.membership_id},
    }
