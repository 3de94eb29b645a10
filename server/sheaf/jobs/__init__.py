"""Background work. The worker runs the `HANDLERS` and `PERIODIC_TASKS` of every module here."""
