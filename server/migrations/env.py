import sys

from alembic import context
from geoalchemy2 import alembic_helpers

from portico.core.database import create_database_engine
from portico.core.errors import ConfigurationError
from portico.core.settings import read_settings
from portico.core.startup_checks import check_database
from portico.tables import metadata

try:
    database_url = context.config.attributes.get("database_url") or read_settings().database_url
    engine = create_database_engine(database_url)
    check_database(engine)
except ConfigurationError as error:
    sys.exit(str(error))

with engine.connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=metadata,
        include_object=alembic_helpers.include_object,
        process_revision_directives=alembic_helpers.writer,
        render_item=alembic_helpers.render_item,
    )
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
