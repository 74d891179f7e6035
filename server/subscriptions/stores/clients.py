"""Selects the client for a store."""

from subscriptions.models import Store, Subscription
from subscriptions.snapshots import Snapshot
from subscriptions.stores import apple, google


def verify_receipt(*, store: Store, receipt: str) -> Snapshot | None:
    """Return the state of the receipt's subscription, or None if the store has discarded it."""
    if store == Store.APPLE:
        return apple.verify_receipt(receipt)
    return google.fetch_snapshot(receipt)


def fetch_snapshot(subscription: Subscription) -> Snapshot | None:
    """Return the current state of `subscription`, or None if the store has discarded it."""
    if subscription.store == Store.GOOGLE:
        return google.fetch_snapshot(subscription.store_id)
    report = apple.fetch_status(subscription.store_id, is_sandbox=subscription.is_sandbox)
    return report.build_snapshot() if report else None
