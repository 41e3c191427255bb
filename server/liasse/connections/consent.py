"""The user's side of the authorization code flow. The first sync redeems the code."""

import base64
import hashlib
import secrets
from datetime import timedelta

from liasse.accounts.models import User
from liasse.connections.connectors.interface import ConsentConnector
from liasse.connections.models import Connection, ConnectionErrorCode
from liasse.connections.scheduling import queue_sync
from liasse.connections.schemas import ConsentResponse
from liasse.connections.states import Event, apply_event, clear_consent_request
from liasse.database.transaction import Transaction
from liasse.errors import ApiError, ErrorCode

REDIRECT_PATH = "/consent-callback"
CONSENT_TIMEOUT = timedelta(minutes=15)
BANK_CONSENT_LIFETIME = timedelta(days=180)


def start_consent(
    transaction: Transaction, user: User, connection: Connection, connector: ConsentConnector
) -> None:
    state, code_verifier = secrets.token_urlsafe(32), secrets.token_urlsafe(48)
    digest = hashlib.sha256(code_verifier.encode()).digest()
    redirect_uri = transaction.services.public_url + REDIRECT_PATH
    authorization_url = connector.build_authorization_url(
        redirect_uri=redirect_uri,
        state=state,
        code_challenge=base64.urlsafe_b64encode(digest).rstrip(b"=").decode(),
    )
    connection.encrypted_consent_request = transaction.get_cipher(user).encrypt_json(
        {
            "state": state,
            "code_verifier": code_verifier,
            "redirect_uri": redirect_uri,
            "authorization_url": authorization_url,
        }
    )
    connection.consent_deadline_at = transaction.now + CONSENT_TIMEOUT


def complete_consent(
    transaction: Transaction,
    user: User,
    connection: Connection,
    response: ConsentResponse,
    client_address: str,
) -> None:
    cipher = transaction.get_cipher(user)
    encrypted_request, deadline = (
        connection.encrypted_consent_request,
        connection.consent_deadline_at,
    )
    if encrypted_request is None or deadline is None or deadline <= transaction.now:
        raise ApiError(ErrorCode.TOKEN_INVALID, "No consent is awaited for this connection.")
    request = cipher.decrypt_json(encrypted_request)
    if not secrets.compare_digest(request["state"].encode(), response.state.encode()):
        raise ApiError(ErrorCode.TOKEN_INVALID, "state does not match the awaited consent.")
    if not response.code:
        cancel_consent(transaction, user, connection)
        return
    clear_consent_request(connection)
    connection.encrypted_credentials = cipher.encrypt_json(
        {
            "code": response.code,
            "code_verifier": request["code_verifier"],
            "redirect_uri": request["redirect_uri"],
        }
    )
    if transaction.services.connectors.is_bank(connection.org_id):
        connection.consent_expires_at = transaction.now + BANK_CONSENT_LIFETIME
    queue_sync(transaction, user, connection, client_address)


def cancel_consent(transaction: Transaction, user: User, connection: Connection) -> None:
    """An abandoned renewal falls back on the previous consent, if there is one."""
    if connection.encrypted_consent_request is None:
        return
    clear_consent_request(connection)
    if connection.encrypted_credentials:
        queue_sync(transaction, user, connection)
    else:
        error_code = ConnectionErrorCode.CONSENT_NOT_GIVEN
        apply_event(transaction, connection, Event.ACTION_REQUIRED, error_code)
