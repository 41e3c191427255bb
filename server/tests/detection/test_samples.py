"""Real files, described by the manifest.json in SAMPLES_DIRECTORY."""

import json
import os
from pathlib import Path

import pytest

from liasse.detection.reader import detect_from_text_layer, detect_with_ocr
from liasse.pdf.derivation import derive_assets
from tests.detection.documents import TODAY


def detect_sample(path):
    content = path.read_bytes()
    pdf = derive_assets(content).rendition or content
    detection = detect_from_text_layer(pdf, TODAY) or detect_with_ocr(pdf, TODAY)
    return detection.doc_type, detection.issued_at and detection.issued_at.isoformat()


@pytest.mark.integration
def test_samples_give_their_manifest_values():
    directory = Path(os.environ["SAMPLES_DIRECTORY"])
    samples = json.loads((directory / "manifest.json").read_text())
    expected = {
        sample["file"]: (sample["doc_type"], sample["issued_at"])
        for sample in samples
        if sample["password"] is None
    }

    assert {name: detect_sample(directory / name) for name in expected} == expected
