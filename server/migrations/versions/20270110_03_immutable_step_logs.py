"""Refuse updates and deletes on step logs."""

from alembic import op

revision = "20270110_03"
down_revision = "20270110_02"


def upgrade() -> None:
    op.execute("""
        CREATE FUNCTION refuse_step_log_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE EXCEPTION 'step_log is append-only: % is refused', TG_OP;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER step_log_append_only BEFORE UPDATE OR DELETE ON step_log
        FOR EACH STATEMENT EXECUTE FUNCTION refuse_step_log_change()
    """)
