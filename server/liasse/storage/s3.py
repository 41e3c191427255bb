from collections.abc import Iterator
from contextlib import closing, contextmanager
from typing import Any

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from liasse.storage.object_store import (
    CHUNK_SIZE_BYTES,
    ObjectEntry,
    ObjectNotFoundError,
    ObjectStoreUnavailableError,
)

_CONFIG = Config(
    connect_timeout=3,
    read_timeout=10,
    retries={"mode": "standard", "total_max_attempts": 2},
    max_pool_connections=50,
    s3={"addressing_style": "path"},
    # Not every S3-compatible store has the newer checksums, and objects are authenticated anyway.
    request_checksum_calculation="when_required",
    response_checksum_validation="when_required",
)


@contextmanager
def _convert_errors() -> Iterator[None]:
    try:
        yield
    except ClientError as error:
        code = error.response["Error"]["Code"]
        error_class = ObjectNotFoundError if code == "NoSuchKey" else ObjectStoreUnavailableError
        raise error_class(code) from error
    except BotoCoreError as error:
        raise ObjectStoreUnavailableError(type(error).__name__) from error


class S3ObjectStore:
    def __init__(
        self,
        *,
        endpoint_url: str,
        region: str,
        bucket: str,
        access_key_id: str,
        secret_access_key: str,
    ) -> None:
        self.bucket = bucket
        self.client = boto3.session.Session().client(
            "s3",
            endpoint_url=endpoint_url,
            region_name=region,
            aws_access_key_id=access_key_id,
            aws_secret_access_key=secret_access_key,
            config=_CONFIG,
        )

    def put_object(self, key: str, content: bytes) -> None:
        with _convert_errors():
            self.client.put_object(Bucket=self.bucket, Key=key, Body=content)

    def open_object(self, key: str) -> Iterator[bytes]:
        with _convert_errors():
            return _read_chunks(self.client.get_object(Bucket=self.bucket, Key=key)["Body"])

    def delete_object(self, key: str) -> None:
        with _convert_errors():
            self.client.delete_object(Bucket=self.bucket, Key=key)

    def list_objects(self, prefix: str = "") -> Iterator[ObjectEntry]:
        paginator = self.client.get_paginator("list_objects_v2")
        with _convert_errors():
            for page in paginator.paginate(Bucket=self.bucket, Prefix=prefix):
                for item in page.get("Contents", []):
                    yield ObjectEntry(item["Key"], item["LastModified"])


def _read_chunks(body: Any) -> Iterator[bytes]:
    with _convert_errors(), closing(body):
        yield from body.iter_chunks(CHUNK_SIZE_BYTES)
