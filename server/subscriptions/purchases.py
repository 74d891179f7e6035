"""Handles the receipts that apps send and the notifications that Apple sends."""

import logging
from uuid import UUID

from celery.exceptions import OperationalError
from django.conf import settings
from django.db import models
from django.utils.module_loading import import_string

from subscriptions.models import State, Store, Subscription
from subscriptions.services import apply_snapshot, record_purchase, schedule_rechecks
from subscriptions.stores import apple
from subscriptions.tasks import acknowledge_purchase

logger = logging.getLogger(__name__)


class PurchaseStatus(models.TextChoices):
    ACTIVE = "active"
    PENDING = "pending"
    INACTIVE = "inactive"


PURCHASE_STATUSES: dict[str, PurchaseStatus] = {
    State.ACTIVE: PurchaseStatus.ACTIVE,
    State.PENDING: PurchaseStatus.PENDING,
}


def confirm_purchase(*, install_id: UUID, store: str, receipt: str) -> PurchaseStatus:
    """Verify and store `receipt`. Raises InvalidReceiptError or StoreUnavailableError."""
    verify_receipt = import_string(settings.RECEIPT_VERIFIER)
    snapshot = verify_receipt(store=Store(store), receipt=receipt)
    if snapshot is None:
        return PurchaseStatus.INACTIVE
    subscription = record_purchase(install_id=install_id, snapshot=snapshot)
    if subscription.needs_acknowledgement:
        enqueue_acknowledgement(subscription)
    return PURCHASE_STATUSES.get(subscription.state, PurchaseStatus.INACTIVE)


def enqueue_acknowledgement(subscription: Subscription) -> None:
    try:
        acknowledge_purchase.delay(subscription.pk)
    except OperationalError:
        # Rechecks need the broker too, and Google refunds a purchase unacknowledged for 3 days.
        logger.warning("Broker unreachable; 1 acknowledgement runs in its request.")
        acknowledge_purchase(subscription.pk)


def process_apple_notification(signed_payload: str) -> None:
    report = apple.verify_notification(signed_payload)
    if report is None:
        return
    if report.describes_current_period():
        apply_snapshot(report.build_snapshot())
    else:
        store_id = report.transaction.original_transaction_id
        schedule_rechecks(Subscription.objects.filter(store=Store.APPLE, store_id=store_id))
