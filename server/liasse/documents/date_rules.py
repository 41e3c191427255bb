"""The dates that a document cannot have. The app's `dateLimits.ts` applies the same rules."""

from collections.abc import Mapping
from datetime import date
from typing import Any

from dateutil.relativedelta import relativedelta

from liasse.documents.models import Document
from liasse.documents.taxonomy import DocType
from liasse.errors import InvalidFieldError

# They report on a month that has begun. Rent and subscriptions are billed a month ahead.
_RETROSPECTIVE_TYPES = (DocType.PAYSLIP, DocType.BANK_STATEMENT)


def find_date_error(
    document: Document, values: Mapping[str, Any], today: date
) -> InvalidFieldError | None:
    """Check the attribute `values` that are about to be written to `document`."""
    issued_at = values.get("issued_at", document.issued_at)
    expires_at = values.get("expires_at", document.expires_at)
    if values.get("issued_at") and issued_at > today:
        message = f"issuedAt {issued_at} is after today, {today}."
        return InvalidFieldError("issuedAt", "date_in_future", message)

    latest_period = _get_latest_period(values.get("doc_type", document.doc_type), today)
    period_month = values.get("period_month")
    if period_month and period_month != document.period_month and period_month > latest_period:
        message = f"periodMonth {period_month} is after the latest possible, {latest_period}."
        return InvalidFieldError("periodMonth", "period_in_future", message)

    if issued_at and expires_at and expires_at < issued_at:
        message = f"expiresAt {expires_at} is before issuedAt {issued_at}."
        if "expires_at" in values:
            return InvalidFieldError("expiresAt", "expiry_before_issue", message)
        return InvalidFieldError("issuedAt", "issue_after_expiry", message)
    return None


def _get_latest_period(doc_type: DocType | None, today: date) -> str:
    lead_month_count = 0 if doc_type in _RETROSPECTIVE_TYPES else 1
    return f"{today + relativedelta(months=lead_month_count):%Y-%m}"
