"""Celery's worker and beat, started without Celery's command line."""

import gc
import sys
import time
from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path

import structlog
from celery import Celery, signals

from liasse.allocator import limit_retained_memory
from liasse.jobs.broker import Broker
from liasse.jobs.job import Job, QueueName
from liasse.jobs.registry import HANDLERS
from liasse.pdf.parser_pool import ParserPool
from liasse.services import Services

logger = structlog.get_logger()

# With a receiver, Celery leaves logging alone. It would otherwise raise the root level to WARNING.
signals.setup_logging.connect(lambda **_: None, weak=False)


@dataclass(frozen=True)
class WorkerProfile:
    thread_count: int
    parser_count: int
    parser_niceness: int = 0
    parser_modules: tuple[str, ...] = ()

    def create_parser_pool(self) -> ParserPool:
        return ParserPool(self.parser_count, niceness=self.parser_niceness)


WORKER_PROFILES = {
    # One build at a time, since a build may take four cores and all of a worker's memory.
    QueueName.BUNDLES: WorkerProfile(
        thread_count=1, parser_count=1, parser_modules=("liasse.pdf.bundle.builder",)
    ),
    QueueName.PROCESSING: WorkerProfile(
        thread_count=2,
        parser_count=2,
        parser_modules=(
            "liasse.pdf.derivation",
            "liasse.pdf.heic.decoding",
            "liasse.detection.reader",
        ),
    ),
    QueueName.OCR: WorkerProfile(thread_count=2, parser_count=2, parser_niceness=10),
    QueueName.COLLECTION: WorkerProfile(thread_count=8, parser_count=2, parser_niceness=5),
    QueueName.GENERAL: WorkerProfile(thread_count=8, parser_count=2, parser_niceness=5),
}


def create_worker(services: Services, broker: Broker) -> Celery:
    celery = broker.create_celery()
    celery.conf.update(
        worker_enable_remote_control=False,
        # After a reconnection, Celery would restore the count from a pool thread. That thread and
        # the consumer would then both read the AMQP socket, which corrupts frames.
        worker_enable_prefetch_count_reduction=False,
        # The thread pool acknowledges late, and a full prefetch window would stall a burst.
        worker_prefetch_multiplier=256,
    )
    for job, handler in HANDLERS.items():
        celery.task(name=job.name, shared=False)(_bind_handler(services, job, handler))
    return celery


def _bind_handler(
    services: Services, job: Job, handler: Callable[..., None]
) -> Callable[..., None]:
    def run_job(*record_ids: str) -> None:
        start_time = time.perf_counter()
        with structlog.contextvars.bound_contextvars(job=job.name, record_ids=record_ids):
            try:
                handler(services, *record_ids)
            except Exception:
                logger.exception("job_failed")
            else:
                logger.info("job", duration_ms=round((time.perf_counter() - start_time) * 1000))

    return run_job


def run_worker(services: Services, broker: Broker, queue_name: QueueName) -> None:
    limit_retained_memory()
    profile = WORKER_PROFILES[queue_name]
    if profile.parser_modules:
        services.parser_pool.warm_up(profile.parser_modules)
    # Threads suffice: CPU-bound work runs in the parser pool's processes.
    worker = create_worker(services, broker).Worker(
        hostname=f"{queue_name}@%h",
        queues=[queue_name.value],
        pool_cls="threads",
        concurrency=profile.thread_count,
        quiet=True,
        without_gossip=True,
        without_heartbeat=True,
        without_mingle=True,
    )
    # Keeps full collections short, as in the API.
    gc.freeze()
    worker.start()
    sys.exit(worker.exitcode)


def run_beat(broker: Broker, state_path: Path) -> None:
    """`state_path` keeps each job's last run, so that restarts do not postpone a weekly job."""
    celery = broker.create_celery()
    celery.conf.beat_schedule = {
        job.name: {
            "task": job.name,
            "schedule": job.interval,
            "options": {"queue": job.queue_name.value, "expires": job.interval.total_seconds()},
        }
        for job in HANDLERS
        if job.interval
    }
    celery.Beat(schedule=str(state_path), quiet=True).run()
