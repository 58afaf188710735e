"""Checks an upload by its content. The declared type and the file name count for nothing."""

import hashlib
import os
from http import HTTPStatus
from typing import IO

from ronda.errors import ApiError
from ronda.media.images import UnsupportedFileError, open_image
from ronda.media.models import MediaKind
from ronda.media.schemas import MAX_ATTACHMENT_BYTES, MAX_PHOTO_BYTES

MEDIA_TYPES: dict[MediaKind, str] = {
    "photo": "image/jpeg",
    "pdf": "application/pdf",
    "logo": "image/png",
}
# PDF readers accept the signature anywhere in this many leading bytes.
PDF_HEADER_BYTES = 1024
HASH_CHUNK_BYTES = 1024 * 1024


def _require_size_limit(file: IO[bytes], kind: MediaKind) -> None:
    max_bytes = MAX_ATTACHMENT_BYTES if kind == "pdf" else MAX_PHOTO_BYTES
    size_bytes = file.seek(0, os.SEEK_END)
    if size_bytes > max_bytes:
        raise ApiError(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            "fileTooLarge",
            f"The {kind} has {size_bytes} bytes; the limit is {max_bytes}.",
        )


def _require_checksum(file: IO[bytes], expected_digests: set[str]) -> None:
    file.seek(0)
    digest = hashlib.sha256()
    while chunk := file.read(HASH_CHUNK_BYTES):
        digest.update(chunk)
    if expected_digests != {digest.hexdigest()}:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "checksumMismatch",
            f"The content has SHA-256 {digest.hexdigest()}, not {sorted(expected_digests)}.",
        )


def _require_format(file: IO[bytes], kind: MediaKind) -> None:
    file.seek(0)
    if kind != "pdf":
        with open_image(file, ("JPEG",) if kind == "photo" else ("PNG",)):
            return
    if b"%PDF-" not in file.read(PDF_HEADER_BYTES):
        raise UnsupportedFileError(("PDF",))


def require_valid_content(file: IO[bytes], *, kind: MediaKind, expected_digests: set[str]) -> None:
    """Raise `ApiError` unless `file` fits `kind` and each digest. Rewind it otherwise."""
    _require_size_limit(file, kind)
    _require_checksum(file, expected_digests)
    _require_format(file, kind)
    file.seek(0)
