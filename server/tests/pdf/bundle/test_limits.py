"""What keeps a build's memory bounded."""

import tracemalloc

import pytest

from liasse.pdf.bundle import limits, size_limit
from liasse.pdf.bundle.builder import build_bundle
from liasse.pdf.bundle.executor import BudgetedExecutor
from liasse.pdf.bundle.request import BundleSource, BundleTooLargeError
from tests.pdf.bundle.sources import WATERMARK_TEXT, create_noisy_image, create_request, read_pdf
from tests.pdf.fixtures.images import encode_image
from tests.pdf.fixtures.pdfs import create_jpeg_pdf, create_raw_pdf


@pytest.fixture(scope="module")
def scan():
    jpeg = encode_image(create_noisy_image((800, 800)), "JPEG", quality=95)
    return create_jpeg_pdf(jpeg, (800, 800))


def create_sources(count):
    return [BundleSource(str(index), "Pièces", "Titre", 1) for index in range(count)]


def build_refused_bundle(sources, content, **options):
    """Return the error and the ids that were read before it."""
    read_ids = []

    def read_input(document_id):
        read_ids.append(document_id)
        return content

    with pytest.raises(BundleTooLargeError) as raised:
        build_bundle(create_request(sources, **options), read_input)
    return raised.value, read_ids


def test_the_memory_held_does_not_grow_with_the_inputs(scan):
    held_sizes = []

    def read_input(_document_id):
        held_sizes.append(tracemalloc.get_traced_memory()[0])
        return bytes(bytearray(scan))

    tracemalloc.start()
    try:
        build_bundle(create_request(create_sources(20), max_size_bytes=2 * len(scan)), read_input)
    finally:
        tracemalloc.stop()

    assert held_sizes[19] - held_sizes[0] < 3 * len(scan)


@pytest.mark.parametrize(
    ("page_count", "is_identity"),
    [(limits.MAX_INPUT_PAGE_COUNT + 1, False), (limits.MAX_BURNT_PAGE_COUNT + 1, True)],
)
def test_too_many_pages_are_refused_before_any_read(page_count, is_identity):
    source = BundleSource("long", "Pièces", "Titre", page_count, is_identity)

    error, read_ids = build_refused_bundle([source], b"", watermark_text=WATERMARK_TEXT)

    assert (error.smallest_size_bytes, read_ids) == (None, [])


def test_reading_stops_at_the_input_limit(scan, monkeypatch):
    monkeypatch.setattr(limits, "MAX_INPUT_SIZE_BYTES", len(scan))

    error, read_ids = build_refused_bundle(create_sources(5), scan)

    assert (error.smallest_size_bytes, read_ids) == (None, ["0", "1"])


def test_reading_stops_once_what_cannot_be_reduced_exceeds_any_limit(monkeypatch):
    monkeypatch.setattr(limits, "MAX_BUNDLE_SIZE_BYTES", 150_000)
    drawing = create_raw_pdf("0 0 m " * 20_000)

    error, read_ids = build_refused_bundle(create_sources(5), drawing, max_size_bytes=100_000)

    assert (error.smallest_size_bytes, read_ids) == (None, ["0", "1"])


def test_reduction_stops_once_the_smallest_size_exceeds_any_limit(scan, monkeypatch):
    monkeypatch.setattr(limits, "MAX_BUNDLE_SIZE_BYTES", 30_000)

    error, _ = build_refused_bundle(create_sources(10), scan, max_size_bytes=30_000)

    assert error.smallest_size_bytes is None


def test_a_bundle_fits_although_the_estimated_level_is_too_mild(scan, monkeypatch):
    monkeypatch.setattr(size_limit, "_estimate_level_index", lambda *_: 0)
    monkeypatch.setattr(limits, "MAX_BUNDLE_SIZE_BYTES", len(scan))
    request = create_request(create_sources(10), max_size_bytes=len(scan))

    bundle = build_bundle(request, lambda _: scan).content

    assert len(bundle) <= len(scan)
    assert all(page.images[0].image.width >= 306 for page in read_pdf(bundle).pages)


def test_a_task_waits_for_those_that_leave_it_no_memory():
    with BudgetedExecutor(budget_bytes=10) as executor:
        first_task = executor.submit_task(6, lambda: create_noisy_image((800, 800)))

        second_task = executor.submit_task(6, first_task.done)

    assert second_task.result()
