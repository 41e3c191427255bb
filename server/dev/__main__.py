"""Prepares the development database, then runs the API, the workers and beat on stand-ins."""

import argparse
import multiprocessing
import shutil
import signal
import sys
from contextlib import closing, suppress

from sqlalchemy.exc import OperationalError

from dev import processes
from dev.databases import create_database, drop_database
from dev.seed.accounts import seed_login_accounts
from dev.settings import DevSettings
from liasse.database.engine import parse_database_url
from liasse.database.migration import migrate_database
from liasse.jobs.job import QueueName
from liasse.pdf.parser_pool import ParserPool


def prepare_data(settings: DevSettings, *, should_reset: bool, should_seed: bool) -> None:
    if should_reset:
        drop_database(settings.database_url)
        shutil.rmtree(settings.data_directory, ignore_errors=True)
    # Event queues of an earlier run would fill up with nobody to read them.
    shutil.rmtree(settings.broker_directory, ignore_errors=True)
    create_database(settings.database_url)
    with closing(ParserPool(1)) as parser_pool:
        services = processes.build_services(settings, parser_pool)
        migrate_database(services.engine)
        if should_seed:
            seed_login_accounts(services)
        services.engine.dispose()


def run_processes(settings: DevSettings) -> None:
    context = multiprocessing.get_context("forkserver")
    context.set_forkserver_preload([processes.__name__])
    children = [
        context.Process(target=processes.run_api, args=[settings]),
        context.Process(target=processes.run_beat, args=[settings]),
        *(
            context.Process(target=processes.run_worker, args=[settings, name])
            for name in QueueName
        ),
    ]
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    for child in children:
        child.start()
    print(f"API: {settings.api_origin}", flush=True)
    with suppress(KeyboardInterrupt):
        for child in children:
            child.join()
    for child in children:
        child.terminate()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database and files first")
    parser.add_argument("--no-seed", action="store_true", help="skip the test logins")
    arguments = parser.parse_args()
    settings = DevSettings()
    try:
        prepare_data(settings, should_reset=arguments.reset, should_seed=not arguments.no_seed)
    except OperationalError as error:
        address = parse_database_url(settings.database_url).set(drivername="mysql")
        sys.exit(
            f"Cannot use the database at {address}: start MySQL or set DATABASE_URL. {error.orig}"
        )
    run_processes(settings)


if __name__ == "__main__":
    main()
