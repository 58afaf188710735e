import pytest

from tests.support.records import publish_form


@pytest.fixture
def form(admin):
    return publish_form(admin)
