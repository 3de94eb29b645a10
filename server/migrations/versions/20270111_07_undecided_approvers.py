"""Index the approvers who have not decided, so that Home reads none of a member's decisions."""

from alembic import op

revision = "20270111_07"
down_revision = "20270111_06"


def upgrade() -> None:
    op.create_index(
        "approver_undecided_index", "approver", ["member_id"], postgresql_where="decision IS NULL"
    )
