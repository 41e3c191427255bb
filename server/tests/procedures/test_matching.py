from datetime import date

import pytest

from liasse.documents.taxonomy import DocType, Subtype
from tests.procedures.candidates import create_candidate, match_candidates, match_requirement

BILL = Subtype.UTILITY_BILL


def test_takes_the_newest_issue_date_over_the_latest_upload():
    newer, older = create_candidate(BILL, "2027-01-04"), create_candidate(BILL, "2026-12-04")

    assert match_requirement("proof_of_address", [newer, older]).doc_ids == (newer.id,)


def test_breaks_an_issue_date_tie_by_the_latest_upload():
    first, second = create_candidate(BILL, "2027-01-04"), create_candidate(BILL, "2027-01-04")

    assert match_requirement("proof_of_address", [first, second]).doc_ids == (second.id,)


def test_never_matches_a_bundle():
    bundle = create_candidate(BILL, "2027-01-04", is_bundle=True)

    assert match_requirement("proof_of_address", [bundle]).reason == "no_candidate"


@pytest.mark.parametrize(
    ("issued_at", "expected_status"), [("2026-10-11", "matched"), ("2026-10-10", "missing")]
)
def test_the_last_day_of_the_age_limit_still_counts(issued_at, expected_status):
    bill = create_candidate(BILL, issued_at)

    assert match_requirement("proof_of_address", [bill]).status == expected_status


def test_valid_until_is_clamped_to_the_end_of_the_month():
    bill = create_candidate(BILL, "2026-11-30")

    assert match_requirement("proof_of_address", [bill]).valid_until == date(2027, 2, 28)


@pytest.mark.parametrize(
    ("attributes", "expected_reason"),
    [
        ({"issued_at": "2026-08-11"}, "max_age_exceeded"),
        ({}, "issue_date_missing"),
        ({"issued_at": "2027-01-04", "is_bundleable": False}, "not_bundleable"),
        ({"is_processing": True}, "processing"),
    ],
)
def test_a_missing_requirement_names_its_reason_and_nearest_candidate(attributes, expected_reason):
    bill = create_candidate(BILL, **attributes)

    match = match_requirement("proof_of_address", [bill])

    assert (match.reason, match.nearest_doc_id, match.doc_ids) == (expected_reason, bill.id, ())


def test_asks_for_the_date_of_a_bill_uploaded_to_replace_an_old_one():
    old, undated = create_candidate(BILL, "2026-08-11"), create_candidate(BILL)

    assert match_requirement("proof_of_address", [old, undated]).nearest_doc_id == undated.id


def test_passes_over_a_newer_document_that_cannot_be_bundled():
    usable = create_candidate(BILL, "2026-12-04")
    unusable = create_candidate(BILL, "2027-01-04", is_bundleable=False)

    assert match_requirement("proof_of_address", [usable, unusable]).doc_ids == (usable.id,)


@pytest.mark.parametrize(
    ("template", "code", "kind", "expected_status"),
    [
        ("rental_file", "tax_notice", Subtype.PROPERTY_TAX_NOTICE, "missing"),
        ("rental_file", "tax_notice", DocType.TAX, "matched"),
        ("rental_file", "identity", Subtype.DRIVING_LICENCE, "matched"),
        ("rental_file", "proof_of_address", DocType.PHONE_BILL, "missing"),
        ("rental_file", "employment", Subtype.STUDENT_CERTIFICATE, "matched"),
        ("loan_file", "identity", Subtype.DRIVING_LICENCE, "missing"),
        ("loan_file", "employment", Subtype.STUDENT_CERTIFICATE, "missing"),
        ("id_card_renewal", "identity", Subtype.PASSPORT, "missing"),
        ("id_card_renewal", "proof_of_address", DocType.PHONE_BILL, "matched"),
        ("passport_renewal", "identity", DocType.ID_DOCUMENT, "matched"),
        ("passport_renewal", "proof_of_address", Subtype.INCOME_TAX_NOTICE, "missing"),
    ],
)
def test_a_requirement_accepts_only_its_kinds(template, code, kind, expected_status):
    candidate = create_candidate(kind, "2027-01-04")

    assert match_requirement(code, [candidate], template=template).status == expected_status


