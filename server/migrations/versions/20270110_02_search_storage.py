"""Set the storage parameters of the search index."""

from alembic import op

revision = "20270110_02"
down_revision = "20270110_01"


def upgrade() -> None:
    # Index-only scans skip the table only for pages that a vacuum has marked all-visible.
    for table in ("document_posting", "document"):
        op.execute(f"""
            ALTER TABLE {table} SET (
                autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01
            )
        """)
    # Losing these rows in a crash only expires the cursors of open searches.
    op.execute("ALTER TABLE search_page SET UNLOGGED")
