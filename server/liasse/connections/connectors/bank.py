"""Account information through the STET PSD2 API, version 1.4."""

import base64
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from decimal import Decimal
from functools import partial
from http import HTTPStatus
from uuid import uuid4

import httpx
from cryptography.hazmat.primitives.asymmetric.padding import PKCS1v15
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPrivateKey
from cryptography.hazmat.primitives.hashes import SHA256
from pydantic import AliasPath, BaseModel, Field

from liasse.connections.connectors.authorization import OAuthTokenSource
from liasse.connections.connectors.bearer import BearerClient
from liasse.connections.connectors.interface import (
    ConnectorKind,
    ProviderSession,
    RemoteBankAccount,
    RemoteDocument,
    ResponseRejectedError,
    SyncContext,
)
from liasse.connections.connectors.oauth import OAuthConnector
from liasse.connections.connectors.transport import MAX_PAGE_COUNT, open_client, quote_segment

# The instant balance, then the accounting balance, which every bank must provide.
_BALANCE_RANK_BY_TYPE = {"XPCD": 0, "CLBD": 1}
# No balance for this account: none exists, the user did not share it, or it was just closed.
_NO_BALANCE_STATUSES = (HTTPStatus.NO_CONTENT, HTTPStatus.FORBIDDEN, HTTPStatus.NOT_FOUND)


class _Account(BaseModel):
    resource_id: str | None = Field(None, alias="resourceId")
    name: str
    iban: str | None = Field(None, validation_alias=AliasPath("accountId", "iban"))


class _AccountPage(BaseModel):
    accounts: list[_Account]
    next_href: str | None = Field(None, validation_alias=AliasPath("_links", "next", "href"))


class _Balance(BaseModel):
    balance_type: str = Field(alias="balanceType")
    amount: Decimal = Field(validation_alias=AliasPath("balanceAmount", "amount"), max_digits=18)
    currency: str = Field(
        validation_alias=AliasPath("balanceAmount", "currency"), pattern="^[A-Z]{3}$"
    )


class _BalanceReport(BaseModel):
    balances: list[_Balance]


@dataclass(frozen=True)
class _BankSession:
    client: BearerClient
    api_url: str

    def list_documents(self) -> list[RemoteDocument]:
        return []

    def download_document(self, document: RemoteDocument) -> bytes:
        raise ResponseRejectedError("the STET API serves no documents")

    def list_bank_accounts(self) -> list[RemoteBankAccount]:
        account_by_id = {item.resource_id: item for item in self._list_accounts()}
        return [
            RemoteBankAccount(
                id=resource_id,
                label=account.name,
                iban=account.iban,
                balance=balance.amount,
                currency=balance.currency,
            )
            for resource_id, account in account_by_id.items()
            if resource_id and (balance := self._fetch_balance(resource_id))
        ]

    def _list_accounts(self) -> Iterator[_Account]:
        url = httpx.URL(f"{self.api_url}/accounts")
        for _ in range(MAX_PAGE_COUNT):
            response = self.client.fetch_list(url)
            if response.status_code == HTTPStatus.NO_CONTENT:
                return
            page = response.parse_body(_AccountPage)
            yield from page.accounts
            if not page.next_href:
                return
            # The standard's links are relative to no stated base ("v1/accounts?page=3"). Taking
            # only the query also keeps the token from going to another origin.
            previous_url, url = url, url.copy_with(query=httpx.URL(page.next_href).query or None)
            if url == previous_url:
                raise ResponseRejectedError("the next link repeats the request's query")
        raise ResponseRejectedError(f"account list exceeds {MAX_PAGE_COUNT} pages")

    def _fetch_balance(self, resource_id: str) -> _Balance | None:
        url = httpx.URL(f"{self.api_url}/accounts/{quote_segment(resource_id)}/balances")
        response = self.client.fetch_resource(url)
        if response.status_code in _NO_BALANCE_STATUSES:
            return None
        return min(response.parse_body(_BalanceReport).balances, key=_rank_balance, default=None)


def _rank_balance(balance: _Balance) -> int:
    return _BALANCE_RANK_BY_TYPE.get(balance.balance_type, len(_BALANCE_RANK_BY_TYPE))


@dataclass(frozen=True)
class BankConnector(OAuthConnector):
    """`ssl_context` holds the client certificate for mutual TLS."""

    signing_key: RSAPrivateKey = field(repr=False)
    signing_key_id: str

    kind = ConnectorKind.BANK

    @contextmanager
    def open_session(self, context: SyncContext) -> Iterator[ProviderSession]:
        with open_client(self.ssl_context) as client:
            tokens = OAuthTokenSource(self.authorization_server, client, context)
            sign_request = partial(self._sign_request, context.client_address)
            yield _BankSession(BearerClient(client, tokens, sign_request), self.api_url)

    def _sign_request(self, client_address: str | None, request: httpx.Request) -> None:
        """Adds the headers that STET requires; `Signature` follows draft-cavage-http-signatures."""
        headers = {"x-request-id": str(uuid4())}
        if client_address:
            # Tells the bank that the user is present, so the read is not one of the four a day.
            headers["psu-ip-address"] = client_address
        signed_values = {"(request-target)": f"get {request.url.raw_path.decode()}", **headers}
        message = "\n".join(f"{name}: {value}" for name, value in signed_values.items())
        signature = self.signing_key.sign(message.encode(), PKCS1v15(), SHA256())
        encoded_signature = base64.b64encode(signature).decode()
        request.headers.update(headers)
        request.headers["Accept"] = "application/hal+json, application/json"
        request.headers["Signature"] = (
            f'keyId="{self.signing_key_id}",algorithm="rsa-sha256",'
            f'headers="{" ".join(signed_values)}",signature="{encoded_signature}"'
        )
