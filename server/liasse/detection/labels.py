"""Finds the value that belongs to a label: after it, beside it or under it."""

import re
from collections.abc import Iterable, Iterator

from liasse.detection.dates import PrintedPeriod
from liasse.detection.layout import Page, Word, is_same_row
from liasse.detection.patterns import compile_pattern
from liasse.detection.rules.labels import CONNECTOR, OTHER_DOCUMENT_PREFIX, OTHER_DOCUMENT_SUFFIX

# In text heights, between the middles of a label and of the value under it.
MAX_ROW_DISTANCE = 4
_PREFIX_LENGTH = 40


def find_labelled_values(
    page: Page, labels: Iterable[str], values: list[PrintedPeriod]
) -> Iterator[PrintedPeriod]:
    """Yield the members of `values` that any of `labels` introduces."""
    for label in labels:
        for match in compile_pattern(label).finditer(page.text):
            if not _refers_to_other_document(page, match):
                yield from _find_values(page, match, values)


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
    label_start = max(match.start(), match.end() - len(page.get_prefix(match.end())))
    label = page.get_box(label_start, match.end())
    following = next((value for value in values if value.start >= match.end()), None)
    separator = page.text[match.end() : following.start] if following else ""
    if following is None or not _is_connector(separator):
        return _find_below(page, label, values)
    if "\n" not in separator:
        return [following]
    below = _find_below(page, label, values)
    if is_same_row(label, page.get_box(following.start, following.start)):
        return [following, *below]
    is_wrapped_sentence = page.text[: following.start].endswith((" le\n", " du\n", "\nle "))
    return [following] if is_wrapped_sentence and not below else below


def _is_connector(text: str) -> bool:
    return re.fullmatch(CONNECTOR, text) is not None


def _overlaps_horizontally(first: Word, second: Word) -> bool:
    return first.left < second.right and second.left < first.right


def _find_below(page: Page, label: Word, values: list[PrintedPeriod]) -> list[PrintedPeriod]:
    """Return the value in the first cell under `label`, unless it has a label of its own."""
    cell = _find_cell_below(page, label)
    if cell is None:
        return []
    in_cell = [value for value in values if page.get_cell(value.start) is cell]
    aligned = [value for value in in_cell if _overlaps_horizontally(label, value.box)]
    if not aligned:
        # A short label and its value may be aligned differently within one column.
        aligned = [value for value in in_cell if _is_connector(page.get_prefix(value.start))]
    if len(aligned) != 1 or re.search("[a-z]{3}", _strip_connector(page, aligned[0])):
        return []
    return aligned


def _strip_connector(page: Page, value: PrintedPeriod) -> str:
    prefix = page.get_prefix(value.start)
    return "" if _is_connector(prefix) else prefix


def _find_cell_below(page: Page, label: Word) -> Word | None:
    cells = (
        cell
        for cell in page.cells
        if 0.6 * label.height < cell.middle - label.middle
        and cell.middle - label.middle <= MAX_ROW_DISTANCE * max(label.height, cell.height)
        and cell.left - label.height < label.right
        and label.left < cell.right
        and any(character.isalnum() for character in cell.text)
    )
    return min(cells, key=lambda cell: cell.middle, default=None)
