from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from typing import Protocol


class QueueName(StrEnum):
    """Each queue has its own worker process, so that slow jobs never delay a bundle."""

    BUNDLES = "bundles"
    PROCESSING = "processing"
    OCR = "ocr"
    COLLECTION = "collection"
    GENERAL = "general"


@dataclass(frozen=True)
class Job:
    name: str
    queue_name: QueueName = QueueName.GENERAL
    interval: timedelta | None = None
    """When set, beat sends the job at this interval, with no arguments."""


# A handler takes `Services`, then the job's record ids. It may run twice, so it is idempotent.
JobHandlers = Mapping[Job, Callable[..., None]]


class JobQueue(Protocol):
    def send_job(self, job: Job, record_ids: Sequence[str]) -> None: ...
