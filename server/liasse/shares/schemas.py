from datetime import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, Field, TypeAdapter, ValidationInfo, field_validator

from liasse.schemas import ApiModel, EmailAddress, Instant, Page, RecordId
from liasse.shares.credentials import normalize_code
from liasse.shares.models import RevocationReason, ShareChannel, ShareMode, ShareState
from liasse.shares.phone_numbers import normalize_phone_number

MAX_DOCUMENT_COUNT = 100

_email_adapter: TypeAdapter[str] = TypeAdapter(EmailAddress)


class ShareDeliveryState(StrEnum):
    """`manual`: the server has no SMS sender, so the client sends `url` to `recipient`."""

    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"
    MANUAL = "manual"


class ShareCreation(ApiModel):
    request_id: RecordId | None = Field(
        None, description="A repeated request returns the first one's share, and sends nothing."
    )
    doc_ids: list[RecordId] = Field(min_length=1, max_length=MAX_DOCUMENT_COUNT)
    mode: ShareMode
    channel: ShareChannel
    recipient: str | None = Field(None, max_length=254, validate_default=True)
    code: Annotated[str, AfterValidator(normalize_code)] | None = Field(
        None, description="4 to 8 digits."
    )
    expires_at: Instant = Field(description="At most 90 days from now.")

    @field_validator("channel")
    @classmethod
    def check_channel(cls, channel: ShareChannel, info: ValidationInfo) -> ShareChannel:
        if info.data.get("mode") is ShareMode.CONTACT and channel is ShareChannel.LINK_ONLY:
            raise ValueError("channel must be sms or email when mode is contact")
        return channel

    @field_validator("recipient")
    @classmethod
    def normalize_recipient(cls, recipient: str | None, info: ValidationInfo) -> str | None:
        match info.data.get("channel"):
            case ShareChannel.EMAIL:
                return _email_adapter.validate_python(recipient or "")
            case ShareChannel.SMS:
                return normalize_phone_number(recipient or "")
        return None


class Share(ApiModel):
    id: str = Field(description="The secret that `url` carries.")
    user_id: str
    url: str
    doc_ids: list[str]
    mode: ShareMode
    channel: ShareChannel
    recipient: str | None = Field(description="An e-mail address, or a number in E.164 form.")
    delivery_state: ShareDeliveryState | None
    has_code: bool
    failed_code_tries: int
    views: int
    last_viewed_at: datetime | None
    state: ShareState
    revocation_reason: RevocationReason | None
    revoked_at: datetime | None
    expires_at: datetime
    created_at: datetime


class SharePage(Page[Share]):
    pass


class RecentRecipient(ApiModel):
    channel: ShareChannel
    recipient: str


class ShareOptions(ApiModel):
    can_send_sms: bool
    recent_recipients: list[RecentRecipient]
