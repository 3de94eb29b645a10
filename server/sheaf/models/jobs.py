from datetime import datetime
from typing import Any, Literal

from sqlalchemy import BigInteger, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from sheaf.models.base import Base, CreatedAt

# `bulk` holds the work that nobody waits for, so that it delays no upload and no delivery.
# `import` holds the files of a directory import, whose processing can take hours.
QueueName = Literal["extraction", "conversion", "delivery", "bulk", "import"]


class Job(Base):
    __tablename__ = "job"
    __table_args__ = (Index(None, "queue", "run_at", postgresql_where=text("failed_at IS NULL")),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    queue: Mapped[QueueName]
    kind: Mapped[str]
    payload: Mapped[dict[str, Any]]
    # The earliest time of the next claim. While the job runs, this is the end of its lease.
    run_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(default=0)
    last_error: Mapped[str | None]
    failed_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]
