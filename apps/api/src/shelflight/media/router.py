from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Depends, UploadFile
from fastapi.responses import FileResponse

from shelflight.auth.dependencies import CurrentUser, OptionalUser
from shelflight.auth.rate_limits import limit_uploads
from shelflight.core.body_limits import MAX_PHOTO_BYTES, MULTIPART_OVERHEAD_BYTES, build_size_error
from shelflight.core.dependencies import AppSettings, DatabaseSession
from shelflight.media import service
from shelflight.media.schemas import UploadResponse

router = APIRouter(tags=["media"])


@router.post(
    "/uploads",
    status_code=HTTPStatus.CREATED,
    dependencies=[Depends(limit_uploads)],
    max_body_size=MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES,
)
def upload_photo(
    file: UploadFile, user: CurrentUser, session: DatabaseSession, settings: AppSettings
) -> UploadResponse:
    if (file.size or 0) > MAX_PHOTO_BYTES:
        raise build_size_error()
    photo = service.store_photo(session, user, file.file, settings.media_directory)
    return UploadResponse(key=photo.key)


@router.get(
    "/media/{key}",
    response_class=FileResponse,
    responses={200: {"content": {"image/jpeg": {}}}},
)
def get_photo(
    key: UUID, user: OptionalUser, session: DatabaseSession, settings: AppSettings
) -> FileResponse:
    photo = service.get_readable_photo(session, user, key, settings.media_directory)
    # A cached private photo would stay readable on the device after sign-out.
    cache_control = "public, max-age=86400" if photo.is_public else "no-store"
    return FileResponse(
        photo.path, media_type="image/jpeg", headers={"Cache-Control": cache_control}
    )
