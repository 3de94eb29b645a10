class FakePushService:
    """Sends no notification, so an activity item reaches the Home feed only."""
