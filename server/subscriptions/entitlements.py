"""Decides what an install may use."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from operator import attrgetter
from typing import NamedTuple
from uuid import UUID

from django.db import models
from django.utils import timezone

from installs.models import Install
from installs.services import record_activity, register_install
from subscriptions.models import State

TRIAL_DURATION = timedelta(days=10)
UNCONFIRMED_RENEWAL_EXTENSION = timedelta(days=1)

# One row per linked subscription, or one row with null PaidPeriod columns if there is none.
# A raw query, because compiling the equivalent QuerySet costs more than running it.
INSTALL_PERIODS_SQL = """
    SELECT install.*, plan, state, expires_at, will_renew
    FROM installs_install install
    LEFT JOIN subscriptions_subscription_installs link ON link.install_id = install.id
    LEFT JOIN subscriptions_subscription subscription ON subscription.id = link.subscription_id
    WHERE install.id = %s
"""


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


get_period_columns = attrgetter(*PaidPeriod._fields)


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
    rows = list(Install.objects.raw(INSTALL_PERIODS_SQL, [install_id]))
    install = rows[0] if rows else register_install(install_id=install_id, now=now)
    record_activity(install=install, now=now)
    periods = [PaidPeriod(*get_period_columns(row)) for row in rows]
    paid_periods = [period for period in periods if period.expires_at is not None]
    return calculate_entitlement(created_at=install.created_at, periods=paid_periods, now=now)
