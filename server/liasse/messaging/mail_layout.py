from collections.abc import Sequence
from dataclasses import dataclass

from liasse.languages import Language
from liasse.messaging.senders import Mail
from liasse.templating import render_template


@dataclass(frozen=True, kw_only=True)
class MailContent:
    subject: str
    paragraphs: Sequence[str]
    action_label: str
    action_url: str
    footnote: str


def render_mail(recipient: str, language: Language, content: MailContent) -> Mail:
    action_line = f"{content.action_label}\n{content.action_url}"
    return Mail(
        recipient=recipient,
        subject=content.subject,
        text="\n\n".join([*content.paragraphs, action_line, content.footnote, "Liasse"]),
        html=render_template("messaging/templates/mail.html", language, content=content),
    )
