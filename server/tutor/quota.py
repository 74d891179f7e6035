"""Daily counters that stay exact across threads and processes."""

from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from django.conf import settings
from django.utils import timezone

from tutor.models import DailyCounter

MODEL_CALL_KEY = "model-calls"

# QuerySet has no conditional upsert that returns the new value. The commit does not wait for the
# disk, since a database crash would lose under a second of counts.
CONDITIONAL_INCREMENT = """
    INSERT INTO tutor_dailycounter AS counter (date, key, count) VALUES (%s, %s, 1)
    ON CONFLICT (date, key) DO UPDATE SET count = counter.count + 1 WHERE counter.count < %s
    RETURNING id, count, set_config('synchronous_commit', 'off', true)
"""


def get_quota_date() -> date:
    return timezone.localdate(timezone=ZoneInfo(settings.TUTOR_TIME_ZONE))


def get_reset_time(quota_date: date) -> datetime:
    next_date = quota_date + timedelta(days=1)
    return datetime.combine(next_date, time.min, ZoneInfo(settings.TUTOR_TIME_ZONE))


def increment_counter(*, key: str, quota_date: date, limit: int) -> int | None:
    """Return the new count, or None without a change if the count has reached `limit`."""
    counters = list(DailyCounter.objects.raw(CONDITIONAL_INCREMENT, [quota_date, key, limit]))
    return counters[0].count if counters else None


def get_remaining_count(*, install_id: UUID, quota_date: date) -> int:
    limit: int = settings.TUTOR_DAILY_QUESTION_LIMIT
    counter = DailyCounter.objects.filter(date=quota_date, key=str(install_id)).first()
    return max(limit - counter.count, 0) if counter else limit
