from liasse.languages import Language
from liasse.messaging.mail_layout import MailContent

_IGNORE_FR = "Si vous n’êtes pas à l’origine de cette demande, ignorez cet e-mail."
_IGNORE_EN = "If you did not ask for this, you can ignore this e-mail."


def build_verification_mail(language: Language, url: str) -> MailContent:
    select_text = language.select_text
    return MailContent(
        subject=select_text(fr="Confirmez votre adresse", en="Confirm your e-mail address"),
        paragraphs=[
            select_text(
                fr="Bienvenue sur Liasse. Confirmez votre adresse pour ouvrir votre coffre-fort.",
                en="Welcome to Liasse. Confirm your address to open your safe.",
            )
        ],
        action_label=select_text(fr="Confirmer mon adresse", en="Confirm my address"),
        action_url=url,
        footnote=select_text(
            fr=f"Ce lien est valable 48 heures. {_IGNORE_FR}",
            en=f"This link works for 48 hours. {_IGNORE_EN}",
        ),
    )


def build_reset_mail(language: Language, url: str) -> MailContent:
    select_text = language.select_text
    paragraph = select_text(
        fr="Vous avez demandé un nouveau mot de passe. Vos documents restent dans votre coffre.",
        en="You asked for a new password. Your documents stay in your safe.",
    )
    subject = select_text(fr="Réinitialisez votre mot de passe", en="Reset your password")
    return _build_password_link_mail(language, url, subject, paragraph)


def build_existing_account_mail(language: Language, url: str) -> MailContent:
    select_text = language.select_text
    paragraph = select_text(
        fr="Cette adresse a déjà un compte Liasse. Connectez-vous dans l’application, ou "
        "choisissez un nouveau mot de passe si vous l’avez oublié.",
        en="This address already has a Liasse account. Sign in from the app, or choose a new "
        "password if you have forgotten it.",
    )
    subject = select_text(fr="Vous avez déjà un compte", en="You already have an account")
    return _build_password_link_mail(language, url, subject, paragraph)


def _build_password_link_mail(
    language: Language, url: str, subject: str, paragraph: str
) -> MailContent:
    return MailContent(
        subject=subject,
        paragraphs=[paragraph],
        action_label=language.select_text(
            fr="Choisir un nouveau mot de passe", en="Choose a new password"
        ),
        action_url=url,
        footnote=language.select_text(
            fr=f"Ce lien est valable 1 heure. {_IGNORE_FR}",
            en=f"This link works for 1 hour. {_IGNORE_EN}",
        ),
    )
