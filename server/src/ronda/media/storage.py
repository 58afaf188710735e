"""The object store: a directory or an S3-compatible bucket, selected by `RONDA_MEDIA_STORE`."""

import os
import secrets
import shutil
from collections.abc import Iterator
from contextlib import suppress
from datetime import timedelta
from functools import cache
from io import BytesIO
from pathlib import Path
from typing import IO

from fastapi.responses import Response, StreamingResponse
from obstore.store import LocalStore, S3Store

from ronda.settings import get_settings

STREAM_CHUNK_BYTES = 1024 * 1024
# A download is read from the bucket only as fast as the phone receives it.
S3_TRANSFER_TIMEOUT = timedelta(hours=1)
# A request holds a database connection while it waits for the bucket, and phones retry anyway.
S3_READ_TIMEOUT = timedelta(seconds=15)
S3_RETRY_TIMEOUT = timedelta(seconds=5)
S3_RETRY_COUNT = 2


@cache
def _open_store(location: str) -> LocalStore | S3Store:
    if location.startswith("s3://"):
        # The endpoint and the credentials come from the standard AWS_* variables.
        return S3Store.from_url(
            location,
            client_options={
                # The scheme of AWS_ENDPOINT decides whether the connection uses TLS.
                "allow_http": True,
                "timeout": S3_TRANSFER_TIMEOUT,
                "read_timeout": S3_READ_TIMEOUT,
            },
            retry_config={"max_retries": S3_RETRY_COUNT, "retry_timeout": S3_RETRY_TIMEOUT},
        )
    return LocalStore(Path(location).resolve(), mkdir=True)


def get_store() -> LocalStore | S3Store:
    return _open_store(get_settings().media_store)


def _flush_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def _write_local_file(path: Path, content: IO[bytes]) -> None:
    """Flush before the rename, so that a power cut leaves the old content or the new one."""
    if not path.parent.is_dir():
        path.parent.mkdir(parents=True, exist_ok=True)
        _flush_directory(path.parent.parent)
    staging_path = path.with_name(f"{path.name}.{secrets.token_hex(8)}.partial")
    try:
        with staging_path.open("xb") as staging_file:
            shutil.copyfileobj(content, staging_file, STREAM_CHUNK_BYTES)
            staging_file.flush()
            os.fsync(staging_file.fileno())
        staging_path.replace(path)
    except BaseException:
        staging_path.unlink(missing_ok=True)
        raise
    _flush_directory(path.parent)


def write_object(key: str, content: bytes | IO[bytes]) -> None:
    """Store `content` atomically and durably, replacing any object at `key`."""
    store = get_store()
    # obstore would flush neither a local file nor its directory.
    if isinstance(store, LocalStore) and store.prefix is not None:
        file = BytesIO(content) if isinstance(content, bytes) else content
        _write_local_file(store.prefix / key, file)
    else:
        store.put(key, content)


def read_object(key: str) -> bytes:
    """Return the content at `key`, or raise `FileNotFoundError`."""
    return get_store().get(key).bytes().to_bytes()


def delete_object(key: str) -> None:
    with suppress(FileNotFoundError):
        get_store().delete(key)


def build_object_response(key: str, *, media_type: str, headers: dict[str, str]) -> Response:
    """Return a response with the content at `key`, or raise `FileNotFoundError`."""
    result = get_store().get(key)
    size_bytes = result.meta["size"]
    if size_bytes <= STREAM_CHUNK_BYTES:
        return Response(result.bytes().to_bytes(), media_type=media_type, headers=headers)
    chunks: Iterator[bytes] = map(bytes, result.stream(min_chunk_size=STREAM_CHUNK_BYTES))
    return StreamingResponse(
        chunks, media_type=media_type, headers={**headers, "Content-Length": str(size_bytes)}
    )
