"""Add the parts of the search index that the models cannot declare."""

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
    op.execute("""
        CREATE FUNCTION delete_document_postings() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            DELETE FROM document_posting WHERE key = OLD.search_key;
            RETURN NULL;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER document_postings_cascade AFTER DELETE ON document
        FOR EACH ROW EXECUTE FUNCTION delete_document_postings()
    """)
    # Losing these rows in a crash only expires the cursors of open searches.
    op.execute("ALTER TABLE search_page SET UNLOGGED")
