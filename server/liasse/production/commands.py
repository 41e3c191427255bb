"""The production entry point: `python -m liasse COMMAND`."""

import argparse
import gc
import json
import sys
from dataclasses import asdict
from pathlib import Path

import uvicorn
from pydantic import ValidationError
from pydantic_settings import SettingsError

from liasse.accounts.deletion import delete_accounts
from liasse.accounts.key_rotation import rewrap_data_keys
from liasse.app import create_app
from liasse.connections.connectors.configuration import ConnectorConfigurationError
from liasse.database.migration import migrate_database
from liasse.documents.integrity import check_integrity
from liasse.jobs import worker
from liasse.jobs.job import QueueName
from liasse.logs import configure_logging, redirect_interpreter_output
from liasse.pdf import inspection
from liasse.pdf.parser_pool import ParserPool
from liasse.production.services import build_broker, build_engine, build_services
from liasse.production.settings import Settings
from liasse.services import Services

_API_PARSER_COUNT = 4


def _parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m liasse")
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("api", help="serve HTTP and WebSocket requests")
    worker_parser = commands.add_parser("worker", help="run the jobs of one queue")
    worker_parser.add_argument("queue", type=QueueName, choices=list(QueueName))
    beat_parser = commands.add_parser("beat", help="send the periodic jobs; run exactly one")
    beat_parser.add_argument("state_path", type=Path, help="a file that outlives restarts")
    commands.add_parser("migrate", help="bring the database schema up to date")
    commands.add_parser("rotate-keys", help="wrap every data key with MASTER_KEY_ID")
    commands.add_parser("check-integrity", help="compare the database with the object store")
    deletion_parser = commands.add_parser(
        "delete-accounts", help="repeat deletions after a restore"
    )
    deletion_parser.add_argument("user_ids", nargs="*")
    return parser.parse_args()


def _load_settings() -> Settings:
    try:
        return Settings()
    except SettingsError as error:
        sys.exit(f"Invalid settings: {error}")
    except ValidationError as error:
        lines = [
            f"  {'__'.join(map(str, failure['loc'])).upper()} {failure['msg']}"
            for failure in error.errors()
        ]
        sys.exit("\n".join(["Invalid settings:", *lines]))


def _serve_api(settings: Settings, services: Services) -> None:
    services.parser_pool.warm_up([inspection.__name__])
    app = create_app(services)
    # A full collection would otherwise scan every module's objects, and stall requests for 0.1 s.
    gc.freeze()
    uvicorn.run(
        app,
        host=settings.api_host,
        port=settings.api_port,
        forwarded_allow_ips=settings.trusted_proxies,
        log_config=None,
        access_log=False,
        server_header=False,
        timeout_graceful_shutdown=30,
    )


def _report_integrity(services: Services) -> None:
    report = check_integrity(services)
    print(json.dumps(asdict(report), indent=2))
    sys.exit(1 if report.has_data_loss else 0)


def main() -> None:
    arguments = _parse_arguments()
    settings = _load_settings()
    configure_logging()
    if arguments.command == "migrate":
        # No query timeout: altering a large table can take longer.
        migrate_database(build_engine(settings, query_timeout_seconds=None))
        return
    parser_pool = (
        worker.WORKER_PROFILES[arguments.queue].create_parser_pool()
        if arguments.command == "worker"
        else ParserPool(_API_PARSER_COUNT)
    )
    try:
        services = build_services(settings, parser_pool)
    except ConnectorConfigurationError as error:
        sys.exit(f"Invalid CONNECTORS_FILE {error}")
    redirect_interpreter_output()
    match arguments.command:
        case "api":
            _serve_api(settings, services)
        case "worker":
            worker.run_worker(services, build_broker(settings), arguments.queue)
        case "beat":
            worker.run_beat(build_broker(settings), arguments.state_path)
        case "rotate-keys":
            print(f"Rewrapped {rewrap_data_keys(services)} data keys.")
        case "delete-accounts":
            print(f"Deleted {delete_accounts(services, arguments.user_ids)} accounts.")
        case "check-integrity":
            _report_integrity(services)
