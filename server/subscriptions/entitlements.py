"""Decides what an install may use."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from django.db import models
from django.utils import timezone

from installs.models import Install
from installs.services import record_activity, register_install
from subscriptions.models import State

TRIAL_DURATION = timedelta(days=10)
UNCONFIRMED_RENEWAL_EXTENSION = timedelta(days=1)


class Status(models.TextChoices):
    TRIAL = "trial"
    ACTIVE = "active"
    EXPIRED = "expired"


@dataclass(frozen=True, kw_only=True)
class Entitlement:
    status: Status
    plan: str | None = None
    expires_at: datetime | None = None
    will_renew: bool = False
    trial_ends_at: datetime
    server_time: datetime


class PaidPeriod(NamedTuple):
    plan: str
    state: str
    expires_at: datetime
    will_renew: bool


def calculate_access_end(period: PaidPeriod, now: datetime) -> datetime:
    """Return when the access that `period` grants ends. It is after `now` only while active.

    A renewing subscription stays active past `expires_at` until the store reports its end, so
    neither a late renewal notice nor a store outage removes access.
    """
    if period.state != State.ACTIVE:
        return min(period.expires_at, now)
    if period.will_renew and period.expires_at <= now:
        return now + UNCONFIRMED_RENEWAL_EXTENSION
    return period.expires_at


def calculate_entitlement(
    *, created_at: datetime, periods: list[PaidPeriod], now: datetime
) -> Entitlement:
    trial_ends_at = created_at + TRIAL_DURATION
    # A subscription that ended before the install existed does not affect its trial.
    periods = [period for period in periods if calculate_access_end(period, now) > created_at]
    if not periods:
        status = Status.TRIAL if now < trial_ends_at else Status.EXPIRED
        return Entitlement(status=status, trial_ends_at=trial_ends_at, server_time=now)
    latest_period = max(periods, key=lambda period: calculate_access_end(period, now))
    access_end = calculate_access_end(latest_period, now)
    is_active = access_end > now
    return Entitlement(
        status=Status.ACTIVE if is_active else Status.EXPIRED,
        plan=latest_period.plan,
        expires_at=access_end,
        will_renew=is_active and latest_period.will_renew,
        trial_ends_at=trial_ends_at,
        server_time=now,
    )


def resolve_entitlement(*, install_id: UUID) -> Entitlement:
    """Return the install's entitlement, usually with one query. The first call starts the trial."""
    now = timezone.now()
    rows = list(
        Install.objects.filter(id=install_id).values_list(
            "created_at",
            "last_seen_at",
            *(f"subscriptions__{field}" for field in PaidPeriod._fields),
        )
    )
    if not rows:
        install = register_install(install_id=install_id, now=now)
        return calculate_entitlement(created_at=install.created_at, periods=[], now=now)
    created_at, last_seen_at = rows[0][:2]
    record_activity(install_id=install_id, last_seen_at=last_seen_at, now=now)
    periods = [PaidPeriod(*row[2:]) for row in rows if row[4] is not None]
    return calculate_entitlement(created_at=created_at, periods=periods, now=now)
