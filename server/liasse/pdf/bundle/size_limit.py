"""Chooses the mildest image reduction with which a bundle fits its size limit."""

from bisect import bisect_left
from collections import Counter
from collections.abc import Callable, Iterable, Iterator, Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from functools import cache, partial
from io import BytesIO
from itertools import accumulate
from statistics import fmean
from typing import Any

from pypdf import PdfWriter

from liasse.pdf.bundle.images import Encoding, ReducibleImage
from liasse.pdf.bundle.request import BundleTooLargeError, attribute_errors_to
from liasse.pdf.normalization.objects import get_encoded_data

# Each thread takes about 40 MB for an A4 page at 300 dpi.
_THREAD_COUNT = 3
_SAMPLE_COUNT = _THREAD_COUNT
# Allows for the image dictionaries, whose length changes with their entries.
_DICTIONARY_SLACK_BYTES = 64


@dataclass(frozen=True)
class _Level:
    max_dpi: float
    quality: int


# Mildest first. Below 110 dpi, small print stops being legible.
_LEVELS = (
    _Level(300, 85),
    _Level(300, 75),
    _Level(250, 75),
    _Level(200, 75),
    _Level(175, 75),
    _Level(150, 75),
    _Level(150, 60),
    _Level(130, 60),
    _Level(110, 60),
    _Level(110, 45),
)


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
    find_images: Callable[[], Sequence[ReducibleImage]],
    max_size_bytes: int,
    on_progress: Callable[[float], None],
) -> bytes:
    """`on_progress` receives the fraction of the excess size that is removed so far."""
    output = _write_pdf(writer, max_size_bytes)
    if output.size <= max_size_bytes:
        return output.getvalue()
    output.close()
    images = find_images()
    excess_bytes = output.size - max_size_bytes + _DICTIONARY_SLACK_BYTES * len(images)
    if images:
        _reduce_images(images, excess_bytes, on_progress)
    output = _write_pdf(writer, max_size_bytes)
    if output.size > max_size_bytes:
        raise BundleTooLargeError(output.size)
    return output.getvalue()


def _write_pdf(writer: PdfWriter, max_size_bytes: int) -> _LimitedBuffer:
    output = _LimitedBuffer(max_size_bytes)
    writer.write_stream(output)
    return output


def _reduce_images(
    images: Sequence[ReducibleImage], excess_bytes: int, on_progress: Callable[[float], None]
) -> None:
    """Reduce the largest images first, and leave the rest untouched once enough is saved.

    The estimate spares the passes at levels that are too mild. If it errs, the next level follows.
    """
    images = sorted(images, key=lambda image: len(image.original.data), reverse=True)

    # The cache spares encoding the samples again at the chosen level.
    @cache
    def encode_image(level: _Level, index: int) -> Encoding:
        with attribute_errors_to(images[index].document_id):
            return images[index].encode_pixels(level.max_dpi, level.quality)

    executor = ThreadPoolExecutor(_THREAD_COUNT)

    def encode_images(level: _Level, indexes: Iterable[int]) -> Iterator[Encoding]:
        return executor.map(partial(encode_image, level), indexes)

    saved_bytes = 0
    try:
        for level in _LEVELS[_estimate_level_index(images, excess_bytes, encode_images) :]:
            encodings = encode_images(level, range(len(images)))
            for image, encoding in zip(images, encodings, strict=True):
                saved_bytes += len(get_encoded_data(image.stream)) - len(encoding.data)
                image.apply_encoding(encoding)
                if saved_bytes >= excess_bytes:
                    return
                on_progress(saved_bytes / excess_bytes)
    finally:
        executor.shutdown(cancel_futures=True)


def _estimate_level_index(
    images: Sequence[ReducibleImage],
    excess_bytes: int,
    encode_images: Callable[[_Level, Iterable[int]], Iterator[Encoding]],
) -> int:
    """Bisect the levels on a few images, each of which stands for an equal share of the bytes."""
    offsets = list(accumulate(len(image.original.data) for image in images))
    total_bytes = offsets[-1]
    share_counts = Counter(
        bisect_left(offsets, total_bytes * (number + 0.5) / _SAMPLE_COUNT)
        for number in range(_SAMPLE_COUNT)
    )

    def is_sufficient(level: _Level) -> bool:
        size_ratios = [
            len(encoding.data) / len(images[index].original.data)
            for index, encoding in zip(
                share_counts, encode_images(level, share_counts), strict=True
            )
        ]
        return total_bytes * (1 - fmean(size_ratios, share_counts.values())) >= excess_bytes

    return bisect_left(_LEVELS, True, hi=len(_LEVELS) - 1, key=is_sufficient)
