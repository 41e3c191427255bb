from dataclasses import asdict

import pytest
from sqlalchemy import select

from liasse.database.metadata import load_metadata
from tests.guards.operations import OPERATIONS, build_request
from tests.guards.records import create_records

PUBLIC_OPERATION_IDS = {
    "checkHealth",
    "signUp",
    "resendVerification",
    "verifyEmail",
    "signIn",
    "refreshSession",
    "signOut",
    "requestPasswordReset",
}
PRIVATE_OPERATIONS = [each for each in OPERATIONS if each.id not in PUBLIC_OPERATION_IDS]

# Maps each id field to an attribute of Records, or to None if it names no user's record.
RECORD_ATTRIBUTE_BY_FIELD = {
    "document_id": "document_id",
    "docId": "document_id",
    "docIds": "document_id",
    "documentIds": "document_id",
    "extraDocIds": "document_id",
    "procedure_id": "procedure_id",
    "procedureId": "procedure_id",
    "task_id": "task_id",
    "share_id": "share_id",
    "connection_id": "connection_id",
    "connectionId": "connection_id",
    "entry_id": "entry_id",
    "uploadDocument.id": "document_id",
    "createProcedure.id": "procedure_id",
    "createTask.id": "task_id",
    "requestId": None,
    "org_id": None,
    "orgId": None,
    "code": None,
}
# Every other case is a 404.
EXPECTED_STATUS_BY_CASE = {
    # The client chose an id that is taken.
    "uploadDocument.id": 409,
    "createProcedure.id": 409,
    "createTask.id": 409,
    # Unknown ids are ignored, since a document may have been deleted since it was seen.
    "markDocumentsSeen.documentIds": 204,
}


def list_id_cases():
    """Raises KeyError for an id field that RECORD_ATTRIBUTE_BY_FIELD lacks."""
    for operation in PRIVATE_OPERATIONS:
        for field in operation.fields:
            case = f"{operation.id}.{field.name}"
            if field.is_id or field.location == "path":
                key = case if case in RECORD_ATTRIBUTE_BY_FIELD else field.name
                if attribute := RECORD_ATTRIBUTE_BY_FIELD[key]:
                    yield case, operation, field, attribute


def send_foreign_ids(user, records, other_records):
    status_by_case = {}
    for case, operation, field, attribute in list_id_cases():
        other_id = getattr(other_records, attribute)
        request = build_request(operation, records)
        request.set_value(field, [other_id] if field.is_list else other_id)
        status_by_case[case] = request.send_request(user).status_code
    return status_by_case


def read_rows(engine):
    with engine.connect() as connection:
        tables = load_metadata().tables.values()
        return {table.name: connection.execute(select(table)).all() for table in tables}


@pytest.fixture
def other_records(other_user, run_jobs):
    other_records = create_records(other_user)
    run_jobs()
    return other_records


def test_every_private_operation_needs_a_token(client, records):
    statuses = {
        operation.id: build_request(operation, records).send_request(client).status_code
        for operation in PRIVATE_OPERATIONS
    }

    assert statuses == dict.fromkeys(statuses, 401)


def test_generated_requests_reach_the_owner_s_records(user, records):
    """Otherwise a refusal in the other tests could come from the request itself."""
    codes = {}
    for operation in PRIVATE_OPERATIONS:
        if (response := build_request(operation, records).send_request(user)).is_error:
            codes[operation.id] = response.json()["code"]

    assert codes == {"submitReceipt": "receipt_invalid", "completeConsent": "token_invalid"}


def test_another_user_s_id_is_refused(user, records, other_records):
    statuses = send_foreign_ids(user, records, other_records)

    assert statuses == {case: EXPECTED_STATUS_BY_CASE.get(case, 404) for case in statuses}


def test_another_user_s_id_changes_no_row(engine, user, records, other_records):
    rows = read_rows(engine)

    send_foreign_ids(user, records, other_records)

    assert read_rows(engine) == rows


def test_no_read_returns_another_user_s_ids(user, records, other_user, other_records):
    reads = [operation for operation in PRIVATE_OPERATIONS if operation.method == "GET"]

    text = "".join(build_request(operation, records).send_request(user).text for operation in reads)

    assert [each for each in (other_user.id, *asdict(other_records).values()) if each in text] == []
