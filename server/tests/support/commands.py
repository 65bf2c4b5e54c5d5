"""Running the `berm` command inside a test."""

import asyncio

from typer.testing import CliRunner

from berm import cli


async def run_command(*arguments, **variables):
    """Run it in a thread, because a command starts an event loop of its own."""
    return await asyncio.to_thread(CliRunner().invoke, cli.app, arguments, env=variables)
