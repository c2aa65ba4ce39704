"""Mark the places that are landmarks"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column(
        "places", sa.Column("is_landmark", sa.Boolean(), server_default=sa.false(), nullable=False)
    )


def downgrade() -> None:
    op.execute("DELETE FROM places WHERE is_landmark")
    op.drop_column("places", "is_landmark")
