from datetime import timedelta

from sqlalchemy import select

from liasse.database.transaction import begin_transaction
from liasse.events.bus import Topic
from liasse.jobs.job import Job, JobHandlers
from liasse.services import Services
from liasse.shares.models import Share, ShareState


def expire_shares(services: Services) -> None:
    """Only updates the column: every request compares `expires_at` with the clock itself."""
    with begin_transaction(services) as transaction:
        overdue_shares = transaction.session.scalars(
            select(Share)
            .where(Share.state == ShareState.ACTIVE, Share.expires_at <= transaction.now)
            .with_for_update(skip_locked=True)
        )
        for share in overdue_shares:
            share.state = ShareState.EXPIRED
            transaction.publish_event(share.user_id, Topic.SHARES)


HANDLERS: JobHandlers = {Job("shares.expire", interval=timedelta(minutes=1)): expire_shares}
