"""Index push tokens by user"""

import sqlalchemy as sa
from alembic import op

revision = "push_indexes"
down_revision = "feed"


def upgrade() -> None:
    op.add_column("push_tokens", sa.Column("user_id", sa.Uuid()))
    op.add_column("push_tokens", sa.Column("expires_at", sa.DateTime(timezone=True)))
    op.execute(
        "UPDATE push_tokens SET (user_id, expires_at) ="
        " (SELECT user_id, expires_at FROM user_sessions WHERE id = session_id)"
    )
    op.alter_column("push_tokens", "user_id", nullable=False)
    op.alter_column("push_tokens", "expires_at", nullable=False)
    op.create_index(op.f("ix_push_tokens_user_id"), "push_tokens", ["user_id"])
    op.create_index(
        "ix_users_notifications_off",
        "users",
        ["id"],
        postgresql_where=sa.text("NOT notifications_on"),
    )


def downgrade() -> None:
    op.drop_index("ix_users_notifications_off", table_name="users")
    op.drop_column("push_tokens", "expires_at")
    op.drop_column("push_tokens", "user_id")
