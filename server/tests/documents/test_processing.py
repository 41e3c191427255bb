from dataclasses import replace
from datetime import date
from io import BytesIO

import pytest
from pypdf import PdfReader

from dev.specimens import SpecimenKind, photograph_page, render_specimen
from liasse.accounts.models import User
from liasse.database.transaction import begin_transaction
from liasse.documents import processing
from liasse.documents.intake import IncomingFile, store_document
from liasse.documents.models import DocumentSource
from liasse.pdf.errors import ParserFailedError
from tests.support.files import create_image, create_text_pdf

BILL = render_specimen(SpecimenKind.ENERGY_BILL, date(2026, 1, 4), issuer="EDF").content


class CrashingParserPool:
    def run_function(self, *arguments, **options):
        raise ParserFailedError("exit code -11")


def get_document(user, document):
    return user.get(f"/documents/{document['id']}").json()


def read_preview(user, document):
    return PdfReader(BytesIO(user.get(f"/documents/{document['id']}/preview").content))


def test_job_makes_a_thumbnail(user):
    document = user.add_document()

    assert user.get(f"/documents/{document['id']}/thumbnail").content.startswith(b"\xff\xd8")


def test_image_has_a_pdf_preview_before_its_job_runs(user):
    document = user.upload_file(create_image()).json()

    assert len(read_preview(user, document).pages) == 1


def test_preview_of_a_password_protected_pdf_is_unlocked(user):
    document = user.add_document(create_text_pdf(password="secret"), password="secret")

    assert not read_preview(user, document).is_encrypted


def test_collected_pdf_is_stored_locked_until_its_password_is_given(user, services):
    file = IncomingFile(
        content=create_text_pdf(password="secret"), file_name="a", source=DocumentSource.COLLECTED
    )
    with begin_transaction(services) as transaction:
        stored, _ = store_document(transaction, transaction.session.get_one(User, user.id), file)

    document = user.post(f"/documents/{stored.id}/unlock", json={"password": "secret"}).json()

    assert stored.is_password_required
    assert (document["isPasswordRequired"], document["isBundleable"]) == (False, True)


def test_detection_fills_the_empty_fields(user):
    document = user.add_document(BILL, "download (3).pdf")

    assert (document["title"], document["docType"], document["issuedAt"]) == (
        "EDF bill, January 2026",
        "proof_of_address",
        "2026-01-04",
    )


def test_detection_keeps_a_date_given_at_upload(user):
    document = user.add_document(BILL, issuedAt="2025-12-31")

    assert document["issuedAt"] == "2025-12-31"
    assert "issuedAt" not in document["detectedFields"]


def test_detection_keeps_a_value_set_while_it_was_pending(user, run_jobs):
    document = user.upload_file(BILL).json()
    user.patch(f"/documents/{document['id']}", json={"docType": "certificate"})

    run_jobs()

    document = get_document(user, document)
    assert (document["docType"], document["subtype"]) == ("certificate", None)


def test_detection_keeps_a_meaningful_file_name(user):
    assert user.add_document(BILL, "Pour la mairie.pdf")["title"] == "Pour la mairie"


def test_detection_keeps_a_generic_title_that_the_user_gave(user):
    assert user.add_document(BILL, title="IMG_1")["title"] == "IMG_1"


def test_detection_omits_an_issue_date_after_the_given_expiry(user):
    assert user.add_document(BILL, expiresAt="2025-12-31")["issuedAt"] is None


def test_corrected_value_is_no_longer_marked_as_detected(user):
    document = user.add_document(BILL)

    corrected = user.patch(f"/documents/{document['id']}", json={"issuedAt": "2026-01-05"}).json()

    assert set(document["detectedFields"]) - set(corrected["detectedFields"]) == {"issuedAt"}


def test_date_read_from_a_bill_is_not_given_to_a_pay_slip(user):
    assert user.add_document(BILL, docType="payslip")["issuedAt"] is None


def test_date_read_from_a_bill_holds_for_another_type_of_bill(user):
    assert user.add_document(BILL, docType="phone_bill")["issuedAt"] == "2026-01-04"


def test_title_does_not_contradict_the_type_given_at_upload(user):
    assert user.add_document(BILL, "IMG_2041.pdf", docType="payslip")["title"] == "IMG_2041"


def test_generated_title_uses_the_date_given_at_upload(user):
    assert user.add_document(BILL, issuedAt="2025-12-31")["title"] == "EDF bill, December 2025"


@pytest.mark.parametrize(
    ("correction", "expected_title"),
    [
        ({"issuedAt": "2025-11-05"}, "EDF bill, November 2025"),
        ({"docType": "bank_statement"}, "Bank statement, January 2026"),
        ({"docType": "other"}, "Document"),
    ],
)
def test_generated_title_follows_a_correction(user, correction, expected_title):
    document = user.add_document(BILL)

    corrected = user.patch(f"/documents/{document['id']}", json=correction).json()

    assert corrected["title"] == expected_title


@pytest.mark.integration
def test_photo_is_read_by_ocr(user):
    assert user.add_document(photograph_page(BILL, seed=1))["issuedAt"] == "2026-01-04"


def test_photo_is_ready_without_tesseract(user, monkeypatch):
    monkeypatch.setattr(processing, "is_ocr_available", lambda: False)

    assert user.add_document(create_image())["processingState"] == "ready"


def test_parser_crash_fails_only_that_document(user, services, run_jobs):
    failing, other = user.upload_file().json(), user.upload_file().json()

    processing.process_document(replace(services, parser_pool=CrashingParserPool()), failing["id"])
    run_jobs()

    states = [get_document(user, document)["processingState"] for document in (failing, other)]
    assert states == ["failed", "ready"]


def test_lost_job_is_requeued(user, services, run_jobs):
    document = user.upload_file().json()
    services.job_queue.pending_jobs.clear()
    user.advance_clock(processing.LOST_JOB_DELAY)

    processing.requeue_lost_documents(services)
    run_jobs()

    assert get_document(user, document)["processingState"] == "ready"


def test_document_whose_object_is_missing_does_not_stay_pending(services, user, run_jobs):
    document = user.upload_file().json()
    services.object_store.delete_object(next(services.object_store.list_objects()).key)

    run_jobs()

    assert get_document(user, document)["processingState"] == "failed"
