from datetime import timedelta

from liasse.accounts.deletion import ERASE_ACCOUNT, erase_account, requeue_erasures
from liasse.jobs.job import Job, JobHandlers

HANDLERS: JobHandlers = {
    ERASE_ACCOUNT: erase_account,
    Job("accounts.requeue_erasures", interval=timedelta(minutes=15)): requeue_erasures,
}
