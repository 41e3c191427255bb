from collections.abc import AsyncIterator, Callable
from typing import Annotated, TypeVar

from fastapi import Depends, Request
from fastapi.concurrency import contextmanager_in_threadpool, run_in_threadpool
from fastapi.requests import HTTPConnection

from liasse.database.transaction import Transaction, begin_transaction
from liasse.languages import Language, negotiate_language
from liasse.services import Services

ResultT = TypeVar("ResultT")


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


async def provide_transaction(request: Request) -> AsyncIterator[Transaction]:
    # Requests wait for the semaphore on the event loop. If they waited for a connection in the
    # thread pool instead, they could starve the requests that hold one of a thread to finish on.
    async with (
        request.app.state.transaction_semaphore,
        contextmanager_in_threadpool(begin_transaction(request.app.state.services)) as transaction,
    ):
        yield transaction


async def run_in_transaction(
    connection: HTTPConnection, function: Callable[[Transaction], ResultT]
) -> ResultT:
    """For routes that must not hold a transaction while they wait on the client."""

    def call_function() -> ResultT:
        with begin_transaction(connection.app.state.services) as transaction:
            return function(transaction)

    async with connection.app.state.transaction_semaphore:
        return await run_in_threadpool(call_function)


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""


async def get_page_language(request: Request) -> Language:
    return negotiate_language(request.headers.get("accept-language", ""))


CurrentServices = Annotated[Services, Depends(get_services)]
# The "function" scope commits before the response is sent.
CurrentTransaction = Annotated[Transaction, Depends(provide_transaction, scope="function")]
ClientAddress = Annotated[str, Depends(get_client_address)]
PageLanguage = Annotated[Language, Depends(get_page_language)]
