"""Signed-in HTTP clients."""

from uuid import UUID, uuid4

import httpx
from pydantic_core import to_jsonable_python

from ronda.clock import get_current_time
from ronda.companies.change_counter import increment_change_counter
from ronda.database import open_transaction
from ronda.members.models import Membership

PASSWORD = "correct horse battery"


def build_client_options(base_url, transport):
    return {"base_url": base_url, "transport": transport, "timeout": 60, "trust_env": False}


def read_json(response):
    """Return the body of a response that must have succeeded."""
    assert response.is_success, f"{response.status_code} {response.text}"
    return response.json()


def read_error(response):
    """Return the status and the error code of a response."""
    return response.status_code, response.json().get("code")


class UserClient(httpx.Client):
    """One user's phone. `company_id` and `membership_id` are those of the latest company."""

    def __init__(self, *, session_response, **options):
        self.token = session_response["token"]
        super().__init__(headers={"Authorization": f"Bearer {self.token}"}, **options)
        self.user_id = UUID(session_response["account"]["user"]["id"])
        self.email = session_response["account"]["user"]["email"]
        self.device_id = uuid4()
        self.company_id = None
        self.membership_id = None

    def get_account(self):
        return read_json(self.get("/me"))

    def get_membership(self, company_id):
        memberships = self.get_account()["memberships"]
        return next((item for item in memberships if item["companyId"] == str(company_id)), None)

    def create_company(self, name="Peña Flooring", time_zone="America/Chicago"):
        self.company_id = uuid4()
        body = {"name": name, "defaultLanguage": "en", "timeZone": time_zone}
        read_json(self.post("/companies", json={"id": str(self.company_id), **body}))
        self.membership_id = UUID(self.get_membership(self.company_id)["id"])
        return self

    def join_company(self, company_id, *, role, has_field_role=False):
        """Become an active member directly, which queues no mail."""
        self.company_id = company_id
        self.membership_id = uuid4()
        with open_transaction() as session:
            session.add(
                Membership(
                    id=self.membership_id,
                    company_id=company_id,
                    user_id=self.user_id,
                    role=role,
                    has_field_role=has_field_role,
                    status="active",
                    change_counter=increment_change_counter(session, company_id=company_id),
                )
            )
        return self

    def start_trial(self):
        read_json(self.post("/billing/trial"))
        return self

    def build_operation(self, operation_type, payload):
        return {
            "id": uuid4(),
            "companyId": self.company_id,
            "schemaVersion": 1,
            "type": operation_type,
            "payload": payload,
        }

    def post_operations(self, operations, **request_fields):
        """Push a batch and return the response. Payloads may hold UUIDs, datetimes and models."""
        body = {"deviceId": self.device_id, "sentAt": get_current_time(), "operations": operations}
        return self.post("/sync/operations", json=to_jsonable_python(body | request_fields))

    def push_operations(self, operations, **request_fields):
        return read_json(self.post_operations(operations, **request_fields))["results"]

    def push_operation(self, operation_type, payload):
        return self.push_operations([self.build_operation(operation_type, payload)])[0]

    def apply_operation(self, operation_type, payload):
        """Push an operation that must succeed."""
        result = self.push_operation(operation_type, payload)
        assert result["outcome"] == "applied", result
        return result

    def pull_page(self, cursor=None):
        parameters = {} if cursor is None else {"cursor": cursor}
        return read_json(self.get(f"/companies/{self.company_id}/changes", params=parameters))


def sign_up_user(client_options, display_name="Noor Haddad", *, email=None, language="en"):
    body = {
        "email": email or f"user-{uuid4().hex[:8]}@example.com",
        "password": PASSWORD,
        "displayName": display_name,
        "language": language,
    }
    response = httpx.Client(**client_options).post("/auth/sign-up", json=body)
    return UserClient(session_response=read_json(response), **client_options)


def sign_in_user(client_options, email):
    body = {"email": email, "password": PASSWORD}
    response = httpx.Client(**client_options).post("/auth/sign-in", json=body)
    return UserClient(session_response=read_json(response), **client_options)
