"""Operator commands: `portico --help`."""

from collections.abc import Iterator
from contextlib import contextmanager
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
from portico.core.settings import Settings
from portico.core.startup_checks import check_database, check_schema
from portico.importers.context import DatasetError, ImportContext
from portico.importers.run import import_all_datasets
from portico.importers.summary import build_summary_table

app = typer.Typer(add_completion=False, no_args_is_help=True)


@app.callback()
def describe_commands() -> None:
    """Operate the Portico database at DATABASE_URL."""


@contextmanager
def open_command_session(settings: Settings) -> Iterator[Session]:
    """Yield a session on a checked database. An expected error exits with one line."""
    engine = create_database_engine(settings.database_url)
    try:
        check_database(engine)
        check_schema(engine)
        with open_session(engine) as session:
            yield session
    except (ConfigurationError, DatasetError) as error:
        typer.echo(error, err=True)
        raise typer.Exit(1) from error
    finally:
        engine.dispose()


def create_progress() -> Progress:
    console = Console(stderr=True)
    columns = ("{task.description}", BarColumn(), TaskProgressColumn(), TimeElapsedColumn())
    return Progress(*columns, console=console, transient=True, disable=not console.is_terminal)


@app.command()
def import_datasets(
    allow_shrink: Annotated[
        bool, typer.Option("--allow-shrink", help="Accept a file that has shrunk by over 5%.")
    ] = False,
) -> None:
    """Import the venue directory and the gazetteer from DATASET_DIRECTORY."""
    settings = Settings()
    with open_command_session(settings) as session, create_progress() as progress:
        if settings.dataset_directory is None:
            raise ConfigurationError(
                "DATASET_DIRECTORY is not set: set it to the directory of the dataset files."
            )
        context = ImportContext(session, settings.dataset_directory, progress, allow_shrink)
        results = import_all_datasets(context)
    Console().print(build_summary_table(results))


@app.command()
def grant_moderator(email: str) -> None:
    """Make the account of EMAIL a moderator, and create it if there is none."""
    try:
        address = TypeAdapter(EmailAddress).validate_python(email.strip())
    except ValidationError as error:
        raise typer.BadParameter(f"{email!r} is not an e-mail address") from error
    with open_command_session(Settings()) as session:
        get_or_create_user(session, email=address).is_moderator = True
        session.commit()
    typer.echo(f"{address} is a moderator.")
