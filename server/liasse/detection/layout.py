"""Puts positioned words in reading order and maps text offsets back to positions."""

from bisect import bisect_right
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace
from statistics import median

from liasse.detection.patterns import normalize_text

# Both are in text heights.
MAX_WORD_GAP = 1.3
MAX_ROW_OFFSET = 0.55
MIN_SPACED_LETTER_COUNT = 4


@dataclass(frozen=True)
class Word:
    """A word, or a run of words, on an upright page whose y axis points down."""

    text: str
    left: float
    top: float
    right: float
    bottom: float
    confidence: float = 100

    @property
    def height(self) -> float:
        return self.bottom - self.top

    @property
    def middle(self) -> float:
        return (self.top + self.bottom) / 2


def merge_words(words: Sequence[Word], separator: str = " ") -> Word:
    return Word(
        text=separator.join(word.text for word in words),
        left=min(word.left for word in words),
        top=median(word.top for word in words),
        right=max(word.right for word in words),
        bottom=median(word.bottom for word in words),
        confidence=min(word.confidence for word in words),
    )


class Page:
    """A page's normalized `text`, with one line per cell: a run of words without a wide gap."""

    def __init__(self, words: Iterable[Word]) -> None:
        normalized = (replace(word, text=normalize_text(word.text)) for word in words)
        rows = _group_rows(_split_cells(word for word in normalized if word.text))
        cells = [_join_spaced_letters(cell) for row in rows for cell in _split_cells(row)]
        self.words = [word for cell in cells for word in cell]
        self.cells = [merge_words(cell) for cell in cells]
        self.text = "\n".join(cell.text for cell in self.cells)
        self.body_height = median(word.height for word in self.words) if self.words else 0
        self._word_offsets = _get_offsets(self.words)
        self._cell_offsets = _get_offsets(self.cells)

    def get_box(self, start: int, end: int) -> Word:
        """Return the merged words that `text[start:end]` touches."""
        first_index = bisect_right(self._word_offsets, start) - 1
        last_index = bisect_right(self._word_offsets, max(start, end - 1)) - 1
        return merge_words(self.words[first_index : last_index + 1])

    def get_cell(self, offset: int) -> Word:
        return self.cells[bisect_right(self._cell_offsets, offset) - 1]

    def get_prefix(self, offset: int) -> str:
        """Return the text that precedes `offset` in its cell."""
        return self.text[self.text.rfind("\n", 0, offset) + 1 : offset]


def is_same_row(first: Word, second: Word) -> bool:
    return abs(first.middle - second.middle) <= MAX_ROW_OFFSET * max(first.height, second.height)


def _get_offsets(words: list[Word]) -> list[int]:
    offsets = [0]
    for word in words[:-1]:
        offsets.append(offsets[-1] + len(word.text) + 1)
    return offsets


def _is_adjacent(previous: Word, word: Word) -> bool:
    height = max(previous.height, word.height)
    is_near = -height <= word.left - previous.right <= MAX_WORD_GAP * height
    return is_near and is_same_row(previous, word)


def _split_cells(words: Iterable[Word]) -> list[list[Word]]:
    cells: list[list[Word]] = []
    for word in words:
        if cells and _is_adjacent(cells[-1][-1], word):
            cells[-1].append(word)
        else:
            cells.append([word])
    return cells


def _group_rows(cells: list[list[Word]]) -> list[list[Word]]:
    """Group whole cells, so that residual skew does not split a line between two rows."""
    boxed_cells = sorted(((merge_words(cell), cell) for cell in cells), key=lambda c: c[0].middle)
    rows: list[list[list[Word]]] = []
    row_box = None
    for box, cell in boxed_cells:
        if row_box is None or not _shares_row(row_box, box):
            rows.append([])
            row_box = box
        rows[-1].append(cell)
    return [
        [word for cell in sorted(row, key=lambda c: c[0].left) for word in cell] for row in rows
    ]


def _shares_row(first: Word, second: Word) -> bool:
    """Use the smaller height, so that a large logo does not merge the lines beside it."""
    return abs(first.middle - second.middle) <= MAX_ROW_OFFSET * min(first.height, second.height)


def _join_spaced_letters(cell: list[Word]) -> list[Word]:
    """Read a letter-spaced heading, such as "F A C T U R E", as one word."""
    if len(cell) >= MIN_SPACED_LETTER_COUNT and all(len(word.text) == 1 for word in cell):
        return [merge_words(cell, separator="")]
    return cell
