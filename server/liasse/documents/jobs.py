from datetime import timedelta

from liasse.documents import processing
from liasse.documents.integrity import log_integrity_report
from liasse.documents.orphans import delete_orphaned_objects
from liasse.jobs.job import Job, JobHandlers

HANDLERS: JobHandlers = {
    processing.PROCESS_DOCUMENT: processing.process_document,
    processing.READ_SCANNED_DOCUMENT: processing.read_scanned_document,
    Job("documents.requeue_lost", interval=timedelta(minutes=1)): processing.requeue_lost_documents,
    Job("documents.delete_orphans", interval=timedelta(hours=12)): delete_orphaned_objects,
    Job("documents.check_integrity", interval=timedelta(days=7)): log_integrity_report,
}
