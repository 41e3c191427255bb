"""How the stand-in provider treats one connection."""

from enum import StrEnum
from pathlib import Path

from pydantic import Field

from dev.stand_ins.atomic_files import write_atomically
from liasse.schemas import ApiModel


class Behavior(StrEnum):
    """Typed as the password, or posted as the consent code, a value selects itself."""

    NORMAL = "normal"
    WRONG_PASSWORD = "wrong-password"
    CONSENT_EXPIRED = "consent-expired"
    UNAVAILABLE = "unavailable"
    RATE_LIMITED = "rate-limited"
    SLOW = "slow"
    EMPTY = "empty"
    BROKEN_DOCUMENT = "broken-document"
    PROTECTED_DOCUMENT = "protected-document"


class ProviderSettings(ApiModel):
    behavior: Behavior | None = None
    """Overrides the password or the consent code."""
    added_document_count: int = Field(0, ge=0, le=100)


class ProviderSettingsStore:
    """One file per connection, which the API and the workers share."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def read_settings(self, connection_id: str) -> ProviderSettings:
        path = self._directory / connection_id
        return ProviderSettings.model_validate_json(path.read_bytes() if path.exists() else "{}")

    def write_settings(self, connection_id: str, settings: ProviderSettings) -> None:
        write_atomically(self._directory / connection_id, settings.model_dump_json().encode())
