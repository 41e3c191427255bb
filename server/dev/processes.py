"""The processes that `python -m dev` starts."""

import gc
import logging

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.router import router as dev_router
from dev.services import DevServices, create_dev_services
from dev.settings import DevSettings
from dev.stand_ins.broker import create_filesystem_broker
from liasse.app import create_app
from liasse.database.engine import create_database_engine
from liasse.events.broker_bus import BrokerEventBus
from liasse.jobs import worker
from liasse.jobs.broker import CeleryJobQueue
from liasse.jobs.job import QueueName
from liasse.logs import configure_logging
from liasse.pdf.parser_pool import ParserPool


def build_services(settings: DevSettings, parser_pool: ParserPool) -> DevServices:
    broker = create_filesystem_broker(settings.broker_directory)
    return create_dev_services(
        public_url=settings.api_origin,
        data_directory=settings.data_directory,
        engine=create_database_engine(settings.database_url),
        job_queue=CeleryJobQueue(broker),
        event_bus=BrokerEventBus(broker),
        parser_pool=parser_pool,
    )


def create_dev_app(services: DevServices) -> FastAPI:
    app = create_app(services)
    app.include_router(dev_router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app


def run_api(settings: DevSettings) -> None:
    configure_logging(is_development=True)
    app = create_dev_app(build_services(settings, ParserPool(2)))
    # Keeps full collections short, as in production.
    gc.freeze()
    uvicorn.run(
        app,
        host=settings.api_host,
        port=settings.api_port,
        log_config=None,
        timeout_graceful_shutdown=2,
    )


def run_worker(settings: DevSettings, queue_name: QueueName) -> None:
    configure_logging(is_development=True)
    # A line per periodic job would flood the terminal.
    logging.getLogger(worker.__name__).setLevel(logging.WARNING)
    services = build_services(settings, worker.WORKER_PROFILES[queue_name].create_parser_pool())
    worker.run_worker(services, create_filesystem_broker(settings.broker_directory), queue_name)


def run_beat(settings: DevSettings) -> None:
    configure_logging(is_development=True)
    broker = create_filesystem_broker(settings.broker_directory)
    worker.run_beat(broker, settings.broker_directory / "beat")
