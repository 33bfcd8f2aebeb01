from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks, Depends

from shelflight.account import service
from shelflight.account.schemas import UserUpdate
from shelflight.auth.dependencies import CurrentUser
from shelflight.auth.rate_limits import limit_writes
from shelflight.auth.schemas import UserResponse
from shelflight.core.dependencies import AppSettings, DatabaseSession
from shelflight.media.storage import delete_photo_files

router = APIRouter(tags=["account"], dependencies=[Depends(limit_writes)])


@router.get("/me")
def get_current_user(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.patch("/me")
def update_current_user(update: UserUpdate, user: CurrentUser) -> UserResponse:
    service.update_user(user, update)
    return UserResponse.model_validate(user)


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
def delete_current_user(
    user: CurrentUser,
    session: DatabaseSession,
    settings: AppSettings,
    background_tasks: BackgroundTasks,
) -> None:
    photo_keys = service.delete_user(session, user)
    background_tasks.add_task(delete_photo_files, settings.media_directory, photo_keys)
