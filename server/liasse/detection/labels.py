"""Finds the value that belongs to a label: after it, beside it or under it."""

import re
from collections.abc import Iterable, Iterator
from itertools import islice

from liasse.detection.dates import PrintedPeriod
from liasse.detection.layout import MAX_ROW_OFFSET, Page, Word, is_same_row
from liasse.detection.patterns import compile_pattern
from liasse.detection.rules.labels import CONNECTOR, OTHER_DOCUMENT_PREFIX, OTHER_DOCUMENT_SUFFIX

# In text heights, between the middles of a label and of the value under it.
MAX_ROW_DISTANCE = 4
# Each occurrence of a label scans the page, so their number bounds the running time.
MAX_LABEL_COUNT = 60
_PREFIX_LENGTH = 40


def find_labelled_values(
    page: Page, labels: Iterable[str], values: list[PrintedPeriod]
) -> Iterator[PrintedPeriod]:
    """Yield the members of `values` that any of `labels` introduces."""
    for match in _find_labels(page, labels):
        if not _refers_to_other_document(page, match):
            yield from _find_values(page, match, values)


def exclude_labelled_values(
    page: Page, labels: Iterable[str], values: list[PrintedPeriod]
) -> list[PrintedPeriod]:
    """Return the members of `values` that none of `labels` introduces."""
    excluded = {
        value for match in _find_labels(page, labels) for value in _find_values(page, match, values)
    }
    return [value for value in values if value not in excluded]


def _find_labels(page: Page, labels: Iterable[str]) -> Iterator[re.Match[str]]:
    for label in labels:
        yield from islice(compile_pattern(label).finditer(page.text), MAX_LABEL_COUNT)


def _refers_to_other_document(page: Page, match: re.Match[str]) -> bool:
    prefix = page.text[max(0, match.start() - _PREFIX_LENGTH) : match.start()]
    return bool(
        compile_pattern(OTHER_DOCUMENT_PREFIX).search(prefix)
        or re.match(OTHER_DOCUMENT_SUFFIX, page.text[match.end() :])
    )


def _find_values(
    page: Page, match: re.Match[str], values: list[PrintedPeriod]
) -> list[PrintedPeriod]:
    """Return two values when the layout is ambiguous, so that the caller sees a conflict."""
    suffix = page.text[match.end() :].partition("\n")[0]
    following = next((value for value in values if value.start >= match.end()), None)
    if following and not _is_connector(page.text[match.end() : following.start]):
        following = None
    if following and following.start <= match.end() + len(suffix):
        return [following]
    if re.match(r"\W*(?:le |du )?\S*\d", suffix):
        # The label has its value in its own cell, but that value is not among `values`.
        return []

    label_start = max(match.start(), match.end() - len(page.get_prefix(match.end())))
    label = page.get_box(label_start, match.end())
    found = _find_below(page, label, values)
    if _is_connector(suffix):
        found += _find_beside(page, label, values)
    if not found and following and _continues_label(page, label, following):
        return [following]
    return found


def _is_connector(text: str) -> bool:
    return re.fullmatch(CONNECTOR, text) is not None


def _continues_label(page: Page, label: Word, value: PrintedPeriod) -> bool:
    """Return whether `value` ends the label's row, or a sentence that wrapped after "le"."""
    is_wrapped = page.text.endswith((" le\n", " du\n", "\nle "), 0, value.start)
    return is_wrapped or is_same_row(label, page.get_cell(value.start))


def _find_beside(page: Page, label: Word, values: list[PrintedPeriod]) -> list[PrintedPeriod]:
    cells = (
        cell
        for cell in page.cells
        if cell.left >= label.right and is_same_row(label, cell) and not _is_connector(cell.text)
    )
    cell = min(cells, key=lambda cell: cell.left, default=None)
    return [value for value in _select_in_cell(page, cell, values) if _opens_cell(page, value)]


def _find_below(page: Page, label: Word, values: list[PrintedPeriod]) -> list[PrintedPeriod]:
    """Return the value in the first cell under `label`, unless it has a label of its own."""
    cells = (
        cell
        for cell in page.cells
        if _is_below(label, cell) and any(character.isalnum() for character in cell.text)
    )
    in_cell = _select_in_cell(page, min(cells, key=lambda cell: cell.middle, default=None), values)
    # The columns of a tight table merge into one cell, where the alignment decides.
    aligned = [
        value for value in in_cell if value.box.left < label.right and label.left < value.box.right
    ]
    return [
        value
        for value in aligned or in_cell[:1]
        if _opens_cell(page, value)
        or (value in aligned and not re.search("[a-z]{3}", page.get_prefix(value.start)))
    ]


def _is_below(label: Word, cell: Word) -> bool:
    distance = cell.middle - label.middle
    return (
        MAX_ROW_OFFSET * label.height
        < distance
        <= MAX_ROW_DISTANCE * max(label.height, cell.height)
        and cell.left - label.height < label.right
        and label.left < cell.right
    )


def _select_in_cell(
    page: Page, cell: Word | None, values: list[PrintedPeriod]
) -> list[PrintedPeriod]:
    return [value for value in values if page.get_cell(value.start) is cell]


def _opens_cell(page: Page, value: PrintedPeriod) -> bool:
    return _is_connector(page.get_prefix(value.start))
