import pytest

from tests.procedures.scenarios import ProcedureClient, add_bill, add_id_card


@pytest.fixture
def rental(user):
    """A rental file with no document yet."""
    return ProcedureClient(user, "rental_file")


@pytest.fixture
def id_card(user):
    return add_id_card(user)


@pytest.fixture
def bill(user):
    return add_bill(user)


@pytest.fixture
def ready_rental(rental, id_card, bill):
    return rental


@pytest.fixture
def build_bundle(run_jobs):
    def run_build(procedure, **options):
        response = procedure.request_bundle(**options)
        assert response.status_code == 202, response.text
        run_jobs()
        return procedure.read_procedure()

    return run_build
