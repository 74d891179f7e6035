"""Every write to a Subscription."""

from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from installs.services import register_install
from subscriptions.models import State, Subscription
from subscriptions.snapshots import Snapshot

RECHECK_INTERVAL = timedelta(days=1)
RETRY_INTERVAL = timedelta(minutes=15)
PRE_EXPIRY_INTERVAL = timedelta(hours=1)
# Google keeps a purchase token for this long after its expiry.
UNRECOGNIZED_RECHECK_PERIOD = timedelta(days=60)


def calculate_next_check(snapshot: Snapshot, now: datetime) -> datetime | None:
    if snapshot.state == State.ENDED:
        return None
    if snapshot.needs_acknowledgement or snapshot.is_provisional or snapshot.state == State.PENDING:
        return now + RETRY_INTERVAL
    if snapshot.state == State.SUSPENDED or snapshot.expires_at is None:
        return now + RECHECK_INTERVAL
    if snapshot.expires_at <= now:
        return now + RETRY_INTERVAL
    check_times = (
        now + RECHECK_INTERVAL,
        snapshot.expires_at - PRE_EXPIRY_INTERVAL,
        snapshot.expires_at,
    )
    return min(check_time for check_time in check_times if check_time > now)


@transaction.atomic
def apply_snapshot(snapshot: Snapshot) -> Subscription:
    """Store `snapshot` unless a newer one is stored, so delivery order has no effect."""
    values = {
        "plan": snapshot.plan,
        "state": snapshot.state,
        "expires_at": snapshot.expires_at,
        "will_renew": snapshot.will_renew,
        "needs_acknowledgement": snapshot.needs_acknowledgement,
        "observed_at": snapshot.observed_at,
        "next_check_at": calculate_next_check(snapshot, timezone.now()),
    }
    subscription, is_created = Subscription.objects.get_or_create(
        store=snapshot.store,
        store_id=snapshot.store_id,
        is_sandbox=snapshot.is_sandbox,
        defaults=values,
    )
    if not is_created:
        Subscription.objects.filter(
            pk=subscription.pk, observed_at__lte=snapshot.observed_at
        ).exclude(state=State.REPLACED).update(**values)
        subscription.refresh_from_db()
    if snapshot.state == State.ACTIVE and subscription.state in (State.ENDED, State.SUSPENDED):
        # The stored state can be newer yet stale: a store's lookup lags behind a new purchase.
        schedule_rechecks(Subscription.objects.filter(pk=subscription.pk), delay=RETRY_INTERVAL)
    if snapshot.replaced_store_id and subscription.state == State.ACTIVE:
        replace_subscription(store_id=snapshot.replaced_store_id, replacement=subscription)
    return subscription


def replace_subscription(*, store_id: str, replacement: Subscription) -> None:
    """Retire the subscription with `store_id`, if stored, and move its installs."""
    replaced = Subscription.objects.filter(store=replacement.store, store_id=store_id).first()
    if replaced is None:
        return
    replacement.installs.add(*replaced.installs.all())
    replaced.installs.clear()
    replaced.state = State.REPLACED
    replaced.next_check_at = None
    replaced.save(update_fields=["state", "next_check_at"])


@transaction.atomic
def record_purchase(*, install_id: UUID, snapshot: Snapshot) -> Subscription:
    subscription = apply_snapshot(snapshot)
    if subscription.state != State.REPLACED:
        subscription.installs.add(register_install(install_id=install_id, now=timezone.now()))
    return subscription


def schedule_rechecks(
    subscriptions: QuerySet[Subscription], *, delay: timedelta = timedelta()
) -> int:
    """Make `subscriptions` due after `delay` and return their count."""
    return subscriptions.exclude(state=State.REPLACED).update(next_check_at=timezone.now() + delay)


@transaction.atomic
def claim_due_subscriptions(*, max_count: int) -> list[int]:
    """Return the IDs of due subscriptions, and make them due again after RETRY_INTERVAL.

    A successful recheck overwrites that time, so a failed or lost task is retried.
    """
    now = timezone.now()
    subscription_ids = list(
        Subscription.objects.select_for_update(skip_locked=True)
        .filter(next_check_at__lte=now)
        .order_by("next_check_at")
        .values_list("pk", flat=True)[:max_count]
    )
    Subscription.objects.filter(pk__in=subscription_ids).update(next_check_at=now + RETRY_INTERVAL)
    return subscription_ids


def stop_renewal(subscription: Subscription) -> None:
    """Let a subscription that its store no longer recognizes end at its stored expiry.

    The store can be wrong for a while, so rechecks continue and restore a renewed subscription.
    """
    now = timezone.now()
    expires_at = subscription.expires_at
    next_check_at = None
    if expires_at and now < expires_at + UNRECOGNIZED_RECHECK_PERIOD:
        is_near_expiry = abs(expires_at - now) <= RECHECK_INTERVAL
        next_check_at = now + (RETRY_INTERVAL if is_near_expiry else RECHECK_INTERVAL)
    Subscription.objects.filter(pk=subscription.pk, observed_at=subscription.observed_at).update(
        will_renew=False, next_check_at=next_check_at
    )


def record_acknowledgement(subscription: Subscription) -> None:
    Subscription.objects.filter(pk=subscription.pk).update(needs_acknowledgement=False)
