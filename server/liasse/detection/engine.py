"""Turns a document's pages into a Detection."""

from dataclasses import replace
from datetime import date

from liasse.detection import fields
from liasse.detection.classifier import select_rule
from liasse.detection.dates import scan_dates
from liasse.detection.identity import reconcile_identity_dates
from liasse.detection.layout import Page
from liasse.detection.mrz import MachineReadableZone, read_mrz
from liasse.detection.result import Detection
from liasse.detection.rules.identity import IDENTITY_RULES
from liasse.detection.rules.schema import Rule
from liasse.documents.taxonomy import DocType


def detect_from_pages(pages: list[Page], today: date) -> Detection:
    mrz = next((zone for page in pages if (zone := read_mrz(page.text, today))), None)
    rule = _select_identity_rule(mrz, pages) if mrz else select_rule(pages)
    if rule is None:
        return Detection()
    dated_pages = [scan_dates(page, today) for page in pages]
    detection = Detection(
        doc_type=rule.doc_type,
        subtype=rule.subtype,
        issued_at=fields.find_issue_date(rule, dated_pages),
        period_month=fields.find_period_month(rule, dated_pages),
        expires_at=fields.find_expiry_date(rule, dated_pages),
        issuer=fields.find_issuer(rule, pages),
    )
    if rule.doc_type is DocType.ID_DOCUMENT:
        detection = reconcile_identity_dates(detection, dated_pages, mrz)
    income_years = fields.find_income_years(rule, pages)
    if detection.issued_at and not _is_plausible(detection.issued_at, income_years, today):
        return replace(detection, issued_at=None)
    return detection


def _select_identity_rule(mrz: MachineReadableZone, pages: list[Page]) -> Rule:
    rule = select_rule(pages)
    if mrz.subtype is None and rule and rule.doc_type is DocType.ID_DOCUMENT:
        return rule
    return next(rule for rule in IDENTITY_RULES if rule.subtype is mrz.subtype)


def _is_plausible(issued_at: date, income_years: set[int], today: date) -> bool:
    """A notice reissued years later must not pass for the latest one."""
    return issued_at <= today and (not income_years or issued_at.year - 1 in income_years)
