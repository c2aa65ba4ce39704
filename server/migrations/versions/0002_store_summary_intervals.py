"""Store the intervals of a venue summary, and index cover photos and hidden venues"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("venue_hours", sa.Column("summary_date", sa.Date(), nullable=True))
    op.add_column("venue_hours", sa.Column("summary_week", sa.JSON(), nullable=True))
    op.add_column("venue_hours", sa.Column("summary_next_opening", sa.JSON(), nullable=True))
    op.create_index(
        "ix_venue_photos_venue_id_sort_index", "venue_photos", ["venue_id", "sort_index"]
    )
    op.drop_index("ix_venue_photos_venue_id")
    op.create_index(
        "ix_venues_hidden", "venues", ["id"], postgresql_where=sa.text("status = 'hidden'")
    )


def downgrade() -> None:
    op.drop_index("ix_venues_hidden")
    op.create_index("ix_venue_photos_venue_id", "venue_photos", ["venue_id"])
    op.drop_index("ix_venue_photos_venue_id_sort_index")
    op.drop_column("venue_hours", "summary_next_opening")
    op.drop_column("venue_hours", "summary_week")
    op.drop_column("venue_hours", "summary_date")
