from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text: str
    html: str


@dataclass(frozen=True)
class Sms:
    recipient: str
    """In E.164 form."""
    text: str


class DeliveryError(Exception):
    """The message was not accepted. Its text must not name the recipient."""

    def __init__(self, message: str, *, is_permanent: bool) -> None:
        super().__init__(message)
        self.is_permanent = is_permanent


class MailSender(Protocol):
    def send_mail(self, mail: Mail) -> None: ...


class SmsSender(Protocol):
    def send_sms(self, sms: Sms) -> None: ...
