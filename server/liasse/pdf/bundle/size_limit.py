"""Chooses the mildest image reduction with which a bundle fits its size limit."""

from bisect import bisect_left
from collections import Counter, deque
from collections.abc import Callable, Generator, Iterable, Sequence
from concurrent.futures import Future
from dataclasses import dataclass
from functools import partial
from itertools import accumulate
from statistics import fmean

from pypdf import PdfWriter

from liasse.allocator import release_free_memory
from liasse.pdf.bundle import limits
from liasse.pdf.bundle.copying import SourceCopier
from liasse.pdf.bundle.executor import BudgetedExecutor
from liasse.pdf.bundle.images import Encoding, ReducibleImage
from liasse.pdf.bundle.request import BundleTooLargeError, attribute_errors_to
from liasse.pdf.writing import serialize_pdf

_SAMPLE_COUNT = 3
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
# Spares encoding the samples again at the chosen level.
_EncodingCache = dict[tuple[ReducibleImage, _Level], Encoding]


def write_within_limit(
    writer: PdfWriter,
    copier: SourceCopier,
    executor: BudgetedExecutor,
    max_size_bytes: int,
    on_progress: Callable[[float], None],
) -> bytes:
    """`on_progress` receives the fraction of the excess size that is removed so far."""
    content = serialize_pdf(writer)
    size_bytes = len(content) + sum(i.original_size_bytes for i in copier.images if i.is_released)
    if size_bytes > max_size_bytes and copier.images:
        del content
        slack_bytes = _DICTIONARY_SLACK_BYTES * len(copier.images)
        _reduce_images(copier, executor, size_bytes, max_size_bytes - slack_bytes, on_progress)
        content = serialize_pdf(writer)
    if len(content) > max_size_bytes:
        raise BundleTooLargeError(len(content))
    return content


def _reduce_images(
    copier: SourceCopier,
    executor: BudgetedExecutor,
    original_size_bytes: int,
    target_size_bytes: int,
    on_progress: Callable[[float], None],
) -> None:
    """Reduce the largest images first, and restore the rest untouched once enough is saved.

    The estimate spares the passes at levels that are too mild. If it errs, the next level follows.
    """
    images = copier.prepare_reduction()
    release_free_memory()
    excess_bytes = original_size_bytes - target_size_bytes
    held_bytes = original_size_bytes - sum(image.size_bytes for image in images)
    saved_bytes = 0
    cache: _EncodingCache = {}
    for level in _LEVELS[_estimate_level_index(copier, executor, images, excess_bytes, cache) :]:
        encodings = _encode_images(executor, copier.read_originals(images), level, cache)
        for image, encoding in zip(images, encodings, strict=True):
            was_released = image.is_released
            saved_bytes += image.size_bytes - len(encoding.data)
            held_bytes += len(encoding.data) - (0 if was_released else image.size_bytes)
            image.apply_encoding(encoding)
            if saved_bytes >= excess_bytes:
                encodings.close()
                for image, data, _ in copier.read_originals([i for i in images if i.is_released]):
                    image.apply_encoding(Encoding(data, image.original_entries))
                return
            # The next level first shrinks the images that are held, which makes room.
            if was_released and held_bytes > limits.MAX_BUNDLE_SIZE_BYTES:
                encodings.close()
                break
            on_progress(saved_bytes / excess_bytes)
    if any(image.is_released for image in images):
        raise BundleTooLargeError(None)


def _encode_images(
    executor: BudgetedExecutor,
    originals: Iterable[tuple[ReducibleImage, bytes, int]],
    level: _Level,
    cache: _EncodingCache,
) -> Generator[Encoding, None, None]:
    """Yield in the order of `originals`, so that the result does not depend on the threads."""

    def encode_image(image: ReducibleImage, data: bytes) -> Encoding:
        with attribute_errors_to(image.source.document_id):
            cached = cache.get((image, level))
            return cached or image.encode_pixels(data, level.max_dpi, level.quality)

    tasks: deque[Future[Encoding]] = deque()
    try:
        for image, data, source_size_bytes in originals:
            executor.wait_for_memory(source_size_bytes + image.encoding_memory_bytes)
            tasks.append(
                executor.submit_task(
                    image.encoding_memory_bytes, partial(encode_image, image, data)
                )
            )
            while tasks and tasks[0].done():
                yield tasks.popleft().result()
        while tasks:
            yield tasks.popleft().result()
    finally:
        for task in tasks:
            task.cancel()


def _estimate_level_index(
    copier: SourceCopier,
    executor: BudgetedExecutor,
    images: Sequence[ReducibleImage],
    excess_bytes: int,
    cache: _EncodingCache,
) -> int:
    """Bisect the levels on a few images, each of which stands for an equal share of the bytes."""
    offsets = list(accumulate(image.original_size_bytes for image in images))
    total_bytes = offsets[-1]
    share_counts = Counter(
        images[bisect_left(offsets, total_bytes * (number + 0.5) / _SAMPLE_COUNT)]
        for number in range(_SAMPLE_COUNT)
    )
    samples = [(image, data, 0) for image, data, _ in copier.read_originals(list(share_counts))]

    def is_sufficient(level: _Level) -> bool:
        size_ratios = []
        encodings = _encode_images(executor, samples, level, cache)
        for image, encoding in zip(share_counts, encodings, strict=True):
            cache[image, level] = encoding
            size_ratios.append(len(encoding.data) / image.original_size_bytes)
        return total_bytes * (1 - fmean(size_ratios, share_counts.values())) >= excess_bytes

    return bisect_left(_LEVELS, True, hi=len(_LEVELS) - 1, key=is_sufficient)
