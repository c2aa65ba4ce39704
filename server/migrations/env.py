from alembic import context
from geoalchemy2 import alembic_helpers

from portico.core.database import create_database_engine
from portico.core.settings import Settings
from portico.tables import metadata

database_url = context.config.attributes.get("database_url") or Settings().database_url
engine = create_database_engine(database_url)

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
