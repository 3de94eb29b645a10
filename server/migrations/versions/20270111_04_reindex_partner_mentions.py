"""Reindex the documents whose comments mention a partner, to take the names out of the index."""

from alembic import op

revision = "20270111_04"
down_revision = "20270111_03"


def upgrade() -> None:
    op.execute("""
        INSERT INTO job (queue, kind, payload, run_at, attempt_count, created_at)
        SELECT DISTINCT
            'bulk', 'reindex_document', jsonb_build_object('document_id', document_id),
            now(), 0, now()
        FROM comment JOIN member ON member.id = ANY(mentioned_member_ids)
        WHERE member.kind = 'partner'
    """)
