"""The inputs, result and failures of bundling. All of them cross a process boundary."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import date
from enum import StrEnum


class PostalItemKind(StrEnum):
    LETTER = "letter"
    PARCEL = "parcel"


@dataclass(frozen=True)
class PowerOfAttorney:
    principal_name: str
    principal_address: str
    proxy_name: str
    item_kind: PostalItemKind
    tracking_number: str | None
    town: str


@dataclass(frozen=True)
class BundleSource:
    document_id: str
    section_title: str
    title: str
    page_count: int
    is_identity: bool = False
    # False for an original whose rendition has not been derived yet.
    is_normalized: bool = True


@dataclass(frozen=True)
class BundleRequest:
    title: str
    owner_name: str | None
    built_on: date
    sources: tuple[BundleSource, ...]
    max_size_bytes: int
    has_cover_page: bool = True
    watermark_text: str | None = None
    power_of_attorney: PowerOfAttorney | None = None


@dataclass(frozen=True)
class Bundle:
    content: bytes
    page_count: int


class SourceUnusableError(Exception):
    def __init__(self, document_id: str) -> None:
        super().__init__(document_id)
        self.document_id = document_id


class BundleTooLargeError(Exception):
    """`smallest_size_bytes` is None where no `max_size_bytes` would be enough."""

    def __init__(self, smallest_size_bytes: int | None) -> None:
        super().__init__(smallest_size_bytes)
        self.smallest_size_bytes = smallest_size_bytes


@contextmanager
def attribute_errors_to(document_id: str) -> Iterator[None]:
    """Parsers raise arbitrary exception types on damaged input."""
    try:
        yield
    except Exception as error:
        raise SourceUnusableError(document_id) from error
