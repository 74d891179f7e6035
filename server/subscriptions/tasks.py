"""Background jobs. Arguments are primary keys, so no token reaches the broker or a log."""

import logging
from datetime import timedelta

from celery import shared_task
from django.conf import settings
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from installs.models import Install
from installs.services import LAST_SEEN_RESOLUTION
from subscriptions import services
from subscriptions.errors import InvalidReceiptError, StoreUnavailableError
from subscriptions.models import State, Store, Subscription
from subscriptions.stores import clients, google

logger = logging.getLogger(__name__)

MAX_RECHECKS_PER_RUN = 5000
DELETION_BATCH_SIZE = 5000
# Older refunds have already been seen by the daily recheck.
VOIDED_PURCHASE_WINDOW = services.RECHECK_INTERVAL


@shared_task
def enqueue_due_rechecks() -> int:
    subscription_ids = services.claim_due_subscriptions(max_count=MAX_RECHECKS_PER_RUN)
    for subscription_id in subscription_ids:
        recheck_subscription.delay(subscription_id)
    return len(subscription_ids)


@shared_task
def recheck_subscription(subscription_id: int) -> None:
    subscription = Subscription.objects.get(pk=subscription_id)
    try:
        snapshot = clients.fetch_snapshot(subscription)
    except StoreUnavailableError as error:
        logger.warning("1 %s recheck is deferred: %s", subscription.store, error)
        return
    except InvalidReceiptError:
        snapshot = None
    if snapshot is None:
        services.stop_renewal(subscription)
    elif services.apply_snapshot(snapshot).needs_acknowledgement:
        acknowledge_purchase(subscription_id)


@shared_task
def acknowledge_purchase(subscription_id: int) -> None:
    """Acknowledge a Google purchase. After a failure, the next recheck tries again."""
    subscription = Subscription.objects.get(pk=subscription_id)
    if not subscription.needs_acknowledgement:
        return
    try:
        google.acknowledge_subscription(subscription)
    except StoreUnavailableError as error:
        logger.warning("1 acknowledgement is deferred: %s", error)
        return
    services.record_acknowledgement(subscription)


@shared_task
def schedule_voided_purchase_rechecks() -> int:
    """Recheck refunded Google subscriptions, since only a refund with revocation ends access."""
    subscriptions = Subscription.objects.filter(store=Store.GOOGLE, state=State.ACTIVE)
    if not subscriptions.exists():
        return 0
    try:
        tokens = google.fetch_voided_tokens(since=timezone.now() - VOIDED_PURCHASE_WINDOW)
    except StoreUnavailableError as error:
        logger.warning("The voided purchase query is deferred: %s", error)
        return 0
    return services.schedule_rechecks(subscriptions.filter(store_id__in=tokens))


@shared_task
def delete_unused_installs() -> int:
    """Delete installs with no subscription and no request for INSTALL_RETENTION_DAYS."""
    retention = timedelta(days=settings.INSTALL_RETENTION_DAYS) + LAST_SEEN_RESOLUTION
    unused_installs = Install.objects.filter(
        last_seen_at__lt=timezone.now() - retention, subscriptions=None
    )
    deleted_count = 0
    while batch_count := delete_install_batch(unused_installs):
        deleted_count += batch_count
    return deleted_count


@transaction.atomic
def delete_install_batch(installs: QuerySet[Install]) -> int:
    """Row locks keep a concurrent request from updating an install that is being deleted."""
    batch = installs.select_for_update(of=("self",), skip_locked=True)[:DELETION_BATCH_SIZE]
    install_ids = list(batch.values_list("pk", flat=True))
    deleted_count, _ = installs.filter(pk__in=install_ids).delete()
    return deleted_count
