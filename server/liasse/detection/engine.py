"""Turns a document's pages into a Detection."""

from collections.abc import Iterable
from dataclasses import replace
from datetime import date

from liasse.detection import fields
from liasse.detection.classifier import select_rule
from liasse.detection.dates import DatedPage, scan_dates
from liasse.detection.identity import reconcile_identity_dates
from liasse.detection.layout import Page
from liasse.detection.mrz import MachineReadableZone, read_mrz
from liasse.detection.result import Detection
from liasse.detection.rules.identity import IDENTITY_RULES
from liasse.detection.rules.labels import EXPLICIT_DATE
from liasse.detection.rules.schema import Rule
from liasse.documents.taxonomy import DocType


def detect_from_pages(
    pages: list[Page], today: date, later_pages: Iterable[Page] = ()
) -> Detection:
    """`later_pages` is consumed only for a kind of document that is dated at its end."""
    mrz = next((zone for page in pages if (zone := read_mrz(page.text, today))), None)
    rule = _select_identity_rule(mrz, pages) if mrz else select_rule(pages)
    if rule and rule.is_dated_at_end:
        pages = [*pages, *later_pages]
    dated_pages = [scan_dates(page, today) for page in pages]
    if rule is None or rule.is_periodic:
        dated_pages = fields.exclude_reprint_dates(dated_pages)
    if rule is None:
        detection = Detection(issued_at=fields.find_labelled_date(EXPLICIT_DATE, dated_pages))
    else:
        detection = _apply_rule(rule, dated_pages)
    if detection.doc_type is DocType.ID_DOCUMENT:
        detection = reconcile_identity_dates(detection, dated_pages, mrz)
    if detection.issued_at and detection.issued_at > min(today, detection.expires_at or today):
        return replace(detection, issued_at=None)
    return detection


def _apply_rule(rule: Rule, dated_pages: list[DatedPage]) -> Detection:
    pages = [dated.page for dated in dated_pages]
    issued_at = fields.find_issue_date(rule, dated_pages)
    period_month = fields.find_period_month(rule, dated_pages)
    income_years = fields.find_income_years(rule, pages)
    # A document that was reissued long after its period must not pass for the latest one.
    if issued_at and income_years and issued_at.year - 1 not in income_years:
        issued_at = None
    if issued_at and period_month and fields.is_far_from_period(issued_at, period_month):
        issued_at = None
    return Detection(
        doc_type=rule.doc_type,
        subtype=rule.subtype,
        issued_at=issued_at,
        period_month=period_month,
        expires_at=fields.find_expiry_date(rule, dated_pages),
        issuer=fields.find_issuer(rule, pages),
    )


def _select_identity_rule(mrz: MachineReadableZone, pages: list[Page]) -> Rule:
    rule = select_rule(pages)
    if mrz.subtype is None and rule and rule.doc_type is DocType.ID_DOCUMENT:
        return rule
    return next(rule for rule in IDENTITY_RULES if rule.subtype is mrz.subtype)
