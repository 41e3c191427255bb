from datetime import date

import pytest

from liasse.documents.date_rules import find_date_error
from liasse.documents.models import Document
from liasse.documents.taxonomy import DocType

TODAY = date(2026, 12, 31)
PASSPORT = Document(issued_at=date(2020, 5, 4), expires_at=date(2026, 5, 3))


def get_refused_fields(response):
    return response.json()["details"]["fields"]


@pytest.mark.parametrize(
    ("document", "values"),
    [
        (Document(), {"issued_at": TODAY, "expires_at": TODAY}),
        (Document(doc_type=DocType.PROOF_OF_ADDRESS), {"period_month": "2027-01"}),
        (Document(doc_type=DocType.PAYSLIP), {"period_month": "2026-12"}),
        (Document(doc_type=DocType.PAYSLIP, period_month="2027-01"), {"period_month": "2027-01"}),
        (PASSPORT, {"issued_at": date(2026, 6, 1), "expires_at": date(2036, 5, 31)}),
        (PASSPORT, {"issued_at": date(2026, 6, 1), "expires_at": None}),
    ],
)
def test_possible_dates_are_accepted(document, values):
    assert find_date_error(document, values, TODAY) is None


@pytest.mark.parametrize(
    ("document", "values", "field_name", "reason"),
    [
        (Document(), {"issued_at": date(2027, 1, 1)}, "issuedAt", "date_in_future"),
        (Document(), {"period_month": "2027-02"}, "periodMonth", "period_in_future"),
        (
            Document(),
            {"doc_type": DocType.BANK_STATEMENT, "period_month": "2027-01"},
            "periodMonth",
            "period_in_future",
        ),
        (PASSPORT, {"expires_at": date(2020, 5, 3)}, "expiresAt", "expiry_before_issue"),
        (PASSPORT, {"issued_at": date(2026, 5, 4)}, "issuedAt", "issue_after_expiry"),
    ],
)
def test_impossible_date_is_refused_under_its_field(document, values, field_name, reason):
    error = find_date_error(document, values, TODAY)

    assert error.details == {"fields": [{"name": field_name, "reason": reason}]}


def test_upload_with_a_future_issue_date_is_refused(user):
    response = user.upload_file(issuedAt="2199-01-01")

    assert get_refused_fields(response) == [{"name": "issuedAt", "reason": "date_in_future"}]


def test_edit_is_checked_against_the_stored_issue_date(user):
    document = user.add_document(issuedAt="2020-05-04")

    response = user.patch(f"/documents/{document['id']}", json={"expiresAt": "2020-05-03"})

    assert get_refused_fields(response) == [{"name": "expiresAt", "reason": "expiry_before_issue"}]


@pytest.mark.parametrize("text", ["04/01/2026", "20260104", "86400"])
def test_date_in_another_format_is_refused_with_the_expected_one(user, text):
    response = user.upload_file(issuedAt=text)

    assert response.json()["message"] == "issuedAt: date must have the format YYYY-MM-DD"
