"""Values for the `str.format` placeholders in a layout's text."""

import unicodedata
from collections.abc import Callable
from dataclasses import dataclass
from datetime import date

from babel.dates import format_date
from dateutil.relativedelta import relativedelta

OFFSET_UNITS = {"d": "days", "m": "months", "y": "years"}


def to_ascii_upper(text: str) -> str:
    return unicodedata.normalize("NFKD", text).encode("ascii", "ignore").decode().upper()


def format_long_date(value: date) -> str:
    return format_date(value, "'1er' MMMM y" if value.day == 1 else "d MMMM y", "fr")


DATE_FORMATTERS: dict[str, Callable[[date], str]] = {
    "long": format_long_date,
    "nbsp": lambda value: format_long_date(value).replace(" ", "\u00a0"),
    "title": lambda value: format_date(value, "dd MMMM y", "fr").title(),
    "upper": lambda value: to_ascii_upper(format_date(value, "dd MMMM y", "fr")),
    "upper_month": lambda value: to_ascii_upper(format_date(value, "MMMM y", "fr")),
}


@dataclass(frozen=True)
class DatePlaceholder:
    """`{issued[+15d]:long}`: optional offsets, then a DATE_FORMATTERS key or a CLDR pattern."""

    value: date

    def __getitem__(self, offset: str) -> "DatePlaceholder":
        delta = relativedelta(**{OFFSET_UNITS[offset[-1]]: int(offset[:-1])})
        return DatePlaceholder(self.value + delta)

    def __format__(self, pattern: str) -> str:
        if pattern in DATE_FORMATTERS:
            return DATE_FORMATTERS[pattern](self.value)
        return format_date(self.value, pattern or "dd/MM/y", "fr")


@dataclass(frozen=True)
class AmountPlaceholder:
    """`{total}` or `{total[20%]}`, with French separators."""

    value: float

    def __getitem__(self, percentage: str) -> "AmountPlaceholder":
        return AmountPlaceholder(self.value * float(percentage.removesuffix("%")) / 100)

    def __format__(self, pattern: str) -> str:
        return format(self.value, pattern or ",.2f").replace(",", " ").replace(".", ",")
