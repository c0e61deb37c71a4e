import os
from collections.abc import AsyncIterator, Callable
from contextlib import closing
from typing import BinaryIO, TypeVar

import anyio.to_thread
import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from ajour.gateways.media_store import CHUNK_SIZE_BYTES

CLIENT_CONFIG = Config(
    connect_timeout=5,
    read_timeout=30,
    retries={"mode": "standard", "total_max_attempts": 3},
    # The size of anyio's thread pool.
    max_pool_connections=40,
    # Not every S3-compatible server has a host name per bucket or accepts checksums in trailers.
    s3={"addressing_style": "path"},
    request_checksum_calculation="when_required",
    response_checksum_validation="when_required",
)

Result = TypeVar("Result")


class S3MediaStore:
    def __init__(self, *, endpoint_url: str, region: str, bucket: str, access_key: str, secret_key: str) -> None:
        # boto3 has no argument that turns off its requests to the instance metadata service.
        os.environ["AWS_EC2_METADATA_DISABLED"] = "true"
        session = boto3.Session(aws_access_key_id=access_key, aws_secret_access_key=secret_key, region_name=region)
        self.client = session.client("s3", endpoint_url=endpoint_url, config=CLIENT_CONFIG)
        self.bucket = bucket

    async def save_file(self, key: str, source: BinaryIO) -> None:
        await run_request(lambda: self.client.put_object(Bucket=self.bucket, Key=key, Body=source))

    async def read_chunks(self, key: str) -> AsyncIterator[bytes]:
        response = await run_request(lambda: self.client.get_object(Bucket=self.bucket, Key=key))
        with closing(response["Body"]) as body:
            while chunk := await run_request(lambda: body.read(CHUNK_SIZE_BYTES)):
                yield chunk

    async def delete_file(self, key: str) -> None:
        await run_request(lambda: self.client.delete_object(Bucket=self.bucket, Key=key))

    async def check_availability(self) -> None:
        await run_request(lambda: self.client.head_bucket(Bucket=self.bucket))


async def run_request(request: Callable[[], Result]) -> Result:
    """Call the blocking `request` in a thread, and report its failure as the OSError that MediaStore specifies."""
    try:
        return await anyio.to_thread.run_sync(request)
    except (BotoCoreError, ClientError) as error:
        raise OSError(f"S3 request failed with {type(error).__name__}") from error
