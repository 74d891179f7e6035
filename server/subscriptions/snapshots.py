from dataclasses import dataclass
from datetime import datetime

from subscriptions.models import Plan, State, Store


@dataclass(frozen=True, kw_only=True)
class Snapshot:
    """A store's statement about a subscription at `observed_at`. See Subscription for fields."""

    store: Store
    store_id: str
    is_sandbox: bool
    plan: Plan
    state: State
    expires_at: datetime | None
    will_renew: bool
    observed_at: datetime
    needs_acknowledgement: bool = False
    # The `store_id` of the subscription that this one supersedes.
    replaced_store_id: str | None = None
    # True if derived from a receipt alone, without the store's current status.
    is_provisional: bool = False
