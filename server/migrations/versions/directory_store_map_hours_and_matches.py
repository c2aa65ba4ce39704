"""Store OpenStreetMap hours, and the venue that an import matched."""

import sqlalchemy as sa
from alembic import op

revision = "directory"
down_revision = "prominence"


def upgrade() -> None:
    op.add_column("venue_hours", sa.Column("expression", sa.String(), nullable=True))
    op.add_column("venue_sources", sa.Column("matched_venue_id", sa.Uuid(), nullable=True))
    op.execute("UPDATE venue_sources SET matched_venue_id = venue_id")


def downgrade() -> None:
    op.drop_column("venue_sources", "matched_venue_id")
    op.drop_column("venue_hours", "expression")
