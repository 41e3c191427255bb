from hashlib import sha256

import pytest

from liasse.accounts import router
from liasse.accounts.export.manifest import FRENCH_UNIVERSE_NAMES, build_manifest
from liasse.accounts.export.paths import PathAllocator
from liasse.connections.catalog import Universe
from liasse.database.transaction import begin_transaction
from tests.accounts.conftest import SHARE_CODE
from tests.connections.helpers import Driver, get_query


def list_paths(user):
    return [document["path"] for document in user.post("/account/export").json()["documents"]]


def test_checksums_are_those_of_the_originals(populated_user):
    documents = populated_user.post("/account/export").json()["documents"]

    contents = [
        populated_user.get(f"/documents/{item['id']}/content").content for item in documents
    ]
    assert [sha256(content).hexdigest() for content in contents] == [
        item["sha256"] for item in documents
    ]


def test_manifest_holds_every_kind_of_record(populated_user):
    manifest = populated_user.post("/account/export").json()

    assert [name for name, records in manifest.items() if not records] == []


def test_manifest_holds_no_secret(populated_user, share):
    connections = populated_user.get("/connections").json()["items"]
    consent_request = next(filter(None, (item["consentRequest"] for item in connections)))
    consent_state = get_query(consent_request["authorizationUrl"])["state"]

    manifest = populated_user.post("/account/export").text

    secrets = [share["id"], SHARE_CODE, consent_state, "secret-password", "$argon2"]
    assert [secret for secret in secrets if secret in manifest] == []


def test_documents_of_another_user_are_not_listed(user, other_user):
    other_user.upload_file()

    assert list_paths(user) == []


def test_upload_during_an_export_completes_outside_its_snapshot(user, monkeypatch):
    status_codes = []

    def upload_then_build(transaction, owner):
        status_codes.append(user.upload_file().status_code)
        return build_manifest(transaction, owner)

    monkeypatch.setattr(router, "build_manifest", upload_then_build)

    manifest = user.post("/account/export").json()

    assert status_codes == [201]
    assert (manifest["account"]["documentCount"], manifest["documents"]) == (0, [])


def test_snapshot_isolation_ends_with_its_transaction(services):
    with begin_transaction(services) as transaction:
        transaction.start_snapshot()
        driver_connection = transaction.session.connection().connection.dbapi_connection

    assert services.engine.dialect.get_isolation_level(driver_connection) == "READ COMMITTED"


def test_export_is_recorded_in_the_activity(user):
    user.post("/account/export")

    assert user.get("/activity").json()["items"][0]["action"] == "data_exported"


@pytest.mark.parametrize(
    ("language", "expected_path"), [("en", "Energy/EDF/Bill.pdf"), ("fr", "Énergie/EDF/Bill.pdf")]
)
def test_path_names_the_universe_and_the_organization(user, services, language, expected_path):
    connection = Driver(user, services).connect_organization("edf", "empty")
    user.upload_file(title="Bill", connectionId=connection["id"])
    user.patch("/account", json={"language": language})

    assert list_paths(user) == [expected_path]


def test_document_without_an_organization_keeps_its_folder(user):
    user.upload_file(title="Lease", folder="Flat")

    assert list_paths(user) == ["My documents/Flat/Lease.pdf"]


def test_every_universe_has_a_french_name():
    assert set(FRENCH_UNIVERSE_NAMES) == set(Universe)


def test_names_that_differ_only_by_case_or_normalization_are_numbered():
    allocator = PathAllocator()

    paths = [
        allocator.allocate_file_path([], title, ".pdf")
        for title in ("Été", "ÉTÉ", "e\u0301té", "Été (2)")
    ]

    assert paths == ["Été.pdf", "ÉTÉ (2).pdf", "e\u0301té (3).pdf", "Été (2) (2).pdf"]


def test_directory_does_not_take_the_name_of_a_file():
    allocator = PathAllocator()
    allocator.allocate_file_path([], "Lease", ".pdf")

    assert allocator.allocate_file_path(["lease.pdf"], "A", ".pdf") == "lease.pdf (2)/A.pdf"


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("..", "document"),
        ("../01/2027", "-01-2027"),
        ("C:\\a", "C--a"),
        ("nul", "nul_"),
        ("é" * 200, "é" * 100),
    ],
)
def test_unsafe_name_is_replaced(name, expected_name):
    path = PathAllocator().allocate_file_path([name], name, ".pdf")

    assert path == f"{expected_name}/{expected_name}.pdf"
