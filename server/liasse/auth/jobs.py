from datetime import timedelta

from sqlalchemy import delete, select

from liasse.accounts.models import User
from liasse.auth.models import LinkToken, UserSession
from liasse.auth.sessions import REFRESH_TOKEN_LIFETIME
from liasse.database.transaction import begin_transaction
from liasse.jobs.job import Job, JobHandlers
from liasse.services import Services

UNVERIFIED_ACCOUNT_LIFETIME = timedelta(days=30)


def delete_expired_records(services: Services) -> None:
    with begin_transaction(services) as transaction:
        now, session = transaction.now, transaction.session
        session.execute(delete(LinkToken).where(LinkToken.expires_at <= now))
        session.execute(
            delete(UserSession).where(UserSession.rotated_at <= now - REFRESH_TOKEN_LIFETIME)
        )
        session.execute(
            delete(User).where(
                User.verified_at.is_(None),
                User.created_at <= now - UNVERIFIED_ACCOUNT_LIFETIME,
                User.id.not_in(select(LinkToken.user_id)),
            )
        )


HANDLERS: JobHandlers = {
    Job("auth.delete_expired", interval=timedelta(hours=1)): delete_expired_records,
}
