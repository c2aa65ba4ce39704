"""Create the directory"""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from geoalchemy2 import Geography
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS postgis")
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_geospatial_table(
        "boundary_parts",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column(
            "area",
            Geography(
                srid=4326,
                dimension=2,
                spatial_index=False,
                from_text="ST_GeogFromText",
                name="geography",
                nullable=False,
            ),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_boundary_parts")),
    )
    op.create_geospatial_index(
        "idx_boundary_parts_area",
        "boundary_parts",
        ["area"],
        unique=False,
        postgresql_using="gist",
        postgresql_ops={},
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("password_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("is_moderator", sa.Boolean(), nullable=False),
        sa.Column("notifications_on", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_geospatial_table(
        "venues",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("name", sa.Text(collation="en-GB-x-icu"), nullable=False),
        sa.Column("search_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "museum",
                "gallery",
                "historicHouse",
                "other",
                name="venuetype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "subject",
            sa.Enum(
                "archaeology",
                "art",
                "belief",
                "buildings",
                "general",
                "houses",
                "industry",
                "leisure",
                "localHistory",
                "maritime",
                "military",
                "nature",
                "people",
                "railways",
                "ruralLife",
                "science",
                "transport",
                name="subject",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("description", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("website", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("is_major", sa.Boolean(), nullable=False),
        sa.Column("is_shop", sa.Boolean(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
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
        sa.Column("address", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("town", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("postcode", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "nation",
            sa.Enum(
                "england",
                "scotland",
                "wales",
                "northernIreland",
                name="nation",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "admission",
            sa.Enum("free", "paid", "unknown", name="admission", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("price_note", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column(
            "step_free",
            sa.Enum("yes", "no", "unknown", name="availability", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "accessible_toilet",
            sa.Enum("yes", "no", "unknown", name="availability", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "hearing_loop",
            sa.Enum("yes", "no", "unknown", name="availability", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "blue_badge_parking",
            sa.Enum("yes", "no", "unknown", name="availability", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("active", "hidden", name="visibility", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("edited_fields", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.CheckConstraint("name <> ''", name=op.f("ck_venues_name_is_present")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_venues")),
    )
    op.create_geospatial_index(
        "idx_venues_location",
        "venues",
        ["location"],
        unique=False,
        postgresql_using="gist",
        postgresql_ops={},
    )
    op.create_index(
        op.f("ix_venues_search_name"),
        "venues",
        ["search_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "venue_hours",
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "owner",
                "moderator",
                "openStreetMap",
                name="hourssource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "rules", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("note", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("is_known", sa.Boolean(), nullable=False),
        sa.Column("is_closed_for_season", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_venue_hours_venue_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("venue_id", name=op.f("pk_venue_hours")),
    )
    op.create_table(
        "venue_owners",
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_venue_owners_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_venue_owners_venue_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("venue_id", "user_id", name=op.f("pk_venue_owners")),
    )
    op.create_index(op.f("ix_venue_owners_user_id"), "venue_owners", ["user_id"], unique=False)
    op.create_table(
        "venue_photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("active", "hidden", name="visibility", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_venue_photos_venue_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_venue_photos")),
    )
    op.create_index(op.f("ix_venue_photos_venue_id"), "venue_photos", ["venue_id"], unique=False)
    op.create_table(
        "opening_intervals",
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("open", sa.Text(collation="C"), nullable=False),
        sa.Column("close", sa.Text(collation="C"), nullable=False),
        sa.CheckConstraint("close > open", name=op.f("ck_opening_intervals_close_is_after_open")),
        sa.ForeignKeyConstraint(
            ["venue_id"],
            ["venue_hours.venue_id"],
            name=op.f("fk_opening_intervals_venue_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("venue_id", "date", "open", name=op.f("pk_opening_intervals")),
    )


def downgrade() -> None:
    op.drop_table("opening_intervals")
    op.drop_index(op.f("ix_venue_photos_venue_id"), table_name="venue_photos")
    op.drop_table("venue_photos")
    op.drop_index(op.f("ix_venue_owners_user_id"), table_name="venue_owners")
    op.drop_table("venue_owners")
    op.drop_table("venue_hours")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index(
        op.f("ix_venues_search_name"),
        table_name="venues",
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.drop_geospatial_index(
        "idx_venues_location", table_name="venues", postgresql_using="gist", column_name="location"
    )
    op.drop_geospatial_table("venues")
    op.drop_table("users")
    op.drop_geospatial_index(
        "idx_boundary_parts_area",
        table_name="boundary_parts",
        postgresql_using="gist",
        column_name="area",
    )
    op.drop_geospatial_table("boundary_parts")
