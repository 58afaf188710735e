import pytest

from tests.support.records import publish_form


@pytest.fixture
def form(admin):
    return publish_form(admin)


@pytest.fixture
def coworker(sign_up, company_id):
    """A second field user, who reads Spanish."""
    client = sign_up("Inés Vega", email="coworker@example.com", language="es")
    return client.join_company(company_id, role="field").start_trial()
