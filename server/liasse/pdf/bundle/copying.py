"""Copies the sources' pages into a bundle, with one source in memory at a time."""

from collections.abc import Callable, Iterator, Sequence
from concurrent.futures import Future
from contextlib import contextmanager
from functools import partial
from io import BytesIO
from itertools import accumulate, chain, groupby

from pypdf import PageObject, PdfReader, PdfWriter
from pypdf.generic import IndirectObject, StreamObject

from liasse.pdf.bundle import limits
from liasse.pdf.bundle.executor import BudgetedExecutor
from liasse.pdf.bundle.images import ReducibleImage, find_reducible_images, measure_resolutions
from liasse.pdf.bundle.pages import copy_drawing, serialize_pages
from liasse.pdf.bundle.raster import burn_watermark
from liasse.pdf.bundle.request import (
    BundleRequest,
    BundleSource,
    BundleTooLargeError,
    attribute_errors_to,
)
from liasse.pdf.bundle.watermark import Watermark, apply_watermark
from liasse.pdf.derivation import derive_assets
from liasse.pdf.normalization.objects import get_encoded_data, iterate_dictionaries

# Images, fonts and forms may carry these too, at any depth below a page.
_METADATA_KEYS = ("/Metadata", "/PieceInfo", "/AF", "/LastModified", "/StructParent")
# The pixels of a page and of its watermark.
_BURN_MEMORY_BYTES = 50_000_000


class SourceCopier:
    """Once the bundle exceeds its limit, keeps the pages without the data of their images."""

    def __init__(
        self,
        writer: PdfWriter,
        request: BundleRequest,
        read_input: Callable[[str], bytes],
        executor: BudgetedExecutor,
    ) -> None:
        self.images: list[ReducibleImage] = []
        self.input_bytes = 0
        self._writer = writer
        self._request = request
        self._read_input = read_input
        self._executor = executor
        self._burns: dict[BundleSource, Future[bytes]] = {}
        self._pages_by_source: dict[BundleSource, list[PageObject]] = {}
        self._counted_ids: set[int] = set()
        self._stream_bytes = 0

    def start_burns(self, sources: Sequence[BundleSource], watermark: Watermark) -> None:
        """pdfium releases the GIL, so identity pages render while the others are copied."""
        for source in sources:
            content = self._read_new_source(source)
            self._burns[source] = self._executor.submit_task(
                _BURN_MEMORY_BYTES + 2 * len(content),
                partial(_burn_source, source, content, watermark),
            )

    def append_sources(
        self, overlay: Watermark | None, on_progress: Callable[[float], None]
    ) -> None:
        sources = self._request.sources
        page_indexes = accumulate((s.page_count for s in sources), initial=len(self._writer.pages))
        page_index_by_source = dict(zip(sources, page_indexes, strict=False))
        for index, source in enumerate(sources):
            if source not in self._burns:
                page_index = len(self._writer.pages)
                self._insert_source(source, self._read_new_source(source), overlay, page_index)
                on_progress((index + 1) / len(sources))
        for source, burn in self._burns.items():
            self._insert_source(source, burn.result(), None, page_index_by_source[source])

    def prepare_reduction(self) -> list[ReducibleImage]:
        """Return the images, released and measured: largest first, but grouped by source."""
        groups = []
        for source, source_images in groupby(self.images, key=lambda image: image.source):
            images = sorted(source_images, key=lambda image: -image.original_size_bytes)
            for image in images:
                image.release_data()
            with attribute_errors_to(source.document_id):
                measure_resolutions(images, self._pages_by_source[source])
            groups.append(images)
        return list(chain(*sorted(groups, key=lambda images: -images[0].original_size_bytes)))

    def read_originals(
        self, images: Sequence[ReducibleImage]
    ) -> Iterator[tuple[ReducibleImage, bytes, int]]:
        """Yield each image with its original data, and the size of the source held meanwhile."""
        for source, source_images in groupby(images, key=lambda image: image.source):
            burn = self._burns.get(source)
            content = burn.result() if burn else self._read_source(source)
            with attribute_errors_to(source.document_id), _open_reader(content) as reader:
                for image in source_images:
                    stream = reader.get_object(IndirectObject(*image.source_object_id, reader))
                    assert isinstance(stream, StreamObject)
                    # The cache would grow into a second copy of `content`.
                    reader.resolved_objects.clear()
                    yield image, get_encoded_data(stream), len(content)
            del content

    def _read_source(self, source: BundleSource) -> bytes:
        content = self._read_input(source.document_id)
        if source.is_normalized:
            return content
        # Deriving uses pdfium without its lock, so no task may be running.
        self._executor.wait_for_memory(limits.TASK_MEMORY_BUDGET_BYTES)
        with attribute_errors_to(source.document_id):
            return derive_assets(content).rendition or content

    def _read_new_source(self, source: BundleSource) -> bytes:
        content = self._read_source(source)
        self.input_bytes += len(content)
        if self.input_bytes > limits.MAX_INPUT_SIZE_BYTES:
            raise BundleTooLargeError(None)
        return content

    def _insert_source(
        self, source: BundleSource, content: bytes, overlay: Watermark | None, page_index: int
    ) -> None:
        self._executor.wait_for_memory(2 * len(content))
        with attribute_errors_to(source.document_id), _open_reader(content) as reader:
            pages = _read_source_pages(source, reader, overlay)
            copies = self._pages_by_source[source] = insert_pages(self._writer, pages, page_index)
            self.images += find_reducible_images(source, pages, self._writer)
            self._stream_bytes += self._count_new_stream_bytes(copies)
        if self._stream_bytes > self._request.max_size_bytes:
            for image in self.images:
                image.release_data()
            image_bytes = sum(image.original_size_bytes for image in self.images)
            if self._stream_bytes - image_bytes > limits.MAX_BUNDLE_SIZE_BYTES:
                raise BundleTooLargeError(None)

    def _count_new_stream_bytes(self, pages: Sequence[PageObject]) -> int:
        roots = [page.get(key) for page in pages for key in ("/Contents", "/Resources")]
        return sum(
            len(get_encoded_data(entry))
            for entry in iterate_dictionaries(roots, self._counted_ids)
            if isinstance(entry, StreamObject)
        )


def read_pages(reader: PdfReader, watermark: Watermark | None) -> list[PageObject]:
    pages = [copy_drawing(page) for page in reader.pages]
    if watermark:
        for page in pages:
            apply_watermark(page, watermark)
    return pages


def insert_pages(writer: PdfWriter, pages: Sequence[PageObject], index: int) -> list[PageObject]:
    return [
        writer.insert_page(page, index + offset, _METADATA_KEYS)
        for offset, page in enumerate(pages)
    ]


@contextmanager
def _open_reader(content: bytes) -> Iterator[PdfReader]:
    """A writer keeps a reference to each reader, so only closing releases `content`."""
    with BytesIO(content) as stream, PdfReader(stream) as reader:
        yield reader


def _read_source_pages(
    source: BundleSource, reader: PdfReader, watermark: Watermark | None
) -> list[PageObject]:
    if len(reader.pages) != source.page_count:
        raise ValueError(f"read {len(reader.pages)} pages, but page_count={source.page_count}")
    return read_pages(reader, watermark)


def _burn_source(source: BundleSource, content: bytes, watermark: Watermark) -> bytes:
    with attribute_errors_to(source.document_id), _open_reader(content) as reader:
        pages = _read_source_pages(source, reader, watermark=None)
        return serialize_pages([burn_watermark(page, watermark) for page in pages])
