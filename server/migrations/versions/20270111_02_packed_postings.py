"""Add packed posting lists, and index folders in the same tables as documents.

Every stored posting becomes a pending one, which search reads at once and the worker then packs.
"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "20270111_02"
down_revision = "20270111_01"


def upgrade() -> None:
    op.add_column(
        "folder",
        sa.Column("search_key", sa.Integer(), sa.Identity(start=-1, increment=-1), nullable=False),
    )
    op.create_unique_constraint(op.f("folder_search_key_key"), "folder", ["search_key"])
    create_pending_postings()
    create_indexed_items()
    create_packed_posting_lists()
    replace_delete_trigger()
    op.drop_index("document_search_scope_index")
    op.create_index(
        "document_search_scope_index",
        "document",
        ["folder_id", "updated_at"],
        postgresql_include=["search_key", "id", "created_by_id", "type", "approval_status"],
    )
    op.alter_column("search_page", "document_keys", new_column_name="item_keys")
    op.execute("""
        UPDATE search_page SET item_keys = item_keys
            || ARRAY(SELECT search_key FROM folder WHERE id = ANY(folder_keys))
    """)
    op.drop_column("search_page", "folder_keys")


def create_pending_postings() -> None:
    op.rename_table("document_posting", "pending_posting")
    op.execute("ALTER INDEX document_posting_pkey RENAME TO pending_posting_pkey")
    op.execute("""
        INSERT INTO pending_posting (company_id, term, key, weight, neighbors)
        SELECT folder.company_id, term, search_key, weight, neighbors
        FROM folder_posting JOIN folder ON folder.id = key
        UNION ALL SELECT company_id, '*', search_key, 1, 0 FROM folder WHERE parent_id IS NOT NULL
        UNION ALL SELECT company_id, '*', search_key, 1, 0 FROM document
    """)
    op.drop_table("folder_posting")


def create_indexed_items() -> None:
    op.create_table(
        "indexed_item",
        sa.Column("key", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("terms", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("weights", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("neighbors", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("indexed_item_pkey")),
    )
    op.execute("""
        INSERT INTO indexed_item (key, terms, weights, neighbors)
        SELECT key, array_agg(term), array_agg(weight), array_agg(neighbors)
        FROM pending_posting GROUP BY key
    """)
    op.drop_index("document_posting_key_index")


def create_packed_posting_lists() -> None:
    op.create_table(
        "packed_posting_list",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("term", sa.Text(collation="C"), nullable=False),
        sa.Column("postings", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("company_id", "term", name=op.f("packed_posting_list_pkey")),
    )
    # Decompressing a list would take longer than ranking it.
    op.execute("ALTER TABLE packed_posting_list ALTER postings SET STORAGE EXTERNAL")


def replace_delete_trigger() -> None:
    op.execute("DROP FUNCTION delete_document_postings CASCADE")
    op.execute("""
        CREATE FUNCTION remove_item_postings() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            WITH item AS (DELETE FROM indexed_item WHERE key = OLD.search_key RETURNING terms)
            INSERT INTO pending_posting (company_id, term, key, weight, neighbors)
            SELECT OLD.company_id, unnest(terms), OLD.search_key, 0, 0 FROM item
            ON CONFLICT (company_id, term, key) DO UPDATE SET weight = 0, neighbors = 0;
            RETURN NULL;
        END $$
    """)
    for table in ("document", "folder"):
        op.execute(f"""
            CREATE TRIGGER {table}_postings_cascade AFTER DELETE ON {table}
            FOR EACH ROW EXECUTE FUNCTION remove_item_postings()
        """)
