"""Upload and download of photos, attachments and logos."""

from functools import partial
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Form, Path, Response, UploadFile

from ronda.accounts.authentication import BearerToken, CurrentUserId
from ronda.database import DatabaseSession, run_with_connection
from ronda.errors import NotFoundError
from ronda.media.access import require_visible_file
from ronda.media.content_checks import MEDIA_TYPES
from ronda.media.schemas import Sha256, UploadResponse
from ronda.media.service import build_original_key
from ronda.media.storage import build_object_response
from ronda.media.thumbnails import read_thumbnail
from ronda.media.uploads import commit_upload

# The app keeps its own copy, and a cached response would outlive the reader's access.
DOWNLOAD_HEADERS = {"Cache-Control": "private, no-store", "X-Content-Type-Options": "nosniff"}

MediaId = Annotated[UUID, Path(alias="mediaId")]

router = APIRouter(prefix="/media", tags=["media"])


def _describe_file_response(*media_types: str) -> dict[int | str, dict[str, Any]]:
    return {200: {"content": {media_type: {} for media_type in media_types}}}


@router.post("")
async def upload_media(
    token: BearerToken,
    media_id: Annotated[UUID, Form(alias="mediaId")],
    sha256: Annotated[Sha256, Form()],
    file: UploadFile,
) -> UploadResponse:
    """Store the content of a file that one of the caller's operations has named. Idempotent."""
    upload = partial(commit_upload, token=token, media_id=media_id, sha256=sha256, file=file.file)
    return UploadResponse(remote_key=await run_with_connection(upload))


@router.get(
    "/{mediaId}", response_class=Response, responses=_describe_file_response(*MEDIA_TYPES.values())
)
def download_media(session: DatabaseSession, user_id: CurrentUserId, media_id: MediaId) -> Response:
    media_file = require_visible_file(session, user_id=user_id, media_id=media_id)
    try:
        return build_object_response(
            build_original_key(media_file.company_id, media_id),
            media_type=MEDIA_TYPES[media_file.kind],
            headers=DOWNLOAD_HEADERS,
        )
    except FileNotFoundError as error:
        raise NotFoundError("stored object of media file", media_id) from error


@router.get(
    "/{mediaId}/thumbnail", response_class=Response, responses=_describe_file_response("image/jpeg")
)
def download_thumbnail(
    session: DatabaseSession, user_id: CurrentUserId, media_id: MediaId
) -> Response:
    media_file = require_visible_file(session, user_id=user_id, media_id=media_id)
    if media_file.kind != "photo":
        raise NotFoundError("photo", media_id)
    try:
        thumbnail = read_thumbnail(media_file)
    except FileNotFoundError as error:
        raise NotFoundError("stored object of media file", media_id) from error
    return Response(thumbnail, media_type="image/jpeg", headers=DOWNLOAD_HEADERS)
