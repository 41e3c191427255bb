from liasse.jobs.job import JobHandlers

HANDLERS: JobHandlers = {}
