import typer

from berm.commands import run_with_database
from berm.database import Database
from berm.tracks import catalog

app = typer.Typer()


@app.command()
def rebuild_catalog() -> None:
    """Rewrite the catalog and make every phone download it again. Run it after a restore."""

    async def rebuild_entries(database: Database) -> int:
        async with database.begin() as session:
            return await catalog.rebuild_catalog(session)

    typer.echo(f"Rebuilt the catalog. Published tracks: {run_with_database(rebuild_entries)}.")
