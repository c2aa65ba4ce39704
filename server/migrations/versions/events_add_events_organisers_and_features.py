"""Add events, organisers and features"""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from geoalchemy2 import Geography
from sqlalchemy.dialects import postgresql

revision = "events"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "features",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("tour", "exhibition", name="featurekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("description", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column(
            "visibility",
            sa.Enum("active", "hidden", name="visibility", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.CheckConstraint("end_date >= start_date", name=op.f("ck_features_dates_are_ordered")),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_features_venue_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_features")),
    )
    op.create_index(op.f("ix_features_venue_id"), "features", ["venue_id"], unique=False)
    op.create_table(
        "organisers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("about", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("website", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.CheckConstraint("name <> ''", name=op.f("ck_organisers_name_is_present")),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_organisers_venue_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organisers")),
    )
    op.create_index(op.f("ix_organisers_venue_id"), "organisers", ["venue_id"], unique=False)
    op.create_geospatial_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("posted_by_venue_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_user_id", sa.Uuid(), nullable=True),
        sa.Column("organiser_id", sa.Uuid(), nullable=False),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("description", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column("booking_url", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("weekdays", postgresql.ARRAY(sa.SmallInteger()), nullable=True),
        sa.Column("daily_start", sa.Text(collation="C"), nullable=True),
        sa.Column("daily_end", sa.Text(collation="C"), nullable=True),
        sa.Column("venue_id", sa.Uuid(), nullable=True),
        sa.Column("location_text", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("lat", sa.Float(), nullable=True),
        sa.Column("lng", sa.Float(), nullable=True),
        sa.Column(
            "location",
            Geography(
                geometry_type="POINT",
                srid=4326,
                dimension=2,
                spatial_index=False,
                from_text="ST_GeogFromText",
                name="geography",
            ),
            sa.Computed("(st_point(lng, lat, 4326))::geography", persisted=True),
            nullable=True,
        ),
        sa.Column(
            "status",
            sa.Enum("scheduled", "cancelled", name="eventstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "visibility",
            sa.Enum("active", "hidden", name="visibility", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.CheckConstraint("daily_end > daily_start", name=op.f("ck_events_times_are_ordered")),
        sa.CheckConstraint("end_date >= start_date", name=op.f("ck_events_dates_are_ordered")),
        sa.CheckConstraint(
            "num_nonnulls(lat, lng, location_text) = CASE WHEN venue_id IS NULL THEN 3 ELSE 0 END",
            name=op.f("ck_events_has_venue_or_own_location"),
        ),
        sa.CheckConstraint(
            "venue_id = posted_by_venue_id", name=op.f("ck_events_venue_is_the_posting_venue")
        ),
        sa.ForeignKeyConstraint(
            ["created_by_user_id"],
            ["users.id"],
            name=op.f("fk_events_created_by_user_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["organiser_id"], ["organisers.id"], name=op.f("fk_events_organiser_id")
        ),
        sa.ForeignKeyConstraint(
            ["posted_by_venue_id"],
            ["venues.id"],
            name=op.f("fk_events_posted_by_venue_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_events_venue_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
    )
    op.create_geospatial_index(
        "idx_events_location",
        "events",
        ["location"],
        unique=False,
        postgresql_using="gist",
        postgresql_ops={},
    )
    op.create_index(
        op.f("ix_events_created_by_user_id"), "events", ["created_by_user_id"], unique=False
    )
    op.create_index(
        op.f("ix_events_organiser_id_end_date"),
        "events",
        ["organiser_id", "end_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_events_posted_by_venue_id_end_date"),
        "events",
        ["posted_by_venue_id", "end_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_events_venue_id_end_date"), "events", ["venue_id", "end_date"], unique=False
    )
    op.add_column("venues", sa.Column("created_by_user_id", sa.Uuid(), nullable=True))
    op.create_foreign_key(
        op.f("fk_venues_created_by_user_id"),
        "venues",
        "users",
        ["created_by_user_id"],
        ["id"],
        ondelete="SET NULL",
    )


def downgrade() -> None:
    op.drop_constraint(op.f("fk_venues_created_by_user_id"), "venues", type_="foreignkey")
    op.drop_column("venues", "created_by_user_id")
    op.drop_index(op.f("ix_events_venue_id_end_date"), table_name="events")
    op.drop_index(op.f("ix_events_posted_by_venue_id_end_date"), table_name="events")
    op.drop_index(op.f("ix_events_organiser_id_end_date"), table_name="events")
    op.drop_index(op.f("ix_events_created_by_user_id"), table_name="events")
    op.drop_geospatial_index(
        "idx_events_location", table_name="events", postgresql_using="gist", column_name="location"
    )
    op.drop_geospatial_table("events")
    op.drop_index(op.f("ix_organisers_venue_id"), table_name="organisers")
    op.drop_table("organisers")
    op.drop_index(op.f("ix_features_venue_id"), table_name="features")
    op.drop_table("features")
