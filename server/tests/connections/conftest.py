import pytest

from tests.connections.helpers import Driver


@pytest.fixture
def driver(user, services):
    return Driver(user, services)


@pytest.fixture
def other_driver(other_user, services):
    return Driver(other_user, services)