@pytest.mark.parametrize(
    ("template", "expires_at", "expected_reason"),
    [
        ("rental_file", date(2027, 1, 11), None),
        ("rental_file", date(2027, 1, 10), "expired"),
        ("id_card_renewal", date(2022, 1, 11), None),
        ("id_card_renewal", date(2022, 1, 10), "expired"),
        ("id_card_renewal", date.max, None),
    ],
)
def test_an_id_is_held_to_the_expiry_rule_of_the_template(template, expires_at, expected_reason):
    card = create_candidate(Subtype.ID_CARD, expires_at=expires_at)

    assert match_requirement("identity", [card], template=template).reason == expected_reason


@pytest.mark.parametrize(
    ("kind", "expected_year"), [(Subtype.PASSPORT, 2030), (Subtype.ID_CARD, 2035)]
)
def test_an_id_with_no_expiry_is_given_the_latest_possible_one(kind, expected_year):
    match = match_requirement("identity", [create_candidate(kind, "2020-02-12")])

    assert (match.valid_until, match.is_expiry_estimated) == (date(expected_year, 2, 12), True)


def test_an_id_with_no_date_matches_and_asks_for_its_expiry():
    match = match_requirement("identity", [create_candidate(Subtype.ID_CARD)])

    assert (match.status, match.needs_expiry_date) == ("matched", True)


def test_flags_a_bill_that_will_be_too_old_at_the_appointment():
    bill = create_candidate(BILL, "2026-10-15")

    match = match_requirement("proof_of_address", [bill], appointment_date=date(2027, 1, 22))

    assert (match.reason, match.is_too_old_at_appointment) == ("max_age_exceeded", True)


def test_ignores_a_past_appointment():
    bill = create_candidate(BILL, "2026-10-01")

    match = match_requirement("proof_of_address", [bill], appointment_date=date(2026, 12, 1))

    assert (match.reason, match.is_too_old_at_appointment) == ("max_age_exceeded", False)


def test_a_pick_replaces_the_automatic_match():
    older, newer = create_candidate(BILL, "2026-12-04"), create_candidate(BILL, "2027-01-04")
    picks = {"proof_of_address": (older.id,)}

    assert match_requirement("proof_of_address", [older, newer], picks=picks).doc_ids == (older.id,)


def test_a_pick_is_held_to_the_age_limit():
    old, recent = create_candidate(BILL, "2026-08-04"), create_candidate(BILL, "2027-01-04")
    picks = {"proof_of_address": (old.id, recent.id)}

    match = match_requirement("proof_of_address", [old, recent], picks=picks)

    assert (match.reason, match.nearest_doc_id) == ("max_age_exceeded", old.id)


def test_automatic_matching_resumes_when_a_picked_document_is_gone():
    bill = create_candidate(BILL, "2027-01-04")

    match = match_requirement("proof_of_address", [bill], picks={"proof_of_address": ("deleted",)})

    assert (match.doc_ids, match.picked_doc_ids) == ((bill.id,), ())


def test_a_rental_file_drops_a_bank_statement_from_picks_and_extras():
    statement = create_candidate(DocType.BANK_STATEMENT, "2027-01-04")

    checklist = match_candidates(
        [statement], picks={"payslips": (statement.id,)}, extra_doc_ids=(statement.id,)
    )

    assert checklist.bundle_doc_ids == []


def test_a_skipped_requirement_is_not_missing():
    checklist = match_candidates([], template="loan_file", skipped_codes=frozenset({"payslips"}))

    assert (checklist.required_count, checklist.missing_required_count) == (5, 4)


def test_a_document_is_bundled_once_in_template_order():
    receipt = create_candidate(Subtype.RENT_RECEIPT, "2027-01-04")
    card, extra = create_candidate(Subtype.ID_CARD), create_candidate(DocType.OTHER)

    checklist = match_candidates([extra, receipt, card], extra_doc_ids=(extra.id, card.id))

    assert checklist.bundle_doc_ids == [card.id, receipt.id, extra.id]
