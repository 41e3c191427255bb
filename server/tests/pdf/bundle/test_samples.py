"""Bundles the real files of SAMPLES_DIRECTORY, and checks the result with qpdf and poppler."""

import json
import os
import subprocess
from pathlib import Path

import pypdfium2 as pdfium
import pytest

from liasse.pdf.pdfium_documents import save_decrypted
from tests.pdf.bundle.sources import WATERMARK_TEXT, bundle_files, read_pdf

pytestmark = pytest.mark.integration

SAMPLES_DIRECTORY = Path(os.environ.get("SAMPLES_DIRECTORY", "samples"))
MANIFEST_PATH = SAMPLES_DIRECTORY / "manifest.json"
SAMPLES = [
    sample
    for sample in (json.loads(MANIFEST_PATH.read_text()) if MANIFEST_PATH.exists() else [])
    if sample["expected"] != "not_bundleable"
]
PRIVATE_MARKERS = (b"/ByteRange", b"/AcroForm", b"/EmbeddedFile", b"/JavaScript", b"Exif\0\0")


def read_sample(sample):
    content = (SAMPLES_DIRECTORY / sample["file"]).read_bytes()
    if sample["password"]:
        return save_decrypted(pdfium.PdfDocument(content, password=sample["password"]))
    return content


def check_bundle(bundle, samples, path, first_page_index):
    path.write_bytes(bundle)
    subprocess.run(["qpdf", "--check", path], check=True, capture_output=True)
    extraction = subprocess.run(["pdftotext", "-raw", path, "-"], check=True, capture_output=True)
    page_texts = extraction.stdout.decode().split("\f")[:-1]
    for sample in samples:
        end_index = first_page_index + sample["page_count"]
        text = " ".join(" ".join(page_texts[first_page_index:end_index]).split())
        assert (sample["expected_text"] or "") in text, sample["file"]
        first_page_index = end_index
    assert len(page_texts) == first_page_index
    assert [marker for marker in PRIVATE_MARKERS if marker in bundle] == []


@pytest.mark.parametrize("sample", SAMPLES, ids=lambda sample: sample["file"])
def test_each_sample_is_bundled_alone(sample, tmp_path):
    bundle = bundle_files(read_sample(sample))

    check_bundle(bundle, [sample], tmp_path / "bundle.pdf", first_page_index=0)


@pytest.mark.parametrize("max_size_bytes", [50_000_000, 2_400_000] if SAMPLES else [])
def test_all_samples_are_bundled_together(max_size_bytes, tmp_path):
    bundle = bundle_files(
        *map(read_sample, SAMPLES),
        identity_indexes=[
            i for i, sample in enumerate(SAMPLES) if sample["doc_type"] == "id_document"
        ],
        has_cover_page=True,
        watermark_text=WATERMARK_TEXT,
        max_size_bytes=max_size_bytes,
    )

    assert len(bundle) <= max_size_bytes
    reader = read_pdf(bundle)
    cover_page_count = reader.get_destination_page_number(reader.outline[0])
    check_bundle(bundle, SAMPLES, tmp_path / "bundle.pdf", cover_page_count)
