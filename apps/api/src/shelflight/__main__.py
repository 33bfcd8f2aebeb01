import json
from pathlib import Path

import typer

from shelflight.account.commands import app as account_commands
from shelflight.app import create_app
from shelflight.auth.identity import create_identity_verifier
from shelflight.catalog_import.commands import app as catalog_commands
from shelflight.core.settings import Settings
from shelflight.main import run_server
from shelflight.media.commands import app as media_commands
from shelflight.search.commands import app as search_commands

app = typer.Typer(
    help="ShelfLight server commands.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.command("serve")(run_server)
app.add_typer(catalog_commands, name="catalog")
app.add_typer(account_commands, name="users")
app.add_typer(media_commands, name="media")
app.add_typer(search_commands, name="search")


@app.command()
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document to OUTPUT_PATH. No database is needed."""
    settings = Settings(database_url="postgresql://")
    document = create_app(settings, create_identity_verifier(settings)).openapi()
    output_path.write_text(json.dumps(document, indent=2) + "\n", encoding="utf-8")


if __name__ == "__main__":
    app(prog_name="shelflight")
