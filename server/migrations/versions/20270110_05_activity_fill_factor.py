"""Leave room on each page of `activity_item`, whose rows are rewritten by every merged event."""

from alembic import op

revision = "20270110_05"
down_revision = "20270110_04"


def upgrade() -> None:
    op.execute("ALTER TABLE activity_item SET (fillfactor = 50)")
