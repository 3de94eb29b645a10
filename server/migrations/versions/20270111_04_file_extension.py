"""Store the extension of each document's current file."""

import sqlalchemy as sa
from alembic import op

revision = "20270111_04"
down_revision = "20270111_03"


def upgrade() -> None:
    op.add_column("document", sa.Column("file_extension", sa.Text(), nullable=True))
    # As in `get_extension`, a leading dot starts no extension.
    op.execute(r"""
        UPDATE document SET file_extension = lower(substring(stored_file.name FROM '.\.([^.]+)$'))
        FROM version JOIN stored_file ON stored_file.id = version.file_ref
        WHERE version.document_id = document.id AND version.number = document.current_version
    """)
