"""Store whether a share lacks a response, and index the shares that do."""

import sqlalchemy as sa
from alembic import op

revision = "20270111_06"
down_revision = "20270111_05"


def upgrade() -> None:
    op.add_column(
        "external_share",
        sa.Column("version_to_confirm", sa.Integer(), server_default="1", nullable=False),
    )
    op.execute("""
        UPDATE external_share SET version_to_confirm = document.current_version
        FROM document WHERE document.id = document_id AND document.current_version > 1
    """)
    lacks_response = sa.Computed(
        "opener_count = 0"
        " OR (require_confirm AND COALESCE(confirmed_version, 0) < version_to_confirm)",
        persisted=True,
    )
    op.add_column(
        "external_share", sa.Column("lacks_response", sa.Boolean(), lacks_response, nullable=False)
    )
    for column in ("company_id", "created_by_id", "document_id"):
        op.create_index(
            f"external_share_{column}_waiting_index",
            "external_share",
            [column, sa.text("LEAST(expires_at, revoked_at)"), "id"],
            postgresql_where="lacks_response",
        )
