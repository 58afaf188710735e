"""The handler of each operation type. A handler checks its own permission and never commits."""

from collections.abc import Callable

from ronda.companies.operations import edit_company
from ronda.customers.service import (
    create_customer,
    create_site,
    edit_customer,
    edit_site,
    merge_customers,
    merge_sites,
)
from ronda.follow_ups.service import add_follow_up_note, edit_follow_up
from ronda.forms.service import archive_form, publish_form
from ronda.members.operations import approve_member, invite_member, remove_member, set_member_role
from ronda.reports.deliveries import send_report
from ronda.visits.editing import edit_visit
from ronda.visits.submission import submit_visit

HANDLERS: dict[str, Callable[..., None]] = {
    "visit.submit": submit_visit,
    "visit.edit": edit_visit,
    "customer.create": create_customer,
    "customer.edit": edit_customer,
    "customer.merge": merge_customers,
    "site.create": create_site,
    "site.edit": edit_site,
    "site.merge": merge_sites,
    "form.publish": publish_form,
    "form.archive": archive_form,
    "followUp.edit": edit_follow_up,
    "followUp.addNote": add_follow_up_note,
    "report.send": send_report,
    "company.edit": edit_company,
    "member.invite": invite_member,
    "member.approve": approve_member,
    "member.setRole": set_member_role,
    "member.remove": remove_member,
}

# These can change the caller's own permissions for the rest of the batch.
ACCESS_CHANGING_TYPES = frozenset({"member.setRole", "member.remove"})
# These handlers decide for themselves whether to accept a former member's work.
LATE_DELIVERY_TYPES = frozenset({"visit.submit", "customer.create", "site.create"})
