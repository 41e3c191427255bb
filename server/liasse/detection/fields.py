"""Extracts the dates, the period and the issuer that a rule describes."""

from collections.abc import Iterable
from dataclasses import replace
from datetime import date

from dateutil.relativedelta import relativedelta

from liasse.detection.dates import DatedPage, PrintedPeriod
from liasse.detection.labels import exclude_labelled_values, find_labelled_values
from liasse.detection.layout import Page
from liasse.detection.patterns import compile_pattern
from liasse.detection.rules.issuers import TRANSACTION_PREFIX
from liasse.detection.rules.labels import NON_ISSUE_DATE, PRINT_DATE, UNNAMED_DATE
from liasse.detection.rules.schema import Patterns, Rule

MAX_MONTHLY_PERIOD_DAYS = 45
# The longest usual time from the end of a period to the issue of its document.
MAX_ISSUE_DELAY_DAYS = 92


def exclude_reprint_dates(pages: list[DatedPage]) -> list[DatedPage]:
    """Drop each date of printing that comes long after every other date of the document."""
    has_period = any(dated.ranges for dated in pages)
    labels = (*PRINT_DATE, *UNNAMED_DATE) if has_period else PRINT_DATE
    print_dates = {
        value for dated in pages for value in find_labelled_values(dated.page, labels, dated.dates)
    }
    other_days = {value.last_day for dated in pages for value in dated.dates}
    other_days -= {value.last_day for value in print_dates}
    other_days |= {value.last_day for dated in pages for value in (*dated.ranges, *dated.months)}
    reprint_dates = {
        value
        for value in print_dates
        if other_days and (value.last_day - max(other_days)).days > MAX_ISSUE_DELAY_DAYS
    }
    return [
        replace(dated, dates=[value for value in dated.dates if value not in reprint_dates])
        for dated in pages
    ]


def is_far_from_period(issued_at: date, period_month: str) -> bool:
    first_day = date.fromisoformat(f"{period_month}-01")
    last_day: date = first_day + relativedelta(day=31)
    is_early = (first_day - issued_at).days > MAX_MONTHLY_PERIOD_DAYS
    return is_early or (issued_at - last_day).days > MAX_ISSUE_DELAY_DAYS


def find_issue_date(rule: Rule, pages: list[DatedPage]) -> date | None:
    return (
        find_labelled_date(rule.issue_labels, pages)
        or _find_end_date(rule.closing_labels, pages)
        or _find_last_balance_date(rule.balance_labels, pages)
    )


def find_labelled_date(label_groups: Iterable[Patterns], pages: list[DatedPage]) -> date | None:
    """Use the first group of labels that has a value, on the first page where it has one."""
    candidates = [
        (dated.page, exclude_labelled_values(dated.page, NON_ISSUE_DATE, dated.dates))
        for dated in pages
    ]
    for labels in label_groups:
        for page, dates in candidates:
            if values := list(find_labelled_values(page, labels, dates)):
                return _get_unique_date(values)
    return None


def find_expiry_date(rule: Rule, pages: list[DatedPage]) -> date | None:
    return _find_end_date(rule.expiry_labels, pages)


def find_period_month(rule: Rule, pages: list[DatedPage]) -> str | None:
    """Return the month that holds most of the labelled period."""
    for labels in rule.period_labels:
        for dated in pages:
            periods = sorted(dated.ranges + dated.months, key=lambda period: period.start)
            months = {
                f"{period.first_day + (period.last_day - period.first_day) / 2:%Y-%m}"
                for period in find_labelled_values(dated.page, labels, periods)
                if period.is_legible
                and 0 <= (period.last_day - period.first_day).days <= MAX_MONTHLY_PERIOD_DAYS
            }
            if months:
                return months.pop() if len(months) == 1 else None
    return None


def find_income_years(rule: Rule, pages: list[Page]) -> set[int]:
    if rule.income_year is None:
        return set()
    pattern = compile_pattern(rule.income_year)
    return {int(match["year"]) for page in pages for match in pattern.finditer(page.text)}


def find_issuer(rule: Rule, pages: list[Page]) -> str | None:
    """Return the first known issuer in reading order, outside a statement's transactions."""
    for page in pages:
        mentions = [
            (match.start(), name)
            for name, pattern in rule.issuers.items()
            for match in compile_pattern(pattern).finditer(page.text)
            if not compile_pattern(TRANSACTION_PREFIX).search(page.get_prefix(match.start()))
        ]
        if mentions:
            return min(mentions, key=lambda mention: mention[0])[1]
    return None


def _find_end_date(labels: Iterable[str], pages: list[DatedPage]) -> date | None:
    for label in labels:
        for dated in pages:
            values = sorted(dated.dates + dated.ranges, key=lambda value: value.start)
            if labelled := list(find_labelled_values(dated.page, [label], values)):
                return _get_unique_date(labelled)
    return None


def _find_last_balance_date(labels: Patterns, pages: list[DatedPage]) -> date | None:
    days = {
        value.last_day
        for dated in pages
        for value in find_labelled_values(dated.page, labels, dated.dates)
        if value.is_legible
    }
    return max(days) if len(days) == 2 else None


def _get_unique_date(values: list[PrintedPeriod]) -> date | None:
    days = {value.last_day for value in values if value.is_legible}
    return days.pop() if len(days) == 1 else None
