"""Two companies that hold every kind of record, and a client for every kind of caller."""

from dataclasses import dataclass
from uuid import UUID, uuid4, uuid5

import httpx
from sqlalchemy import update

from ronda.accounts.models import User
from ronda.clock import get_current_time
from ronda.database import open_transaction
from tests.support.clients import UserClient, read_json, sign_up_user
from tests.support.media import create_image, describe_attachment, describe_photo, upload_media
from tests.support.records import (
    build_content,
    create_customer,
    create_site,
    publish_form,
    remove_member,
    submit_visit,
)
from tests.support.snapshots import read_all_rows, replace_all_rows

PHOTO = create_image((16, 12))
LOGO = create_image((16, 12), image_format="PNG")
ATTACHMENT = b"%PDF-1.7\n"
VISIT_NOTE = "Falta el barandal del lado norte"


def build_note_payload(visit_id, photos=()):
    ids = {"noteId": uuid4(), "followUpId": uuid5(visit_id, "rails"), "visitId": visit_id}
    return ids | {"text": "Fixed", "photos": photos, "createdAt": get_current_time()}


class SampleCompany:
    """Everyone in it has a subscription, so that only a role can stand in their way."""

    def __init__(self, client_options, name):
        self._client_options = client_options
        self.admin = self.create_user().create_company(name)
        self.id = self.admin.company_id
        self.author = self.add_member("field")
        self.join_code = self.admin.pull_page()["company"]["joinCode"]
        self.requester = self._add_requester()
        self.invitee = self._add_invitee()
        self.form = publish_form(self.admin)
        self.customer_ids = [create_customer(self.admin) for _ in range(2)]
        self.site_ids = [create_site(self.admin, self.customer_ids[0]) for _ in range(2)]
        self.media_ids = {}
        self.unsent_photo = describe_photo(PHOTO)
        self.visit_id = self._submit_visit_with_files()
        self.follow_up_id = uuid5(self.visit_id, "rails")

    def create_user(self):
        return sign_up_user(self._client_options).start_trial()

    def add_member(self, role):
        return self.create_user().join_company(self.id, role=role)

    def add_former_member(self, role):
        client = self.add_member(role)
        remove_member(self.admin, client)
        return client

    def _add_requester(self):
        client = self.create_user()
        read_json(client.post("/memberships", json={"joinCode": self.join_code}))
        client.membership_id = UUID(client.get_membership(self.id)["id"])
        return client

    def _add_invitee(self):
        client = self.create_user()
        client.membership_id = uuid4()
        payload = {"membershipId": client.membership_id, "email": client.email, "role": "admin"}
        self.admin.apply_operation("member.invite", payload)
        with open_transaction() as session:
            statement = update(User).filter_by(id=client.user_id)
            session.execute(statement.values(email_verified_at=get_current_time()))
        return client

    def _submit_visit_with_files(self):
        photo, note_photo, logo_id = describe_photo(PHOTO), describe_photo(PHOTO), uuid4()
        attachment = describe_attachment(ATTACHMENT)
        files = {"photos": [photo, self.unsent_photo], "attachments": [attachment]}
        content = build_content({"rails": "fail"}, {"rails": VISIT_NOTE}, **files)
        subject = {"customerId": self.customer_ids[0], "siteId": self.site_ids[0]}
        visit_id = submit_visit(self.author, self.form, content=content, **subject)
        self.author.apply_operation("followUp.addNote", build_note_payload(visit_id, [note_photo]))
        self.admin.apply_operation("company.edit", {"changes": {"logoMediaId": logo_id}})
        for kind, client, media_id, file_content in [
            ("photo", self.author, photo["id"], PHOTO),
            ("attachment", self.author, attachment["id"], ATTACHMENT),
            ("note_photo", self.author, note_photo["id"], PHOTO),
            ("logo", self.admin, logo_id, LOGO),
        ]:
            read_json(upload_media(client, media_id, file_content))
            self.media_ids[kind] = media_id
        return visit_id


@dataclass(frozen=True)
class Scenario:
    company: SampleCompany
    other_company: SampleCompany
    callers: dict[str, httpx.Client | UserClient]
    """By their relation to `company`."""
    rows: set[tuple[str, str]]

    def restore_rows(self):
        replace_all_rows(self.rows)


def create_scenario(client_options):
    company = SampleCompany(client_options, "Peña Flooring")
    other_company = SampleCompany(client_options, "Stone Roofing")
    callers = {
        "anonymous": httpx.Client(**client_options),
        "other_admin": other_company.admin,
        "requested": company.requester,
        "invited": company.invitee,
        "removed_admin": company.add_former_member("admin"),
        "removed_field": company.add_former_member("field"),
        "viewer": company.add_member("viewer"),
        "field": company.add_member("field"),
        "author": company.author,
        "manager": company.add_member("manager"),
        "admin": company.admin,
    }
    return Scenario(company, other_company, callers, read_all_rows())
