"""Production settings, read from the environment. docs/deployment.md describes each one."""

from typing import Annotated, Self
from urllib.parse import urlsplit

from pydantic import AfterValidator, Field, FilePath, model_validator
from pydantic_settings import SettingsConfigDict

from liasse.billing.stores.settings import BillingSettings
from liasse.messaging.smtp import SmtpSecurity
from liasse.network import HttpsUrl, is_loopback, require_scheme
from liasse.schemas import EmailAddress

_PLACEHOLDER_FRAGMENTS = ("change", "example", "placeholder", "development", "secret", "password")
_DEFAULT_PASSWORDS = ("guest", "minioadmin", "root")
_MIN_DISTINCT_CHARACTER_COUNT = 10


def _is_placeholder(value: str) -> bool:
    has_fragment = any(fragment in value.lower() for fragment in _PLACEHOLDER_FRAGMENTS)
    return has_fragment or value in _DEFAULT_PASSWORDS


def _reject_placeholder(value: str) -> str:
    is_repetitive = len(set(value)) < _MIN_DISTINCT_CHARACTER_COUNT
    if is_repetitive or _is_placeholder(value):
        raise ValueError("is a placeholder; generate one with `openssl rand -hex 32`")
    return value


RandomSecret = Annotated[str, Field(min_length=32), AfterValidator(_reject_placeholder)]
HexKey = Annotated[str, Field(pattern="^[0-9a-fA-F]{64}$"), AfterValidator(_reject_placeholder)]
KeyId = Annotated[str, Field(min_length=1, max_length=40)]


class Settings(BillingSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    public_url: HttpsUrl
    api_host: str = "127.0.0.1"
    api_port: int = 8000
    trusted_proxies: str = "127.0.0.1"

    token_secret: RandomSecret
    master_keys: dict[KeyId, HexKey]
    master_key_id: KeyId

    database_url: str
    database_ca_file: FilePath | None = None
    broker_url: Annotated[str, require_scheme("amqps")]
    broker_ca_file: FilePath | None = None

    s3_endpoint_url: HttpsUrl
    s3_region: str
    s3_bucket: str
    s3_access_key_id: str
    s3_secret_access_key: str
    french_regions: frozenset[str] = frozenset({"fr-par", "eu-west-par", "gra", "rbx", "sbg"})

    smtp_host: str
    smtp_port: int = 587
    smtp_security: SmtpSecurity = "starttls"
    smtp_username: str | None = None
    smtp_password: str = ""
    mail_sender_address: EmailAddress

    connectors_file: FilePath | None = None

    @model_validator(mode="after")
    def check_consistency(self) -> Self:
        if self.master_key_id not in self.master_keys:
            raise ValueError(f"MASTER_KEY_ID {self.master_key_id} is not in MASTER_KEYS")
        if self.s3_region.lower() not in self.french_regions:
            raise ValueError(f"S3_REGION {self.s3_region} is not in FRENCH_REGIONS")
        if not self.database_ca_file and not is_loopback(urlsplit(self.database_url).hostname):
            raise ValueError("DATABASE_CA_FILE is required unless DATABASE_URL's host is loopback")
        if self.smtp_security == "none" and not is_loopback(self.smtp_host):
            raise ValueError("SMTP_SECURITY cannot be none unless SMTP_HOST is loopback")
        return self

    @model_validator(mode="after")
    def check_remote_passwords(self) -> Self:
        database, broker = urlsplit(self.database_url), urlsplit(self.broker_url)
        s3_host = urlsplit(self.s3_endpoint_url).hostname
        for name, host, password in (
            ("DATABASE_URL", database.hostname, database.password),
            ("BROKER_URL", broker.hostname, broker.password),
            ("S3_SECRET_ACCESS_KEY", s3_host, self.s3_secret_access_key),
            ("SMTP_PASSWORD", self.smtp_host, self.smtp_password),
        ):
            if not is_loopback(host) and _is_placeholder(password or ""):
                raise ValueError(f"{name} holds a placeholder or a default password")
        return self
