"""Generated French documents, marked as specimens, for the demo account and for tests."""

from dev.specimens.catalog import SpecimenKind, render_specimen
from dev.specimens.encryption import encrypt_pdf
from dev.specimens.photograph import photograph_page
from dev.specimens.rendering import Specimen

__all__ = ["Specimen", "SpecimenKind", "encrypt_pdf", "photograph_page", "render_specimen"]
