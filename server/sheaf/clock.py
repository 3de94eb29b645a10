from datetime import UTC, datetime


def get_current_time() -> datetime:
    """Timestamps come from Python, not from the database, so that tests can freeze them."""
    return datetime.now(UTC)
