from datetime import timedelta

from liasse.jobs.job import Job, JobHandlers
from liasse.procedures.bundle_queue import BUILD_BUNDLE, requeue_lost_jobs
from liasse.procedures.bundle_run import run_bundle_job

HANDLERS: JobHandlers = {
    BUILD_BUNDLE: run_bundle_job,
    Job("procedures.requeue_lost", interval=timedelta(minutes=1)): requeue_lost_jobs,
}
