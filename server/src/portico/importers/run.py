from sqlalchemy import text
from sqlmodel import func, select

from portico.importers.boundary import import_boundary
from portico.importers.context import DatasetError, ImportContext, ImportResult
from portico.importers.directory import import_venues
from portico.importers.geonames import import_foreign_cities, import_places
from portico.importers.postcodes import import_postcodes

IMPORT_LOCK_KEY = int.from_bytes(b"import")
# Venues come last: their rows stay locked against edits from that step until the commit.
STEPS = {
    "Importing the UK boundary": import_boundary,
    "Importing places": import_places,
    "Importing foreign cities": import_foreign_cities,
    "Importing postcodes": import_postcodes,
    "Importing venues": import_venues,
}


def import_all_datasets(context: ImportContext) -> list[ImportResult]:
    """Run every step in one transaction, which a `DatasetError` rolls back."""
    session, progress = context.session, context.progress
    results: list[ImportResult] = []
    with session.begin():
        if not session.exec(select(func.pg_try_advisory_xact_lock(IMPORT_LOCK_KEY))).one():
            raise DatasetError("Another import is running on this database: wait for it to end.")
        # With the default of 4 MB, the joins and sorts of the postcodes spill to disk.
        session.connection().execute(text("SET LOCAL work_mem = '64MB'"))

        task_id = progress.add_task("Importing", total=len(STEPS))
        for description, import_step in STEPS.items():
            progress.update(task_id, description=description)
            results += import_step(context)
            progress.advance(task_id)
    return results
