from datetime import timedelta
from uuid import uuid4

import pytest

from tests.procedures.scenarios import (
    COMPLETE_FORM,
    ProcedureClient,
    add_bill,
    find_requirement,
    get_date,
    get_instant,
)
from tests.support.assertions import get_error


def test_each_template_says_how_much_the_user_has(user, id_card):
    templates = user.get("/procedure-templates").json()["items"]

    assert {each["code"]: tuple(each["readiness"].values()) for each in templates} == {
        "id_card_renewal": (2, 1, 1),
        "passport_renewal": (2, 0, 2),
        "power_of_attorney": (1, 1, 0),
        "rental_file": (2, 1, 1),
        "loan_file": (5, 1, 4),
    }


def test_a_retried_creation_starts_one_procedure(user):
    body = {"id": str(uuid4()), "templateCode": "loan_file"}

    statuses = [user.post("/procedures", json=body).status_code for _ in range(2)]

    assert (statuses, len(user.get("/procedures").json()["items"])) == ([201, 201], 1)


def test_an_old_bill_is_missing_with_its_age(user, rental):
    old_bill = add_bill(user, age_days=160)

    requirement = rental.read_requirement("proof_of_address")

    assert requirement["reason"] == "max_age_exceeded"
    assert (requirement["nearestDocId"], requirement["nearestAgeMonths"]) == (old_bill["id"], 5)


def test_a_recent_bill_makes_a_draft_ready(user, rental, id_card):
    add_bill(user, age_days=160)
    state_before = rental.read_procedure()["state"]

    add_bill(user)

    assert (state_before, rental.read_procedure()["state"]) == ("draft", "ready")


def test_the_procedure_carries_its_documents_and_page_count(ready_rental, id_card, bill):
    procedure = ready_rental.read_procedure()

    assert (procedure["documents"], procedure["pageCount"]) == ([id_card, bill], 2)


def test_a_document_being_read_gives_the_reason_processing(user, rental):
    user.upload_file(subtype="utility_bill", issuedAt=get_date(-1))

    assert rental.read_requirement("proof_of_address")["reason"] == "processing"


def test_a_checklist_goes_back_to_draft_as_its_bill_ages(user, ready_rental):
    user.advance_clock(timedelta(days=100))

    assert ready_rental.read_procedure()["state"] == "draft"


def test_an_appointment_flags_the_bill_that_will_be_too_old(ready_rental):
    procedure = ready_rental.update_procedure(appointmentAt=get_instant(100)).json()

    assert find_requirement(procedure, "proof_of_address")["isTooOldAtAppointment"]


def test_a_pick_replaces_the_automatic_match(user, ready_rental):
    older = add_bill(user, age_days=40)

    procedure = ready_rental.update_requirement("proof_of_address", docIds=[older["id"]]).json()

    requirement = find_requirement(procedure, "proof_of_address")
    assert (requirement["docIds"], requirement["isPicked"]) == ([older["id"]], True)


def test_null_restores_automatic_matching(user, ready_rental, bill):
    ready_rental.update_requirement("proof_of_address", docIds=[add_bill(user, age_days=40)["id"]])

    ready_rental.update_requirement("proof_of_address", docIds=None)

    assert ready_rental.read_requirement("proof_of_address")["docIds"] == [bill["id"]]


def test_an_optional_requirement_can_be_left_out(user, rental):
    user.add_document(subtype="employment_contract")

    assert rental.update_requirement("employment", isSkipped=True).json()["orderedDocIds"] == []


def test_picking_a_document_ends_a_skip(user, rental):
    rental.update_requirement("employment", isSkipped=True)

    rental.update_requirement("employment", docIds=[user.add_document()["id"]])

    assert rental.read_requirement("employment")["status"] == "matched"


def test_a_required_requirement_cannot_be_skipped(rental):
    assert get_error(rental.update_requirement("identity", isSkipped=True)) == (
        422,
        "validation_failed",
    )


def test_a_requirement_of_another_template_is_not_found(rental):
    assert get_error(rental.update_requirement("bank_statements", isSkipped=True)) == (
        404,
        "not_found",
    )


CHOICES = {
    "pick": lambda procedure, doc_id: procedure.update_requirement("payslips", docIds=[doc_id]),
    "extras": lambda procedure, doc_id: procedure.update_procedure(extraDocIds=[doc_id]),
    "addition": lambda procedure, doc_id: procedure.add_document(doc_id),
}


@pytest.mark.parametrize("choose", CHOICES.values(), ids=CHOICES)
def test_a_rental_file_refuses_a_bank_statement(user, rental, choose):
    statement = user.add_document(docType="bank_statement")

    assert get_error(choose(rental, statement["id"])) == (422, "document_forbidden")


@pytest.mark.parametrize("choose", CHOICES.values(), ids=CHOICES)
def test_a_chosen_document_retyped_as_a_bank_statement_drops_out(user, rental, choose):
    document = user.add_document(issuedAt=get_date(-1))
    assert choose(rental, document["id"]).json()["orderedDocIds"] == [document["id"]]

    user.patch(f"/documents/{document['id']}", json={"docType": "bank_statement"})

    assert rental.read_procedure()["orderedDocIds"] == []


@pytest.mark.parametrize("choose", CHOICES.values(), ids=CHOICES)
def test_another_users_document_cannot_be_chosen(other_user, rental, choose):
    assert get_error(choose(rental, other_user.add_document()["id"])) == (404, "not_found")


def test_another_users_documents_never_match(other_user, rental):
    add_bill(other_user)

    assert rental.read_requirement("proof_of_address")["reason"] == "no_candidate"


def test_adding_a_matched_document_makes_no_extra(ready_rental, bill):
    assert ready_rental.add_document(bill["id"]).json()["extraDocIds"] == []


def test_more_than_100_extras_are_refused(rental):
    response = rental.update_procedure(extraDocIds=[str(uuid4()) for _ in range(101)])

    assert get_error(response) == (422, "validation_failed")


def test_a_step_can_be_ticked(user):
    procedure = (
        ProcedureClient(user, "id_card_renewal").update_procedure(completedSteps=["photo"]).json()
    )

    assert [step["code"] for step in procedure["steps"] if step["isDone"]] == ["photo"]


def test_a_power_of_attorney_is_ready_only_once_its_form_is_complete(user, id_card):
    attorney = ProcedureClient(user, "power_of_attorney")

    states = [
        attorney.update_procedure(form={name: value}).json()["state"]
        for name, value in COMPLETE_FORM.items()
    ]

    assert states == ["draft", "draft", "ready"]


def test_a_power_of_attorney_suggests_a_deadline_in_15_days(user):
    procedure = ProcedureClient(user, "power_of_attorney").read_procedure()

    assert procedure["suggestedDeadlineAt"].startswith(get_date(15))
