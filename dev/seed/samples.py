"""The structure of companies.json."""

from pathlib import Path

from pydantic import TypeAdapter

from ronda.members.schemas import Role
from ronda.schemas import ApiModel, Language
from ronda.visits.content import AnswerValue


class SampleLogin(ApiModel):
    email: str
    password: str
    display_name: str
    language: Language


class SampleVisit(ApiModel):
    template_key: str
    values: dict[str, AnswerValue]
    """By field id. A date is days after the visit, and a length is in its field's unit."""
    instances: dict[str, list[dict[str, AnswerValue]]] = {}
    """The values of each instance, by the id of the repeating step."""
    notes: dict[str, str] = {}
    is_interior: bool = True


class SampleSite(ApiModel):
    name: str
    address: str
    lat: float
    lng: float


class SampleCustomer(ApiModel):
    name: str
    contact_name: str
    phone: str
    email: str
    sites: list[SampleSite]


class SampleCompany(ApiModel):
    name: str
    language: Language
    phone: str
    admin_email: str
    member_roles: dict[str, Role]
    """By email address."""
    crew_emails: list[str]
    supervisor_email: str
    """Works the follow-ups and corrects visits."""
    follow_up_request: str
    follow_up_reply: str
    customers: list[SampleCustomer]
    visits: list[SampleVisit]


def load_sample_logins() -> list[SampleLogin]:
    path = Path(__file__).parents[1] / "testLogins.json"
    return TypeAdapter(list[SampleLogin]).validate_json(path.read_bytes())


def load_sample_companies() -> list[SampleCompany]:
    path = Path(__file__).with_name("companies.json")
    return TypeAdapter(list[SampleCompany]).validate_json(path.read_bytes())
