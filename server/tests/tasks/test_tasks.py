from uuid import uuid4

from tests.support.assertions import get_error


def create_task(user, **fields):
    return user.post("/tasks", json={"title": "Call the agency", **fields}).json()


def update_task(user, task, **fields):
    return user.patch(f"/tasks/{task['id']}", json=fields).json()


def list_titles(user):
    return [task["title"] for task in user.get("/tasks").json()["items"]]


def test_task_names_its_owner(user):
    assert user.post("/tasks", json={"title": "Call"}).json()["userId"] == user.id


def test_reminder_defaults_to_3_days_before(user):
    assert create_task(user, dueAt="2030-01-16T09:00:00Z")["remindAt"] == "2030-01-13T09:00:00Z"


def test_default_reminder_keeps_its_paris_time_across_daylight_saving(user):
    task = create_task(user, dueAt="2027-03-29T09:00:00+02:00")

    assert task["remindAt"] == "2027-03-26T08:00:00Z"


def test_null_reminder_means_none(user):
    assert create_task(user, dueAt="2030-01-16T09:00:00Z", remindAt=None)["remindAt"] is None


def test_new_due_date_moves_the_reminder(user):
    task = create_task(user, dueAt="2030-01-16T09:00:00Z")

    assert (
        update_task(user, task, dueAt="2030-01-20T09:00:00Z")["remindAt"] == "2030-01-17T09:00:00Z"
    )


def test_snooze_leaves_the_dates_unchanged(user):
    task = create_task(user, dueAt="2030-01-16T09:00:00Z")

    snoozed_task = update_task(user, task, snoozedUntil="2030-01-20T09:00:00Z")

    assert snoozed_task == {**task, "snoozedUntil": "2030-01-20T09:00:00Z"}


def test_new_due_date_ends_a_snooze(user):
    task = create_task(user, dueAt="2030-01-16T09:00:00Z")
    update_task(user, task, snoozedUntil="2030-01-15T09:00:00Z")

    assert update_task(user, task, dueAt="2030-02-16T09:00:00Z")["snoozedUntil"] is None


def test_new_title_keeps_a_snooze(user):
    task = create_task(user, dueAt="2030-01-16T09:00:00Z")
    update_task(user, task, snoozedUntil="2030-01-15T09:00:00Z")

    assert update_task(user, task, title="Call back")["snoozedUntil"] == "2030-01-15T09:00:00Z"


def test_saving_the_same_due_date_keeps_a_custom_reminder(user):
    task = create_task(user, dueAt="2030-01-16T09:00:00Z", remindAt="2030-01-15T09:00:00Z")

    assert update_task(user, task, dueAt=task["dueAt"])["remindAt"] == task["remindAt"]


def test_retried_creation_makes_one_task(user):
    task_id = str(uuid4())

    create_task(user, id=task_id)
    create_task(user, id=task_id)

    assert list_titles(user) == ["Call the agency"]


def test_list_is_soonest_first_then_undated_then_done(user):
    update_task(user, create_task(user, title="Done", dueAt="2029-01-01T09:00:00Z"), done=True)
    create_task(user, title="Undated")
    create_task(user, title="Later", dueAt="2030-02-01T09:00:00Z")
    create_task(user, title="Sooner", dueAt="2030-01-01T09:00:00Z")

    assert list_titles(user) == ["Sooner", "Later", "Undated", "Done"]


def test_moving_an_appointment_moves_it_in_its_procedure(user):
    procedure = user.post("/procedures", json={"templateCode": "passport_renewal"}).json()
    url = f"/procedures/{procedure['id']}"
    user.patch(url, json={"appointmentAt": "2030-01-16T09:00:00Z"})

    update_task(user, user.get("/tasks").json()["items"][0], dueAt="2030-01-20T09:00:00Z")

    assert user.get(url).json()["appointmentAt"] == "2030-01-20T09:00:00Z"


def test_deleted_task_is_not_listed(user):
    user.delete(f"/tasks/{create_task(user)['id']}")

    assert list_titles(user) == []


def test_due_date_without_a_time_zone_is_refused(user):
    response = user.post("/tasks", json={"title": "Call", "dueAt": "2030-01-16T09:00:00"})

    assert get_error(response) == (422, "validation_failed")
