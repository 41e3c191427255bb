from datetime import date

from liasse.documents.taxonomy import DocType, Subtype
from tests.procedures.candidates import create_candidate, match_requirement


def create_payslips(*issue_dates):
    return [create_candidate(DocType.PAYSLIP, issued_at) for issued_at in issue_dates]


def list_ids(candidates):
    return tuple(candidate.id for candidate in candidates)


def list_missing_periods(match):
    return [period.name for period in match.periods if not period.doc_ids]


def test_takes_three_consecutive_months_newest_first():
    payslips = create_payslips("2027-01-02", "2026-12-02", "2026-11-02", "2026-10-02")

    assert match_requirement("payslips", payslips).doc_ids == list_ids(payslips[:3])


def test_holds_only_the_newest_to_the_age_limit():
    match = match_requirement("payslips", create_payslips("2026-11-30", "2026-10-31", "2026-09-30"))

    assert (match.status, match.valid_until) == ("matched", date(2027, 1, 30))


def test_a_series_that_is_too_old_bundles_nothing():
    match = match_requirement("payslips", create_payslips("2026-10-31", "2026-09-30", "2026-08-31"))

    assert (match.reason, match.doc_ids) == ("max_age_exceeded", ())


def test_names_the_missing_month():
    match = match_requirement("payslips", create_payslips("2026-12-31", "2026-10-31"))

    assert (match.reason, list_missing_periods(match)) == ("incomplete_series", ["2026-11"])


def test_an_incomplete_series_keeps_what_it_has():
    payslips = create_payslips("2026-12-31", "2026-10-31")

    assert match_requirement("payslips", payslips).doc_ids == list_ids(payslips)


def test_the_period_month_overrides_the_issue_month():
    payslip = create_candidate(DocType.PAYSLIP, "2027-01-05", period_month="2026-12")

    assert list_missing_periods(match_requirement("payslips", [payslip])) == ["2026-10", "2026-11"]


def test_a_reissued_old_payslip_does_not_shift_the_series():
    reissued = create_candidate(DocType.PAYSLIP, "2027-01-05", period_month="2026-10")
    payslips = [*create_payslips("2026-12-31", "2026-11-30"), reissued]

    assert match_requirement("payslips", payslips).status == "matched"


def test_a_month_takes_the_payslips_of_both_employers():
    payslips = create_payslips("2026-12-31", "2026-12-28", "2026-11-30", "2026-10-31")

    assert match_requirement("payslips", payslips).doc_ids == list_ids(payslips)


def test_reports_that_the_missing_month_may_be_the_one_being_read():
    pending = create_candidate(DocType.PAYSLIP, "2026-11-30", is_processing=True)

    match = match_requirement("payslips", [*create_payslips("2026-12-31", "2026-10-31"), pending])

    assert (match.reason, match.nearest_doc_id) == ("processing", pending.id)


def test_asks_for_the_date_of_a_payslip_added_to_an_incomplete_series():
    payslips = create_payslips("2026-12-31", "2026-10-31", None)

    assert match_requirement("payslips", payslips).reason == "issue_date_missing"


def test_a_loan_file_names_the_missing_tax_year():
    notices = [
        create_candidate(Subtype.INCOME_TAX_NOTICE, day) for day in ("2026-07-28", "2024-07-28")
    ]

    match = match_requirement("tax_notice", notices, template="loan_file")

    assert list_missing_periods(match) == ["2025"]


def test_a_pick_is_taken_as_a_complete_series():
    payslips = create_payslips("2026-12-31", "2026-06-30")

    match = match_requirement("payslips", payslips, picks={"payslips": list_ids(payslips)})

    assert match.status == "matched"
