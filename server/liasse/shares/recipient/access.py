"""What a recipient may open, and what the owner learns of it."""

import hmac
from dataclasses import dataclass

from liasse.accounts.locking import lock_user
from liasse.accounts.models import User
from liasse.audit_log.models import AuditAction
from liasse.database.transaction import Transaction
from liasse.errors import NotFoundError
from liasse.shares import credentials
from liasse.shares.activity import record_share_activity
from liasse.shares.models import RevocationReason, Share, ShareState
from liasse.shares.queries import find_share
from liasse.shares.revocation import revoke_share


class ShareUnavailableError(Exception):
    """The link is unknown, expired or revoked. The recipient is not told which."""


@dataclass(frozen=True)
class Visit:
    """One request for an active share."""

    link_id: str
    share: Share
    owner: User
    has_cookie: bool

    @property
    def path(self) -> str:
        return credentials.build_share_path(self.link_id)

    @property
    def is_code_required(self) -> bool:
        return self.share.code_hash is not None and not self.has_cookie

    @property
    def remaining_attempt_count(self) -> int:
        return credentials.MAX_FAILED_CODE_COUNT - self.share.failed_code_count


def start_visit(transaction: Transaction, link_id: str, access_token: str) -> Visit:
    """Locks the owner, so that concurrent attempts and revocations apply one at a time."""
    share = find_share(transaction, link_id)
    if share is None:
        raise ShareUnavailableError
    try:
        owner = lock_user(transaction, share.user_id)
    except NotFoundError as error:
        raise ShareUnavailableError from error
    transaction.session.refresh(share)
    if share.get_state(transaction.now) is not ShareState.ACTIVE:
        raise ShareUnavailableError
    expected_token = credentials.build_access_token(transaction.services, share)
    has_cookie = hmac.compare_digest(access_token.encode(), expected_token.encode())
    return Visit(link_id, share, owner, has_cookie)


def check_code(transaction: Transaction, visit: Visit, code: str) -> bool:
    """Count a wrong `code`, and revoke the share on the last attempt."""
    if credentials.verify_code(visit.share, visit.link_id, code):
        return True
    visit.share.failed_code_count += 1
    record_share_activity(transaction, visit.owner, AuditAction.SHARE_CODE_REJECTED, visit.share)
    if visit.remaining_attempt_count == 0:
        revoke_share(transaction, visit.owner, visit.share, RevocationReason.WRONG_CODES)
    return False


def record_view(transaction: Transaction, visit: Visit) -> None:
    visit.share.view_count += 1
    visit.share.last_viewed_at = transaction.now
    record_share_activity(transaction, visit.owner, AuditAction.SHARE_VIEWED, visit.share)
