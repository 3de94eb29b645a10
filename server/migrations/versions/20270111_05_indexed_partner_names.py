"""Flag the documents whose indexed comments can name a partner."""

import sqlalchemy as sa
from alembic import op

revision = "20270111_05"
down_revision = "20270111_04"


def upgrade() -> None:
    op.add_column(
        "document",
        sa.Column("has_indexed_partner_name", sa.Boolean(), server_default="false", nullable=False),
    )
    # Reindexing clears the flag of each document whose mentions it can all locate.
    op.execute("""
        WITH flagged AS (
            UPDATE document SET has_indexed_partner_name = true
            WHERE id IN (
                SELECT document_id FROM comment JOIN member ON member.id = ANY(mentioned_member_ids)
                WHERE member.kind = 'partner'
            )
            RETURNING id
        )
        INSERT INTO job (queue, kind, payload, run_at, attempt_count, created_at)
        SELECT 'bulk', 'reindex_document', jsonb_build_object('document_id', id), now(), 0, now()
        FROM flagged
    """)
