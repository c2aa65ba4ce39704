"""Index events by date"""

from alembic import op

revision = "event_indexes"
down_revision = "events"


def upgrade() -> None:
    op.create_index(op.f("ix_events_created_at"), "events", ["created_at"], unique=False)
    op.create_index(op.f("ix_events_end_date"), "events", ["end_date"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_events_end_date"), table_name="events")
    op.drop_index(op.f("ix_events_created_at"), table_name="events")
