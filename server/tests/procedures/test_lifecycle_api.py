from datetime import timedelta

import pytest
from sqlalchemy import select

from liasse.database.transaction import begin_transaction
from liasse.tasks.models import Task
from tests.procedures.scenarios import ProcedureClient, add_bill, get_date, get_instant
from tests.support.assertions import get_error


@pytest.fixture
def list_tasks(services):
    def read_rows():
        with begin_transaction(services) as transaction:
            return transaction.session.scalars(select(Task)).all()

    return read_rows


def test_a_deadline_is_a_task_with_the_default_reminder(rental, list_tasks):
    rental.update_procedure(deadlineAt=get_instant(10))

    (task,) = list_tasks()
    assert (task.kind, task.due_at - task.remind_at) == ("deadline", timedelta(days=3))


def test_moving_an_appointment_keeps_one_task(rental, list_tasks):
    rental.update_procedure(appointmentAt=get_instant(10))

    procedure = rental.update_procedure(appointmentAt=get_instant(12)).json()

    assert (procedure["appointmentAt"], len(list_tasks())) == (get_instant(12), 1)


def test_clearing_a_deadline_deletes_its_task(rental, list_tasks):
    rental.update_procedure(deadlineAt=get_instant(10))

    procedure = rental.update_procedure(deadlineAt=None).json()

    assert (procedure["deadlineAt"], list_tasks()) == (None, [])


def test_a_date_does_not_move_when_it_is_saved_again(rental):
    saved = rental.update_procedure(appointmentAt=f"{get_date(10)}T00:30:00+02:00").json()

    saved_again = rental.update_procedure(appointmentAt=saved["appointmentAt"]).json()

    assert (saved_again["appointmentAt"], saved_again["referenceDate"]) == (
        saved["appointmentAt"],
        saved["referenceDate"],
    )


def test_the_reference_date_is_the_appointments_day_in_paris(rental):
    procedure = rental.update_procedure(appointmentAt=f"{get_date(9)}T23:30:00Z").json()

    assert procedure["referenceDate"] == get_date(10)


def test_an_omitted_field_is_unchanged(rental):
    rental.update_procedure(label=" Rue  Oberkampf ")

    assert rental.update_procedure(deadlineAt=get_instant(3)).json()["label"] == "Rue Oberkampf"


def test_the_list_puts_the_most_urgent_first_and_closed_ones_last(user):
    urgent, later, undated, closed = (ProcedureClient(user, "loan_file") for _ in range(4))
    urgent.update_procedure(appointmentAt=get_instant(2))
    later.update_procedure(deadlineAt=get_instant(5))
    closed.update_procedure(deadlineAt=get_instant(1), isClosed=True)

    items = user.get("/procedures").json()["items"]

    assert [item["id"] for item in items] == [urgent.id, later.id, undated.id, closed.id]


def test_the_list_of_open_procedures_counts_the_closed_ones(user, rental):
    ProcedureClient(user, "loan_file").update_procedure(isClosed=True)

    page = user.get("/procedures?isClosed=false").json()

    assert ([item["id"] for item in page["items"]], page["closedCount"]) == ([rental.id], 1)


def test_closing_freezes_the_match(user, ready_rental):
    closed = ready_rental.update_procedure(isClosed=True).json()

    add_bill(user, age_days=0)

    assert (closed["state"], ready_rental.read_procedure()) == ("closed", closed)


def test_a_closed_procedure_outlives_its_documents(user, ready_rental, id_card, bill):
    ready_rental.update_procedure(isClosed=True)

    user.delete(f"/documents/{bill['id']}")

    assert ready_rental.read_procedure()["documents"] == [id_card]


def test_reopening_resumes_matching(user, ready_rental):
    ready_rental.update_procedure(isClosed=True)
    newer = add_bill(user, age_days=0)

    assert newer["id"] in ready_rental.update_procedure(isClosed=False).json()["matchedDocIds"]


def test_closing_ends_the_reminders(rental, list_tasks):
    rental.update_procedure(deadlineAt=get_instant(10))

    rental.update_procedure(isClosed=True)

    assert [task.done for task in list_tasks()] == [True]


def test_a_closed_procedure_refuses_edits(rental):
    rental.update_procedure(isClosed=True)

    assert get_error(rental.update_requirement("payslips", isSkipped=True)) == (409, "conflict")


def test_deleting_a_procedure_deletes_its_tasks(user, rental, list_tasks):
    rental.update_procedure(deadlineAt=get_instant(10))

    response = user.delete(rental.url)

    assert (response.status_code, list_tasks()) == (204, [])


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", ""),
        ("PATCH", ""),
        ("DELETE", ""),
        ("PUT", "/requirements/identity"),
        ("POST", "/bundle"),
    ],
)
def test_another_users_procedure_is_not_found(other_user, rental, method, path):
    response = other_user.request(method, rental.url + path, json={})

    assert get_error(response) == (404, "not_found")
