from alembic import command
from sqlalchemy import text

from dev.database import create_alembic_config, create_temporary_database, migrate_database
from portico.core.database import create_database_engine, open_session
from portico.places.service import search_places

INSERT_PLACE = text(
    "INSERT INTO places (id, name, region, search_region, nation, population, is_settlement, lat,"
    " lng) VALUES (1, 'York', 'England', 'england', 'england', 150000, true, 53.96, -1.08);"
    " INSERT INTO place_names (search_name, place_id, initial, weight, is_primary, is_town_name)"
    " VALUES ('york', 1, 'y', 3002000, true, true)"
)


def test_upgrade_keeps_stored_place_as_a_town():
    with create_temporary_database("portico_test") as database_url:
        command.downgrade(create_alembic_config(database_url), "0002")
        engine = create_database_engine(database_url)
        with engine.begin() as connection:
            connection.execute(INSERT_PLACE)

        migrate_database(database_url)

        with open_session(engine) as session:
            items = search_places(session, "York").items
        engine.dispose()

    assert [(item.label, item.kind) for item in items] == [("York", "place")]
