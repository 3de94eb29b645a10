"""Make the planner assume 50 children for a folder that it knows nothing about.

When a few folders hold most items, the sampled average is in the thousands, and PostgreSQL then
scans a whole table to count or find the children of each small folder.
"""

from alembic import op

revision = "20270110_04"
down_revision = "20270110_03"

PARENT_COLUMN_BY_TABLE = {"document": "folder_id", "folder": "parent_id"}


def upgrade() -> None:
    for table, column in PARENT_COLUMN_BY_TABLE.items():
        op.execute(f"ALTER TABLE {table} ALTER {column} SET (n_distinct = -0.02)")
