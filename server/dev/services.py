from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path

from sqlalchemy import Engine

from dev.stand_ins.clock import AdjustableClock
from dev.stand_ins.connectors.behaviors import ProviderSettingsStore
from dev.stand_ins.connectors.registry import create_stand_in_registry
from dev.stand_ins.messages import MessageRecorder
from dev.stand_ins.object_store import DirectoryObjectStore
from dev.stand_ins.receipts import FakeReceiptVerifier
from liasse.billing.verifier import Store
from liasse.encryption.keyring import Keyring
from liasse.events.bus import EventBus
from liasse.jobs.job import JobQueue
from liasse.pdf.parser_pool import ParserPool
from liasse.services import Services

MASTER_KEY = b"development-master-key-32-bytes!"
_TOKEN_SECRET = "development-token-secret-never-used-in-production"


@dataclass(frozen=True, kw_only=True, repr=False)
class DevServices(Services):
    """Narrows the stand-ins' types, so that the /dev routes and tests can drive them."""

    object_store: DirectoryObjectStore
    receipt_verifiers: Mapping[Store, FakeReceiptVerifier]
    mail_sender: MessageRecorder
    clock: AdjustableClock
    provider_settings: ProviderSettingsStore


def create_dev_services(
    *,
    public_url: str,
    data_directory: Path,
    engine: Engine,
    job_queue: JobQueue,
    event_bus: EventBus,
    parser_pool: ParserPool,
) -> DevServices:
    recorder = MessageRecorder(data_directory / "messages")
    provider_settings = ProviderSettingsStore(data_directory / "providers")
    clock = AdjustableClock(data_directory / "clock")
    return DevServices(
        public_url=public_url,
        token_secret=_TOKEN_SECRET,
        engine=engine,
        keyring=Keyring({"dev": MASTER_KEY}, "dev"),
        object_store=DirectoryObjectStore(data_directory / "objects"),
        job_queue=job_queue,
        event_bus=event_bus,
        parser_pool=parser_pool,
        receipt_verifiers=dict.fromkeys(
            Store, FakeReceiptVerifier(data_directory / "receipts", clock)
        ),
        mail_sender=recorder,
        sms_sender=recorder,
        connectors=create_stand_in_registry(public_url, provider_settings),
        provider_settings=provider_settings,
        clock=clock,
    )
