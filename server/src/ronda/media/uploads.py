"""Receives the content of a declared file."""

from collections.abc import Mapping
from typing import IO, Any
from uuid import UUID

from sqlalchemy import Connection, Executable, Update, bindparam, exists, func, select, update

from ronda.accounts.authentication import SELECT_TOKEN_OWNER, hash_token, require_token_owner
from ronda.companies.change_counter import INCREMENT_COUNTER
from ronda.companies.models import Company
from ronda.follow_ups.models import FollowUp
from ronda.media.content_checks import require_valid_content
from ronda.media.models import MediaFile
from ronda.media.service import build_original_key
from ronda.media.storage import write_object
from ronda.precompiled import execute_precompiled
from ronda.sync.context import MissingDependencyError
from ronda.visits.models import Visit, VisitRevision

_CALLER_ID = SELECT_TOKEN_OWNER.scalar_subquery()
_SELECT_DECLARATION = select(
    MediaFile.company_id,
    MediaFile.follow_up_id,
    MediaFile.kind,
    MediaFile.sha256,
    MediaFile.received_at,
).where(MediaFile.id == bindparam("media_id"))
_SELECT_OWN_DECLARATION = _SELECT_DECLARATION.where(MediaFile.user_id == _CALLER_ID)


def _build_receipt(lock_statement: Update) -> Update:
    """Return an UPDATE that runs `lock_statement` and then marks the file, unless a retry did."""
    locked_company = lock_statement.cte("locked_company")
    return (
        update(MediaFile)
        .where(
            MediaFile.id == bindparam("media_id"),
            MediaFile.received_at.is_(None),
            # This condition orders the company's lock before the file's.
            exists(locked_company.select()),
        )
        .values(
            received_at=func.now(),
            sha256=bindparam("digest"),
            is_thumbnail_pending=MediaFile.kind == "photo",
        )
        .returning(
            MediaFile.id,
            MediaFile.company_id,
            MediaFile.visit_id,
            MediaFile.follow_up_id,
            select(locked_company.c.change_counter).label("change_counter"),
        )
    )


def _build_owner_update(owner: type[Visit | FollowUp], id_column_name: str) -> Update:
    """An UPDATE sees a row's latest version, so this loses no write that held the lock before."""
    received_file = _build_receipt(INCREMENT_COUNTER).cte("received_file")
    return (
        update(owner)
        .where(
            owner.company_id == received_file.c.company_id,
            owner.id == received_file.c[id_column_name],
        )
        .values(
            change_counter=received_file.c.change_counter,
            received_media_ids=func.array_append(owner.received_media_ids, received_file.c.id),
        )
    )


_RECEIVE_FOR_VISIT = _build_owner_update(Visit, "visit_id")
_RECEIVE_FOR_FOLLOW_UP = _build_owner_update(FollowUp, "follow_up_id")
# The lock updates a logo's owner itself, since one statement cannot update a row twice.
_RECEIVE_FOR_COMPANY = _build_receipt(
    INCREMENT_COUNTER.values(record_change_counter=Company.change_counter + 1)
)


def _select_edited_declaration(media_id: UUID) -> Executable:
    """After a restore, another user's caption can declare a photo before the edit that added it."""
    return _SELECT_DECLARATION.where(
        exists().where(
            VisitRevision.company_id == MediaFile.company_id,
            VisitRevision.visit_id == MediaFile.visit_id,
            VisitRevision.edited_by == _CALLER_ID,
            VisitRevision.entries.contains([{"after": {"key": str(media_id)}}]),
        )
    )


def _load_declaration(connection: Connection, token: str, media_id: UUID) -> Mapping[Any, Any]:
    parameters = {"media_id": media_id, "token_hash": hash_token(token)}
    declaration = (
        execute_precompiled(connection, _SELECT_OWN_DECLARATION, parameters)
        or connection.execute(_select_edited_declaration(media_id), parameters).mappings().first()
    )
    if declaration is None:
        require_token_owner(connection, token)
        raise MissingDependencyError("media file", media_id)
    return declaration


def _choose_receipt(declaration: Mapping[Any, Any]) -> Update:
    if declaration["kind"] == "logo":
        return _RECEIVE_FOR_COMPANY
    return _RECEIVE_FOR_FOLLOW_UP if declaration["follow_up_id"] else _RECEIVE_FOR_VISIT


def commit_upload(
    connection: Connection, *, token: str, media_id: UUID, sha256: str, file: IO[bytes]
) -> str:
    """Store `file` and return its key. A repeat stores it again, which repairs a restored store.

    Membership is not checked: the accepted operation that declared the file is the permission.
    """
    declaration = _load_declaration(connection, token, media_id)
    company_id, kind = declaration["company_id"], declaration["kind"]
    expected_digests = {sha256, declaration["sha256"] or sha256}
    require_valid_content(file, kind=kind, expected_digests=expected_digests)
    key = build_original_key(company_id, media_id)
    # A bucket takes bytes faster than it streams a file, but a PDF is too large to hold.
    write_object(key, file if kind == "pdf" else file.read())

    # The company is locked only now, so that a slow store delays none of its other writes.
    if declaration["received_at"] is None:
        parameters = {"locked_company_id": company_id, "media_id": media_id, "digest": sha256}
        execute_precompiled(connection, _choose_receipt(declaration), parameters)
    connection.commit()
    return key
