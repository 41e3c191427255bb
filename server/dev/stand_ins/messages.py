import time
from dataclasses import asdict
from pathlib import Path

from dev.stand_ins.atomic_files import write_atomically
from liasse.messaging.models import MessageChannel
from liasse.messaging.senders import Mail, Sms
from liasse.schemas import ApiModel


class RecordedMessage(ApiModel):
    channel: MessageChannel
    recipient: str
    subject: str | None = None
    text: str
    html: str | None = None


class MessageRecorder:
    """A mail and SMS sender that writes each message to a file."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def send_mail(self, mail: Mail) -> None:
        self._record_message(RecordedMessage(channel=MessageChannel.EMAIL, **asdict(mail)))

    def send_sms(self, sms: Sms) -> None:
        self._record_message(RecordedMessage(channel=MessageChannel.SMS, **asdict(sms)))

    def list_messages(self, recipient: str | None = None) -> list[RecordedMessage]:
        """Newest first."""
        paths = sorted(self._directory.glob("*.json"), reverse=True)
        messages = [RecordedMessage.model_validate_json(path.read_bytes()) for path in paths]
        address = recipient and recipient.strip().lower()
        return [message for message in messages if address in (None, message.recipient)]

    def _record_message(self, message: RecordedMessage) -> None:
        path = self._directory / f"{time.time_ns()}.json"
        write_atomically(path, message.model_dump_json().encode())
