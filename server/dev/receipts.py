"""Accepts the receipts of dev/fakeBilling.js. Only dev.settings selects this verifier."""

import re
from datetime import timedelta

from django.utils import timezone

from subscriptions.models import Plan, State, Store
from subscriptions.snapshots import Snapshot
from subscriptions.stores import clients

RECEIPT_PATTERN = re.compile(r"dev:(?P<plan>monthly|yearly):(?P<account_id>.{1,200})")
PLAN_DURATIONS = {Plan.MONTHLY: timedelta(days=30), Plan.YEARLY: timedelta(days=365)}


def verify_receipt(*, store: Store, receipt: str) -> Snapshot | None:
    """Accept `dev:<plan>:<accountId>`, and pass any other `receipt` to the real verifier."""
    match = RECEIPT_PATTERN.fullmatch(receipt)
    if match is None:
        return clients.verify_receipt(store=store, receipt=receipt)
    plan = Plan(match["plan"])
    now = timezone.now()
    return Snapshot(
        # A constant store makes one account ID one subscription for both values of `store`.
        store=Store.APPLE,
        store_id=f"dev:{match['account_id']}",
        is_sandbox=True,
        plan=plan,
        state=State.ACTIVE,
        expires_at=now + PLAN_DURATIONS[plan],
        will_renew=True,
        observed_at=now,
    )
