"""The export's manifest. Records that hold a secret are copied through a list of allowed fields."""

from datetime import datetime

from pydantic import Field

from liasse.accounts.schemas import Account
from liasse.audit_log.schemas import ActivityEntry
from liasse.billing.verifier import Store
from liasse.connections.catalog import Universe
from liasse.connections.models import ConnectionState
from liasse.connections.schemas import BankMonitor, InfoEntry
from liasse.documents.schemas import Document
from liasse.procedures.schemas import Procedure
from liasse.schemas import ApiModel
from liasse.shares.models import ShareChannel, ShareMode, ShareState
from liasse.tasks.schemas import Task


class ExportedDocument(Document):
    path: str = Field(description="Of the original, relative to the root of the archive.")


class ExportedConnection(ApiModel):
    id: str
    org_id: str
    org_name: str
    universe: Universe
    state: ConnectionState
    last_sync_at: datetime | None
    bank_accounts: list[BankMonitor]
    created_at: datetime


class ExportedShare(ApiModel):
    doc_ids: list[str]
    mode: ShareMode
    channel: ShareChannel
    recipient: str | None
    has_code: bool
    failed_code_tries: int
    views: int
    last_viewed_at: datetime | None
    state: ShareState
    revoked_at: datetime | None
    expires_at: datetime
    created_at: datetime


class ExportedSubscription(ApiModel):
    store: Store
    product_id: str
    is_trial: bool
    is_renewing: bool
    expires_at: datetime
    created_at: datetime


class ExportManifest(ApiModel):
    format_version: int = 1
    exported_at: datetime
    account: Account
    documents: list[ExportedDocument]
    connections: list[ExportedConnection]
    info_entries: list[InfoEntry]
    procedures: list[Procedure]
    tasks: list[Task]
    shares: list[ExportedShare]
    subscriptions: list[ExportedSubscription]
    activity: list[ActivityEntry]
