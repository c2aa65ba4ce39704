"""Index admission and step-free access together with the location"""

from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.create_index(
        "ix_venues_location_filters",
        "venues",
        ["location", "admission", "step_free"],
        postgresql_using="gist",
    )


def downgrade() -> None:
    op.drop_index("ix_venues_location_filters")
