"""Operator commands: `portico --help`."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated

import typer
from pydantic import TypeAdapter, ValidationError
from rich.console import Console
from rich.progress import BarColumn, Progress, TaskProgressColumn, TimeElapsedColumn
from sqlmodel import Session

from portico.accounts.users import get_or_create_user
from portico.core.database import create_database_engine, open_session
from portico.core.errors import ConfigurationError
from portico.core.schemas import EmailAddress
from portico.core.settings import Settings, read_settings
from portico.core.startup_checks import check_database, check_schema
from portico.importers.context import DatasetError, ImportContext
from portico.importers.download import create_download_client, download_dataset
from portico.importers.publishers import PUBLICATIONS
from portico.importers.run import import_all_datasets
from portico.importers.summary import build_summary_table

AllowShrink = Annotated[
    bool, typer.Option("--allow-shrink", help="Accept a file that has shrunk by over 5%.")
]

app = typer.Typer(add_completion=False, no_args_is_help=True)


@app.callback()
def describe_commands() -> None:
    """Operate the Portico database at DATABASE_URL."""


@contextmanager
def exit_on_expected_error() -> Iterator[None]:
    try:
        yield
    except (ConfigurationError, DatasetError) as error:
        typer.echo(error, err=True)
        raise typer.Exit(1) from error


def read_settings_or_exit() -> Settings:
    with exit_on_expected_error():
        return read_settings()


@contextmanager
def open_command_session(settings: Settings) -> Iterator[Session]:
    """Yield a session on a checked database. An expected error exits with one line."""
    engine = create_database_engine(settings.database_url)
    try:
        with exit_on_expected_error():
            check_database(engine)
            check_schema(engine)
            with open_session(engine) as session:
                yield session
    finally:
        engine.dispose()


def create_progress() -> Progress:
    console = Console(stderr=True)
    columns = ("{task.description}", BarColumn(), TaskProgressColumn(), TimeElapsedColumn())
    return Progress(*columns, console=console, transient=True, disable=not console.is_terminal)


def require_dataset_directory(settings: Settings) -> Path:
    if settings.dataset_directory is None:
        raise ConfigurationError(
            "DATASET_DIRECTORY is not set: set it to the directory of the dataset files."
        )
    return settings.dataset_directory


@app.command()
def download_datasets(
    file_names: Annotated[list[str] | None, typer.Argument(help="Default: every file.")] = None,
    contact: Annotated[
        str, typer.Option(help="Your e-mail address, for the publishers. Default: PUBLIC_BASE_URL.")
    ] = "",
    allow_shrink: AllowShrink = False,
) -> None:
    """Download the datasets from their publishers into DATASET_DIRECTORY."""
    settings = read_settings_or_exit()
    publications = {publication.file_name: publication for publication in PUBLICATIONS}
    if unknown_names := set(file_names or ()) - publications.keys():
        raise typer.BadParameter(f"{sorted(unknown_names)} are not among {list(publications)}")
    with (
        exit_on_expected_error(),
        create_download_client(contact or settings.public_base_url) as client,
    ):
        directory = require_dataset_directory(settings)
        for name in file_names or publications:
            record_count = download_dataset(
                client, publications[name], directory, allow_shrink=allow_shrink
            )
            typer.echo(f"{name}: {record_count:,} records")


@app.command()
def import_datasets(allow_shrink: AllowShrink = False) -> None:
    """Import the venue directory and the gazetteer from DATASET_DIRECTORY."""
    settings = read_settings_or_exit()
    with open_command_session(settings) as session, create_progress() as progress:
        directory = require_dataset_directory(settings)
        context = ImportContext(session, directory, progress, allow_shrink)
        results = import_all_datasets(context)
    Console().print(build_summary_table(results))
    for result in results:
        for conflict in result.conflicts:
            typer.echo(f"Conflict: {conflict}")


@app.command()
def grant_moderator(email: str) -> None:
    """Make the account of EMAIL a moderator, and create it if there is none."""
    try:
        address = TypeAdapter(EmailAddress).validate_python(email.strip())
    except ValidationError as error:
        raise typer.BadParameter(f"{email!r} is not an e-mail address") from error
    with open_command_session(read_settings_or_exit()) as session:
        get_or_create_user(session, email=address).is_moderator = True
        session.commit()
    typer.echo(f"{address} is a moderator.")
