from datetime import timedelta

from sqlalchemy import delete

from liasse.database.transaction import begin_transaction
from liasse.jobs.job import Job, JobHandlers
from liasse.rate_limits.models import RateLimitCounter
from liasse.services import Services


def delete_expired_counters(services: Services) -> None:
    with begin_transaction(services) as transaction:
        is_expired = RateLimitCounter.expires_at <= transaction.now
        transaction.session.execute(delete(RateLimitCounter).where(is_expired))


HANDLERS: JobHandlers = {
    Job("rate_limits.delete_expired", interval=timedelta(hours=1)): delete_expired_counters,
}
