"""Development commands, which the npm scripts call: `python -m dev --help`."""

import json
import sys
from pathlib import Path

import typer
import uvicorn

from dev.database import create_database_if_missing, migrate_database
from dev.directory_import import import_directory_once
from dev.entry import create_dev_context
from dev.seed.run import seed_demo_data
from dev.settings import DevSettings
from portico.cli import open_command_session
from portico.core.database import open_session
from portico.core.errors import ConfigurationError
from portico.core.startup_checks import check_redis
from portico.main import create_app
from portico.worker import create_worker

app = typer.Typer(add_completion=False, no_args_is_help=True)


@app.command()
def prepare_database() -> None:
    """Create the database if it is missing, migrate it and seed the demo data."""
    settings = DevSettings()
    context = create_dev_context(settings)
    check_redis(context.redis)
    create_database_if_missing(settings.database_url)
    migrate_database(settings.database_url)
    with open_session(context.engine) as session:
        seed_demo_data(session, context.media, settings)


@app.command()
def import_directory() -> None:
    """Import the real directory once, from DATASET_DIRECTORY or else from its publishers."""
    settings = DevSettings()
    with open_command_session(settings) as session:
        typer.echo(import_directory_once(session, settings))


@app.command()
def start_api(reload: bool = False) -> None:
    """Serve the API with fake senders."""
    settings = DevSettings()
    uvicorn.run(
        "dev.entry:create_dev_app",
        factory=True,
        host=settings.api_host,
        port=settings.api_port,
        reload=reload,
        reload_dirs=["src", "dev"] if reload else None,
        # Request URLs hold coordinates, search text and sign-in tokens.
        access_log=False,
        proxy_headers=False,
    )


@app.command()
def start_worker() -> None:
    """Run the Celery worker and its scheduler with fake senders."""
    worker = create_worker(create_dev_context(DevSettings()))
    worker.worker_main(
        ["--quiet", "worker", "--beat", "--scheduler=celery.beat:Scheduler", "--pool=solo"]
    )


@app.command()
def write_openapi(output_path: Path) -> None:
    """Write the OpenAPI document."""
    document = create_app(create_dev_context(DevSettings())).openapi()
    output_path.write_text(json.dumps(document, indent=2) + "\n")


if __name__ == "__main__":
    try:
        app()
    except ConfigurationError as error:
        sys.exit(str(error))
