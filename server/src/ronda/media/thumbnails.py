"""Thumbnails, which the worker renders after an upload."""

from uuid import UUID

import structlog
from sqlalchemy import select
from sqlalchemy.orm import Session

from ronda.errors import ApiError
from ronda.media.images import render_upright_jpeg
from ronda.media.models import MediaFile
from ronda.media.service import build_original_key
from ronda.media.storage import read_object, write_object

THUMBNAIL_DIMENSION = 480
THUMBNAIL_QUALITY = 75
THUMBNAIL_BATCH_SIZE = 200

_logger = structlog.get_logger()


def build_thumbnail_key(company_id: UUID, media_id: UUID) -> str:
    return f"thumbnails/{company_id}/{media_id}"


def _render_thumbnail(media_file: MediaFile) -> bytes:
    original = read_object(build_original_key(media_file.company_id, media_file.id))
    return render_upright_jpeg(
        original, max_dimension=THUMBNAIL_DIMENSION, quality=THUMBNAIL_QUALITY
    )


def read_thumbnail(media_file: MediaFile) -> bytes:
    """Return the stored thumbnail, or render one if the worker has not done so yet."""
    try:
        return read_object(build_thumbnail_key(media_file.company_id, media_file.id))
    except FileNotFoundError:
        return _render_thumbnail(media_file)


def store_pending_thumbnails(session: Session) -> None:
    """Store one batch, newest first, since those are the photos that the office is watching."""
    media_files = session.scalars(
        select(MediaFile)
        .where(MediaFile.is_thumbnail_pending)
        .order_by(MediaFile.received_at.desc())
        .limit(THUMBNAIL_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    for media_file in media_files:
        try:
            thumbnail = _render_thumbnail(media_file)
        except (ApiError, FileNotFoundError) as error:
            _logger.warning("thumbnail_failed", media_id=str(media_file.id), reason=str(error))
        else:
            write_object(build_thumbnail_key(media_file.company_id, media_file.id), thumbnail)
        media_file.is_thumbnail_pending = False
