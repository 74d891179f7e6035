from django.db import models

from installs.models import Install


class Store(models.TextChoices):
    APPLE = "apple"
    GOOGLE = "google"


class Plan(models.TextChoices):
    MONTHLY = "monthly"
    YEARLY = "yearly"


class State(models.TextChoices):
    # Paid up, even if renewal is off, or in the store's grace period.
    ACTIVE = "active"
    # The first payment has not completed.
    PENDING = "pending"
    # Billing retry, on hold or paused: no access, but it can become active without a purchase.
    SUSPENDED = "suspended"
    # Expired, refunded or revoked.
    ENDED = "ended"
    # Superseded by another Google purchase token. Final.
    REPLACED = "replaced"


class Subscription(models.Model):
    """The latest known state of one store subscription, shared by every install that proved it."""

    store = models.CharField(choices=Store)
    # Apple's originalTransactionId or Google's purchase token.
    store_id = models.CharField()
    is_sandbox = models.BooleanField()
    plan = models.CharField(choices=Plan)
    state = models.CharField(choices=State)
    # When access ends or ended. Null if no period was ever paid for.
    expires_at = models.DateTimeField(null=True)
    will_renew = models.BooleanField()
    needs_acknowledgement = models.BooleanField()
    # The time at which the store held this state. Older snapshots are discarded.
    observed_at = models.DateTimeField()
    # Null when no recheck is scheduled.
    next_check_at = models.DateTimeField(null=True, db_index=True)
    installs = models.ManyToManyField(Install, related_name="subscriptions")

    class Meta:
        constraints = (
            # Apple's transaction IDs belong to one environment, sandbox or production.
            models.UniqueConstraint(
                fields=("store", "store_id", "is_sandbox"), name="unique_store_subscription"
            ),
        )

    def __str__(self) -> str:
        return f"{self.store} subscription {self.pk}"
