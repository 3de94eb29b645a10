"""Approval requests. Every change to one holds the row lock of its document, as a save does."""

from sheaf.services.approvals.cancellation import cancel_unreachable_approvals, reset_approval

__all__ = ["cancel_unreachable_approvals", "reset_approval"]
