import typer

from berm.auth import service
from berm.commands import run_with_database
from berm.database import Database

app = typer.Typer()


@app.command()
def grant_platform_admin(email: str) -> None:
    """Give the account that is registered with EMAIL the platform_admin role."""

    async def grant_role(database: Database) -> bool:
        async with database.begin() as session:
            return await service.grant_platform_admin(session, email)

    if not run_with_database(grant_role):
        raise SystemExit(f"No account has the email {email}. Register it in the app first.")
    typer.echo(f"{email} is now a platform administrator.")
