from datetime import UTC, datetime, timedelta
from typing import Annotated

import typer

from shelflight.core.commands import load_settings, open_command_session
from shelflight.media.service import delete_private_photos
from shelflight.media.storage import delete_partial_files, delete_photo_files
from shelflight.models.photo import Photo

app = typer.Typer(help="Manage uploaded photos.", no_args_is_help=True)


@app.command("delete-unattached")
def delete_unattached_uploads(
    min_age_hours: Annotated[
        int, typer.Option(min=0, help="Keep newer uploads, whose request may still be sent.")
    ] = 24,
) -> None:
    """Delete uploads that belong to no request and are no product's image."""
    settings = load_settings()
    cutoff_time = datetime.now(UTC) - timedelta(hours=min_age_hours)
    with open_command_session(settings.database_url) as session:
        is_unattached = Photo.request_id.is_(None) & (Photo.created_at < cutoff_time)
        keys = delete_private_photos(session, is_unattached)
    delete_photo_files(settings.media_directory, keys)
    delete_partial_files(settings.media_directory, cutoff_time)
    typer.echo(f"Unattached uploads deleted: {len(keys)}")
