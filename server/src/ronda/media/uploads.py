"""Receives the content of a declared file."""

from typing import IO
from uuid import UUID

from sqlalchemy import Executable, Update, bindparam, exists, func, select, update
from sqlalchemy.orm import Session

from ronda.companies.change_counter import increment_change_counter
from ronda.companies.models import Company
from ronda.follow_ups.models import FollowUp
from ronda.media.content_checks import require_valid_content
from ronda.media.models import MediaFile
from ronda.media.service import build_original_key
from ronda.media.storage import write_object
from ronda.sync.context import MissingDependencyError
from ronda.visits.models import Visit, VisitRevision

_SELECT_DECLARATION = select(
    MediaFile.company_id,
    MediaFile.follow_up_id,
    MediaFile.kind,
    MediaFile.sha256,
    MediaFile.received_at,
).where(MediaFile.id == bindparam("media_id"))
_SELECT_OWN_DECLARATION = _SELECT_DECLARATION.where(MediaFile.user_id == bindparam("user_id"))

# Returns no row when a concurrent retry came first, which leaves the owner untouched.
_RECEIVED_FILE = (
    update(MediaFile)
    .where(MediaFile.id == bindparam("media_id"), MediaFile.received_at.is_(None))
    .values(
        received_at=func.now(),
        sha256=bindparam("digest"),
        is_thumbnail_pending=MediaFile.kind == "photo",
    )
    .returning(MediaFile.id, MediaFile.company_id, MediaFile.visit_id, MediaFile.follow_up_id)
    .cte("received_file")
)


def _build_owner_update(owner: type[Visit | FollowUp], id_column_name: str) -> Update:
    return (
        update(owner)
        .where(
            owner.company_id == _RECEIVED_FILE.c.company_id,
            owner.id == _RECEIVED_FILE.c[id_column_name],
        )
        .values(
            change_counter=bindparam("counter"),
            received_media_ids=func.array_append(owner.received_media_ids, _RECEIVED_FILE.c.id),
        )
    )


_RECEIVE_FOR_VISIT = _build_owner_update(Visit, "visit_id")
_RECEIVE_FOR_FOLLOW_UP = _build_owner_update(FollowUp, "follow_up_id")
_RECEIVE_FOR_COMPANY = (
    update(Company)
    .where(Company.id == _RECEIVED_FILE.c.company_id)
    .values(record_change_counter=bindparam("counter"))
)


def _select_edited_declaration(media_id: UUID) -> Executable:
    """After a restore, another user's caption can declare a photo before the edit that added it."""
    return _SELECT_DECLARATION.where(
        exists().where(
            VisitRevision.company_id == MediaFile.company_id,
            VisitRevision.visit_id == MediaFile.visit_id,
            VisitRevision.edited_by == bindparam("user_id"),
            VisitRevision.entries.contains([{"after": {"key": str(media_id)}}]),
        )
    )


def receive_upload(
    session: Session, *, user_id: UUID, media_id: UUID, sha256: str, file: IO[bytes]
) -> str:
    """Store `file` and return its key. A repeat stores it again, which repairs a restored store.

    Membership is not checked: the accepted operation that declared the file is the permission.
    """
    connection = session.connection()
    parameters = {"media_id": media_id, "user_id": user_id}
    declaration = (
        connection.execute(_SELECT_OWN_DECLARATION, parameters).one_or_none()
        or connection.execute(_select_edited_declaration(media_id), parameters).one_or_none()
    )
    if declaration is None:
        raise MissingDependencyError("media file", media_id)

    require_valid_content(
        file, kind=declaration.kind, expected_digests={sha256, declaration.sha256 or sha256}
    )
    key = build_original_key(declaration.company_id, media_id)
    # The store writes bytes faster than it streams a file, but a PDF is too large to hold.
    write_object(key, file if declaration.kind == "pdf" else file.read())
    if declaration.received_at is not None:
        return key

    # The company is locked only now, so that a slow store delays none of its other writes.
    counter = increment_change_counter(session, company_id=declaration.company_id)
    if declaration.kind == "logo":
        statement = _RECEIVE_FOR_COMPANY
    else:
        statement = _RECEIVE_FOR_FOLLOW_UP if declaration.follow_up_id else _RECEIVE_FOR_VISIT
    connection.execute(statement, {"media_id": media_id, "digest": sha256, "counter": counter})
    return key
