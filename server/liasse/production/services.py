import ssl

from sqlalchemy import Engine

from liasse.billing.stores.settings import create_receipt_verifiers
from liasse.clock import SystemClock
from liasse.connections.connectors.configuration import load_connector_registry
from liasse.database.engine import create_database_engine
from liasse.encryption.keyring import Keyring
from liasse.events.broker_bus import BrokerEventBus
from liasse.jobs.broker import Broker, CeleryJobQueue
from liasse.messaging.smtp import SmtpMailSender
from liasse.pdf.parser_pool import ParserPool
from liasse.production.settings import Settings
from liasse.services import Services
from liasse.storage.s3 import S3ObjectStore

# Above InnoDB's lock wait of 50 s. Without it, a failover leaves threads waiting on dead sockets.
_QUERY_TIMEOUT_SECONDS = 60


def build_engine(settings: Settings, query_timeout_seconds: int | None) -> Engine:
    ca_file = settings.database_ca_file
    ssl_context = ssl.create_default_context(cafile=ca_file) if ca_file else None
    return create_database_engine(settings.database_url, ssl_context, query_timeout_seconds)


def build_broker(settings: Settings) -> Broker:
    # Without these options, kombu encrypts amqps:// but accepts any certificate. A server_hostname
    # of None stands for the URL's host.
    ssl_options = {
        "cert_reqs": ssl.CERT_REQUIRED,
        "ca_certs": settings.broker_ca_file,
        "server_hostname": None,
    }
    is_encrypted = settings.broker_url.startswith("amqps:")
    return Broker(settings.broker_url, ssl_options=ssl_options if is_encrypted else None)


def build_services(settings: Settings, parser_pool: ParserPool) -> Services:
    broker = build_broker(settings)
    master_keys = {key_id: bytes.fromhex(key) for key_id, key in settings.master_keys.items()}
    return Services(
        public_url=settings.public_url.rstrip("/"),
        token_secret=settings.token_secret,
        engine=build_engine(settings, _QUERY_TIMEOUT_SECONDS),
        keyring=Keyring(master_keys, settings.master_key_id),
        object_store=S3ObjectStore(
            endpoint_url=settings.s3_endpoint_url,
            region=settings.s3_region,
            bucket=settings.s3_bucket,
            access_key_id=settings.s3_access_key_id,
            secret_access_key=settings.s3_secret_access_key,
        ),
        job_queue=CeleryJobQueue(broker),
        event_bus=BrokerEventBus(broker),
        parser_pool=parser_pool,
        receipt_verifiers=create_receipt_verifiers(settings, SystemClock()),
        mail_sender=SmtpMailSender(
            host=settings.smtp_host,
            port=settings.smtp_port,
            security=settings.smtp_security,
            username=settings.smtp_username,
            password=settings.smtp_password,
            sender_address=settings.mail_sender_address,
        ),
        sms_sender=None,
        connectors=load_connector_registry(settings.connectors_file),
        clock=SystemClock(),
    )
