"""Store the names that a comment mentions, and take those of partners out of the search index."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "20270111_03"
down_revision = "20270111_02"


def upgrade() -> None:
    op.add_column(
        "comment",
        sa.Column(
            "mentioned_names", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False
        ),
    )
    op.execute("""
        UPDATE comment SET mentioned_names = ARRAY(
            SELECT display_name FROM member WHERE id = ANY(mentioned_member_ids)
            ORDER BY array_position(mentioned_member_ids, id)
        )
        WHERE mentioned_member_ids <> '{}'
    """)
    op.execute("""
        INSERT INTO job (queue, kind, payload, run_at, attempt_count, created_at)
        SELECT DISTINCT
            'bulk', 'reindex_document', jsonb_build_object('document_id', document_id),
            now(), 0, now()
        FROM comment JOIN member ON member.id = ANY(mentioned_member_ids)
        WHERE member.kind = 'partner'
    """)
