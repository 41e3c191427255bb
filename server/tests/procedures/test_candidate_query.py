from datetime import UTC, date, datetime, time, timedelta
from random import Random
from uuid import uuid4

import pytest
from sqlalchemy import insert

from liasse.database.transaction import begin_transaction
from liasse.documents.models import Document
from liasse.documents.taxonomy import DOC_TYPE_BY_SUBTYPE, DocType
from liasse.procedures.candidate_query import load_candidates
from liasse.procedures.checklist import Choices
from liasse.procedures.matching import match_template
from liasse.procedures.templates import TEMPLATES
from tests.procedures.candidates import TODAY
from tests.procedures.scenarios import ProcedureClient
from tests.support.queries import record_statements

KINDS = [(doc_type, None) for doc_type in DocType] + [
    (doc_type, subtype) for subtype, doc_type in DOC_TYPE_BY_SUBTYPE.items()
]


def insert_random_documents(services, user_id, document_count, seed, **columns):
    random = Random(seed)
    newest_date = TODAY - timedelta(random.choice([0, 200]))

    def create_row(index):
        doc_type, subtype = random.choice(KINDS)
        issued_at = newest_date - timedelta(random.randrange(1500))
        return {
            "id": str(uuid4()),
            "user_id": user_id,
            "encrypted_title": b"",
            "doc_type": doc_type,
            "subtype": subtype,
            "issued_at": random.choices([issued_at, None], [20, 1])[0],
            "expires_at": date(random.randint(2019, 2031), 6, 1),
            "user_fields": [],
            "detected_fields": [],
            "source": "upload",
            "mime": "application/pdf",
            "size_bytes": 1,
            "sha256": uuid4().hex,
            "storage_path": uuid4().hex,
            "is_bundleable": random.random() > 0.01,
            "processing_state": random.choices(["ready", "pending"], [300, 1])[0],
            "revision": index,
            "created_at": datetime(2027, 1, 1, tzinfo=UTC) + timedelta(seconds=index),
            **columns,
        }

    rows = [create_row(index) for index in range(document_count)]
    with begin_transaction(services) as transaction:
        transaction.session.connection().execute(insert(Document), rows)
    return [row["id"] for row in rows]


def query_candidates(services, user, chosen_doc_ids=()):
    with begin_transaction(services) as transaction:
        transaction.now = datetime.combine(TODAY, time(12), UTC)
        return load_candidates(transaction, user.id, TEMPLATES.keys(), chosen_doc_ids)


def match_all_templates(candidates):
    return [match_template(item, candidates, Choices(), TODAY) for item in TEMPLATES.values()]


@pytest.mark.parametrize(("seed", "document_count"), [(0, 60), (1, 400), (2, 3000), (5, 3000)])
def test_the_candidates_match_as_the_whole_safe_does(services, user, seed, document_count):
    all_ids = insert_random_documents(services, user.id, document_count, seed)

    candidates = query_candidates(services, user)

    all_documents = query_candidates(services, user, chosen_doc_ids=all_ids)
    assert len(candidates) < len(all_documents)
    assert match_all_templates(candidates) == match_all_templates(all_documents)


@pytest.mark.parametrize("doc_type", [DocType.BANK_STATEMENT, DocType.TAX])
def test_a_dense_series_matches_as_in_the_whole_safe(services, user, doc_type):
    all_ids = insert_random_documents(services, user.id, 200, 1, doc_type=doc_type, subtype=None)

    candidates = query_candidates(services, user)

    all_documents = query_candidates(services, user, chosen_doc_ids=all_ids)
    assert match_all_templates(candidates) == match_all_templates(all_documents)


def test_an_undated_pay_slip_of_a_large_safe_stays_in_its_series(services, user):
    pay_slip = {"doc_type": DocType.PAYSLIP, "subtype": None, "is_bundleable": True}
    undated = {**pay_slip, "issued_at": None}
    first_upload = datetime(2026, 12, 1, tzinfo=UTC)
    (november_id,) = insert_random_documents(
        services, user.id, 1, 0, **undated, period_month="2026-11", created_at=first_upload
    )
    insert_random_documents(services, user.id, 5, 0, **undated, period_month="2019-05")
    insert_random_documents(services, user.id, 120, 0, **pay_slip)

    assert november_id in {candidate.id for candidate in query_candidates(services, user)}


def test_the_query_count_does_not_grow_with_the_procedures(user, engine, ready_rental):
    with record_statements(engine) as with_one:
        user.get("/procedures")
    for code in TEMPLATES:
        ProcedureClient(user, code)

    with record_statements(engine) as with_six:
        user.get("/procedures")

    assert len(with_six) == len(with_one)
