import smtplib
import ssl
from dataclasses import dataclass, field
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Literal

from liasse.messaging.senders import DeliveryError, Mail

SmtpSecurity = Literal["tls", "starttls", "none"]

_TIMEOUT_SECONDS = 20


@dataclass(frozen=True, kw_only=True)
class SmtpMailSender:
    host: str
    port: int
    security: SmtpSecurity
    username: str | None
    password: str = field(repr=False)
    sender_address: str

    def send_mail(self, mail: Mail) -> None:
        message = self._build_message(mail)
        try:
            with self._open_connection() as connection:
                if self.security == "starttls":
                    connection.starttls(context=ssl.create_default_context())
                if self.username:
                    connection.login(self.username, self.password)
                connection.send_message(message)
        except smtplib.SMTPRecipientsRefused as error:
            [(status_code, _)] = error.recipients.values()
            message_text = f"RCPT TO was answered with {status_code}."
            raise DeliveryError(message_text, is_permanent=status_code >= 500) from error
        except OSError as error:
            # smtplib's errors are OSErrors too. Their text can quote the recipient.
            raise DeliveryError(type(error).__name__, is_permanent=False) from error

    def _open_connection(self) -> smtplib.SMTP:
        if self.security == "tls":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(self.host, self.port, timeout=_TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(self.host, self.port, timeout=_TIMEOUT_SECONDS)

    def _build_message(self, mail: Mail) -> EmailMessage:
        sender = Address("Liasse", addr_spec=self.sender_address)
        message = EmailMessage()
        message["From"] = sender
        message["To"] = mail.recipient
        # The email package decodes RFC 2047 words ("=?…?="), which can hold line breaks.
        message["Subject"] = mail.subject.replace("=?", "= ?")
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=sender.domain)
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(mail.text, cte="quoted-printable")
        message.add_alternative(mail.html, subtype="html", cte="quoted-printable")
        return message
