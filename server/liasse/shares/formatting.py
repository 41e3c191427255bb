"""Texts that a share's page and its message have in common."""

from datetime import datetime

from babel.dates import format_datetime
from babel.numbers import format_decimal

from liasse.accounts.models import User
from liasse.accounts.service import get_full_name
from liasse.clock import PARIS
from liasse.database.transaction import Transaction
from liasse.languages import Language


def get_sender_name(transaction: Transaction, user: User) -> str:
    return get_full_name(transaction, user) or user.email


def format_headline(language: Language, sender_name: str, document_count: int) -> str:
    is_single = document_count == 1
    return language.select_text(
        fr=f"{sender_name} partage "
        f"{'un document' if is_single else f'{document_count} documents'} avec vous",
        en=f"{sender_name} shared "
        f"{'a document' if is_single else f'{document_count} documents'} with you",
    )


def format_expiry(language: Language, expires_at: datetime) -> str:
    is_first_day = expires_at.astimezone(PARIS).day == 1
    french_day = "d'er'" if is_first_day else "d"
    pattern = language.select_text(fr=f"{french_day} MMMM y 'à' HH:mm", en="d MMMM y 'at' HH:mm")
    instant = format_datetime(expires_at, pattern, PARIS, language.value)
    return language.select_text(
        fr=f"Disponible jusqu’au {instant} (heure de Paris)",
        en=f"Available until {instant} (Paris time)",
    )


def format_size(language: Language, size_bytes: int) -> str:
    size_kilobytes = max(1, round(size_bytes / 1000))
    if size_kilobytes < 1000:
        return f"{size_kilobytes}\u00a0{language.select_text(fr='ko', en='kB')}"
    size_megabytes = format_decimal(size_kilobytes / 1000, "0.#", language.value)
    return f"{size_megabytes}\u00a0{language.select_text(fr='Mo', en='MB')}"
