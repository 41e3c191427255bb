from email import message_from_bytes, policy
from unittest.mock import patch

from liasse.messaging.senders import Mail
from liasse.messaging.smtp import SmtpMailSender

SENDER = SmtpMailSender(
    host="127.0.0.1",
    port=25,
    security="none",
    username=None,
    password="",
    sender_address="liasse@example.com",
)


def capture_message(subject):
    """Return the message as its recipient would parse it. No connection is opened."""
    with patch("smtplib.SMTP") as smtp_class:
        SENDER.send_mail(Mail("agence@example.com", subject, "Text", "<p>Text</p>"))
    [message] = smtp_class.return_value.__enter__.return_value.send_message.call_args.args
    return message_from_bytes(message.as_bytes(), policy=policy.default)


def test_subject_keeps_its_accents():
    assert capture_message("Zoé partage un document")["Subject"] == "Zoé partage un document"


def test_encoded_line_break_in_the_subject_adds_no_header():
    assert "Reply-To" not in capture_message("=?utf-8?q?a=0D=0AReply-To:_b@example.org?=")
