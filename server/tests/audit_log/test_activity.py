from tests.support.assertions import get_error


def test_entries_are_listed_newest_first_with_their_target(user):
    user.upload_file(title="Bail signé")

    entries = user.get("/activity").json()["items"]

    assert [(entry["action"], entry["targetName"]) for entry in entries] == [
        ("document_added", "Bail signé"),
        ("signed_in", None),
    ]


def test_deposit_takes_the_current_title(user):
    document = user.upload_file(title="IMG_0042").json()
    user.patch(f"/documents/{document['id']}", json={"title": "Bail signé"})

    deposit = user.get("/activity").json()["items"][1]

    assert (deposit["action"], deposit["targetName"]) == ("document_added", "Bail signé")


def test_deposit_of_a_deleted_document_keeps_its_recorded_title(user):
    document = user.upload_file(title="Bail signé").json()
    user.delete(f"/documents/{document['id']}")

    deposit = user.get("/activity").json()["items"][1]

    assert (deposit["action"], deposit["targetName"]) == ("document_added", "Bail signé")


def test_each_change_of_a_task_is_listed(user):
    task_path = f"/tasks/{user.post('/tasks', json={'title': 'Call'}).json()['id']}"
    user.patch(task_path, json={"title": "Call back"})
    user.delete(task_path)

    entries = user.get("/activity?limit=3").json()["items"]

    assert [(entry["action"], entry["targetName"]) for entry in entries] == [
        ("task_deleted", "Call back"),
        ("task_updated", "Call back"),
        ("task_created", "Call"),
    ]


def test_new_entry_does_not_shift_the_next_page(user):
    user.patch("/account", json={"language": "fr"})
    cursor = user.get("/activity?limit=1").json()["nextCursor"]
    user.patch("/account", json={"language": "en"})

    page = user.get(f"/activity?limit=1&cursor={cursor}").json()

    assert (page["items"][0]["action"], page["nextCursor"]) == ("signed_in", None)


def test_entries_of_another_user_are_not_listed(user, other_user):
    other_user.upload_file()

    assert [entry["action"] for entry in user.get("/activity").json()["items"]] == ["signed_in"]


def test_malformed_cursor_is_refused(user):
    assert get_error(user.get("/activity?cursor=abc")) == (422, "validation_failed")
