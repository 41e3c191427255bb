from collections.abc import Mapping
from dataclasses import dataclass

from sqlalchemy import Engine

from liasse.billing.verifier import ReceiptVerifier, Store
from liasse.clock import Clock
from liasse.connections.connectors.interface import ConnectorRegistry
from liasse.encryption.keyring import Keyring
from liasse.events.bus import EventBus
from liasse.jobs.job import JobQueue
from liasse.messaging.senders import MailSender, SmsSender
from liasse.pdf.parser_pool import ParserPool
from liasse.storage.object_store import ObjectStore


@dataclass(frozen=True, kw_only=True, repr=False)
class Services:
    """Everything outside the process. An entry point builds it for the API and the worker."""

    public_url: str
    """The origin in e-mailed and shared links, with no trailing slash."""
    token_secret: str
    engine: Engine
    keyring: Keyring
    object_store: ObjectStore
    job_queue: JobQueue
    event_bus: EventBus
    parser_pool: ParserPool
    receipt_verifiers: Mapping[Store, ReceiptVerifier]
    mail_sender: MailSender
    sms_sender: SmsSender | None
    connectors: ConnectorRegistry
    clock: Clock
