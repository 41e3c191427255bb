"""Reconciles the printed dates of an identity document with its machine-readable zone."""

from dataclasses import replace
from datetime import date

from dateutil.relativedelta import relativedelta

from liasse.detection.dates import DatedPage
from liasse.detection.labels import find_labelled_values
from liasse.detection.mrz import MachineReadableZone
from liasse.detection.result import Detection
from liasse.detection.rules.identity import MAX_VALIDITY_YEARS, VALIDITY_YEARS
from liasse.detection.rules.labels import BIRTH_DATE


def reconcile_identity_dates(
    detection: Detection, pages: list[DatedPage], mrz: MachineReadableZone | None
) -> Detection:
    mrz_expiry = mrz.expires_at if mrz else None
    issued_at, expires_at = detection.issued_at, mrz_expiry or detection.expires_at
    birth_dates = _find_birth_dates(pages, mrz)
    if issued_at in birth_dates:
        issued_at = None
    if expires_at in birth_dates:
        expires_at = None

    # OCR often loses a card's tiny labels. Two dates one validity period apart confirm each other.
    days = {value.last_day for dated in pages for value in dated.dates} - birth_dates
    pairs = [
        (first_day, last_day)
        for first_day in ([issued_at] if issued_at else days)
        for last_day in ([expires_at] if expires_at else days)
        if _is_validity_period(first_day, last_day)
    ]
    if len(pairs) == 1:
        issued_at, expires_at = pairs[0]

    if issued_at and expires_at:
        latest_expiry = issued_at + relativedelta(years=MAX_VALIDITY_YEARS)
        if not issued_at < expires_at <= latest_expiry:
            issued_at, expires_at = None, mrz_expiry
    return replace(detection, issued_at=issued_at, expires_at=expires_at)


def _find_birth_dates(pages: list[DatedPage], mrz: MachineReadableZone | None) -> set[date]:
    birth_dates = set()
    for dated in pages:
        labelled = list(find_labelled_values(dated.page, [BIRTH_DATE], dated.dates))
        for value in dated.dates:
            if value in labelled or (mrz and f"{value.last_day:%y%m%d}" == mrz.birth_date_digits):
                birth_dates.add(value.last_day)
    return birth_dates


def _is_validity_period(first_day: date, last_day: date) -> bool:
    return any(
        0 <= (first_day + relativedelta(years=years) - last_day).days <= 1
        for years in VALIDITY_YEARS
    )
