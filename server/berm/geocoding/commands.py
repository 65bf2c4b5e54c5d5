from typing import Annotated

import typer

from berm.commands import run_with_database
from berm.database import Database
from berm.geocoding.gazetteer import is_gazetteer_loaded, replace_gazetteer
from berm.geocoding.geonames import read_geonames

app = typer.Typer()


@app.command()
def load_gazetteer(
    replace: Annotated[
        bool, typer.Option("--replace", help="Load it again, after an upgrade of its data.")
    ] = False,
) -> None:
    """Load the bundled GeoNames table for place search, unless it is already loaded."""

    async def load_entries(database: Database) -> str:
        async with database.begin() as session:
            if not replace and await is_gazetteer_loaded(session):
                return "The gazetteer is already loaded."
        typer.echo("Reading the GeoNames table (CC BY 4.0, geonames.org)...")
        entries = read_geonames()
        async with database.begin() as session:
            with typer.progressbar(length=len(entries), label="Loading places") as progress_bar:
                await replace_gazetteer(session, entries, progress_bar.update)
        return f"Loaded {len(entries):,} places."

    typer.echo(run_with_database(load_entries))
