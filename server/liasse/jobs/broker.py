from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from typing import Any

from celery import Celery
from kombu import Connection

from liasse.jobs.job import Job

# A request must not hang on a broker that is down: periodic jobs resend what was lost.
PUBLISH_RETRY_POLICY = {"max_retries": 1, "interval_start": 0, "interval_step": 0}
_CONNECT_TIMEOUT_SECONDS = 2


@dataclass(frozen=True)
class Broker:
    url: str = field(repr=False)
    transport: str | None = None
    transport_options: Mapping[str, Any] = field(default_factory=dict)
    ssl_options: Mapping[str, Any] | None = None

    def create_connection(self) -> Connection:
        return Connection(
            self.url,
            transport=self.transport,
            transport_options=dict(self.transport_options),
            ssl=self.ssl_options,
            connect_timeout=_CONNECT_TIMEOUT_SECONDS,
        )

    def create_celery(self) -> Celery:
        celery = Celery("liasse", set_as_current=False)
        celery.conf.update(
            broker_url=self.url,
            broker_transport=self.transport,
            broker_transport_options=dict(self.transport_options),
            broker_use_ssl=self.ssl_options,
            broker_connection_timeout=_CONNECT_TIMEOUT_SECONDS,
            broker_connection_max_retries=None,
            task_ignore_result=True,
            task_publish_retry_policy=PUBLISH_RETRY_POLICY,
        )
        return celery


class CeleryJobQueue:
    def __init__(self, broker: Broker) -> None:
        self._celery = broker.create_celery()

    def send_job(self, job: Job, record_ids: Sequence[str]) -> None:
        self._celery.send_task(job.name, record_ids, queue=job.queue_name.value)
