from collections.abc import Collection
from typing import Any, TypeVar

import httpx
from pydantic import BaseModel, ValidationError

from liasse.billing.verifier import InvalidReceiptError, StoreUnavailableError

ModelT = TypeVar("ModelT", bound=BaseModel)

# A receipt takes up to two calls, and the app waits 15 seconds.
_TIMEOUT_SECONDS = 6


def send_request(
    method: str, url: str, *, refusal_statuses: Collection[int] = (), **options: Any
) -> httpx.Response:
    """Error messages omit `url`, which may hold a purchase token."""
    try:
        response = httpx.request(method, url, timeout=_TIMEOUT_SECONDS, **options)
    except httpx.HTTPError as error:
        raise StoreUnavailableError(f"The store request raised {type(error).__name__}.") from None
    if response.status_code in refusal_statuses:
        raise InvalidReceiptError(f"The store refused the lookup: status {response.status_code}.")
    if not response.is_success:
        raise StoreUnavailableError(f"The store answered with status {response.status_code}.")
    return response


def parse_response(response: httpx.Response, model: type[ModelT]) -> ModelT:
    try:
        return model.model_validate_json(response.content)
    except ValidationError:
        raise StoreUnavailableError(f"The response is not a valid {model.__name__}.") from None
