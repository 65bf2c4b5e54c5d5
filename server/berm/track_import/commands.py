from pathlib import Path
from typing import Annotated

import typer

from berm.commands import run_with_database
from berm.database import Database
from berm.geocoding.gazetteer import is_gazetteer_loaded
from berm.track_import.reader import detect_encoding, read_source_file
from berm.track_import.records import SourceFile, UnreadableFileError
from berm.track_import.report import ImportReport
from berm.track_import.service import apply_import, prepare_import

SAMPLE_NAME_COUNT = 3

app = typer.Typer()


@app.command()
def import_tracks(
    file: Annotated[
        Path, typer.Argument(exists=True, dir_okay=False, help="CSV, GeoJSON or Overpass JSON.")
    ],
    dry_run: Annotated[
        bool, typer.Option("--dry-run", help="Report the outcome without writing anything.")
    ] = False,
    encoding: Annotated[
        str | None, typer.Option(help="The file's encoding, such as cp1250. Default: detected.")
    ] = None,
) -> None:
    """Publish the tracks in FILE. Importing the same file again changes nothing."""
    source_file = read_file(file, encoding)

    async def import_records(database: Database) -> ImportReport:
        async with database.read() as session:
            if not await is_gazetteer_loaded(session):
                raise SystemExit("Tracks need a locality: run `berm load-gazetteer` first.")
        plan, report = await prepare_import(database, source_file)
        track_count = report.created_count + report.updated_count
        if track_count and not dry_run:
            with typer.progressbar(length=track_count, label="Writing tracks") as progress_bar:
                await apply_import(database, plan, progress_bar.update)
        return report

    report = run_with_database(import_records)
    print_report(report, dry_run)
    if report.skipped and len(report.skipped) == source_file.record_count:
        raise SystemExit(f"Cannot import {file}: no record is valid.")


def read_file(file: Path, encoding: str | None) -> SourceFile:
    content = file.read_bytes()
    encoding = encoding or detect_encoding(content)
    try:
        source_file = read_source_file(content, encoding)
    except UnreadableFileError as error:
        raise SystemExit(f"Cannot import {file}: {error}") from None
    typer.echo(f"Encoding: {encoding}")
    if names := [record.name for record in source_file.records if not record.name.isascii()]:
        typer.echo(f"Names as decoded: {'; '.join(names[:SAMPLE_NAME_COUNT])}")
    typer.echo(f"Read {source_file.record_count} records from {source_file.format_name}.")
    if source_file.unrelated_count:
        typer.echo(f"Ignored {source_file.unrelated_count} elements that are not tracks.")
    return source_file


def print_report(report: ImportReport, dry_run: bool) -> None:
    for heading, messages in (
        ("Merged", report.merged),
        ("Protected", report.protected),
        ("Warning", report.warnings),
        ("Skipped", report.skipped),
    ):
        for message in messages:
            typer.echo(f"{heading} {message.reference}: {message.text}")
    typer.echo(
        f"{report.created_count} created, {report.updated_count} updated, "
        f"{report.unchanged_count} unchanged, {len(report.merged)} merged, "
        f"{len(report.protected)} protected, {len(report.skipped)} skipped."
    )
    if dry_run:
        typer.echo("Dry run: nothing was written.")
