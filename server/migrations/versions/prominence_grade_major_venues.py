"""Grade major venues."""

import sqlalchemy as sa
from alembic import op

revision = "prominence"
down_revision = "importers"


def upgrade() -> None:
    op.alter_column("venues", "is_major", type_=sa.Integer(), postgresql_using="is_major::integer")
    op.alter_column("venues", "is_major", new_column_name="prominence")


def downgrade() -> None:
    op.alter_column("venues", "prominence", type_=sa.Boolean(), postgresql_using="prominence > 0")
    op.alter_column("venues", "prominence", new_column_name="is_major")
