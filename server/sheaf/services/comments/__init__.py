"""Comment threads on a document, their quotes, and suggested changes."""
