from liasse.accounts import jobs as account_jobs
from liasse.auth import jobs as auth_jobs
from liasse.billing import jobs as billing_jobs
from liasse.connections import jobs as connection_jobs
from liasse.documents import jobs as document_jobs
from liasse.jobs.job import JobHandlers
from liasse.messaging import jobs as messaging_jobs
from liasse.procedures import jobs as procedure_jobs
from liasse.rate_limits import jobs as rate_limit_jobs
from liasse.shares import jobs as share_jobs

HANDLERS: JobHandlers = {
    **account_jobs.HANDLERS,
    **auth_jobs.HANDLERS,
    **billing_jobs.HANDLERS,
    **connection_jobs.HANDLERS,
    **document_jobs.HANDLERS,
    **messaging_jobs.HANDLERS,
    **procedure_jobs.HANDLERS,
    **rate_limit_jobs.HANDLERS,
    **share_jobs.HANDLERS,
}
