import typer
from sqlalchemy import delete, text, true

from shelflight.core.commands import load_settings, open_command_session
from shelflight.models.search_word import SearchWord
from shelflight.search.indexing import index_products

app = typer.Typer(help="Manage the search index.", no_args_is_help=True)


@app.command("reindex")
def rebuild_index() -> None:
    """Rebuild the search index from the products. Searches use the old one until it finishes."""
    with open_command_session(load_settings().database_url) as session:
        session.execute(text("LOCK TABLE products IN SHARE MODE"))
        session.execute(delete(SearchWord))
        index_products(session, true())
    typer.echo("Rebuilt the search index.")
