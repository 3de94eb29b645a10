"""Index shares by the time they end, and the items that await an email by their time."""

import sqlalchemy as sa
from alembic import op

revision = "20270111_01"
down_revision = "20270110_05"


def upgrade() -> None:
    for column in ("company_id", "created_by_id", "document_id"):
        op.create_index(
            f"external_share_{column}_end_time_index",
            "external_share",
            [column, sa.text("LEAST(expires_at, revoked_at)"), "id"],
        )
        op.drop_index(f"external_share_{column}_index", "external_share")

    op.drop_index("activity_item_email_index", "activity_item")
    op.create_index(
        "activity_item_email_index",
        "activity_item",
        ["at", "member_id"],
        postgresql_where="read_sequence < last_sequence AND emailed_sequence < last_sequence AND delivery_mode <> 'home_only'",
    )
