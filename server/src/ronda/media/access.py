"""Decides who may read a file."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from ronda.errors import NotFoundError
from ronda.follow_ups.models import FollowUp
from ronda.media.models import MediaFile
from ronda.permissions import find_access
from ronda.sync.visibility import build_follow_up_visibility, build_visit_visibility
from ronda.visits.models import Visit


def _can_see_owner(session: Session, user_id: UUID, media_file: MediaFile) -> bool:
    access = find_access(session, user_id=user_id, company_id=media_file.company_id)
    if access is None or access.status != "active":
        return False
    if media_file.kind == "logo":
        return True
    if media_file.follow_up_id is None:
        statement = select(Visit.id).where(
            Visit.id == media_file.visit_id, build_visit_visibility(access)
        )
    else:
        statement = select(FollowUp.id).where(
            FollowUp.id == media_file.follow_up_id, build_follow_up_visibility(access)
        )
    return session.scalar(statement) is not None


def require_visible_file(session: Session, *, user_id: UUID, media_id: UUID) -> MediaFile:
    """Return a received file whose owner the user may see. Raise the same 404 for any other."""
    media_file = session.get(MediaFile, media_id)
    if (
        media_file is None
        or media_file.received_at is None
        or not _can_see_owner(session, user_id, media_file)
    ):
        raise NotFoundError("media file", media_id)
    return media_file
