"""The `berm` command."""

import typer

from berm.auth import commands as auth_commands
from berm.geocoding import commands as geocoding_commands
from berm.migrations import commands as migration_commands
from berm.track_import import commands as import_commands
from berm.tracks import commands as track_commands

app = typer.Typer(
    help="Administer a Berm server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.add_typer(migration_commands.app)
app.add_typer(geocoding_commands.app)
app.add_typer(import_commands.app)
app.add_typer(auth_commands.app)
app.add_typer(track_commands.app)
