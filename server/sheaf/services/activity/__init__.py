"""The reading side of events: the Home feed, timelines, notifications and emails."""
