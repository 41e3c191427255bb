from liasse.accounts.models import Plan
from tests.connections.helpers import Driver
from tests.guards.operations import OPERATIONS, build_request
from tests.guards.records import create_records
from tests.support.queries import record_statements


def count_statements(engine, user, records):
    counts = {}
    for operation in (each for each in OPERATIONS if each.method == "GET"):
        with record_statements(engine) as statements:
            build_request(operation, records).send_request(user).raise_for_status()
        counts[operation.id] = len(statements)
    return counts


def test_no_read_makes_more_queries_for_more_rows(engine, services, user, records):
    driver = Driver(user, services)
    user.set_columns(plan=Plan.PREMIUM)
    driver.connect_organization("bnp-paribas")
    counts = count_statements(engine, user, records)

    for org_id, bank_id in [("orange", "credit-agricole"), ("maif", "boursobank")]:
        create_records(user, org_id)
        driver.connect_organization(bank_id)

    assert count_statements(engine, user, records) == counts
