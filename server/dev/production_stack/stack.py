import json
import os
import secrets
from collections.abc import Iterator, Mapping
from contextlib import ExitStack, contextmanager, suppress
from pathlib import Path
from uuid import uuid4

import httpx
from kombu import Queue

from dev.databases import create_database, drop_database
from dev.production_stack.backing_services import BackingServices
from dev.production_stack.polling import wait_until
from dev.production_stack.process import ServerProcess, run_command
from liasse.database.engine import parse_database_url
from liasse.jobs.job import QueueName
from liasse.pdf.parser_pool import ParserPool
from liasse.production.services import build_broker, build_services
from liasse.production.settings import Settings
from liasse.storage.s3 import S3ObjectStore


class ProductionStack:
    """The processes of one deployment. `start_stack` creates it."""

    def __init__(self, directory: Path, extra_settings: Mapping[str, str]) -> None:
        self.backing_services = BackingServices()
        self.directory = directory
        self.temporary_directory = directory / "tmp"
        self.temporary_directory.mkdir(parents=True)
        values = _create_settings(self.backing_services) | dict(extra_settings)
        self.environment = values | {
            "PATH": os.environ["PATH"],
            "TMPDIR": str(self.temporary_directory),
        }
        self.settings = Settings.model_validate(
            {name.lower(): value for name, value in values.items()}
            | {"master_keys": json.loads(values["MASTER_KEYS"])}
        )
        # Lets the caller seed and inspect the same database, bucket and queues.
        self.services = build_services(self.settings, ParserPool(1))
        self.api_urls: list[str] = []
        self.apis: list[ServerProcess] = []
        self.workers: dict[QueueName, list[ServerProcess]] = {name: [] for name in QueueName}
        self.processes: list[ServerProcess] = []

    def start_processes(self, api_count: int, worker_set_count: int) -> None:
        for index in range(api_count):
            port = self.backing_services.stack_port + index
            self.api_urls.append(f"http://127.0.0.1:{port}")
            self.apis.append(self._start_process("api", API_PORT=str(port)))
        for queue_name, workers in self.workers.items():
            workers += [self._start_process("worker", queue_name) for _ in range(worker_set_count)]
        self._start_process("beat", str(self.directory / "beat"))
        self.wait_until_ready()

    def _start_process(self, *arguments: str, **settings: str) -> ServerProcess:
        log_path = self.directory / f"{len(self.processes)}-{arguments[0]}.log"
        self.processes.append(ServerProcess(arguments, self.environment | settings, log_path))
        return self.processes[-1]

    def stop_processes(self) -> None:
        with ExitStack() as stack:
            for process in self.processes:
                process.request_stop()
                stack.callback(process.wait_for_exit)

    def wait_until_ready(self) -> None:
        """Return once every API process answers and every worker consumes its queue."""
        wait_until(self._is_ready, timeout_seconds=180)

    def _is_ready(self) -> bool:
        for process in self.processes:
            if not process.is_running:
                raise RuntimeError(f"A process exited: {process.log_path.read_text()[-2000:]}")
        with suppress(httpx.TransportError), self._open_queues() as queues:
            return all(
                queue.queue_declare().consumer_count == len(self.workers[name])
                for name, queue in queues.items()
            ) and all(httpx.get(f"{url}/health").is_success for url in self.api_urls)
        return False

    def purge_queues(self) -> None:
        with self._open_queues() as queues:
            for queue in queues.values():
                queue.queue_declare()
                queue.purge()

    @contextmanager
    def _open_queues(self) -> Iterator[dict[QueueName, Queue]]:
        with build_broker(self.settings).create_connection() as connection:
            yield {
                name: Queue(name.value, channel=connection.default_channel) for name in QueueName
            }

    def read_logs(self) -> str:
        return "".join(process.log_path.read_text() for process in self.processes)


def _create_settings(backing: BackingServices) -> dict[str, str]:
    name = uuid4().hex
    database_url = parse_database_url(backing.test_mysql_url).set(database=f"liasse_stack_{name}")
    return {
        "PUBLIC_URL": f"http://127.0.0.1:{backing.stack_port}",
        "TOKEN_SECRET": secrets.token_hex(32),
        "MASTER_KEYS": json.dumps({"first": secrets.token_hex(32)}),
        "MASTER_KEY_ID": "first",
        "DATABASE_URL": database_url.render_as_string(hide_password=False),
        "BROKER_URL": backing.test_broker_url,
        "S3_ENDPOINT_URL": backing.test_s3_endpoint_url,
        "S3_REGION": "fr-par",
        "S3_BUCKET": f"liasse-{name}",
        "S3_ACCESS_KEY_ID": backing.test_s3_access_key_id,
        "S3_SECRET_ACCESS_KEY": backing.test_s3_secret_access_key,
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(backing.test_smtp_port),
        "SMTP_SECURITY": "none",
        "MAIL_SENDER_ADDRESS": "contact@example.com",
    }


def _delete_bucket(store: S3ObjectStore) -> None:
    for entry in store.list_objects():
        store.delete_object(entry.key)
    store.client.delete_bucket(Bucket=store.bucket)


@contextmanager
def start_stack(
    directory: Path,
    *,
    api_count: int = 2,
    worker_set_count: int = 2,
    extra_settings: Mapping[str, str] | None = None,
) -> Iterator[ProductionStack]:
    """Run a deployment on a new database and bucket, with its logs in `directory`.

    Queue names are fixed, so one broker serves one stack at a time.
    """
    stack = ProductionStack(directory, extra_settings or {})
    store = stack.services.object_store
    assert isinstance(store, S3ObjectStore)
    with ExitStack() as cleanup:
        create_database(stack.settings.database_url)
        cleanup.callback(drop_database, stack.settings.database_url)
        store.client.create_bucket(Bucket=store.bucket)
        cleanup.callback(_delete_bucket, store)
        cleanup.callback(stack.services.engine.dispose)
        cleanup.callback(stack.services.parser_pool.close)
        cleanup.callback(stack.purge_queues)
        cleanup.callback(stack.stop_processes)
        if (migration := run_command(["migrate"], stack.environment)).returncode:
            raise RuntimeError(f"migrate failed: {migration.stderr}")
        stack.purge_queues()
        stack.start_processes(api_count, worker_set_count)
        yield stack
