"""A job queue and an event bus that need no broker, for seeding and for tests."""

from collections import deque
from collections.abc import Iterator, Sequence
from contextlib import contextmanager

from liasse.events.bus import EventListener, Topic
from liasse.jobs.job import Job
from liasse.jobs.registry import HANDLERS
from liasse.services import Services


class DeferredJobQueue:
    def __init__(self) -> None:
        self.pending_jobs: deque[tuple[Job, Sequence[str]]] = deque()

    def send_job(self, job: Job, record_ids: Sequence[str]) -> None:
        self.pending_jobs.append((job, record_ids))

    def run_pending_jobs(self, services: Services) -> None:
        """Also runs the jobs that those jobs send."""
        while self.pending_jobs:
            job, record_ids = self.pending_jobs.popleft()
            HANDLERS[job](services, *record_ids)


class InProcessEventBus:
    def __init__(self) -> None:
        self._listeners: list[EventListener] = []

    def publish_event(self, user_id: str, topic: Topic) -> None:
        for listener in self._listeners:
            listener(user_id, topic)

    @contextmanager
    def subscribe_listener(self, listener: EventListener) -> Iterator[None]:
        self._listeners.append(listener)
        try:
            yield
        finally:
            self._listeners.remove(listener)
