"""One record of each kind, filled with known plaintext, created through the API."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import uuid4

from tests.procedures.scenarios import get_date, get_instant
from tests.support.files import create_text_pdf

# Every text that a user enters below contains it.
MARKER = "Zorglub"
SHARE_CODE = "48211937"


@dataclass(frozen=True)
class Records:
    document_id: str
    procedure_id: str
    task_id: str
    share_id: str
    connection_id: str
    entry_id: str


def read_json(response):
    assert response.is_success, response.text
    return response.json()


def build_credentials():
    return {"identifier": f"{MARKER} login", "password": f"{MARKER} password"}


def build_share_body(document_id):
    return {
        "docIds": [document_id],
        "mode": "contact",
        "channel": "email",
        "recipient": f"{MARKER}-{uuid4().hex}@example.com".lower(),
        "code": SHARE_CODE,
        "expiresAt": (datetime.now(UTC) + timedelta(days=1)).isoformat(),
    }


def create_marked_pdf(password=None, marker_count=1):
    """The markers are in a trailing comment, which is not compressed."""
    content, separator, trailer = create_text_pdf(password=password).rpartition(b"startxref")
    return content + f"%{MARKER * marker_count}\n".encode() + separator + trailer


def create_records(user, org_id="edf"):
    """The procedure is ready, and its bundle is requested. Jobs may still be pending."""
    read_json(user.patch("/account", json={"fullName": f"{MARKER} Martin"}))
    connection_body = {"orgId": org_id, "credentials": build_credentials()}
    connection = read_json(user.post("/connections", json=connection_body))
    document = user.add_document(
        create_marked_pdf(),
        f"{MARKER} card.pdf",
        folder=f"{MARKER} folder",
        subtype="id_card",
        expiresAt=get_date(1000),
    )
    procedure_body = {"templateCode": "power_of_attorney", "label": f"{MARKER} label"}
    procedure = read_json(user.post("/procedures", json=procedure_body))
    form_fields = ("principalAddress", "proxyName", "town", "trackingNumber")
    changes = {"form": dict.fromkeys(form_fields, MARKER), "deadlineAt": get_instant(10)}
    read_json(user.patch(f"/procedures/{procedure['id']}", json=changes))
    read_json(user.post(f"/procedures/{procedure['id']}/bundle", json={"watermarkText": MARKER}))
    task_body = {"title": f"{MARKER} task", "connectionId": connection["id"]}
    entry_body = {"connectionId": connection["id"], "label": MARKER, "value": MARKER}
    return Records(
        document_id=document["id"],
        procedure_id=procedure["id"],
        task_id=read_json(user.post("/tasks", json=task_body))["id"],
        share_id=read_json(user.post("/shares", json=build_share_body(document["id"])))["id"],
        connection_id=connection["id"],
        entry_id=read_json(user.put(f"/info-entries/{uuid4()}", json=entry_body))["id"],
    )
