from uuid import UUID

import typer
from sqlalchemy import select

from shelflight.core.commands import load_settings, open_command_session
from shelflight.models.user import User, UserRole

app = typer.Typer(help="Manage accounts.", no_args_is_help=True)


@app.command("find")
def find_users(display_name: str) -> None:
    """List the accounts whose display name contains DISPLAY_NAME, newest first."""
    with open_command_session(load_settings().database_url) as session:
        users = session.scalars(
            select(User)
            .where(User.display_name.icontains(display_name, autoescape=True))
            .order_by(User.created_at.desc())
        ).all()
        if not users:
            raise SystemExit(f"No display name contains {display_name!r}.")
        for user in users:
            typer.echo(f"{user.id}  {user.role:7}  {user.created_at:%F}  {user.display_name!r}")


@app.command()
def grant_curator(user_id: UUID) -> None:
    """Give the curator role to the account USER_ID."""
    _set_role(user_id, UserRole.CURATOR)


@app.command()
def revoke_curator(user_id: UUID) -> None:
    """Make the account USER_ID an ordinary member."""
    _set_role(user_id, UserRole.MEMBER)


def _set_role(user_id: UUID, role: UserRole) -> None:
    with open_command_session(load_settings().database_url) as session:
        user = session.get(User, user_id)
        if user is None:
            raise SystemExit(f"No account has the id {user_id}.")
        user.role = role
    typer.echo(f"Account {user_id} is now a {role}.")
