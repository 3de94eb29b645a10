"""Live updates: each API process listens to PostgreSQL and writes to its own WebSockets."""
