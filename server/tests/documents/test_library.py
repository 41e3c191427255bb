from datetime import timedelta

from liasse.documents.orphans import delete_orphaned_objects
from tests.support.assertions import get_error


def update_document(user, document, **fields):
    return user.patch(f"/documents/{document['id']}", json=fields).json()


def test_pages_list_each_document_once_newest_first(user):
    ids = [user.upload_file().json()["id"] for _ in range(3)]

    first = user.get("/documents", params={"limit": 2}).json()
    second = user.get("/documents", params={"limit": 2, "cursor": first["nextCursor"]}).json()

    assert [item["id"] for item in first["items"] + second["items"]] == ids[::-1]
    assert second["nextCursor"] is None


def test_issue_date_is_unchanged_by_repeated_saves(user):
    document = user.add_document(issuedAt="2026-03-01")

    for _ in range(3):
        document = update_document(user, document, issuedAt=document["issuedAt"])

    assert document["issuedAt"] == "2026-03-01"


def test_null_clears_a_date(user):
    document = user.add_document(issuedAt="2026-03-01")

    assert update_document(user, document, issuedAt=None)["issuedAt"] is None


def test_changing_the_type_clears_a_subtype_of_another_type(user):
    document = user.add_document(subtype="passport")

    assert update_document(user, document, docType="tax")["subtype"] is None


def test_download_carries_a_non_ascii_name(user):
    document = user.add_document(title='Reçu "été"/2026')

    response = user.get(f"/documents/{document['id']}/content")

    assert response.headers["Content-Disposition"] == (
        'attachment; filename="Recu -ete--2026.pdf"; '
        "filename*=UTF-8''Re%C3%A7u%20-%C3%A9t%C3%A9--2026.pdf"
    )


def test_deletion_removes_every_object(user, services):
    user.delete(f"/documents/{user.add_document()['id']}")

    assert list(services.object_store.list_objects()) == []


def test_changes_hold_only_what_changed(user):
    _, renamed, deleted = (user.add_document() for _ in range(3))
    revision = user.get("/document-changes").json()["revision"]
    update_document(user, renamed, title="Lease")
    user.delete(f"/documents/{deleted['id']}")

    changes = user.get("/document-changes", params={"sinceRevision": revision}).json()

    assert [item["title"] for item in changes["items"]] == ["Lease"]
    assert changes["deletedIds"] == [deleted["id"]]


def test_changes_continue_from_the_returned_revision(user):
    ids = [user.add_document()["id"] for _ in range(3)]

    first = user.get("/document-changes", params={"limit": 2}).json()
    second = user.get("/document-changes", params={"sinceRevision": first["revision"]}).json()

    assert [item["id"] for item in first["items"] + second["items"]] == ids
    assert (first["hasMore"], second["hasMore"]) == (True, False)


def test_revision_ahead_of_the_server_is_a_conflict(user):
    assert get_error(user.get("/document-changes?sinceRevision=9")) == (409, "conflict")


def test_orphan_job_deletes_only_unowned_objects(user, services):
    user.add_document()
    owned_keys = [entry.key for entry in services.object_store.list_objects()]
    services.object_store.put_object(f"{user.id}/orphan", b"x")
    services.clock.advance_by(timedelta(hours=25))

    delete_orphaned_objects(services)

    assert [entry.key for entry in services.object_store.list_objects()] == owned_keys


def test_orphan_job_keeps_an_object_whose_row_may_still_commit(services):
    services.object_store.put_object("user/uploading", b"x")

    delete_orphaned_objects(services)

    assert len(list(services.object_store.list_objects())) == 1
