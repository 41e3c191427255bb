"""Chooses the mildest image reduction with which a bundle fits its size limit."""

from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO
from typing import Any

from pypdf import PdfWriter

from liasse.pdf.bundle.images import Encoding, ReducibleImage
from liasse.pdf.bundle.request import BundleTooLargeError, attribute_errors_to

_THREAD_COUNT = 4
# Allows for the image dictionaries, whose length changes with their entries.
_DICTIONARY_SLACK_BYTES = 64
# A JPEG of a document grows more slowly than its pixel count.
_SIZE_EXPONENT = 1.6


@dataclass(frozen=True)
class _Level:
    max_dpi: float
    quality: int
    # The size of a JPEG at this quality, relative to quality 75.
    size_factor: float


# Mildest first. Below 110 dpi, small print stops being legible.
_LEVELS = (
    _Level(300, 85, 1.3),
    _Level(300, 75, 1),
    _Level(250, 75, 1),
    _Level(200, 75, 1),
    _Level(175, 75, 1),
    _Level(150, 75, 1),
    _Level(150, 60, 0.8),
    _Level(130, 60, 0.8),
    _Level(110, 60, 0.8),
    _Level(110, 45, 0.66),
)
_PROBE_LEVEL = _Level(175, 75, 1)


class _LimitedBuffer(BytesIO):
    """Counts every byte written, but keeps none past `max_size`."""

    def __init__(self, max_size: int) -> None:
        super().__init__()
        self.max_size = max_size
        self.size = 0

    def write(self, data: Any, /) -> int:
        self.size += len(data)
        return super().write(data) if self.size <= self.max_size else len(data)

    def tell(self) -> int:
        return self.size


def write_within_limit(
    writer: PdfWriter,
    images: Sequence[ReducibleImage],
    max_size_bytes: int,
    on_pass: Callable[[], None],
) -> bytes:
    output = _write(writer, max_size_bytes)
    if output.size <= max_size_bytes:
        return output.getvalue()
    output.close()
    fixed_size = output.size - _sum_sizes([image.original for image in images])
    budget = max_size_bytes - fixed_size - _DICTIONARY_SLACK_BYTES * len(images)
    encodings = _restore_originals(images, _search_levels(images, budget, on_pass), budget)
    for image, encoding in zip(images, encodings, strict=True):
        image.store(encoding)
    output = _write(writer, max_size_bytes)
    if output.size > max_size_bytes:
        raise BundleTooLargeError(output.size)
    return output.getvalue()


def _write(writer: PdfWriter, max_size_bytes: int) -> _LimitedBuffer:
    output = _LimitedBuffer(max_size_bytes)
    writer.write_stream(output)
    return output


def _search_levels(
    images: Sequence[ReducibleImage], budget: int, on_pass: Callable[[], None]
) -> list[Encoding]:
    """Return the encodings of the mildest level found to fit, or of the last level.

    Each pass predicts the other levels from its own sizes, so that one pass usually suffices.
    """
    fitting: list[Encoding] | None = None
    untried = range(len(_LEVELS))
    level, sizes = _PROBE_LEVEL, _estimate_sizes(images, _PROBE_LEVEL)
    while True:
        promising = [
            i for i in untried if _predict_size(images, sizes, level, _LEVELS[i]) <= budget
        ]
        if fitting is not None and not promising:
            return fitting
        index = promising[0] if promising else untried[-1]
        level = _LEVELS[index]
        encodings = _encode_all(images, level)
        sizes = [len(encoding.data) for encoding in encodings]
        on_pass()
        if sum(sizes) <= budget:
            fitting, untried = encodings, range(untried.start, index)
        elif level is _LEVELS[-1]:
            return encodings
        else:
            untried = range(index + 1, untried.stop)


def _estimate_sizes(images: Sequence[ReducibleImage], level: _Level) -> Sequence[float]:
    """The pages of one scan shrink alike, so only one image of each size in a document is tried."""
    samples = {(image.document_id, image.size): image for image in images}
    encodings = _encode_all(list(samples.values()), level)
    ratios = {
        key: len(encoding.data) / len(sample.original.data)
        for (key, sample), encoding in zip(samples.items(), encodings, strict=True)
    }
    return [len(image.original.data) * ratios[image.document_id, image.size] for image in images]


def _encode_all(images: Sequence[ReducibleImage], level: _Level) -> list[Encoding]:
    def encode(image: ReducibleImage) -> Encoding:
        with attribute_errors_to(image.document_id):
            return image.encode(level.max_dpi, level.quality)

    with ThreadPoolExecutor(_THREAD_COUNT) as executor:
        return list(executor.map(encode, images))


def _predict_size(
    images: Sequence[ReducibleImage], sizes: Sequence[float], measured: _Level, level: _Level
) -> float:
    total = 0.0
    for image, size in zip(images, sizes, strict=True):
        ratio = min(image.dpi, level.max_dpi) / min(image.dpi, measured.max_dpi)
        factor = ratio**_SIZE_EXPONENT * level.size_factor / measured.size_factor
        total += min(size * factor, len(image.original.data))
    return total


def _restore_originals(
    images: Sequence[ReducibleImage], encodings: Sequence[Encoding], budget: int
) -> list[Encoding]:
    """Spend what is left of `budget` on leaving as many images as possible untouched."""
    restored = list(encodings)
    spare_bytes = budget - _sum_sizes(encodings)
    costs = [
        len(image.original.data) - len(encoding.data)
        for image, encoding in zip(images, encodings, strict=True)
    ]
    for index in sorted(range(len(images)), key=costs.__getitem__):
        spare_bytes -= costs[index]
        if spare_bytes < 0:
            break
        restored[index] = images[index].original
    return restored


def _sum_sizes(encodings: Sequence[Encoding]) -> int:
    return sum(len(encoding.data) for encoding in encodings)
