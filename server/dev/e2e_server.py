"""Serves the development entry, with its worker, on a temporary database of demo data."""

import os
import subprocess
import sys
from tempfile import TemporaryDirectory

from dev.__main__ import prepare_database, start_api
from dev.database import create_temporary_database


def main() -> None:
    with (
        create_temporary_database("portico_e2e") as database_url,
        TemporaryDirectory() as media_directory,
    ):
        os.environ.update(DATABASE_URL=database_url, MEDIA_DIRECTORY=media_directory)
        prepare_database()
        with subprocess.Popen([sys.executable, "-m", "dev", "start-worker"]) as worker:
            try:
                start_api()
            finally:
                worker.terminate()


if __name__ == "__main__":
    main()
