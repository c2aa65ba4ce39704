"""Create the schema"""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from geoalchemy2 import Geography, Geometry
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS postgis")
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS fuzzystrmatch")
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
        "foreign_cities",
        sa.Column("search_name", sa.Text(collation="C"), nullable=False),
        sa.Column("population", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("search_name", name=op.f("pk_foreign_cities")),
    )
    op.create_table(
        "imported_files",
        sa.Column("file_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("record_count", sa.Integer(), nullable=False),
        sa.Column("sha256", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.PrimaryKeyConstraint("file_name", name=op.f("pk_imported_files")),
    )
    op.create_table(
        "magic_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("token_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("used_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_magic_links")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_magic_links_token_hash")),
    )
    op.create_index(op.f("ix_magic_links_email"), "magic_links", ["email"], unique=False)
    op.create_geospatial_table(
        "places",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("region", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("search_region", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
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
        sa.Column("population", sa.Integer(), nullable=False),
        sa.Column("is_settlement", sa.Boolean(), nullable=False),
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
        sa.Column("radius_metres", sa.Float(), nullable=True),
        sa.Column(
            "extent",
            Geometry(
                geometry_type="POLYGON",
                srid=4326,
                dimension=2,
                spatial_index=False,
                from_text="ST_GeomFromEWKT",
                name="geometry",
            ),
            sa.Computed(
                "st_expand(st_point(lng, lat, 4326),"
                " (radius_metres / (53000)::double precision),"
                " (radius_metres / (111000)::double precision))",
                persisted=True,
            ),
            nullable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_places")),
    )
    op.create_geospatial_index(
        "idx_places_extent",
        "places",
        ["extent"],
        unique=False,
        postgresql_using="gist",
        postgresql_ops={},
    )
    op.create_geospatial_index(
        "idx_places_location",
        "places",
        ["location"],
        unique=False,
        postgresql_using="gist",
        postgresql_ops={},
    )
    op.create_table(
        "postcode_districts",
        sa.Column("code", sa.Text(collation="C"), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_postcode_districts")),
    )
    op.create_table(
        "postcodes",
        sa.Column("code", sa.Text(collation="C"), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_postcodes")),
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
    op.create_index(
        "ix_users_notifications_off",
        "users",
        ["id"],
        unique=False,
        postgresql_where=sa.text("NOT notifications_on"),
    )
    op.create_geospatial_table(
        "areas",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("label", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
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
        sa.Column("radius_miles", sa.Float(), nullable=False),
        sa.CheckConstraint("radius_miles BETWEEN 1 AND 50", name=op.f("ck_areas_radius_range")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_areas_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_areas")),
    )
    op.create_geospatial_index(
        "idx_areas_location",
        "areas",
        ["location"],
        unique=False,
        postgresql_using="gist",
        postgresql_ops={},
    )
    op.create_index(op.f("ix_areas_user_id"), "areas", ["user_id"], unique=False)
    op.create_table(
        "feed_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "newEvent",
                "eventCancelled",
                "message",
                name="feeditemkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "savedVenue",
                "savedArea",
                "savedEvent",
                name="feedreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("area_label", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_feed_items_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feed_items")),
        sa.UniqueConstraint(
            "ref_id", "kind", "user_id", name=op.f("uq_feed_items_ref_id_kind_user_id")
        ),
    )
    op.create_index(
        "ix_feed_items_unread",
        "feed_items",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("NOT read"),
    )
    op.create_index(
        op.f("ix_feed_items_user_id_created_at_id"),
        "feed_items",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "feedback",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("contact_ok", sa.Boolean(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("resolved_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.CheckConstraint(
            "char_length(text) BETWEEN 1 AND 2000", name=op.f("ck_feedback_text_length")
        ),
        sa.CheckConstraint(
            "email IS NULL OR contact_ok", name=op.f("ck_feedback_email_has_consent")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_feedback_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feedback")),
    )
    op.create_index(op.f("ix_feedback_user_id"), "feedback", ["user_id"], unique=False)
    op.create_table(
        "place_names",
        sa.Column("search_name", sa.Text(collation="C"), nullable=False),
        sa.Column("place_id", sa.Integer(), nullable=False),
        sa.Column("initial", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("weight", sa.Integer(), nullable=False),
        sa.Column("is_primary", sa.Boolean(), nullable=False),
        sa.Column("is_town_name", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["place_id"], ["places.id"], name=op.f("fk_place_names_place_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("search_name", "place_id", name=op.f("pk_place_names")),
    )
    op.create_index(
        "ix_place_names_initial_weight", "place_names", ["initial", "weight"], unique=False
    )
    op.create_index(op.f("ix_place_names_place_id"), "place_names", ["place_id"], unique=False)
    op.create_index(
        "ix_place_names_town_names",
        "place_names",
        ["search_name"],
        unique=False,
        postgresql_where=sa.text("is_town_name"),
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
        sa.Column("prominence", sa.Integer(), nullable=False),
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
        sa.Column("created_by_user_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint("name <> ''", name=op.f("ck_venues_name_is_present")),
        sa.ForeignKeyConstraint(
            ["created_by_user_id"],
            ["users.id"],
            name=op.f("fk_venues_created_by_user_id"),
            ondelete="SET NULL",
        ),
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
        "claims",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("role", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("work_email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("phone", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("note", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending", "approved", "rejected", name="claimstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("reason", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("decided_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.CheckConstraint(
            "(state = 'rejected') = (reason IS NOT NULL)",
            name=op.f("ck_claims_rejection_has_reason"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_claims_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_claims_venue_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_claims")),
    )
    op.create_index(op.f("ix_claims_user_id"), "claims", ["user_id"], unique=False)
    op.create_index(op.f("ix_claims_venue_id"), "claims", ["venue_id"], unique=False)
    op.create_index(
        op.f("ix_claims_venue_id_user_id"),
        "claims",
        ["venue_id", "user_id"],
        unique=True,
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.create_table(
        "corrections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("request", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=True),
        sa.Column("duplicate_of_venue_id", sa.Uuid(), nullable=True),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "applied",
                "dismissed",
                name="correctionstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("decided_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["duplicate_of_venue_id"],
            ["venues.id"],
            name=op.f("fk_corrections_duplicate_of_venue_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_corrections_user_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_corrections_venue_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_corrections")),
        sa.UniqueConstraint("request_id", name=op.f("uq_corrections_request_id")),
    )
    op.create_index(
        op.f("ix_corrections_created_at"),
        "corrections",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.create_index(
        op.f("ix_corrections_duplicate_of_venue_id"),
        "corrections",
        ["duplicate_of_venue_id"],
        unique=False,
    )
    op.create_index(op.f("ix_corrections_user_id"), "corrections", ["user_id"], unique=False)
    op.create_index(op.f("ix_corrections_venue_id"), "corrections", ["venue_id"], unique=False)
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
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("created_by_user_id", sa.Uuid(), nullable=True),
        sa.Column("text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("link", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column(
            "visibility",
            sa.Enum("active", "hidden", name="visibility", native_enum=False, length=32),
            nullable=False,
        ),
        sa.CheckConstraint(
            "char_length(text) BETWEEN 1 AND 280", name=op.f("ck_messages_text_length")
        ),
        sa.ForeignKeyConstraint(
            ["created_by_user_id"],
            ["users.id"],
            name=op.f("fk_messages_created_by_user_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_messages_venue_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
    )
    op.create_index(
        op.f("ix_messages_created_by_user_id"), "messages", ["created_by_user_id"], unique=False
    )
    op.create_index(
        op.f("ix_messages_venue_id_created_at"),
        "messages",
        ["venue_id", "created_at"],
        unique=False,
    )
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
    op.create_table(
        "outbox_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "newEvent",
                "eventCancelled",
                "message",
                name="feeditemkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("has_feed_items", sa.Boolean(), nullable=False),
        sa.Column("last_notified_user_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_outbox_entries_venue_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_entries")),
        sa.UniqueConstraint("ref_id", "kind", name=op.f("uq_outbox_entries_ref_id_kind")),
    )
    op.create_table(
        "push_tokens",
        sa.Column("token", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["user_sessions.id"],
            name=op.f("fk_push_tokens_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_push_tokens")),
        sa.UniqueConstraint("session_id", name=op.f("uq_push_tokens_session_id")),
    )
    op.create_index(op.f("ix_push_tokens_user_id"), "push_tokens", ["user_id"], unique=False)
    op.create_table(
        "venue_aliases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_venue_aliases_venue_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_venue_aliases")),
    )
    op.create_index(op.f("ix_venue_aliases_venue_id"), "venue_aliases", ["venue_id"], unique=False)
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
        sa.Column("expression", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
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
    op.create_index("ix_venue_photos_image_id", "venue_photos", ["image_id"], unique=False)
    op.create_index(op.f("ix_venue_photos_venue_id"), "venue_photos", ["venue_id"], unique=False)
    op.create_table(
        "venue_sources",
        sa.Column(
            "source",
            sa.Enum("mappingMuseums", "openStreetMap", name="source", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("source_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("matched_venue_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_venue_sources_venue_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("source", "source_id", name=op.f("pk_venue_sources")),
    )
    op.create_index(op.f("ix_venue_sources_venue_id"), "venue_sources", ["venue_id"], unique=False)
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
    op.create_index(op.f("ix_events_created_at"), "events", ["created_at"], unique=False)
    op.create_index(
        op.f("ix_events_created_by_user_id"), "events", ["created_by_user_id"], unique=False
    )
    op.create_index(op.f("ix_events_end_date"), "events", ["end_date"], unique=False)
    op.create_index(
        "ix_events_hidden",
        "events",
        ["id"],
        unique=False,
        postgresql_where=sa.text("visibility = 'hidden'"),
    )
    op.create_index("ix_events_image_id", "events", ["image_id"], unique=False)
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
    op.create_table(
        "saves",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=True),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "num_nonnulls(venue_id, event_id) = 1", name=op.f("ck_saves_has_one_target")
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_saves_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_saves_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_saves_venue_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saves")),
        sa.UniqueConstraint("event_id", "user_id", name=op.f("uq_saves_event_id_user_id")),
        sa.UniqueConstraint("venue_id", "user_id", name=op.f("uq_saves_venue_id_user_id")),
    )
    op.create_index(op.f("ix_saves_user_id"), "saves", ["user_id"], unique=False)


def downgrade() -> None:
    # The extensions stay: an administrator may have created them, and may own them.
    op.drop_index(op.f("ix_saves_user_id"), table_name="saves")
    op.drop_table("saves")
    op.drop_table("opening_intervals")
    op.drop_index(op.f("ix_events_venue_id_end_date"), table_name="events")
    op.drop_index(op.f("ix_events_posted_by_venue_id_end_date"), table_name="events")
    op.drop_index(op.f("ix_events_organiser_id_end_date"), table_name="events")
    op.drop_index("ix_events_image_id", table_name="events")
    op.drop_index(
        "ix_events_hidden", table_name="events", postgresql_where=sa.text("visibility = 'hidden'")
    )
    op.drop_index(op.f("ix_events_end_date"), table_name="events")
    op.drop_index(op.f("ix_events_created_by_user_id"), table_name="events")
    op.drop_index(op.f("ix_events_created_at"), table_name="events")
    op.drop_geospatial_index(
        "idx_events_location", table_name="events", postgresql_using="gist", column_name="location"
    )
    op.drop_geospatial_table("events")
    op.drop_index(op.f("ix_venue_sources_venue_id"), table_name="venue_sources")
    op.drop_table("venue_sources")
    op.drop_index(op.f("ix_venue_photos_venue_id"), table_name="venue_photos")
    op.drop_index("ix_venue_photos_image_id", table_name="venue_photos")
    op.drop_table("venue_photos")
    op.drop_index(op.f("ix_venue_owners_user_id"), table_name="venue_owners")
    op.drop_table("venue_owners")
    op.drop_table("venue_hours")
    op.drop_index(op.f("ix_venue_aliases_venue_id"), table_name="venue_aliases")
    op.drop_table("venue_aliases")
    op.drop_index(op.f("ix_push_tokens_user_id"), table_name="push_tokens")
    op.drop_table("push_tokens")
    op.drop_table("outbox_entries")
    op.drop_index(op.f("ix_organisers_venue_id"), table_name="organisers")
    op.drop_table("organisers")
    op.drop_index(op.f("ix_messages_venue_id_created_at"), table_name="messages")
    op.drop_index(op.f("ix_messages_created_by_user_id"), table_name="messages")
    op.drop_table("messages")
    op.drop_index(op.f("ix_features_venue_id"), table_name="features")
    op.drop_table("features")
    op.drop_index(op.f("ix_corrections_venue_id"), table_name="corrections")
    op.drop_index(op.f("ix_corrections_user_id"), table_name="corrections")
    op.drop_index(op.f("ix_corrections_duplicate_of_venue_id"), table_name="corrections")
    op.drop_index(
        op.f("ix_corrections_created_at"),
        table_name="corrections",
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.drop_table("corrections")
    op.drop_index(
        op.f("ix_claims_venue_id_user_id"),
        table_name="claims",
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.drop_index(op.f("ix_claims_venue_id"), table_name="claims")
    op.drop_index(op.f("ix_claims_user_id"), table_name="claims")
    op.drop_table("claims")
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
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index(
        "ix_place_names_town_names",
        table_name="place_names",
        postgresql_where=sa.text("is_town_name"),
    )
    op.drop_index(op.f("ix_place_names_place_id"), table_name="place_names")
    op.drop_index("ix_place_names_initial_weight", table_name="place_names")
    op.drop_table("place_names")
    op.drop_index(op.f("ix_feedback_user_id"), table_name="feedback")
    op.drop_table("feedback")
    op.drop_index(op.f("ix_feed_items_user_id_created_at_id"), table_name="feed_items")
    op.drop_index(
        "ix_feed_items_unread", table_name="feed_items", postgresql_where=sa.text("NOT read")
    )
    op.drop_table("feed_items")
    op.drop_index(op.f("ix_areas_user_id"), table_name="areas")
    op.drop_geospatial_index(
        "idx_areas_location", table_name="areas", postgresql_using="gist", column_name="location"
    )
    op.drop_geospatial_table("areas")
    op.drop_index(
        "ix_users_notifications_off",
        table_name="users",
        postgresql_where=sa.text("NOT notifications_on"),
    )
    op.drop_table("users")
    op.drop_table("postcodes")
    op.drop_table("postcode_districts")
    op.drop_geospatial_index(
        "idx_places_location", table_name="places", postgresql_using="gist", column_name="location"
    )
    op.drop_geospatial_index(
        "idx_places_extent", table_name="places", postgresql_using="gist", column_name="extent"
    )
    op.drop_geospatial_table("places")
    op.drop_index(op.f("ix_magic_links_email"), table_name="magic_links")
    op.drop_table("magic_links")
    op.drop_table("imported_files")
    op.drop_table("foreign_cities")
    op.drop_geospatial_index(
        "idx_boundary_parts_area",
        table_name="boundary_parts",
        postgresql_using="gist",
        column_name="area",
    )
    op.drop_geospatial_table("boundary_parts")
