from datetime import timedelta

import pytest

from liasse.accounts.limits import get_plan_limits
from liasse.accounts.models import Plan, User
from tests.pdf.bundle.sources import WATERMARK_TEXT, extract_texts
from tests.procedures.scenarios import (
    COMPLETE_FORM,
    ProcedureClient,
    add_bill,
    add_id_card,
    get_instant,
)
from tests.support.assertions import get_error
from tests.support.concurrency import run_concurrently
from tests.support.files import create_image, create_text_pdf

STORAGE_LIMIT_BYTES = get_plan_limits(User(plan=Plan.FREE)).storage_bytes


def list_bundle_ids(user):
    return [
        each["id"] for each in user.get("/documents").json()["items"] if each["source"] == "bundle"
    ]


def test_a_draft_cannot_be_bundled(rental):
    assert get_error(rental.request_bundle()) == (409, "procedure_not_ready")


def test_a_refused_build_names_what_is_missing(user):
    response = ProcedureClient(user, "power_of_attorney").request_bundle()

    assert response.json()["details"] == {"missing": ["identity", "form"]}


def test_a_build_stores_one_document_and_makes_the_procedure_bundled(
    user, ready_rental, build_bundle
):
    procedure = build_bundle(ready_rental)

    assert (procedure["state"], procedure["bundleJob"]["state"]) == ("bundled", "succeeded")
    assert list_bundle_ids(user) == [procedure["bundleDocId"]]


def test_a_rental_file_has_a_cover_a_burnt_id_and_a_watermarked_bill(ready_rental, build_bundle):
    build_bundle(ready_rental)

    cover, id_card, bill = extract_texts(ready_rental.read_bundle())
    assert "Dossier de location Camille Martin" in cover
    assert id_card == ""
    assert WATERMARK_TEXT in bill


def test_the_cover_and_the_watermark_can_be_turned_off(ready_rental, build_bundle):
    build_bundle(ready_rental, hasCoverPage=False, watermarkText=None)

    texts = extract_texts(ready_rental.read_bundle())
    assert [(text[:5], WATERMARK_TEXT in text) for text in texts] == [("Notes", False)] * 2


def test_an_identity_document_among_the_extras_is_burnt(user, ready_rental, build_bundle):
    ready_rental.add_document(user.add_document(subtype="passport", expiresAt="2001-01-01")["id"])

    build_bundle(ready_rental)

    assert extract_texts(ready_rental.read_bundle())[3:] == [""]


def test_the_cover_names_an_untyped_pick_after_its_requirement(user, ready_rental, build_bundle):
    photo = user.add_document(file_name="IMG_2041.pdf")
    ready_rental.update_requirement("employment", docIds=[photo["id"]])

    build_bundle(ready_rental)

    cover = extract_texts(ready_rental.read_bundle())[0]
    assert "Justificatif d’activité Justificatif d’activité 4" in cover


@pytest.mark.parametrize(
    ("file_name", "expected_title"),
    [("IMG_2041.pdf", "Pièce complémentaire"), ("Lettre du garant.pdf", "Lettre du garant")],
)
def test_the_cover_names_an_untyped_extra_after_its_file_only_if_a_person_named_it(
    user, ready_rental, build_bundle, file_name, expected_title
):
    ready_rental.add_document(user.add_document(file_name=file_name)["id"])

    build_bundle(ready_rental)

    assert f"{expected_title} 4" in extract_texts(ready_rental.read_bundle())[0]


def test_the_letter_opens_a_power_of_attorney(user, id_card, build_bundle):
    attorney = ProcedureClient(user, "power_of_attorney")
    attorney.update_procedure(form=COMPLETE_FORM)

    build_bundle(attorney, hasCoverPage=False)

    assert "donne procuration à Léo Dubois" in extract_texts(attorney.read_bundle())[0]


def test_the_letter_is_downloaded_alone(user):
    attorney = ProcedureClient(user, "power_of_attorney")
    attorney.update_procedure(form=COMPLETE_FORM)

    [text] = extract_texts(user.get(f"{attorney.url}/letter").content)

    assert "donne procuration à Léo Dubois" in text


def test_an_incomplete_form_has_no_letter(user):
    attorney = ProcedureClient(user, "power_of_attorney")

    assert get_error(user.get(f"{attorney.url}/letter")) == (409, "procedure_not_ready")


def test_a_template_without_a_form_has_no_letter(user, rental):
    assert get_error(user.get(f"{rental.url}/letter")) == (404, "not_found")


def test_a_pdf_with_a_user_password_is_bundled_readable(user, ready_rental, build_bundle):
    locked = user.add_document(create_text_pdf(password="secret"), password="secret")
    ready_rental.add_document(locked["id"])

    build_bundle(ready_rental)

    assert extract_texts(ready_rental.read_bundle())[3].startswith("Notes")


def test_a_photo_that_is_not_processed_yet_is_bundled(user, services, ready_rental, build_bundle):
    ready_rental.add_document(user.upload_file(create_image(), "photo.jpg").json()["id"])
    services.job_queue.pending_jobs.clear()

    assert build_bundle(ready_rental)["bundle"]["document"]["pageCount"] == 4


def test_the_bundle_is_good_until_its_first_document_lapses(ready_rental, build_bundle):
    bundle = build_bundle(ready_rental)["bundle"]

    assert (bundle["limitingRequirementCode"], bundle["validUntil"]) == (
        "proof_of_address",
        ready_rental.read_requirement("proof_of_address")["validUntil"],
    )


