"""Finds the dates and periods printed on a page, in the formats of French documents."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date

from dateutil.relativedelta import relativedelta

from liasse.detection.layout import Page, Word

# Below this Tesseract confidence, a well-formed date too often has a misread digit.
MIN_CONFIDENCE = 60
MAX_YEARS_AHEAD = 20

_MONTH_PATTERNS = (
    "jan(?:v(?:ier)?)?",
    "fev(?:r(?:ier)?)?",
    "mars?",
    "avr(?:il)?",
    "mai",
    "jui?n",
    "jui?l(?:l(?:et)?)?",
    "aout?",
    "sep(?:t(?:embre)?)?",
    "oct(?:obre)?",
    "nov(?:embre)?",
    "dec(?:embre)?",
)
MONTH_NAME = rf"(?:{'|'.join(_MONTH_PATTERNS)})(?![a-z])\.?"

# OCR reads the superscript of "1er" as a sign, and its digit as a letter.
_DAY = r"(?P<day>[1li]\s?er|1\s?[°\"*]r?|\d\d?)"
_YEAR = r"(?P<year>(?:19|20)\d\d|\d\d)"
_FULL_YEAR = r"(?P<year>(?:19|20)\d\d)"
_START = r"(?<![\d/])(?<!\d[.,-])"
_END = r"(?![\d/]|[.,:h]\d)"

_DATE_FORMATS = tuple(
    re.compile(_START + pattern + _END)
    for pattern in (
        rf"{_FULL_YEAR}[-/](?P<month>\d\d)[-/](?P<day>\d\d)",
        rf"(?P<day>\d\d?) ?(?P<separator>[/.-]) ?(?P<month>\d\d?) ?(?P=separator) ?{_YEAR}",
        rf"(?P<day>\d\d)[ .,]{{1,2}}(?P<month>\d\d)[ .,]{{1,2}}{_FULL_YEAR}",
        rf"{_DAY}[\s/.-]?(?P<month>{MONTH_NAME})(?:[ /-]|\n(?=\d{{4}}))?{_YEAR}",
    )
)
_MONTH_FORMATS = tuple(
    re.compile(_START + pattern + _END)
    for pattern in (
        rf"(?<![a-z])(?<!\d )(?<!\der )(?P<month>{MONTH_NAME})[\s/-]?{_FULL_YEAR}",
        rf"(?P<month>\d\d) ?[/.-] ?{_FULL_YEAR}",
        rf"{_FULL_YEAR}[/-](?P<month>\d\d)(?!-\d)",
    )
)
_RANGE_SEPARATOR = re.compile(
    r"\s?(?:inclus\s)?(?:(?:jusqu\s)?au|a|-|>|→|fin(?: de periode)?)[\s:]{0,3}"
)
# The start of "du 1er au 31 janvier 2027" or "du 15/12 au 14/01/2027".
_PARTIAL_RANGE_START = re.compile(
    rf"{_START}{_DAY}(?:[\s/.](?P<month>\d\d|{MONTH_NAME}))?\s?au\s?\Z"
)


@dataclass(frozen=True)
class PrintedPeriod:
    """A date, a month or a range at `page.text[start:end]`. A single date has equal bounds."""

    first_day: date
    last_day: date
    start: int
    end: int
    box: Word

    @property
    def is_legible(self) -> bool:
        return self.box.confidence >= MIN_CONFIDENCE


@dataclass(frozen=True)
class DatedPage:
    """`dates` excludes the bounds of `ranges`, which are never issue dates."""

    page: Page
    dates: list[PrintedPeriod]
    ranges: list[PrintedPeriod]
    months: list[PrintedPeriod]


def scan_dates(page: Page, today: date) -> DatedPage:
    dates = _remove_overlaps(list(_find_dates(page, today)))
    ranges = list(_find_ranges(page, dates))
    months = _remove_overlaps(list(_find_months(page)))
    return DatedPage(
        page,
        dates=[item for item in dates if not _overlaps_any(item, ranges)],
        ranges=ranges,
        months=[item for item in months if not _overlaps_any(item, dates)],
    )


def expand_year(year: int, today: date) -> int:
    if year >= 100:
        return year
    return 2000 + year if 2000 + year <= today.year + MAX_YEARS_AHEAD else 1900 + year


def build_date(year: int, month: int, day: int) -> date | None:
    try:
        return date(year, month, day)
    except ValueError:
        return None


def _parse_day(text: str) -> int:
    return int(text) if text.isdigit() else 1


def _parse_month(text: str) -> int:
    if text.isdigit():
        return int(text)
    name = text.rstrip(".")
    return next(i for i, pattern in enumerate(_MONTH_PATTERNS, 1) if re.fullmatch(pattern, name))


def _locate_period(
    page: Page, first_day: date, last_day: date, start: int, end: int
) -> PrintedPeriod:
    return PrintedPeriod(first_day, last_day, start, end, page.get_box(start, end))


def _find_dates(page: Page, today: date) -> Iterator[PrintedPeriod]:
    for date_format in _DATE_FORMATS:
        for match in date_format.finditer(page.text):
            year = expand_year(int(match["year"]), today)
            if day := build_date(year, _parse_month(match["month"]), _parse_day(match["day"])):
                yield _locate_period(page, day, day, *match.span())


def _find_months(page: Page) -> Iterator[PrintedPeriod]:
    for month_format in _MONTH_FORMATS:
        for match in month_format.finditer(page.text):
            if first_day := build_date(int(match["year"]), _parse_month(match["month"]), 1):
                yield _locate_period(
                    page, first_day, first_day + relativedelta(day=31), *match.span()
                )


def _find_ranges(page: Page, dates: list[PrintedPeriod]) -> Iterator[PrintedPeriod]:
    for previous, last in zip([None, *dates], dates, strict=False):
        if previous and _RANGE_SEPARATOR.fullmatch(page.text, previous.end, last.start):
            yield _locate_period(page, previous.first_day, last.last_day, previous.start, last.end)
        elif match := _PARTIAL_RANGE_START.search(page.text, max(0, last.start - 20), last.start):
            month = _parse_month(match["month"]) if match["month"] else last.last_day.month
            year = last.last_day.year - (month > last.last_day.month)
            first_day = build_date(year, month, _parse_day(match["day"]))
            if first_day and page.text[: match.start()].rstrip(" :\n").endswith(("du", "periode")):
                yield _locate_period(page, first_day, last.last_day, match.start(), last.end)


def _overlaps_any(item: PrintedPeriod, others: list[PrintedPeriod]) -> bool:
    return any(item.start < other.end and other.start < item.end for other in others)


def _remove_overlaps(items: list[PrintedPeriod]) -> list[PrintedPeriod]:
    kept: list[PrintedPeriod] = []
    for item in sorted(items, key=lambda item: item.start):
        if not kept or item.start >= kept[-1].end:
            kept.append(item)
    return kept
