"""External shares. `sending` and `tracking` serve members; `visits` and `recipient_events` serve
recipients. The names below are the ones that other services use."""

from sheaf.services.shares.lifecycle import (
    count_live_shares,
    count_unsupported_shares,
    is_share_live,
    require_new_confirmations,
    revoke_unsupported_shares,
    transfer_live_shares,
)

__all__ = [
    "count_live_shares",
    "count_unsupported_shares",
    "is_share_live",
    "require_new_confirmations",
    "revoke_unsupported_shares",
    "transfer_live_shares",
]
