"""Timed reminders."""
