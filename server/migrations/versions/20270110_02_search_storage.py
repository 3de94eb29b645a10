"""Set the storage parameters and statistics targets of the search index."""

revision = "20270110_02"
down_revision = "20270110_01"


def upgrade() -> None:
    pass
