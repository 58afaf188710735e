"""Ties files to their owners, and reads them for reports."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from ronda.companies.models import Company
from ronda.media.models import MediaFile
from ronda.media.schemas import Photo
from ronda.visits.content import Attachment

# The first owner keeps an id, so naming another record's media id gains nothing.
_INSERT_MEDIA_FILE = insert(MediaFile).on_conflict_do_nothing()


def build_original_key(company_id: UUID, media_id: UUID) -> str:
    return f"originals/{company_id}/{media_id}"


def declare_media(
    session: Session,
    *,
    company_id: UUID,
    user_id: UUID,
    visit_id: UUID,
    follow_up_id: UUID | None = None,
    files: Sequence[Photo | Attachment],
) -> None:
    """Let `user_id` upload `files`, which belong to a stored visit or to its follow-up."""
    rows: list[dict[str, Any]] = [
        {
            "id": file.id,
            "company_id": company_id,
            "visit_id": visit_id,
            "follow_up_id": follow_up_id,
            "user_id": user_id,
            "kind": "photo" if isinstance(file, Photo) else "pdf",
            "sha256": file.sha256,
        }
        for file in files
    ]
    if rows:
        session.connection().execute(_INSERT_MEDIA_FILE, rows)


def declare_logo(session: Session, *, company_id: UUID, user_id: UUID, media_id: UUID) -> None:
    row = {"id": media_id, "company_id": company_id, "user_id": user_id, "kind": "logo"}
    session.connection().execute(_INSERT_MEDIA_FILE, row)


def find_original_keys(
    session: Session, *, company_id: UUID, visit_id: UUID, follow_up_id: UUID | None = None
) -> dict[UUID, str]:
    """Return the storage keys, by media id, of the received files of a visit or of its follow-up.

    A record's content can name any media id, so read its files only through this function.
    """
    media_ids = session.scalars(
        select(MediaFile.id).where(
            MediaFile.company_id == company_id,
            MediaFile.visit_id == visit_id,
            MediaFile.follow_up_id == follow_up_id,
            MediaFile.received_at.is_not(None),
        )
    )
    return {media_id: build_original_key(company_id, media_id) for media_id in media_ids}


def find_logo_key(session: Session, *, company_id: UUID) -> str | None:
    """Return the storage key of the company's logo, or None until one has been received."""
    media_id = session.scalar(
        select(MediaFile.id)
        .join(Company, Company.id == MediaFile.company_id)
        .where(
            Company.id == company_id,
            MediaFile.id == Company.logo_media_id,
            MediaFile.kind == "logo",
            MediaFile.received_at.is_not(None),
        )
    )
    return None if media_id is None else build_original_key(company_id, media_id)