def test_two_taps_start_one_job(services, ready_rental):
    responses = run_concurrently(lambda _: ready_rental.request_bundle(), range(4))

    assert {response.status_code for response in responses} == {202}
    assert len(services.job_queue.pending_jobs) == 1


@pytest.mark.parametrize(
    "change",
    [
        pytest.param(lambda user, rental: add_bill(user, age_days=0), id="newer bill"),
        pytest.param(
            lambda user, rental: rental.add_document(user.add_document()["id"]), id="extra"
        ),
        pytest.param(lambda user, rental: user.advance_clock(timedelta(days=100)), id="ageing"),
    ],
)
def test_a_bundle_is_kept_but_outdated_when_its_inputs_change(
    user, ready_rental, build_bundle, change
):
    bundle_id = build_bundle(ready_rental)["bundleDocId"]

    change(user, ready_rental)

    procedure = ready_rental.read_procedure()
    assert (procedure["isBundleOutdated"], procedure["bundleDocId"]) == (True, bundle_id)


def test_a_watermarked_bundle_is_outdated_when_an_extra_is_typed_as_an_id(
    user, ready_rental, build_bundle
):
    extra_id = user.add_document()["id"]
    ready_rental.add_document(extra_id)
    build_bundle(ready_rental)

    user.patch(f"/documents/{extra_id}", json={"subtype": "passport", "expiresAt": "2001-01-01"})

    assert ready_rental.read_procedure()["isBundleOutdated"]


def test_a_bundle_is_outdated_when_the_form_changes(user, id_card, build_bundle):
    attorney = ProcedureClient(user, "power_of_attorney")
    attorney.update_procedure(form=COMPLETE_FORM)
    build_bundle(attorney)

    procedure = attorney.update_procedure(form={"proxyName": "Inès Roux"}).json()

    assert (procedure["state"], procedure["isBundleOutdated"]) == ("ready", True)


def test_deleting_the_bundle_makes_the_procedure_ready_again(user, ready_rental, build_bundle):
    user.delete(f"/documents/{build_bundle(ready_rental)['bundleDocId']}")

    procedure = ready_rental.read_procedure()
    assert (procedure["state"], procedure["bundleDocId"]) == ("ready", None)


def test_a_bundle_cannot_be_an_extra(ready_rental, build_bundle):
    response = ready_rental.add_document(build_bundle(ready_rental)["bundleDocId"])

    assert get_error(response) == (422, "document_forbidden")


def test_a_rebuild_replaces_the_earlier_bundle(user, ready_rental, build_bundle):
    build_bundle(ready_rental)

    rebuilt = build_bundle(ready_rental, hasCoverPage=False)

    assert list_bundle_ids(user) == [rebuilt["bundleDocId"]]


def test_an_identical_rebuild_keeps_the_same_document(ready_rental, build_bundle):
    first = build_bundle(ready_rental)

    assert build_bundle(ready_rental)["bundleDocId"] == first["bundleDocId"]


def test_a_rebuild_keeps_a_shared_bundle(user, ready_rental, build_bundle):
    shared_id = build_bundle(ready_rental)["bundleDocId"]
    share = {"mode": "link", "channel": "link_only", "expiresAt": get_instant(2)}
    user.post("/shares", json={"docIds": [shared_id], **share})

    rebuilt = build_bundle(ready_rental, hasCoverPage=False)

    assert list_bundle_ids(user) == [rebuilt["bundleDocId"], shared_id]


def test_a_rebuild_keeps_the_identical_bundle_of_another_procedure(
    user, ready_rental, build_bundle
):
    twin = ProcedureClient(user, "rental_file")
    build_bundle(twin)
    build_bundle(ready_rental)

    build_bundle(ready_rental, hasCoverPage=False)

    assert twin.read_procedure()["state"] == "bundled"


def test_a_rebuild_may_use_the_quota_of_the_bundle_that_it_replaces(
    user, ready_rental, build_bundle
):
    build_bundle(ready_rental)
    user.set_columns(storage_used_bytes=STORAGE_LIMIT_BYTES)

    assert build_bundle(ready_rental, hasCoverPage=False)["bundleJob"]["state"] == "succeeded"


def test_a_build_over_the_quota_fails_and_leaves_the_earlier_bundle(
    user, ready_rental, build_bundle
):
    earlier_id = build_bundle(ready_rental, hasCoverPage=False)["bundleDocId"]
    user.set_columns(storage_used_bytes=STORAGE_LIMIT_BYTES)

    procedure = build_bundle(ready_rental)

    assert procedure["bundleJob"]["errorCode"] == "quota_storage"
    assert list_bundle_ids(user) == [earlier_id] == [procedure["bundleDocId"]]


def test_a_size_limit_out_of_reach_fails_with_a_size_that_works(ready_rental, build_bundle):
    job = build_bundle(ready_rental, maxSizeBytes=1000)["bundleJob"]

    retried = build_bundle(ready_rental, maxSizeBytes=job["smallestSizeBytes"])

    assert (job["errorCode"], retried["state"]) == ("bundle_too_large", "bundled")


def test_a_job_fails_if_a_required_document_was_deleted_first(user, rental, bill, run_jobs):
    id_card = add_id_card(user)
    rental.request_bundle()
    user.delete(f"/documents/{id_card['id']}")

    run_jobs()

    assert rental.read_procedure()["bundleJob"]["errorCode"] == "procedure_not_ready"
